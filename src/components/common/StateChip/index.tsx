import { StyleSheet, View } from 'react-native';

import { ON_HERO, RADII, SPACING, useTheme } from 'src/theme';
import type { Tone } from 'src/types/presentation';

import { Text } from '../Text';

interface StateChipProps {
  label: string;
  tone: Tone | 'hero';
}

export function StateChip({ label, tone }: StateChipProps) {
  const theme = useTheme();
  const { ink, tint } =
    tone === 'hero' ? { ink: ON_HERO.text, tint: theme.heroChip } : theme.tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: tint }]}>
      <Text variant="captionStrong" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: 3,
    borderRadius: RADII.card,
  },
});
