import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FactList, Icon, Row, Text, Touchable, useSheet } from 'src/components/common';
import { useAppStore } from 'src/hooks/useAppStore';
import { useServices } from 'src/hooks/useServices';
import { LANGUAGE_NAMES, LANGUAGE_TAGS, type LanguageTag } from 'src/i18n/languages';
import { updateSettings } from 'src/store/settings';
import { SPACING, useTheme } from 'src/theme';

/** Without `tag`, the option that follows the phone. */
function LanguageOption({ tag }: { tag?: LanguageTag }) {
  const { t } = useTranslation();
  const { store } = useServices();
  const { closeSheet } = useSheet();
  const checkColor = useTheme().tones.green.ink;
  const language = tag ?? 'system';
  const isSelected = useAppStore(state => state.settings.language === language);
  const label = tag ? LANGUAGE_NAMES[tag] : t('settings.systemLanguage');

  function selectLanguage() {
    closeSheet();
    updateSettings(store, { language });
  }

  return (
    <Touchable
      role="radio"
      label={label}
      accessibilityLanguage={tag}
      aria-checked={isSelected}
      onPress={selectLanguage}
      isLarge
    >
      <Row isSpread style={styles.option}>
        <Text variant="bodyMedium" language={tag}>
          {label}
        </Text>
        {isSelected && <Icon name="check" color={checkColor} />}
      </Row>
    </Touchable>
  );
}

export function LanguagePicker() {
  return (
    <View role="radiogroup">
      <FactList>
        <LanguageOption />
        {LANGUAGE_TAGS.map(tag => (
          <LanguageOption key={tag} tag={tag} />
        ))}
      </FactList>
    </View>
  );
}

const styles = StyleSheet.create({ option: { paddingVertical: SPACING.md } });
