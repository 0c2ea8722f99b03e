import type { NotificationPress } from 'src/types/notifier';

import { expectHeader, listNotifications, suspendApp } from './steps/appState';
import { fillServerForm, openEditForm } from './steps/serverForm';
import { test as base, expect } from './support/fixtures';
import { getField } from './support/locators';

const UNDETERMINED_PERMISSION = {
  settings: { notificationPromptShown: false },
  system: { notificationPermission: 'undetermined' },
} as const;

const test = base.extend<{ isLockOn: boolean; press: NotificationPress }>({
  isLockOn: [false, { option: true }],
  /** Launches the app on Tower, and provides a press on the notification of Attic's failed disk2. */
  async press({ app, nas, startNas, isLockOn }, provide) {
    const attic = await startNas({ hostname: 'Attic' });
    attic.setScenario('failed-disk');
    await app.open({ servers: [{ nas }, { nas: attic }], settings: { biometricLock: isLockOn } });
    await app.runBackgroundTask();
    await provide((await listNotifications(app))[0]!.press);
  },
});

test('a press that starts the app opens the target on its own server', async ({
  app,
  ui,
  page,
  press,
}) => {
  await app.setSystemState({ launchPress: press });
  await app.relaunch();
  await expect(page.getByRole('heading', { name: 'disk2' })).toBeVisible();
  await ui.goBack();
  await expectHeader(page, 'Attic');
});

test('a press closes an open sheet', async ({ app, ui, page, press }) => {
  await ui.openSwitcher();
  await expect(ui.sheet).toBeVisible();
  await app.pressNotification(press);
  await expect(ui.sheet).toBeHidden();
  await expect(page.getByRole('heading', { name: 'disk2' })).toBeVisible();
});

test('a press asks before it closes a form with typed text', async ({ app, ui, page, press }) => {
  await openEditForm(ui);
  await ui.fillField('Name', 'Cellar');
  await app.pressNotification(press);
  await ui.pressInSheet('Cancel');
  await expect(page.getByRole('heading', { name: 'Edit server' })).toBeVisible();
  await expect(getField(page, 'Name')).toHaveValue('Cellar');
});

test('a press for an alert that no longer exists opens the feed', async ({ app, page, press }) => {
  await app.pressNotification({ ...press, alertId: 'cleared' });
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(/^Alerts/);
});

test.describe('with the lock on', () => {
  test.use({ isLockOn: true });

  test('a press that starts the app opens the target after unlocking', async ({
    app,
    ui,
    page,
    press,
  }) => {
    await app.setSystemState({ launchPress: press });
    await app.relaunch();
    await expect(page.getByText('Belfry is locked')).toBeVisible();
    await expect(page.getByText('disk2')).toHaveCount(0);
    await app.answerSystemDialog('Approve');
    await expect(page.getByRole('heading', { name: 'disk2' })).toBeVisible();
    await expect(ui.getText('Attic')).toBeVisible();
  });

  test('a press that resumes the app is held until after unlocking', async ({
    app,
    page,
    press,
  }) => {
    await app.answerSystemDialog('Approve');
    await expectHeader(page, 'Tower');
    await app.setLifecycle('background');
    await app.advanceClock(61_000);
    await app.pressNotification(press);
    await app.setLifecycle('active');
    await app.answerSystemDialog('Approve');
    await expect(page.getByRole('heading', { name: 'disk2' })).toBeVisible();
  });
});

test.describe('permission', () => {
  test('it is asked after the first server, and a waiting alert is then delivered', async ({
    app,
    ui,
    nas,
  }) => {
    nas.setScenario('failed-disk');
    await app.open(UNDETERMINED_PERMISSION);
    await ui.pressButton('Add server');
    await fillServerForm(ui, nas.httpUrl);
    await ui.pressButton('Save');
    await ui.pressButton('Continue');
    await app.answerSystemDialog('Allow');
    await app.runBackgroundTask();
    expect(await listNotifications(app)).toMatchObject([{ title: 'disk2 has failed' }]);
  });

  test('a denial shows a banner that opens the system settings, until it is granted there', async ({
    app,
    ui,
    nas,
  }) => {
    await app.open({ servers: [{ nas }], ...UNDETERMINED_PERMISSION });
    await ui.pressButton('Continue');
    await app.answerSystemDialog('Deny');
    await ui.openTab('alerts');
    await expect(ui.getText('Notifications are off')).toBeVisible();
    await ui.pressButton('Open settings');
    expect(await app.getSettingsOpenCount()).toBe(1);

    await app.setSystemState({ notificationPermission: 'granted' });
    await suspendApp(app, 5000);
    await expect(ui.getText('Notifications are off')).toBeHidden();
  });

  test('after Not now, only the banner asks again', async ({ app, ui, nas }) => {
    await app.open({ servers: [{ nas }], ...UNDETERMINED_PERMISSION });
    await ui.pressInSheet('Not now');
    await app.relaunch();
    await ui.openTab('alerts');
    await ui.pressButton('Turn on');
    await app.answerSystemDialog('Allow');
    await expect(ui.getText('Notifications are off')).toBeHidden();
  });
});
