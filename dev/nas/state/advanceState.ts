import { getTime, listCounters, varyValue } from './load';
import { advanceParityCheck } from './parity';
import type { NasState } from './types';

/** Brings counters and parity progress up to the present. Runs per request, so needs no timer. */
export function advanceState(state: NasState): void {
  const now = getTime(state);
  const elapsedSec = Math.max(0, now - state.advancedAt) / 1000;
  state.advancedAt = now;
  for (const counter of listCounters(state)) {
    counter.totalB += Math.round(varyValue(state, counter.meanBps, 0.8) * elapsedSec);
  }
  advanceParityCheck(state, elapsedSec);
}
