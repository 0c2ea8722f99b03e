import type { AlertState } from 'src/types/alerts';
import type { PartState } from 'src/types/cache';
import type { Reading } from 'src/types/reading';
import { isArrayStarted } from 'src/utils/health';
import { hasElapsed, HOUR_MS, MINUTE_MS } from 'src/utils/time';

import type { Evaluation } from '../evaluation';

/** Containers and VMs start one after another once the array has started. */
const AUTOSTART_PERIOD_MS = 10 * MINUTE_MS;
/** An array action that has had no effect after this long never reached the server. */
const ARRAY_ACTION_EXPIRY_MS = HOUR_MS;

type Service = AlertState['runningServices'][number];

const EVENT_TYPES = { array: 'array_stopped', docker: 'docker_off', vms: 'vms_off' } as const;

function isServiceRunning(partState: PartState | undefined): boolean | null {
  return partState === 'ok' || partState === 'off' ? partState === 'ok' : null;
}

/** Fires on the change from running to off, so never for a service that was not seen running. */
function observeService(
  { state, drafts }: Evaluation,
  service: Service,
  isRunning: boolean | null,
  isEnabled: boolean,
): void {
  const wasRunning = state.runningServices.includes(service);
  if (isRunning === true && !wasRunning) {
    state.runningServices = [...state.runningServices, service];
  }
  if (isRunning === false && wasRunning) {
    state.runningServices = state.runningServices.filter(each => each !== service);
    if (isEnabled && state.expectedArrayChange?.verb !== 'stop') {
      const event = { type: EVENT_TYPES[service] };
      drafts.push({ kind: 'service_off', severity: 'warning', targetId: service, event });
    }
  }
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
  const { containerChange, vmChange } = evaluation.rule;
  const isStarted = array && array.state !== 'unknown' ? isArrayStarted(array) : null;
  // A stopped array takes Docker and the VMs with it, which is one warning and not three.
  const isIndependentOfArray = isStarted !== false;

  observeService(evaluation, 'array', isStarted, true);
  observeService(
    evaluation,
    'docker',
    isServiceRunning(partStates.containers),
    containerChange && isIndependentOfArray,
  );
  observeService(
    evaluation,
    'vms',
    isServiceRunning(partStates.vms),
    vmChange && isIndependentOfArray,
  );
  if (isStarted !== null) {
    advanceExpectedArrayChange(evaluation, isStarted);
  }
}
