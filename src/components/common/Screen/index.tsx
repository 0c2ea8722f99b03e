import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from 'src/theme';

/** A full page, clear of the status bar and side notches. Content pads its own bottom. */
export function Screen({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[useStyles().page, { paddingTop: top, paddingHorizontal: Math.max(left, right) }]}>
      {children}
    </View>
  );
}

/** A page with text fields, which shrinks to stay above the keyboard. */
export function FormScreen({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={useStyles().page}>
      <Screen>{children}</Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(theme => ({ page: { flex: 1, backgroundColor: theme.page } }));
