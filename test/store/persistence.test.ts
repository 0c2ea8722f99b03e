import { createMemoryStorage } from 'dev/device/memoryStorage';
import { ADMIN_KEY } from 'dev/nas';
import { addServer, deleteServer, editServer } from 'src/monitoring/servers';
import { createAppStore } from 'src/store/createAppStore';
import { updateAlertRule, updateSettings } from 'src/store/settings';
import { getSlice, selectServers } from 'src/store/slices';

import { watchServer } from '../networking/support/watchedServer';
import { createDraft, CREDENTIALS } from '../support/serverDraft';

const OTHER_URL = 'http://other.invalid';

function launchApp(values) {
  const storage = createMemoryStorage(values);
  return { storage, store: createAppStore(storage) };
}

/** Resolves to the contents of `storage` after each write of `run`: what a kill there leaves. */
async function recordSnapshots(storage, run) {
  const snapshots = [];
  for (const method of ['set', 'remove']) {
    const write = storage[method];
    storage[method] = (...args) => {
      write(...args);
      snapshots.push(storage.dumpValues());
    };
  }
  await run();
  expect(snapshots.length).toBeGreaterThan(1);
  return snapshots;
}

describe('the format version', () => {
  test('is the first write', async () => {
    const { storage, store } = launchApp();
    const [first] = await recordSnapshots(storage, () => updateSettings(store, { theme: 'dark' }));
    expect(first).toEqual({ format: '1' });
  });

  test('is restored when it is corrupt', () => {
    const { storage, store } = launchApp({ format: '\u0000?' });
    updateSettings(store, { theme: 'dark' });
    expect(storage.getString('format')).toBe('1');
  });

  test('of a newer app leaves storage untouched', () => {
    const values = { format: '2', settings: '{"theme":"sepia"}', 'server.a.rule': '{}' };
    const { storage, store } = launchApp(values);
    updateSettings(store, { theme: 'dark' });
    expect(store.getState().loadError).toBe('newer_format');
    expect(storage.dumpValues()).toEqual(values);
  });
});

describe('with a server', () => {
  let nas, services, server, runCheck, storage;

  const loadSlice = values => getSlice(launchApp(values).store, server.id);

  beforeEach(async () => {
    ({ nas, services, server, runCheck } = await watchServer());
    storage = services.device.storage;
    updateSettings(services.store, { biometricLock: true });
    updateAlertRule(services.store, server.id, { hddTempMaxC: 45 });
  });

  test('a relaunch restores everything but the online status', async () => {
    nas.setScenario('failed-disk');
    const cache = await runCheck({ scope: 'full' });
    expect(loadSlice(storage.dumpValues())).toEqual({
      ...getSlice(services.store, server.id),
      cache: { ...cache, connection: { ...cache.connection, status: 'unknown' } },
    });
  });

  test('a list that was read and is empty stays read after a relaunch', async () => {
    nas.state.vms = [];
    await runCheck();
    expect(loadSlice(storage.dumpValues()).cache.parts.vms.state).toBe('ok');
  });

  test('ordinary storage does not hold the key', async () => {
    await runCheck({ scope: 'full' });
    expect(JSON.stringify(storage.dumpValues())).not.toContain(ADMIN_KEY);
  });

  describe('a kill after any write', () => {
    const changeHost = () => editServer(services, server.id, createDraft(OTHER_URL), CREDENTIALS);

    function hasFalseEmptyList({ cache: { parts, containers, disks } }) {
      return (
        (parts.containers.state === 'ok' && containers.length === 0) ||
        (parts.array.state === 'ok' && disks.length === 0)
      );
    }

    test('of the first check leaves no list read and empty', async () => {
      const slices = (await recordSnapshots(storage, runCheck)).map(loadSlice);
      expect(slices.some(hasFalseEmptyList)).toBe(false);
    });

    test('of a host change leaves no list read and empty', async () => {
      await runCheck();
      const slices = (await recordSnapshots(storage, changeHost)).map(loadSlice);
      expect(slices.some(hasFalseEmptyList)).toBe(false);
    });

    test('of a host change never pairs the new host with the old cache', async () => {
      await runCheck();
      const slices = (await recordSnapshots(storage, changeHost)).map(loadSlice);
      const moved = slices.filter(slice => slice.server.baseUrl === OTHER_URL);
      expect(new Set(moved.map(slice => slice.cache.disks.length))).toEqual(new Set([0]));
    });

    test('of a check never stores a disk failure without its alert', async () => {
      await runCheck();
      nas.setScenario('failed-disk');
      const slices = (await recordSnapshots(storage, runCheck)).map(loadSlice);
      const degraded = slices.filter(slice => slice.cache.array.state === 'degraded');
      expect(new Set(degraded.map(slice => slice.alertLog.alerts.length))).toEqual(new Set([1]));
    });

    test('of adding a server keeps the existing one', async () => {
      const snapshots = await recordSnapshots(storage, () =>
        addServer(services, createDraft(OTHER_URL), CREDENTIALS),
      );
      for (const { store } of snapshots.map(launchApp)) {
        expect(store.getState().loadError).toBeNull();
        expect(selectServers(store.getState())[0]).toEqual(server);
      }
    });

    test('of deleting a server leaves none of its entries after the next write', async () => {
      await runCheck();
      const snapshots = await recordSnapshots(storage, () => deleteServer(services, server.id));
      for (const app of snapshots.map(launchApp)) {
        updateSettings(app.store, { theme: 'dark' });
        expect(app.storage.getAllKeys().sort()).toEqual(['format', 'settings']);
      }
    });
  });

  describe('a full disk', () => {
    beforeEach(async () => {
      storage.setFailing(true);
      await runCheck();
    });

    test('is reported while the app goes on from memory', () => {
      expect(services.store.getState().hasWriteError).toBe(true);
      expect(getSlice(services.store, server.id).cache.containers).toHaveLength(25);
    });

    test('loses nothing once there is space again', async () => {
      storage.setFailing(false);
      await runCheck();
      expect(services.store.getState().hasWriteError).toBe(false);
      expect(loadSlice(storage.dumpValues()).cache.containers).toHaveLength(25);
    });
  });

  describe.each(['{"cut', '', '[{"a":1}]'])('the corrupt value %j', corruptValue => {
    const corruptEntry = key => ({ ...storage.dumpValues(), [key]: corruptValue });

    beforeEach(() => runCheck());

    test('in any cache entry affects no server, setting, rule or other section', () => {
      const intact = loadSlice(storage.dumpValues());
      for (const section of Object.keys(intact.cache)) {
        const { store } = launchApp(corruptEntry(`server.${server.id}.cache.${section}`));
        const omitSection = slice => ({
          ...slice,
          cache: { ...slice.cache, [section]: null, parts: null },
        });
        expect(omitSection(getSlice(store, server.id))).toEqual(omitSection(intact));
        expect(store.getState().settings).toEqual(services.store.getState().settings);
      }
    });

    test('in a list makes it unread, not empty', () => {
      const { cache } = loadSlice(corruptEntry(`server.${server.id}.cache.containers`));
      expect(cache.parts.containers).toEqual({ state: 'pending', fetchedAt: null });
    });

    test('in the settings, rule, alerts or counters keeps the server and its disks', () => {
      const serverKeys = ['rule', 'alerts', 'counters'].map(name => `server.${server.id}.${name}`);
      const { disks } = getSlice(services.store, server.id).cache;
      for (const key of ['settings', ...serverKeys]) {
        expect(loadSlice(corruptEntry(key))).toMatchObject({ server, cache: { disks } });
      }
    });

    test('in the alerts makes the next check list the notices again', () => {
      expect(
        loadSlice(corruptEntry(`server.${server.id}.alerts`)).cache.noticesRevision,
      ).toBeNull();
    });

    test('in a server is reported and keeps the other servers', async () => {
      const other = await addServer(services, createDraft(OTHER_URL), CREDENTIALS);
      const state = launchApp(corruptEntry(`server.${server.id}`)).store.getState();
      expect([state.loadError, selectServers(state)]).toEqual(['corrupt_server', [other]]);
    });
  });
});
