import { expectHeader, listStoredServers } from './steps/appState';
import { enterFirstServer, getTestStep } from './steps/serverForm';
import { expect, test } from './support/fixtures';

test('with the toggle off, a self-signed certificate is a TLS error and http is not tried', async ({
  app,
  ui,
  nas,
  page,
}) => {
  await enterFirstServer(app, ui, new URL(nas.httpsUrl).host);
  await ui.pressButton('Test connection');
  await expect(page.getByRole('alert')).toContainText('certificate is not trusted');
  await expect(ui.getButton('Save')).toBeDisabled();
  expect(await app.getRequestedUrls()).toEqual([`${nas.httpsUrl}/graphql`]);
  expect(nas.traffic).toEqual([]);
});

test('with the toggle on, the test shows the fingerprint and Save pins it', async ({
  app,
  ui,
  nas,
  page,
}) => {
  await enterFirstServer(app, ui, nas.httpsUrl);
  await page.getByRole('switch', { name: 'Allow self-signed certificate' }).click();
  await ui.pressButton('Test connection');
  await expect(
    getTestStep(page, `Certificate, Passed, SHA-256 fingerprint, ${nas.fingerprint}`),
  ).toBeVisible();
  await ui.pressButton('Save');
  await expectHeader(page, 'Basement');
  expect(await listStoredServers(app)).toMatchObject([{ pin: nas.fingerprint }]);
});

test('a changed certificate gets no request until the user trusts it', async ({
  app,
  ui,
  nas,
  page,
}) => {
  const draft = { baseUrl: nas.httpsUrl, pin: nas.fingerprint, allowSelfSigned: true };
  nas.setScenario('changed-certificate');
  await app.open({ servers: [{ nas, draft }] });
  await expect(ui.getText('certificate has changed')).toBeVisible();
  await ui.pressButton('Test connection');
  await expect(
    getTestStep(page, `Certificate, Failed, SHA-256 fingerprint, ${nas.fingerprint}`),
  ).toBeVisible();
  expect(nas.traffic).toEqual([]);

  await ui.pressButton('Trust this certificate');
  await expect(ui.getText('Connected to Unraid')).toBeVisible();
  await ui.pressButton('Save');
  await expectHeader(page, 'Tower');
  expect(await listStoredServers(app)).toMatchObject([{ pin: nas.fingerprint }]);
});

test('leaving the form with a newly trusted certificate asks first', async ({ app, ui, nas }) => {
  const draft = { baseUrl: nas.httpsUrl, pin: nas.fingerprint, allowSelfSigned: true };
  nas.setScenario('changed-certificate');
  await app.open({ servers: [{ nas, draft }] });
  await ui.pressButton('Test connection');
  await ui.pressButton('Trust this certificate');
  await expect(ui.getText('Connected to Unraid')).toBeVisible();
  await ui.goBack();
  await expect(ui.sheet).toContainText('Discard your changes?');
});

test('a saved address that needed no pin does not trust a new certificate unasked', async ({
  app,
  ui,
  nas,
}) => {
  await app.open({ servers: [{ nas, draft: { baseUrl: nas.httpsUrl, allowSelfSigned: true } }] });
  await ui.pressButton('Test connection');
  await expect(ui.getButton('Trust this certificate')).toBeVisible();
  expect(nas.traffic).toEqual([]);
});
