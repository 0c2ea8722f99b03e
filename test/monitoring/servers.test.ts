import { setImmediate } from 'node:timers/promises';

import { ADMIN_KEY, AGENT_TOKEN, BELFRY_KEY, SCOPED_KEY, VIEWER_KEY } from 'dev/nas';
import { refreshAgent } from 'src/monitoring/agent';
import { checkServer } from 'src/monitoring/check';
import { readCredentials } from 'src/monitoring/credentials';
import {
  addServer,
  clearOrphanedSecrets,
  deleteServer,
  discardCorruptServers,
  editServer,
} from 'src/monitoring/servers';
import { selectActiveServerId, selectServers } from 'src/store/slices';
import { EMPTY_CACHE } from 'src/types/cache';

import { CREDENTIALS } from '../support/serverDraft';
import { startTestNas, waitUntil } from '../support/standIn';
import { connectTestApp, createTestApp } from './support/testApp';
import { buildRemoteUrl } from './support/testNetwork';

const NEW_CREDENTIALS = { ...CREDENTIALS, apiKey: BELFRY_KEY };
const PROXY_HEADER = { baseUrl: 'https://proxy.test', name: 'X-Secret', value: 'proxy-secret' };
const WITH_EVERY_SECRET = {
  withAgent: true,
  getDraft: nas => ({ baseUrl: nas.httpsUrl, pin: nas.fingerprint }),
  credentials: { agentToken: AGENT_TOKEN, proxyHeaders: [PROXY_HEADER] },
};

const applyEdit = (app, changes, credentials = null) =>
  editServer(app.services, app.serverId, { ...app.draft, ...changes }, credentials);
const applyDeletion = app => deleteServer(app.services, app.serverId);
const readKey = app => app.device.secrets.get(`key.${app.serverId}`);

describe('adding', () => {
  test('appends the server and makes it the active one', async () => {
    const app = await createTestApp();
    const { id } = await addServer(app.services, app.draft, NEW_CREDENTIALS);
    app.restart();
    expect(selectServers(app.store.getState())).toMatchObject([{ id: app.serverId }, { id }]);
    expect(selectActiveServerId(app.store.getState())).toBe(id);
    expect(await app.device.secrets.get(`key.${id}`)).toBe(BELFRY_KEY);
  });

  test('leaves no server and no key when the second keystore write fails', async () => {
    const app = await createTestApp();
    const { secrets } = app.device;
    secrets.set = jest
      .fn()
      .mockImplementationOnce(secrets.set)
      .mockRejectedValue(new Error('full'));
    const credentials = { ...CREDENTIALS, agentToken: AGENT_TOKEN };
    await expect(addServer(app.services, app.draft, credentials)).rejects.toThrow('full');
    expect(selectServers(app.store.getState())).toHaveLength(1);
    expect(await secrets.get(secrets.set.mock.calls[0][0])).toBeNull();
  });
});

describe('editing', () => {
  test('a rename needs neither the network nor the keystore', async () => {
    const app = await connectTestApp();
    const { cache } = app;
    app.device.secrets.setFailing(true);
    app.nas.setScenario('unreachable');
    await applyEdit(app, { name: 'Attic' });
    expect(app.slice.server.name).toBe('Attic');
    expect(app.cache).toBe(cache);
  });

  test("a new key is used at once, without the old key's rights", async () => {
    const app = await connectTestApp({ credentials: { apiKey: VIEWER_KEY } });
    await applyEdit(app, {}, { ...CREDENTIALS, apiKey: SCOPED_KEY });
    await app.pollServer();
    expect(app.nas.traffic.at(-1).headers['x-api-key']).toBe(SCOPED_KEY);
    expect(app.cache.permissions).toEqual(EMPTY_CACHE.permissions);
  });

  test("a new host gets neither the old host's key nor its cache", async () => {
    const app = await connectTestApp({ size: 'large' });
    const otherNas = await startTestNas();
    await applyEdit(app, { baseUrl: buildRemoteUrl(otherNas.httpUrl) }, NEW_CREDENTIALS);
    expect(app.cache).toEqual(EMPTY_CACHE);
    await app.pollServer();
    expect(JSON.stringify(otherNas.traffic)).not.toContain(ADMIN_KEY);
    expect(app.alerts).toEqual([]);
  });

  test('a new host name is refused without credentials', async () => {
    const app = await createTestApp();
    const baseUrl = buildRemoteUrl(app.nas.httpUrl);
    await expect(applyEdit(app, { baseUrl })).rejects.toThrow('credentials');
    await expect(applyEdit(app, { away: { baseUrl, pin: null } })).rejects.toThrow('credentials');
    expect(app.slice.server).toMatchObject(app.draft);
  });

  test('a check during the edit waits for the new key', async () => {
    const app = await connectTestApp();
    const { secrets } = app.device;
    const writeSecret = secrets.set;
    let result;
    secrets.set = async (name, value) => {
      result = checkServer(app.services, app.serverId);
      await setImmediate();
      await writeSecret(name, value);
    };
    await applyEdit(app, { baseUrl: buildRemoteUrl(app.nas.httpUrl) }, NEW_CREDENTIALS);
    expect(await result).toMatchObject({ problem: null });
    expect(app.alerts).toEqual([]);
  });

  test('turning self-signed certificates off drops the pin', async () => {
    const app = await connectTestApp(WITH_EVERY_SECRET);
    await applyEdit(app, { allowSelfSigned: false });
    await app.pollServer();
    expect(app.slice.server.pin).toBeNull();
    expect(app.cache.connection.problem.kind).toBe('certificate');
  });
});

test.each([
  ['an edit', app => applyEdit(app, { baseUrl: app.nas.httpsUrl }, NEW_CREDENTIALS)],
  ['a deletion', applyDeletion],
])('%s keeps the server working when the keystore fails', async (_title, change) => {
  const app = await connectTestApp();
  app.device.secrets.setFailing(true);
  await expect(change(app)).rejects.toThrow();
  app.device.secrets.setFailing(false);
  expect(app.slice.server).toMatchObject(app.draft);
  expect(await app.runCheck()).toMatchObject({ problem: null });
});

describe.each(['foreground', 'background'])('a %s check in flight', source => {
  test.each([
    ['an edit', app => applyEdit(app, { baseUrl: app.nas.httpsUrl }, NEW_CREDENTIALS)],
    ['a deletion', applyDeletion],
  ])('is cancelled by %s, and does not fail over', async (_title, change) => {
    const app = await createTestApp({
      getDraft: nas => ({ away: { baseUrl: nas.httpsUrl, pin: nas.fingerprint } }),
    });
    app.nas.setScenario('http-hanging');
    const result = checkServer(app.services, app.serverId, { source });
    await waitUntil(() => app.nas.traffic.length === 1);
    await change(app);
    const { slice } = app;
    expect(await result).toBeNull();
    expect(app.slice).toBe(slice);
    expect(app.nas.traffic).toHaveLength(1);
  });
});

test('deleting removes the secrets, pin, cache and alerts', async () => {
  const app = await connectTestApp(WITH_EVERY_SECRET);
  app.nas.setScenario('failed-disk');
  await app.pollServer();
  await applyDeletion(app);
  expect(await readCredentials(app.device.secrets, app.serverId)).toEqual({
    apiKey: null,
    agentToken: null,
    proxyHeaders: [],
  });
  expect(app.device.storage.getAllKeys().filter(key => key.includes(app.serverId))).toEqual([]);
});

test('secrets are cleared only when there is no server', async () => {
  const app = await createTestApp();
  await clearOrphanedSecrets(app.services);
  expect(await readKey(app)).toBe(ADMIN_KEY);
  app.store.setState({ slices: {} });
  await clearOrphanedSecrets(app.services);
  expect(await readKey(app)).toBeNull();
});

test('no secret reaches storage, the store or a notification', async () => {
  const app = await connectTestApp(WITH_EVERY_SECRET);
  const outputs = [];
  app.store.subscribe(state => outputs.push(state, app.device.storage.dumpValues()));
  await refreshAgent(app.services, app.serverId, ['disks', 'vms']);
  for (const scenario of ['action-failure', 'revoked-key', 'proxy-401', 'unreachable']) {
    app.nas.setScenario(scenario);
    await app.runAction({ target: 'container', name: 'plex', verb: 'stop' });
  }
  expect(JSON.stringify([outputs, app.delivered])).not.toMatch(
    new RegExp([ADMIN_KEY, AGENT_TOKEN, PROXY_HEADER.value].join('|')),
  );
});

describe('storage faults', () => {
  test('on a full disk, the key of a new host is not stored beside the old address', async () => {
    const app = await createTestApp();
    app.device.storage.setFailing(true);
    const edit = applyEdit(app, { baseUrl: 'http://other.test' }, NEW_CREDENTIALS);
    await expect(edit).rejects.toThrow('is not stored');
    expect(await readKey(app)).toBeNull();
  });

  test('a discarded corrupt server leaves no key and no error at the next launch', async () => {
    const app = await createTestApp();
    app.device.storage.set(`server.${app.serverId}`, '{');
    app.restart();
    await discardCorruptServers(app.services);
    app.restart();
    expect([app.store.getState().loadError, await readKey(app)]).toEqual([null, null]);
  });

  test('corrupt settings turn the lock on, since it may have been on', async () => {
    const app = await createTestApp();
    app.device.storage.set('settings', '{');
    app.restart();
    expect(app.store.getState().settings.biometricLock).toBe(true);
  });
});
