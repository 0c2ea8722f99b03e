import { runInThisContext } from 'node:vm';

import { isQuietTime } from 'src/monitoring/alerts/quietHours';

// Jest gives tests a copy of `process.env`. Only the original sets the time zone.
const { env } = runInThisContext('process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => {
  env.TZ = originalTimeZone;
});

function isQuiet(timeZone, window, isoTime, quietEnabled = true) {
  env.TZ = timeZone;
  const [quietStart, quietEnd] = window.split('-');
  return isQuietTime({ quietEnabled, quietStart, quietEnd }, Date.parse(isoTime));
}

test.each([
  ['22:00-07:00', '21:59', false],
  ['22:00-07:00', '22:00', true],
  ['22:00-07:00', '00:00', true],
  ['22:00-07:00', '06:59', true],
  ['22:00-07:00', '07:00', false],
  ['13:00-15:00', '14:00', true],
  ['13:00-15:00', '23:00', false],
  ['13:00-13:00', '13:00', false],
])('window %s at %s: quiet is %s', (window, time, expected) => {
  expect(isQuiet('UTC', window, `2027-01-08T${time}Z`)).toBe(expected);
});

test.each([
  ['2027-03-28T06:59+02:00', true],
  ['2027-03-28T07:00+02:00', false],
  ['2027-10-31T06:59+01:00', true],
  ['2027-10-31T07:00+01:00', false],
])('after a daylight saving change, at %s quiet is %s', (isoTime, expected) => {
  expect(isQuiet('Europe/Berlin', '22:00-07:00', isoTime)).toBe(expected);
});

test('a window whose start is in the skipped hour still begins', () => {
  expect(isQuiet('Europe/Berlin', '02:30-07:00', '2027-03-28T03:00+02:00')).toBe(true);
});

test('the window follows a change of time zone', () => {
  expect(isQuiet('Europe/Berlin', '22:00-07:00', '2027-01-08T23:00Z')).toBe(true);
  expect(isQuiet('America/New_York', '22:00-07:00', '2027-01-08T23:00Z')).toBe(false);
});

test('nothing is quiet while the switch is off', () => {
  expect(isQuiet('UTC', '22:00-07:00', '2027-01-08T23:00Z', false)).toBe(false);
});
