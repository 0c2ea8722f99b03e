import { useCallback } from 'react';

import { updateSettings } from 'src/store/settings';

import { useDeviceFlag } from './useDeviceFlag';
import { useServices } from './useServices';

export function useNotificationPermission() {
  const { store, device } = useServices();
  const { notifier } = device;
  const { value, refetch } = useDeviceFlag('notifications', () => notifier.hasPermission());

  const requestPermission = useCallback(async () => {
    await notifier.requestPermission();
    // Android reports "denied" also before it has asked, so the request itself is remembered.
    updateSettings(store, { notificationPermissionRequested: true });
    await refetch();
  }, [notifier, store, refetch]);

  return { isPermissionMissing: value === false, requestPermission };
}
