import {
  DUTY_CYCLES,
  getNetworkReadDelayMs,
  refreshNetworkRate,
} from 'src/monitoring/networkCounters';
import { HOUR_MS, MINUTE_MS } from 'src/utils/time';

import { connectTestApp } from './support/testApp';

const STEADY_RATE = { netRxBps: 2_000_000, netTxBps: 500_000 };
const NO_RATE = { netRxBps: null, netTxBps: null };

async function readWhenDue(app, dutyCycle = DUTY_CYCLES.dashboard) {
  const delayMs = getNetworkReadDelayMs(app.services, app.serverId, dutyCycle);
  jest.advanceTimersByTime(delayMs);
  await refreshNetworkRate(app.services, app.serverId);
  return delayMs;
}

async function connectWithRate() {
  const app = await connectTestApp();
  app.nas.state.hasSteadyLoad = true;
  await readWhenDue(app);
  await readWhenDue(app);
  return app;
}

test('a rate appears at the second read, 1 s after the first', async () => {
  const app = await connectTestApp();
  app.nas.state.hasSteadyLoad = true;
  expect(await readWhenDue(app)).toBe(0);
  expect(app.cache.samples).toMatchObject([NO_RATE]);
  expect(await readWhenDue(app)).toBe(1000);
  expect(app.cache.samples).toMatchObject([STEADY_RATE]);
});

test('a counter reset drops one sample', async () => {
  const app = await connectWithRate();
  app.nas.setScenario('counter-reset');
  for (let index = 0; index < 2; index += 1) {
    await app.pollServer();
    await readWhenDue(app);
  }
  expect(app.cache.samples).toMatchObject([STEADY_RATE, NO_RATE, STEADY_RATE]);
});

test('samples carry the last rate until a read is overdue', async () => {
  const app = await connectWithRate();
  await app.pollServer();
  await app.pollServer(1, MINUTE_MS);
  expect(app.cache.samples).toMatchObject([STEADY_RATE, STEADY_RATE, NO_RATE]);
});

test("a change of the phone's clock does not change the rate", async () => {
  const app = await connectWithRate();
  app.device.clock.setWallTime(Date.now() - HOUR_MS);
  await app.pollServer();
  await readWhenDue(app);
  expect(app.cache.samples.at(-1)).toMatchObject(STEADY_RATE);
});

test.each([
  ['dashboard', 0.05],
  ['networkScreen', 0.25],
])('reads for the %s take under %d of the time', async (screen, limit) => {
  const durationMs = 3000;
  const app = await connectWithRate();
  app.device.network.onRequest = () => app.device.clock.advance(durationMs);
  await readWhenDue(app, DUTY_CYCLES[screen]);
  const share = durationMs / (durationMs + (await readWhenDue(app, DUTY_CYCLES[screen])));
  expect(share).toBeLessThan(limit);
  expect(share).toBeGreaterThan(limit / 2);
});

test('an API without counters is not asked for them', async () => {
  const app = await connectTestApp({ apiVersion: '4.25' });
  app.nas.traffic.length = 0;
  await readWhenDue(app);
  expect(app.nas.traffic).toEqual([]);
});
