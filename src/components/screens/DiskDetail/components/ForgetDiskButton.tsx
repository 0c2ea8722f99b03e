import { useTranslation } from 'react-i18next';

import { Button, useConfirm } from 'src/components/common';
import { useActiveServerId } from 'src/hooks/useAppStore';
import { useRefresh } from 'src/hooks/useRefresh';
import { useServices } from 'src/hooks/useServices';
import { forgetDisk } from 'src/store/slices';

export function ForgetDiskButton({ name }: { name: string }) {
  const { t } = useTranslation();
  const { store } = useServices();
  const serverId = useActiveServerId();
  const { refreshServer } = useRefresh();
  const requestConfirmation = useConfirm();

  async function handlePress() {
    const confirmation = {
      title: t('disk.forgetTitle', { name }),
      message: t('disk.forgetMessage'),
      confirmLabel: t('disk.forget'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      forgetDisk(store, serverId, name);
      refreshServer();
    }
  }

  return <Button label={t('disk.forget')} variant="destructive" onPress={handlePress} />;
}
