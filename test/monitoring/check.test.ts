import { getNextCheckDelayMs } from 'src/monitoring/backoff';
import { checkServer } from 'src/monitoring/check';
import { refreshPart } from 'src/monitoring/onDemandParts';
import { MAX_TEMPERATURE_POINTS, recordTemperatures } from 'src/monitoring/temperatureHistory';
import { DAY_MS, HOUR_MS, MINUTE_MS } from 'src/utils/time';

import { waitUntil } from '../support/standIn';
import { connectTestApp, createTestApp } from './support/testApp';

test('failures back off up to 60 s, and a success restores the interval', async () => {
  const app = await connectTestApp();
  const delaysSec = [];
  for (let index = 0; index < 8; index += 1) {
    app.nas.setScenario('unreachable', index < 7);
    await app.runCheck();
    delaysSec.push(getNextCheckDelayMs(5, app.session.consecutiveFailureCount) / 1000);
  }
  expect(delaysSec).toEqual([2, 4, 8, 16, 32, 60, 60, 5]);
  expect(app.cache.connection.status).toBe('online');
});

test('an offline server keeps its records and their times', async () => {
  const app = await connectTestApp();
  const { connection, ...records } = app.cache;
  app.nas.setScenario('unreachable');
  await app.pollServer();
  expect(app.cache).toEqual({
    ...records,
    connection: { ...connection, status: 'offline', problem: { kind: 'unreachable' } },
  });
});

test('a list that fails keeps its records and their time', async () => {
  const app = await connectTestApp();
  const { containers, parts } = app.cache;
  app.nas.setScenario('docker-error');
  await app.pollServer();
  expect(app.cache.containers).toBe(containers);
  expect(app.cache.parts).toMatchObject({
    containers: { state: 'failed', fetchedAt: parts.containers.fetchedAt },
    array: { state: 'ok', fetchedAt: Date.now() },
  });
});

test.each(['revoked-key', 'proxy-401', 'proxy-403'])('%s gives auth_failed', async scenario => {
  const app = await connectTestApp();
  app.nas.setScenario(scenario);
  await app.pollServer();
  expect(app.cache.connection.status).toBe('auth_failed');
});

test("another device's 401 on an open connection is not a bad key", async () => {
  const app = await connectTestApp();
  app.nas.setScenario('foreign-device');
  await app.pollServer();
  expect(app.cache.connection).toMatchObject({
    status: 'offline',
    problem: { kind: 'not_unraid' },
  });
});

test('another device at the address gets no key after the app was in the background', async () => {
  const app = await connectTestApp();
  app.suspend();
  await app.runCheck({ source: 'background' });
  app.nas.setScenario('foreign-device');
  app.nas.traffic.length = 0;
  await app.pollServer(2);
  expect(app.nas.traffic.map(({ headers }) => 'x-api-key' in headers)).toEqual([false, false]);
});

test.each([
  ['4.25', true],
  ['4.37', false],
])('API %s can be replaced under a running app', async (apiVersion, networkCounters) => {
  const app = await connectTestApp({ apiVersion });
  app.nas.setScenario('other-api-version');
  await app.pollServer(1, MINUTE_MS);
  expect(app.cache).toMatchObject({
    connection: { status: 'online' },
    capabilities: { networkCounters },
  });
  expect(app.alerts).toEqual([]);
});

test('each tick is one request, and the last 60 samples are kept', async () => {
  const app = await connectTestApp();
  app.nas.traffic.length = 0;
  await app.pollServer(60);
  expect(app.cache.samples.map(({ ts }) => ts)).toEqual(app.nas.traffic.map(({ time }) => time));
  expect(app.cache.samples).toHaveLength(60);
});

test('concurrent checks share one connection and raise one alert', async () => {
  const app = await createTestApp();
  app.nas.setScenario('failed-disk');
  const [first, second] = await Promise.all([app.runCheck(), app.runCheck()]);
  expect(second.connection).toBe(first.connection);
  expect(app.delivered).toHaveLength(1);
});

test('a poll that a server switch cancels is no failure', async () => {
  const app = await connectTestApp();
  const { slice } = app;
  app.nas.setScenario('hanging');
  const result = checkServer(app.services, app.serverId);
  await waitUntil(() => app.nas.traffic.at(-1).status === null);
  app.suspend();
  expect(await result).toBeNull();
  expect(app.slice).toBe(slice);
});

test('an on-demand part keeps its records when it fails', async () => {
  const app = await connectTestApp();
  await refreshPart(app.services, app.serverId, 'shares');
  app.nas.setScenario('unreachable');
  await refreshPart(app.services, app.serverId, 'shares');
  expect(app.cache.shares).toHaveLength(app.nas.state.shares.length);
  expect(app.cache.parts.shares.state).toBe('failed');
});

describe('temperature history', () => {
  function recordPoints(reads) {
    const histories = reads.reduce(
      (previous, [now, tempC, id = 'A']) =>
        recordTemperatures(previous, [{ name: 'disk1', id, tempC }], now),
      [],
    );
    return histories[0].points;
  }

  test.each([
    ['skips a small change', [MINUTE_MS, 36], [35]],
    ['records a change of 3 °C', [MINUTE_MS, 38], [35, 38]],
    ['records every 10 minutes', [10 * MINUTE_MS, 35], [35, 35]],
    ['skips a sleeping disk', [HOUR_MS, null], [35]],
    ['restarts for another disk in the slot', [HOUR_MS, 30, 'B'], [30]],
    ['stays in order when the clock is set back', [-DAY_MS, 30], [30]],
  ])('%s', (_title, secondRead, expected) => {
    expect(recordPoints([[0, 35], secondRead]).map(([, tempC]) => tempC)).toEqual(expected);
  });

  test('is bounded', () => {
    const reads = Array.from({ length: 200 }, (_, index) => [index * HOUR_MS, 35]);
    expect(recordPoints(reads)).toEqual(reads.slice(-MAX_TEMPERATURE_POINTS));
  });
});
