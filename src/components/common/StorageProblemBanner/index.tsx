import { useTranslation } from 'react-i18next';

import { useAppStore } from 'src/hooks/useAppStore';
import { useServices } from 'src/hooks/useServices';
import { discardCorruptServers } from 'src/monitoring/servers';

import { Banner } from '../Banner';

/** Problems with the phone's own storage. */
export function StorageProblemBanner() {
  const { t } = useTranslation();
  const services = useServices();
  const hasWriteError = useAppStore(state => state.hasWriteError);
  const hasCorruptServer = useAppStore(state => state.loadError === 'corrupt_server');
  return (
    <>
      {hasWriteError && <Banner tone="red" message={t('connection.writeFailed')} />}
      {hasCorruptServer && (
        <Banner
          tone="amber"
          message={t('connection.corruptServer')}
          actions={[{ label: t('common.dismiss'), onPress: () => discardCorruptServers(services) }]}
        />
      )}
    </>
  );
}
