import type { TFunction } from 'i18next';

import { describeProblem } from 'src/i18n/describeProblem';
import { CONTROL_RIGHTS } from 'src/i18n/rights';
import { PERMISSION_BY_TARGET } from 'src/monitoring/actions/actionKey';
import type { ActionError, ServerAction } from 'src/types/actions';
import type { ActionButton, Chip, Confirmation } from 'src/types/presentation';

type NamedAction = Extract<ServerAction, { name: string }>;

const VERB_ICONS = {
  start: 'play-arrow',
  stop: 'stop',
  restart: 'refresh',
  pause: 'pause',
  resume: 'play-arrow',
  update: 'download',
} as const;

export function describeActionError(
  t: TFunction,
  action: ServerAction,
  error: ActionError,
): string {
  switch (error.kind) {
    case 'not_sent':
    case 'unconfirmed':
      return t(`actionErrors.${error.kind}`, { reason: describeProblem(t, error.problem) });
    case 'rejected':
      return t('actionErrors.rejected', { reason: error.message });
    case 'forbidden':
      return t('parts.needsRight', { right: CONTROL_RIGHTS[PERMISSION_BY_TARGET[action.target]] });
    case 'not_found':
      return t('common.removed');
    case 'no_effect':
      return t('actionErrors.no_effect');
  }
}

function buildConfirmation(
  t: TFunction,
  { target, verb, name }: NamedAction,
): Confirmation | undefined {
  if (verb !== 'stop' && verb !== 'restart' && verb !== 'update') {
    return undefined;
  }
  return {
    title: t(`actionQuestions.${verb}`, { name }),
    message: target === 'vm' ? t('vms.stopMessage') : t(`containers.${verb}Message`),
    confirmLabel: t(`actions.${verb}`),
    isDestructive: verb === 'stop',
  };
}

export function buildActionButton(t: TFunction, action: NamedAction): ActionButton {
  return {
    action,
    label: t(`actions.${action.verb}`),
    accessibilityLabel: t(`actionLabels.${action.verb}`, { name: action.name }),
    icon: VERB_ICONS[action.verb],
    confirmation: buildConfirmation(t, action),
  };
}

/** While an action runs, its progress replaces the state, so a poll in flight cannot flip the row. */
export function describeProgress(t: TFunction, runningAction: ServerAction | null): Chip | null {
  return runningAction && 'name' in runningAction
    ? { label: t(`actionProgress.${runningAction.verb}`), tone: 'blue' }
    : null;
}

/** The verbs of `state`, or of the state that the running action began in, so its button stays. */
export function listVerbs<State extends string, Verb extends string>(
  verbsByState: Record<State, Verb[]>,
  state: State,
  runningAction: ServerAction | null,
): Verb[] {
  const candidates = [verbsByState[state], ...Object.values<Verb[]>(verbsByState)];
  return (
    candidates.find(verbs => verbs.some(verb => verb === runningAction?.verb)) ??
    verbsByState[state]
  );
}
