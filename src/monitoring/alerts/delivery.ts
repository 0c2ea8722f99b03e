import { describeAlert } from 'src/i18n/describeAlert';
import type { Localizer } from 'src/i18n/localization';
import { markAlerts } from 'src/store/alerts';
import { getSlice } from 'src/store/slices';
import type { Alert } from 'src/types/alerts';
import type { AlertNotification } from 'src/types/notifier';
import type { Server } from 'src/types/server';

import type { Services } from '../services';
import { isQuietTime } from './quietHours';

const MIN_ALERTS_FOR_SUMMARY = 3;
const MAX_TITLES_IN_SUMMARY = 5;

/** The alerts that one notification stands for. */
type Batch = [Alert, ...Alert[]];

/** Critical alerts are batched apart, so that they never hide among a reboot's changes. */
function splitIntoBatches(alerts: Alert[]): Batch[] {
  const critical = alerts.filter(alert => alert.severity === 'critical');
  const others = alerts.filter(alert => alert.severity !== 'critical');
  return [critical, others].flatMap(group =>
    group.length >= MIN_ALERTS_FOR_SUMMARY
      ? [group as Batch]
      : group.map((alert): Batch => [alert]),
  );
}

function buildNotification(localizer: Localizer, server: Server, batch: Batch): AlertNotification {
  const [firstAlert] = batch;
  const origin = { serverId: server.id, serverName: server.name };
  if (batch.length === 1) {
    return { id: firstAlert.id, ...origin, ...describeAlert(localizer, firstAlert.event) };
  }
  const { t } = localizer;
  const count = batch.length;
  const lines = batch
    .slice(0, MAX_TITLES_IN_SUMMARY)
    .map(alert => describeAlert(localizer, alert.event).title);
  if (count > lines.length) {
    lines.push(t('notifications.more', { count: count - lines.length }));
  }
  const title =
    firstAlert.severity === 'critical'
      ? t('notifications.criticalSummary', { count })
      : t('notifications.summary', { count });
  return { id: `batch-${firstAlert.id}`, ...origin, title, body: lines.join('\n') };
}

/** Never rejects. An alert that could not be posted stays pending for the next check. */
export async function deliverPendingAlerts(services: Services, serverId: string): Promise<void> {
  const { store, localization } = services;
  const { notifier, clock } = services.device;
  const slice = getSlice(store, serverId);
  const pendingAlerts = slice?.alertLog.alerts.filter(alert => !alert.notified && !alert.read);
  if (!slice || !pendingAlerts?.length) {
    return;
  }
  try {
    if (!(await notifier.hasPermission())) {
      return;
    }
    const localizer = await localization.load();
    await notifier.configureChannels({
      audible: localizer.t('notifications.audibleChannel'),
      silent: localizer.t('notifications.silentChannel'),
    });
    const isQuiet = isQuietTime(store.getState().settings, clock.now());
    for (const batch of splitIntoBatches(pendingAlerts)) {
      const isSilent = isQuiet && batch[0].severity !== 'critical';
      await notifier.schedule(buildNotification(localizer, slice.server, batch), isSilent);
      markAlerts(
        store,
        serverId,
        batch.map(alert => alert.id),
        'notified',
      );
    }
  } catch {
    // The alerts are in the feed, and the next check tries to post them again.
  }
}
