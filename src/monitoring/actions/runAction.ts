import { getProblem } from 'src/networking/errors';
import { updateAlertState } from 'src/store/alerts';
import { getSlice, updateCache, updateSlice } from 'src/store/slices';
import type { AppStore } from 'src/store/state';
import type { ActionError, ActionStatus, ServerAction } from 'src/types/actions';
import type { Reading } from 'src/types/reading';
import { MINUTE_MS, SECOND_MS } from 'src/utils/time';

import {
  completeExpectedRestart,
  expectChange,
  withdrawExpectedChange,
} from '../alerts/expectedChanges';
import { checkServer } from '../check';
import type { Services } from '../services';
import { getSession } from '../session';
import { type ActionTarget, getActionKey, PERMISSION_BY_TARGET } from './actionKey';
import { hasReachedGoal } from './goals';

const REFETCH_DELAY_MS = 2 * SECOND_MS;

/** How long to keep reading before an action whose result is not visible counts as failed. */
function getConfirmationTimeoutMs(action: ServerAction, hasReply: boolean): number {
  if (action.target === 'array') {
    // The server replies at once, and then starts or stops every service.
    return 5 * MINUTE_MS;
  }
  if (hasReply) {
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

export function dismissActionError(store: AppStore, serverId: string, actionTarget: ActionTarget) {
  setActionStatus(store, serverId, actionTarget, undefined);
}

interface SentAction {
  action: ServerAction;
  before: Reading;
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
  let error: ActionError | null;
  do {
    await new Promise<void>(resolve => setTimeout(resolve, REFETCH_DELAY_MS));
    const result = signal.aborted ? null : await checkServer(services, serverId, { scope: 'ids' });
    // With nobody watching, no more requests are sent. The next check shows the outcome.
    if (!result || (result.reading && hasReachedGoal(action, before, result.reading))) {
      return null;
    }
    error = result.problem && { kind: 'unconfirmed', problem: result.problem };
  } while ((!error || action.verb === 'update') && clock.getElapsedMs() < deadlineMs);
  return error ?? sendError ?? { kind: 'no_effect' };
}

async function performAction(
  services: Services,
  serverId: string,
  action: ServerAction,
): Promise<ActionError | null> {
  const { store } = services;
  const { clock } = services.device;
  // An id changes with each update or edit of a container, so it is read just before it is used.
  const result = await checkServer(services, serverId, { scope: 'ids' });
  const { connection, foregroundAbort } = getSession(services, serverId);
  const slice = getSlice(store, serverId);
  if (!result?.reading || !connection || !slice) {
    return { kind: 'not_sent', problem: result?.problem ?? { kind: 'unreachable' } };
  }

  const before = result.reading;
  updateAlertState(store, serverId, state => expectChange(state, action, before, clock.now()));
  const sendError = await connection.api
    .sendAction(action, slice.cache)
    .catch((error): ActionError => ({ kind: 'unconfirmed', problem: getProblem(error) }));
  if (sendError && sendError.kind !== 'unconfirmed') {
    return sendError;
  }
  if (!sendError) {
    updateAlertState(store, serverId, state => completeExpectedRestart(state, action, clock.now()));
  }
  const { signal } = foregroundAbort;
  return confirmAction(services, serverId, { action, before, sendError, signal });
}

/**
 * Sends `action` once and follows it to its result. The cached records are never changed ahead of
 * the server: screens derive "restarting" from the action's status, so a failure has nothing to undo.
 */
export async function runAction(services: Services, serverId: string, action: ServerAction) {
  const { store } = services;
  if (getSlice(store, serverId)?.actions[getActionKey(action)]?.phase === 'running') {
    return;
  }
  setActionStatus(store, serverId, action, { phase: 'running', action });
  const error = await performAction(services, serverId, action);

  // An unconfirmed action may still take effect, so its change stays expected.
  if (error && error.kind !== 'unconfirmed' && error.kind !== 'not_sent') {
    updateAlertState(store, serverId, state => withdrawExpectedChange(state, action, error));
  }
  if (error?.kind === 'forbidden') {
    updateCache(store, serverId, ({ permissions }) => ({
      permissions: { ...permissions, [PERMISSION_BY_TARGET[action.target]]: false },
    }));
  }
  setActionStatus(store, serverId, action, error ? { phase: 'failed', action, error } : undefined);
}
