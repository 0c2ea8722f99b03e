import { getProblem, SchemaChangedError } from 'src/networking/errors';
import { updateAlertState } from 'src/store/alerts';
import { getSlice, updateCache, updateSlice } from 'src/store/slices';
import type { AppStore } from 'src/store/state';
import type { ActionError, ActionStatus, ServerAction } from 'src/types/actions';
import { MINUTE_MS, SECOND_MS } from 'src/utils/time';

import {
  completeExpectedChange,
  expectChange,
  withdrawExpectedChange,
} from '../alerts/expectedChanges';
import { checkServer } from '../check';
import { isNoAnswer } from '../problems';
import type { Services } from '../services';
import { getSession } from '../session';
import { type ActionTarget, getActionKey, PERMISSION_BY_TARGET } from './actionKey';
import { hasReachedGoal, type TargetRecords } from './goals';

const REFETCH_DELAY_MS = 2 * SECOND_MS;

/** How long to keep reading before an action whose result is not visible counts as failed. */
function getConfirmationTimeoutMs(action: ServerAction, hasReply: boolean): number {
  if (action.target === 'array') {
    // The server replies at once, and then starts or stops every service.
    return 5 * MINUTE_MS;
  }
  // The API's view of a parity check can be 10 s old.
  if (hasReply && action.target !== 'parity') {
    return 6 * SECOND_MS;
  }
  // The mutation goes on running after a timeout, and an update may still be downloading.
  return action.verb === 'update' ? 30 * MINUTE_MS : 20 * SECOND_MS;
}

function setActionStatus(
  store: AppStore,
  serverId: string,
  actionTarget: ActionTarget,
  status: ActionStatus | undefined,
): void {
  updateSlice(store, serverId, ({ actions }) => ({
    actions: { ...actions, [getActionKey(actionTarget)]: status },
  }));
}

function isActionRunning(store: AppStore, serverId: string, actionTarget: ActionTarget): boolean {
  return getSlice(store, serverId)?.actions[getActionKey(actionTarget)]?.phase === 'running';
}

export function dismissActionError(store: AppStore, serverId: string, actionTarget: ActionTarget) {
  if (!isActionRunning(store, serverId, actionTarget)) {
    setActionStatus(store, serverId, actionTarget, undefined);
  }
}

/** A lost or unreadable reply leaves the outcome open. Any other failure precedes the mutation. */
function convertSendFailure(error: unknown): ActionError {
  const problem = getProblem(error);
  const isUnreadable = problem.kind === 'bad_reply' || problem.kind === 'too_large';
  const mayHaveRun =
    isNoAnswer(problem) || (isUnreadable && !(error instanceof SchemaChangedError));
  return { kind: mayHaveRun ? 'unconfirmed' : 'not_sent', problem };
}

interface SentAction {
  action: ServerAction;
  before: TargetRecords;
  /** Null when the server accepted the action. */
  sendError: ActionError | null;
  /** Aborted once the user has left the app or this server. */
  signal: AbortSignal;
}

async function confirmAction(
  services: Services,
  serverId: string,
  { action, before, sendError, signal }: SentAction,
): Promise<ActionError | null> {
  const { clock } = services.device;
  const deadlineMs = clock.getElapsedMs() + getConfirmationTimeoutMs(action, sendError === null);
  // Each part has the name of the permission that controls it.
  const part = PERMISSION_BY_TARGET[action.target];
  let error: ActionError;
  do {
    await new Promise<void>(resolve => setTimeout(resolve, REFETCH_DELAY_MS));
    const result = signal.aborted ? null : await checkServer(services, serverId, { scope: 'ids' });
    // Once `signal` is aborted, no more requests are sent. The next check shows the outcome.
    if (!result || (result.reading && hasReachedGoal(action, before, result.reading))) {
      return null;
    }
    error =
      result.reading?.partStates[part] === 'ok'
        ? (sendError ?? { kind: 'no_effect' })
        : { kind: 'unconfirmed', problem: result.problem ?? { kind: 'bad_reply' } };
    // An update of the owner's VPN or proxy interrupts the connection until it is done.
    if (result.problem && action.verb !== 'update') {
      break;
    }
  } while (clock.getElapsedMs() < deadlineMs);
  return error;
}

async function performAction(
  services: Services,
  serverId: string,
  action: ServerAction,
): Promise<ActionError | null> {
  const { store } = services;
  const { clock } = services.device;
  const session = getSession(services, serverId);
  const { signal } = session.foregroundAbort;
  // An id changes with each update or edit of a container, so it is read just before it is used.
  const result = await checkServer(services, serverId, { scope: 'ids', survivesSuspension: true });
  const before = getSlice(store, serverId)?.cache;
  if (!result?.connection || !before || session.closeAbort.signal.aborted) {
    return { kind: 'not_sent', problem: result?.problem ?? { kind: 'unreachable' } };
  }

  updateAlertState(store, serverId, state => expectChange(state, action, before, clock.now()));
  const { api } = result.connection;
  const sendError = await api.sendAction(action, before).catch(convertSendFailure);
  if (sendError?.kind === 'not_sent') {
    // The API may have changed, so the next attempt begins with a probe.
    session.connection = null;
  }
  if (sendError && sendError.kind !== 'unconfirmed') {
    updateAlertState(store, serverId, state => withdrawExpectedChange(state, action));
    return sendError;
  }
  if (!sendError) {
    updateAlertState(store, serverId, state => completeExpectedChange(state, action, clock.now()));
  }
  // The change stays expected whatever this finds, since the action may still take effect.
  return confirmAction(services, serverId, { action, before, sendError, signal });
}

/**
 * Sends `action` once and follows it to its result. The cached records are never changed ahead of
 * the server: screens derive "restarting" from the action's status, so a failure has nothing to undo.
 */
export async function runAction(services: Services, serverId: string, action: ServerAction) {
  const { store } = services;
  if (isActionRunning(store, serverId, action)) {
    return;
  }
  setActionStatus(store, serverId, action, { phase: 'running', action });
  const error = await performAction(services, serverId, action);
  if (error?.kind === 'forbidden') {
    updateCache(store, serverId, ({ permissions }) => ({
      permissions: { ...permissions, [PERMISSION_BY_TARGET[action.target]]: false },
    }));
  }
  setActionStatus(store, serverId, action, error ? { phase: 'failed', action, error } : undefined);
}
