import type { CounterReading } from 'src/types/records';
import { indexByName } from 'src/utils/identity';
import { SECOND_MS } from 'src/utils/time';

interface Rate {
  inBps: number;
  outBps: number;
}

export interface RateState {
  counters: CounterReading[];
  rate: Rate | null;
  /** `Clock.getElapsedMs` after which the next read is overdue, and the state no longer counts. */
  expiresAtMs: number;
}

export const EMPTY_RATE_STATE: RateState = { counters: [], rate: null, expiresAtMs: -Infinity };

export function getUnexpiredRateState(state: RateState, nowMs: number): RateState {
  return nowMs <= state.expiresAtMs ? state : EMPTY_RATE_STATE;
}

/** Adds the rates of the devices in both readings. A counter reset drops the whole sample. */
export function computeRate(previous: RateState, counters: CounterReading[]): Rate | null {
  const previousByName = indexByName(previous.counters);
  const deltas = counters.flatMap(current => {
    const earlier = previousByName.get(current.name);
    return earlier
      ? {
          seconds: (current.ts - earlier.ts) / SECOND_MS,
          inBytes: current.inBytes - earlier.inBytes,
          outBytes: current.outBytes - earlier.outBytes,
        }
      : [];
  });
  if (deltas.length === 0 || deltas.some(each => each.inBytes < 0 || each.outBytes < 0)) {
    return null;
  }
  // The agent serves from a cache, and an equal timestamp is no new reading.
  if (deltas.every(delta => delta.seconds === 0)) {
    return previous.rate;
  }
  if (deltas.some(delta => delta.seconds <= 0)) {
    return null;
  }
  return {
    inBps: deltas.reduce((sum, delta) => sum + delta.inBytes / delta.seconds, 0),
    outBps: deltas.reduce((sum, delta) => sum + delta.outBytes / delta.seconds, 0),
  };
}
