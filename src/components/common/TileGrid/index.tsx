import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from 'src/hooks/useLayout';
import { SPACING } from 'src/theme';

/** Tiles of a last, incomplete row share its width. */
export function TileGrid({ children }: { children: ReactNode }) {
  const flexBasis = `${Math.floor(100 / useLayout().tileColumnCount)}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { flexGrow: 1, padding: SPACING.md / 2 },
});
