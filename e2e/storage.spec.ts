import { findByName, SCOPED_KEY } from 'dev/nas';

import { expect, test } from './support/serverFixtures';

test('disk cards show true sizes and states', async ({ ui, nas, screens }) => {
  Object.assign(findByName(nas.state.disks, 'disk3'), { fsUsedKB: 2_000_000_000, tempC: 35 });
  nas.setScenario('hot-disk');
  nas.setScenario('sleeping-disks');
  await screens.launchOnTab('storage');
  const expectedLabels = {
    parity: /^parity, OK, Size: 12\sTB, Temperature/,
    disk1: /^disk1, Too hot, .*Temperature: 53\s°C/,
    disk3: /^disk3, OK, Size: 8\sTB, Used: 2\sTB, Temperature: 35\s°C/,
    disk4: /^disk4, Standby, .*Temperature: Standby/,
    cache2: /^cache2, OK, Size: 1\sTB, Temperature/,
  };
  for (const [name, expectedLabel] of Object.entries(expectedLabels)) {
    await expect(await ui.revealRow(name)).toHaveAccessibleName(expectedLabel);
  }
});

test('a pool-only server shows its pool, counted once', async ({ ui, nas, screens }) => {
  nas.setScenario('pool-only');
  findByName(nas.state.disks, 'cache').fsUsedKB = 250_000_000;
  await screens.launchOnTab('dashboard');
  await ui.pressButton('Storage, 250 GB, of 1 TB');
  await expect(ui.getText('750 GB free')).toBeVisible();
  await expect(ui.getText(/^250\sGB of 1\sTB$/)).toHaveCount(1);
  await expect(ui.getText('No parity disk')).toBeVisible();
});

test('a disabled and a vanished disk degrade the array', async ({ ui, nas, screens }) => {
  await screens.launchOnTab('dashboard');
  await expect(ui.getButton('Array, Started')).toBeVisible();
  nas.setScenario('failed-disk');
  nas.setScenario('vanished-disk');
  await screens.refreshServer();
  await expect(ui.getButton('Array, Degraded')).toContainText('Failed or missing: disk2, disk3');
  await ui.pressButton('Array');
  await expect(await ui.revealRow('disk2')).toHaveAccessibleName(/^disk2, Failed/);
  await expect(await ui.revealRow('disk3')).toHaveAccessibleName(
    /^disk3, Missing, Size: 8\sTB, Temperature: Not reported/,
  );
});

test('a disk that was removed on purpose can be forgotten', async ({ ui, nas, screens }) => {
  await screens.launchOnTab('storage');
  nas.state.disks = nas.state.disks.filter(disk => disk.name !== 'disk1');
  await screens.refreshServer();
  await expect(ui.getText('Failed or missing: disk1')).toBeVisible();
  await ui.openRow('disk1');
  await screens.confirmAction('Forget this disk');
  await expect(ui.getText('No longer on this server')).toBeVisible();
  await ui.goBack();
  await ui.openTab('dashboard');
  await expect(ui.getButton('Array, Started, 7 disks')).toBeVisible();
});

test('SMART is read only by its button', async ({ ui, nas, screens }) => {
  await screens.launchOnTab('storage');
  await ui.openRow('disk1');
  await expect(screens.getTile('SMART status')).toContainText('Not reported');
  await screens.refreshServer();
  expect(nas.diskWakingQueries).toEqual([]);
  await ui.pressButton('Read SMART (wakes sleeping disks)');
  await expect(screens.getTile('SMART status')).toContainText('Passed');
  await screens.refreshServer();
  expect(nas.diskWakingQueries).toHaveLength(1);
});

test('shares show their free space, with its time when offline', async ({ ui, nas, screens }) => {
  findByName(nas.state.disks, 'cache').fsUsedKB = 250_000_000;
  await screens.launchOnTab('storage');
  await ui.pressButton('Shares');
  await expect(ui.getText('750 GB free · Application data')).toBeVisible();
  nas.setScenario('unreachable');
  await screens.refreshServer();
  await expect(ui.getText('Showing data from')).toBeVisible();
  await expect(ui.getText('750 GB free · Application data')).toBeVisible();
});

test('shares name the right that the key lacks', async ({ ui, screens }) => {
  await screens.launchOnTab('storage', SCOPED_KEY);
  await ui.pressButton('Shares');
  await expect(ui.getText('The API key needs the right SHARE: READ_ANY.')).toBeVisible();
});
