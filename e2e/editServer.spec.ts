import { ADMIN_KEY, BELFRY_KEY } from 'dev/nas';

import { expectHeader, getAlertCards, listStoredServers, readStoredKey } from './steps/appState';
import { fillServerForm, getTestStep, openEditForm } from './steps/serverForm';
import { expect, test } from './support/fixtures';
import { getField } from './support/locators';

test('acceptance 3: a revoked key sets auth_failed and asks for a new one', async ({
  app,
  ui,
  nas,
  page,
}) => {
  await app.open({ servers: [{ nas }] });
  await expectHeader(page, 'Tower');
  nas.setScenario('revoked-key');
  await app.pullToRefresh();
  await expectHeader(page, 'Tower', 'Key refused');

  await ui.pressButton('Update API key');
  await expect(getField(page, 'API key')).toBeEmpty();
  nas.setScenario('revoked-key', false);
  await ui.fillField('API key', BELFRY_KEY);
  await ui.pressButton('Save');
  await expectHeader(page, 'Tower');
  expect(await readStoredKey(app)).toBe(BELFRY_KEY);
});

test('a refused key that passes Test connection resumes polling', async ({
  app,
  ui,
  nas,
  page,
}) => {
  nas.setScenario('revoked-key');
  await app.open({ servers: [{ nas }] });
  await ui.pressButton('Update API key');
  nas.setScenario('revoked-key', false);
  await ui.pressButton('Test connection');
  await expect(getTestStep(page, 'Key accepted, Passed')).toBeVisible();
  await ui.goBack();
  await expectHeader(page, 'Tower');
});

test('acceptance 12: deleting the only server shows Welcome and removes its alerts, key and pin', async ({
  app,
  ui,
  nas,
  page,
}) => {
  nas.setScenario('failed-disk');
  const draft = { baseUrl: nas.httpsUrl, pin: nas.fingerprint, allowSelfSigned: true };
  await app.open({ servers: [{ nas, draft }] });
  await ui.openTab('alerts');
  await expect(getAlertCards(page).first()).toContainText('disk2 has failed');
  const { id } = (await listStoredServers(app))[0]!;

  await openEditForm(ui);
  await ui.pressButton('Delete');
  await expect(ui.sheet).toContainText('cached data and alerts are removed');
  await ui.pressInSheet('Delete');
  await expect(ui.getText('What you need')).toBeVisible();
  expect(await app.getSecret(`key.${id}`)).toBeNull();
  const storage = await app.dumpStorage();
  expect(Object.keys(storage).sort()).toEqual(['format', 'settings']);
  expect(JSON.stringify(storage)).not.toContain(nas.fingerprint);

  nas.setScenario('failed-disk', false);
  await ui.pressButton('Add server');
  await fillServerForm(ui, nas.httpUrl);
  await ui.pressButton('Save');
  await ui.openTab('alerts');
  await expect(ui.getText('No alerts')).toBeVisible();
});

test('a server is renamed while it is offline', async ({ app, ui, nas, page }) => {
  nas.setScenario('unreachable');
  await app.open({ servers: [{ nas }] });
  await ui.pressButton('Test connection');
  await expect(getTestStep(page, 'Server answers, Failed')).toBeVisible();
  await ui.fillField('Name', '<b>{{x}}</b> $t(x)');
  await page.getByRole('radio', { name: '30' }).click();
  await ui.pressButton('Save');
  await expectHeader(page, '<b>{{x}}</b> $t(x)', 'Offline');
  expect(await listStoredServers(app)).toMatchObject([{ refreshSec: 30 }]);
});

test('a changed host does not get the stored key unasked', async ({ app, ui, nas, startNas }) => {
  const otherNas = await startNas();
  await app.open({ servers: [{ nas }] });
  await openEditForm(ui);
  await ui.fillField('URL', otherNas.httpUrl);
  await ui.pressButton('Save');
  await expect(ui.sheet).toContainText(`would be sent to ${new URL(otherNas.httpUrl).host}`);
  await ui.pressInSheet('Cancel');
  expect(otherNas.traffic).toEqual([]);
  expect(await listStoredServers(app)).toMatchObject([{ baseUrl: nas.httpUrl }]);
});

test("a changed host does not show the old host's cache", async ({
  app,
  ui,
  nas,
  startNas,
  page,
}) => {
  const otherNas = await startNas();
  await app.open({ servers: [{ nas }] });
  await expectHeader(page, 'Tower');
  await openEditForm(ui);
  await ui.fillField('URL', otherNas.httpUrl);
  await ui.pressButton('Test connection');
  await ui.pressInSheet('Send stored key');
  await expect(ui.getText('Connected to Unraid')).toBeVisible();
  otherNas.setScenario('unreachable');
  await ui.pressButton('Save');
  await expect(ui.getText('Can’t read this server')).toBeVisible();
  await expect(ui.getText('Hostname')).toHaveCount(0);
});

test('a failing keystore is explained, and keeps the server from being deleted', async ({
  app,
  ui,
  nas,
  page,
}) => {
  await app.open({ servers: [{ nas }], system: { areSecretsFailing: true } });
  await ui.pressButton('Update API key');
  await expect(getField(page, 'URL')).toHaveValue(nas.httpUrl);
  await expect(ui.getText('The API key could not be read')).toBeVisible();
  await ui.pressButton('Delete');
  await ui.pressInSheet('Delete');
  await expect(page.getByRole('alert')).toContainText('secure storage is not available');
  expect(await listStoredServers(app)).toHaveLength(1);
});

test('a full disk refuses a new address and keeps the stored key', async ({
  app,
  ui,
  nas,
  startNas,
  page,
}) => {
  const otherNas = await startNas();
  await app.open({ servers: [{ nas }], system: { isStorageFailing: true } });
  await expectHeader(page, 'Tower');
  await openEditForm(ui);
  await fillServerForm(ui, otherNas.httpUrl, BELFRY_KEY);
  await ui.pressButton('Save');
  await expect(page.getByRole('alert')).toContainText('Free up some storage space');
  expect(await readStoredKey(app)).toBe(ADMIN_KEY);
});
