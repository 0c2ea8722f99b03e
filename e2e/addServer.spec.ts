import { ADMIN_KEY } from 'dev/nas';

import { expectHeader, listStoredServers, readStoredKey } from './steps/appState';
import { enterFirstServer, getTestStep } from './steps/serverForm';
import { expect, test } from './support/fixtures';
import { getField } from './support/locators';

test('acceptance 1: a tested server is saved, and the Dashboard shows its CPU', async ({
  app,
  ui,
  nas,
  page,
}) => {
  nas.state.osVersion = '7.2.3';
  nas.state.fixedCpuPct = 41;
  await enterFirstServer(app, ui, nas.httpUrl);
  await ui.pressButton('Test connection');
  await expect(ui.getText('Connected to Unraid 7.2.3')).toBeVisible();
  await ui.pressButton('Save');
  await expect(page.getByLabel(/^CPU, 41/)).toBeVisible();
  expect(await readStoredKey(app)).toBe(ADMIN_KEY);
  expect(JSON.stringify(await app.dumpStorage())).not.toContain(ADMIN_KEY);
});

test('acceptance 2: Unraid 6.11 blocks Save with a version message', async ({
  app,
  ui,
  nas,
  page,
}) => {
  nas.setScenario('os-6.11');
  await enterFirstServer(app, ui, nas.httpUrl);
  await ui.pressButton('Test connection');
  await expect(page.getByRole('alert')).toContainText('Unraid 6.11.5 is too old');
  await expect(getTestStep(page, 'Version, Failed')).toBeVisible();
  await expect(ui.getButton('Save')).toBeDisabled();
});

test('Save tests first, so an untested 6.11 is not stored', async ({ app, ui, nas, page }) => {
  nas.setScenario('os-6.11');
  await enterFirstServer(app, ui, nas.httpUrl);
  await ui.pressButton('Save');
  await expect(page.getByRole('alert')).toContainText('is too old');
  await expect(page.getByRole('alert')).toBeInViewport();
  expect(await listStoredServers(app)).toEqual([]);
});

test('Unraid 7.1 is saved with a warning', async ({ app, ui, nas, page }) => {
  nas.setScenario('os-7.1');
  await enterFirstServer(app, ui, nas.httpUrl);
  await ui.pressButton('Test connection');
  await expect(ui.getText('Unraid 7.2 or later is recommended')).toBeVisible();
  await ui.pressButton('Save');
  await expectHeader(page, 'Basement');
});

test('a pasted web UI page and a key with spaces are cleaned', async ({ app, ui, nas, page }) => {
  const pastedUrl = ` ${nas.httpUrl.toUpperCase()}/Docker?tab=2#top `;
  await enterFirstServer(app, ui, pastedUrl, ` ${ADMIN_KEY} `);
  await ui.pressButton('Save');
  await expectHeader(page, 'Basement');
  expect(await listStoredServers(app)).toMatchObject([{ baseUrl: nas.httpUrl }]);
});

test('an address without a scheme shows the scheme that answered', async ({
  app,
  ui,
  nas,
  page,
}) => {
  await enterFirstServer(app, ui, `${new URL(nas.httpUrl).host}/graphql`);
  await ui.pressButton('Test connection');
  await expect(getTestStep(page, `Address, Passed, ${nas.httpUrl}`)).toBeVisible();
  await expect(getField(page, 'URL')).toHaveValue(nas.httpUrl);
});

test('plain http to a public host asks, and Cancel sends nothing', async ({ app, ui, context }) => {
  await enterFirstServer(app, ui, 'http://tower.invalid');
  // No request can leave the browser, even if the question were skipped.
  await context.setOffline(true);
  await ui.pressButton('Save');
  await expect(ui.sheet).toContainText('tower.invalid is not a local address');
  await ui.pressInSheet('Cancel');
  await expect(ui.getButton('Save')).toBeEnabled();
  expect(await app.getRequestedUrls()).toEqual([]);
});

test('an empty form shows an error for each field', async ({ app, ui, page }) => {
  await app.open();
  await ui.pressButton('Add server');
  await ui.pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText([/Enter a name/, /address/, /API key/]);
  await expect(getField(page, 'Name')).toBeFocused();
});

test('a name that is erased while Save tests is not stored', async ({ app, ui, nas }) => {
  nas.setScenario('slow');
  await enterFirstServer(app, ui, nas.httpUrl);
  await ui.pressButton('Save');
  await expect.poll(() => nas.traffic.length).toBeGreaterThan(0);
  await ui.fillField('Name', '');
  nas.setScenario('slow', false);
  await expect(ui.getText('Connected to Unraid')).toBeVisible();
  await expect(ui.getButton('Save')).toBeEnabled();
  expect(await listStoredServers(app)).toEqual([]);
});

test('a failing keystore keeps the form, and Save works once it recovers', async ({
  app,
  ui,
  nas,
  page,
}) => {
  await enterFirstServer(app, ui, nas.httpUrl);
  await app.setSystemState({ areSecretsFailing: true });
  await ui.pressButton('Save');
  await expect(page.getByRole('alert')).toContainText('secure storage is not available');
  await expect(page.getByRole('alert')).toBeInViewport();
  expect(await listStoredServers(app)).toEqual([]);

  await app.setSystemState({ areSecretsFailing: false });
  await ui.pressButton('Save');
  await expectHeader(page, 'Basement');
});

test('a double tap on Save adds one server', async ({ app, ui, nas, page }) => {
  await enterFirstServer(app, ui, nas.httpUrl);
  // Both clicks arrive in one task, before React can disable the button.
  await ui.getButton('Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expectHeader(page, 'Basement');
  expect(await listStoredServers(app)).toHaveLength(1);
});

test('typed text is discarded only after a question', async ({ app, ui, nas, page }) => {
  await enterFirstServer(app, ui, nas.httpUrl);
  await ui.goBack();
  await ui.pressInSheet('Cancel');
  await expect(getField(page, 'API key')).toHaveValue(ADMIN_KEY);

  await ui.goBack();
  await ui.pressInSheet('Discard');
  await ui.pressButton('Add server');
  await expect(getField(page, 'API key')).toBeEmpty();
});
