import type { UsageFrame } from 'src/networking/serverConnection';
import { getSlice, setContainerUsage } from 'src/store/slices';
import type { ServerCache } from 'src/types/cache';
import type { ContainerUsage } from 'src/types/records';
import { SECOND_MS } from 'src/utils/time';

import type { Services } from './services';
import { getSession, type RoutedConnection } from './session';

const BATCH_INTERVAL_MS = SECOND_MS;
/** The stream stalls, without an error, when Docker stops or the network changes. */
const STALL_TIMEOUT_MS = 10 * SECOND_MS;

function convertFrames(
  frames: Map<string, UsageFrame>,
  cache: ServerCache,
  isStalled: boolean,
): ContainerUsage[] {
  const threadCount = cache.system?.threads;
  return cache.containers.flatMap<ContainerUsage>(({ id, name, state }) => {
    const frame = frames.get(id);
    // The stream does not announce that a container has stopped, so its last frame remains.
    if (state !== 'running' && state !== 'paused') {
      return [];
    }
    if (!frame) {
      // Behind a proxy that carries no WebSocket, the first frame never arrives.
      return isStalled ? { name, cpuPct: null, memB: null } : [];
    }
    const { cpuPerThreadPct, memB } = frame;
    const cpuPct = cpuPerThreadPct !== null && threadCount ? cpuPerThreadPct / threadCount : null;
    return { name, cpuPct, memB };
  });
}

/** Streams usage into the store in batches, since the server sends about 90 frames a second. */
export function watchContainerUsage(services: Services, serverId: string): () => void {
  const { store, device } = services;
  const framesById = new Map<string, UsageFrame>();
  let subscribedConnection: RoutedConnection | null = null;
  let unsubscribe: (() => void) | undefined;
  let hasNewFrames = false;
  let isStalled = false;
  let lastActivityAtMs = 0;

  function reopenSubscription() {
    unsubscribe?.();
    subscribedConnection = getSession(services, serverId).connection;
    lastActivityAtMs = device.clock.getElapsedMs();
    unsubscribe = subscribedConnection?.api.subscribeToUsage({
      onFrame(frame) {
        framesById.set(frame.containerId, frame);
        hasNewFrames = true;
      },
      onEnd: () => framesById.clear(),
    });
  }

  function applyBatch() {
    const nowMs = device.clock.getElapsedMs();
    if (hasNewFrames) {
      lastActivityAtMs = nowMs;
      hasNewFrames = false;
      isStalled = false;
    }
    if (nowMs - lastActivityAtMs > STALL_TIMEOUT_MS) {
      isStalled = true;
      framesById.clear();
      reopenSubscription();
    } else if (subscribedConnection !== getSession(services, serverId).connection) {
      reopenSubscription();
    }
    const slice = getSlice(store, serverId);
    if (slice) {
      setContainerUsage(store, serverId, convertFrames(framesById, slice.cache, isStalled));
    }
  }

  reopenSubscription();
  const timer = setInterval(applyBatch, BATCH_INTERVAL_MS);
  return function stopWatching() {
    clearInterval(timer);
    unsubscribe?.();
    setContainerUsage(store, serverId, []);
  };
}
