import { describeAlert } from 'src/i18n/describeAlert';
import type { Localizer } from 'src/i18n/localization';
import { markAlerts } from 'src/store/alerts';
import { getSlice } from 'src/store/slices';
import type { Alert } from 'src/types/alerts';
import type { AlertNotification } from 'src/types/notifier';
import type { Server } from 'src/types/server';
import { MINUTE_MS } from 'src/utils/time';

import type { Services } from '../services';
import { getSession } from '../session';
import { isQuietTime } from './quietHours';
import { ARRAY_STOP_DURATION_MS } from './rules/serviceOff';

const MIN_ALERTS_FOR_SUMMARY = 3;
const MAX_TITLES_IN_SUMMARY = 5;
/** After a reboot, containers and VMs start one by one, over many checks. */
const SUMMARY_EXTENSION_MS = 2 * MINUTE_MS;

/** The alerts that one notification stands for. */
type Batch = [Alert, ...Alert[]];

/** Critical alerts get their own batch, so that a summary of other alerts never includes one. */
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

async function postBatch(services: Services, localizer: Localizer, batch: Batch): Promise<void> {
  const { store } = services;
  const { notifier, clock } = services.device;
  const [{ serverId, severity }] = batch;
  const server = getSlice(store, serverId)?.server;
  if (!server) {
    return;
  }

  const session = getSession(services, serverId);
  const { lastSummary } = session;
  const nowMs = clock.getElapsedMs();
  const extendsSummary =
    lastSummary !== null &&
    nowMs - lastSummary.postedAtMs < SUMMARY_EXTENSION_MS &&
    batch.every(alert => alert.severity === 'info');
  const alerts: Batch = extendsSummary ? [...lastSummary.alerts, ...batch] : batch;
  const isQuiet = severity !== 'critical' && isQuietTime(store.getState().settings, clock.now());
  const isServiceAlert = batch.every(alert => alert.kind === 'service_off');
  // The stages of one array stop make one sound.
  const isLaterStage =
    isServiceAlert && nowMs - session.serviceAlertPostedAtMs < ARRAY_STOP_DURATION_MS;
  const isSilent = isQuiet || extendsSummary || isLaterStage;
  await notifier.schedule(buildNotification(localizer, server, alerts), isSilent);
  if (isServiceAlert) {
    session.serviceAlertPostedAtMs = nowMs;
  }

  const alertIds = batch.map(alert => alert.id);
  markAlerts(store, serverId, alertIds, 'notified');
  if (alerts.length > 1 && severity !== 'critical') {
    session.lastSummary = { alerts, postedAtMs: nowMs };
  }
}

/** Never rejects. An alert that could not be posted stays pending for the next check. */
export async function deliverPendingAlerts(services: Services, serverId: string): Promise<void> {
  const { notifier } = services.device;
  const alerts = getSlice(services.store, serverId)?.alertLog.alerts ?? [];
  const batches = splitIntoBatches(alerts.filter(alert => !alert.notified && !alert.read));
  try {
    if (batches.length === 0 || !(await notifier.hasPermission())) {
      return;
    }
    const localizer = await services.localization.load();
    await notifier.configureChannels({
      audible: localizer.t('notifications.audibleChannel'),
      silent: localizer.t('notifications.silentChannel'),
    });
    for (const batch of batches) {
      // A notification that the system refuses must not block the others.
      await postBatch(services, localizer, batch).catch(() => {});
    }
  } catch {
    // The alerts are in the feed, and the next check tries to post them again.
  }
}
