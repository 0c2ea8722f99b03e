import { clearAllAlerts } from 'src/store/alerts';
import { updateAlertRule } from 'src/store/settings';
import { forgetDisk } from 'src/store/slices';
import { MINUTE_MS } from 'src/utils/time';

import { connectTestApp, createTestApp } from './support/testApp';

function fillDisk(disk, percent) {
  disk.fsUsedKB = Math.floor((disk.fsSizeKB * percent) / 100);
}

describe('disk failure', () => {
  test('a first read reports a failed disk, and no stopped container or VM', async () => {
    const app = await createTestApp();
    app.nas.setScenario('failed-disk');
    await app.pollServer(3);
    expect(app.describeAlerts()).toEqual(['critical disk_failed disk2']);
  });

  test('a disk that drops out of the list is reported once, by name', async () => {
    const app = await connectTestApp();
    app.nas.setScenario('vanished-disk');
    await app.pollServer(2);
    await app.checkInBackground();
    expect(app.describeAlerts()).toEqual(['critical disk_missing disk3']);
  });

  test('a disk that vanished before the first read is reported from the counters', async () => {
    const app = await createTestApp();
    app.nas.setScenario('vanished-disk');
    await app.pollServer(2);
    expect(app.describeAlerts()).toEqual(['critical unidentified_disk_missing']);
  });

  test('"Clear all", an outage and a restart do not repeat an alert', async () => {
    const app = await connectTestApp();
    app.nas.setScenario('failed-disk');
    await app.pollServer();
    clearAllAlerts(app.store);
    app.nas.setScenario('unreachable');
    await app.pollServer();
    app.nas.setScenario('unreachable', false);
    await app.checkInBackground();
    expect(app.alerts).toEqual([]);
    expect(app.delivered).toHaveLength(1);
  });

  test('a forgotten disk alerts again when it returns and vanishes', async () => {
    const app = await connectTestApp();
    app.getDisk('cache2').isPresent = false;
    await app.pollServer();
    forgetDisk(app.store, app.serverId, 'cache2');
    for (const isPresent of [false, true, false]) {
      app.getDisk('cache2').isPresent = isPresent;
      await app.pollServer();
    }
    expect(app.describeAlerts()).toEqual(Array(2).fill('critical disk_missing cache2'));
  });
});

describe('temperature', () => {
  test.each([
    ['an HDD at its limit is not hot', 'disk1', [50, 50, 50], [0, 0, 0]],
    ['an HDD over its limit fires at the second read', 'disk1', [53, 53, 53], [0, 1, 1]],
    ['an SSD has its own limit', 'cache', [65, 65, 66, 66], [0, 0, 0, 1]],
    ['a cool read ends the streak', 'disk1', [53, 40, 53], [0, 0, 0]],
    ['a cleared condition fires again', 'disk1', [53, 53, 40, 53, 53], [0, 1, 1, 1, 2]],
    ['an unknown read does not fire', 'disk1', [53, null, 53], [0, 0, 1]],
    ['an unknown read does not clear', 'disk1', [53, 53, null, 53, 53], [0, 1, 1, 1, 1]],
  ])('%s', async (_title, diskName, temperatures, expectedCounts) => {
    const app = await createTestApp();
    for (const [index, tempC] of temperatures.entries()) {
      app.getDisk(diskName).tempC = tempC;
      await app.pollServer();
      expect(app.describeAlerts()).toEqual(
        Array(expectedCounts[index]).fill(`critical disk_hot ${diskName}`),
      );
    }
  });

  test("the server's own limit applies", async () => {
    const app = await createTestApp();
    updateAlertRule(app.store, app.serverId, { hddTempMaxC: 44 });
    app.getDisk('disk1').tempC = 45;
    await app.pollServer(2);
    expect(app.alerts).toMatchObject([{ kind: 'high_temp', event: { value: 45, limit: 44 } }]);
  });
});

describe('resources', () => {
  test.each([
    ['fixedCpuPct', 'warning cpu_high cpu'],
    ['fixedMemoryPct', 'warning memory_high ram'],
  ])('%s over 90 fires at the third read, across processes', async (field, expected) => {
    const app = await createTestApp();
    app.nas.state[field] = 91;
    await app.checkInBackground();
    await app.checkInBackground();
    expect(app.alerts).toEqual([]);
    await app.checkInBackground();
    expect(app.describeAlerts()).toEqual([expected]);
  });

  test('the storage limit applies to each pool and to the array, at once', async () => {
    const app = await createTestApp();
    fillDisk(app.getDisk('cache'), 91);
    fillDisk(app.getDisk('disk1'), 99);
    await app.pollServer();
    app.nas.state.disks.filter(disk => disk.type === 'DATA').forEach(disk => fillDisk(disk, 91));
    await app.pollServer(1, MINUTE_MS);
    expect(app.describeAlerts()).toEqual(['warning pool_full cache', 'warning array_full array']);
  });

  test('an unmounted pool does not clear its condition', async () => {
    const app = await createTestApp();
    fillDisk(app.getDisk('cache'), 91);
    for (const isStopped of [false, true, false]) {
      app.nas.setScenario('array-stopped', isStopped);
      await app.pollServer(1, MINUTE_MS);
    }
    expect(app.alerts.filter(alert => alert.kind === 'resource')).toHaveLength(1);
  });
});

test.each([
  ['diskFailure', 'failed-disk'],
  ['tempEnabled', 'hot-disk'],
  ['resourceEnabled', 'high-cpu'],
  ['containerChange', 'crash-loop'],
  ['vmChange', 'paused-vm'],
  ['serverNotices', 'server-warning'],
])('%s switched off suppresses %s', async (switchName, scenario) => {
  const app = await connectTestApp();
  updateAlertRule(app.store, app.serverId, { [switchName]: false });
  app.nas.setScenario(scenario);
  await app.pollServer(3, MINUTE_MS);
  expect(app.alerts).toEqual([]);
});
