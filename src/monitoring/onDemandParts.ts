import type { OnDemandPart, OnDemandReading } from 'src/networking/serverConnection';
import { getSlice, updateCache } from 'src/store/slices';

import { updatePartStatuses } from './cacheUpdate';
import type { Services } from './services';
import { getSession } from './session';

/** Not queued with the checks, because a UPS read can take 10 s. */
export async function refreshPart(services: Services, serverId: string, part: OnDemandPart) {
  const { store, device } = services;
  const { connection, foregroundAbort } = getSession(services, serverId);
  const slice = getSlice(store, serverId);
  if (!connection || !slice) {
    return;
  }
  const { signal } = foregroundAbort;
  const { state, records } = await connection.api
    .readPart(part, slice.cache, { signal })
    .catch((): OnDemandReading => ({ state: 'failed', records: {} }));
  if (!signal.aborted) {
    updateCache(store, serverId, cache => ({
      ...records,
      parts: updatePartStatuses(cache.parts, { [part]: state }, device.clock.now()),
    }));
  }
}
