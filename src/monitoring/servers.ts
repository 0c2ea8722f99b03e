import { dequal } from 'dequal/lite';
import { v4 as createUuid } from 'uuid';

import { getSlice, selectServers, updateSlice } from 'src/store/slices';
import { createServerSlice, type ServerSlice } from 'src/store/state';
import { removeCorruptServerEntries } from 'src/store/storageFormat';
import type { Address, Credentials, Server, ServerDraft } from 'src/types/server';

import { readCredentials, removeCredentials, writeCredentials } from './credentials';
import type { Services } from './services';
import { closeSession, enqueueTask, getSession } from './session';

function dropDisallowedPins(draft: ServerDraft): ServerDraft {
  const dropPin = (address: Address | null) => address && { ...address, pin: null };
  return draft.allowSelfSigned
    ? draft
    : { ...draft, pin: null, away: dropPin(draft.away), agent: dropPin(draft.agent) };
}

/** Also makes the server the active one. Rejects, and adds nothing, when the keystore fails. */
export async function addServer(
  { device, store }: Services,
  draft: ServerDraft,
  credentials: Credentials,
): Promise<Server> {
  const server: Server = {
    ...dropDisallowedPins(draft),
    id: createUuid(),
    sortOrder: (selectServers(store.getState()).at(-1)?.sortOrder ?? -1) + 1,
    createdAt: device.clock.now(),
  };
  try {
    await writeCredentials(device.secrets, server.id, credentials);
  } catch (error) {
    // No server would own, and later delete, a secret that was written before the failure.
    await removeCredentials(device.secrets, server.id);
    throw error;
  }
  store.setState(({ slices, settings }) => ({
    slices: { ...slices, [server.id]: createServerSlice(server) },
    settings: { ...settings, activeServerId: server.id },
  }));
  return server;
}

function listBaseUrls({ baseUrl, away, agent }: Server) {
  return [baseUrl, away?.baseUrl, agent?.baseUrl];
}

function listConnectionSettings({ baseUrl, pin, away, agent }: Server) {
  return [baseUrl, pin, away, agent];
}

function listApiHostnames({ baseUrl, away }: Server): string[] {
  return [baseUrl, away?.baseUrl ?? baseUrl].map(url => new URL(url).hostname);
}

/** Cancels the server's checks, and queues new ones so that none reads partly written secrets. */
function runInNewSession(services: Services, serverId: string, task: () => Promise<void>) {
  closeSession(services, serverId);
  return enqueueTask(getSession(services, serverId), task);
}

function resetSlice(slice: ServerSlice, server: Server): ServerSlice {
  const emptySlice = createServerSlice(server);
  if (new URL(server.baseUrl).host !== new URL(slice.server.baseUrl).host) {
    // The old host's disks would count as missing on the new one.
    const alertLog = { ...emptySlice.alertLog, alerts: slice.alertLog.alerts };
    return { ...emptySlice, rule: slice.rule, alertLog };
  }
  const { connection, permissions, agent, vmResources } = emptySlice.cache;
  const { lastSeenAt } = slice.cache.connection;
  const cache = {
    ...slice.cache,
    connection: { ...connection, lastSeenAt },
    permissions,
    agent,
    vmResources,
  };
  return { ...slice, server, cache };
}

/**
 * Null `credentials` keep the stored ones, which is refused for a new host name. Rejects, and keeps
 * the server, when the keystore fails.
 */
export async function editServer(
  services: Services,
  serverId: string,
  draft: ServerDraft,
  credentials: Credentials | null,
): Promise<void> {
  const { store, device } = services;
  const previous = getSlice(store, serverId)?.server;
  if (!previous) {
    return;
  }
  const server = { ...previous, ...dropDisallowedPins(draft) };
  if (!credentials && dequal(listConnectionSettings(server), listConnectionSettings(previous))) {
    updateSlice(store, serverId, () => ({ server }));
    return;
  }

  const knownHostnames = listApiHostnames(previous);
  if (!credentials && listApiHostnames(server).some(each => !knownHostnames.includes(each))) {
    throw new Error('credentials must not be null when draft has a new host name');
  }

  const applyServer = () => updateSlice(store, serverId, slice => resetSlice(slice, server));
  function assertStorageWritable() {
    if (store.getState().hasWriteError) {
      throw new Error(`The address of server ${serverId} is not stored, so its key is not either`);
    }
  }
  await runInNewSession(services, serverId, async () => {
    const stored = await readCredentials(device.secrets, serverId).catch(() => null);
    if (credentials && !dequal(credentials, stored)) {
      assertStorageWritable();
      if (!dequal(listBaseUrls(server), listBaseUrls(previous))) {
        // Secrets and addresses are separate writes. A kill between them must not pair one host's
        // key with another host's address.
        await removeCredentials(device.secrets, serverId);
        applyServer();
        assertStorageWritable();
      }
      await writeCredentials(device.secrets, serverId, credentials);
    }
    applyServer();
  });
}

/** Rejects, and keeps the server, when its secrets cannot be removed. */
export function deleteServer(services: Services, serverId: string): Promise<void> {
  return runInNewSession(services, serverId, async () => {
    await removeCredentials(services.device.secrets, serverId);
    closeSession(services, serverId);
    services.store.setState(state => {
      const slices = { ...state.slices };
      delete slices[serverId];
      return { slices };
    });
  });
}

/** The iOS keychain persists after an uninstall, so it can hold an earlier install's keys. */
export async function clearOrphanedSecrets({ device, store }: Services): Promise<void> {
  const state = store.getState();
  if (selectServers(state).length === 0 && state.loadError === null) {
    await device.secrets.clear();
  }
}

export async function discardCorruptServers({ device, store }: Services): Promise<void> {
  const serverIds = removeCorruptServerEntries(device.storage);
  store.setState({ loadError: null });
  await Promise.allSettled(serverIds.map(serverId => removeCredentials(device.secrets, serverId)));
}
