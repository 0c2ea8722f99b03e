import type { GenericSchema } from 'valibot';

import { alertCountersSchema, alertLogSchema } from 'src/types/alerts';
import { type ServerCache, serverCacheSchema } from 'src/types/cache';
import { type Server, serverSchema } from 'src/types/server';
import { alertRuleSchema, DEFAULT_SETTINGS, settingsSchema } from 'src/types/settings';
import type { KeyValueStorage } from 'src/types/device';
import { parseJson, parseOrNull } from 'src/utils/lenientSchemas';

import { type AppState, createServerSlice, type ServerSlice } from './state';

const FORMAT_VERSION = 1;
const SERVER_KEY_PREFIX = /^server\.[^.]+/;

/** The cache section whose loss makes each part unread again, instead of read and empty. */
const PART_SECTIONS = [
  ['array', 'disks'],
  ['containers', 'containers'],
  ['vms', 'vms'],
  ['shares', 'shares'],
  ['parityHistory', 'parityHistory'],
] as const;

/**
 * `parts` and `connection` date the records, so they follow them, and a list that was never read
 * is not stored. A kill can then leave records that look older, but never newer or empty.
 */
function listCacheSections({ parts, connection, ...records }: ServerCache): Map<string, unknown> {
  const sections = new Map<string, unknown>(Object.entries({ ...records, parts, connection }));
  for (const [part, section] of PART_SECTIONS) {
    if (parts[part].fetchedAt === null && records[section].length === 0) {
      sections.delete(section);
    }
  }
  return sections;
}

/**
 * Every storage entry of `state`, in write order. Alerts precede the cache: after a kill between
 * the two, the next check reads the same change again and the alert state suppresses the repeat.
 */
export function listStorageEntries(state: AppState): Map<string, unknown> {
  const entries = new Map<string, unknown>([
    ['format', FORMAT_VERSION],
    ['settings', state.settings],
  ]);
  for (const slice of Object.values(state.slices)) {
    const prefix = `server.${slice.server.id}`;
    entries.set(`${prefix}.rule`, slice.rule);
    entries.set(`${prefix}.alerts`, slice.alertLog);
    entries.set(`${prefix}.counters`, slice.alertCounters);
    for (const [section, value] of listCacheSections(slice.cache)) {
      entries.set(`${prefix}.cache.${section}`, value);
    }
    // Last, so that a changed address is never stored beside the previous host's cache.
    entries.set(prefix, slice.server);
  }
  return entries;
}

function readEntry<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: GenericSchema<unknown, Value>,
): Value | null {
  return parseOrNull(schema, parseJson(storage.getString(key) ?? ''));
}

function readCache(storage: KeyValueStorage, prefix: string, emptyCache: ServerCache): ServerCache {
  const sections = Object.entries(serverCacheSchema.entries)
    .map(([section, schema]) => [
      section,
      readEntry<unknown>(storage, `${prefix}.cache.${section}`, schema),
    ])
    .filter(([, value]) => value !== null);
  const storedCache: Partial<ServerCache> = Object.fromEntries(sections);

  const parts = { ...(storedCache.parts ?? emptyCache.parts) };
  for (const [part, section] of PART_SECTIONS) {
    if (!storedCache[section]) {
      parts[part] = emptyCache.parts[part];
    }
  }
  return { ...emptyCache, ...storedCache, parts };
}

function readSlice(storage: KeyValueStorage, server: Server): ServerSlice {
  const prefix = `server.${server.id}`;
  const empty = createServerSlice(server);
  const cache = readCache(storage, prefix, empty.cache);
  if (cache.connection.status === 'online') {
    // Only a reply in this process shows that the server is online now.
    cache.connection = { ...cache.connection, status: 'unknown' };
  }
  const alertLog = readEntry(storage, `${prefix}.alerts`, alertLogSchema);
  if (!alertLog) {
    // The seen notices are lost. Unless they are listed again now, the next one counts as backlog.
    cache.noticesRevision = null;
  }
  return {
    ...empty,
    rule: readEntry(storage, `${prefix}.rule`, alertRuleSchema) ?? empty.rule,
    alertLog: alertLog ?? empty.alertLog,
    alertCounters:
      readEntry(storage, `${prefix}.counters`, alertCountersSchema) ?? empty.alertCounters,
    cache,
  };
}

function listServerKeys(storage: KeyValueStorage): string[] {
  return storage.getAllKeys().filter(key => SERVER_KEY_PREFIX.exec(key)?.[0] === key);
}

/** Returns the ids of the removed servers. Their other entries go as orphans at the next launch. */
export function removeCorruptServerEntries(storage: KeyValueStorage): string[] {
  const corruptKeys = listServerKeys(storage).filter(key => !readEntry(storage, key, serverSchema));
  corruptKeys.forEach(key => storage.remove(key));
  return corruptKeys.map(key => key.replace('server.', ''));
}

/** A corrupt entry is replaced by its default, and does not affect the others. */
export function readState(storage: KeyValueStorage): AppState {
  const state: AppState = {
    settings: DEFAULT_SETTINGS,
    slices: {},
    loadError: null,
    hasWriteError: false,
  };
  if (Number(storage.getString('format')) > FORMAT_VERSION) {
    return { ...state, loadError: 'newer_format' };
  }

  state.settings = readEntry(storage, 'settings', settingsSchema) ?? {
    ...DEFAULT_SETTINGS,
    // The lock may have been on. On a phone with no passcode it turns itself off again.
    biometricLock: storage.getString('settings') !== undefined,
  };
  for (const key of listServerKeys(storage)) {
    const server = readEntry(storage, key, serverSchema);
    if (server) {
      state.slices[server.id] = readSlice(storage, server);
    } else {
      state.loadError = 'corrupt_server';
    }
  }
  return state;
}

/** Keys left behind by a kill in the middle of adding or deleting a server. */
export function listOrphanedKeys(storage: KeyValueStorage): string[] {
  const keys = storage.getAllKeys();
  return keys.filter(key => {
    const serverKey = SERVER_KEY_PREFIX.exec(key)?.[0];
    return serverKey !== undefined && !keys.includes(serverKey);
  });
}
