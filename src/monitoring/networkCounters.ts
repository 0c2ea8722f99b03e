import { READ_TIMEOUT_MS } from 'src/networking/transport/httpClient';
import { getSlice, updateCache } from 'src/store/slices';
import { SECOND_MS } from 'src/utils/time';

import { computeRate, getUnexpiredRateState } from './rates';
import { FAILOVER_TIMEOUT_MS } from './routing';
import { getSampleRates, setLatestRates } from './samples';
import type { Services } from './services';
import { enqueueTask, getSession, type Session } from './session';

/** The share of time that the server may spend on Belfry's network counter reads. */
export const DUTY_CYCLES = { dashboard: 0.05, networkScreen: 0.25 };

const SECOND_READ_DELAY_MS = SECOND_MS;

function getIdleTimeMs(durationMs: number, dutyCycle: number, refreshSec: number): number {
  return Math.max(durationMs / dutyCycle, refreshSec * SECOND_MS);
}

/** The time until `refreshNetworkRate` may read again. */
export function getNetworkReadDelayMs(services: Services, serverId: string, dutyCycle: number) {
  const { lastNetworkRead } = getSession(services, serverId);
  const server = getSlice(services.store, serverId)?.server;
  if (!lastNetworkRead || !server) {
    return 0;
  }
  const { endedAtMs, durationMs, isBaseline } = lastNetworkRead;
  const idleTimeMs = isBaseline
    ? SECOND_READ_DELAY_MS
    : getIdleTimeMs(durationMs, dutyCycle, server.refreshSec);
  return Math.max(0, Math.ceil(endedAtMs + idleTimeMs - services.device.clock.getElapsedMs()));
}

/** The next tick waits for this read, so a full timeout here would delay a failover. */
function getTimeoutMs({ connection, lastNetworkRead }: Session, hasAwayAddress: boolean): number {
  return hasAwayAddress && connection?.route === 'home' && lastNetworkRead
    ? Math.min(lastNetworkRead.durationMs + FAILOVER_TIMEOUT_MS, READ_TIMEOUT_MS)
    : READ_TIMEOUT_MS;
}

/** Reads the counters in a request of their own, queued with the checks: it blocks the server. */
export function refreshNetworkRate(services: Services, serverId: string): Promise<void> {
  const { store, device } = services;
  const session = getSession(services, serverId);
  const { signal } = session.foregroundAbort;

  return enqueueTask(session, async () => {
    const server = getSlice(store, serverId)?.server;
    const api = session.connection?.api;
    if (!server || !api?.capabilities.networkCounters) {
      return;
    }
    const startedAtMs = device.clock.getElapsedMs();
    const previous = getUnexpiredRateState(session.networkRate, startedAtMs);
    const timeoutMs = getTimeoutMs(session, server.away !== null);
    // A failure only leaves a gap in the rate; the next check reports the server's status.
    const counters = await api.readNetworkCounters({ signal, timeoutMs }).catch(() => []);
    if (signal.aborted) {
      return;
    }

    const endedAtMs = device.clock.getElapsedMs();
    const durationMs = endedAtMs - startedAtMs;
    const isBaseline = previous.counters.length === 0 && counters.length > 0;
    const nextReadAtMs =
      endedAtMs + getIdleTimeMs(durationMs, DUTY_CYCLES.dashboard, server.refreshSec);
    session.lastNetworkRead = { endedAtMs, durationMs, isBaseline };
    session.networkRate = {
      counters,
      rate: computeRate(previous, counters),
      expiresAtMs: nextReadAtMs + 2 * durationMs + server.refreshSec * SECOND_MS,
    };
    const rates = getSampleRates(session, endedAtMs);
    updateCache(store, serverId, cache => ({
      samples: setLatestRates(cache.samples, rates),
      lacksNetworkCounters: counters.length === 0,
    }));
  });
}
