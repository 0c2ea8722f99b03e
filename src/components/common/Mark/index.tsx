import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MARK_PATHS, MARK_VIEW_BOX_SIZE } from 'src/assets/mark';

export function Mark({ size, color }: { size: number; color: string }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_VIEW_BOX_SIZE} ${MARK_VIEW_BOX_SIZE}`}>
        {MARK_PATHS.map(path => (
          <Path key={path} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
