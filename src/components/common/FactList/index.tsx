import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayout } from 'src/hooks/useLayout';
import { joinSpoken } from 'src/i18n/phrases';
import { defineStyles, RADII, SHADOWS, SPACING, useTheme } from 'src/theme';
import type { Figure, IconName, Tone } from 'src/types/presentation';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconBox } from '../IconBox';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Toggle } from '../Toggle';
import { Touchable } from '../Touchable';

/** One bordered card with a hairline between its rows. */
export function FactList({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divided}>{child}</View>
      ))}
    </Card>
  );
}

interface RowFrameProps {
  icon?: IconName;
  tone?: Tone;
  /** At the end of the row. */
  accessory?: ReactNode;
  children: ReactNode;
}

function RowFrame({ icon, tone, accessory, children }: RowFrameProps) {
  const { hasLargeText } = useLayout();
  return (
    <Row style={useStyles().row}>
      {icon && !hasLargeText && <IconBox name={icon} tone={tone} />}
      <Column gap="xxs" isFlexible>
        {children}
      </Column>
      {accessory}
    </Row>
  );
}

/** A caption over its value. */
export function FactRow({ icon, tone, label, value }: Figure & { icon?: IconName }) {
  const { t } = useTranslation();
  return (
    <View accessible>
      <RowFrame icon={icon} tone={tone}>
        <Text variant="caption" emphasis="muted">
          {label}
        </Text>
        <Text variant="bodyMedium" emphasis={value === null ? 'faint' : 'text'}>
          {value ?? t('common.notReported')}
        </Text>
      </RowFrame>
    </View>
  );
}

interface TitleRowProps extends Omit<RowFrameProps, 'children'> {
  title: string;
  hint?: string | null;
}

/** A title over its explanation. */
export function TitleRow({ title, hint, ...frameProps }: TitleRowProps) {
  return (
    <RowFrame {...frameProps}>
      <Text variant="bodyMedium">{title}</Text>
      {hint ? (
        <Text variant="caption" emphasis="muted">
          {hint}
        </Text>
      ) : null}
    </RowFrame>
  );
}

interface LinkRowProps extends TitleRowProps {
  /** Marks the row whose content the detail pane shows. */
  isSelected?: boolean;
  onPress(): void;
}

export function LinkRow({ isSelected, onPress, ...rowProps }: LinkRowProps) {
  const styles = useStyles();
  const chevron = <Icon name="chevron-right" size={22} color={useTheme().faint} />;
  return (
    <Touchable
      label={joinSpoken([rowProps.title, rowProps.hint])}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      isLarge
      style={isSelected && styles.selected}
    >
      <TitleRow tone={isSelected ? 'green' : undefined} accessory={chevron} {...rowProps} />
    </Touchable>
  );
}

interface SwitchRowProps extends TitleRowProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, isDisabled, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.hint ?? undefined}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      isLarge
    >
      <TitleRow accessory={<Toggle isOn={isOn} />} {...rowProps} />
    </Touchable>
  );
}

const useStyles = defineStyles(theme => ({
  card: { gap: 0, paddingVertical: SPACING.xs, boxShadow: SHADOWS.low },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: theme.line },
  selected: {
    marginHorizontal: -SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.inset,
    backgroundColor: theme.tones.green.tint,
  },
  row: { paddingVertical: SPACING.md },
}));
