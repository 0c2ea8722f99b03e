import type { Alert } from 'src/types/alerts';
import type { Reading } from 'src/types/reading';
import { isArrayStarted } from 'src/utils/health';
import { hasElapsed, HOUR_MS, MINUTE_MS } from 'src/utils/time';

import type { Evaluation } from '../evaluation';

/** Containers and VMs start one after another once the array has started. */
const AUTOSTART_PERIOD_MS = 10 * MINUTE_MS;
/** An array action that has had no effect after this long never reached the server. */
const ARRAY_ACTION_EXPIRY_MS = HOUR_MS;

/** Unraid stops the VM service, then Docker, then the array. */
export const ARRAY_STOP_DURATION_MS = 3 * MINUTE_MS;

const DEPENDENT_SERVICES = [
  { name: 'docker', part: 'containers', ruleSwitch: 'containerChange' },
  { name: 'vms', part: 'vms', ruleSwitch: 'vmChange' },
] as const;

const EVENT_TYPES = { array: 'array_stopped', docker: 'docker_off', vms: 'vms_off' } as const;

type ServiceName = keyof typeof EVENT_TYPES;
type DependentService = (typeof DEPENDENT_SERVICES)[number];

function reportServiceOff({ drafts }: Evaluation, name: ServiceName): void {
  drafts.push({
    kind: 'service_off',
    severity: 'warning',
    targetId: name,
    event: { type: EVENT_TYPES[name] },
  });
}

/** Returns whether the service has gone from running to off. One never seen running has not. */
function trackService({ state }: Evaluation, name: ServiceName, isRunning: boolean): boolean {
  const wasRunning = state.runningServices.includes(name);
  if (isRunning !== wasRunning) {
    const others = state.runningServices.filter(each => each !== name);
    state.runningServices = isRunning ? [...others, name] : others;
  }
  return wasRunning && !isRunning;
}

function removeAwaitedService({ state }: Evaluation, name: DependentService['name']): void {
  state.awaitedServices = state.awaitedServices?.filter(each => each.name !== name);
}

/** `arrayStartedAt` is null while the array is still down. */
function setAwaitedService(
  { state }: Evaluation,
  name: DependentService['name'],
  arrayStartedAt: number | null,
): void {
  const others = state.awaitedServices?.filter(each => each.name !== name) ?? [];
  state.awaitedServices = [...others, { name, arrayStartedAt }];
}

/** Whether `alert` may be an earlier stage of an array stop that is under way at `now`. */
function isRecentServiceAlert(alert: Alert, now: number): boolean {
  return alert.kind === 'service_off' && !hasElapsed(ARRAY_STOP_DURATION_MS, alert.createdAt, now);
}

/** The array's warning replaces those that its earlier stages raised. */
function reportArrayStop(evaluation: Evaluation): void {
  const stageAlerts = evaluation.feed.filter(
    alert => alert.targetId !== 'array' && isRecentServiceAlert(alert, evaluation.now),
  );
  evaluation.feed = evaluation.feed.filter(alert => !stageAlerts.includes(alert));
  for (const { name } of DEPENDENT_SERVICES) {
    if (stageAlerts.some(alert => alert.targetId === name)) {
      setAwaitedService(evaluation, name, null);
    }
  }
  reportServiceOff(evaluation, 'array');
}

/** Returns whether the service has gone off by itself, or has not returned with the array. */
function detectServiceFailure(
  evaluation: Evaluation,
  name: DependentService['name'],
  isRunning: boolean,
  isArrayDown: boolean,
): boolean {
  const { state, now } = evaluation;
  const hasGoneOff = trackService(evaluation, name, isRunning);
  const awaited = state.awaitedServices?.find(each => each.name === name);
  if (!isRunning && isArrayDown && (hasGoneOff || awaited)) {
    setAwaitedService(evaluation, name, null);
    return false;
  }
  if (!awaited) {
    return hasGoneOff;
  }
  const arrayStartedAt = awaited.arrayStartedAt ?? now;
  const isOverdue = !isRunning && hasElapsed(AUTOSTART_PERIOD_MS, arrayStartedAt, now);
  if (isRunning || isOverdue) {
    removeAwaitedService(evaluation, name);
  } else {
    setAwaitedService(evaluation, name, arrayStartedAt);
  }
  return isOverdue;
}

function advanceExpectedArrayChange({ state, now }: Evaluation, isStarted: boolean): void {
  const expected = state.expectedArrayChange;
  if (!expected) {
    return;
  }
  if (expected.verb === 'stop' && !isStarted) {
    // Everything stopped with the array, so the next start counts as a first read.
    Object.assign(state, {
      expectedArrayChange: null,
      runningServices: [],
      containers: [],
      vms: [],
    });
  } else if (expected.verb === 'start' && isStarted) {
    if (expected.reachedAt === null) {
      // What ran before the array stopped is no baseline, whoever stopped it.
      const expectedArrayChange = { ...expected, reachedAt: now };
      Object.assign(state, { expectedArrayChange, containers: [], vms: [] });
    }
  } else if (hasElapsed(ARRAY_ACTION_EXPIRY_MS, expected.sentAt, now)) {
    state.expectedArrayChange = null;
  }
}

/** Runs after the change rules, so that it covers what started while the app was closed. */
export function endAutostartPeriod({ state, now }: Evaluation): void {
  const reachedAt = state.expectedArrayChange?.reachedAt ?? null;
  if (reachedAt !== null && hasElapsed(AUTOSTART_PERIOD_MS, reachedAt, now)) {
    state.expectedArrayChange = null;
  }
}

export function evaluateServices(evaluation: Evaluation, { array, partStates }: Reading): void {
  const isStarted = array && array.state !== 'unknown' ? isArrayStarted(array) : null;
  const isUserStop = evaluation.state.expectedArrayChange?.verb === 'stop';
  if (isStarted !== null && trackService(evaluation, 'array', isStarted) && !isUserStop) {
    reportArrayStop(evaluation);
  }

  const isArrayDown = isStarted === false || isUserStop;
  for (const { name, part, ruleSwitch } of DEPENDENT_SERVICES) {
    const partState = partStates[part];
    if (partState !== 'ok' && partState !== 'off') {
      continue;
    }
    const hasFailed = detectServiceFailure(evaluation, name, partState === 'ok', isArrayDown);
    if (hasFailed && evaluation.rule[ruleSwitch]) {
      reportServiceOff(evaluation, name);
    }
  }
  if (isStarted !== null) {
    advanceExpectedArrayChange(evaluation, isStarted);
  }
}
