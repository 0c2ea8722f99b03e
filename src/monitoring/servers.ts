import { dequal } from 'dequal/lite';
import { v4 as createUuid } from 'uuid';

import { getSlice, selectServers, updateSlice } from 'src/store/slices';
import { createServerSlice, type ServerSlice } from 'src/store/state';
import type { Address, Credentials, Server, ServerDraft } from 'src/types/server';

import { readCredentials, removeCredentials, writeCredentials } from './credentials';
import type { Services } from './services';
import { closeSession } from './session';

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
  await writeCredentials(device.secrets, server.id, credentials);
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

function resetSlice(slice: ServerSlice, server: Server): ServerSlice {
  const emptySlice = createServerSlice(server);
  if (new URL(server.baseUrl).host !== new URL(slice.server.baseUrl).host) {
    // The old host's disks would count as missing on the new one.
    const alertLog = { ...emptySlice.alertLog, alerts: slice.alertLog.alerts };
    return { ...emptySlice, rule: slice.rule, alertLog };
  }
  const { connection, agent, vmResources } = emptySlice.cache;
  const { lastSeenAt } = slice.cache.connection;
  const cache = { ...slice.cache, connection: { ...connection, lastSeenAt }, agent, vmResources };
  return { ...slice, server, cache };
}

/** Null `credentials` keep the stored ones. Rejects, and keeps the server, when the keystore fails. */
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

  const applyServer = () => {
    closeSession(services, serverId);
    updateSlice(store, serverId, slice => resetSlice(slice, server));
  };
  const stored = await readCredentials(device.secrets, serverId).catch(() => null);
  if (credentials && !dequal(credentials, stored)) {
    if (!dequal(listBaseUrls(server), listBaseUrls(previous))) {
      // Secrets and addresses are separate writes. A kill between them must not pair one host's
      // key with another host's address.
      await removeCredentials(device.secrets, serverId);
      applyServer();
    }
    await writeCredentials(device.secrets, serverId, credentials);
  }
  applyServer();
}

/** Rejects, and keeps the server, when its secrets cannot be removed. */
export async function deleteServer(services: Services, serverId: string): Promise<void> {
  await removeCredentials(services.device.secrets, serverId);
  closeSession(services, serverId);
  services.store.setState(state => {
    const slices = { ...state.slices };
    delete slices[serverId];
    return { slices };
  });
}

/** The iOS keychain outlives the app, so a fresh install can find an earlier install's keys. */
export async function clearOrphanedSecrets({ device, store }: Services): Promise<void> {
  const state = store.getState();
  if (selectServers(state).length === 0 && state.loadError === null) {
    await device.secrets.clear();
  }
}
