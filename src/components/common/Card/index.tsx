import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useDevice } from 'src/hooks/useServices';
import { applyOpacity, defineStyles, RADII, SPACING, useTheme } from 'src/theme';
import type { Tone } from 'src/types/presentation';

export const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

interface CardProps {
  /** A diagonal gradient of the tone's fill, from `opacity` to transparent. */
  wash?: { tone: Tone; opacity: number };
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ wash, style, children }: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { Gradient } = useDevice().views;
  return (
    <View style={[styles.card, style]}>
      {wash && (
        <Gradient
          colors={[wash.opacity, 0].map(opacity => applyOpacity(tones[wash.tone].fill, opacity))}
          style={[StyleSheet.absoluteFill, styles.wash]}
          {...DIAGONAL}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = defineStyles(theme => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  wash: { borderRadius: RADII.card - 1 },
}));
