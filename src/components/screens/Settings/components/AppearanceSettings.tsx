import { StyleSheet, View } from 'react-native';

import { Banner, FactList, LinkRow, Segments, useSheet } from 'src/components/common';
import { useAppStore } from 'src/hooks/useAppStore';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { useServices } from 'src/hooks/useServices';
import { isRightToLeftLanguage, LANGUAGE_NAMES } from 'src/i18n/languages';
import { updateSettings } from 'src/store/settings';
import { SPACING } from 'src/theme';

import { LanguagePicker } from './LanguagePicker';

const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

export function AppearanceSettings() {
  const { t, language, isRightToLeft } = useLocalizer();
  const { store } = useServices();
  const { openSheet } = useSheet();
  return (
    <>
      <FactList>
        <View style={styles.theme}>
          <Segments
            label={t('settings.theme')}
            options={THEME_SETTINGS.map(value => ({ value, label: t(`settings.${value}`) }))}
            selectedValue={useAppStore(state => state.settings.theme)}
            onSelect={theme => updateSettings(store, { theme })}
          />
        </View>
        <LinkRow
          icon="translate"
          tone="blue"
          title={t('settings.language')}
          hint={LANGUAGE_NAMES[language]}
          onPress={() => openSheet({ title: t('settings.language'), content: <LanguagePicker /> })}
        />
      </FactList>
      {isRightToLeft !== isRightToLeftLanguage(language) && (
        <Banner tone="amber" message={t('settings.restartForDirection')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ theme: { paddingVertical: SPACING.md } });
