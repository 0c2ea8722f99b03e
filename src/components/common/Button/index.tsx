import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, type Theme, useTheme } from 'src/theme';
import type { IconName } from 'src/types/presentation';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type ButtonVariant = 'main' | 'second' | 'destructive';

interface ButtonProps {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** For a row of buttons in a card, which share its width. */
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

function getColors(theme: Theme, variant: ButtonVariant) {
  const { red } = theme.tones;
  return {
    main: { color: theme.onAccent, backgroundColor: theme.accent, borderColor: theme.accent },
    second: { color: theme.text, backgroundColor: theme.inset, borderColor: theme.line },
    destructive: { color: red.ink, backgroundColor: red.tint, borderColor: 'transparent' },
  }[variant];
}

export function Button(props: ButtonProps) {
  const { label, accessibilityLabel = label, variant = 'main', icon, isSmall, isBusy } = props;
  const { color, ...surface } = getColors(useTheme(), variant);
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={props.onPress}
      disabled={props.isDisabled || isBusy}
      aria-busy={isBusy}
      style={isSmall && styles.smallTarget}
    >
      <View style={[styles.capsule, isSmall && styles.smallCapsule, surface]}>
        {isBusy ? (
          <ActivityIndicator color={color} aria-hidden />
        ) : (
          icon && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />
        )}
        <Text variant={isSmall ? 'small' : 'lead'} color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.hero,
    borderWidth: 1,
  },
  smallTarget: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.xs },
  smallCapsule: { minHeight: SIZES.smallControl, paddingHorizontal: SPACING.md, gap: SPACING.xs },
  label: { textAlign: 'center' },
});
