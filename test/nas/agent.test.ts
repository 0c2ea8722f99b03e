import { AGENT_TOKEN, findByName } from 'dev/nas';
import { startTestNas } from '../support/standIn';
import { sendRequest } from './client';

async function readAgent(nas, path) {
  const headers = { authorization: `Bearer ${AGENT_TOKEN}` };
  return JSON.parse((await sendRequest(`${nas.agentUrl}/api/v1/${path}`, { headers })).body);
}

test.each([
  ['health', 200],
  ['system', 401],
])('/%s answers %i without a token', async (path, status) => {
  const nas = await startTestNas({ withAgent: true });
  expect((await sendRequest(`${nas.agentUrl}/api/v1/${path}`)).status).toBe(status);
});

test('logs include stderr', async () => {
  const nas = await startTestNas({ withAgent: true });
  expect((await readAgent(nas, 'docker/postgres/logs?tail=200')).line_count).toBe(200);
});

test('a failing disk reads UNKNOWN', async () => {
  const disks = await readAgent(
    await startTestNas({ withAgent: true, scenarios: ['failed-disk'] }),
    'disks',
  );
  expect(findByName(disks, 'disk1').smart_status).toBe('PASSED');
  expect(findByName(disks, 'disk2').smart_status).toBe('UNKNOWN');
});

test('the container list is empty while Docker is off', async () => {
  expect(
    await readAgent(await startTestNas({ withAgent: true, scenarios: ['docker-off'] }), 'docker'),
  ).toEqual([]);
});

test('a counter advances by its rate over the change of the timestamp', async () => {
  const nas = await startTestNas({ withAgent: true });
  nas.state.hasSteadyLoad = true;
  const first = findByName(await readAgent(nas, 'network'), 'eth0');
  nas.state.clockOffsetMs += 10_000;
  const second = findByName(await readAgent(nas, 'network'), 'eth0');
  const elapsedSec = (Date.parse(second.timestamp) - Date.parse(first.timestamp)) / 1000;
  expect((second.bytes_received - first.bytes_received) / elapsedSec).toBeCloseTo(2_000_000);
});

test('a cached collection repeats its timestamp', async () => {
  const nas = await startTestNas({ withAgent: true });
  nas.state.agentCacheMs.vm = 3_600_000;
  const first = await readAgent(nas, 'vm');
  nas.state.clockOffsetMs += 10_000;
  expect(await readAgent(nas, 'vm')).toEqual(first);
});
