import type { Localizer } from 'src/i18n/localization';
import { describeFigure, formatKnown } from 'src/i18n/phrases';
import type { DiskSmart, SmartAttribute } from 'src/types/agentRecords';
import type { Fact, Tile } from 'src/types/presentation';

const SMART_TONES = { passed: 'green', failing: 'red', unknown: 'amber' } as const;
const HOUR_SEC = 3600;

export function buildSmartTile(
  { t, format }: Localizer,
  smart: DiskSmart | undefined,
  now: number,
): Tile {
  const lastKnown = smart?.lastKnown;
  return {
    icon: 'health-and-safety',
    tone: SMART_TONES[smart?.status ?? 'unknown'],
    label: t('smart.status'),
    value: smart ? t(`smart.${smart.status}`) : null,
    caption: lastKnown
      ? t('smart.lastKnown', {
          status: t(`smart.${lastKnown.status}`),
          time: format.time(lastKnown.readAt, now),
        })
      : undefined,
  };
}

export function buildWearFacts(
  { t, format }: Localizer,
  lastKnown: DiskSmart['lastKnown'],
): Fact[] {
  const facts: Fact[] = [
    {
      icon: 'timer',
      label: t('smart.powerOnTime'),
      value: formatKnown(lastKnown?.powerOnHours, hours => format.duration(hours * HOUR_SEC)),
    },
    {
      icon: 'power-settings-new',
      label: t('smart.powerCycles'),
      value: formatKnown(lastKnown?.powerCycleCount, format.integer),
    },
  ];
  return facts.filter(fact => fact.value !== null);
}

export function describeAttribute({ t, format }: Localizer, attribute: SmartAttribute) {
  const formatValue = (value: number | null) => formatKnown(value, format.integer) ?? '—';
  return {
    title: describeFigure(t, {
      label: attribute.name.replaceAll('_', ' '),
      value: attribute.rawValue,
    }),
    hint: t('smart.attributeValues', {
      value: formatValue(attribute.value),
      worst: formatValue(attribute.worst),
      threshold: formatValue(attribute.threshold),
    }),
  };
}
