import { DAY_MS, getTime, MIB } from './load';
import type { NasParity, NasState, ParityRun } from './types';

export function createParity(now: number): NasParity {
  const endedAt = now - 6 * DAY_MS;
  const lastRun: ParityRun = {
    endedAt,
    durationSec: 72_540,
    speed: '165427882',
    status: 'COMPLETED',
    errorCount: 0,
  };
  return {
    status: 'COMPLETED',
    action: 'check P',
    isCorrecting: false,
    progressPct: 0,
    speedMiBps: 168,
    errorCount: 0,
    startedAt: endedAt - lastRun.durationSec * 1000,
    endedAt,
    history: [
      lastRun,
      {
        ...lastRun,
        endedAt: endedAt - 31 * DAY_MS,
        durationSec: 74_100,
        speed: '161945190',
        errorCount: 12,
      },
      {
        ...lastRun,
        endedAt: endedAt - 62 * DAY_MS,
        durationSec: 2700,
        speed: '0',
        status: 'CANCELLED',
      },
      { ...lastRun, endedAt: endedAt - 92 * DAY_MS, durationSec: 73_020, speed: '164.3 MB/s' },
    ],
  };
}

export function isParityCheckActive({ parity }: NasState): boolean {
  return parity.status === 'RUNNING' || parity.status === 'PAUSED';
}

function getFullCheckSec({ disks, parity }: NasState): number {
  const largestB = Math.max(...disks.map(disk => disk.sizeKiB)) * 1024;
  return largestB / (parity.speedMiBps * MIB);
}

export function startParityCheck(state: NasState, progressPct = 0): void {
  const { parity } = state;
  const elapsedSec = Math.round((getFullCheckSec(state) * progressPct) / 100);
  parity.status = 'RUNNING';
  parity.progressPct = progressPct;
  parity.errorCount = 0;
  parity.startedAt = getTime(state) - elapsedSec * 1000;
  parity.endedAt = null;
}

export function getParityDurationSec(state: NasState): number | null {
  const { startedAt, endedAt } = state.parity;
  return startedAt === null ? null : Math.round(((endedAt ?? getTime(state)) - startedAt) / 1000);
}

export function endParityCheck(state: NasState, status: ParityRun['status']): void {
  if (!isParityCheckActive(state)) {
    return;
  }
  const { parity } = state;
  parity.status = status;
  parity.progressPct = 0;
  parity.endedAt = getTime(state);
  const run: ParityRun = {
    endedAt: parity.endedAt,
    durationSec: getParityDurationSec(state) ?? 0,
    speed: String(status === 'COMPLETED' ? parity.speedMiBps * MIB : 0),
    status,
    errorCount: parity.errorCount,
  };
  parity.history = [run, ...(parity.history ?? [])];
}

export function advanceParityCheck(state: NasState, elapsedSec: number): void {
  if (state.parity.status !== 'RUNNING') {
    return;
  }
  state.parity.progressPct += (100 * elapsedSec) / getFullCheckSec(state);
  if (state.parity.progressPct >= 100) {
    endParityCheck(state, 'COMPLETED');
  }
}
