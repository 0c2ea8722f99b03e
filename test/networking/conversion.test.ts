import { findByName } from 'dev/nas';
import { forgetDisk } from 'src/store/slices';

import { API_VERSIONS, watchServer } from './support/watchedServer';

describe.each(API_VERSIONS)('on API %s', apiVersion => {
  let watched;
  let nas;
  let runCheck;

  beforeEach(async () => {
    watched = await watchServer({ apiVersion });
    ({ nas, runCheck } = watched);
  });

  test('a disk size is KiB and its usage kB', async () => {
    Object.assign(findByName(nas.state.disks, 'disk3'), { sizeKiB: 7814026532, fsUsedKB: 2e9 });
    const { disks } = await runCheck();
    expect(findByName(disks, 'disk3')).toMatchObject({ sizeB: 8_001_563_168_768, usedB: 2e12 });
  });

  test('used memory excludes the page cache', async () => {
    Object.assign(nas.state, { fixedMemoryPct: 25, memoryTotalB: 64e9 });
    const { samples } = await runCheck();
    expect(samples).toMatchObject([{ memUsedB: 16e9, memTotalB: 64e9 }]);
  });

  test('uptime is measured on the clock of the server', async () => {
    nas.state.bootedAt = Date.now() - 3_600_000;
    watched.device.clock.setWallTime(0);
    const { system } = await runCheck();
    expect(Math.floor(system.uptimeSec / 60)).toBe(60);
  });

  test('a disk that spins down is on standby, with no temperature', async () => {
    await runCheck();
    nas.setScenario('sleeping-disks');
    const { disks } = await runCheck();
    expect(findByName(disks, 'disk4')).toMatchObject({ status: 'standby', tempC: null });
  });

  test('the second disk of a pool is healthy, and the pool counts once', async () => {
    const { array, disks } = await runCheck();
    expect(findByName(disks, 'cache2')).toMatchObject({ status: 'ok', usedB: null });
    expect(array.volumes.map(volume => volume.name)).toEqual(['array', 'cache']);
  });

  test('a server with only a pool has the storage of that pool', async () => {
    nas.setScenario('pool-only');
    Object.assign(findByName(nas.state.disks, 'cache'), { fsSizeKB: 1e9, fsUsedKB: 4e8 });
    const { array } = await runCheck();
    expect(array).toMatchObject({ state: 'started', capacityUsedB: 4e11, capacityTotalB: 1e12 });
  });

  test('a disabled disk has failed and degrades the array', async () => {
    nas.setScenario('failed-disk');
    const { array, disks } = await runCheck();
    expect(findByName(disks, 'disk2')).toMatchObject({ status: 'failed', errors: 1024 });
    expect(array).toMatchObject({ state: 'degraded', unidentifiedMissingCount: 0 });
  });

  test('a disk that leaves the list is missing and degrades the array', async () => {
    await runCheck();
    nas.setScenario('vanished-disk');
    const { array, disks } = await runCheck();
    expect(findByName(disks, 'disk3')).toMatchObject({ status: 'missing', tempC: null });
    expect(array).toMatchObject({ state: 'degraded', unidentifiedMissingCount: 0 });
  });

  test('a disk that was missing before the first check degrades the array', async () => {
    nas.setScenario('vanished-disk');
    const { array } = await runCheck();
    expect(array).toMatchObject({ state: 'degraded', unidentifiedMissingCount: 1 });
  });

  test('a disk removed on purpose can be forgotten', async () => {
    await runCheck();
    nas.state.disks = nas.state.disks.filter(disk => disk.name !== 'disk5');
    await runCheck();
    forgetDisk(watched.services.store, watched.server.id, 'disk5');
    const { array, disks } = await runCheck();
    expect(disks.map(disk => disk.name)).not.toContain('disk5');
    expect(array.state).toBe('started');
  });

  test('an empty second parity slot is healthy', async () => {
    const { array } = await runCheck();
    expect(array).toMatchObject({ state: 'started', unidentifiedMissingCount: 0 });
  });

  test('a stopped array has unknown capacity', async () => {
    await runCheck();
    nas.setScenario('array-stopped');
    const { array } = await runCheck();
    expect(array).toMatchObject({ state: 'stopped', capacityUsedB: null, capacityTotalB: null });
  });

  test('a paused parity check has its percentage and the real error count', async () => {
    await runCheck();
    nas.setScenario('parity-paused');
    const { array } = await runCheck();
    expect(array).toMatchObject({ parityStatus: 'paused', parityProgressPct: 37, parityErrors: 3 });
  });

  test('restarting, created and paused containers are not exited', async () => {
    nas.setScenario('crash-loop');
    findByName(nas.state.containers, 'plex').state = 'paused';
    const { containers } = await runCheck();
    const states = ['radarr', 'jellyfin', 'plex'].map(name => findByName(containers, name).state);
    expect(states).toEqual(['restarting', 'created', 'paused']);
  });

  test('a recreated container is the same record with the new id', async () => {
    const before = await runCheck();
    findByName(nas.state.containers, 'plex').id = 'f'.repeat(64);
    const { containers } = await runCheck({ scope: 'ids' });
    expect(containers).toEqual(
      before.containers.map(each =>
        each.name === 'plex' ? { ...each, id: 'f'.repeat(64) } : each,
      ),
    );
  });

  test('links use the published port or the own IP, and only http or https', async () => {
    const { containers } = await runCheck({ scope: 'containers' });
    expect(Object.fromEntries(containers.map(each => [each.name, each.webUiUrl]))).toMatchObject({
      nextcloud: 'http://127.0.0.1:8090/',
      pihole: 'http://192.0.2.53/admin',
      plex: 'http://127.0.0.1:32400/web',
      vaultwarden: 'https://vault.example.com/',
      qbittorrent: null,
      heimdall: null,
      duplicati: null,
    });
  });

  test('each port is listed once', async () => {
    const { containers } = await runCheck({ scope: 'containers' });
    expect(findByName(containers, 'syncthing').ports).toEqual(['8384:8384/tcp', '21027:21027/udp']);
  });

  test('a list that fails keeps its records and their age', async () => {
    const before = await runCheck();
    nas.setScenario('docker-error');
    const { containers, parts } = await runCheck();
    expect(containers).toBe(before.containers);
    expect(parts.containers).toEqual({ ...before.parts.containers, state: 'failed' });
  });

  test('Docker and the VM service are off while the rest is read', async () => {
    await runCheck();
    nas.setScenario('docker-off');
    nas.setScenario('vms-off');
    expect(await runCheck()).toMatchObject({
      connection: { status: 'online' },
      parts: { containers: { state: 'off' }, vms: { state: 'off' }, array: { state: 'ok' } },
    });
  });
});
