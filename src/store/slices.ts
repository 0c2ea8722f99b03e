import type { ServerCache } from 'src/types/cache';
import type { ContainerUsage } from 'src/types/records';
import type { Server } from 'src/types/server';
import { indexByName, reuseEqualRecords, reuseIfEqual } from 'src/utils/identity';

import type { AppState, AppStore, ServerSlice } from './state';

export function selectServers(state: AppState): Server[] {
  return Object.values(state.slices)
    .map(slice => slice.server)
    .sort((first, second) => first.sortOrder - second.sortOrder);
}

/** Falls back to the first server when the stored choice no longer exists. */
export function selectActiveServerId(state: AppState): string | null {
  const { activeServerId } = state.settings;
  if (activeServerId && state.slices[activeServerId]) {
    return activeServerId;
  }
  return selectServers(state)[0]?.id ?? null;
}

export function getSlice(store: AppStore, serverId: string): ServerSlice | undefined {
  return store.getState().slices[serverId];
}

/** Does nothing for a deleted server, so a late reply cannot recreate its slice. */
export function updateSlice(
  store: AppStore,
  serverId: string,
  getPatch: (slice: ServerSlice) => Partial<ServerSlice>,
): void {
  const slice = getSlice(store, serverId);
  if (slice) {
    const updatedSlice = { ...slice, ...getPatch(slice) };
    store.setState(state => ({ slices: { ...state.slices, [serverId]: updatedSlice } }));
  }
}

/** Sections and records that equal the cached ones keep their identity. Undefined ones are kept. */
export function mergeCache(cache: ServerCache, patch: Partial<ServerCache>): ServerCache {
  const { disks, containers, vms, vmResources, ...otherSections } = patch;
  const changedSections = Object.entries(otherSections)
    .filter(([, value]) => value !== undefined)
    .map(([section, value]) => [section, reuseIfEqual(cache[section as keyof ServerCache], value)]);
  return {
    ...cache,
    ...Object.fromEntries(changedSections),
    ...(disks && { disks: reuseEqualRecords(cache.disks, disks) }),
    ...(containers && { containers: reuseEqualRecords(cache.containers, containers) }),
    ...(vms && { vms: reuseEqualRecords(cache.vms, vms) }),
    ...(vmResources && { vmResources: reuseEqualRecords(cache.vmResources, vmResources) }),
  };
}

export function updateCache(
  store: AppStore,
  serverId: string,
  getPatch: (cache: ServerCache) => Partial<ServerCache>,
): void {
  updateSlice(store, serverId, ({ cache }) => ({ cache: mergeCache(cache, getPatch(cache)) }));
}

export function setContainerUsage(store: AppStore, serverId: string, usage: ContainerUsage[]) {
  updateSlice(store, serverId, ({ containerUsage }) => ({
    containerUsage: indexByName(reuseEqualRecords([...containerUsage.values()], usage)),
  }));
}

/** Drops a disk that the server no longer lists. */
export function forgetDisk(store: AppStore, serverId: string, diskName: string): void {
  updateCache(store, serverId, ({ array, disks, smart }) => ({
    disks: disks.filter(disk => disk.isListed || disk.name !== diskName),
    smart: smart.filter(report => report.name !== diskName),
    // The next check counts again, since the server may still consider the disk missing.
    array: array && { ...array, unidentifiedMissingCount: null },
  }));
}
