import {
  buildScaleLabels,
  type ChartContent,
  listPlotValues,
  summarizeSeries,
} from 'src/components/common/Chart/viewModel';
import type { Localizer } from 'src/i18n/localization';
import { formatKnown, joinSpoken } from 'src/i18n/phrases';
import { isAgentUsable } from 'src/store/agent';
import type { Tile } from 'src/types/presentation';

import { buildRatePlot } from '../Dashboard/samplePlot';
import {
  buildNetworkTile,
  type DashboardSource,
  getSampleSource,
} from '../Dashboard/tilesViewModel';

export function hasNetworkSource(source: DashboardSource): boolean {
  return !!source.cache.capabilities?.networkCounters || isAgentUsable(source);
}

export function buildNetworkView(localizer: Localizer, source: DashboardSource, now: number) {
  const { t, format } = localizer;
  const { samples } = source.cache;
  const [first] = samples;
  const latest = samples.at(-1);
  const plot = buildRatePlot(
    { ...getSampleSource(source), slotCount: samples.length },
    sample => sample.netRxBps,
    sample => sample.netTxBps,
  );
  const inRates = listPlotValues(plot.series);
  const outRates = listPlotValues(plot.dashedSeries);

  const { placeholder } = buildNetworkTile(localizer, source);
  const buildTile = (icon: Tile['icon'], label: string, rate: number | null | undefined): Tile => ({
    icon,
    tone: 'cyan',
    label,
    value: formatKnown(rate, format.rate),
    placeholder,
  });
  const findPeak = (rates: number[]) => (rates.length > 0 ? Math.max(...rates) : null);
  const tiles = [
    buildTile('south', t('network.currentIn'), latest?.netRxBps),
    buildTile('north', t('network.currentOut'), latest?.netTxBps),
    buildTile('vertical-align-bottom', t('network.peakIn'), findPeak(inRates)),
    buildTile('vertical-align-top', t('network.peakOut'), findPeak(outRates)),
  ];

  if (!first || !latest || inRates.length < 2) {
    return { tiles, chart: null };
  }
  const chart: ChartContent = {
    plot,
    scaleLabels: buildScaleLabels(plot, format.rate),
    startLabel: format.time(first.ts, now),
    endLabel: format.time(latest.ts, now),
    seriesLabel: t('dashboard.networkIn'),
    dashedSeriesLabel: t('dashboard.networkOut'),
    spokenSummary: joinSpoken([
      summarizeSeries(t, t('dashboard.networkIn'), inRates, format.rate),
      summarizeSeries(t, t('dashboard.networkOut'), outRates, format.rate),
    ]),
  };
  return { tiles, chart };
}
