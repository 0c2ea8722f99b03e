import { findByName } from 'dev/nas';

import { expectHeader, getAlertCards } from './steps/appState';
import { expect, test } from './support/fixtures';

test("acceptance 9: after a switch, every tab shows the second server's data", async ({
  app,
  ui,
  nas,
  startNas,
  page,
}) => {
  const attic = await startNas({ hostname: 'Attic' });
  attic.state.fixedCpuPct = 77;
  attic.setScenario('failed-disk');
  findByName(attic.state.containers, 'sonarr').name = 'a-container-in-attic';
  findByName(attic.state.vms, 'Ubuntu Server').name = 'A VM in Attic';
  await app.open({ servers: [{ nas }, { nas: attic }] });
  await expectHeader(page, 'Tower');
  // Mounts every tab with the first server's data.
  for (const tab of ['storage', 'containers', 'vms', 'alerts', 'dashboard'] as const) {
    await ui.openTab(tab);
  }

  await ui.openSwitcher();
  await ui.pressInSheet('Attic');
  await expect(page.getByLabel(/^CPU, 77/)).toBeVisible();
  await ui.openTab('storage');
  await expect(ui.getText('Degraded')).toBeVisible();
  await ui.openTab('containers');
  await expect(ui.getButton('a-container-in-attic')).toBeVisible();
  await ui.openTab('vms');
  await expect(ui.getButton('A VM in Attic')).toBeVisible();
  await ui.openTab('alerts');
  await expect(getAlertCards(page).first()).toContainText(/disk2 has failed.*Attic/);

  await app.relaunch();
  await expectHeader(page, 'Attic');
});

test('a row keeps the last array state and the unread count when its server goes offline', async ({
  app,
  ui,
  nas,
  startNas,
}) => {
  const attic = await startNas({ hostname: 'Attic' });
  attic.setScenario('failed-disk');
  await app.open({ servers: [{ nas }, { nas: attic }] });
  await ui.openSwitcher();
  const row = ui.getButton('Attic');
  await expect(row).toHaveAccessibleName('Attic, Unknown · Not seen yet');
  expect(attic.traffic).toEqual([]);

  await app.runBackgroundTask();
  await expect(row).toHaveAccessibleName(/Online · Last seen .*, Array: Degraded, 1 unread$/);
  attic.setScenario('unreachable');
  await app.runBackgroundTask();
  await expect(row).toHaveAccessibleName(/Offline · Last seen .*, Array: Degraded, 1 unread$/);
});
