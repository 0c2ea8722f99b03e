import { VIEWER_KEY } from 'dev/nas';

import type { Tour } from './tour';

const LONG_SERVER_NAME = 'Grandparents’ basement media server No 2';

/** Alarms, errors and missing sources, on an older API with long names. */
export const faultTour: Tour = async ({ page, app, ui, t, startNas, visitScreen, closeDetail }) => {
  const nas = await startNas({ apiVersion: '4.25' });
  const otherNas = await startNas({ hostname: 'Attic' });
  const scenarios = [
    'long-names',
    'hot-disk',
    'failed-disk',
    'sleeping-disks',
    'parity-check',
    'server-warning',
    'action-failure',
  ] as const;
  scenarios.forEach(name => nas.setScenario(name));
  otherNas.setScenario('unreachable');
  await app.open({
    servers: [
      { nas, name: LONG_SERVER_NAME },
      { nas: otherNas, credentials: { apiKey: VIEWER_KEY } },
    ],
  });
  await ui.getText(t('arrayState.degraded')).waitFor();
  await visitScreen('dashboard-degraded');
  await ui.pressButton(t('dashboard.network'));
  await visitScreen('network-not-reported');
  await ui.goBack();

  nas.setScenario('vanished-disk');
  nas.setScenario('crash-loop');
  await app.runBackgroundTask();
  await ui.openTab('storage');
  await visitScreen('storage-degraded');
  await ui.revealRow('disk2');
  await visitScreen('disks-failed');
  await ui.openRow('disk1');
  await visitScreen('disk-hot');
  await closeDetail();
  await ui.openRow('disk3');
  await visitScreen('disk-missing');
  await closeDetail();

  await ui.openTab('containers');
  await visitScreen('containers-long-names');
  await page.getByRole('searchbox').fill('nextcloud');
  const { name } = nas.state.containers.find(container => container.name.includes('nextcloud'))!;
  await ui.openRow(name);
  await ui.getButton(t('actionLabels.restart', { name })).last().click();
  await ui.pressInSheet(t('actions.restart'));
  await ui.getButton(t('common.dismiss')).first().waitFor();
  await visitScreen('container-action-failed');
  await ui.pressButton(t('logs.title'));
  await ui.getButton(t('agent.setUp')).waitFor();
  await visitScreen('logs-not-reported');
  await ui.goBack();
  await closeDetail();
  await ui.openTab('vms');
  await visitScreen('vms-without-agent');
  await ui.openTab('alerts');
  await visitScreen('alerts');

  nas.setScenario('unreachable');
  await app.runBackgroundTask();
  await ui.openTab('dashboard');
  await ui.getButton(t('common.retry')).scrollIntoViewIfNeeded();
  await visitScreen('dashboard-offline');
  nas.setScenario('revoked-key');
  nas.setScenario('unreachable', false);
  await app.runBackgroundTask();
  await ui.getButton(t('connection.updateKey')).waitFor();
  await visitScreen('dashboard-bad-key');

  await ui.openSwitcher();
  await visitScreen('switcher-problems');
  await ui.pressInSheet('Attic');
  await ui.getText(t('connection.offlineTitle')).waitFor();
  await visitScreen('dashboard-offline-empty');

  otherNas.setScenario('array-stopped');
  otherNas.setScenario('unreachable', false);
  await app.runBackgroundTask();
  await ui.openTab('storage');
  await ui.getButton(t('storage.startArray')).scrollIntoViewIfNeeded();
  await visitScreen('storage-stopped-view-only');
  await ui.openTab('containers');
  await visitScreen('containers-off');
};
