import { SECOND_MS } from 'src/utils/time';

const MAX_BACKOFF_SEC = 60;

/** The server's own interval after a success; 2, 4, 8 and up to 60 s after failures. */
export function getNextCheckDelayMs(refreshSec: number, consecutiveFailureCount: number): number {
  const backoffSec = Math.min(2 ** consecutiveFailureCount, MAX_BACKOFF_SEC);
  return (consecutiveFailureCount === 0 ? refreshSec : backoffSec) * SECOND_MS;
}
