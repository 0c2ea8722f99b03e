import { buildSmartTile } from 'src/components/screens/DiskDetail/smartViewModel';
import { buildTemperatureChart } from 'src/components/screens/DiskDetail/viewModel';
import {
  buildParityButtons,
  buildParityCard,
} from 'src/components/screens/Storage/parityViewModel';
import { buildDiskCard } from 'src/components/screens/Storage/viewModel';
import type { ArrayState } from 'src/types/records';
import { DEFAULT_ALERT_RULE } from 'src/types/settings';
import { DAY_MS } from 'src/utils/time';

import { ARRAY, loadEnglish, PARITY_DISK } from './support/serverRecords';

const CHECKING_ARRAY: ArrayState = {
  ...ARRAY,
  parityStatus: 'running',
  parityProgressPct: 50,
  paritySpeedBps: 1e8,
};

test('time left is the unchecked part of the parity disk at the current speed', async () => {
  const { figures } = buildParityCard(await loadEnglish(), CHECKING_ARRAY, [PARITY_DISK]);
  expect(figures.at(-1)?.value).toMatch(/^About 10\sh 0\smin$/);
});

test('a paused check shows no speed or time left', async () => {
  const array: ArrayState = { ...CHECKING_ARRAY, parityStatus: 'paused' };
  const { figures } = buildParityCard(await loadEnglish(), array, [PARITY_DISK]);
  expect(figures.map(figure => figure.label)).toEqual(['Errors']);
});

test('a completed check with errors is amber', async () => {
  const card = buildParityCard(await loadEnglish(), { ...ARRAY, parityErrors: 12 }, [PARITY_DISK]);
  expect(card.status).toEqual({ label: 'Completed', tone: 'amber' });
});

test.each<[string, ArrayState]>([
  ['a rebuild', { ...CHECKING_ARRAY, parityOperation: 'rebuild' }],
  [
    'an unnamed operation on a degraded array',
    { ...CHECKING_ARRAY, parityOperation: null, state: 'degraded' },
  ],
  ['a degraded array', { ...ARRAY, state: 'degraded' }],
  ['a stopped array', { ...ARRAY, state: 'stopped' }],
])('%s has no parity action', async (_title, array) => {
  const { t } = await loadEnglish();
  expect(buildParityButtons(t, array, [PARITY_DISK], true)).toEqual([]);
});

test.each([
  [true, 'Too hot'],
  [false, 'OK'],
])('53 °C with isRotational %s reads "%s"', async (isRotational, expectedLabel) => {
  const disk = { ...PARITY_DISK, tempC: 53, isRotational };
  const card = buildDiskCard(await loadEnglish(), disk, DEFAULT_ALERT_RULE);
  expect(card.state.label).toBe(expectedLabel);
});

test('the temperature chart has a gap where the disk slept', async () => {
  const chart = buildTemperatureChart(
    await loadEnglish(),
    [
      [0, 35],
      [DAY_MS, 36],
    ],
    50,
    DAY_MS,
  );
  expect(chart?.plot.series.map(point => point.value)).toEqual([35, null, 36]);
});

test('an unknown SMART status is not shown as the earlier pass', async () => {
  const tile = buildSmartTile(
    await loadEnglish(),
    {
      name: 'parity',
      diskId: PARITY_DISK.id,
      status: 'unknown',
      lastKnown: {
        status: 'passed',
        readAt: 0,
        powerOnHours: null,
        powerCycleCount: null,
        attributes: [],
      },
    },
    0,
  );
  expect(tile).toMatchObject({ value: 'Unknown', tone: 'amber' });
});
