import { findByName } from 'dev/nas';
import { startTestNas, waitUntil } from '../support/standIn';
import { postQuery, runQuery, sendRequest } from './client';

function setArrayState(nas, desiredState) {
  return runQuery(
    nas,
    `mutation { array { setState(input: {desiredState: ${desiredState}}) { state } } }`,
  );
}

test.each([
  ['running', 'start', '304'],
  ['exited', 'stop', '304'],
  ['paused', 'start', '409'],
])('a %s container refuses %s with %s', async (state, action, statusCode) => {
  const nas = await startTestNas();
  const container = findByName(nas.state.containers, 'plex');
  container.state = state;
  const { errors } = await runQuery(
    nas,
    `mutation { docker { ${action}(id: "${container.id}") { id } } }`,
  );
  expect(errors[0].message).toContain(`(HTTP code ${statusCode})`);
});

test('aliased mutations run in order after the client has disconnected', async () => {
  const nas = await startTestNas();
  nas.state.actionMs = 200;
  const container = findByName(nas.state.containers, 'plex');
  const { id, stateChangedAt } = container;
  const controller = new AbortController();
  const mutation = `mutation { a: docker { stop(id: "${id}") { id } } b: docker { start(id: "${id}") { id } } }`;
  const reply = runQuery(nas, mutation, { signal: controller.signal });
  await waitUntil(() => nas.traffic.length === 1);
  controller.abort();
  await expect(reply).rejects.toMatchObject({ name: 'AbortError' });
  await waitUntil(() => container.stateChangedAt > stateChangedAt && container.state === 'running');
});

test('a slow update answers 504 and later gives the container a new id', async () => {
  const nas = await startTestNas({ scenarios: ['container-updates', 'slow-update'] });
  const container = findByName(nas.state.containers, 'plex');
  const { id } = container;
  const reply = await postQuery(
    nas.httpUrl,
    `mutation { docker { updateContainer(id: "${id}") { id } } }`,
  );
  expect(reply.status).toBe(504);
  nas.setScenario('slow-update', false);
  await waitUntil(() => container.id !== id);
  expect(container).toMatchObject({ state: 'running', isUpdateAvailable: false });
});

test('a paused VM stops only after a resume', async () => {
  const nas = await startTestNas({ scenarios: ['paused-vm'] });
  const vm = findByName(nas.state.vms, 'Ubuntu Server');
  const { errors } = await runQuery(nas, `mutation { vm { stop(id: "${vm.id}") } }`);
  expect(errors[0].message).toContain('domain is not running');
  await runQuery(
    nas,
    `mutation { a: vm { resume(id: "${vm.id}") } b: vm { stop(id: "${vm.id}") } }`,
  );
  expect(vm.state).toBe('SHUTOFF');
});

test('a parity check starts although the missing history fails the mutation', async () => {
  const nas = await startTestNas({ scenarios: ['no-parity-history'] });
  const { errors } = await runQuery(nas, 'mutation { parityCheck { start(correct: false) } }');
  expect(errors[0].message).toContain('Parity history file not found');
  expect(nas.state.parity.status).toBe('RUNNING');
});

test.each([
  ['4.37', 37],
  ['4.25', 0],
])('on %s a paused parity check resumes from %i percent', async (apiVersion, progress) => {
  const nas = await startTestNas({ apiVersion, scenarios: ['parity-paused'] });
  await runQuery(nas, 'mutation { parityCheck { resume } }');
  const { data } = await runQuery(nas, '{ array { parityCheckStatus { status progress } } }');
  expect(data.array.parityCheckStatus).toEqual({ status: 'RUNNING', progress });
});

test('stopping the array stops Docker, the VM service and the agent', async () => {
  const nas = await startTestNas({ withAgent: true });
  await setArrayState(nas, 'STOP');
  const { errors } = await runQuery(nas, '{ vms { domains { id } } docker { containers { id } } }');
  expect(errors.map(({ path }) => path[0])).toEqual(['vms', 'docker']);
  await expect(sendRequest(`${nas.agentUrl}/api/v1/health`)).rejects.toMatchObject({
    code: 'ECONNRESET',
  });
});

test.each([
  [false, 'STARTED'],
  [true, 'STOPPED'],
])(
  'with isArrayEncrypted %s, a start without a passphrase ends %s',
  async (isEncrypted, expectedState) => {
    const nas = await startTestNas({ scenarios: ['array-stopped'] });
    nas.setScenario('encrypted-array', isEncrypted);
    await setArrayState(nas, 'START');
    expect(nas.state.arrayState).toBe(expectedState);
  },
);
