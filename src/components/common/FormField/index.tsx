import { useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, useTheme } from 'src/theme';

import { LiveText } from '../Banner/LiveText';
import { IconButton } from '../IconButton';
import { InputCapsule, type InputCapsuleProps } from '../InputCapsule';
import { Column } from '../Stack';
import { Text } from '../Text';

const STORED_VALUE_MASK = '••••••••••••';

interface FormFieldProps<Values extends FieldValues> extends InputCapsuleProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
  /** Masks the text and adds a button that reveals it. */
  isSecret?: boolean;
  /** Says that leaving the field empty keeps a stored secret. */
  hasStoredValue?: boolean;
}

export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const { control, name, hint, isSecret, hasStoredValue, onBlur, ...inputProps } = props;
  const { t } = useTranslation();
  const note = hasStoredValue ? t('serverForm.secretStored') : hint;
  const errorColor = useTheme().tones.red.ink;
  const { field, fieldState } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const error = fieldState.error?.message;

  const revealButton = isSecret && (
    <IconButton
      icon={isRevealed ? 'visibility-off' : 'visibility'}
      label={t(isRevealed ? 'serverForm.hideSecret' : 'serverForm.showSecret', {
        field: props.label,
      })}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Column gap="xs">
      <Text variant="small" emphasis="muted" aria-hidden style={styles.note}>
        {props.label}
      </Text>
      <InputCapsule
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={() => {
          field.onBlur();
          onBlur?.();
        }}
        placeholder={hasStoredValue ? STORED_VALUE_MASK : undefined}
        hasError={error !== undefined}
        secureTextEntry={isSecret && !isRevealed}
        isLeftToRight={isSecret || props.inputMode === 'url'}
        accessory={field.value ? revealButton : null}
        {...inputProps}
      />
      {error ? (
        <LiveText variant="caption" color={errorColor} role="alert" style={styles.note}>
          {error}
        </LiveText>
      ) : null}
      {note ? (
        <Text variant="caption" emphasis="faint" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xs } });
