import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from 'src/hooks/useLayout';
import { SPACING } from 'src/theme';

interface TileGridProps {
  maxColumnCount?: number;
  children: ReactNode;
}

/** Tiles of a last, incomplete row share its width. */
export function TileGrid({ maxColumnCount = Infinity, children }: TileGridProps) {
  const columnCount = Math.min(useLayout().tileColumnCount, maxColumnCount);
  // Yoga does not recompute a percentage `flexBasis` after a rotation.
  const width = `${Math.floor(100 / columnCount)}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, { width }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { flexGrow: 1, padding: SPACING.md / 2 },
});
