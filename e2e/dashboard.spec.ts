import { API_VERSIONS, expect, listRequests, test } from './support/serverFixtures';

const DATA_AGE = /^Showing data from .*\d:\d\d\s[AP]M$/;

test('acceptance 4: cached figures stay offline, and the app reconnects by itself', async ({
  context,
  ui,
  nas,
  clock,
  screens,
}) => {
  await screens.launchOnTab('dashboard');
  await clock.waitForIdle();
  await context.setOffline(true);
  nas.state.fixedCpuPct = 64;
  await clock.advanceTime(5000);
  await expect(screens.header).toHaveAccessibleName(/Offline/);
  await expect(ui.getText(DATA_AGE)).toBeVisible();
  await expect(screens.getTile('CPU')).toContainText('21%');

  await context.setOffline(false);
  await clock.advanceTime(2000);
  await expect(screens.header).toHaveAccessibleName(/Online/);
  await expect(screens.getTile('CPU')).toContainText('64%');
  await expect(ui.getText(DATA_AGE)).toBeHidden();
});

test('a launch shows cached figures with their time before any reply', async ({
  app,
  ui,
  nas,
  clock,
  screens,
}) => {
  await screens.launchOnTab('dashboard');
  await app.setWallTime(Date.UTC(2030, 2, 4, 9, 30));
  await clock.advanceTime(5000);
  await app.setWallTime(Date.UTC(2030, 2, 6, 18, 0));
  nas.setScenario('hanging');
  await app.relaunch();
  await expect(screens.getTile('CPU')).toContainText('21%');
  await expect(screens.header).toHaveAccessibleName(/Connecting… · Last seen 2 days ago/);
  await clock.resumeTime();
  await expect(ui.getText(/^Showing data from Mar 4, 9:30\sAM$/)).toBeVisible();
  await expect(screens.header).toHaveAccessibleName(/Connecting…/);
});

test('the tiles show the server’s figures', async ({ ui, screens }) => {
  await screens.launchOnTab('dashboard');
  await expect(ui.getButton('Array')).toHaveAccessibleName(/Started, 8 disks, .* 0 errors$/);
  await expect(screens.getTile('Memory')).toHaveAccessibleName('Memory, 26.9 GiB, of 64 GiB');
  await expect(screens.getTile('Uptime')).toContainText('12 d 5 h');
  await expect(screens.getTile('Disk I/O')).toHaveAccessibleName(
    'Disk I/O, Not reported, Needs the Management Agent',
  );
  await expect(ui.getButton('Network')).toHaveAccessibleName('Network, 2 MB/s, In, 500 kB/s, Out');
});

test('a counter reset drops the rate instead of showing a wrong one', async ({
  ui,
  nas,
  clock,
  screens,
}) => {
  await screens.launchOnTab('dashboard');
  await ui.pressButton('Network');
  await clock.advanceTime(1000);
  await expect(screens.getTile('Receiving now')).toContainText('2 MB/s');
  nas.setScenario('counter-reset');
  await clock.advanceTime(5000);
  await expect(screens.getTile('Receiving now')).toContainText('Measuring…');
  await clock.advanceTime(5000);
  await expect(screens.getTile('Peak receiving')).toContainText('2 MB/s');
});

test('API 4.25 says why the network is not reported', async ({ ui, nas, screens }) => {
  nas.state.apiVersion = '4.25';
  await screens.launchOnTab('dashboard');
  await ui.pressButton('Network, Not reported, Needs API 4.35 or the Management Agent');
  await expect(ui.getText('This needs a newer Unraid API')).toBeVisible();
});

test.describe('the UPS tile', () => {
  for (const apiVersion of API_VERSIONS) {
    test(`shows charge, runtime and load on API ${apiVersion}`, async ({ nas, screens }) => {
      nas.state.apiVersion = apiVersion;
      nas.setScenario('ups-on-battery');
      await screens.launchOnTab('dashboard');
      await expect(screens.getTile('UPS')).toHaveAccessibleName(
        'UPS, 64%, On battery, Runtime: 21 min · Load: 18%',
      );
    });
  }

  test('is absent without a UPS', async ({ nas, clock, screens }) => {
    await screens.launchOnTab('dashboard');
    await clock.waitForIdle();
    expect(listRequests(nas, 'Ups')).toHaveLength(1);
    await expect(screens.getTile('UPS')).toBeHidden();
  });

  test('shows none of the values that the API invents', async ({ nas, screens }) => {
    nas.setScenario('ups-lost');
    await screens.launchOnTab('dashboard');
    await expect(screens.getTile('UPS')).toHaveAccessibleName('UPS, No contact with the UPS');
  });

  test('hides an old reading until the new one arrives', async ({ ui, nas, clock, screens }) => {
    nas.setScenario('ups');
    await screens.launchOnTab('dashboard');
    await expect(screens.getTile('UPS')).toContainText('97%');
    await ui.openTab('storage');
    await clock.advanceTime(600_000);
    nas.setScenario('hanging');
    await ui.openTab('dashboard');
    await expect(screens.getTile('UPS')).toHaveAccessibleName('UPS, Measuring…');
  });
});
