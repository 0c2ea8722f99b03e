import { ADMIN_KEY, findByName, VIEWER_KEY } from 'dev/nas';

import { watchServer } from './support/watchedServer';

const RESTART_PLEX = { target: 'container', name: 'plex', verb: 'restart' };

async function prepareActions(options) {
  const watched = await watchServer(options);
  const cache = await watched.runCheck();
  const connection = await watched.openConnection();
  return {
    ...watched,
    sendAction: action => connection.sendAction(action, cache),
    listMutations: () =>
      watched.nas.traffic.map(entry => entry.query).filter(query => query.startsWith('mutation')),
  };
}

test.each([
  ['4.37', /\{docker\{restart\(/],
  ['4.25', /docker\{stop\(.*docker\{start\(/],
])('a restart on API %s is one mutation', async (apiVersion, expectedQuery) => {
  const { nas, sendAction, listMutations } = await prepareActions({ apiVersion });
  expect(await sendAction(RESTART_PLEX)).toBeNull();
  expect(listMutations()).toEqual([expect.stringMatching(expectedQuery)]);
  expect(findByName(nas.state.containers, 'plex').state).toBe('running');
});

test('a restart on API 4.25 starts a container that has already stopped', async () => {
  const { nas, sendAction } = await prepareActions({ apiVersion: '4.25' });
  await sendAction({ ...RESTART_PLEX, name: 'duplicati' });
  expect(findByName(nas.state.containers, 'duplicati').state).toBe('running');
});

test('stopping a paused VM is resume and stop in one mutation', async () => {
  const { nas, sendAction, listMutations } = await prepareActions({ scenarios: ['paused-vm'] });
  expect(await sendAction({ target: 'vm', name: 'Ubuntu Server', verb: 'stop' })).toBeNull();
  expect(listMutations()).toEqual([expect.stringMatching(/vm\{resume\(.*vm\{stop\(/)]);
  expect(findByName(nas.state.vms, 'Ubuntu Server').state).toBe('SHUTOFF');
});

test('starting a running container is a success', async () => {
  const { sendAction } = await prepareActions();
  expect(await sendAction({ ...RESTART_PLEX, verb: 'start' })).toBeNull();
});

test.each([
  ['start', false],
  ['startCorrecting', true],
])('the first parity %s succeeds despite the absent history', async (verb, isCorrecting) => {
  const { nas, sendAction } = await prepareActions({ scenarios: ['no-parity-history'] });
  expect(await sendAction({ target: 'parity', verb })).toBeNull();
  expect(nas.state.parity).toMatchObject({ status: 'RUNNING', isCorrecting });
});

test('a viewer key is forbidden', async () => {
  const { sendAction } = await prepareActions({ apiKey: VIEWER_KEY });
  expect(await sendAction({ target: 'array', verb: 'stop' })).toEqual({ kind: 'forbidden' });
});

test('an unknown name sends nothing', async () => {
  const { sendAction, listMutations } = await prepareActions();
  expect(await sendAction({ ...RESTART_PLEX, name: 'removed' })).toEqual({ kind: 'not_found' });
  expect(listMutations()).toEqual([]);
});

test('the query is the same whatever the name of the target', async () => {
  const { sendAction, listMutations } = await prepareActions({ scenarios: ['hostile-text'] });
  await sendAction(RESTART_PLEX);
  await sendAction({ ...RESTART_PLEX, name: '{{x}}' });
  const [firstQuery, secondQuery] = listMutations();
  expect(secondQuery).toBe(firstQuery);
});

test('a rejection has the message of the server, without the key', async () => {
  const { device, sendAction } = await prepareActions();
  const body = JSON.stringify({ errors: [{ message: `No luck for ${ADMIN_KEY} today ` }] });
  device.network.setResponseEditor(response => ({ ...response, body }));
  const error = await sendAction(RESTART_PLEX);
  expect(error).toEqual({ kind: 'rejected', message: 'No luck for … today' });
});

test('an action may take 60 s and is never resent', async () => {
  const { device, sendAction } = await prepareActions();
  const request = jest.spyOn(device.network, 'request');
  await sendAction(RESTART_PLEX);
  expect(request.mock.calls).toMatchObject([[{ timeoutMs: 60_000, sendOnce: true }]]);
});
