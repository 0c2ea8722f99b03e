import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import type { GradientProps } from 'src/types/device';

/** The library's view predates Fabric, so it only paints. A View handles layout and borders. */
export function Gradient({ colors, start, end, style, children }: GradientProps) {
  return (
    <View style={[styles.container, style]}>
      <LinearGradient colors={colors} start={start} end={end} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
