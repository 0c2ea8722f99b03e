import type { Alert, AlertState } from 'src/types/alerts';

import { updateSlice } from './slices';
import type { AppStore } from './state';

export const MAX_ALERTS_PER_SERVER = 200;

function getRetentionRank({ read, severity }: Alert): number {
  if (read) {
    return 0;
  }
  return severity === 'critical' ? 2 : 1;
}

/** Past the limit, the oldest read alerts are dropped first, and unread critical ones last. */
export function insertAlerts(feed: Alert[], newAlerts: Alert[]): Alert[] {
  if (newAlerts.length === 0) {
    return feed;
  }
  const alerts = [...newAlerts, ...feed];
  const dropped = [...alerts]
    .reverse()
    .sort((first, second) => getRetentionRank(first) - getRetentionRank(second))
    .slice(0, Math.max(0, alerts.length - MAX_ALERTS_PER_SERVER));
  return alerts.filter(alert => !dropped.includes(alert));
}

export function markAlerts(
  store: AppStore,
  serverId: string,
  alertIds: string[],
  flag: 'read' | 'notified',
): void {
  updateSlice(store, serverId, ({ alertLog }) => ({
    alertLog: {
      ...alertLog,
      alerts: alertLog.alerts.map(alert =>
        alertIds.includes(alert.id) ? { ...alert, [flag]: true } : alert,
      ),
    },
  }));
}

/** Keeps the alert state, so that a condition that is still open does not fire again. */
export function clearAllAlerts(store: AppStore): void {
  for (const serverId of Object.keys(store.getState().slices)) {
    updateSlice(store, serverId, ({ alertLog }) => ({ alertLog: { ...alertLog, alerts: [] } }));
  }
}

export function updateAlertState(
  store: AppStore,
  serverId: string,
  getNextState: (state: AlertState) => AlertState,
): void {
  updateSlice(store, serverId, ({ alertLog }) => ({
    alertLog: { ...alertLog, state: getNextState(alertLog.state) },
  }));
}

export function countUnreadAlerts(alerts: Alert[]): number {
  return alerts.filter(alert => !alert.read).length;
}
