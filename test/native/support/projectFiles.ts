import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

// Paths are relative to the project root, where npm runs Jest.

export const readText = filePath => readFileSync(filePath, 'utf8');

export function listFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .map(entry => path.join(directory, entry))
    .filter(filePath => statSync(filePath).isFile());
}

/** Throws on malformed XML. Attributes become properties. */
export function readXml(filePath) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(readText(filePath), true);
}

function runScript(nodeFlags, scriptName, args) {
  const scriptPath = path.join(__dirname, scriptName);
  return JSON.parse(execFileSync(process.execPath, [...nodeFlags, scriptPath, ...args]));
}

/** `plist` is an ES module, which Jest cannot load, so it runs in a child process. */
export const readPlist = filePath => runScript([], 'printPlist.js', [filePath]);

/** Without --liftoff-only, V8 spends far longer optimizing a grammar than parsing with it. */
export const findSyntaxErrors = (language, sourceText) =>
  runScript(['--liftoff-only'], 'printSyntaxErrors.js', [language, sourceText]);
