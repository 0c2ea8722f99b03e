import { buildContainerHero } from 'src/components/screens/ContainerDetail/viewModel';
import {
  buildContainerButtons,
  buildContainerCard,
} from 'src/components/screens/Containers/viewModel';
import { buildVmButtons, selectVmResources } from 'src/components/screens/Vms/viewModel';
import type { ServerAction } from 'src/types/actions';
import type { Container, VmState } from 'src/types/records';

import { CONTAINER, createSlice, loadEnglish } from './support/serverRecords';

const CONTEXT = {
  usage: { name: 'plex', cpuPct: 3, memB: 1024 },
  isUsageExpected: true,
  canResume: true,
};
const EXITED_CONTAINER: Container = { ...CONTAINER, state: 'exited', exitCode: 0 };
const RESTART: ServerAction = { target: 'container', name: 'plex', verb: 'restart' };

test('a poll in the middle of a restart changes neither the chip nor the buttons', async () => {
  const localizer = await loadEnglish();
  const card = buildContainerCard(localizer, EXITED_CONTAINER, CONTEXT, RESTART);
  const buttons = buildContainerButtons(localizer.t, EXITED_CONTAINER, CONTEXT, RESTART);
  expect(card.state.label).toBe('Restarting');
  expect(buttons.map(button => button.label)).toEqual(['Stop', 'Restart']);
});

test('a stopped container does not show its last usage', async () => {
  const card = buildContainerCard(await loadEnglish(), EXITED_CONTAINER, CONTEXT, null);
  expect(card.figures).toEqual([]);
});

test.each([
  [0, false],
  [143, false],
  [1, true],
])('exit code %d gives a hero with isAlarm %s', async (exitCode, expected) => {
  const { t } = await loadEnglish();
  expect(buildContainerHero(t, { ...EXITED_CONTAINER, exitCode }, null).isAlarm).toBe(expected);
});

test.each<[VmState, string[]]>([
  ['shutoff', ['Start']],
  ['running', ['Pause', 'Stop']],
  ['paused', ['Resume', 'Stop']],
  ['crashed', []],
])('a %s VM offers %j', async (state, expectedLabels) => {
  const { t } = await loadEnglish();
  const buttons = buildVmButtons(t, { id: 'id', name: 'Lab', state }, null);
  expect(buttons.map(button => button.label)).toEqual(expectedLabels);
});

test('a shut off VM does not show the load that the agent still has cached', () => {
  const { cache } = createSlice({
    vmResources: [
      {
        name: 'Lab',
        vcpus: 2,
        memB: 4096,
        assignedMemB: 4096,
        cpuPct: 9,
        disks: null,
        netRxB: 1,
        netTxB: 1,
      },
    ],
  });
  expect(selectVmResources(cache, { id: 'id', name: 'Lab', state: 'shutoff' })).toMatchObject({
    vcpus: 2,
    cpuPct: null,
    assignedMemB: null,
    netRxB: null,
  });
});
