import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefresh } from 'src/hooks/useRefresh';
import { useDevice } from 'src/hooks/useServices';
import { SIZES, SPACING, useTheme } from 'src/theme';

import { Column } from '../Stack';

interface ScrollPageProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  maxWidth?: number;
  /** Centres content that is shorter than the page. */
  isCentered?: boolean;
  children: ReactNode;
}

export function useRefreshControl() {
  const { RefreshControl } = useDevice().views;
  const { refreshServer, isRefreshing } = useRefresh();
  const theme = useTheme();
  const color = theme.tones.green.ink;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshServer}
      tintColor={color}
      colors={[color]}
      progressBackgroundColor={theme.raised}
    />
  );
}

export function ScrollPage({
  maxWidth = SIZES.contentColumn,
  isCentered,
  children,
  ...props
}: ScrollPageProps) {
  const paddingBottom = SPACING.xxl + useSafeAreaInsets().bottom;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isCentered && styles.centered, { paddingBottom }]}
      {...props}
    >
      <Column style={[styles.column, { maxWidth }]}>{children}</Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  centered: { justifyContent: 'center' },
  column: { width: '100%', alignSelf: 'center' },
});
