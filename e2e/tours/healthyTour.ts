import type { Tour } from './tour';

/** Every screen of a healthy server that has the agent and a UPS. */
export const healthyTour: Tour = async ({
  page,
  app,
  ui,
  t,
  startNas,
  visitScreen,
  closeDetail,
  fillHistory,
}) => {
  const nas = await startNas({ withAgent: true });
  const otherNas = await startNas({ hostname: 'Attic' });
  nas.setScenario('ups');
  nas.setScenario('container-updates');
  nas.setScenario('paused-vm');
  await app.open({ servers: [{ nas }, { nas: otherNas }], settings: { quietEnabled: true } });
  await ui.getText(t('ups.online')).waitFor();
  await fillHistory(nas);
  await visitScreen('dashboard');
  await ui.pressButton(t('dashboard.network'));
  await visitScreen('network');
  await ui.goBack();
  await ui.openSwitcher();
  await visitScreen('switcher');
  await ui.pressInSheet(t('common.close'));

  await ui.openTab('storage');
  await visitScreen('storage');
  await ui.pressButton(t('storage.stopArray'));
  await visitScreen('confirm-stop-array');
  await ui.pressInSheet(t('common.close'));
  await ui.pressButton(t('parity.start'));
  await visitScreen('confirm-parity-check');
  await ui.pressInSheet(t('common.close'));
  await ui.pressButton(t('parity.history'));
  await ui.getText(t('parity.duration')).first().waitFor();
  await visitScreen('parity-history');
  await ui.goBack();
  await ui.pressButton(t('storage.shares'));
  await ui.getText(t('storage.sharesHint')).waitFor();
  await visitScreen('shares');
  await ui.goBack();
  await ui.revealRow('disk1');
  await visitScreen('disks');
  await ui.pressButton('disk1');
  await visitScreen('disk-detail');
  await closeDetail();

  await ui.openTab('containers');
  await ui.getText(t('units.MiB')).first().waitFor();
  await visitScreen('containers');
  await page.getByRole('searchbox').fill('no such container');
  await ui.getText(t('common.noMatchesHint')).waitFor();
  await visitScreen('containers-no-match');
  await page.getByRole('searchbox').fill('nextcloud');
  await ui.openRow('nextcloud');
  await ui.getButton(t('containers.openWebUi')).waitFor();
  await visitScreen('container-detail');
  await ui.pressButton(t('logs.title'));
  await page.getByRole('log').waitFor();
  await visitScreen('logs');
  await ui.goBack();
  await closeDetail();

  await ui.openTab('vms');
  await ui.getText(t('vms.vcpus')).first().waitFor();
  await visitScreen('vms');
  await ui.openRow('Ubuntu Server');
  await visitScreen('vm-detail');
  await ui.pressButton(t('actionLabels.stop', { name: 'Ubuntu Server' }));
  await visitScreen('confirm-stop-vm');
  await ui.pressInSheet(t('common.close'));
  await closeDetail();

  await ui.pressButton(t('settings.title'));
  await visitScreen('settings');
  await ui.pressButton('Tower');
  await visitScreen('alert-settings');
  await closeDetail();
  for (const [groupKey, rowKey] of [
    ['settings.appearance', 'settings.language'],
    ['settings.about', 'settings.licences'],
  ] as const) {
    // A tablet shows one group at a time.
    if (await ui.getButton(t(groupKey)).isVisible()) {
      await ui.pressButton(t(groupKey));
    }
    await ui.pressButton(t(rowKey));
    await visitScreen(rowKey.replace('.', '-'));
    if (await ui.sheet.isVisible()) {
      await ui.pressInSheet(t('common.close'));
    }
  }
};
