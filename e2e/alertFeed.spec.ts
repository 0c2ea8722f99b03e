import { findByName } from 'dev/nas';

import { expectHeader, getAlertCards } from './steps/appState';
import { openEditForm } from './steps/serverForm';
import { expect, test } from './support/fixtures';

// Tower has a stopped container, and Attic a disk that failed later.
test.beforeEach(async ({ app, ui, nas, startNas, page }) => {
  const attic = await startNas({ hostname: 'Attic' });
  await app.open({ servers: [{ nas }, { nas: attic }] });
  await expectHeader(page, 'Tower');
  findByName(nas.state.containers, 'sonarr').state = 'exited';
  await app.runBackgroundTask();
  attic.setScenario('failed-disk');
  await app.runBackgroundTask();
  await ui.openTab('alerts');
  await expect(getAlertCards(page)).toHaveText([/disk2 has failed/, /sonarr has stopped/]);
});

test('the feed filters by server and severity', async ({ ui, page }) => {
  await page.getByRole('radio', { name: 'Tower, 1' }).click();
  await expect(getAlertCards(page)).toHaveText([/sonarr has stopped/]);
  await page.getByRole('radio', { name: 'Critical, 0' }).click();
  await expect(ui.getText('No matches')).toBeVisible();
  await ui.pressButton('Clear');
  await page.getByRole('radio', { name: 'Critical, 1' }).click();
  await expect(getAlertCards(page)).toHaveText([/disk2 has failed/]);
});

test('deleting the filtered server shows the alerts of the others', async ({ ui, page }) => {
  await page.getByRole('radio', { name: 'Attic' }).click();
  await openEditForm(ui, 'Attic');
  await ui.pressButton('Delete');
  await ui.pressInSheet('Delete');
  await ui.openTab('alerts');
  await expect(getAlertCards(page)).toHaveText([/sonarr has stopped/]);
});

test('Mark as read lowers the badge, also after a relaunch', async ({ app, ui, page }) => {
  const tab = page.getByRole('tab', { name: 'Alerts' });
  await expect(tab).toHaveAccessibleName('Alerts, 2 unread');
  await ui.pressButton('Mark as read, disk2 has failed');
  await expect(tab).toHaveAccessibleName('Alerts, 1 unread');
  await app.relaunch();
  await expect(tab).toHaveAccessibleName('Alerts, 1 unread');
});

test('a swipe marks an alert read, and only a later tap opens it', async ({ page }) => {
  const card = getAlertCards(page).first();
  await card.hover();
  const { x, y, height } = (await card.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(card).toHaveAccessibleName(/^Critical, disk2 has failed/);
  await expect.poll(async () => (await card.boundingBox())?.x).toBeCloseTo(x, 0);

  await card.click();
  await expect(page.getByRole('heading', { name: 'disk2' })).toBeVisible();
});

test('Clear all asks, and a problem that continues does not return', async ({ app, ui, page }) => {
  await ui.pressButton('Clear all');
  await ui.pressInSheet('Cancel');
  await expect(getAlertCards(page)).toHaveCount(2);
  await ui.pressButton('Clear all');
  await ui.pressInSheet('Clear all');
  await app.runBackgroundTask();
  await expect(ui.getText('No alerts')).toBeVisible();
});

test('a tap opens the target on its own server, and Back returns to the feed', async ({
  ui,
  page,
}) => {
  await getAlertCards(page).first().click();
  await expect(page.getByRole('heading', { name: 'disk2' })).toBeVisible();
  await expect(ui.getText('1,024')).toBeVisible();
  await ui.goBack();
  await expectHeader(page, 'Attic');
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Alerts, 1 unread');
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test("a tap opens the target in its tab's detail pane", async ({ page }) => {
    await getAlertCards(page).first().click();
    await expect(page.getByRole('heading', { name: 'disk2' })).toBeVisible();
    await expectHeader(page, 'Attic');
  });
});
