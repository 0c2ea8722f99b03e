const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u05ea\u0621-\u064a]/;

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_LETTER.test(text);
}

/** Gives `text` its own direction, so that its digits and punctuation cannot join a neighbour's. */
export function isolateDirection(text: string): string {
  return `${hasRightToLeftText(text) ? '\u2067' : '\u2066'}${text}\u2069`;
}
