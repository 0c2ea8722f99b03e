import { createNotification } from 'dev/nas/state/notifications';
import { DAY_MS, MINUTE_MS } from 'src/utils/time';

import { connectTestApp, createTestApp } from './support/testApp';

function addNotice({ nas }, title, importance, overrides?) {
  const event = { title, importance, headline: 'headline', description: 'details', ...overrides };
  const notice = createNotification(nas.state, event);
  nas.state.notifications.push(notice);
  return notice;
}

test('new warnings and alerts arrive once each, also from the archive', async () => {
  const app = await connectTestApp();
  const warning = addNotice(app, 'Unraid Disk 4 SMART health [5]', 'WARNING');
  addNotice(app, 'Unraid Status', 'INFO');
  await app.pollServer(2, MINUTE_MS);
  warning.type = 'ARCHIVE';
  app.nas.setScenario('archived-notices');
  await app.checkInBackground();
  await app.runCheck({ scope: 'full' });
  expect(app.alerts).toMatchObject([
    { kind: 'server_notice', severity: 'warning', event: { title: warning.title } },
    { kind: 'server_notice', severity: 'critical', event: { title: 'Unraid pool status' } },
  ]);
  expect(app.delivered).toHaveLength(2);
});

test('the unread backlog is listed without a notification', async () => {
  const app = await createTestApp();
  app.nas.setScenario('server-warning');
  app.nas.setScenario('archived-notices');
  await app.pollServer(2, MINUTE_MS);
  expect(app.alerts).toMatchObject([{ severity: 'warning', read: false }]);
  expect(app.delivered).toEqual([]);
});

test('an old notice that moves into the listed range is not new', async () => {
  const app = await connectTestApp();
  addNotice(app, 'Unraid pool status', 'ALERT', { type: 'ARCHIVE', ageMs: 90 * DAY_MS });
  await app.checkInBackground();
  expect(app.alerts).toEqual([]);
});

test.each([-30, 30])("a server's clock that is off by %d days suppresses nothing", async days => {
  const app = await createTestApp();
  app.nas.state.clockOffsetMs = days * DAY_MS;
  await app.runCheck();
  app.nas.setScenario('server-warning');
  await app.checkInBackground();
  expect(app.delivered).toHaveLength(1);
});

describe('one event notifies once', () => {
  test("when Belfry's alert comes first", async () => {
    const app = await connectTestApp();
    app.nas.setScenario('failed-disk');
    await app.pollServer();
    addNotice(app, 'Unraid Disk 2 error', 'ALERT');
    await app.pollServer(1, MINUTE_MS);
    expect(app.alerts).toMatchObject([{ kind: 'disk_failure' }, { kind: 'server_notice' }]);
    expect(app.delivered).toHaveLength(1);
  });

  test("when the server's notice comes first", async () => {
    const app = await connectTestApp();
    addNotice(app, 'Unraid Disk 2 error', 'ALERT');
    await app.checkInBackground();
    app.nas.setScenario('failed-disk');
    await app.checkInBackground();
    expect(app.alerts).toMatchObject([{ kind: 'server_notice' }, { kind: 'disk_failure' }]);
    expect(app.delivered).toHaveLength(1);
  });

  test.each(['WARNING', 'ALERT'])('when a %s comes with the first hot read', async importance => {
    const app = await connectTestApp();
    app.nas.setScenario('hot-disk');
    addNotice(app, 'Unraid Disk 1 temperature', importance);
    await app.checkInBackground();
    const notifiedAlerts = app.delivered.map(({ alert }) =>
      app.alerts.find(each => each.id === alert.id),
    );
    expect(notifiedAlerts).toMatchObject([{ severity: 'critical' }]);
  });
});

test("the server's temperature warning does not suppress the critical alert", async () => {
  const app = await connectTestApp();
  addNotice(app, 'Unraid Disk 1 temperature', 'WARNING');
  await app.pollServer(1, MINUTE_MS);
  app.nas.setScenario('hot-disk');
  await app.pollServer(2);
  expect(app.delivered).toHaveLength(2);
});

test('the start of a parity check notifies unless the user started it here', async () => {
  const app = await connectTestApp();
  await app.runActionAndClose({ target: 'parity', verb: 'start' });
  await app.pollServer(1, DAY_MS);
  expect(app.delivered).toEqual([]);
  addNotice(app, 'Unraid Parity-Check', 'WARNING', { headline: 'Parity-Check started' });
  await app.checkInBackground();
  expect(app.delivered).toHaveLength(1);
});
