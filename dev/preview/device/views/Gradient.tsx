import { View, type ViewStyle } from 'react-native';

import type { GradientProps } from 'src/types/device';

/** Takes only the angle from `start` and `end`; the colours always span the whole view. */
export function Gradient({ colors, start, end, style, children }: GradientProps) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const background = { backgroundImage: `linear-gradient(${angle}rad, ${colors.join(', ')})` };
  return <View style={[style, background as ViewStyle]}>{children}</View>;
}
