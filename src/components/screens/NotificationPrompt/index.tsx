import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconBox, Row, Text, useSheet } from 'src/components/common';
import { useAppStore } from 'src/hooks/useAppStore';
import { useNotificationPermission } from 'src/hooks/useNotificationPermission';
import { useServices } from 'src/hooks/useServices';
import { updateSettings } from 'src/store/settings';

function NotificationPrompt({ onContinue }: { onContinue(): void }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  function handleContinue() {
    closeSheet();
    onContinue();
  }
  return (
    <>
      <Row>
        <IconBox name="notifications-active" tone="green" size={52} />
        <Text emphasis="muted">{t('alerts.promptMessage')}</Text>
      </Row>
      <Button label={t('alerts.promptContinue')} onPress={handleContinue} />
      <Button label={t('alerts.promptDecline')} variant="second" onPress={closeSheet} />
    </>
  );
}

/** Alerts are on by default, so the sheet comes once, as soon as there is a server. */
export function useNotificationPrompt(): void {
  const { t } = useTranslation();
  const { store } = useServices();
  const { openSheet } = useSheet();
  const { isPermissionMissing, requestPermission } = useNotificationPermission();
  const wasShown = useAppStore(state => state.settings.notificationPromptShown);
  useEffect(() => {
    if (isPermissionMissing && !wasShown) {
      updateSettings(store, { notificationPromptShown: true });
      openSheet({
        title: t('alerts.promptTitle'),
        content: <NotificationPrompt onContinue={requestPermission} />,
      });
    }
  }, [isPermissionMissing, wasShown, store, openSheet, requestPermission, t]);
}
