import { useCallback } from 'react';

import { markAlerts } from 'src/store/alerts';
import { updateSettings } from 'src/store/settings';
import { getSlice } from 'src/store/slices';
import type { AlertEvent } from 'src/types/alerts';
import type { ListTab } from 'src/types/navigation';
import type { NotificationPress } from 'src/types/notifier';

import { openTab, useAppNavigation, useOpenRecord } from './useAppNavigation';
import { useServices } from './useServices';

type Destination =
  { tab: ListTab; recordName?: string } | { tab: 'Dashboard' | 'Alerts'; recordName?: undefined };

function getDestination(event: AlertEvent): Destination {
  switch (event.type) {
    case 'disk_failed':
    case 'disk_missing':
    case 'disk_hot':
      return { tab: 'Storage', recordName: event.name };
    case 'unidentified_disk_missing':
    case 'array_full':
    case 'pool_full':
    case 'array_stopped':
    case 'array_forbidden':
      return { tab: 'Storage' };
    case 'container_changed':
      return { tab: 'Containers', recordName: event.name };
    case 'docker_off':
      return { tab: 'Containers' };
    case 'vm_changed':
      return { tab: 'Vms', recordName: event.name };
    case 'vms_off':
      return { tab: 'Vms' };
    case 'server_notice':
      return { tab: 'Alerts' };
    default:
      return { tab: 'Dashboard' };
  }
}

/** Marks an alert read and opens its target on its own server. A summary opens the feed. */
export function useOpenAlert() {
  const { store } = useServices();
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();

  return useCallback(
    ({ serverId, alertId }: NotificationPress) => {
      const alert = getSlice(store, serverId)?.alertLog.alerts.find(each => each.id === alertId);
      const destination: Destination = alert ? getDestination(alert.event) : { tab: 'Alerts' };
      // A record's screen opens above the feed, so that Back leads to the remaining alerts.
      openTab(navigation, destination.recordName === undefined ? destination.tab : 'Alerts');
      if (navigation.getState().routes.some(route => route.name === 'ServerForm')) {
        // A form with unsaved changes has refused to close. The alert stays unread.
        return;
      }
      if (alert) {
        markAlerts(store, serverId, [alert.id], 'read');
      }
      if (destination.tab !== 'Alerts') {
        updateSettings(store, { activeServerId: serverId });
      }
      if (destination.recordName !== undefined) {
        openRecord(destination.tab, { serverId, name: destination.recordName });
      }
    },
    [store, navigation, openRecord],
  );
}
