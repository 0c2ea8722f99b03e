import { findByName } from 'dev/nas';
import { createAppStore } from 'src/store/createAppStore';
import { getSlice } from 'src/store/slices';

import { watchServer } from './support/watchedServer';

let watched;
let before;

beforeEach(async () => {
  watched = await watchServer();
  before = await watched.runCheck();
});

describe.each([
  ['truncated-reply', 'bad_reply'],
  ['html-reply', 'bad_reply'],
  ['wrong-shape', 'bad_reply'],
  ['endless-reply', 'too_large'],
])('the scenario %s', (scenario, expectedKind) => {
  beforeEach(() => watched.nas.setScenario(scenario));

  test(`gives ${expectedKind} and changes no record`, async () => {
    const cache = await watched.runCheck();
    expect(cache.connection.problem).toEqual({ kind: expectedKind });
    expect({ ...cache, connection: null }).toEqual({ ...before, connection: null });
  });

  test('ends without an alert', async () => {
    await watched.runCheck();
    watched.nas.setScenario(scenario, false);
    expect((await watched.runCheck()).connection.status).toBe('online');
    expect(watched.getAlerts()).toEqual([]);
  });
});

test('a read is limited to 15 s and 8 MB', async () => {
  const request = jest.spyOn(watched.device.network, 'request');
  await watched.runCheck();
  expect(request.mock.calls).toMatchObject([[{ timeoutMs: 15_000, maxBytes: 8_000_000 }]]);
});

test('a reply that is slower than the deadline is a timeout', async () => {
  watched.nas.setScenario('hanging');
  const deadlineMs = watched.device.clock.getElapsedMs() + 50;
  const { connection } = await watched.runCheck({ afterMs: 0, deadlineMs });
  expect(connection.problem).toEqual({ kind: 'timeout' });
});

test('unknown enum values are unknown states and raise no alert', async () => {
  watched.nas.setScenario('unknown-enums');
  const { array, disks, containers, vms } = await watched.runCheck();
  const { status } = findByName(disks, 'disk1');
  const states = [array.state, array.parityStatus, status, containers[0].state, vms[0].state];
  expect(states).toEqual(Array(5).fill('unknown'));
  expect(watched.getAlerts()).toEqual([]);
});

test('an invalid field is null, and its record is kept', async () => {
  watched.editReplies(data => Object.assign(data.array.disks[0], { temp: 'hot' }));
  const { disks } = await watched.runCheck();
  expect(findByName(disks, 'disk1')).toEqual({ ...findByName(before.disks, 'disk1'), tempC: null });
});

test('an invalid container or VM is dropped, and the others are kept', async () => {
  watched.editReplies(data => {
    data.docker.containers[0].names = null;
    data.vms.domains[0] = 7;
  });
  const { containers, vms } = await watched.runCheck();
  expect([containers, vms]).toEqual([before.containers.slice(1), before.vms.slice(1)]);
});

test('a list with only invalid records has failed, and is not empty', async () => {
  watched.editReplies(data => {
    data.docker.containers.fill({ unexpected: true });
    data.vms.domains.fill(null);
  });
  expect(await watched.runCheck()).toMatchObject({
    containers: before.containers,
    vms: before.vms,
    parts: { containers: { state: 'failed' }, vms: { state: 'failed' } },
  });
});

test.each([
  ['disk1', array => array.disks[0]],
  ['flash', array => array.boot],
])('an invalid record of %s is not a missing disk', async (name, selectRecord) => {
  watched.editReplies(data => Object.assign(selectRecord(data.array), { name: null }));
  const { array, disks } = await watched.runCheck();
  expect([findByName(disks, name).status, array.state]).toEqual(['unknown', 'started']);
  expect(watched.getAlerts()).toEqual([]);
});

test.each([
  ['boot device', { boot: null }],
  ['device at all', { parities: [], disks: [], caches: [], boot: null }],
])('a reply with no %s raises no alert', async (_name, lists) => {
  watched.editReplies(data => Object.assign(data.array ?? {}, lists));
  const { disks } = await watched.runCheck();
  expect([findByName(disks, 'flash').status, watched.getAlerts()]).toEqual(['unknown', []]);
});

test('an invalid boot record does not hide a missing data disk', async () => {
  watched.nas.setScenario('vanished-disk');
  watched.editReplies(data => Object.assign(data.array.boot, { name: null }));
  const { disks } = await watched.runCheck();
  expect(findByName(disks, 'disk3').status).toBe('missing');
});

describe('hostile text', () => {
  beforeEach(() => watched.nas.setScenario('hostile-text'));

  test('stays text, without its direction marks', async () => {
    const { containers } = await watched.runCheck({ scope: 'full' });
    expect(containers.slice(before.containers.length).map(each => each.name)).toEqual([
      '<b>bold</b><img src=x onerror=alert(1)>',
      '"double" \'single\' `back` \\ &amp;',
      '{{x}}',
      '$t(x)',
      '__proto__',
      'constructor',
      'right-to-left',
    ]);
  });

  test('is the same after a relaunch', async () => {
    const { containers, vms, disks } = await watched.runCheck({ scope: 'full' });
    const { cache } = getSlice(createAppStore(watched.device.storage), watched.server.id);
    expect(cache).toMatchObject({ containers, vms, disks });
  });

  test('of a megabyte is truncated', async () => {
    watched.nas.state.vms[0].name = 'x'.repeat(1_000_000);
    expect((await watched.runCheck()).vms[0].name).toBe(`${'x'.repeat(500)}…`);
  });
});
