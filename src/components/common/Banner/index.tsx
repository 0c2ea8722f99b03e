import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useTheme } from 'src/theme';
import type { IconName } from 'src/types/presentation';

import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { LiveText } from './LiveText';

const DEFAULT_ICONS = {
  green: 'check-circle',
  amber: 'warning-amber',
  red: 'error-outline',
  neutral: 'info-outline',
} as const;

export interface BannerAction {
  label: string;
  onPress(): void;
}

interface BannerProps {
  tone: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  message: string;
  detail?: string;
  actions?: BannerAction[];
}

export function Banner({
  tone,
  icon = DEFAULT_ICONS[tone],
  message,
  detail,
  actions,
}: BannerProps) {
  const { ink, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon} size={18} color={ink} />
      <Column gap="xxs" isFlexible>
        <LiveText variant="small" color={ink} role={tone === 'red' ? 'alert' : undefined}>
          {message}
        </LiveText>
        {detail ? (
          <Text variant="caption" color={ink}>
            {detail}
          </Text>
        ) : null}
        {actions && actions.length > 0 && (
          <Row isWrapping style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} label={label} onPress={onPress} style={styles.action}>
                <Text variant="bodyStrong" color={ink} style={styles.actionLabel}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </Row>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.box },
  // The touch targets are taller than their text, so they extend into the padding.
  actions: { rowGap: 0, columnGap: SPACING.xl, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  action: { maxWidth: '100%' },
  actionLabel: { textDecorationLine: 'underline' },
});
