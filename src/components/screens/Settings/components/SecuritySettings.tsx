import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner, FactList, SwitchRow } from 'src/components/common';
import { useAppStore } from 'src/hooks/useAppStore';
import { useDeviceFlag } from 'src/hooks/useDeviceFlag';
import { useServices } from 'src/hooks/useServices';
import { changeLockSetting } from 'src/store/lock';

export function SecuritySettings() {
  const { t } = useTranslation();
  const { device, store } = useServices();
  const isOn = useAppStore(state => state.settings.biometricLock);
  const isUnavailable =
    useDeviceFlag('passcode', () => device.authenticator.isAvailable()).value === false;
  const prompt = { title: t('lock.confirmPrompt'), cancelLabel: t('common.cancel') };
  const change = useMutation({
    mutationFn: (isEnabled: boolean) => changeLockSetting(device, store, isEnabled, prompt),
  });
  return (
    <>
      <FactList>
        <SwitchRow
          icon="fingerprint"
          tone="green"
          title={t('settings.biometricLock')}
          hint={t('settings.biometricLockHint')}
          isOn={isOn}
          isDisabled={change.isPending || (isUnavailable && !isOn)}
          onChange={change.mutate}
        />
      </FactList>
      {isUnavailable && <Banner tone="neutral" message={t('lock.unavailable')} />}
      {(change.isError || change.data === 'failed') && (
        <Banner tone="red" message={t('lock.failed')} />
      )}
    </>
  );
}
