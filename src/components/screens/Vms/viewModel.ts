import type { TFunction } from 'i18next';

import type { ListCardContent } from 'src/components/common';
import {
  buildActionButton,
  describeProgress,
  listVerbs,
} from 'src/components/common/ActionBar/viewModel';
import type { ListFilter } from 'src/components/common/SearchableList/viewModel';
import type { Localizer } from 'src/i18n/localization';
import { describeFigure, formatKnown, joinCaption } from 'src/i18n/phrases';
import type { ServerAction, VmVerb } from 'src/types/actions';
import type { VmResources } from 'src/types/agentRecords';
import type { ServerCache } from 'src/types/cache';
import type { Chip, Figure, Tone } from 'src/types/presentation';
import type { Vm, VmState } from 'src/types/records';

const VM_TONES: Record<VmState, Tone> = {
  running: 'green',
  paused: 'amber',
  stopped: 'neutral',
  shutoff: 'neutral',
  crashed: 'red',
  unknown: 'neutral',
};

// The API can neither start nor stop a crashed VM.
const VERBS_BY_STATE: Record<VmState, VmVerb[]> = {
  running: ['pause', 'stop'],
  paused: ['resume', 'stop'],
  stopped: ['start'],
  shutoff: ['start'],
  crashed: [],
  unknown: [],
};

/** The agent's cache lags the VM's state by up to a minute, so its live figures are checked against it. */
export function selectVmResources(
  { vmResources }: ServerCache,
  { name, state }: Vm,
): VmResources | undefined {
  const resources = vmResources.find(each => each.name === name);
  if (!resources || state === 'running') {
    return resources;
  }
  const assignedMemB = state === 'paused' ? resources.assignedMemB : null;
  return { ...resources, assignedMemB, cpuPct: null, netRxB: null, netTxB: null };
}

export function describeVmState(
  t: TFunction,
  { state }: Vm,
  runningAction: ServerAction | null,
): Chip {
  return (
    describeProgress(t, runningAction) ?? { label: t(`vmState.${state}`), tone: VM_TONES[state] }
  );
}

function describeDevices({ t, format }: Localizer, resources: VmResources | undefined): string {
  const diskSize = formatKnown(resources?.disks?.[0]?.sizeB, format.size);
  const received = formatKnown(resources?.netRxB, format.size);
  const sent = formatKnown(resources?.netTxB, format.size);
  return joinCaption([
    diskSize && describeFigure(t, { label: t('vms.disk'), value: diskSize }),
    received && sent && t('vms.traffic', { received, sent }),
  ]);
}

export function buildVmCard(
  localizer: Localizer,
  vm: Vm,
  resources: VmResources | undefined,
  runningAction: ServerAction | null,
): ListCardContent {
  const { t, format } = localizer;
  const figures: Figure[] = [
    { label: t('vms.vcpus'), value: formatKnown(resources?.vcpus, format.integer) },
    { label: t('common.memory'), value: formatKnown(resources?.memB, format.memory) },
    { label: t('common.cpu'), value: formatKnown(resources?.cpuPct, format.percent) },
  ];
  return {
    icon: 'computer',
    name: vm.name,
    caption: describeDevices(localizer, resources) || t('vms.vm'),
    state: describeVmState(t, vm, runningAction),
    figures: figures.filter(figure => figure.value !== null),
  };
}

export function buildVmButtons(
  t: TFunction,
  { name, state }: Vm,
  runningAction: ServerAction | null,
) {
  return listVerbs(VERBS_BY_STATE, state, runningAction).map(verb =>
    buildActionButton(t, { target: 'vm', name, verb }),
  );
}

export function buildVmFilters(t: TFunction): [ListFilter<Vm>, ...ListFilter<Vm>[]] {
  return [
    { value: 'all', label: t('common.all'), matches: () => true },
    { value: 'running', label: t('filters.running'), matches: vm => vm.state === 'running' },
    {
      value: 'stopped',
      label: t('filters.stopped'),
      matches: vm => ['stopped', 'shutoff', 'crashed'].includes(vm.state),
    },
  ];
}

export function getVmSearchText(vm: Vm): string {
  return vm.name;
}
