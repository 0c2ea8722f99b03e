import { AGENT_TOKEN, findByName } from 'dev/nas';
import { getDiskId } from 'dev/nas/state/disks';
import { createAgentClient, identifyAgent } from 'src/networking/agent/agentClient';

import { watchServer } from './support/watchedServer';

const GIB = 2 ** 30;

let nas;
let device;
let client;

function createClient(token) {
  return createAgentClient(device, { baseUrl: nas.agentUrl, pin: null }, token, {});
}

async function readDisk(name) {
  const diskId = getDiskId(findByName(nas.state.disks, name));
  return (await client.readDisks()).find(each => each.diskId === diskId);
}

beforeEach(async () => {
  ({ nas, device } = await watchServer({ withAgent: true }));
  client = createClient(AGENT_TOKEN);
});

describe('the status of the agent', () => {
  test('is ok for the same host name in another case', async () => {
    const identity = await identifyAgent(client, 'TOWER');
    expect(identity).toEqual({ status: 'ok', cpuTempC: expect.any(Number) });
  });

  test('is other_server for another host name', async () => {
    expect((await identifyAgent(client, 'Attic')).status).toBe('other_server');
  });

  test('is bad_token for a wrong token', async () => {
    expect((await identifyAgent(createClient('wrong'), null)).status).toBe('bad_token');
  });

  test('is unreachable while the array is stopped', async () => {
    nas.setScenario('array-stopped');
    expect((await identifyAgent(client, null)).status).toBe('unreachable');
  });

  test.each([
    [429, 'unreachable'],
    [502, 'unreachable'],
    [200, 'not_agent'],
  ])('after a plain text reply with status %i is %s', async (status, expectedStatus) => {
    device.network.setResponseEditor(() => ({ status, headers: {}, body: 'text' }));
    expect((await identifyAgent(client, null)).status).toBe(expectedStatus);
  });
});

test('the agent gets a GET without the Unraid key', async () => {
  await client.readSystem();
  const requests = nas.traffic.map(({ method, headers }) => [method, headers['x-api-key']]);
  expect(requests).toEqual([['GET', undefined]]);
});

test('a VM that is shut off has its configuration and no usage', async () => {
  const resources = (await client.readVms()).map(each => each.resources);
  expect(findByName(resources, 'Windows 11')).toEqual({
    name: 'Windows 11',
    vcpus: 8,
    memB: 16 * GIB,
    assignedMemB: null,
    cpuPct: null,
    disks: null,
    netRxB: null,
    netTxB: null,
  });
});

test('a running VM has its usage, and its disk where the agent gives one', async () => {
  const disk = { path: '/mnt/user/domains/vdisk1.img', sizeB: 32 * GIB };
  nas.state.hasSteadyLoad = true;
  Object.assign(nas.state.vms[0], { disk, cpuPct: 12 });
  const [{ resources }] = await client.readVms();
  expect(resources).toMatchObject({ cpuPct: 12, assignedMemB: 4 * GIB, disks: [disk] });
});

test('only running containers have usage', async () => {
  const running = nas.state.containers.filter(each => each.state === 'running');
  const usage = await client.readContainerUsage();
  expect(usage.map(each => each.name)).toEqual(running.map(each => each.name));
});

test('network counters are those of physical interfaces, at the time of the agent', async () => {
  const counters = await client.readNetworkCounters();
  expect(counters).toMatchObject([{ name: 'eth0', ts: nas.state.advancedAt }]);
});

test('empty slots and virtual disks are not disks', async () => {
  const disks = await client.readDisks();
  expect(disks.map(each => each.diskId)).toEqual(nas.state.disks.map(getDiskId));
});

test('a SMART status of UNKNOWN is no result', async () => {
  nas.setScenario('failed-disk');
  expect((await readDisk('disk2')).smart).toBeNull();
});

test('a SMART status other than PASSED is failing', async () => {
  device.network.setResponseEditor(response => ({
    ...response,
    body: response.body.replaceAll('PASSED', 'FAILED!'),
  }));
  expect((await readDisk('disk1')).smart.status).toBe('failing');
});

test('an invalid SMART attribute is dropped, and the others are kept', async () => {
  device.network.setResponseEditor(response => ({
    ...response,
    body: response.body.replaceAll('"Raw_Read_Error_Rate"', 'null'),
  }));
  const { attributes } = (await readDisk('disk1')).smart;
  expect(attributes.map(each => each.id)).toEqual([5, 9, 12, 194, 197, 198, 199]);
});

test('logs include stderr and lose their escape codes', async () => {
  findByName(nas.state.containers, 'postgres').fixedLogLines = [
    '\u001b[31mFATAL\u001b[0m',
    '',
    'x',
  ];
  expect(await client.readLogs('postgres')).toEqual(['FATAL', '', 'x']);
});

test('a container name stays one path segment', async () => {
  await client.readLogs('../system?x=#').catch(() => {});
  expect(nas.traffic[0].path).toBe('/api/v1/docker/..%2Fsystem%3Fx%3D%23/logs?tail=200');
});
