import type { TFunction } from 'i18next';

import type { ListCardContent } from 'src/components/common';
import {
  buildActionButton,
  describeProgress,
  listVerbs,
} from 'src/components/common/ActionBar/viewModel';
import type { ListFilter } from 'src/components/common/SearchableList/viewModel';
import type { Localizer } from 'src/i18n/localization';
import { formatKnown } from 'src/i18n/phrases';
import { isAgentUsable } from 'src/store/agent';
import type { ServerSlice } from 'src/store/state';
import type { ContainerVerb, ServerAction } from 'src/types/actions';
import type { Chip, Tone } from 'src/types/presentation';
import type { Container, ContainerState, ContainerUsage } from 'src/types/records';

const CONTAINER_TONES: Record<ContainerState, Tone> = {
  running: 'green',
  exited: 'neutral',
  paused: 'amber',
  restarting: 'blue',
  created: 'neutral',
  unknown: 'neutral',
};

const VERBS_BY_STATE: Record<ContainerState, ContainerVerb[]> = {
  running: ['stop', 'restart'],
  restarting: ['stop', 'restart'],
  paused: ['resume', 'stop'],
  exited: ['start'],
  created: ['start'],
  unknown: [],
};

/** What a row needs from the store besides its container. */
export interface ContainerContext {
  usage: ContainerUsage | undefined;
  /** Whether a source reports usage, so that the row reserves space for it. */
  isUsageExpected: boolean;
  canResume: boolean;
}

export function hasUsageSource(slice: ServerSlice): boolean {
  return !!slice.cache.capabilities?.containerUsage || isAgentUsable(slice);
}

export function selectContainerContext(slice: ServerSlice, name: string): ContainerContext {
  return {
    usage: slice.containerUsage.get(name),
    isUsageExpected: hasUsageSource(slice) && !slice.cache.connection.problem,
    canResume: slice.cache.capabilities?.containerResume ?? false,
  };
}

export function describeContainerState(
  t: TFunction,
  { state }: Container,
  runningAction: ServerAction | null,
): Chip {
  return (
    describeProgress(t, runningAction) ?? {
      label: t(`containerState.${state}`),
      tone: CONTAINER_TONES[state],
    }
  );
}

/** CPU and memory of a running container. The value is null until the first frame. */
export function listUsageFigures(
  { t, format }: Localizer,
  { state }: Container,
  { usage, isUsageExpected }: ContainerContext,
) {
  if (state !== 'running' || !isUsageExpected) {
    return [];
  }
  const placeholder = usage ? undefined : t('common.measuring');
  return [
    {
      icon: 'speed',
      tone: 'lime',
      label: t('common.cpu'),
      value: formatKnown(usage?.cpuPct, format.precisePercent),
      placeholder,
    },
    {
      icon: 'memory',
      tone: 'purple',
      label: t('common.memory'),
      value: formatKnown(usage?.memB, format.memory),
      placeholder,
    },
  ] as const;
}

export function buildContainerCard(
  localizer: Localizer,
  container: Container,
  context: ContainerContext,
  runningAction: ServerAction | null,
): ListCardContent {
  const { t } = localizer;
  const badges: Chip[] = [];
  if (container.autoStart) {
    badges.push({ label: t('containers.autoStart'), tone: 'neutral' });
  }
  if (container.isUpdateAvailable) {
    badges.push({ label: t('containers.updateAvailable'), tone: 'blue' });
  }
  return {
    icon: 'view-in-ar',
    name: container.name,
    caption: container.image,
    state: describeContainerState(t, container, runningAction),
    badges,
    figures: listUsageFigures(localizer, container, context).map(
      ({ label, value, placeholder }) => ({ label, value, placeholder }),
    ),
  };
}

export function buildContainerButtons(
  t: TFunction,
  container: Container,
  { canResume }: ContainerContext,
  runningAction: ServerAction | null,
) {
  const verbs = listVerbs(VERBS_BY_STATE, container.state, runningAction).filter(
    verb => canResume || verb !== 'resume',
  );
  if (container.isUpdateAvailable || runningAction?.verb === 'update') {
    verbs.push('update');
  }
  return verbs.map(verb =>
    buildActionButton(t, { target: 'container', name: container.name, verb }),
  );
}

export function buildContainerFilters(
  t: TFunction,
  hasUpdates: boolean,
): [ListFilter<Container>, ...ListFilter<Container>[]] {
  const updates: ListFilter<Container> = {
    value: 'updates',
    label: t('containers.updateAvailable'),
    matches: each => each.isUpdateAvailable === true,
  };
  return [
    { value: 'all', label: t('common.all'), matches: () => true },
    { value: 'running', label: t('filters.running'), matches: each => each.state === 'running' },
    {
      value: 'stopped',
      label: t('filters.stopped'),
      matches: each => each.state === 'exited' || each.state === 'created',
    },
    ...(hasUpdates ? [updates] : []),
  ];
}

export function getContainerSearchText({ name, image }: Container): string {
  return `${name} ${image ?? ''}`;
}
