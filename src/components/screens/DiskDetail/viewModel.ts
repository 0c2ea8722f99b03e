import type { HeroContent } from 'src/components/common';
import {
  buildScaleLabels,
  type ChartContent,
  summarizeSeries,
} from 'src/components/common/Chart/viewModel';
import type { Localizer } from 'src/i18n/localization';
import { describeFigure, formatKnown } from 'src/i18n/phrases';
import type { TemperatureHistory } from 'src/types/cache';
import type { Fact, Plot, Tile } from 'src/types/presentation';
import type { Disk } from 'src/types/records';
import type { AlertRule } from 'src/types/settings';
import { getTemperatureLimit, isDiskHot } from 'src/utils/health';
import { HOUR_MS } from 'src/utils/time';

import { describeDiskState, describeTemperature, getUsageLabel } from '../Storage/viewModel';

/** Background checks are 15 minutes or more apart. A longer gap is standby or paused polling. */
const MAX_POINT_GAP_MS = HOUR_MS;
const SCALE_STEP_C = 10;

type Points = TemperatureHistory['points'];

function describeLimit({ t, format }: Localizer, limitC: number): string {
  return describeFigure(t, { label: t('chart.limit'), value: format.temperature(limitC) });
}

export function buildDiskHero(localizer: Localizer, disk: Disk, rule: AlertRule): HeroContent {
  const { t } = localizer;
  if (disk.status === 'failed' || disk.status === 'missing') {
    return {
      isAlarm: true,
      eyebrow: t(`diskRole.${disk.role}`),
      chip: describeTemperature(localizer, disk) ?? undefined,
      figure: t(`diskStatus.${disk.status}`),
      lines: [t(`alertBody.disk_${disk.status}`)],
    };
  }
  return {
    isAlarm: isDiskHot(disk, rule),
    eyebrow: t('disk.temperature'),
    chip: describeDiskState(t, disk, rule).label,
    figure: describeTemperature(localizer, disk) ?? t('common.notReported'),
    lines: [describeLimit(localizer, getTemperatureLimit(disk, rule))],
  };
}

/** The stored history is sparse, so the latest reading is added to it. */
export function appendLatestReading(
  points: Points,
  { tempC }: Disk,
  fetchedAt: number | null,
): Points {
  const lastAt = points.at(-1)?.[0] ?? -Infinity;
  return tempC !== null && fetchedAt !== null && fetchedAt > lastAt
    ? [...points, [fetchedAt, tempC]]
    : points;
}

export function buildTemperatureChart(
  localizer: Localizer,
  points: Points,
  limitC: number,
  now: number,
): ChartContent | null {
  const { t, format } = localizer;
  const startAt = points[0]?.[0] ?? 0;
  const endAt = points.at(-1)?.[0] ?? 0;
  if (endAt <= startAt) {
    return null;
  }
  const values = points.map(([, tempC]) => tempC);
  const plot: Plot = {
    series: points.flatMap(([ts, value], index) => {
      const x = (ts - startAt) / (endAt - startAt);
      const hasGap = ts - (points[index - 1]?.[0] ?? ts) > MAX_POINT_GAP_MS;
      return hasGap
        ? [
            { x, value: null },
            { x, value },
          ]
        : { x, value };
    }),
    dashedSeries: [0, 1].map(x => ({ x, value: limitC })),
    min: SCALE_STEP_C * (Math.ceil(Math.min(limitC, ...values) / SCALE_STEP_C) - 1),
    max: SCALE_STEP_C * (Math.floor(Math.max(limitC, ...values) / SCALE_STEP_C) + 1),
  };
  return {
    plot,
    scaleLabels: buildScaleLabels(plot, format.temperature),
    startLabel: format.time(startAt, now),
    endLabel: format.time(endAt, now),
    seriesLabel: t('disk.temperature'),
    dashedSeriesLabel: t('chart.limit'),
    spokenSummary: summarizeSeries(t, t('disk.temperature'), values, format.temperature),
  };
}

export function buildErrorsTile({ t, format }: Localizer, { errors }: Disk): Tile {
  return {
    icon: 'error-outline',
    tone: errors ? 'red' : 'green',
    label: t('disk.errors'),
    value: formatKnown(errors, format.integer),
  };
}

export function buildDiskFacts({ t, format }: Localizer, disk: Disk): Fact[] {
  const { usedB, fileSystemSizeB } = disk;
  const facts: Fact[] = [
    { icon: 'category', label: t('disk.role'), value: t(`diskRole.${disk.role}`) },
    { icon: 'straighten', label: t('disk.size'), value: formatKnown(disk.sizeB, format.size) },
  ];
  if (usedB !== null && fileSystemSizeB !== null) {
    const value = t('common.usedOfTotal', {
      used: format.size(usedB),
      total: format.size(fileSystemSizeB),
    });
    facts.push({ icon: 'pie-chart', label: getUsageLabel(t, disk), value });
  }
  return [...facts, { icon: 'tag', label: t('disk.identity'), value: disk.id || null }];
}
