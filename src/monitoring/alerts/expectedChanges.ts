import type { ServerAction } from 'src/types/actions';
import type { AlertState, ExpectedChange, TrackedState } from 'src/types/alerts';
import { DAY_MS, hasElapsed, HOUR_MS, MINUTE_MS } from 'src/utils/time';

import { CONTAINER_GOALS, findTargetRecord, type TargetRecords, VM_GOALS } from '../actions/goals';

type TimeoutsByKind = Record<ExpectedChange['kind'], number>;

/** A target that is seen unchanged after this long never got the action, or is done with it. */
const EXPIRY_MS: TimeoutsByKind = {
  transition: 30 * MINUTE_MS,
  // Unraid kills a container that has not stopped after 10 s.
  restart: MINUTE_MS,
  update: DAY_MS,
};

/** How long a target may be between its initial state and its goal. */
const TRANSIT_TIMEOUT_MS: TimeoutsByKind = {
  transition: MINUTE_MS,
  restart: 10 * MINUTE_MS,
  update: HOUR_MS,
};

/** How long a reading may lag behind a completed action. Old APIs cache their list for 60 s. */
const READING_LAG_MS = MINUTE_MS;

function setExpectedChange(
  state: AlertState,
  action: Extract<ServerAction, { name: string }>,
  expectedChange: ExpectedChange | undefined,
): AlertState {
  const updateList = <State extends string>(list: TrackedState<State>[]) =>
    list.map(each =>
      each.name === action.name ? { name: each.name, state: each.state, expectedChange } : each,
    );
  return action.target === 'container'
    ? { ...state, containers: updateList(state.containers) }
    : { ...state, vms: updateList(state.vms) };
}

/** Stored before the action is sent, so that it holds even if the app is closed meanwhile. */
export function expectChange(
  state: AlertState,
  action: ServerAction,
  before: TargetRecords,
  sentAt: number,
): AlertState {
  if (action.target === 'array') {
    return { ...state, expectedArrayChange: { verb: action.verb, sentAt, reachedAt: null } };
  }
  if (action.target === 'parity') {
    return action.verb === 'pause' || action.verb === 'cancel'
      ? state
      : { ...state, parityCheckSentAt: sentAt };
  }
  const record = findTargetRecord(action, before);
  if (!record) {
    return state;
  }
  const { verb } = action;
  const kind = verb === 'restart' || verb === 'update' ? verb : 'transition';
  // An update leaves a stopped container as a new one that has never run.
  const isUpdateOfStopped = verb === 'update' && ['exited', 'created'].includes(record.state);
  const verbGoal = action.target === 'vm' ? VM_GOALS[action.verb] : CONTAINER_GOALS[action.verb];
  const goalState = isUpdateOfStopped ? 'created' : verbGoal;
  const expected = { kind, goalState, initialId: record.id, sentAt, deviatedAt: null } as const;
  return setExpectedChange(state, action, expected);
}

/** The server has answered that the target runs. It may crash before any reading shows that. */
export function completeExpectedChange(state: AlertState, action: ServerAction, now: number) {
  // The server also accepts a stop or a resume that does nothing.
  if (!('name' in action) || !['start', 'restart', 'update'].includes(action.verb)) {
    return state;
  }
  const list = action.target === 'container' ? state.containers : state.vms;
  const expected = list.find(each => each.name === action.name)?.expectedChange;
  return expected ? setExpectedChange(state, action, { ...expected, completedAt: now }) : state;
}

/** For an action that the server is known not to have run. */
export function withdrawExpectedChange(state: AlertState, action: ServerAction): AlertState {
  if (action.target === 'array') {
    return { ...state, expectedArrayChange: null };
  }
  return action.target === 'parity'
    ? { ...state, parityCheckSentAt: undefined }
    : setExpectedChange(state, action, undefined);
}

/** Whether an array start or stop of the user accounts for a container's or VM's `newState`. */
export function followsArrayAction({ expectedArrayChange }: AlertState, newState: string): boolean {
  const verb = expectedArrayChange?.verb;
  return verb === 'stop' || (verb === 'start' && newState === 'running');
}

interface Observation {
  id: string;
  state: string;
  previousState: string;
}

/** Returns the change while it is still expected, else whether it happened. */
export function resolveExpectedChange(
  expected: ExpectedChange,
  { id, state, previousState }: Observation,
  now: number,
): ExpectedChange | 'fulfilled' | 'expired' {
  const { kind, goalState, initialId, sentAt, deviatedAt } = expected;
  const isRecreated = id !== initialId;
  const completedAt = expected.completedAt ?? (kind === 'update' && isRecreated ? now : undefined);
  const hasDeviated = state !== previousState || deviatedAt !== null || isRecreated;
  // A restart or update ends in the state in which it began, so it needs a sign that it ran.
  const hasRun = kind === 'transition' || hasDeviated || completedAt !== undefined;
  if (state === goalState && hasRun) {
    return 'fulfilled';
  }
  if (completedAt !== undefined) {
    return hasElapsed(READING_LAG_MS, completedAt, now) ? 'expired' : { ...expected, completedAt };
  }
  if (deviatedAt !== null) {
    return hasElapsed(TRANSIT_TIMEOUT_MS[kind], deviatedAt, now) ? 'expired' : expected;
  }
  if (state === previousState) {
    return hasElapsed(EXPIRY_MS[kind], sentAt, now) ? 'expired' : expected;
  }
  // Only an update begins late: it downloads for any length of time before it stops the container.
  const isOwnChange = kind === 'update' || !hasElapsed(EXPIRY_MS.restart, sentAt, now);
  return isOwnChange ? { ...expected, deviatedAt: now } : 'expired';
}
