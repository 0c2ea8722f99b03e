import { expect, test } from './support/serverFixtures';

test('a check starts without correcting, and can be cancelled', async ({ ui, nas, screens }) => {
  await screens.launchOnTab('storage');
  await screens.confirmAction('Start check');
  await expect
    .poll(() => nas.state.parity)
    .toMatchObject({ status: 'RUNNING', isCorrecting: false });
  await screens.confirmAction('Cancel check');
  await expect(ui.getText(/^Cancelled$/)).toBeVisible();
});

test('a check pauses at its percentage with its errors, and resumes', async ({
  ui,
  nas,
  clock,
  screens,
}) => {
  nas.setScenario('parity-check');
  await screens.launchOnTab('storage');
  const timeLeft = ui.getText(/^About 11\sh 5\d\smin$/);
  await expect(timeLeft).toBeVisible();
  await ui.pressButton('Pause Parity check');
  await clock.advanceTime(2000);
  await expect(timeLeft).toBeHidden();
  await ui.openTab('dashboard');
  await ui.pressButton('Array, Started, 8 disks, Parity check · Paused · 37% · 3 errors');
  await ui.pressButton('Resume Parity check');
  await clock.advanceTime(2000);
  await expect(timeLeft).toBeVisible();
});

test('API 4.25 offers no pause, since its resume restarts the check', async ({
  ui,
  nas,
  screens,
}) => {
  nas.state.apiVersion = '4.25';
  nas.setScenario('parity-check');
  await screens.launchOnTab('storage');
  await expect(ui.getButton('Cancel check')).toBeVisible();
  await expect(ui.getButton('Pause Parity check')).toBeHidden();
});

for (const buttonLabel of ['Start check', 'Stop array']) {
  test(`a refused "${buttonLabel}" shows its error`, async ({ ui, nas, screens }) => {
    nas.setScenario('action-failure');
    await screens.launchOnTab('storage');
    await screens.confirmAction(buttonLabel);
    await expect(ui.getText('The server could not do this')).toBeVisible();
    await expect(ui.getButton(buttonLabel)).toBeEnabled();
  });
}

test('the history lists each run', async ({ ui, screens }) => {
  await screens.launchOnTab('storage');
  await ui.pressButton('Parity history');
  await expect(ui.getText(/^Completed$/)).toHaveCount(3);
  await expect(ui.getText(/^Cancelled$/)).toHaveCount(1);
  await expect(ui.getText('20 h 35 min')).toBeVisible();
  await expect(ui.getText(/^12$/)).toBeVisible();
});

test('a missing history file is no error', async ({ ui, nas, screens }) => {
  nas.setScenario('no-parity-history');
  await screens.launchOnTab('storage');
  await ui.pressButton('Parity history');
  await expect(ui.getText('No checks yet')).toBeVisible();
});

test('the array stops and starts without an alert', async ({ ui, screens }) => {
  await screens.launchOnTab('storage');
  await screens.confirmAction('Stop array');
  await expect(ui.getText('The array is stopped')).toBeVisible();
  await screens.confirmAction('Start array');
  await expect(ui.getButton('Stop array')).toBeEnabled();
  await expect(ui.getText(/TB free$/)).toBeVisible();
  await screens.expectNoAlerts();
});

test('stopping names what it ends, and warns of an encrypted array', async ({
  ui,
  nas,
  screens,
}) => {
  nas.setScenario('large');
  nas.setScenario('encrypted-array');
  await screens.launchOnTab('storage');
  await ui.pressButton('Stop array');
  await expect(ui.sheet).toContainText(
    /containers will stop: plex, .*VMs will stop: Home Assistant/s,
  );
  await expect(ui.sheet).not.toContainText(/duplicati|Windows 11/);
  await expect(ui.sheet).toContainText('This array is encrypted');
  await ui.pressInSheet('Cancel');
});

test('stopping through the away address warns of it', async ({ app, ui, nas, screens }) => {
  nas.setScenario('http-unreachable');
  const away = { baseUrl: nas.httpsUrl, pin: nas.fingerprint };
  await app.open({ servers: [{ nas, draft: { away, allowSelfSigned: true } }] });
  await expect(screens.header).toHaveAccessibleName(/Online via away address/);
  await ui.openTab('storage');
  await ui.pressButton('Stop array');
  await expect(ui.sheet).toContainText('You are connected through the away address');
});
