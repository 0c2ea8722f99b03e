import type { Localizer } from 'src/i18n/localization';
import { describeFigure, formatKnown, joinCaption } from 'src/i18n/phrases';
import { isAgentUsable } from 'src/store/agent';
import type { ServerSlice } from 'src/store/state';
import type { Tile, Tone } from 'src/types/presentation';
import type { Ups } from 'src/types/records';
import { computePercent } from 'src/utils/health';
import { hasElapsed, MINUTE_MS } from 'src/utils/time';

import { buildCapacityBar } from '../Storage/viewModel';
import {
  buildPercentPlot,
  buildRatePlot,
  type SampleReader,
  type SampleSource,
} from './samplePlot';

export type DashboardSource = Pick<ServerSlice, 'server' | 'cache' | 'rule'>;

/** The UPS is read once a minute, and only while the Dashboard is shown. */
const MAX_UPS_AGE_MS = 2 * MINUTE_MS;

const UPS_TONES: Record<Ups['status'], Tone> = {
  online: 'green',
  on_battery: 'amber',
  connection_lost: 'red',
  unknown: 'neutral',
};

export function getSampleSource({ server, cache }: DashboardSource): SampleSource {
  return { samples: cache.samples, refreshSec: server.refreshSec };
}

export function buildCpuTile({ t, format }: Localizer, source: DashboardSource): Tile {
  const { samples, agent } = source.cache;
  return {
    icon: 'speed',
    tone: 'lime',
    label: t('common.cpu'),
    value: formatKnown(samples.at(-1)?.cpuPct, format.percent),
    caption: formatKnown(agent?.cpuTempC, format.temperature) ?? undefined,
    plot: buildPercentPlot(getSampleSource(source), sample => sample.cpuPct),
  };
}

export function buildMemoryTile({ t, format }: Localizer, source: DashboardSource): Tile {
  const latest = source.cache.samples.at(-1);
  return {
    icon: 'memory',
    tone: 'purple',
    label: t('common.memory'),
    value: formatKnown(latest?.memUsedB, format.memory),
    unit: t('common.ofTotal', { total: formatKnown(latest?.memTotalB, format.memory) }),
    plot: buildPercentPlot(getSampleSource(source), sample =>
      computePercent(sample.memUsedB, sample.memTotalB),
    ),
  };
}

interface RateSpec {
  readIn: SampleReader;
  readOut: SampleReader;
  inLabel: string;
  outLabel: string;
  isInApi: boolean;
  lacksCounters: boolean;
  missingSourceHint: string;
}

function describeRates({ t, format }: Localizer, source: DashboardSource, spec: RateSpec) {
  const { samples, connection, parts } = source.cache;
  const latest = samples.at(-1);
  const inRate = formatKnown(latest && spec.readIn(latest), format.rate);
  const outRate = formatKnown(latest && spec.readOut(latest), format.rate);
  if (inRate !== null && outRate !== null) {
    return {
      value: inRate,
      isTall: true,
      unit: spec.inLabel,
      secondFigure: { value: outRate, unit: spec.outLabel },
      plot: buildRatePlot(getSampleSource(source), spec.readIn, spec.readOut),
    };
  }
  if (spec.isInApi || isAgentUsable(source)) {
    const isMeasuring = !connection.problem && parts.metrics.state === 'ok' && !spec.lacksCounters;
    return {
      value: null,
      placeholder: isMeasuring ? t('common.measuring') : undefined,
      isTall: true,
    };
  }
  return {
    value: null,
    caption: source.server.agent ? t('dashboard.agentUnavailable') : spec.missingSourceHint,
  };
}

export function buildNetworkTile(localizer: Localizer, source: DashboardSource): Tile {
  const { t } = localizer;
  const rates = describeRates(localizer, source, {
    readIn: sample => sample.netRxBps,
    readOut: sample => sample.netTxBps,
    inLabel: t('dashboard.networkIn'),
    outLabel: t('dashboard.networkOut'),
    isInApi: source.cache.capabilities?.networkCounters ?? false,
    lacksCounters: source.cache.lacksNetworkCounters,
    missingSourceHint: t('dashboard.needsNewerApi'),
  });
  return { icon: 'swap-vert', tone: 'cyan', label: t('dashboard.network'), ...rates };
}

export function buildDiskIoTile(localizer: Localizer, source: DashboardSource): Tile {
  const { t } = localizer;
  const rates = describeRates(localizer, source, {
    readIn: sample => sample.diskReadBps,
    readOut: sample => sample.diskWriteBps,
    inLabel: t('dashboard.diskRead'),
    outLabel: t('dashboard.diskWrite'),
    isInApi: false,
    lacksCounters: source.cache.lacksDiskCounters,
    missingSourceHint: t('dashboard.needsAgent'),
  });
  return { icon: 'album', tone: 'orange', label: t('dashboard.diskIo'), ...rates };
}

export function buildStorageTile({ t, format }: Localizer, { cache, rule }: DashboardSource): Tile {
  const { capacityUsedB = null, capacityTotalB = null, state } = cache.array ?? {};
  return {
    icon: 'storage',
    tone: 'blue',
    label: t('storage.title'),
    value: formatKnown(capacityUsedB, format.size),
    unit: t('common.ofTotal', { total: formatKnown(capacityTotalB, format.size) }),
    placeholder: state === 'stopped' ? t('storage.arrayStopped') : undefined,
    bar: buildCapacityBar(capacityUsedB, capacityTotalB, rule),
  };
}

export function buildUptimeTile({ t, format }: Localizer, { cache }: DashboardSource): Tile {
  const date = formatKnown(cache.system?.bootedAt, format.date);
  return {
    icon: 'schedule',
    tone: 'green',
    label: t('dashboard.uptime'),
    value: formatKnown(cache.system?.uptimeSec, format.duration),
    caption: date ? t('dashboard.since', { date }) : undefined,
  };
}

/** Null without a UPS. */
export function buildUpsTile({ t, format }: Localizer, { cache }: DashboardSource): Tile | null {
  const { ups, parts, connection } = cache;
  if (!ups) {
    return null;
  }
  const tile = {
    icon: 'battery-charging-full',
    tone: UPS_TONES[ups.status],
    label: t('ups.title'),
  } as const;
  // Nothing would mark figures that are older than the rest of the Dashboard.
  if (parts.ups.state !== 'ok') {
    return { ...tile, value: null };
  }
  if (hasElapsed(MAX_UPS_AGE_MS, parts.ups.fetchedAt ?? 0, connection.lastSeenAt ?? 0)) {
    const placeholder = connection.problem ? undefined : t('common.measuring');
    return { ...tile, value: null, placeholder };
  }
  const figures = [
    { label: t('ups.runtime'), value: formatKnown(ups.runtimeSec, format.duration) },
    { label: t('ups.load'), value: formatKnown(ups.loadPct, format.percent) },
  ];
  return {
    ...tile,
    value: formatKnown(ups.chargePct, format.percent),
    unit: t(`ups.${ups.status}`),
    placeholder: t(`ups.${ups.status}`),
    caption: joinCaption(
      figures.filter(figure => figure.value !== null).map(figure => describeFigure(t, figure)),
    ),
  };
}
