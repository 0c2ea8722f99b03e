import type { TFunction } from 'i18next';

import type { HeroContent } from 'src/components/common';
import type { Localizer } from 'src/i18n/localization';
import { describeFigure, formatKnown } from 'src/i18n/phrases';
import type { ServerAction } from 'src/types/actions';
import type { VmResources } from 'src/types/agentRecords';
import type { Fact, Tile } from 'src/types/presentation';
import type { Vm } from 'src/types/records';

import { describeVmState } from '../Vms/viewModel';

export function buildVmHero(t: TFunction, vm: Vm, runningAction: ServerAction | null): HeroContent {
  const hasCrashed = vm.state === 'crashed';
  return {
    isAlarm: hasCrashed,
    eyebrow: t('vms.vm'),
    figure: describeVmState(t, vm, runningAction).label,
    lines: hasCrashed ? [t('vms.crashedHint')] : [],
  };
}

export function buildVmTiles(
  { t, format }: Localizer,
  { state }: Vm,
  resources: VmResources,
): Tile[] {
  const assigned = formatKnown(resources.assignedMemB, format.memory);
  return [
    {
      icon: 'speed',
      tone: 'lime',
      label: t('common.cpu'),
      value: formatKnown(resources.cpuPct, format.percent),
      placeholder: state === 'running' ? undefined : t(`vmState.${state}`),
      caption: describeFigure(t, {
        label: t('vms.vcpus'),
        value: formatKnown(resources.vcpus, format.integer),
      }),
    },
    {
      icon: 'memory',
      tone: 'purple',
      label: t('common.memory'),
      value: formatKnown(resources.memB, format.memory),
      caption: assigned ? t('vms.assigned', { size: assigned }) : undefined,
    },
  ];
}

export function buildVmDeviceFacts(
  { t, format }: Localizer,
  { state }: Vm,
  resources: VmResources,
): Fact[] {
  const disk = resources.disks?.[0];
  const facts: Fact[] = [{ icon: 'album', label: t('vms.disk'), value: disk?.path ?? null }];
  if (disk) {
    facts.push({
      icon: 'straighten',
      label: t('disk.size'),
      value: formatKnown(disk.sizeB, format.size),
    });
  }
  if (state === 'running') {
    facts.push(
      {
        icon: 'south',
        label: t('vms.received'),
        value: formatKnown(resources.netRxB, format.size),
      },
      { icon: 'north', label: t('vms.sent'), value: formatKnown(resources.netTxB, format.size) },
    );
  }
  return facts;
}
