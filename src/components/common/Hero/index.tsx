import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from 'src/hooks/useLayout';
import { useDevice } from 'src/hooks/useServices';
import { applyOpacity, ON_HERO, RADII, SPACING, useTheme } from 'src/theme';

import { Bar } from '../Bar';
import { DIAGONAL } from '../Card';
import { Column, Row } from '../Stack';
import { StateChip } from '../StateChip';
import { StatusDot } from '../StatusDot';
import { Text } from '../Text';

/** Longer words would break in the middle on a small phone. */
const MAX_DISPLAY_FIGURE_LENGTH = 12;

export interface HeroContent {
  isAlarm: boolean;
  eyebrow: string;
  chip?: string;
  figure: string;
  unit?: string;
  /** Below the rule, under the bar if there is one. */
  lines?: string[];
  barPct?: number | null;
}

export function HeroSurface({ isAlarm, children }: { isAlarm?: boolean; children: ReactNode }) {
  const { Gradient } = useDevice().views;
  const { stops, glow } = useTheme().heroes[isAlarm ? 'alarm' : 'calm'];
  const surface = {
    backgroundColor: stops[0],
    boxShadow: `0 12px 24px ${applyOpacity(glow, 0.25)}`,
  };
  return (
    <View style={[styles.surface, surface]}>
      <Gradient colors={stops} style={[StyleSheet.absoluteFill, styles.layer]} {...DIAGONAL} />
      <Gradient
        colors={ON_HERO.sheen}
        style={[StyleSheet.absoluteFill, styles.layer]}
        {...DIAGONAL}
      />
      {children}
    </View>
  );
}

export function Hero(props: HeroContent & { pulseKey?: number | null }) {
  const { isAlarm, eyebrow, chip, figure, unit, lines = [], barPct = null, pulseKey } = props;
  const { minorText } = useTheme().heroes[isAlarm ? 'alarm' : 'calm'];
  const isFigureLong = useLayout().hasLargeText || figure.length > MAX_DISPLAY_FIGURE_LENGTH;
  return (
    <HeroSurface isAlarm={isAlarm}>
      <Row gap="sm" isWrapping isSpread>
        <Row gap="sm" style={styles.eyebrow}>
          <StatusDot color={minorText} pulseKey={pulseKey} />
          <Text variant="eyebrow" color={minorText}>
            {eyebrow}
          </Text>
        </Row>
        {chip ? <StateChip label={chip} tone="hero" /> : null}
      </Row>
      <Row gap="sm" isWrapping style={styles.figure}>
        <Text variant={isFigureLong ? 'title' : 'display'} color={ON_HERO.text}>
          {figure}
        </Text>
        {unit ? <Text color={minorText}>{unit}</Text> : null}
      </Row>
      {(lines.length > 0 || barPct !== null) && (
        <Column gap="sm" style={styles.footer}>
          {barPct !== null && <Bar pct={barPct} tone="hero" />}
          {lines.map(line => (
            <Text key={line} variant="small" color={minorText}>
              {line}
            </Text>
          ))}
        </Column>
      )}
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  surface: { gap: SPACING.md, padding: SPACING.xl, borderRadius: RADII.hero },
  layer: { borderRadius: RADII.hero },
  eyebrow: { minHeight: 22, maxWidth: '100%' },
  figure: { alignItems: 'baseline', rowGap: 0 },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: ON_HERO.rule },
});
