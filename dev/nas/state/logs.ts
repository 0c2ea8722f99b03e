import { getTime } from './load';
import { createList, pickCyclic } from './random';
import type { NasContainer, NasState } from './types';

type LogLine = { time: number; message: string; isStderr: boolean };

const LINE_INTERVAL_MS = 2000;
const INFO = '\u001b[32mINFO\u001b[0m';
const WARN = '\u001b[33mWARN\u001b[0m';
const EVENTS = [
  'GET /api/v1/status 200',
  'Library scan finished',
  'GET /api/v1/items?page=2 200',
  'Scheduled task "refresh" completed',
  'POST /api/v1/sessions 201',
  'Database checkpoint written',
  'Health check passed',
];

function createMessage(lineNumber: number): string {
  const requestId = String(lineNumber % 100_000).padStart(5, '0');
  if (lineNumber % 50 === 0) {
    return '';
  }
  if (lineNumber % 23 === 0) {
    return `${WARN} [${requestId}] Slow response from upstream, retrying`;
  }
  return `${INFO} [${requestId}] ${pickCyclic(EVENTS, lineNumber)} in ${4 + (lineNumber % 61)} ms`;
}

function isStderrLine({ logStream }: NasContainer, lineNumber: number): boolean {
  return logStream === 'stderr' || (logStream === 'mixed' && lineNumber % 2 === 1);
}

/** Returns the prefix that `docker logs --timestamps` gives a line. */
export function formatLogTime(time: number): string {
  return new Date(time).toISOString().replace('Z', '000000Z');
}

/** Returns the last `tail` lines of both streams, oldest first. */
export function readLogLines(state: NasState, container: NasContainer, tail: number): LogLine[] {
  if (container.fixedLogLines) {
    return container.fixedLogLines
      .map((message, index) => ({
        time: container.stateChangedAt + index,
        message,
        isStderr: isStderrLine(container, index),
      }))
      .slice(-tail);
  }
  if (container.state === 'created') {
    return [];
  }
  const endTime = container.state === 'running' ? getTime(state) : container.stateChangedAt;
  const firstLineNumber = Math.floor(endTime / LINE_INTERVAL_MS) - tail + 1;
  return createList(tail, index => {
    const lineNumber = firstLineNumber + index;
    return {
      time: lineNumber * LINE_INTERVAL_MS,
      message: createMessage(lineNumber),
      isStderr: isStderrLine(container, lineNumber),
    };
  });
}
