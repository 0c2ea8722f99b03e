import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';

import { useAppStore } from 'src/hooks/useAppStore';
import { computeLayout, LayoutContext } from 'src/hooks/useLayout';
import { LanguageContext, useActiveLanguage } from 'src/hooks/useLocalizer';
import { useDevice } from 'src/hooks/useServices';
import { ThemeContext, THEMES } from 'src/theme';
import { reuseIfEqual } from 'src/utils/identity';

/** Provides the theme, the language and the layout class. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const language = useActiveLanguage();
  const themeSetting = useAppStore(state => state.settings.theme);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themeSetting === 'system' ? systemMode : themeSetting];

  // The root's own layout follows iPad split view, which `Dimensions` can miss.
  const [width, setWidth] = useState(useWindowDimensions().width);
  const fontScale = useDevice().getFontScale();
  const [layout, setLayout] = useState(() => computeLayout(width, fontScale));
  useEffect(
    () => setLayout(previous => reuseIfEqual(previous, computeLayout(width, fontScale))),
    [width, fontScale],
  );

  return (
    <View
      role="main"
      style={[styles.root, { backgroundColor: theme.page }]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <StatusBar barStyle={theme.mode === 'dark' ? 'light-content' : 'dark-content'} />
      {language && (
        <ThemeContext value={theme}>
          <LayoutContext value={layout}>
            <LanguageContext value={language}>
              <I18nextProvider i18n={language.i18n}>{children}</I18nextProvider>
            </LanguageContext>
          </LayoutContext>
        </ThemeContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
