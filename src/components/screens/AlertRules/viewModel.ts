import * as yup from 'yup';

import type { Localizer } from 'src/i18n/localization';
import { normalizeDigits } from 'src/utils/text';

export const RULE_SWITCHES = [
  { name: 'diskFailure', icon: 'disc-full', tone: 'red' },
  { name: 'tempEnabled', icon: 'thermostat', tone: 'orange' },
  { name: 'resourceEnabled', icon: 'speed', tone: 'lime' },
  { name: 'containerChange', icon: 'view-in-ar', tone: 'blue' },
  { name: 'vmChange', icon: 'computer', tone: 'purple' },
  { name: 'unreachable', icon: 'cloud-off', tone: 'amber' },
  { name: 'serverNotices', icon: 'campaign', tone: 'cyan' },
] as const;

const TEMPERATURE = { unit: '°C', min: 20, max: 100 } as const;
const PERCENT = { unit: '%', min: 1, max: 100 } as const;

export const THRESHOLDS = [
  { name: 'hddTempMaxC', icon: 'album', ...TEMPERATURE },
  { name: 'ssdTempMaxC', icon: 'sd-storage', ...TEMPERATURE },
  { name: 'cpuMaxPct', icon: 'speed', ...PERCENT },
  { name: 'ramMaxPct', icon: 'memory', ...PERCENT },
  { name: 'storageMaxPct', icon: 'storage', ...PERCENT },
] as const;

export type Threshold = (typeof THRESHOLDS)[number];
export type ThresholdValues = Record<Threshold['name'], string>;

/** Takes the locale's digits and a typed unit. Returns null unless it is an integer in range. */
export function parseThreshold({ unit, min, max }: Threshold, text: string): number | null {
  const pattern = unit === '%' ? /^(\d{1,3})(?:[.,]0)?[%٪]?$/ : /^(\d{1,3})(?:[.,]0)?°?c?$/i;
  const value = Number(pattern.exec(normalizeDigits(text).replace(/\s/g, ''))?.[1]);
  return value >= min && value <= max ? value : null;
}

export function buildThresholdSchema({ t, format }: Localizer): yup.ObjectSchema<ThresholdValues> {
  const fields = THRESHOLDS.map(threshold => {
    const message = t('alertRules.range', {
      min: format.integer(threshold.min),
      max: format.integer(threshold.max),
    });
    return [
      threshold.name,
      yup
        .string()
        .defined()
        .test('range', message, text => parseThreshold(threshold, text) !== null),
    ];
  });
  return yup.object(
    Object.fromEntries(fields) as Record<Threshold['name'], yup.StringSchema<string>>,
  );
}
