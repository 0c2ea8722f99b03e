import { findByName } from 'dev/nas';

import { expect, test } from './support/serverFixtures';

test('restarting and created containers are not shown as stopped', async ({ ui, nas, screens }) => {
  nas.setScenario('crash-loop');
  await screens.launchOnTab('containers');
  await screens.searchList('radarr');
  await expect(ui.getButton('radarr, Restarting')).toBeVisible();
  await screens.searchList('jellyfin');
  await expect(ui.getButton('jellyfin, Created')).toBeVisible();
});

test('container CPU is a share of the whole host', async ({ screens }) => {
  await screens.launchOnContainer('plex');
  await expect(screens.getTile('CPU')).toHaveAccessibleName('CPU, 2.9%');
  await expect(screens.getTile('Memory')).toHaveAccessibleName('Memory, 1.4 GiB');
});

test('a list that fails keeps its rows, with their time', async ({ ui, nas, screens }) => {
  await screens.launchOnTab('containers');
  nas.setScenario('docker-error');
  await screens.refreshServer();
  await expect(ui.getText('The server could not provide this')).toBeVisible();
  await expect(ui.getText('Showing data from')).toBeVisible();
  await expect(ui.getButton('gluetun')).toBeVisible();
});

for (const [tab, scenario, notice] of [
  ['containers', 'docker-off', 'Docker is off'],
  ['vms', 'vms-off', 'VMs are off'],
] as const) {
  test(`"${notice}" replaces the rows`, async ({ ui, nas, screens }) => {
    await screens.launchOnTab(tab);
    nas.setScenario(scenario);
    await screens.refreshServer();
    await expect(ui.getText(notice)).toBeVisible();
    await expect(ui.getText('Running')).toHaveCount(0);
  });
}

test('a removed container leaves a notice on its detail', async ({ ui, nas, screens }) => {
  await screens.launchOnContainer('plex');
  nas.state.containers = nas.state.containers.filter(container => container.name !== 'plex');
  await screens.refreshServer();
  await expect(ui.getText('No longer on this server')).toBeVisible();
});

test('a web UI opens on the server’s host and the published port', async ({
  app,
  ui,
  nas,
  screens,
}) => {
  const publicPort = Number(new URL(nas.httpUrl).port);
  findByName(nas.state.containers, 'nextcloud').ports = [
    { privatePort: 80, publicPort, type: 'TCP' },
  ];
  await screens.launchOnContainer('nextcloud');
  await ui.pressButton('Open web UI');
  await expect.poll(app.getOpenedLinks).toEqual([`${nas.httpUrl}/`]);
});

test('a container on its own IP links to that address', async ({ ui, screens }) => {
  await screens.launchOnContainer('pihole');
  await expect(ui.getButton('Open web UI')).toContainText('http://192.0.2.53/admin');
});

test('a label that is not http gives no web UI link', async ({ ui, screens }) => {
  await screens.launchOnContainer('heimdall');
  await expect(ui.getText('Server port 8088')).toBeVisible();
  await expect(ui.getButton('Open web UI')).toBeHidden();
});

test('hostile names and log lines stay text', async ({ page, ui, nas, screens }) => {
  const markup = '<b>bold</b><img src=x onerror=alert(1)>';
  nas.setScenario('hostile-text');
  await screens.launchOnTab('vms');
  for (const name of [markup, '{{x}}', '$t(x)', '__proto__']) {
    await screens.searchList(name);
    await expect(ui.getButton(`${name}, Running`)).toContainText(name);
    await expect(ui.getButton(`Stop ${name}`)).toBeEnabled();
  }
  await ui.openTab('containers');
  await screens.searchList('$t(x)');
  await ui.pressButton('Stop $t(x)');
  await expect(ui.sheet).toContainText('Stop $t(x)?');
  await ui.pressInSheet('Cancel');
  await screens.searchList('plex');
  await ui.pressButton('plex');
  await ui.pressButton('Logs');
  await expect(page.getByRole('log')).toContainText(markup);
  await expect(page.locator('#root b, img[src="x"]')).toHaveCount(0);
});

test.describe('on the large server', () => {
  test.use({ nasOptions: { size: 'large' } });

  test('search matches images, and the chips count its results', async ({ page, ui, screens }) => {
    await screens.launchOnTab('containers');
    await expect(page.getByRole('radio')).toHaveText(['All100', 'Running84', 'Stopped16']);
    await screens.searchList('ITZG');
    await expect(page.getByRole('radio')).toHaveText(['All4', 'Running0', 'Stopped4']);
    await page.getByRole('radio', { name: 'Running' }).click();
    await expect(ui.getText('No matches')).toBeVisible();
    await ui.pressButton('Clear');
    await expect(page.getByRole('radio', { name: 'All, 100' })).toBeChecked();
  });

  test('a search from far down the list shows its first result', async ({ ui, screens }) => {
    await screens.launchOnTab('containers');
    await ui.revealRow('grafana-4');
    await screens.searchList('arr');
    await expect(ui.getButton('prowlarr')).toBeInViewport();
  });

  test('the update filter lists the containers with an update', async ({ page, nas, screens }) => {
    nas.setScenario('container-updates');
    await screens.launchOnTab('containers');
    await page.getByRole('radio', { name: 'Update available, 3' }).click();
    await expect(page.getByRole('button', { name: /, Update available,/ })).toHaveCount(3);
  });

  test('VMs are searched and filtered together', async ({ page, ui, screens }) => {
    await screens.launchOnTab('vms');
    await screens.searchList('clone 5');
    await page.getByRole('radio', { name: 'Stopped, 2' }).click();
    await expect(ui.getButton('Windows 11 clone 5')).toBeVisible();
    await expect(ui.getButton('Ubuntu Server clone 5')).toBeHidden();
  });
});
