import type { Locale as DateLocale } from 'date-fns';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';

import { MINUTE_MS } from 'src/utils/time';

// Drives are sold, and shown by Unraid, in decimal units; memory in binary ones.
const DECIMAL_UNITS = ['B', 'kB', 'MB', 'GB', 'TB', 'PB'] as const;
const BINARY_UNITS = ['B', 'KiB', 'MiB', 'GiB', 'TiB'] as const;
const NO_BREAK_SPACE = '\u00a0';

type ByteUnit = (typeof DECIMAL_UNITS | typeof BINARY_UNITS)[number];

interface FormatterConfig {
  t: TFunction;
  localeTag: string;
  dateLocale: DateLocale;
  uses24HourClock: boolean;
}

function scaleBytes(bytes: number, base: number, units: readonly ByteUnit[]) {
  let value = bytes;
  let unitIndex = 0;
  // From 999.5 the value would round to four digits.
  while (value >= 999.5 && unitIndex < units.length - 1) {
    value /= base;
    unitIndex += 1;
  }
  return { value, unit: units[unitIndex] ?? 'B' };
}

/** Uses only the Intl features that Hermes has; units come from the catalogue. */
export function createFormatter({ t, localeTag, dateLocale, uses24HourClock }: FormatterConfig) {
  const integerFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(localeTag, { style: 'percent' });
  const precisePercentFormat = new Intl.NumberFormat(localeTag, {
    style: 'percent',
    maximumFractionDigits: 1,
  });
  const collator = new Intl.Collator(localeTag, { numeric: true });

  // Options instead of an Intl.DateTimeFormat, which would keep the time zone of its creation.
  const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
  const dayOptions: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric' };

  function formatBytes(bytes: number, base: number, units: readonly ByteUnit[]): string {
    const { value, unit } = scaleBytes(bytes, base, units);
    const number = (value < 100 ? decimalFormat : integerFormat).format(value);
    return number + NO_BREAK_SPACE + t(`units.${unit}`);
  }

  function formatDuration(seconds: number): string {
    const totalMinutes = Math.floor(seconds / 60);
    const totalHours = Math.floor(totalMinutes / 60);
    const minutes = integerFormat.format(totalMinutes % 60);
    const hours = integerFormat.format(totalHours % 24);
    const days = integerFormat.format(Math.floor(totalHours / 24));
    if (totalHours >= 24) {
      return t('units.daysHours', { days, hours });
    }
    return totalHours > 0
      ? t('units.hoursMinutes', { hours, minutes })
      : t('units.minutes', { minutes });
  }

  return {
    integer: (value: number) => integerFormat.format(value),
    percent: (pct: number) => percentFormat.format(pct / 100),
    precisePercent: (pct: number) => precisePercentFormat.format(pct / 100),
    size: (bytes: number) => formatBytes(bytes, 1000, DECIMAL_UNITS),
    memory: (bytes: number) => formatBytes(bytes, 1024, BINARY_UNITS),
    rate: (bytesPerSecond: number): string =>
      t('units.perSecond', { size: formatBytes(Math.round(bytesPerSecond), 1000, DECIMAL_UNITS) }),
    temperature: (celsius: number): string =>
      t('units.celsius', { degrees: integerFormat.format(celsius) }),
    duration: formatDuration,
    date: (ts: number) =>
      new Date(ts).toLocaleDateString(localeTag, { ...dayOptions, year: 'numeric' }),

    /** The time of day, with the date unless `ts` is on the day of `now`. */
    time: (ts: number, now: number) =>
      isSameDay(ts, now)
        ? new Date(ts).toLocaleTimeString(localeTag, timeOptions)
        : new Date(ts).toLocaleString(localeTag, { ...dayOptions, ...timeOptions }),

    /** `value` is 24-hour "HH:MM". */
    timeOfDay: (value: string) =>
      new Date(`2000-01-01T${value}:00Z`).toLocaleTimeString(localeTag, {
        ...timeOptions,
        timeZone: 'UTC',
      }),

    age: (ts: number, now: number): string =>
      now - ts < MINUTE_MS
        ? t('common.justNow')
        : formatDistanceStrict(ts, now, {
            addSuffix: true,
            roundingMethod: 'floor',
            locale: dateLocale,
          })
            // date-fns writes ASCII digits in every locale.
            .replace(/\d+/, digits => integerFormat.format(Number(digits))),

    compareNames: collator.compare,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
