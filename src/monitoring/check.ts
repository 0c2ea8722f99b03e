import type { ReadScope } from 'src/networking/serverConnection';
import { getSlice, mergeCache, updateSlice } from 'src/store/slices';
import type { CheckSource } from 'src/types/reading';

import { deliverPendingAlerts } from './alerts/delivery';
import { evaluateAlerts } from './alerts/evaluate';
import { buildCachePatch } from './cacheUpdate';
import { readServer, type RoutedResult } from './routing';
import { getSampleRates } from './samples';
import type { Services } from './services';
import { enqueueTask, getSession } from './session';

interface CheckOptions {
  scope?: ReadScope;
  source?: CheckSource;
  /** A value of `Clock.getElapsedMs` by which every request of the check ends. */
  deadlineMs?: number;
  /** Lets the check finish after the user has left the app or this server. */
  survivesSuspension?: boolean;
}

/**
 * One check of one server: read, store, raise alerts and deliver them. It uses no timer, since
 * Android freezes them in the background. Resolves to null when the result was discarded because
 * the server was edited, deleted or left meanwhile.
 */
export function checkServer(
  services: Services,
  serverId: string,
  { scope = 'routine', source = 'foreground', deadlineMs, survivesSuspension }: CheckOptions = {},
): Promise<RoutedResult | null> {
  const { device, store } = services;
  const session = getSession(services, serverId);
  const isForeground = source === 'foreground';
  const foregroundSignal = session.foregroundAbort.signal;
  const signal = isForeground && !survivesSuspension ? foregroundSignal : session.closeAbort.signal;

  return enqueueTask(session, async () => {
    const slice = getSlice(store, serverId);
    if (!slice || signal.aborted) {
      return null;
    }
    const { server, cache } = slice;
    const request = { scope, cache, linkHost: server.linkHost };
    const result = await readServer(
      { device, server, request, options: { signal, deadlineMs } },
      isForeground ? session.connection : null,
    );
    if (signal.aborted) {
      return null;
    }

    // A background connection is not kept: the phone may change networks before the next request.
    if ((isForeground && !foregroundSignal.aborted) || result.problem) {
      session.connection = result.connection;
    }
    if (isForeground || !result.problem) {
      session.consecutiveFailureCount = result.problem ? session.consecutiveFailureCount + 1 : 0;
    }
    const now = device.clock.now();
    const rates = getSampleRates(session, device.clock.getElapsedMs());
    updateSlice(store, serverId, current => ({
      ...evaluateAlerts(current, result, source, now),
      cache: mergeCache(current.cache, buildCachePatch(current.cache, result, rates, now)),
    }));
    await deliverPendingAlerts(services, serverId);
    return result;
  });
}
