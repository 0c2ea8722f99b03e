import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { MOTION } from 'src/theme';

interface StatusDotProps {
  color: string;
  isHollow?: boolean;
  /** The dot pulses once whenever this changes. A looping animation would keep the GPU busy. */
  pulseKey?: number | null;
}

export function StatusDot({ color, isHollow, pulseKey }: StatusDotProps) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    if (pulseKey && !isMotionReduced) {
      progress.set(0);
      progress.set(withRepeat(withTiming(1, { duration: MOTION.entranceMs }), 2, true));
    }
  }, [progress, pulseKey, isMotionReduced]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.6 * progress.get(),
    transform: [{ scale: 1 + 0.6 * progress.get() }],
  }));
  return (
    <Animated.View
      style={[
        styles.dot,
        { borderColor: color },
        !isHollow && { backgroundColor: color },
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5 },
});
