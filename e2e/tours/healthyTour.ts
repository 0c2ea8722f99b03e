import type { Tour } from './tour';

/** Every screen of a healthy server that has the agent and a UPS. */
export const healthyTour: Tour = async ({
  page,
  app,
  ui,
  t,
  startNas,
  visit,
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
  await visit('dashboard');
  await ui.press(t('dashboard.network'));
  await visit('network');
  await ui.goBack();
  await ui.openSwitcher();
  await visit('switcher');
  await ui.pressInSheet(t('common.close'));

  await ui.openTab('storage');
  await visit('storage');
  await ui.press(t('storage.stopArray'));
  await visit('confirm-stop-array');
  await ui.pressInSheet(t('common.close'));
  await ui.press(t('parity.start'));
  await visit('confirm-parity-check');
  await ui.pressInSheet(t('common.close'));
  await ui.press(t('parity.history'));
  await ui.getText(t('parity.duration')).first().waitFor();
  await visit('parity-history');
  await ui.goBack();
  await ui.press(t('storage.shares'));
  await ui.getText(t('storage.sharesHint')).waitFor();
  await visit('shares');
  await ui.goBack();
  await ui.revealRow('disk1');
  await visit('disks');
  await ui.press('disk1');
  await visit('disk-detail');
  await closeDetail();

  await ui.openTab('containers');
  await ui.getText(t('units.MiB')).first().waitFor();
  await visit('containers');
  await page.getByRole('searchbox').fill('no such container');
  await ui.getText(t('common.noMatchesHint')).waitFor();
  await visit('containers-no-match');
  await page.getByRole('searchbox').fill('nextcloud');
  await ui.openRow('nextcloud');
  await ui.getButton(t('containers.openWebUi')).waitFor();
  await visit('container-detail');
  await ui.press(t('logs.title'));
  await page.getByRole('log').waitFor();
  await visit('logs');
  await ui.goBack();
  await closeDetail();

  await ui.openTab('vms');
  await ui.getText(t('vms.vcpus')).first().waitFor();
  await visit('vms');
  await ui.openRow('Ubuntu Server');
  await visit('vm-detail');
  await ui.press(t('actionLabels.stop', { name: 'Ubuntu Server' }));
  await visit('confirm-stop-vm');
  await ui.pressInSheet(t('common.close'));
  await closeDetail();

  await ui.press(t('settings.title'));
  await visit('settings');
  await ui.press('Tower');
  await visit('alert-settings');
  await closeDetail();
  for (const [groupKey, rowKey] of [
    ['settings.appearance', 'settings.language'],
    ['settings.about', 'settings.licences'],
  ] as const) {
    // A tablet shows one group at a time.
    if (await ui.getButton(t(groupKey)).isVisible()) {
      await ui.press(t(groupKey));
    }
    await ui.press(t(rowKey));
    await visit(rowKey.replace('.', '-'));
    if (await ui.sheet.isVisible()) {
      await ui.pressInSheet(t('common.close'));
    }
  }
};
