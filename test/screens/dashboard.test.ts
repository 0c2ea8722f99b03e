import { buildPercentPlot } from 'src/components/screens/Dashboard/samplePlot';
import { buildMemoryTile, buildUpsTile } from 'src/components/screens/Dashboard/tilesViewModel';
import { buildArrayHero } from 'src/components/screens/Dashboard/viewModel';
import { buildNetworkView } from 'src/components/screens/Network/viewModel';
import { EMPTY_CACHE, type PartState } from 'src/types/cache';
import type { Problem } from 'src/types/problem';
import { HOUR_MS, MINUTE_MS } from 'src/utils/time';

import { ARRAY, createSlice, loadEnglish, SAMPLE } from './support/serverRecords';

test('a sparkline has a gap where polling was paused', () => {
  const samples = [0, 5000, HOUR_MS].map(ts => ({ ...SAMPLE, ts }));
  const { series } = buildPercentPlot({ samples, refreshSec: 5 }, sample => sample.cpuPct);
  expect(series.map(point => point.value)).toEqual([20, 20, null, 20]);
});

test('an unreported figure does not fall back to an earlier sample', async () => {
  const samples = [{ ...SAMPLE, memUsedB: 1024, memTotalB: 2048 }, SAMPLE];
  expect(buildMemoryTile(await loadEnglish(), createSlice({ samples })).value).toBeNull();
});

test('an overdue network rate leaves only the peaks', async () => {
  const samples = [{ ...SAMPLE, netRxBps: 3e6, netTxBps: 0 }, SAMPLE];
  const { tiles } = buildNetworkView(await loadEnglish(), createSlice({ samples }), 0);
  expect(tiles.map(tile => tile.value)).toEqual([null, null, '3\u00a0MB/s', '0\u00a0B/s']);
});

test('a missing disk that was never seen turns the hero to alarm', async () => {
  const { cache } = createSlice({ array: { ...ARRAY, unidentifiedMissingCount: 1 } });
  expect(buildArrayHero(await loadEnglish(), cache)).toMatchObject({
    isAlarm: true,
    lines: expect.arrayContaining(['An array disk is missing']),
  });
});

test.each<[string, PartState, number, Problem | null, string | null]>([
  ['recent', 'ok', MINUTE_MS, null, '97%'],
  ['as old as the offline banner says', 'ok', MINUTE_MS, { kind: 'timeout' }, '97%'],
  ['older than the live figures', 'ok', HOUR_MS, null, null],
  ['older than the offline banner says', 'ok', HOUR_MS, { kind: 'timeout' }, null],
  ['followed by a failed one', 'failed', MINUTE_MS, null, null],
])(
  'the UPS charge of a reading that is %s',
  async (_title, state, lastSeenAt, problem, expected) => {
    const slice = createSlice({
      ups: { name: 'UPS', status: 'online', chargePct: 97, runtimeSec: 600, loadPct: 18 },
      parts: { ...EMPTY_CACHE.parts, ups: { state, fetchedAt: 0 } },
      connection: { ...EMPTY_CACHE.connection, lastSeenAt, problem },
    });
    expect(buildUpsTile(await loadEnglish(), slice)?.value).toBe(expected);
  },
);
