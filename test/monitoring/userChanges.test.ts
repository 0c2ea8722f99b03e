import { createMemoryStorage } from 'dev/device/memoryStorage';
import { startArray, stopArray } from 'dev/nas/state/array';
import { MINUTE_MS } from 'src/utils/time';

import { connectTestApp } from './support/testApp';

const createAction = (verb, name = 'plex') => ({ target: 'container', name, verb });

/** Kills the app as the mutation leaves. The stand-in refuses it, so each test sets its effect. */
async function killWhileSending(app, action) {
  let storedValues;
  app.onMutation(() => (storedValues = app.device.storage.dumpValues()));
  app.nas.setScenario('action-failure');
  await app.runAction(action);
  app.device.storage = createMemoryStorage(storedValues);
  app.restart();
}

async function pollState(app, state, count = 1, intervalMs?) {
  app.getContainer('plex').state = state;
  await app.pollServer(count, intervalMs);
}

describe('with the app killed meanwhile', () => {
  test('a stop that takes 20 minutes raises nothing', async () => {
    const app = await connectTestApp();
    await killWhileSending(app, createAction('stop'));
    await pollState(app, 'running', 2, 10 * MINUTE_MS);
    await pollState(app, 'exited', 2);
    expect(app.alerts).toEqual([]);
  });

  test('a stop that is first seen days later raises nothing', async () => {
    const app = await connectTestApp();
    await killWhileSending(app, createAction('stop'));
    await pollState(app, 'exited', 2, 5000 * MINUTE_MS);
    expect(app.alerts).toEqual([]);
  });

  test.each(['restart', 'update'])('a %s that is down for minutes raises nothing', async verb => {
    const app = await connectTestApp();
    await killWhileSending(app, createAction(verb));
    await pollState(app, 'running');
    await pollState(app, 'exited');
    await pollState(app, 'exited', 2, 2 * MINUTE_MS);
    await pollState(app, 'running');
    expect(app.alerts).toEqual([]);
  });

  test('a container that never comes back from a restart is reported', async () => {
    const app = await connectTestApp();
    await killWhileSending(app, createAction('restart'));
    await pollState(app, 'exited');
    await app.checkInBackground();
    expect(app.describeAlerts()).toEqual(['warning exited plex']);
  });

  test('a crash after a restart that no check saw is reported', async () => {
    const app = await connectTestApp();
    await killWhileSending(app, createAction('restart'));
    await pollState(app, 'exited', 1, 2 * MINUTE_MS);
    expect(app.describeAlerts()).toEqual(['warning exited plex']);
  });

  test('an update whose new container does not start is reported', async () => {
    const app = await connectTestApp();
    await killWhileSending(app, createAction('update'));
    const removed = app.nas.state.containers.shift();
    await app.pollServer();
    app.nas.state.containers.unshift({ ...removed, id: 'a'.repeat(64) });
    await pollState(app, 'created', 2, MINUTE_MS);
    expect(app.describeAlerts()).toEqual(['warning created plex']);
  });
});

test.each(['restart', 'update'])('a crash right after a %s is reported', async verb => {
  const app = await connectTestApp();
  await app.runAction(createAction(verb));
  await pollState(app, 'exited');
  expect(app.describeAlerts()).toEqual(['warning exited plex']);
});

test('a started container that crashes before any check saw it running is reported', async () => {
  const app = await connectTestApp();
  await app.runActionAndClose(createAction('start', 'duplicati'));
  app.getContainer('duplicati').state = 'exited';
  await app.checkInBackground();
  await app.checkInBackground();
  expect(app.describeAlerts()).toEqual(['warning exited duplicati']);
});

test('a refused stop does not hide a crash', async () => {
  const app = await connectTestApp();
  app.nas.setScenario('action-failure');
  await app.runAction(createAction('stop'));
  await pollState(app, 'exited');
  expect(app.describeAlerts()).toEqual(['warning exited plex']);
});

test('an accepted action that takes effect after its confirmation timeout raises nothing', async () => {
  const app = await connectTestApp();
  app.getVm('Home Assistant').state = 'IDLE';
  const error = await app.runAction({ target: 'vm', name: 'Home Assistant', verb: 'stop' });
  app.getVm('Home Assistant').state = 'SHUTOFF';
  await app.pollServer();
  expect(error).toEqual({ kind: 'no_effect' });
  expect(app.alerts).toEqual([]);
});

describe('the array', () => {
  const [STOP, START] = ['stop', 'start'].map(verb => ({ target: 'array', verb }));

  async function startArrayWithoutContainers() {
    const app = await connectTestApp();
    stopArray(app.nas.state);
    await app.pollServer();
    await killWhileSending(app, START);
    app.nas.state.arrayState = 'STARTED';
    await app.pollServer();
    return app;
  }

  test('a stop that ends containers, Docker and the array in turn raises nothing', async () => {
    const app = await connectTestApp();
    await killWhileSending(app, STOP);
    await pollState(app, 'exited');
    app.nas.setScenario('docker-off');
    await app.pollServer();
    stopArray(app.nas.state);
    await app.checkInBackground();
    expect(app.alerts).toEqual([]);
  });

  test("a start after somebody else's stop raises nothing for auto-starts", async () => {
    const app = await startArrayWithoutContainers();
    startArray(app.nas.state);
    await app.checkInBackground();
    expect(app.describeAlerts()).toEqual(['warning array_stopped array']);
  });

  test('a container that auto-starts into a crash loop is reported', async () => {
    const app = await startArrayWithoutContainers();
    await pollState(app, 'restarting');
    expect(app.describeAlerts().slice(1)).toEqual(['warning restarting plex']);
  });

  test('a start of a container after the auto-start period is reported', async () => {
    const app = await startArrayWithoutContainers();
    await app.checkInBackground();
    await pollState(app, 'running');
    expect(app.describeAlerts().slice(1)).toEqual(['info running plex']);
  });

  test("the user's stop and start do not hide a later stop", async () => {
    const app = await connectTestApp();
    expect([await app.runAction(STOP), await app.runAction(START)]).toEqual([null, null]);
    await app.pollServer(1, MINUTE_MS);
    expect(app.alerts).toEqual([]);
    stopArray(app.nas.state);
    await app.pollServer();
    expect(app.describeAlerts()).toEqual(['warning array_stopped array']);
  });
});
