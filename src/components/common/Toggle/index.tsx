import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLocalizer } from 'src/hooks/useLocalizer';
import { defineStyles, MOTION, RADII } from 'src/theme';

const THUMB_TRAVEL = 20;

/** The drawing of a switch. The row around it is the control, so that all of it can be tapped. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const onOffset = useLocalizer().isRightToLeft ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: MOTION.chipMs }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, animatedStyle]} />
    </View>
  );
}

const useStyles = defineStyles(theme => ({
  track: {
    width: 48,
    padding: 3,
    borderWidth: 1,
    borderRadius: RADII.capsule,
    borderColor: theme.outline,
    backgroundColor: theme.inset,
  },
  trackOn: { borderColor: theme.tones.green.ink, backgroundColor: theme.tones.green.ink },
  thumb: { width: 20, height: 20, borderRadius: RADII.capsule, backgroundColor: theme.outline },
  thumbOn: { backgroundColor: theme.card },
}));
