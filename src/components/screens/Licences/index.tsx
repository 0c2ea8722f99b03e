import { useTranslation } from 'react-i18next';

import about from 'src/assets/about.json';
import { FactList, Header, Screen, ScrollPage, TitleRow } from 'src/components/common';
import { useAppNavigation } from 'src/hooks/useAppNavigation';

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('settings.licences')} onBack={useAppNavigation().goBack} />
      <ScrollPage>
        <FactList>
          {Object.entries({ ...about.fonts, ...about.libraries }).map(([name, licence]) => (
            <TitleRow key={name} title={name} hint={licence} />
          ))}
        </FactList>
      </ScrollPage>
    </Screen>
  );
}
