import type { ActionError, ServerAction } from 'src/types/actions';
import type { AlertState, ExpectedChange, TrackedState } from 'src/types/alerts';
import type { Reading } from 'src/types/reading';
import { DAY_MS, hasElapsed, MINUTE_MS } from 'src/utils/time';

import { CONTAINER_GOALS, findTargetRecord, VM_GOALS } from '../actions/goals';

/** How long a target may be between its initial state and its goal. Unraid kills after 10 s. */
const TRANSIT_TIMEOUT_MS = MINUTE_MS;

/** A target that is seen unchanged after this long never got the action. */
const EXPIRY_MS: Record<ExpectedChange['kind'], number> = {
  transition: 30 * MINUTE_MS,
  restart: TRANSIT_TIMEOUT_MS,
  update: DAY_MS,
};

function setExpectedChange(
  state: AlertState,
  action: Extract<ServerAction, { name: string }>,
  expectedChange: ExpectedChange | undefined,
): AlertState {
  // The user's action also ends a crash loop, so that the next crash is reported.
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
  before: Reading,
  sentAt: number,
): AlertState {
  if (action.target === 'array') {
    return { ...state, expectedArrayChange: { verb: action.verb, sentAt, reachedAt: null } };
  }
  const record = findTargetRecord(action, before);
  if (action.target === 'parity' || !record) {
    return state;
  }
  const { verb } = action;
  const kind = verb === 'restart' || verb === 'update' ? verb : 'transition';
  // An update leaves a stopped container as a new one that has never run.
  const isUpdateOfStopped = verb === 'update' && record.state !== 'running';
  const verbGoal = action.target === 'vm' ? VM_GOALS[action.verb] : CONTAINER_GOALS[action.verb];
  const goalState = isUpdateOfStopped ? 'created' : verbGoal;
  const expected = { kind, goalState, initialId: record.id, sentAt, deviatedAt: null } as const;
  return setExpectedChange(state, action, expected);
}

/** The server has answered that the restart is done, which no reading could show. */
export function completeExpectedRestart(state: AlertState, action: ServerAction, now: number) {
  if (action.target !== 'container' || action.verb !== 'restart') {
    return state;
  }
  const expected = state.containers.find(each => each.name === action.name)?.expectedChange;
  return expected ? setExpectedChange(state, action, { ...expected, deviatedAt: now }) : state;
}

export function withdrawExpectedChange(
  state: AlertState,
  action: ServerAction,
  error: ActionError,
) {
  if (action.target === 'array') {
    // An accepted stop can hang on a busy file system for a long time, and then complete.
    return error.kind === 'no_effect' ? state : { ...state, expectedArrayChange: null };
  }
  return action.target === 'parity' ? state : setExpectedChange(state, action, undefined);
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
  // A restart or update ends in the state in which it began, so it needs a sign that it ran.
  const hasRun =
    kind === 'transition' || state !== previousState || deviatedAt !== null || id !== initialId;
  if (state === goalState && hasRun) {
    return 'fulfilled';
  }
  if (state === previousState) {
    return hasElapsed(EXPIRY_MS[kind], sentAt, now) ? 'expired' : expected;
  }
  // An update downloads for any length of time before it stops the container.
  const transitStartedAt = kind === 'update' ? (deviatedAt ?? now) : sentAt;
  return hasElapsed(TRANSIT_TIMEOUT_MS, transitStartedAt, now)
    ? 'expired'
    : { ...expected, deviatedAt: deviatedAt ?? now };
}
