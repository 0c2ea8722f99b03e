import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import * as v from 'valibot';

import type { KeyValueStorage } from 'src/types/device';
import { parseJson, parseOrNull } from 'src/utils/lenientSchemas';

const fileSchema = v.objectWithRest({ format: v.string() }, v.string());

function readEntries(path: string): [string, string][] {
  const text = existsSync(path) ? readFileSync(path, 'utf8').trim() : '';
  const entries = text ? parseOrNull(fileSchema, parseJson(text)) : {};
  if (!entries) {
    throw new Error(`--state ${path} is not a state file of the probe, and was left unchanged`);
  }
  return Object.entries(entries);
}

/** The app's storage entries as one JSON object. */
export function createFileStorage(path: string): KeyValueStorage {
  const values = new Map(readEntries(path));

  function writeFile() {
    const temporaryPath = `${path}.${process.pid}.tmp`;
    writeFileSync(temporaryPath, JSON.stringify(Object.fromEntries(values), null, 2));
    renameSync(temporaryPath, path);
  }

  return {
    getString: key => values.get(key),
    getAllKeys: () => [...values.keys()],
    set(key, value) {
      values.set(key, value);
      writeFile();
    },
    remove(key) {
      values.delete(key);
      writeFile();
    },
  };
}
