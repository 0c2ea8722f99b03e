import type { Runtime } from 'dev/nas/runtime';

type Data = Record<string, unknown>;

const UNKNOWN_ENUM_VALUE = 'FUTURE_VALUE';

function isObject(value: unknown): value is Data {
  return typeof value === 'object' && value !== null;
}

/** Replaces `state` and `status` enums. Of a list, only the first record changes. */
function replaceEnums(value: unknown): void {
  if (Array.isArray(value)) {
    replaceEnums(value[0]);
    return;
  }
  if (!isObject(value)) {
    return;
  }
  for (const [key, child] of Object.entries(value)) {
    if ((key === 'state' || key === 'status') && /^[A-Z_]+$/.test(String(child))) {
      value[key] = UNKNOWN_ENUM_VALUE;
    } else if (!['parities', 'caches', 'boot'].includes(key)) {
      replaceEnums(child);
    }
  }
}

function replaceRoots(data: Data): void {
  for (const [key, value] of Object.entries(data)) {
    const isTypeIntrospection = isObject(value) && 'fields' in value;
    if (!isTypeIntrospection) {
      data[key] = Array.isArray(value) ? { unexpected: true } : 'unexpected';
    }
  }
}

/** Corrupts `data` after execution, since the schema would reject these values from a resolver. */
export function corruptData({ flags }: Runtime, data: Data): void {
  if (flags.has('unknown-enums')) {
    replaceEnums(data);
  }
  if (flags.has('wrong-shape')) {
    replaceRoots(data);
  }
}
