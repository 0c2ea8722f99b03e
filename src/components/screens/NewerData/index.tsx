import { useTranslation } from 'react-i18next';

import { Notice, Screen, ScrollPage } from 'src/components/common';
import { SIZES } from 'src/theme';

/** Replaces the whole app when the store was written by a later version. */
export function NewerDataScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollPage maxWidth={SIZES.formColumn} isCentered>
        <Notice
          icon="system-update"
          tone="amber"
          title={t('connection.newerDataTitle')}
          hint={t('connection.newerDataHint')}
        />
      </ScrollPage>
    </Screen>
  );
}
