import { findByName } from 'dev/nas';

import { expectHeader, getAlertCards, listNotifications } from './steps/appState';
import { expect, test } from './support/fixtures';
import { getField } from './support/locators';

test('acceptance 7: 53 °C read twice raises one critical alert, and a third read no other', async ({
  app,
  ui,
  nas,
  page,
}) => {
  await page.clock.install();
  nas.state.fixedCpuPct = 11;
  nas.setScenario('hot-disk');
  await app.open({ servers: [{ nas, draft: { refreshSec: 60 } }] });
  await expect(page.getByLabel(/^CPU, 11/)).toBeVisible();
  /** A new CPU figure on screen shows that the poll has been evaluated. */
  async function runNextPoll(cpuPct: number) {
    nas.state.fixedCpuPct = cpuPct;
    await page.clock.fastForward(60_000);
    await expect(page.getByLabel(new RegExp(`^CPU, ${cpuPct}`))).toBeVisible();
  }
  const tab = page.getByRole('tab', { name: 'Alerts' });

  await expect(tab).toHaveAccessibleName('Alerts');
  await runNextPoll(22);
  await expect(tab).toHaveAccessibleName('Alerts, 1 unread');
  await runNextPoll(33);
  await ui.openTab('alerts');
  await expect(getAlertCards(page)).toHaveText([/Critical.*disk1 is too hot.*53\s°C.*50\s°C/]);
  expect(await listNotifications(app)).toMatchObject([
    { title: 'disk1 is too hot', silent: false },
  ]);
});

test.describe('from Settings', () => {
  test.beforeEach(async ({ app, ui, nas, page }) => {
    await app.open({ servers: [{ nas }] });
    await expectHeader(page, 'Tower');
    await ui.pressButton('Settings');
  });

  test('acceptance 8: at 23:00 in quiet hours, a resource warning is recorded and silent', async ({
    app,
    ui,
    nas,
    page,
  }) => {
    await page.getByRole('switch', { name: 'Quiet hours' }).click();
    await expect(getField(page, 'Quiet hours, Start')).toHaveValue('22:00');
    await expect(getField(page, 'Quiet hours, End')).toHaveValue('07:00');
    await app.setWallTime(new Date().setUTCHours(23, 0));
    nas.setScenario('high-cpu');
    for (let readCount = 0; readCount < 3; readCount += 1) {
      await app.runBackgroundTask();
    }
    expect(await listNotifications(app)).toMatchObject([
      { title: 'CPU usage is high', silent: true },
    ]);
    await ui.goBack();
    await ui.openTab('alerts');
    await expect(getAlertCards(page)).toHaveText([/Warning.*CPU usage is high/]);
  });

  test('in edited quiet hours, only a critical alert sounds', async ({ app, ui, nas, page }) => {
    await page.getByRole('switch', { name: 'Quiet hours' }).click();
    await ui.fillField('Quiet hours, Start', '12:00');
    await ui.fillField('Quiet hours, End', '14:00');
    await app.setWallTime(new Date().setUTCHours(13, 0));
    nas.setScenario('failed-disk');
    nas.setScenario('crash-loop');
    await app.runBackgroundTask();
    expect(await listNotifications(app)).toMatchObject([
      { title: 'disk2 has failed', silent: false },
      { title: 'radarr is restarting', silent: true },
    ]);
  });

  test('a switch turns off its own kind of alert only', async ({ app, ui, nas, page }) => {
    await ui.pressButton('Tower');
    await page.getByRole('switch', { name: 'Container changes' }).click();
    nas.setScenario('crash-loop');
    nas.setScenario('paused-vm');
    await app.runBackgroundTask();
    expect(await listNotifications(app)).toMatchObject([{ title: 'VM Ubuntu Server was paused' }]);
  });

  test('a limit applies when the app is left with its field still focused', async ({
    app,
    ui,
    nas,
  }) => {
    await ui.pressButton('Tower');
    await ui.fillField('HDD temperature', '47');
    await app.setLifecycle('background');
    findByName(nas.state.disks, 'disk1').tempC = 48;
    await app.runBackgroundTask();
    expect(await listNotifications(app)).toMatchObject([{ title: 'disk1 is too hot' }]);
  });

  test('a limit out of range is refused, and a valid one beside it is kept', async ({
    ui,
    page,
  }) => {
    await ui.pressButton('Tower');
    await ui.fillField('HDD temperature', '500');
    await ui.fillField('CPU usage', '75');
    await expect(page.getByRole('alert')).toHaveText(
      'Not saved. Enter a whole number from 20 to 100.',
    );
    await ui.goBack();
    await ui.pressButton('Tower');
    await expect(getField(page, 'HDD temperature')).toHaveValue('50');
    await expect(getField(page, 'CPU usage')).toHaveValue('75');
  });

  test("each of Unraid's own warnings arrives once, also from its archive", async ({
    app,
    ui,
    nas,
    page,
  }) => {
    for (const scenario of ['server-warning', 'archived-notices'] as const) {
      nas.setScenario(scenario);
      await app.runBackgroundTask();
    }
    await app.runBackgroundTask();
    expect(await listNotifications(app)).toHaveLength(2);
    await ui.goBack();
    await ui.openTab('alerts');
    await expect(getAlertCards(page)).toHaveText([
      /Critical.*pool cache has device errors/,
      /Warning.*reallocated sector ct is 8/,
    ]);
  });

  test("Unraid's own warnings stay out while their switch is off", async ({
    app,
    ui,
    nas,
    page,
  }) => {
    await ui.pressButton('Tower');
    await page.getByRole('switch', { name: 'Unraid’s own warnings' }).click();
    nas.setScenario('server-warning');
    await app.runBackgroundTask();
    expect(await listNotifications(app)).toEqual([]);
  });
});

test("the backlog of Unraid's warnings is listed without a notification", async ({
  app,
  ui,
  nas,
}) => {
  nas.setScenario('server-warning');
  await app.open({ servers: [{ nas }] });
  await app.runBackgroundTask();
  await ui.openTab('alerts');
  await expect(ui.getText('reallocated sector ct is 8')).toBeVisible();
  expect(await listNotifications(app)).toEqual([]);
});
