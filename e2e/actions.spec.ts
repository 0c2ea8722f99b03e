import { findByName, VIEWER_KEY } from 'dev/nas';

import { API_VERSIONS, expect, listRequests, test } from './support/serverFixtures';

for (const apiVersion of API_VERSIONS) {
  test.describe(`API ${apiVersion}`, () => {
    test.use({ nasOptions: { apiVersion } });

    test('acceptance 5: a restart shows restarting, then running, and raises no alert', async ({
      ui,
      nas,
      screens,
    }) => {
      await screens.launchOnTab('containers');
      await screens.searchList('plex');
      await screens.confirmAction('Restart plex', 'Restart');
      await expect(ui.getButton('plex, Restarting')).toBeVisible();
      await expect(ui.getButton('plex, Running')).toBeVisible();
      expect(listRequests(nas, 'Action')).toHaveLength(1);
      await screens.refreshServer();
      await screens.expectNoAlerts();
    });

    test('acceptance 6: a paused VM offers only Resume and Stop, and resumes', async ({
      page,
      ui,
      nas,
      clock,
      screens,
    }) => {
      nas.setScenario('paused-vm');
      await screens.launchOnTab('vms');
      const buttons = page.getByRole('button', { name: /^\w+ Ubuntu Server$/ });
      await expect(buttons).toHaveText([/Resume$/, /Stop$/]);
      await ui.pressButton('Resume Ubuntu Server');
      await expect(ui.getButton('Ubuntu Server, Resuming')).toBeVisible();
      await expect(ui.getButton('Stop Ubuntu Server')).toBeDisabled();
      await clock.advanceTime(2000);
      await expect(ui.getButton('Ubuntu Server, Running')).toBeVisible();
      await expect(buttons).toHaveText([/Pause$/, /Stop$/]);
    });
  });
}

test('a failed action shows its error and the previous state', async ({ ui, nas, screens }) => {
  nas.setScenario('action-failure');
  await screens.launchOnTab('containers');
  await ui.pressButton('Start duplicati');
  await expect(ui.getText(/could not do this: .*port is already allocated/)).toBeVisible();
  await expect(ui.getButton('duplicati, Stopped')).toBeVisible();
  await expect(ui.getButton('Start duplicati')).toBeEnabled();
  await ui.pressButton('Dismiss');
  await expect(ui.getText('could not do this')).toBeHidden();
});

test('a cancelled confirmation sends nothing', async ({ ui, nas, screens }) => {
  await screens.launchOnTab('vms');
  await ui.pressButton('Stop Home Assistant');
  await expect(ui.sheet).toContainText('cuts its power after 10 seconds');
  await ui.pressInSheet('Cancel');
  await screens.refreshServer();
  expect(listRequests(nas, 'Action')).toEqual([]);
});

test('no action is available offline', async ({ ui, nas, screens }) => {
  await screens.launchOnTab('storage');
  nas.setScenario('unreachable');
  await screens.refreshServer();
  await expect(ui.getButton('Stop array')).toBeDisabled();
  await expect(ui.getButton('Start check')).toBeDisabled();
  await ui.openTab('containers');
  await expect(ui.getButton('Start duplicati')).toBeDisabled();
  await ui.openTab('vms');
  await expect(ui.getButton('Pause Home Assistant')).toBeDisabled();
});

test('a double tap sends one action', async ({ ui, nas, clock, screens }) => {
  await screens.launchOnTab('vms');
  await ui.getButton('Start Debian Lab').dblclick();
  await clock.advanceTime(2000);
  await expect(ui.getButton('Debian Lab, Running')).toBeVisible();
  expect(listRequests(nas, 'Action')).toHaveLength(1);
});

test('an action stays with its server after a switch', async ({
  app,
  ui,
  nas,
  startNas,
  screens,
}) => {
  const otherNas = await startNas({ hostname: 'Attic' });
  await app.open({ servers: [{ nas }, { nas: otherNas }] });
  await expect(screens.header).toHaveAccessibleName(/Online/);
  await ui.openTab('vms');
  nas.setScenario('slow');
  await ui.pressButton('Start Debian Lab');
  await ui.openSwitcher();
  await ui.pressInSheet('Attic');
  nas.setScenario('slow', false);
  await expect(ui.getButton('Start Debian Lab')).toBeEnabled();
  await expect.poll(() => findByName(nas.state.vms, 'Debian Lab').state).toBe('RUNNING');
  await expect(ui.getButton('Debian Lab, Shut off')).toBeVisible();
  expect(listRequests(otherNas, 'Action')).toEqual([]);

  await ui.openSwitcher();
  await ui.pressInSheet('Tower');
  await expect(ui.getButton('Debian Lab, Running')).toBeVisible();
  await screens.expectNoAlerts();
});

test('an action uses the new id of a recreated container', async ({ ui, nas, clock, screens }) => {
  await screens.launchOnTab('containers');
  await clock.waitForIdle();
  findByName(nas.state.containers, 'duplicati').id = 'ab'.repeat(32);
  await ui.pressButton('Start duplicati');
  await clock.advanceTime(2000);
  await expect(ui.getButton('duplicati')).toHaveAccessibleName(/^duplicati, Running/);
});

test('a viewer key disables each action and names its right', async ({ ui, screens }) => {
  await screens.launchOnTab('dashboard', VIEWER_KEY);
  await expect(screens.getTile('CPU')).toContainText('21%');
  for (const [tab, buttonLabel, right] of [
    ['storage', 'Stop array', 'ARRAY: UPDATE_ANY'],
    ['containers', 'Start duplicati', 'DOCKER: UPDATE_ANY'],
    ['vms', 'Start Debian Lab', 'VMS: UPDATE_ANY'],
  ] as const) {
    await ui.openTab(tab);
    await expect(ui.getButton(buttonLabel)).toBeDisabled();
    await expect(ui.getText(`The API key needs the right ${right}.`)).toBeVisible();
  }
});

test.describe('a container update', () => {
  test.beforeEach(({ nas }) => nas.setScenario('container-updates'));

  test('outlasts a gateway timeout and raises no alert', async ({ ui, nas, screens }) => {
    nas.setScenario('slow-update');
    nas.state.slowUpdateMs = 60_000;
    await screens.launchOnTab('containers');
    await screens.searchList('plex');
    await screens.confirmAction('Update plex', 'Update');
    await expect.poll(() => listRequests(nas, 'Action')).toMatchObject([{ status: 504 }]);
    await screens.refreshServer();
    await expect(ui.getButton('plex, Updating')).toBeVisible();
    nas.setScenario('slow-update', false);
    await expect(ui.getButton('plex, Running')).not.toContainText('Update available');
    expect(listRequests(nas, 'Action')).toHaveLength(1);
    await screens.expectNoAlerts();
  });

  test('remains available after it fails', async ({ ui, nas, screens }) => {
    nas.setScenario('action-failure');
    await screens.launchOnContainer('plex');
    await screens.confirmAction('Update plex', 'Update');
    await expect(ui.getText('The server could not do this')).toBeVisible();
    await expect(ui.getButton('Update plex')).toBeEnabled();
  });

  test('is not offered on API 4.25', async ({ ui, nas, screens }) => {
    nas.state.apiVersion = '4.25';
    await screens.launchOnContainer('plex');
    await expect(ui.getButton('Restart plex')).toBeVisible();
    await expect(ui.getButton('Update plex')).toBeHidden();
  });
});
