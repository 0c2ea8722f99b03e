import type { ServerConnection } from 'src/networking/serverConnection';
import type { Alert } from 'src/types/alerts';
import type { Route } from 'src/types/cache';

import { EMPTY_RATE_STATE, type RateState } from './rates';

export interface RoutedConnection {
  api: ServerConnection;
  route: Route;
  agentToken: string | null;
  /** `Clock.getElapsedMs` when the home address was last tried. */
  homeTriedAtMs: number;
}

/** What the app knows of one server in memory only. It is replaced when the address or key is. */
export interface Session {
  /** Cancels every read once the session is replaced. Their results are discarded. */
  closeAbort: AbortController;
  /** Null until a check has succeeded, and again after one has failed. */
  connection: RoutedConnection | null;
  /** Cancels the screens' requests when they stop showing this server. */
  foregroundAbort: AbortController;
  consecutiveFailureCount: number;
  networkRate: RateState;
  diskRate: RateState;
  lastNetworkRead: { endedAtMs: number; durationMs: number; isBaseline: boolean } | null;
  /** The latest notification that summarized several non-critical alerts. */
  lastSummary: { alerts: [Alert, ...Alert[]]; postedAtMs: number } | null;
  serviceAlertPostedAtMs: number;
  queueTail: Promise<unknown>;
}

type SessionOwner = { sessions: Map<string, Session> };

export function getSession({ sessions }: SessionOwner, serverId: string): Session {
  const session = sessions.get(serverId) ?? {
    closeAbort: new AbortController(),
    connection: null,
    foregroundAbort: new AbortController(),
    consecutiveFailureCount: 0,
    networkRate: EMPTY_RATE_STATE,
    diskRate: EMPTY_RATE_STATE,
    lastNetworkRead: null,
    lastSummary: null,
    serviceAlertPostedAtMs: -Infinity,
    queueTail: Promise.resolve(),
  };
  sessions.set(serverId, session);
  return session;
}

/** Runs `task` after the session's earlier tasks, so that two checks of a server never overlap. */
export function enqueueTask<Result>(
  session: Session,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = session.queueTail.then(task);
  session.queueTail = result.catch(() => {});
  return result;
}

/** The phone may be on another network when the server is next shown, so it is probed again. */
export function suspendSession(owner: SessionOwner, serverId: string): void {
  const session = owner.sessions.get(serverId);
  if (session) {
    session.foregroundAbort.abort();
    session.foregroundAbort = new AbortController();
    session.connection = null;
  }
}

export function closeSession(owner: SessionOwner, serverId: string): void {
  suspendSession(owner, serverId);
  owner.sessions.get(serverId)?.closeAbort.abort();
  owner.sessions.delete(serverId);
}
