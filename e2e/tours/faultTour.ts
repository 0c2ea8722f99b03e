import { VIEWER_KEY } from 'dev/nas';

import type { Tour } from './tour';

const LONG_SERVER_NAME = 'Grandparents’ basement media server No 2';

/** Alarms, errors and missing sources, on an older API with long names. */
export const faultTour: Tour = async ({ page, app, ui, t, startNas, visit, closeDetail }) => {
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
  await visit('dashboard-degraded');
  await ui.press(t('dashboard.network'));
  await visit('network-not-reported');
  await ui.goBack();

  nas.setScenario('vanished-disk');
  nas.setScenario('crash-loop');
  await app.runBackgroundTask();
  await ui.openTab('storage');
  await visit('storage-degraded');
  await ui.revealRow('disk2');
  await visit('disks-failed');
  await ui.openRow('disk1');
  await visit('disk-hot');
  await closeDetail();
  await ui.openRow('disk3');
  await visit('disk-missing');
  await closeDetail();

  await ui.openTab('containers');
  await visit('containers-long-names');
  await page.getByRole('searchbox').fill('nextcloud');
  const { name } = nas.state.containers.find(container => container.name.includes('nextcloud'))!;
  await ui.openRow(name);
  await ui.getButton(t('actionLabels.restart', { name })).last().click();
  await ui.pressInSheet(t('actions.restart'));
  await ui.getButton(t('common.dismiss')).first().waitFor();
  await visit('container-action-failed');
  await ui.press(t('logs.title'));
  await ui.getButton(t('agent.setUp')).waitFor();
  await visit('logs-not-reported');
  await ui.goBack();
  await closeDetail();
  await ui.openTab('vms');
  await visit('vms-without-agent');
  await ui.openTab('alerts');
  await visit('alerts');

  nas.setScenario('unreachable');
  await app.runBackgroundTask();
  await ui.openTab('dashboard');
  await ui.getButton(t('common.retry')).scrollIntoViewIfNeeded();
  await visit('dashboard-offline');
  nas.setScenario('revoked-key');
  nas.setScenario('unreachable', false);
  await app.runBackgroundTask();
  await ui.getButton(t('connection.updateKey')).waitFor();
  await visit('dashboard-bad-key');

  await ui.openSwitcher();
  await visit('switcher-problems');
  await ui.pressInSheet('Attic');
  await ui.getText(t('connection.offlineTitle')).waitFor();
  await visit('dashboard-offline-empty');

  otherNas.setScenario('array-stopped');
  otherNas.setScenario('unreachable', false);
  await app.runBackgroundTask();
  await ui.openTab('storage');
  await ui.getButton(t('storage.startArray')).scrollIntoViewIfNeeded();
  await visit('storage-stopped-view-only');
  await ui.openTab('containers');
  await visit('containers-off');
};
