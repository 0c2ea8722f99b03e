import type { Alert, AlertCounters, AlertState } from 'src/types/alerts';
import type { Server } from 'src/types/server';
import type { AlertRule } from 'src/types/settings';
import { hasElapsed, MINUTE_MS } from 'src/utils/time';

/** A notice of the server and an alert this close together are about the same event. */
const SAME_EVENT_PERIOD_MS = 30 * MINUTE_MS;

export type AlertDraft = Pick<Alert, 'kind' | 'severity' | 'event' | 'targetId'> &
  Partial<Pick<Alert, 'createdAt' | 'read' | 'notified'>>;

/** The working copy that the rules of one check fill in. It shares nothing mutable with the store. */
export interface Evaluation {
  readonly server: Server;
  readonly rule: AlertRule;
  readonly now: number;
  state: AlertState;
  counters: AlertCounters;
  /** The alerts of earlier checks. */
  feed: Alert[];
  drafts: AlertDraft[];
}

export const CONDITION_KEYS = {
  failure: (diskName: string) => `disk_failure:${diskName}`,
  temperature: (diskName: string) => `high_temp:${diskName}`,
  usage: (poolName: string) => `pool_full:${poolName}`,
};

interface Observation {
  key: string;
  /** Null for an unknown reading, which neither fires nor clears. */
  isBad: boolean | null;
  isEnabled: boolean;
  /** Consecutive bad reads before the alert fires. */
  requiredReadCount?: number;
  createDraft(): AlertDraft;
}

export function isConditionOpen({ state }: Pick<Evaluation, 'state'>, key: string): boolean {
  return state.openConditions.includes(key);
}

export function clearConditions(evaluation: Evaluation, isCleared: (key: string) => boolean): void {
  const { state, counters } = evaluation;
  state.openConditions = state.openConditions.filter(key => !isCleared(key));
  counters.streaks = Object.fromEntries(
    Object.entries(counters.streaks).filter(([key]) => !isCleared(key)),
  );
}

/** Clears the conditions of targets that no longer exist, such as a forgotten disk. */
export function clearRemovedTargets(
  evaluation: Evaluation,
  getKey: (name: string) => string,
  targets: { name: string }[],
): void {
  const currentKeys = new Set(targets.map(target => getKey(target.name)));
  const keyPrefix = getKey('');
  clearConditions(evaluation, key => key.startsWith(keyPrefix) && !currentKeys.has(key));
}

/** A warning of the server does not suppress a critical alert, which sounds in quiet hours. */
function wasAnnounced({ state, now }: Evaluation, key: string, draft: AlertDraft): boolean {
  const announcement = state.announcedConditions?.find(each => each.key === key);
  return (
    announcement !== undefined &&
    (announcement.isCritical || draft.severity !== 'critical') &&
    !hasElapsed(SAME_EVENT_PERIOD_MS, announcement.announcedAt, now)
  );
}

/** Fires once when the condition is entered, and not again until it has cleared. */
export function observeCondition(evaluation: Evaluation, observation: Observation): void {
  const { key, isBad, isEnabled, requiredReadCount = 1, createDraft } = observation;
  const { state, counters } = evaluation;
  const isOpen = isConditionOpen(evaluation, key);
  const streak = counters.streaks[key] ?? 0;
  if (isBad === false && (isOpen || streak > 0)) {
    clearConditions(evaluation, each => each === key);
  }
  if (!isBad || isOpen || !isEnabled) {
    return;
  }
  if (streak + 1 < requiredReadCount) {
    counters.streaks = { ...counters.streaks, [key]: streak + 1 };
    return;
  }
  const draft = createDraft();
  evaluation.drafts.push({ ...draft, notified: wasAnnounced(evaluation, key, draft) });
  state.openConditions = [...state.openConditions, key];
  state.announcedConditions &&= state.announcedConditions.filter(each => each.key !== key);
}
