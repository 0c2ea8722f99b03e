import type { Clock } from 'src/types/device';

export interface OffsetClock extends Clock {
  /** Moves wall time and elapsed time forward, as device sleep does. It fires no timer. */
  advance(durationMs: number): void;
  /** Moves wall time only, as a user does in the system settings. */
  setWallTime(epochMs: number): void;
}

/** Real time plus an offset. It follows fake timers, since it reads the globals on each call. */
export function createOffsetClock(): OffsetClock {
  let wallOffsetMs = 0;
  let elapsedOffsetMs = 0;
  return {
    now: () => Date.now() + wallOffsetMs,
    getElapsedMs: () => performance.now() + elapsedOffsetMs,
    advance(durationMs) {
      wallOffsetMs += durationMs;
      elapsedOffsetMs += durationMs;
    },
    setWallTime(epochMs) {
      wallOffsetMs = epochMs - Date.now();
    },
  };
}
