import type { Localizer } from 'src/i18n/localization';
import { describeFigure, joinCaption } from 'src/i18n/phrases';
import { countUnreadAlerts } from 'src/store/alerts';
import type { ServerSlice } from 'src/store/state';
import type { ConnectionStatus } from 'src/types/cache';
import type { Chip, Tone } from 'src/types/presentation';
import type { ArrayState } from 'src/types/records';

export const STATUS_TONES: Record<ConnectionStatus['status'], Tone> = {
  online: 'green',
  offline: 'amber',
  unknown: 'neutral',
  auth_failed: 'red',
};

const ARRAY_TONES: Record<ArrayState['state'], Tone> = {
  started: 'green',
  stopped: 'amber',
  degraded: 'red',
  unknown: 'neutral',
};

function describeLastSeen({ t, format }: Localizer, lastSeenAt: number | null, now: number) {
  return lastSeenAt === null
    ? t('serverStatus.neverSeen')
    : t('serverStatus.lastSeen', { age: format.age(lastSeenAt, now) });
}

/** The header's caption. While connecting, it dates the cached figures that are on screen. */
export function describeActiveConnection(
  localizer: Localizer,
  connection: ConnectionStatus,
  now: number,
) {
  const { t } = localizer;
  const { status, problem, route, lastSeenAt } = connection;
  if (status === 'unknown' && !problem) {
    return joinCaption([
      t('serverStatus.connecting'),
      lastSeenAt !== null && describeLastSeen(localizer, lastSeenAt, now),
    ]);
  }
  return status === 'online' && route === 'away'
    ? t('serverStatus.away')
    : t(`serverStatus.${status}`);
}

export function buildServerRow(
  localizer: Localizer,
  { cache, alertLog }: ServerSlice,
  now: number,
) {
  const { t } = localizer;
  const { status, lastSeenAt } = cache.connection;
  const chips: Chip[] = [];
  if (cache.array) {
    const { state } = cache.array;
    const label = describeFigure(t, {
      label: t('dashboard.array'),
      value: t(`arrayState.${state}`),
    });
    chips.push({ label, tone: ARRAY_TONES[state] });
  }
  const count = countUnreadAlerts(alertLog.alerts);
  if (count > 0) {
    const isCritical = alertLog.alerts.some(alert => !alert.read && alert.severity === 'critical');
    chips.push({ label: t('alerts.unreadCount', { count }), tone: isCritical ? 'red' : 'amber' });
  }
  return {
    caption: joinCaption([
      t(`serverStatus.${status}`),
      describeLastSeen(localizer, lastSeenAt, now),
    ]),
    chips,
  };
}
