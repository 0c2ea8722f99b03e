import { findByName, SCOPED_KEY } from 'dev/nas';
import { createShare } from 'dev/nas/state/createState';

import { API_VERSIONS, watchServer } from './support/watchedServer';

const NO_FIGURES = { chargePct: null, runtimeSec: null, loadPct: null };

async function connectToNas(options) {
  const { nas, runCheck, openConnection } = await watchServer(options);
  const cache = await runCheck();
  const connection = await openConnection();
  const readPart = (part, cached) => connection.readPart(part, { ...cache, ...cached }, {});
  return { nas, cache, connection, readPart };
}

describe.each(API_VERSIONS)('the UPS on API %s', apiVersion => {
  test('has its runtime in seconds', async () => {
    const { readPart } = await connectToNas({ apiVersion, scenarios: ['ups-on-battery'] });
    const { ups } = (await readPart('ups')).records;
    expect(ups).toMatchObject({ status: 'on_battery', chargePct: 64, runtimeSec: 1260 });
  });

  test('is null where there is none', async () => {
    const { readPart } = await connectToNas({ apiVersion });
    expect(await readPart('ups')).toEqual({ state: 'ok', records: { ups: null } });
  });

  test.each([
    [{ status: 'COMMLOST' }, { name: null, status: 'connection_lost' }],
    [
      { status: 'ONLINE', model: 'Basic' },
      { name: 'Basic', status: 'online' },
    ],
  ])('has no invented figure when it reports only %j', async (reported, expected) => {
    const { nas, readPart } = await connectToNas({ apiVersion });
    nas.state.ups = reported;
    expect((await readPart('ups')).records.ups).toEqual({ ...expected, ...NO_FIGURES });
  });
});

test('a load of 25% is real for a UPS that has reported its load before', async () => {
  const { nas, readPart } = await connectToNas({ scenarios: ['ups'] });
  const { records } = await readPart('ups');
  nas.state.ups.loadPct = 25;
  expect((await readPart('ups', records)).records.ups.loadPct).toBe(25);
});

test('a disk share has its free space in bytes', async () => {
  const { nas, readPart } = await connectToNas();
  Object.assign(findByName(nas.state.disks, 'disk1'), { fsSizeKB: 5000, fsUsedKB: 2000 });
  nas.state.shares = [createShare('disk1', '', 'disk1')];
  const { shares } = (await readPart('shares')).records;
  expect(shares).toEqual([{ name: 'disk1', comment: null, freeB: 3_000_000 }]);
});

test('forbidden shares replace no record', async () => {
  const { readPart } = await connectToNas({ apiKey: SCOPED_KEY });
  expect(await readPart('shares')).toEqual({ state: 'forbidden', records: {} });
});

test('an absent parity history is empty', async () => {
  const { readPart } = await connectToNas({ scenarios: ['no-parity-history'] });
  expect(await readPart('parityHistory')).toEqual({ state: 'ok', records: { parityHistory: [] } });
});

test('a failing disk does not pass its SMART check', async () => {
  const { connection, cache } = await connectToNas({ scenarios: ['failed-disk'] });
  const dataDisks = cache.disks.filter(disk => disk.role === 'data');
  const passed = await connection.readSmartPasses(dataDisks);
  expect(passed.map(disk => disk.name)).toEqual(['disk1', 'disk3', 'disk4', 'disk5']);
});

test.each([
  ['lo br0 docker0 eth0 veth12 shim-br0', ['eth0']],
  ['br0 br0.10 wg0 tailscale0', ['br0']],
  ['br0 bond0 eth0 br2 wlan0', ['bond0', 'br2', 'wlan0']],
])('of the interfaces %s, the counted ones are %j', async (names, expectedNames) => {
  const { nas, connection } = await connectToNas();
  nas.state.interfaces = names.split(' ').map(name => ({ ...nas.state.interfaces[0], name }));
  const counters = await connection.readNetworkCounters({});
  expect(counters.map(each => each.name)).toEqual(expectedNames);
});

describe('logs', () => {
  async function readLogs(fixedLogLines) {
    const { nas, connection } = await connectToNas();
    const container = Object.assign(findByName(nas.state.containers, 'plex'), { fixedLogLines });
    return connection.readLogs(container.id, {});
  }

  test('are the last 200 lines', async () => {
    const lines = Array.from({ length: 250 }, (_, index) => `line ${index}`);
    expect(await readLogs(lines)).toEqual(lines.slice(50));
  });

  test.each([
    ['lose their colours', '\u001b[33mWARN\u001b[0m slow', 'WARN slow'],
    ['keep a blank line blank', '', ''],
    ['keep markup', '<b>{{x}}</b> $t(x)', '<b>{{x}}</b> $t(x)'],
    ['show the last state of a progress bar', '10%\r55%\r100%\r', '100%'],
    ['keep text that only an escape code follows', 'done\r\u001b[0m', 'done'],
    ['truncate a megabyte', 'x'.repeat(1_000_000), `${'x'.repeat(4000)}…`],
  ])('%s', async (_name, line, expectedLine) => {
    expect(await readLogs([line])).toEqual([expectedLine]);
  });

  test('of an unknown container are an error, not an empty log', async () => {
    const { connection } = await connectToNas();
    const error = { problem: { kind: 'bad_reply' } };
    await expect(connection.readLogs('f'.repeat(64), {})).rejects.toMatchObject(error);
  });
});

describe('the usage subscription', () => {
  test('delivers each running container, also the one with escape codes in its id', async () => {
    const { cache, connection } = await connectToNas();
    const runningIds = cache.containers
      .filter(each => each.state === 'running')
      .map(({ id }) => id);
    const frames = [];
    await new Promise(resolve => {
      const unsubscribe = connection.subscribeToUsage({
        onFrame: frame => frames.push(frame) === runningIds.length && unsubscribe(),
        onEnd: resolve,
      });
    });
    expect(new Set(frames.map(frame => frame.containerId))).toEqual(new Set(runningIds));
  });

  test.each(['revoked-key', 'unreachable', 'redirect'])(
    'ends without a frame in the scenario %s',
    async scenario => {
      const { nas, connection } = await connectToNas();
      nas.setScenario(scenario);
      const onFrame = jest.fn();
      await new Promise(onEnd => connection.subscribeToUsage({ onFrame, onEnd }));
      expect(onFrame).not.toHaveBeenCalled();
    },
  );
});
