import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import {
  Banner,
  Button,
  Column,
  HeroSurface,
  Mark,
  Screen,
  ScrollPage,
  Text,
} from 'src/components/common';
import { useLifecycle } from 'src/hooks/useLifecycle';
import type { Lock } from 'src/store/lock';
import { ON_HERO, SIZES, SPACING } from 'src/theme';

export function LockScreen({ lock }: { lock: Lock }) {
  const { t } = useTranslation();
  const hasFailed = useStore(lock.store, state => state.hasFailed);
  const isActive = useLifecycle() === 'active';
  const hasPrompted = useRef(false);
  const unlockApp = useCallback(
    (method: 'biometrics' | 'passcode') =>
      lock.unlockApp(method, { title: t('lock.prompt'), cancelLabel: t('common.cancel') }),
    [lock, t],
  );

  // Only once: the prompt itself makes the app inactive and active again.
  useEffect(() => {
    if (isActive && !hasPrompted.current) {
      hasPrompted.current = true;
      void unlockApp('biometrics');
    }
  }, [isActive, unlockApp]);

  return (
    <Screen>
      <ScrollPage maxWidth={SIZES.formColumn} isCentered>
        <Column gap="sm" style={styles.introduction}>
          <HeroSurface>
            <Mark size={72} color={ON_HERO.text} />
          </HeroSurface>
          <Text variant="title" role="heading" style={[styles.centered, styles.title]}>
            {t('lock.title')}
          </Text>
          <Text emphasis="muted" style={styles.centered}>
            {t('lock.hint')}
          </Text>
        </Column>
        {hasFailed && <Banner tone="red" message={t('lock.failed')} />}
        <Button
          label={t('lock.unlock')}
          icon="fingerprint"
          onPress={() => unlockApp('biometrics')}
        />
        <Button
          label={t('lock.usePasscode')}
          variant="second"
          onPress={() => unlockApp('passcode')}
        />
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', marginBottom: SPACING.xxl },
  title: { marginTop: SPACING.xxl },
  centered: { textAlign: 'center' },
});
