import type { StoreApi } from 'zustand/vanilla';

import type { ActionStatus } from 'src/types/actions';
import {
  type AlertCounters,
  type AlertLog,
  EMPTY_ALERT_COUNTERS,
  EMPTY_ALERT_LOG,
} from 'src/types/alerts';
import { EMPTY_CACHE, type ServerCache } from 'src/types/cache';
import type { ContainerUsage } from 'src/types/records';
import type { Server } from 'src/types/server';
import { type AlertRule, type AppSettings, DEFAULT_ALERT_RULE } from 'src/types/settings';

export interface ServerSlice {
  server: Server;
  rule: AlertRule;
  alertLog: AlertLog;
  alertCounters: AlertCounters;
  cache: ServerCache;
  /** By `getActionKey`. Not persisted. */
  actions: Record<string, ActionStatus | undefined>;
  /** By container name. Not persisted. */
  containerUsage: ReadonlyMap<string, ContainerUsage>;
}

export interface AppState {
  settings: AppSettings;
  /** By server id. */
  slices: Record<string, ServerSlice>;
  loadError: 'newer_format' | 'corrupt_server' | null;
  /** True while some change has not reached storage. */
  hasWriteError: boolean;
}

export type AppStore = StoreApi<AppState>;

export function createServerSlice(server: Server): ServerSlice {
  return {
    server,
    rule: DEFAULT_ALERT_RULE,
    alertLog: EMPTY_ALERT_LOG,
    alertCounters: EMPTY_ALERT_COUNTERS,
    cache: EMPTY_CACHE,
    actions: {},
    containerUsage: new Map(),
  };
}
