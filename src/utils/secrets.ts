import { cleanPastedText } from './text';

const MAX_SECRET_LENGTH = 4096;

/** A key or token has no white space, so whatever a copy added around or inside it is dropped. */
export function cleanToken(text: string): string {
  return cleanPastedText(text.replace(/\s/g, ''));
}

/** Only printable ASCII can be sent in an HTTP header. */
export function isValidHeaderValue(value: string): boolean {
  return value.length <= MAX_SECRET_LENGTH && /^[\x20-\x7e]*$/.test(value);
}
