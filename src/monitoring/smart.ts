import { ProblemError } from 'src/networking/errors';
import { getSlice, updateCache } from 'src/store/slices';
import type { DiskSmart } from 'src/types/agentRecords';
import type { ServerCache } from 'src/types/cache';

import type { Services } from './services';
import { getSession } from './session';

/** A disk with no result in `resultsByDiskId` becomes `unknown` and keeps its last known result. */
export function mergeSmartResults(
  cache: ServerCache,
  resultsByDiskId: Map<string, DiskSmart['lastKnown']>,
): DiskSmart[] {
  return cache.disks.map(({ id, name }) => {
    const result = resultsByDiskId.get(id);
    const lastKnown = result ?? cache.smart.find(each => each.diskId === id)?.lastKnown ?? null;
    return { name, diskId: id, status: result?.status ?? 'unknown', lastKnown };
  });
}

/** Wakes every sleeping disk, so only an explicit request of the user may call it. */
export async function wakeDisksAndReadSmart(services: Services, serverId: string): Promise<void> {
  const { store, device } = services;
  const { connection, closeAbort } = getSession(services, serverId);
  if (!connection) {
    throw new ProblemError({ kind: 'unreachable' });
  }
  const disks = getSlice(store, serverId)?.cache.disks ?? [];
  const passedDisks = await connection.api.readSmartPasses(disks);
  if (closeAbort.signal.aborted) {
    return;
  }
  const passedResult: DiskSmart['lastKnown'] = {
    status: 'passed',
    readAt: device.clock.now(),
    powerOnHours: null,
    powerCycleCount: null,
    attributes: [],
  };
  const results = new Map(passedDisks.map(disk => [disk.id, passedResult]));
  updateCache(store, serverId, cache => ({ smart: mergeSmartResults(cache, results) }));
}
