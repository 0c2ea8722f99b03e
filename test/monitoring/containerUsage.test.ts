import { watchContainerUsage } from 'src/monitoring/containerUsage';

import { waitUntil } from '../support/standIn';
import { connectTestApp } from './support/testApp';

/** Resolves once a frame of every running container has arrived. */
async function startWatching() {
  const app = await connectTestApp();
  app.nas.state.hasSteadyLoad = true;
  const { network } = app.device;
  const { openSocket } = network;
  let eventCount = 0;
  network.openSocket = jest.fn((request, onEvent) =>
    openSocket(request, event => {
      onEvent(event);
      eventCount += 1;
    }),
  );
  const stopWatching = watchContainerUsage(app.services, app.serverId);
  await waitUntil(() => eventCount > app.nas.state.containers.length);
  return { app, stopWatching };
}

test('frames are applied in one batch a second, as a share of the host', async () => {
  const { app } = await startWatching();
  const listener = jest.fn();
  app.store.subscribe(listener);
  expect(app.slice.containerUsage.size).toBe(0);
  jest.advanceTimersByTime(1000);
  const { cpuPct, memoryB } = app.getContainer('plex');
  const usage = app.slice.containerUsage.get('plex');
  expect(listener).toHaveBeenCalledTimes(1);
  expect(usage.cpuPct).toBe(cpuPct / app.nas.state.cpu.threads);
  expect(usage.memB / memoryB).toBeCloseTo(1);
});

test('a container that has stopped loses its usage', async () => {
  const { app } = await startWatching();
  app.getContainer('plex').state = 'exited';
  await app.runCheck();
  jest.advanceTimersByTime(1000);
  expect(app.slice.containerUsage.has('sonarr')).toBe(true);
  expect(app.slice.containerUsage.has('plex')).toBe(false);
});

test('a stalled stream loses its figures and is opened again', async () => {
  const { app } = await startWatching();
  jest.advanceTimersByTime(12_000);
  expect(app.slice.containerUsage.get('plex')).toEqual({ name: 'plex', cpuPct: null, memB: null });
  await waitUntil(() => app.device.network.openSocket.mock.calls.length === 2);
});

test('the subscription closes with the screen', async () => {
  const { app, stopWatching } = await startWatching();
  jest.advanceTimersByTime(1000);
  stopWatching();
  await waitUntil(() => app.nas.openSubscriptionCount === 0);
  expect(app.slice.containerUsage.size).toBe(0);
});
