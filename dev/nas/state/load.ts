import type { ByteCounter, NasState } from './types';

export const MIB = 1024 ** 2;
export const GIB = 1024 ** 3;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const INITIAL_UPTIME_MS = 12 * DAY_MS + 5 * HOUR_MS;

export function getTime(state: NasState): number {
  return Date.now() + state.clockOffsetMs;
}

export function formatTime(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

export function createCounter(meanBps: number): ByteCounter {
  return { meanBps, totalB: (meanBps * INITIAL_UPTIME_MS) / 1000 };
}

/** Returns a smooth function of time within `mean` × (1 ± `amplitude`). */
export function varyValue(state: NasState, mean: number, amplitude: number): number {
  if (state.hasSteadyLoad) {
    return mean;
  }
  // The mean shifts the phase, so that two series do not move in step.
  const phase = getTime(state) / 1000 + state.seed * 17 + mean * 7;
  const wave =
    0.5 * Math.sin(phase / 23) + 0.3 * Math.sin(phase / 6.1) + 0.2 * Math.sin(phase / 1.7);
  return mean * (1 + amplitude * wave);
}

export function getCpuPct(state: NasState): number {
  return state.fixedCpuPct ?? varyValue(state, 21, 0.7);
}

export function getCpuTempC(state: NasState): number {
  return Math.round(38 + 0.4 * getCpuPct(state));
}

/** Excludes the page cache. */
export function getMemoryUsedB(state: NasState): number {
  const usedPct = state.fixedMemoryPct ?? varyValue(state, 42, 0.06);
  return Math.round((state.memoryTotalB * usedPct) / 100);
}

export function listCounters({ interfaces, vms, disks }: NasState): ByteCounter[] {
  return [
    ...[...interfaces, ...vms].flatMap(({ received, sent }) => [received, sent]),
    ...disks.filter(disk => disk.isSpinning).flatMap(({ reads, writes }) => [reads, writes]),
  ];
}
