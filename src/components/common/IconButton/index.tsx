import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from 'src/theme';
import type { IconName } from 'src/types/presentation';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isBusy, isDisabled }: IconButtonProps) {
  const color = useTheme().muted;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
