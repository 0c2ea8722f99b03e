import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useLayout } from 'src/hooks/useLayout';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { defineStyles, RADII, SIZES, SPACING, useTheme } from 'src/theme';
import type { IconName } from 'src/types/presentation';

import { Icon } from '../Icon';
import { useTextStyles } from '../Text';

export interface InputCapsuleProps extends Omit<TextInputProps, 'style' | 'onBlur'> {
  icon: IconName;
  label: string;
  ref?: Ref<TextInput>;
  onBlur?(): void;
  hasError?: boolean;
  /** For addresses and secrets, which read left to right in every language. */
  isLeftToRight?: boolean;
  accessory?: ReactNode;
}

export function InputCapsule(props: InputCapsuleProps) {
  const { icon, label, hasError, isLeftToRight, accessory, placeholder, onBlur, ...inputProps } =
    props;
  // A placeholder cannot wrap, so large text would cut it off.
  const fittingPlaceholder = useLayout().hasLargeText ? undefined : placeholder;
  const theme = useTheme();
  const styles = useStyles();
  const isRightToLeft = useLocalizer().isRightToLeft && !isLeftToRight;
  const [isFocused, setIsFocused] = useState(false);
  const restingColor = isFocused ? theme.tones.green.ink : theme.outline;
  const color = hasError ? theme.tones.red.ink : restingColor;
  return (
    <View
      style={[
        styles.capsule,
        isFocused && styles.focused,
        { borderColor: color, outlineColor: color },
      ]}
    >
      <Icon name={icon} color={color} />
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance={theme.mode}
        placeholder={fittingPlaceholder}
        placeholderTextColor={theme.faint}
        // By default the keyboard closes before the next field has the focus.
        submitBehavior={props.enterKeyHint === 'next' ? 'submit' : 'blurAndSubmit'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          useTextStyles().input,
          styles.input,
          isRightToLeft ? styles.rightToLeft : styles.leftToRight,
        ]}
        {...inputProps}
      />
      {accessory}
    </View>
  );
}

const useStyles = defineStyles(theme => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    borderRadius: RADII.capsule,
    borderWidth: 1,
    backgroundColor: theme.card,
  },
  // An outline, since a wider border would move the text.
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    color: theme.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  leftToRight: { writingDirection: 'ltr' },
  rightToLeft: { writingDirection: 'rtl' },
}));
