import { VIEWER_KEY } from 'dev/nas';
import { dismissActionError, runAction } from 'src/monitoring/actions/runAction';
import { addServer, deleteServer, editServer } from 'src/monitoring/servers';
import { updateCache } from 'src/store/slices';
import { EMPTY_CACHE } from 'src/types/cache';
import { MINUTE_MS } from 'src/utils/time';

import { createDraft, CREDENTIALS } from '../support/serverDraft';
import { startTestNas } from '../support/standIn';
import { connectTestApp, createTestApp } from './support/testApp';
import { runWithTimers } from './support/testNetwork';

const [STOP, RESTART, UPDATE] = ['stop', 'restart', 'update'].map(verb => ({
  target: 'container',
  name: 'plex',
  verb,
}));

test.each(['4.37', '4.25'])('on API %s each action is one mutation and no alert', async version => {
  const app = await connectTestApp({ apiVersion: version });
  const steps = [
    ['container', 'plex', 'stop', 'exited'],
    ['container', 'plex', 'start', 'running'],
    ['container', 'plex', 'restart', 'running'],
    ['vm', 'Windows 11', 'start', 'running'],
    ['vm', 'Windows 11', 'pause', 'paused'],
    ['vm', 'Windows 11', 'resume', 'running'],
    ['vm', 'Windows 11', 'pause', 'paused'],
    ['vm', 'Windows 11', 'stop', 'shutoff'],
  ];
  for (const [target, name, verb, state] of steps) {
    expect(await app.runAction({ target, name, verb })).toBeNull();
    expect(app.cache[`${target}s`]).toContainEqual(expect.objectContaining({ name, state }));
  }
  expect(app.listMutations()).toHaveLength(steps.length);
  expect(app.alerts).toEqual([]);
});

test('a parity check starts without correcting, pauses, resumes and is cancelled', async () => {
  const app = await connectTestApp();
  const statuses = [];
  for (const verb of ['start', 'pause', 'resume', 'cancel']) {
    expect(await app.runAction({ target: 'parity', verb })).toBeNull();
    statuses.push(app.cache.array.parityStatus);
  }
  expect(statuses).toEqual(['running', 'paused', 'running', 'cancelled']);
  expect(app.nas.state.parity.isCorrecting).toBe(false);
});

test('the state is refetched 2 s after the reply', async () => {
  const app = await connectTestApp();
  await app.runAction(STOP);
  const [mutation, refetch] = app.nas.traffic.slice(-2);
  expect(refetch.time - mutation.time).toBe(2000);
});

test('a double tap sends one mutation', async () => {
  const app = await connectTestApp();
  const firstTap = runAction(app.services, app.serverId, RESTART);
  dismissActionError(app.store, app.serverId, RESTART);
  await runWithTimers(Promise.all([firstTap, runAction(app.services, app.serverId, RESTART)]));
  expect(app.listMutations()).toHaveLength(1);
});

test('an action uses the id that the container has now', async () => {
  const app = await connectTestApp();
  app.getContainer('plex').id = 'a'.repeat(64);
  await app.runAction(STOP);
  expect(app.getContainer('plex').state).toBe('exited');
});

test('an action goes to its own server when the user switches at once', async () => {
  const app = await connectTestApp();
  const otherNas = await startTestNas();
  const result = app.runAction(STOP);
  app.suspend();
  await addServer(app.services, createDraft(otherNas.httpUrl), CREDENTIALS);
  expect(await result).toBeNull();
  expect(app.nas.traffic.at(-1)).toBe(app.listMutations()[0]);
  expect(app.session.connection).toBeNull();
  expect(otherNas.traffic).toEqual([]);
});

test('an update that outlasts a timeout succeeds without an alert', async () => {
  const app = await connectTestApp();
  app.nas.setScenario('slow-update');
  app.nas.state.slowUpdateMs = Infinity;
  const endsAt = Date.now() + 90_000;
  app.device.network.onRequest = () => app.nas.setScenario('slow-update', Date.now() < endsAt);
  expect(await app.runAction(UPDATE)).toBeNull();
  expect(app.cache.containers.map(each => each.id)).toContain(app.getContainer('plex').id);
  expect(app.listMutations()).toHaveLength(1);
  expect(app.alerts).toEqual([]);
});

test('a timeout is no failure when the next read shows the result', async () => {
  const app = await connectTestApp();
  app.device.network.onRequest = ({ sendOnce }) => {
    app.nas.setScenario('hanging', sendOnce);
    if (sendOnce) {
      app.getContainer('plex').state = 'exited';
    }
  };
  expect(await app.runAction(STOP)).toBeNull();
  expect(app.alerts).toEqual([]);
});

describe('failure', () => {
  test("shows the server's message until it is dismissed, and keeps the state", async () => {
    const app = await connectTestApp();
    const { containers } = app.cache;
    app.nas.setScenario('action-failure');
    expect(await app.runAction(STOP)).toEqual({
      kind: 'rejected',
      message: expect.stringContaining('port is already allocated'),
    });
    expect(app.cache.containers).toBe(containers);
    dismissActionError(app.store, app.serverId, STOP);
    expect(app.slice.actions).toEqual({});
  });

  test('nothing is sent offline', async () => {
    const app = await connectTestApp();
    app.nas.setScenario('bad-gateway');
    expect(await app.runAction(STOP)).toMatchObject({ kind: 'not_sent' });
    expect(app.listMutations()).toEqual([]);
  });

  test('a removed container is not found', async () => {
    const app = await connectTestApp();
    app.nas.state.containers.shift();
    expect(await app.runAction(STOP)).toEqual({ kind: 'not_found' });
  });

  test.each(['unreachable', 'docker-error'])(
    'a refetch that fails with %s is unconfirmed',
    async name => {
      const app = await connectTestApp();
      app.device.network.onRequest = () =>
        app.nas.setScenario(name, app.listMutations().length > 0);
      expect(await app.runAction(STOP)).toMatchObject({ kind: 'unconfirmed' });
    },
  );

  test('an action sent while the list fails still raises no alert', async () => {
    const app = await connectTestApp();
    app.nas.setScenario('docker-error');
    app.onMutation(() => app.nas.setScenario('docker-error', false));
    expect(await app.runAction(STOP)).toBeNull();
    expect(app.alerts).toEqual([]);
  });

  test('a restart that a downgraded API refuses is an error, and works when repeated', async () => {
    const app = await connectTestApp();
    app.onMutation(() => app.nas.setScenario('other-api-version'));
    expect(await app.runAction(RESTART)).toMatchObject({ kind: 'not_sent' });
    expect(await app.runAction(RESTART)).toBeNull();
  });

  test('a refusal records the missing permission', async () => {
    const app = await connectTestApp({ credentials: { apiKey: VIEWER_KEY } });
    updateCache(app.store, app.serverId, () => ({ permissions: EMPTY_CACHE.permissions }));
    expect(await app.runAction(STOP)).toEqual({ kind: 'forbidden' });
    expect(app.cache.permissions).toEqual({ containers: false, vms: null, array: null });
  });

  test('the start of an encrypted array has no effect', async () => {
    const app = await createTestApp();
    app.nas.setScenario('encrypted-array');
    app.nas.setScenario('array-stopped');
    app.device.network.onRequest = () => app.device.clock.advance(MINUTE_MS);
    expect(await app.runAction({ target: 'array', verb: 'start' })).toEqual({ kind: 'no_effect' });
  });
});

test('a server that is deleted during an action stays deleted', async () => {
  const app = await connectTestApp();
  app.onMutation(() => deleteServer(app.services, app.serverId));
  await app.runAction(STOP);
  expect(app.store.getState().slices).toEqual({});
});

test('an action is not sent to an address that was entered after the tap', async () => {
  const app = await connectTestApp();
  const otherNas = await startTestNas();
  const result = app.runAction(STOP);
  await editServer(app.services, app.serverId, createDraft(otherNas.httpUrl), CREDENTIALS);
  await result;
  expect([...app.listMutations(), ...otherNas.traffic]).toEqual([]);
});
