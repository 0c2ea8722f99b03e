import type { ArrayState, Disk } from 'src/types/records';
import type { AlertRule } from 'src/types/settings';

export function hasDiskFailed(disk: Disk): boolean {
  return disk.status === 'failed' || disk.status === 'missing';
}

/** A disk of unknown type gets the HDD limit, which is the lower one by default. */
export function getTemperatureLimit(disk: Disk, rule: AlertRule): number {
  return disk.isRotational === false ? rule.ssdTempMaxC : rule.hddTempMaxC;
}

export function isDiskHot(disk: Disk, rule: AlertRule): boolean {
  return disk.tempC !== null && disk.tempC > getTemperatureLimit(disk, rule);
}

export function isArrayStarted(array: ArrayState | null | undefined): boolean {
  return array?.state === 'started' || array?.state === 'degraded';
}

export function isParityActive({ parityStatus }: Pick<ArrayState, 'parityStatus'>): boolean {
  return parityStatus === 'running' || parityStatus === 'paused';
}

export function computePercent(used: number | null, total: number | null): number | null {
  return used === null || !total ? null : (100 * used) / total;
}
