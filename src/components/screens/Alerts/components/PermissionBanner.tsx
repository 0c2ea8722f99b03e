import { useTranslation } from 'react-i18next';

import { Banner } from 'src/components/common';
import { useAppStore } from 'src/hooks/useAppStore';
import { useNotificationPermission } from 'src/hooks/useNotificationPermission';
import { useDevice } from 'src/hooks/useServices';

export function PermissionBanner() {
  const { t } = useTranslation();
  const { notifier } = useDevice();
  const { isPermissionMissing, requestPermission } = useNotificationPermission();
  // iOS lists the app under Notifications only after it has asked once.
  const action = useAppStore(state => state.settings.notificationPermissionRequested)
    ? { label: t('common.openSettings'), onPress: () => notifier.openSettings() }
    : { label: t('alerts.turnOn'), onPress: requestPermission };
  return (
    isPermissionMissing && (
      <Banner
        tone="amber"
        icon="notifications-off"
        message={t('alerts.permissionDenied')}
        actions={[action]}
      />
    )
  );
}
