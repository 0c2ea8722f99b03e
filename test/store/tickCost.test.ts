import { findByName } from 'dev/nas';
import { checkServer } from 'src/monitoring/check';
import { addServer } from 'src/monitoring/servers';

import { watchServer } from '../networking/support/watchedServer';
import { createDraft, CREDENTIALS } from '../support/serverDraft';

async function measureTickBytes({ nas, device, runCheck }) {
  nas.state.fixedCpuPct += 1;
  const set = jest.spyOn(device.storage, 'set');
  await runCheck();
  return set.mock.calls.flat().join('').length;
}

async function watchSteadyServer(size) {
  const watched = await watchServer({ size });
  Object.assign(watched.nas.state, { fixedCpuPct: 20, fixedMemoryPct: 25, hasSteadyLoad: true });
  await watched.runCheck();
  return watched;
}

test('a read that changes nothing keeps the identity of every list', async () => {
  const { runCheck } = await watchServer();
  const before = await runCheck({ scope: 'full' });
  for (const scope of ['routine', 'full']) {
    const cache = await runCheck({ scope });
    for (const section of ['array', 'disks', 'containers', 'vms', 'temperatures']) {
      expect(cache[section]).toBe(before[section]);
    }
  }
});

test('a tick that changes one container replaces that record alone', async () => {
  const { nas, runCheck } = await watchServer();
  const before = await runCheck();
  findByName(nas.state.containers, 'sonarr').state = 'exited';
  const { containers } = await runCheck();
  expect(containers.filter(each => !before.containers.includes(each))).toMatchObject([
    { name: 'sonarr', state: 'exited' },
  ]);
});

test('a metrics-only tick writes no more with more containers, alerts and servers', async () => {
  const small = await watchSteadyServer('typical');
  await small.runCheck();

  const large = await watchSteadyServer('large');
  large.nas.state.containers.forEach(container => Object.assign(container, { state: 'exited' }));
  await large.runCheck();
  for (let serverIndex = 0; serverIndex < 3; serverIndex += 1) {
    const draft = createDraft(large.nas.httpUrl);
    const { id } = await addServer(large.services, draft, CREDENTIALS);
    await checkServer(large.services, id);
  }

  expect(large.getAlerts().length).toBeGreaterThan(0);
  expect(await measureTickBytes(large)).toBe(await measureTickBytes(small));
});
