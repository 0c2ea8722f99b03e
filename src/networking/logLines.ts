import stripAnsi from 'strip-ansi';

import { sanitizeText } from 'src/utils/text';

export const LOG_LINE_COUNT = 200;
export const MAX_LOG_LINE_LENGTH = 4000;

function cleanLogLine(line: string): string {
  // A progress bar redraws its line after a carriage return; a terminal shows the last drawing.
  const trimmed = line.trimEnd();
  const lastDrawing = trimmed.slice(trimmed.lastIndexOf('\r') + 1);
  const withoutEscapes = stripAnsi(lastDrawing.slice(0, 4 * MAX_LOG_LINE_LENGTH));
  return sanitizeText(withoutEscapes, MAX_LOG_LINE_LENGTH);
}

export function cleanLogLines(lines: string[]): string[] {
  return lines.slice(-LOG_LINE_COUNT).map(cleanLogLine);
}
