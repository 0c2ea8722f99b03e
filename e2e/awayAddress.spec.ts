import { PROXY_HEADERS } from 'dev/nas';

import { expectHeader, listStoredServers } from './steps/appState';
import { enterFirstServer, openEditForm } from './steps/serverForm';
import { expect, test } from './support/fixtures';
import { getField } from './support/locators';

test.describe('with an away address in the form', () => {
  test.beforeEach(async ({ app, ui, nas, page }) => {
    await enterFirstServer(app, ui, nas.httpUrl);
    await page.getByRole('switch', { name: 'Allow self-signed certificate' }).click();
    await ui.pressButton('Advanced');
    await ui.fillField('Away address', nas.httpsUrl);
  });

  test('the app fails over to it when home is unreachable, and returns', async ({
    app,
    ui,
    nas,
    page,
  }) => {
    await ui.pressButton('Save');
    await expectHeader(page, 'Basement');
    expect(await listStoredServers(app)).toMatchObject([
      { pin: null, away: { pin: nas.fingerprint } },
    ]);

    nas.setScenario('http-unreachable');
    await app.pullToRefresh();
    await expectHeader(page, 'Basement', 'Online via away address');

    nas.setScenario('http-unreachable', false);
    await app.advanceClock(30_000);
    await app.pullToRefresh();
    await expectHeader(page, 'Basement');
  });

  test('its failure is shown before it can be saved', async ({ app, ui, nas, page }) => {
    nas.setScenario('proxy-headers');
    await ui.pressButton('Save');
    await expect(page.getByRole('alert')).toContainText('add its headers under Advanced');
    await expect(page.getByRole('alert')).toBeInViewport();
    expect(await listStoredServers(app)).toEqual([]);
    await ui.pressButton('Save');
    await expectHeader(page, 'Basement');
  });

  test('proxy headers are secrets that go only to it', async ({ app, ui, nas, page }) => {
    nas.setScenario('proxy-headers');
    for (const [index, [name, value]] of Object.entries(PROXY_HEADERS).entries()) {
      await ui.pressButton('Add header');
      await getField(page, 'Header name').nth(index).fill(name);
      await getField(page, 'Header value').nth(index).fill(value);
    }
    await ui.pressButton('Save');
    await expectHeader(page, 'Basement');
    nas.setScenario('http-unreachable');
    await app.relaunch();
    await expectHeader(page, 'Basement', 'Online via away address');

    const homeTraffic = nas.traffic.filter(entry => entry.channel === 'http');
    expect(JSON.stringify([homeTraffic, await app.dumpStorage()])).not.toContain(
      PROXY_HEADERS['CF-Access-Client-Secret'],
    );
  });
});

test('the link host is refused with a port, and otherwise replaces the host of web UI links', async ({
  app,
  ui,
  nas,
  page,
}) => {
  await app.open({ servers: [{ nas }] });
  await ui.openTab('containers');
  await page.getByRole('searchbox').fill('sonarr');
  await expect(ui.getButton('sonarr')).toBeVisible();
  await openEditForm(ui);
  await ui.pressButton('Advanced');
  await ui.fillField('Host for web UI links', 'localhost:8080');
  await ui.pressButton('Save');
  await expect(page.getByRole('alert')).toContainText('without a port');

  await ui.fillField('Host for web UI links', 'localhost');
  await ui.pressButton('Save');
  await ui.openTab('containers');
  await ui.pressButton('sonarr');
  await ui.pressButton('Open web UI');
  await expect.poll(app.getOpenedLinks).toEqual(['http://localhost:8989/']);
});
