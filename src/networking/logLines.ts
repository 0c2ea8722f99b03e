import stripAnsi from 'strip-ansi';

import { sanitizeText } from 'src/utils/text';

export const LOG_LINE_COUNT = 200;
export const MAX_LOG_LINE_LENGTH = 4000;

function cleanSegment(segment: string): string {
  // Truncated first, since the escape code pattern is quadratic on unterminated sequences.
  const withoutEscapes = stripAnsi(segment.slice(0, 4 * MAX_LOG_LINE_LENGTH));
  return sanitizeText(withoutEscapes, MAX_LOG_LINE_LENGTH).trimEnd();
}

/** A progress bar redraws its line after a carriage return, so the last segment with text counts. */
function cleanLogLine(line: string): string {
  return line.split(/\r+/).reduceRight((text, segment) => text || cleanSegment(segment), '');
}

export function cleanLogLines(lines: string[]): string[] {
  return lines.slice(-LOG_LINE_COUNT).map(cleanLogLine);
}
