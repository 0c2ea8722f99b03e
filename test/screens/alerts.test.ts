import { parseThreshold, THRESHOLDS } from 'src/components/screens/AlertRules/viewModel';
import { buildAlertsHero, buildFilterOptions } from 'src/components/screens/Alerts/viewModel';

const t = key => key;

test('each filter chip counts what choosing it would show', () => {
  const alerts = [
    { serverId: 'tower', severity: 'critical' },
    { serverId: 'tower', severity: 'info' },
    { serverId: 'attic', severity: 'critical' },
    { serverId: 'attic', severity: 'critical' },
  ];
  const servers = [{ id: 'tower' }, { id: 'attic' }];
  const options = buildFilterOptions(t, alerts, servers, {
    serverId: 'tower',
    severity: 'critical',
  });
  expect(options.serverOptions.map(option => option.count)).toEqual([3, 1, 2]);
  expect(options.severityOptions.map(option => option.count)).toEqual([2, 1, 0, 1]);
});

test.each([
  [{ severity: 'critical', read: false }, true],
  [{ severity: 'critical', read: true }, false],
  [{ severity: 'warning', read: false }, false],
])('with alert %j the hero has isAlarm %s', (alert, expected) => {
  expect(buildAlertsHero(t, [alert]).isAlarm).toBe(expected);
});

test.each([
  ['hddTempMaxC', ' 45 °C', 45],
  ['hddTempMaxC', '٤٥', 45],
  ['hddTempMaxC', '19', null],
  ['hddTempMaxC', '45.5', null],
  ['hddTempMaxC', '95 °F', null],
  ['cpuMaxPct', '100%', 100],
  ['cpuMaxPct', '101', null],
  ['cpuMaxPct', '1e2', null],
  ['cpuMaxPct', '', null],
])('threshold %s parses "%s" as %s', (name, text, expected) => {
  const threshold = THRESHOLDS.find(each => each.name === name);
  expect(parseThreshold(threshold, text)).toBe(expected);
});
