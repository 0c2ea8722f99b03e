import {
  clearAllAlerts,
  countUnreadAlerts,
  insertAlerts,
  markAlerts,
  MAX_ALERTS_PER_SERVER,
} from 'src/store/alerts';

import { watchServer } from '../networking/support/watchedServer';

function createAlerts(count, fields = {}) {
  return Array.from({ length: count }, () => ({ severity: 'info', read: false, ...fields }));
}

test('a full feed drops a read alert before an older unread one', () => {
  const unread = createAlerts(MAX_ALERTS_PER_SERVER - 1);
  const feed = insertAlerts([...createAlerts(1, { read: true }), ...unread], createAlerts(1));
  expect(feed).toEqual(createAlerts(MAX_ALERTS_PER_SERVER));
});

test('a full feed keeps its oldest alert if that is critical and unread', () => {
  const [critical] = createAlerts(1, { severity: 'critical' });
  const feed = insertAlerts([critical], createAlerts(MAX_ALERTS_PER_SERVER));
  expect(feed.indexOf(critical)).toBe(MAX_ALERTS_PER_SERVER - 1);
});

test('marking an alert as read leaves the others unread', async () => {
  const { nas, services, server, runCheck, getAlerts } = await watchServer();
  await runCheck();
  nas.setScenario('failed-disk');
  nas.setScenario('vanished-disk');
  await runCheck();
  markAlerts(services.store, server.id, [getAlerts()[0].id], 'read');
  expect([getAlerts().length, countUnreadAlerts(getAlerts())]).toEqual([2, 1]);
});

test('a cleared alert does not return while its condition lasts', async () => {
  const { services, runCheck, getAlerts } = await watchServer({ scenarios: ['failed-disk'] });
  await runCheck();
  expect(getAlerts()).toHaveLength(1);
  clearAllAlerts(services.store);
  await runCheck();
  expect(getAlerts()).toEqual([]);
});
