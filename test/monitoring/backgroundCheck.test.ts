import { runBackgroundCheck } from 'src/monitoring/backgroundCheck';
import { addServer } from 'src/monitoring/servers';
import { updateSettings } from 'src/store/settings';
import { getSlice } from 'src/store/slices';
import { MINUTE_MS } from 'src/utils/time';

import { createDraft, CREDENTIALS } from '../support/serverDraft';
import { startTestNas } from '../support/standIn';
import { connectTestApp, createTestApp } from './support/testApp';

async function addNas(app, scenario) {
  const nas = await startTestNas();
  nas.setScenario(scenario);
  const away = { baseUrl: nas.httpsUrl, pin: nas.fingerprint };
  return (await addServer(app.services, createDraft(nas.httpUrl, { away }), CREDENTIALS)).id;
}

test('a hanging server holds up no other, and the run ends within 25 s', async () => {
  const app = await createTestApp();
  app.nas.setScenario('hot-disk');
  const hangingId = await addNas(app, 'hanging');
  const failedId = await addNas(app, 'failed-disk');
  const startedAt = Date.now() + 15 * MINUTE_MS;
  const deliveryTimes = {};
  app.device.notifier.schedule = async ({ serverId }) => (deliveryTimes[serverId] = Date.now());

  await app.checkInBackground();

  expect(deliveryTimes).toEqual({ [app.serverId]: startedAt, [failedId]: startedAt });
  expect(getSlice(app.store, hangingId).cache.connection.problem).toEqual({ kind: 'timeout' });
  expect(app.store.getState().settings.lastBackgroundCheckAt).toBe(Date.now());
  expect(Date.now() - startedAt).toBeLessThan(25_000);
});

test('a run completes while JS timers are frozen', async () => {
  const app = await createTestApp();
  app.nas.setScenario('hot-disk');
  await addNas(app, 'unreachable');
  await addNas(app, 'http-unreachable');
  // Nothing advances the fake timers here, so a check that awaited one would never end.
  await runBackgroundCheck(app.services);
  expect(app.delivered).toHaveLength(1);
});

test.each([
  ['4.25', []],
  ['4.37', []],
  ['4.37', ['latest-api']],
  ['4.37', ['vms-off']],
])('a healthy server on API %s %j takes at most 3 requests', async (apiVersion, scenarios) => {
  const app = await createTestApp({ apiVersion });
  scenarios.forEach(name => app.nas.setScenario(name));
  for (let run = 0; run < 2; run += 1) {
    await app.checkInBackground();
    expect(app.cache.connection.status).toBe('online');
    expect(app.nas.traffic.splice(0).length).toBeLessThanOrEqual(3);
  }
  expect([...app.nas.diskWakingQueries, ...app.nas.forbiddenQueries]).toEqual([]);
});

test('a hot disk is read again at once, and not after it was reported', async () => {
  const app = await createTestApp();
  app.nas.setScenario('hot-disk');
  await app.checkInBackground();
  expect(app.describeAlerts()).toEqual(['critical disk_hot disk1']);
  await app.checkInBackground();
  expect(app.cache.samples).toHaveLength(3);
});

test('a refused key is tried again', async () => {
  const app = await connectTestApp();
  app.nas.setScenario('revoked-key');
  await app.pollServer();
  app.nas.setScenario('revoked-key', false);
  await app.checkInBackground();
  expect(app.cache.connection.status).toBe('online');
});

test('nothing is sent while background checks are off', async () => {
  const app = await createTestApp();
  updateSettings(app.store, { backgroundChecks: false });
  await app.checkInBackground();
  expect(app.nas.traffic).toEqual([]);
});
