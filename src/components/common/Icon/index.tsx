import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import { StyleSheet } from 'react-native';

import { useLocalizer } from 'src/hooks/useLocalizer';
import type { IconName } from 'src/types/presentation';

const DIRECTIONAL_ICONS: IconName[] = ['arrow-back', 'chevron-right', 'open-in-new'];

interface IconProps {
  name: IconName;
  size?: number;
  color: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color }: IconProps) {
  const isMirrored = useLocalizer().isRightToLeft && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialIcons
      name={name}
      size={size}
      color={color}
      style={isMirrored && styles.mirrored}
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
