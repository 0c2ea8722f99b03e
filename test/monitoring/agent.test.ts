import { ADMIN_KEY, AGENT_TOKEN, findByName } from 'dev/nas';
import { refreshAgent } from 'src/monitoring/agent';
import { readContainerLogs } from 'src/monitoring/logs';
import { wakeDisksAndReadSmart } from 'src/monitoring/smart';
import { HOUR_MS } from 'src/utils/time';

import { connectTestApp } from './support/testApp';
import { runWithTimers, buildRemoteUrl } from './support/testNetwork';

const WITH_AGENT = { withAgent: true, credentials: { agentToken: AGENT_TOKEN } };

async function pollAgent(app, count = 1) {
  app.nas.state.hasSteadyLoad = true;
  for (let index = 0; index < count; index += 1) {
    await app.pollServer();
    await refreshAgent(app.services, app.serverId, ['disks', 'network', 'containers', 'vms']);
  }
}

function readLogs({ services, serverId, cache }, name) {
  return runWithTimers(readContainerLogs(services, serverId, findByName(cache.containers, name)));
}

const listAgentTraffic = app => app.nas.traffic.filter(entry => entry.channel === 'agent');
const sumDiskReads = app => app.nas.state.disks.reduce((sum, disk) => sum + disk.reads.meanBps, 0);

test('the agent fills what API 4.25 lacks, and never gets the key', async () => {
  const app = await connectTestApp({ ...WITH_AGENT, apiVersion: '4.25' });
  await pollAgent(app, 2);
  expect(app.cache.samples.at(-1)).toMatchObject({
    netRxBps: 2_000_000,
    diskReadBps: sumDiskReads(app),
  });
  expect(findByName(app.cache.vmResources, 'Windows 11').vcpus).toBe(8);
  expect(app.slice.containerUsage.get('plex').memB).toBeGreaterThan(0);
  expect(JSON.stringify(listAgentTraffic(app))).not.toContain(ADMIN_KEY);
});

test("a reply from the agent's cache keeps the last rate", async () => {
  const app = await connectTestApp(WITH_AGENT);
  await pollAgent(app, 2);
  app.nas.state.agentCacheMs.disks = HOUR_MS;
  await pollAgent(app, 2);
  expect(app.cache.samples.at(-1).diskReadBps).toBe(sumDiskReads(app));
});

test.each([
  ['unreachable', nas => nas.setScenario('agent-off')],
  ['bad_token', nas => (nas.state.agentToken = 'another-token')],
  ['other_server', nas => (nas.state.hostname = 'Annex')],
])('status %s clears only its own fields', async (status, breakAgent) => {
  const app = await connectTestApp(WITH_AGENT);
  await pollAgent(app, 2);
  breakAgent(app.nas);
  await pollAgent(app);
  expect(app.cache).toMatchObject({
    agent: { status, cpuTempC: null },
    vmResources: [],
    connection: { status: 'online' },
  });
  expect(app.cache.samples.at(-1)).toMatchObject({ cpuPct: expect.any(Number), diskReadBps: null });
  expect(app.alerts).toEqual([]);
});

test('away from home, a local http agent gets no token', async () => {
  const app = await connectTestApp({
    ...WITH_AGENT,
    getDraft: nas => ({ away: { baseUrl: buildRemoteUrl(nas.httpsUrl), pin: nas.fingerprint } }),
  });
  app.nas.setScenario('http-unreachable');
  await pollAgent(app);
  expect(listAgentTraffic(app)).toEqual([]);
});

describe('SMART', () => {
  test('a disk that starts failing is unknown, and keeps its last result', async () => {
    const app = await connectTestApp(WITH_AGENT);
    await pollAgent(app);
    app.nas.setScenario('failed-disk');
    await pollAgent(app);
    expect(findByName(app.cache.smart, 'disk2')).toMatchObject({
      status: 'unknown',
      lastKnown: { status: 'passed' },
    });
    expect(app.nas.diskWakingQueries).toEqual([]);
  });

  test('the explicit read does not call a failing disk healthy', async () => {
    const app = await connectTestApp();
    app.nas.setScenario('failed-disk');
    await wakeDisksAndReadSmart(app.services, app.serverId);
    expect(findByName(app.cache.smart, 'disk1').status).toBe('passed');
    expect(findByName(app.cache.smart, 'disk2').status).toBe('unknown');
  });
});

describe('logs', () => {
  test('come from the agent, with stderr', async () => {
    const logs = await readLogs(await connectTestApp(WITH_AGENT), 'postgres');
    expect(logs.includesStderr).toBe(true);
    expect(logs.lines).toHaveLength(200);
  });

  test('come from the official API within 5 s when the agent hangs', async () => {
    const app = await connectTestApp(WITH_AGENT);
    app.device.network.onRequest = ({ method }) => app.nas.setScenario('hanging', method === 'GET');
    const startedAt = Date.now();
    expect(await readLogs(app, 'plex')).toMatchObject({ includesStderr: false });
    expect(Date.now() - startedAt).toBe(5000);
  });

  test('are null on API 4.25 without the agent', async () => {
    expect(await readLogs(await connectTestApp({ apiVersion: '4.25' }), 'plex')).toBeNull();
  });
});

test('a plain http agent on another host gets no token until it has answered without one', async () => {
  const getDraft = nas => ({ agent: { baseUrl: buildRemoteUrl(nas.httpUrl), pin: null } });
  const app = await connectTestApp({ ...WITH_AGENT, getDraft });
  await pollAgent(app);
  expect(app.cache.agent.status).toBe('unreachable');
  expect(JSON.stringify(app.nas.traffic)).not.toContain(AGENT_TOKEN);
});

test('an agent disk with another id is matched by its slot', async () => {
  const app = await connectTestApp(WITH_AGENT);
  findByName(app.nas.state.disks, 'disk1').serial = 'OTHER';
  await pollAgent(app);
  expect(findByName(app.cache.smart, 'disk1').status).toBe('passed');
});
