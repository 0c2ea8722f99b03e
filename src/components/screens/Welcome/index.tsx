import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  FactList,
  FactRow,
  HeroSurface,
  Mark,
  Screen,
  ScrollPage,
  Section,
  StorageProblemBanner,
  Text,
} from 'src/components/common';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useLifecycle } from 'src/hooks/useLifecycle';
import { useServices } from 'src/hooks/useServices';
import { clearOrphanedSecrets } from 'src/monitoring/servers';
import { ON_HERO, SIZES, SPACING, useTheme } from 'src/theme';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const services = useServices();
  const { minorText } = useTheme().heroes.calm;
  const isActive = useLifecycle() === 'active';
  const isFocused = useIsFocused();

  // Not in a background launch, where storage that is still locked would look empty.
  useEffect(() => {
    if (isActive && isFocused) {
      // A failing keystore is reported when the first server is saved.
      clearOrphanedSecrets(services).catch(() => {});
    }
  }, [services, isActive, isFocused]);

  return (
    <Screen>
      <ScrollPage maxWidth={SIZES.formColumn} isCentered>
        <StorageProblemBanner />
        <HeroSurface>
          <Column gap="xs" style={styles.brand}>
            <Mark size={72} color={ON_HERO.text} />
            <Text variant="display" role="heading" color={ON_HERO.text}>
              {t('common.appName')}
            </Text>
            <Text color={minorText} style={styles.centered}>
              {t('welcome.tagline')}
            </Text>
          </Column>
        </HeroSurface>
        <Section title={t('welcome.requirements')}>
          <FactList>
            <FactRow icon="dns" tone="green" label={t('welcome.osLabel')} value={t('welcome.os')} />
            <FactRow
              icon="api"
              tone="blue"
              label={t('welcome.apiLabel')}
              value={t('welcome.api')}
            />
            <FactRow
              icon="key"
              tone="purple"
              label={t('serverForm.apiKey')}
              value={t('welcome.key')}
            />
            <FactRow
              icon="wifi"
              tone="cyan"
              label={t('welcome.networkLabel')}
              value={t('welcome.network')}
            />
          </FactList>
        </Section>
        <Button
          label={t('serverForm.add')}
          icon="add"
          onPress={() => navigation.navigate('ServerForm', {})}
        />
        <Text variant="caption" emphasis="muted" style={styles.centered}>
          {t('welcome.privacy')}
        </Text>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: SPACING.sm },
  centered: { textAlign: 'center' },
});
