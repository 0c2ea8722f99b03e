import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from 'src/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
  /** Puts the first and last child at opposite ends. */
  isSpread?: boolean;
}

export function Column({ gap = 'md', isFlexible, style, ...props }: StackProps) {
  return <View style={[gapStyles[gap], isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ isWrapping, isSpread, style, ...props }: RowProps) {
  return (
    <Column
      style={[styles.row, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
      {...props}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(SPACING).map(([name, gap]) => [name, { rowGap: gap, columnGap: gap }]),
  ),
);

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
