import { listPlotValues } from 'src/components/common/Chart/viewModel';
import { MAX_SAMPLE_COUNT } from 'src/monitoring/samples';
import type { Plot, PlotPoint } from 'src/types/presentation';
import type { MetricSample } from 'src/types/records';
import { hasElapsed, SECOND_MS } from 'src/utils/time';

/** Allows for a slow reply. A longer gap between samples means that polling was paused. */
const MAX_SAMPLE_DELAY_MS = 20 * SECOND_MS;

export type SampleReader = (sample: MetricSample) => number | null;

export interface SampleSource {
  samples: MetricSample[];
  refreshSec: number;
  /** The plot's width in samples. */
  slotCount?: number;
}

/** One slot a sample, with the newest in the last slot. */
function buildSeries(source: SampleSource, readValue: SampleReader): PlotPoint[] {
  const { samples, refreshSec, slotCount = MAX_SAMPLE_COUNT } = source;
  const maxGapMs = refreshSec * SECOND_MS + MAX_SAMPLE_DELAY_MS;
  return samples.flatMap((sample, index) => {
    const x = (slotCount - samples.length + index) / (slotCount - 1);
    const point = { x, value: readValue(sample) };
    const previous = samples[index - 1];
    return previous && hasElapsed(maxGapMs, previous.ts, sample.ts)
      ? [{ x, value: null }, point]
      : point;
  });
}

export function buildPercentPlot(source: SampleSource, readValue: SampleReader): Plot {
  return {
    series: buildSeries(source, readValue),
    min: 0,
    max: 100,
    revision: source.samples.at(-1)?.ts,
  };
}

/** The smallest of 1, 2, 4, 6 and 8 times a power of ten that is at least `value`. */
function roundUpScale(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([1, 2, 4, 6, 8].find(step => step * magnitude >= value) ?? 10);
}

export function buildRatePlot(source: SampleSource, readIn: SampleReader, readOut: SampleReader) {
  const series = buildSeries(source, readIn);
  const dashedSeries = buildSeries(source, readOut);
  const max = roundUpScale(Math.max(1000, ...listPlotValues([...series, ...dashedSeries])));
  return { series, dashedSeries, min: 0, max, revision: source.samples.at(-1)?.ts } satisfies Plot;
}
