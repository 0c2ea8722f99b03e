import type { TFunction } from 'i18next';

import type { Plot, PlotPoint } from 'src/types/presentation';

export interface ChartContent {
  plot: Plot;
  /** From top to bottom. */
  scaleLabels: string[];
  startLabel: string;
  endLabel: string;
  seriesLabel: string;
  dashedSeriesLabel: string;
  spokenSummary: string;
}

export function listPlotValues(points: PlotPoint[]): number[] {
  return points.flatMap(point => point.value ?? []);
}

export function buildScaleLabels({ min, max }: Plot, format: (value: number) => string): string[] {
  return [max, (min + max) / 2, min].map(value => format(value));
}

/** `values` has at least one item. */
export function summarizeSeries(
  t: TFunction,
  label: string,
  values: number[],
  format: (value: number) => string,
): string {
  return t('chart.summary', {
    label,
    latest: format(values.at(-1) ?? NaN),
    lowest: format(Math.min(...values)),
    highest: format(Math.max(...values)),
  });
}
