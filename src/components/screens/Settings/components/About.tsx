import { useTranslation } from 'react-i18next';

import about from 'src/assets/about.json';
import { FactList, FactRow, LinkRow, TitleRow } from 'src/components/common';
import { useAppNavigation } from 'src/hooks/useAppNavigation';

export function About() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <FactList>
      <FactRow
        icon="info-outline"
        label={t('settings.version')}
        value={`${t('common.appName')} ${about.version}`}
      />
      <TitleRow icon="code" title={t('settings.openSource')} hint={t('settings.openSourceHint')} />
      <TitleRow
        icon="visibility-off"
        title={t('settings.noTelemetry')}
        hint={t('settings.noTelemetryHint')}
      />
      <LinkRow
        icon="description"
        title={t('settings.licences')}
        hint={t('settings.licencesHint')}
        onPress={() => navigation.navigate('Licences')}
      />
    </FactList>
  );
}
