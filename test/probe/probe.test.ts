import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ADMIN_KEY, AGENT_TOKEN, findByName } from 'dev/nas';

import { startTestNas } from '../support/standIn';

const REPORT_KEYS = 'server system array disks containers vms samples alerts problem'.split(' ');

const RECORD_FIELDS = {
  server:
    'id name baseUrl allowSelfSigned refreshSec osVersion status lastSeenAt sortOrder createdAt',
  system: 'serverId hostname osVersion cpuModel cores uptimeSec fetchedAt',
  array:
    'serverId state capacityUsedB capacityTotalB parityLastCheck parityErrors parityProgressPct fetchedAt',
  disks: 'serverId id name role sizeB usedB tempC status errors fetchedAt',
  containers: 'serverId id name image state autoStart cpuPct memB webUiUrl ports fetchedAt',
  vms: 'serverId id name state vcpus memB cpuPct disks nics fetchedAt',
  samples: 'serverId ts cpuPct memUsedB memTotalB netRxBps netTxBps diskReadBps diskWriteBps',
  alerts: 'id serverId kind severity title body targetId createdAt read notified',
};

let directory;
let statePath;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'belfry-probe-'));
  statePath = join(directory, 'state.json');
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Also asserts that the output holds no secret. */
async function runProbe(args, variables = {}) {
  const env = {
    ...process.env,
    UNRAID_API_KEY: ADMIN_KEY,
    UNRAID_AGENT_TOKEN: AGENT_TOKEN,
    ...variables,
  };
  const nodeArgs = ['--import', 'tsx', 'dev/probe/main.ts', ...args];
  const result = await new Promise(resolve => {
    execFile(process.execPath, nodeArgs, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
  expect(result.stdout + result.stderr).not.toMatch(new RegExp(`${ADMIN_KEY}|${AGENT_TOKEN}`));
  return { ...result, report: result.stdout ? JSON.parse(result.stdout) : null };
}

test('the report has every record with the field names of the data model', async () => {
  const nas = await startTestNas({ apiVersion: '4.25', scenarios: ['failed-disk'] });
  const { exitCode, report } = await runProbe([` ${new URL(nas.httpUrl).host}/Main?tab=1 `]);
  expect([exitCode, report.problem, report.server.baseUrl]).toEqual([0, null, nas.httpUrl]);
  expect(Object.keys(report)).toEqual(REPORT_KEYS);
  for (const [section, fields] of Object.entries(RECORD_FIELDS)) {
    const [record] = [report[section]].flat();
    expect(Object.keys(record)).toEqual(expect.arrayContaining(fields.split(' ')));
  }
  expect(report.samples).toMatchObject([{ netRxBps: null, diskReadBps: null }]);
});

test('each read includes network counters and links', async () => {
  const nas = await startTestNas();
  nas.state.hasSteadyLoad = true;
  const { report } = await runProbe([nas.httpUrl, '--reads', '2', '--every', '0.1']);
  const timestamps = report.samples.map(sample => sample.ts);
  expect(timestamps).toEqual([...timestamps].sort());
  expect(report.samples.map(sample => Math.round(sample.netRxBps / 1e6))).toEqual([2, 2]);
  expect(findByName(report.containers, 'nextcloud').webUiUrl).toBe('http://127.0.0.1:8090/');
});

test('--agent fills what the API does not report', async () => {
  const nas = await startTestNas({ apiVersion: '4.25', withAgent: true });
  const args = [nas.httpUrl, '--agent', nas.agentUrl, '--reads', '2', '--every', '0.1'];
  const { report } = await runProbe(args);
  const anyNumber = expect.any(Number);
  expect(findByName(report.vms, 'Ubuntu Server')).toMatchObject({ vcpus: 4, memB: 2 ** 33 });
  expect(findByName(report.disks, 'disk1').smartStatus).toBe('passed');
  expect(findByName(report.containers, 'plex').memB).toEqual(anyNumber);
  expect(report.samples.at(-1)).toMatchObject({ diskReadBps: anyNumber, netRxBps: anyNumber });
});

test('--away is read while the home address does not answer', async () => {
  const nas = await startTestNas({ apiVersion: '4.25', scenarios: ['http-unreachable'] });
  const { report } = await runProbe([nas.httpUrl, '--away', nas.httpsUrl, '--allow-self-signed']);
  const away = { pin: nas.fingerprint };
  expect(report.server).toMatchObject({ status: 'online', route: 'away', away });
});

describe('a self-signed certificate', () => {
  test('is refused without the flag, and http is not tried', async () => {
    const nas = await startTestNas();
    const { report } = await runProbe([new URL(nas.httpsUrl).host]);
    expect([report.problem.kind, report.server.baseUrl]).toEqual(['certificate', nas.httpsUrl]);
  });

  test('stays pinned in the state file', async () => {
    const nas = await startTestNas({ apiVersion: '4.25' });
    const args = [nas.httpsUrl, '--allow-self-signed', '--state', statePath];
    expect((await runProbe(args)).report.problem).toBeNull();
    nas.setScenario('changed-certificate');
    expect((await runProbe(args)).report.problem.kind).toBe('certificate');
  });
});

describe('--state', () => {
  test('remembers disks between runs, and holds no key', async () => {
    const nas = await startTestNas({ apiVersion: '4.25' });
    await runProbe([nas.httpUrl, '--state', statePath]);
    nas.setScenario('vanished-disk');
    const { report } = await runProbe([nas.httpUrl, '--state', statePath]);
    expect(report.alerts).toMatchObject([{ kind: 'disk_failure', targetId: 'disk3' }]);
    expect(readFileSync(statePath, 'utf8')).not.toContain(ADMIN_KEY);
  });

  test.each(['shopping list', '{"format":"2"}'])('leaves the file %j unchanged', async text => {
    const nas = await startTestNas();
    writeFileSync(statePath, text);
    const { exitCode, stderr } = await runProbe([nas.httpUrl, '--state', statePath]);
    expect([exitCode, readFileSync(statePath, 'utf8')]).toEqual([2, text]);
    expect(stderr).toContain(statePath);
  });
});

describe('a failure', () => {
  test('of the check prints the whole report and exits with 1', async () => {
    const nas = await startTestNas({ scenarios: ['revoked-key'] });
    const { exitCode, report } = await runProbe([nas.httpUrl]);
    expect([exitCode, Object.keys(report)]).toEqual([1, REPORT_KEYS]);
    expect(report.problem).toEqual({ kind: 'bad_key', message: expect.stringMatching(/key/) });
  });

  test('to parse the address is the problem of the report', async () => {
    const { exitCode, report } = await runProbe(['127.0.0.1:99999']);
    expect([exitCode, report.problem.message]).toEqual([2, expect.stringMatching(/port/)]);
  });

  test('to give a key sends nothing', async () => {
    const nas = await startTestNas();
    const { report } = await runProbe([nas.httpUrl], { UNRAID_API_KEY: '' });
    expect([report.problem.kind, nas.traffic]).toEqual(['bad_key', []]);
  });

  test('to parse an option names it', async () => {
    const nas = await startTestNas();
    const { exitCode, stderr } = await runProbe([nas.httpUrl, '--reads', '0']);
    expect([exitCode, stderr]).toEqual([2, expect.stringContaining('--reads')]);
  });
});
