import type { TFunction } from 'i18next';

import type { FilterOption, HeroContent } from 'src/components/common';
import type { Alert, Severity } from 'src/types/alerts';
import type { IconName, Tone } from 'src/types/presentation';
import type { Server } from 'src/types/server';

export const ALL = 'all';

export interface FeedFilter {
  serverId: string;
  severity: Severity | typeof ALL;
}

export const NO_FILTER: FeedFilter = { serverId: ALL, severity: ALL };

export const SEVERITY_TONES: Record<Severity, Tone> = {
  critical: 'red',
  warning: 'amber',
  info: 'blue',
};

export const KIND_ICONS: Record<Alert['kind'], IconName> = {
  disk_failure: 'disc-full',
  high_temp: 'thermostat',
  resource: 'speed',
  container_change: 'view-in-ar',
  vm_change: 'computer',
  unreachable: 'cloud-off',
  service_off: 'power-settings-new',
  server_notice: 'campaign',
};

export function sortNewestFirst(alerts: Alert[]): Alert[] {
  return [...alerts].sort((first, second) => second.createdAt - first.createdAt);
}

export function filterAlerts(alerts: Alert[], { serverId, severity }: FeedFilter): Alert[] {
  return alerts.filter(
    alert =>
      (serverId === ALL || alert.serverId === serverId) &&
      (severity === ALL || alert.severity === severity),
  );
}

/** Each chip counts what choosing it would show. */
export function buildFilterOptions(
  t: TFunction,
  alerts: Alert[],
  servers: Server[],
  filter: FeedFilter,
) {
  const countWith = (patch: Partial<FeedFilter>) =>
    filterAlerts(alerts, { ...filter, ...patch }).length;
  const serverOptions = [{ id: ALL, name: t('alerts.allServers') }, ...servers].map(
    ({ id, name }): FilterOption<string> => ({
      value: id,
      label: name,
      count: countWith({ serverId: id }),
    }),
  );
  const severityOptions = ([ALL, 'critical', 'warning', 'info'] as const).map(severity => ({
    value: severity,
    label: severity === ALL ? t('common.all') : t(`severity.${severity}`),
    count: countWith({ severity }),
  }));
  return { serverOptions, severityOptions };
}

export function buildAlertsHero(t: TFunction, alerts: Alert[]): HeroContent {
  const unread = alerts.filter(alert => !alert.read);
  const criticalCount = unread.filter(alert => alert.severity === 'critical').length;
  return {
    isAlarm: criticalCount > 0,
    eyebrow: t('alerts.title'),
    chip: criticalCount > 0 ? t('alerts.criticalCount', { count: criticalCount }) : undefined,
    figure:
      unread.length > 0
        ? t('alerts.unreadCount', { count: unread.length })
        : t('alerts.noneUnread'),
  };
}
