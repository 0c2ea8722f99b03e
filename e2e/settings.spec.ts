import { ADMIN_KEY } from 'dev/nas';

import { expectHeader, listNotifications, readStoredKey, suspendApp } from './steps/appState';
import { expect, test } from './support/fixtures';

const LIGHT_PAGE = 'rgb(250, 250, 250)';
const DARK_PAGE = 'rgb(10, 14, 26)';

test('the theme follows the system until one is chosen, which survives a relaunch', async ({
  app,
  ui,
  nas,
  page,
}) => {
  const headerBar = ui.getButton('Back').locator('..');
  await app.open({ servers: [{ nas }] });
  await ui.pressButton('Settings');
  await expect(headerBar).toHaveCSS('background-color', LIGHT_PAGE);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(headerBar).toHaveCSS('background-color', DARK_PAGE);

  await page.getByRole('radio', { name: 'Light' }).click();
  await app.relaunch();
  await ui.pressButton('Settings');
  await expect(headerBar).toHaveCSS('background-color', LIGHT_PAGE);
});

test('About states open source and no telemetry, and lists the licences', async ({
  app,
  ui,
  nas,
}) => {
  await app.open({ servers: [{ nas }] });
  await ui.pressButton('Settings');
  await expect(ui.getText('Open source')).toBeVisible();
  await expect(ui.getText('No telemetry')).toBeVisible();
  await ui.pressButton('Licences');
  await expect(ui.getText('Poppins')).toBeVisible();
});

test('the open app checks the other servers after 15 minutes, and Settings shows when', async ({
  app,
  ui,
  nas,
  startNas,
  page,
}) => {
  const attic = await startNas({ hostname: 'Attic' });
  attic.setScenario('failed-disk');
  await page.clock.install();
  await app.open({ servers: [{ nas }, { nas: attic }] });
  await ui.pressButton('Settings');
  await page.clock.fastForward('13:00');
  await expect(ui.getText('None yet')).toBeVisible();
  expect(attic.traffic).toEqual([]);

  await page.clock.fastForward('02:00');
  await expect(ui.getText('just now')).toBeVisible();
  expect(await listNotifications(app)).toMatchObject([{ title: 'disk2 has failed' }]);
});

test('the background switch stops and restarts the scheduled task', async ({
  app,
  ui,
  nas,
  page,
}) => {
  await app.open({ servers: [{ nas }] });
  await ui.pressButton('Settings');
  for (const expected of [false, true]) {
    await page.getByRole('switch', { name: 'Background checks' }).click();
    await expect.poll(app.isBackgroundTaskScheduled).toBe(expected);
  }
});

test('blocked background work starts on returning from the system settings', async ({
  app,
  ui,
  nas,
}) => {
  await app.open({ servers: [{ nas }], system: { isBackgroundWorkAllowed: false } });
  await ui.pressButton('Settings');
  await expect(ui.getText('Background activity is turned off')).toBeVisible();
  await app.setSystemState({ isBackgroundWorkAllowed: true });
  await suspendApp(app, 5000);
  await expect(ui.getText('Background activity is turned off')).toBeHidden();
  expect(await app.isBackgroundTaskScheduled()).toBe(true);
});

test('a store from a newer version asks for an update and stays untouched', async ({
  app,
  ui,
  nas,
  page,
}) => {
  await app.open({ servers: [{ nas }] });
  await expectHeader(page, 'Tower');
  await app.setLifecycle('background');
  await app.runBackgroundTask();
  await app.writeStorage('format', '2');
  const expectedStorage = await app.dumpStorage();

  await app.relaunch();
  await expect(ui.getText('Update Belfry')).toBeVisible();
  await app.runBackgroundTask();
  expect(await app.dumpStorage()).toEqual(expectedStorage);
  expect(await readStoredKey(app)).toBe(ADMIN_KEY);
});

test('a change on a full disk is reported, and is stored once there is space', async ({
  app,
  ui,
  nas,
  page,
}) => {
  await app.open({ servers: [{ nas }] });
  await ui.pressButton('Settings');
  await ui.pressButton('Tower');
  await app.setSystemState({ isStorageFailing: true });
  await page.getByRole('switch', { name: 'VM changes' }).click();
  await expect(page.getByRole('alert')).toContainText('Free up some storage space');

  await app.setSystemState({ isStorageFailing: false });
  await app.runBackgroundTask();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(Object.values(await app.dumpStorage()).join()).toContain('"vmChange":false');
});
