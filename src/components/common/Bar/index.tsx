import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDevice } from 'src/hooks/useServices';
import { MOTION, ON_HERO, RADII, useTheme } from 'src/theme';
import type { Tone } from 'src/types/presentation';

const HORIZONTAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

interface BarProps {
  pct: number;
  tone: Tone | 'hero';
}

/** Decorative: the figure that it shows always stands beside it as text. */
export function Bar({ pct, tone }: BarProps) {
  const theme = useTheme();
  const { Gradient } = useDevice().views;
  const isOnHero = tone === 'hero';
  const colors = isOnHero
    ? [ON_HERO.text, ON_HERO.text]
    : [theme.tones[tone].fill, theme.tones[tone].ink];
  const width = `${Math.min(100, Math.max(0, pct))}%` as const;
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: MOTION.sheetMs }),
  }));
  return (
    <View style={[styles.capsule, { backgroundColor: isOnHero ? ON_HERO.rule : theme.line }]}>
      <Animated.View style={[styles.capsule, animatedStyle]}>
        <Gradient colors={colors} style={StyleSheet.absoluteFill} {...HORIZONTAL} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: { height: 8, borderRadius: RADII.capsule, overflow: 'hidden' },
});
