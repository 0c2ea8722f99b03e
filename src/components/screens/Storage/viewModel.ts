import type { TFunction } from 'i18next';

import type { HeroContent, ListCardContent } from 'src/components/common';
import type { Localizer } from 'src/i18n/localization';
import { formatKnown } from 'src/i18n/phrases';
import type { Chip, Figure, IconName, Tone } from 'src/types/presentation';
import { type ArrayState, type Disk, DISK_ROLES } from 'src/types/records';
import type { AlertRule } from 'src/types/settings';
import { computePercent, hasDiskFailed, isDiskHot } from 'src/utils/health';

const DISK_TONES: Record<Disk['status'], Tone> = {
  ok: 'green',
  warning: 'amber',
  failed: 'red',
  missing: 'red',
  standby: 'neutral',
  unknown: 'neutral',
};

export function buildCapacityBar(usedB: number | null, totalB: number | null, rule: AlertRule) {
  const pct = computePercent(usedB, totalB);
  return pct === null
    ? undefined
    : ({ pct, tone: pct > rule.storageMaxPct ? 'amber' : 'blue' } as const);
}

export function hasStorageFault(array: ArrayState, disks: Disk[]): boolean {
  return (
    array.state === 'degraded' || !!array.unidentifiedMissingCount || disks.some(hasDiskFailed)
  );
}

export function describeDiskFailures(t: TFunction, array: ArrayState, disks: Disk[]): string[] {
  const names = disks
    .filter(hasDiskFailed)
    .map(disk => disk.name)
    .join(', ');
  return [
    ...(names ? [t('dashboard.failedDisks', { names })] : []),
    ...(array.unidentifiedMissingCount ? [t('alertTitle.unidentified_disk_missing')] : []),
  ];
}

export function buildCapacityHero(
  { t, format }: Localizer,
  array: ArrayState,
  disks: Disk[],
): HeroContent {
  const { capacityUsedB, capacityTotalB, state } = array;
  const failures = describeDiskFailures(t, array, disks);
  const hero = {
    isAlarm: hasStorageFault(array, disks),
    eyebrow: t('storage.title'),
    chip: t(`arrayState.${state}`),
  };
  if (capacityUsedB === null || capacityTotalB === null) {
    const figure = state === 'stopped' ? t('storage.arrayStopped') : t('common.notReported');
    return { ...hero, figure, lines: failures };
  }
  return {
    ...hero,
    figure: format.size(capacityUsedB),
    unit: t('common.ofTotal', { total: format.size(capacityTotalB) }),
    barPct: computePercent(capacityUsedB, capacityTotalB),
    lines: [t('common.free', { size: format.size(capacityTotalB - capacityUsedB) }), ...failures],
  };
}

/** A role stands for the heading above its disks. */
export type StorageListItem = Disk | Disk['role'];

export function groupDisksByRole(disks: Disk[]): StorageListItem[] {
  return DISK_ROLES.flatMap(role => {
    const members = disks.filter(disk => disk.role === role);
    return members.length > 0 ? [role, ...members] : [];
  });
}

export function describeTemperature({ t, format }: Localizer, disk: Disk): string | null {
  return (
    formatKnown(disk.tempC, format.temperature) ??
    (disk.isSpinning === false ? t('diskStatus.standby') : null)
  );
}

/** A pool's first member carries the figures of the whole pool. */
export function getUsageLabel(t: TFunction, disk: Disk): string {
  return disk.role === 'cache' ? t('disk.poolUsed') : t('storage.used');
}

/** A green "OK" on a disk that is too hot would hide it in the list. */
export function describeDiskState(t: TFunction, disk: Disk, rule: AlertRule): Chip {
  return disk.status === 'ok' && isDiskHot(disk, rule)
    ? { label: t('disk.hot'), tone: 'red' }
    : { label: t(`diskStatus.${disk.status}`), tone: DISK_TONES[disk.status] };
}

function getDiskIcon({ role, isRotational }: Disk): IconName {
  if (role === 'parity' || role === 'boot') {
    return role === 'parity' ? 'shield' : 'usb';
  }
  return isRotational === false ? 'sd-storage' : 'album';
}

export function buildDiskCard(localizer: Localizer, disk: Disk, rule: AlertRule): ListCardContent {
  const { t, format } = localizer;
  const isHot = isDiskHot(disk, rule);
  const temperature = describeTemperature(localizer, disk);
  const figures: Figure[] = [
    { label: t('disk.size'), value: formatKnown(disk.sizeB, format.size) },
  ];
  if (disk.usedB !== null) {
    figures.push({ label: getUsageLabel(t, disk), value: format.size(disk.usedB) });
  }
  // A USB boot stick has no sensor.
  if (temperature !== null || disk.role !== 'boot') {
    figures.push({
      label: t('disk.temperature'),
      value: temperature,
      tone: isHot ? 'red' : undefined,
    });
  }
  return {
    icon: getDiskIcon(disk),
    name: disk.name,
    caption: disk.id,
    state: describeDiskState(t, disk, rule),
    badges: isHot && disk.status !== 'ok' ? [{ label: t('disk.hot'), tone: 'red' }] : [],
    figures,
    bar: buildCapacityBar(disk.usedB, disk.fileSystemSizeB, rule),
  };
}
