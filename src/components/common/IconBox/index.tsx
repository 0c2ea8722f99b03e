import { StyleSheet, View } from 'react-native';

import { RADII, useTheme } from 'src/theme';
import type { IconName, Tone } from 'src/types/presentation';

import { Icon } from '../Icon';

interface IconBoxProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBox({ name, tone = 'neutral', size = 40 }: IconBoxProps) {
  const { ink, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.box, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={name} size={Math.round(size * 0.53)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.box },
});
