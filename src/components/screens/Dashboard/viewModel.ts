import type { HeroContent } from 'src/components/common';
import type { Localizer } from 'src/i18n/localization';
import { formatKnown, joinCaption, joinSpoken } from 'src/i18n/phrases';
import type { ServerCache } from 'src/types/cache';
import type { Fact } from 'src/types/presentation';
import type { ArrayState, Disk, SystemInfo } from 'src/types/records';
import { isParityActive } from 'src/utils/health';

import { hasParityDisk } from '../Storage/parityViewModel';
import { describeDiskFailures, hasStorageFault } from '../Storage/viewModel';

function describeParity({ t, format }: Localizer, array: ArrayState, disks: Disk[]): string {
  const { parityStatus, parityErrors, parityLastCheck } = array;
  const status = t(`parityStatus.${parityStatus}`);
  const errors = parityErrors !== null && t('parity.errorCount', { count: parityErrors });
  if (isParityActive(array)) {
    const progress = formatKnown(array.parityProgressPct, format.percent);
    return joinCaption([t(`parity.${array.parityOperation ?? 'check'}`), status, progress, errors]);
  }
  if (!hasParityDisk(disks)) {
    return t('parity.noDisk');
  }
  if (parityLastCheck === null) {
    return parityStatus === 'never_run'
      ? t('parity.neverChecked')
      : joinCaption([t('parity.check'), status]);
  }
  const lastCheck = t('parity.lastCheckOn', { date: format.date(parityLastCheck) });
  return joinCaption([lastCheck, parityStatus !== 'completed' && status, errors]);
}

export function buildArrayHero(
  localizer: Localizer,
  { array, disks }: ServerCache,
): HeroContent | null {
  const { t } = localizer;
  if (!array) {
    return null;
  }
  return {
    isAlarm: hasStorageFault(array, disks),
    eyebrow: t('dashboard.array'),
    chip: t('dashboard.diskCount', { count: disks.filter(disk => disk.role !== 'boot').length }),
    figure: t(`arrayState.${array.state}`),
    barPct: array.parityProgressPct,
    lines: [describeParity(localizer, array, disks), ...describeDiskFailures(t, array, disks)],
  };
}

export function describeHero({ eyebrow, figure, chip, lines = [] }: HeroContent): string {
  return joinSpoken([eyebrow, figure, chip, ...lines]);
}

export function buildSystemFacts({ t, format }: Localizer, system: SystemInfo): Fact[] {
  const osName = system.osVersion && t('dashboard.osName', { version: system.osVersion });
  return [
    { icon: 'dns', label: t('dashboard.hostname'), value: system.hostname },
    { icon: 'layers', label: t('dashboard.os'), value: osName },
    { icon: 'developer-board', label: t('dashboard.processor'), value: system.cpuModel },
    {
      icon: 'grid-view',
      label: t('dashboard.cores'),
      value: formatKnown(system.cores, format.integer),
    },
  ];
}
