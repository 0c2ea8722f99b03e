import { dequal } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from 'src/hooks/useLayout';
import { describeFigure, joinSpoken } from 'src/i18n/phrases';
import { defineStyles, RADII, SHADOWS, SPACING, useTheme } from 'src/theme';
import type { Chip, Figure, IconName, Tone } from 'src/types/presentation';

import { Bar } from '../Bar';
import { Card } from '../Card';
import { Figures } from '../Figures';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { StateChip } from '../StateChip';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ListCardContent {
  icon: IconName;
  name: string;
  caption: string | null;
  state: Chip;
  badges?: Chip[];
  figures: Figure[];
  bar?: { pct: number; tone: Tone };
}

interface ListCardProps {
  content: ListCardContent;
  isSelected: boolean;
  onPress(): void;
  /** Controls below the pressable part. */
  children?: ReactNode;
}

type CardHeadingProps = Required<Omit<ListCardContent, 'figures' | 'bar'>>;

// Compared by value, since a card's figures can change every second and its heading does not.
const CardHeading = memo(function CardHeadingView(props: CardHeadingProps) {
  const { icon, name, caption, state, badges } = props;
  const { hasLargeText } = useLayout();
  const { fill, ink, tint } = useTheme().tones[state.tone];
  const styles = useStyles();
  return (
    <Row>
      {!hasLargeText && (
        <View style={[styles.ring, { borderColor: fill }]}>
          <View style={[styles.avatar, { backgroundColor: tint }]}>
            <Icon name={icon} size={22} color={ink} />
          </View>
        </View>
      )}
      <Column gap="xs" isFlexible>
        <Row gap="xs" isWrapping isSpread>
          <Text variant="bodyStrong">{name}</Text>
          <StateChip {...state} />
        </Row>
        {caption ? (
          <Text variant="caption" emphasis="muted">
            {caption}
          </Text>
        ) : null}
        {badges.length > 0 && (
          <Row gap="xs" isWrapping>
            {badges.map(badge => (
              <StateChip key={badge.label} {...badge} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}, dequal);

export function ListCard({ content, isSelected, onPress, children }: ListCardProps) {
  const { icon, name, caption, state, badges = [], figures, bar } = content;
  const { t } = useTranslation();
  const styles = useStyles();
  const spokenLabel = joinSpoken([
    name,
    state.label,
    ...badges.map(badge => badge.label),
    ...figures.map(figure => describeFigure(t, figure)),
    caption,
  ]);
  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        label={spokenLabel}
        accessibilityState={{ selected: isSelected }}
        onPress={onPress}
        isLarge
        style={styles.summary}
      >
        <CardHeading icon={icon} name={name} caption={caption} state={state} badges={badges} />
        {figures.length > 0 && <Figures figures={figures} />}
        {bar && <Bar key={name} {...bar} />}
      </Touchable>
      {children}
    </Card>
  );
}

const useStyles = defineStyles(theme => ({
  card: { gap: SPACING.sm, borderColor: theme.inset, boxShadow: SHADOWS.mid },
  selected: {
    borderColor: theme.tones.green.ink,
    outlineColor: theme.tones.green.ink,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  summary: { gap: SPACING.md },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.capsule },
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
}));
