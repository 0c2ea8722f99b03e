// Control characters other than tab and line feed, and marks that reorder the text around them.
const CONTROL_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000b-\u001f\u007f-\u009f\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SPLIT_SURROGATE_PAIR = /[\ud800-\udbff]$/;

/** Makes text from a server or a user safe to lay out beside other text. */
export function sanitizeText(text: string, maxLength: number): string {
  const truncated =
    text.length > maxLength
      ? `${text.slice(0, maxLength).replace(SPLIT_SURROGATE_PAIR, '')}…`
      : text;
  return truncated.replace(CONTROL_CHARACTERS, '');
}

/** Removes the invisible marks and enclosing quotes that a copy from a page or a note adds. */
export function cleanPastedText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/^[\s"'`“”„‘’«»]+|[\s"'`“”‘’«»]+$/g, '');
}

/** Converts full-width, Arabic-Indic and Persian digits to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16));
}
