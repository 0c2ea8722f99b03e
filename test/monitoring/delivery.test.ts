import { createMemoryStorage } from 'dev/device/memoryStorage';
import { markAlerts, MAX_ALERTS_PER_SERVER } from 'src/store/alerts';
import { updateSettings } from 'src/store/settings';
import { MINUTE_MS } from 'src/utils/time';

import { connectTestApp } from './support/testApp';

const CONTAINER_NAMES = ['plex', 'sonarr', 'radarr', 'redis', 'postgres', 'grafana', 'immich'];

function stopContainers(app) {
  CONTAINER_NAMES.forEach(name => (app.getContainer(name).state = 'exited'));
}

const listDelivered = app => app.delivered.map(({ alert, silent }) => [alert.title, silent]);

test('in quiet hours everything is delivered, and only a critical alert sounds', async () => {
  const app = await connectTestApp();
  updateSettings(app.store, { quietEnabled: true });
  app.device.clock.setWallTime(new Date(2027, 0, 8, 23).getTime());
  app.nas.setScenario('high-cpu');
  app.nas.setScenario('failed-disk');
  await app.pollServer(3);
  expect(listDelivered(app)).toEqual([
    ['disk2 has failed', false],
    ['CPU usage is high', true],
  ]);
});

test('many changes are each recorded and summarized, apart from a critical alert', async () => {
  const app = await connectTestApp();
  stopContainers(app);
  app.nas.setScenario('failed-disk');
  await app.pollServer(2);
  expect(app.alerts).toHaveLength(8);
  expect(listDelivered(app)).toEqual([
    ['disk2 has failed', false],
    ['7 new alerts', false],
  ]);
});

test('containers that start one by one after a reboot extend the summary silently', async () => {
  const app = await connectTestApp();
  stopContainers(app);
  await app.pollServer();
  for (const name of CONTAINER_NAMES) {
    app.getContainer(name).state = 'running';
    await app.pollServer();
  }
  expect(new Set(app.delivered.map(({ alert }) => alert.id)).size).toBe(1);
  expect(app.delivered.filter(({ silent }) => !silent)).toHaveLength(1);
  expect(listDelivered(app).at(-1)).toEqual(['14 new alerts', true]);
});

test('a warning after a summary sounds by itself', async () => {
  const app = await connectTestApp();
  stopContainers(app);
  await app.pollServer();
  app.getContainer('pihole').state = 'exited';
  await app.pollServer();
  expect(listDelivered(app).at(-1)).toEqual(['pihole has stopped', false]);
});

test.each([
  ['fails', (notifier, isBlocked) => notifier.setFailing(isBlocked)],
  ['is denied', (notifier, isBlocked) => notifier.setPermission(isBlocked ? 'denied' : 'granted')],
])('when the notifier %s, the next check delivers, even offline', async (_title, setBlocked) => {
  const app = await connectTestApp();
  setBlocked(app.device.notifier, true);
  app.nas.setScenario('failed-disk');
  await app.pollServer();
  expect(app.alerts).toMatchObject([{ notified: false }]);
  setBlocked(app.device.notifier, false);
  app.nas.setScenario('unreachable');
  await app.checkInBackground();
  await app.checkInBackground();
  expect(listDelivered(app)).toEqual([['disk2 has failed', false]]);
});

test('a full disk does not stop or repeat a notification', async () => {
  const app = await connectTestApp();
  app.device.storage.setFailing(true);
  app.nas.setScenario('failed-disk');
  await app.pollServer(2);
  app.device.storage.setFailing(false);
  await app.pollServer();
  await app.checkInBackground();
  expect(app.delivered).toHaveLength(1);
});

test('the feed is bounded, and drops read alerts first', async () => {
  const app = await connectTestApp();
  async function toggleContainers(roundCount) {
    for (let round = 0; round < roundCount; round += 1) {
      for (const container of app.nas.state.containers) {
        container.state = container.state === 'running' ? 'exited' : 'running';
      }
      await app.pollServer();
    }
  }
  await toggleContainers(MAX_ALERTS_PER_SERVER / app.nas.state.containers.length);
  const readIds = app.alerts.slice(-app.nas.state.containers.length).map(alert => alert.id);
  const [oldestAlert] = app.alerts;
  markAlerts(app.store, app.serverId, readIds, 'read');
  await toggleContainers(1);
  expect(app.alerts).toHaveLength(MAX_ALERTS_PER_SERVER);
  expect(app.alerts[0]).toEqual(oldestAlert);
});

test('a kill between any two storage writes neither loses nor repeats an alert', async () => {
  const app = await connectTestApp();
  app.nas.setScenario('hot-disk');
  await app.pollServer();
  ['vanished-disk', 'crash-loop', 'server-warning'].forEach(name => app.nas.setScenario(name));

  const { storage } = app.device;
  const writeValue = storage.set;
  const snapshots = [];
  storage.set = (key, value) => {
    snapshots.push({ values: storage.dumpValues(), delivered: [...app.delivered] });
    writeValue(key, value);
  };
  await app.pollServer(1, MINUTE_MS);
  const expectedAlerts = app.describeAlerts().sort();
  expect(expectedAlerts).toHaveLength(4);
  expect(snapshots.length).toBeGreaterThan(8);

  for (const { values, delivered } of snapshots) {
    app.device.storage = createMemoryStorage(values);
    app.delivered.splice(0, Infinity, ...delivered);
    await app.checkInBackground();
    expect(app.describeAlerts().sort()).toEqual(expectedAlerts);
    // Posting an id again replaces its notification.
    expect(new Set(app.delivered.map(({ alert }) => alert.id))).toEqual(
      new Set(app.alerts.map(alert => alert.id)),
    );
  }
});
