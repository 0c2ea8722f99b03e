import type { Page } from '@playwright/test';

import { HOUR_MS } from 'src/utils/time';

import { expectHeader, suspendApp } from './steps/appState';
import { fillServerForm } from './steps/serverForm';
import { expect, test } from './support/fixtures';
import { getField } from './support/locators';

/** Hidden elements and labels count too: the server's name is nowhere in the document. */
async function expectLocked(page: Page) {
  await expect(page.getByText('Belfry is locked')).toBeVisible();
  expect(await page.locator('body').innerHTML()).not.toContain('Tower');
}

function getLockSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Biometric lock' });
}

test.describe('after unlocking at launch', () => {
  test.beforeEach(async ({ app, nas, page }) => {
    await app.open({ servers: [{ nas }], settings: { biometricLock: true } });
    await expectLocked(page);
    await app.answerSystemDialog('Approve');
    await expectHeader(page, 'Tower');
  });

  test('acceptance 10: over 60 s in the background hides the data until unlocked', async ({
    app,
    ui,
    page,
  }) => {
    await ui.openTab('storage');
    await suspendApp(app, 61_000);
    await expectLocked(page);
    await app.answerSystemDialog('Approve');
    await expectHeader(page, 'Tower');
    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Dashboard');
  });

  test('acceptance 10: a cancelled prompt stays locked with no error', async ({
    app,
    ui,
    page,
  }) => {
    await suspendApp(app, 61_000);
    await app.answerSystemDialog('Cancel');
    await expectLocked(page);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await ui.pressButton('Unlock');
    await app.answerSystemDialog('Approve');
    await expectHeader(page, 'Tower');
  });

  test('acceptance 10: setting the clock back does not avoid the lock', async ({ app, page }) => {
    await app.setLifecycle('background');
    await app.advanceClock(61_000);
    await app.setWallTime(Date.now() - HOUR_MS);
    await app.setLifecycle('active');
    await expectLocked(page);
  });

  test('acceptance 10: an open sheet is removed too', async ({ app, ui, page }) => {
    await ui.openSwitcher();
    await expect(ui.sheet).toContainText('Tower');
    await suspendApp(app, 61_000);
    await expectLocked(page);
  });

  test('acceptance 10: a phone that lost its passcode opens, with the lock off', async ({
    app,
    ui,
    page,
  }) => {
    await app.setSystemState({ isAuthenticatorAvailable: false });
    await suspendApp(app, 61_000);
    await expect.poll(app.isCoverEnabled).toBe(false);
    await ui.pressButton('Settings');
    await expect(ui.getText('This device has no passcode')).toBeVisible();
    await expect(getLockSwitch(page)).not.toBeChecked();
    await expect(getLockSwitch(page)).toBeDisabled();
  });

  test('acceptance 10: turning the lock off authenticates first', async ({ app, ui, page }) => {
    await ui.pressButton('Settings');
    await getLockSwitch(page).click();
    await app.answerSystemDialog('Fail');
    await expect(page.getByRole('alert')).toContainText('That didn’t work');
    await expect(getLockSwitch(page)).toBeChecked();

    await getLockSwitch(page).click();
    await app.answerSystemDialog('Approve');
    await expect(getLockSwitch(page)).not.toBeChecked();
    await app.relaunch();
    await expectHeader(page, 'Tower');
  });

  test('after a failed prompt, the passcode unlocks', async ({ app, ui, page }) => {
    await suspendApp(app, 61_000);
    await app.answerSystemDialog('Fail');
    await expect(page.getByRole('alert')).toContainText('That didn’t work');
    await ui.pressButton('Use passcode');
    await expect(page.getByRole('dialog', { name: 'Simulated passcode' })).toBeVisible();
    await app.answerSystemDialog('Approve');
    await expectHeader(page, 'Tower');
  });

  test('a form that the lock closed reopens with its text', async ({ app, ui, nas, page }) => {
    await ui.pressButton('Settings');
    await ui.pressButton('Add server');
    await fillServerForm(ui, nas.httpUrl);
    await suspendApp(app, 61_000);
    await app.answerSystemDialog('Approve');
    await ui.pressButton('Settings');
    await ui.pressButton('Add server');
    await expect(getField(page, 'URL')).toHaveValue(nas.httpUrl);
    await ui.goBack();
    await expect(ui.sheet).toContainText('Discard your changes?');
  });
});

test('acceptance 10: 59 s in the background returns to the same screen', async ({
  app,
  ui,
  nas,
  page,
}) => {
  await page.clock.install();
  await app.open({ servers: [{ nas }], settings: { biometricLock: true } });
  await app.answerSystemDialog('Approve');
  await ui.pressButton('Settings');
  await expect(getLockSwitch(page)).toBeVisible();
  // Paused, so that the test's own duration does not add to the 59 s.
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.setLifecycle('background');
  await expect(getLockSwitch(page)).toBeHidden();
  await app.advanceClock(59_000);
  await app.setLifecycle('active');
  await page.clock.resume();
  await expect(getLockSwitch(page)).toBeVisible();
});

test('acceptance 10: turning the lock on authenticates first', async ({ app, ui, nas, page }) => {
  await app.open({ servers: [{ nas }] });
  await ui.pressButton('Settings');
  await getLockSwitch(page).click();
  await app.answerSystemDialog('Cancel');
  await expect(getLockSwitch(page)).toBeEnabled();
  await expect(getLockSwitch(page)).not.toBeChecked();

  await getLockSwitch(page).click();
  await app.answerSystemDialog('Approve');
  await expect.poll(app.isCoverEnabled).toBe(true);
  await app.relaunch();
  await expectLocked(page);
});
