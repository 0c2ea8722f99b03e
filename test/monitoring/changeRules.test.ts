import { MINUTE_MS } from 'src/utils/time';

import { connectTestApp, createTestApp } from './support/testApp';

test('a container that stops or restarts is a warning, and other changes are info', async () => {
  const app = await connectTestApp();
  for (const state of ['paused', 'running', 'exited', 'running', 'restarting']) {
    app.getContainer('plex').state = state;
    await app.pollServer(2);
  }
  expect(app.describeAlerts()).toEqual([
    'info paused plex',
    'info running plex',
    'warning exited plex',
    'info running plex',
    'warning restarting plex',
  ]);
});

test('a VM that stops or crashes is a warning, and a shutdown is one change', async () => {
  const app = await connectTestApp();
  for (const state of ['PAUSED', 'SHUTDOWN', 'SHUTOFF', 'RUNNING', 'CRASHED']) {
    app.getVm('Home Assistant').state = state;
    await app.pollServer();
  }
  expect(app.describeAlerts()).toEqual([
    'info paused Home Assistant',
    'warning shutoff Home Assistant',
    'info running Home Assistant',
    'warning crashed Home Assistant',
  ]);
});

test('a new container id is no change', async () => {
  const app = await connectTestApp();
  app.getContainer('plex').id = 'a'.repeat(64);
  await app.checkInBackground();
  expect(app.alerts).toEqual([]);
});

test.each(['unknown-enums', 'docker-error'])('%s raises nothing', async scenario => {
  const app = await connectTestApp();
  for (const isEnabled of [true, false]) {
    app.nas.setScenario(scenario, isEnabled);
    await app.pollServer(2);
  }
  expect(app.alerts).toEqual([]);
});

describe('a crash loop', () => {
  async function runCrashLoop(app) {
    for (const state of ['restarting', 'running', 'restarting', 'exited', 'restarting']) {
      app.getContainer('radarr').state = state;
      await app.pollServer();
    }
  }

  test('alerts once', async () => {
    const app = await connectTestApp();
    await runCrashLoop(app);
    await app.checkInBackground();
    await runCrashLoop(app);
    expect(app.describeAlerts()).toEqual(['warning restarting radarr']);
  });

  test('is not ended by an action that failed', async () => {
    const app = await connectTestApp();
    await runCrashLoop(app);
    app.nas.setScenario('action-failure');
    await app.runAction({ target: 'container', name: 'radarr', verb: 'restart' });
    await runCrashLoop(app);
    expect(app.describeAlerts()).toEqual(['warning restarting radarr']);
  });

  test('alerts again after five minutes of running', async () => {
    const app = await connectTestApp();
    await runCrashLoop(app);
    app.getContainer('radarr').state = 'running';
    await app.pollServer(6, MINUTE_MS);
    await runCrashLoop(app);
    expect(app.describeAlerts()).toEqual([
      'warning restarting radarr',
      'info running radarr',
      'warning restarting radarr',
    ]);
  });
});

describe('a service that goes off', () => {
  test.each([
    ['array-stopped', 'warning array_stopped array'],
    ['docker-off', 'warning docker_off docker'],
    ['vms-off', 'warning vms_off vms'],
  ])('%s is one warning each time', async (scenario, expected) => {
    const app = await connectTestApp();
    for (const isEnabled of [true, false, true]) {
      app.nas.setScenario(scenario, isEnabled);
      await app.pollServer(2, MINUTE_MS);
    }
    expect(app.describeAlerts()).toEqual([expected, expected]);
  });

  test('raises nothing when it was never seen running', async () => {
    const app = await createTestApp();
    app.nas.setScenario('vms-off');
    await app.pollServer(2, MINUTE_MS);
    expect(app.alerts).toEqual([]);
  });

  test('reports a container that did not come back', async () => {
    const app = await connectTestApp();
    app.nas.setScenario('docker-off');
    await app.pollServer();
    app.getContainer('plex').state = 'exited';
    app.nas.setScenario('docker-off', false);
    await app.pollServer(1, MINUTE_MS);
    expect(app.describeAlerts()).toEqual(['warning docker_off docker', 'warning exited plex']);
  });
});

test('a container that is unlisted for one read and returns crashed alerts', async () => {
  const app = await connectTestApp();
  const container = app.nas.state.containers.shift();
  await app.pollServer();
  app.nas.state.containers.unshift({ ...container, id: 'a'.repeat(64), state: 'restarting' });
  await app.pollServer();
  expect(app.describeAlerts()).toEqual([`warning restarting ${container.name}`]);
});

test('distant checks that find a looping container just started report no recovery', async () => {
  const app = await connectTestApp();
  for (const state of ['restarting', 'running', 'running', 'restarting']) {
    app.device.clock.advance(15 * MINUTE_MS);
    const stateChangedAt = Date.now() + app.nas.state.clockOffsetMs;
    Object.assign(app.getContainer('radarr'), { state, stateChangedAt });
    await app.pollServer();
  }
  expect(app.describeAlerts()).toEqual(['warning restarting radarr']);
});

describe('an array stop that is seen in stages', () => {
  const listEventTypes = app => app.alerts.map(alert => alert.event.type).sort();

  async function stopArrayInStages() {
    const app = await connectTestApp();
    for (const scenario of ['vms-off', 'docker-off', 'array-stopped']) {
      app.nas.setScenario(scenario);
      await app.pollServer();
    }
    return app;
  }

  test('leaves one warning', async () => {
    expect(listEventTypes(await stopArrayInStages())).toEqual(['array_stopped']);
  });

  test('makes one sound', async () => {
    const { delivered } = await stopArrayInStages();
    expect(delivered.map(notification => notification.silent)).toEqual([false, true, true]);
  });

  test.each([
    [9, ['array_stopped']],
    [10, ['array_stopped', 'docker_off']],
  ])(
    'with Docker still off %d minutes after the next start gives %j',
    async (minutes, expected) => {
      const app = await stopArrayInStages();
      app.nas.setScenario('array-stopped', false);
      app.nas.setScenario('vms-off', false);
      await app.pollServer();
      app.device.clock.advance(minutes * MINUTE_MS);
      await app.pollServer(2);
      expect(listEventTypes(app).filter(type => type !== 'vm_changed')).toEqual(expected);
    },
  );
});
