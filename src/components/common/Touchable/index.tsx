import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { DISABLED_OPACITY, MOTION, SIZES } from 'src/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The spoken label. It names the control's target. */
  label: string;
  onPress(): void;
  /** Cards and rows shrink less than buttons. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({
  label,
  role = 'button',
  isLarge,
  onPress,
  style,
  ...props
}: TouchableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const isDimmed = props.disabled && !props['aria-busy'];
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(isLarge ? 0.98 : 0.96, MOTION.pressSpring))}
      onPressOut={() => scale.set(withSpring(1, MOTION.pressSpring))}
      style={[styles.target, style, isDimmed && styles.disabled, animatedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
