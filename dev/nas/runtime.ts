import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { isArrayStarted } from './state/array';
import { getTime } from './state/load';
import type { ApiVersion, NasState } from './state/types';
import type { FlagScenarioName } from './scenarios/flags';
import type { TrafficEntry } from './traffic';

/** 4.8 stands for every API below Belfry's minimum. */
export type SchemaVersion = ApiVersion | '4.8' | '4.37.19';

export type RecordedQuery = {
  time: number;
  /** `Type.field`, such as `Query.disks`. */
  field: string;
  operationName: string | null;
  query: string;
};

/** Everything that the listeners and resolvers of one stand-in share. */
export type Runtime = {
  state: NasState;
  flags: Set<FlagScenarioName>;
  traffic: TrafficEntry[];
  diskWakingQueries: RecordedQuery[];
  forbiddenQueries: RecordedQuery[];
  subscriptionTimers: Set<NodeJS.Timeout>;
  cache: Map<string, { storedAt: number; value: unknown }>;
  /** Settles when the last read of network counters stops blocking the API. */
  networkRead: Promise<void>;
  shutdown: AbortController;
};

export function createRuntime(state: NasState): Runtime {
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  return {
    state,
    flags: new Set(),
    traffic: [],
    diskWakingQueries: [],
    forbiddenQueries: [],
    subscriptionTimers: new Set(),
    cache: new Map(),
    networkRead: Promise.resolve(),
    shutdown,
  };
}

/** Resolves after `durationMs`, or as soon as the stand-in closes. */
export async function waitMs({ shutdown }: Runtime, durationMs: number): Promise<void> {
  if (durationMs > 0) {
    await setTimeout(durationMs, undefined, { signal: shutdown.signal }).catch(() => {});
  }
}

export function readCached(
  runtime: Runtime,
  key: string,
  maxAgeMs: number,
  readValue: () => unknown,
): unknown {
  const now = getTime(runtime.state);
  const entry = runtime.cache.get(key);
  if (entry && Math.abs(now - entry.storedAt) < maxAgeMs) {
    return entry.value;
  }
  const value = readValue();
  runtime.cache.set(key, { storedAt: now, value });
  return value;
}

export function getSchemaVersion({ state, flags }: Runtime): SchemaVersion {
  if (flags.has('old-api')) {
    return '4.8';
  }
  return flags.has('latest-api') && state.apiVersion === '4.37' ? '4.37.19' : state.apiVersion;
}

const RELEASES = {
  '4.37.19': { api: '4.37.19', unraid: '7.3.2' },
  '4.37': { api: '4.37.2', unraid: '7.3.0' },
  '4.25': { api: '4.25.3', unraid: '7.2.0' },
  '4.8': { api: '4.8.0', unraid: '7.0.1' },
};

export function getVersions(runtime: Runtime) {
  const { api, unraid } = RELEASES[getSchemaVersion(runtime)];
  return { api, unraid: runtime.state.osVersion ?? unraid, kernel: '6.12.54-Unraid' };
}

export function isDockerRunning({ state, flags }: Runtime): boolean {
  return isArrayStarted(state) && !flags.has('docker-off');
}

export function isVmServiceRunning({ state, flags }: Runtime): boolean {
  return isArrayStarted(state) && !flags.has('vms-off');
}
