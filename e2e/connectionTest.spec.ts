import { BELFRY_KEY, NO_ARRAY_KEY, VIEWER_KEY } from 'dev/nas';

import { expectHeader, listStoredServers } from './steps/appState';
import { enterFirstServer, getTestStep } from './steps/serverForm';
import { expect, test } from './support/fixtures';
import { getField } from './support/locators';

const FAILURES = [
  ['unreachable', 'Server answers', 'Nothing answers at this address'],
  ['sign-in-page', 'Unraid API', 'A sign-in page answers'],
  ['api-off', 'Unraid API', 'The Unraid API is stopped'],
  ['revoked-key', 'Key accepted', 'The server refused the API key'],
] as const;

test('the test stops at the step that fails and names the cause', async ({
  app,
  ui,
  nas,
  page,
}) => {
  await enterFirstServer(app, ui, nas.httpUrl);
  for (const [scenario, stepName, message] of FAILURES) {
    await test.step(scenario, async () => {
      nas.setScenario(scenario);
      await ui.pressButton('Test connection');
      await expect(page.getByRole('alert')).toContainText(message);
      await expect(getTestStep(page, `${stepName}, Failed`)).toBeVisible();
      await expect(getTestStep(page, 'Rights, Not checked')).toBeVisible();
      nas.setScenario(scenario, false);
    });
  }
});

test('a redirect and then its certificate are fixed with buttons', async ({
  app,
  ui,
  nas,
  page,
}) => {
  nas.setScenario('redirect');
  await enterFirstServer(app, ui, nas.httpUrl);
  await ui.pressButton('Test connection');
  await ui.pressButton('Use the https address');
  await expect(getField(page, 'URL')).toHaveValue(nas.httpsUrl);
  await ui.pressButton('Trust this certificate');
  await expect(ui.getText('Connected to Unraid')).toBeVisible();
  await ui.pressButton('Save');
  await expectHeader(page, 'Basement');
  expect(await listStoredServers(app)).toMatchObject([
    { baseUrl: nas.httpsUrl, allowSelfSigned: true },
  ]);
});

test('the offline banner leads to a test that offers the local network setting on iOS', async ({
  app,
  ui,
  nas,
  page,
}) => {
  await app.open({ servers: [{ nas }], system: { requiresLocalNetworkPermission: true } });
  await expectHeader(page, 'Tower');
  nas.setScenario('unreachable');
  await app.pullToRefresh();
  await expect(ui.getText('Showing data from')).toBeVisible();
  await ui.pressButton('Test connection');
  await ui.pressButton('Allow local network');
  expect(await app.getSettingsOpenCount()).toBe(1);
});

test("Create a key opens the server's page with only the rights that the app uses", async ({
  app,
  ui,
  nas,
}) => {
  await enterFirstServer(app, ui, new URL(nas.httpUrl).host, '');
  await ui.pressButton('Create a key');
  await expect
    .poll(async () => (await app.getOpenedLinks()).map(decodeURIComponent))
    .toEqual([
      `${nas.httpUrl}/ApiKeyAuthorize?name=Belfry&scopes=role:viewer,docker:update_any,vms:update_any,array:update_any`,
    ]);
});

test('Create a key asks for the address first', async ({ app, ui, page }) => {
  await enterFirstServer(app, ui, '');
  await ui.pressButton('Create a key');
  await expect(page.getByRole('alert')).toHaveText('Enter the server’s address.');
  await expect(getField(page, 'URL')).toBeFocused();
  expect(await app.getOpenedLinks()).toEqual([]);
});

test('the test lists the rights that a key lacks', async ({ app, ui, nas, page }) => {
  await enterFirstServer(app, ui, nas.httpUrl);
  for (const [apiKey, expectedLabel] of [
    [BELFRY_KEY, 'Rights, Passed, Can watch and control'],
    [
      VIEWER_KEY,
      'Rights, Warning, Not allowed: DOCKER: UPDATE_ANY, VMS: UPDATE_ANY, ARRAY: UPDATE_ANY',
    ],
    [NO_ARRAY_KEY, 'Rights, Warning, Not allowed: ARRAY: READ_ANY'],
  ] as const) {
    await ui.fillField('API key', apiKey);
    await ui.pressButton('Test connection');
    await expect(getTestStep(page, expectedLabel)).toBeVisible();
  }
});
