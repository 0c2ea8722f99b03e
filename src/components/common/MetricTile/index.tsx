import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinSpoken } from 'src/i18n/phrases';
import { SPACING, WASH_OPACITY } from 'src/theme';
import type { Tile } from 'src/types/presentation';

import { Bar } from '../Bar';
import { Card } from '../Card';
import { IconBox } from '../IconBox';
import { LinePlot } from '../LinePlot';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function TileFigure({ value, unit }: { value: string | null; unit?: string }) {
  return (
    <View style={styles.figure}>
      <Text variant="figure" emphasis={value === null ? 'faint' : 'text'}>
        {value ?? '—'}
      </Text>
      {unit ? (
        <Text variant="caption" emphasis={value === null ? 'faint' : 'muted'}>
          {unit}
        </Text>
      ) : null}
    </View>
  );
}

export function MetricTile({ tile, onPress }: { tile: Tile; onPress?(): void }) {
  const { t } = useTranslation();
  const { icon, label, value, secondFigure, caption, plot, bar } = tile;
  const isReported = value !== null;
  const tone = isReported ? tile.tone : 'neutral';
  const unit = isReported ? tile.unit : (tile.placeholder ?? t('common.notReported'));
  const spokenLabel = joinSpoken([
    label,
    value,
    unit,
    secondFigure?.value,
    secondFigure?.unit,
    caption,
  ]);

  const card = (
    <Card
      wash={isReported ? { tone, opacity: WASH_OPACITY.tile } : undefined}
      style={[styles.card, tile.isTall && styles.tall]}
    >
      <Row gap="sm">
        <IconBox name={icon} tone={tone} size={34} />
        <Text variant="caption" emphasis="muted">
          {label}
        </Text>
      </Row>
      <View style={styles.growing}>
        <TileFigure value={value} unit={unit} />
        {secondFigure && <TileFigure {...secondFigure} />}
        {caption ? (
          <Text variant="caption" emphasis="muted">
            {caption}
          </Text>
        ) : null}
      </View>
      {isReported && plot && <LinePlot plot={plot} tone={tone} height={32} />}
      {isReported && bar && <Bar {...bar} />}
    </Card>
  );
  return onPress ? (
    <Touchable label={spokenLabel} onPress={onPress} isLarge style={styles.growing}>
      {card}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spokenLabel} style={styles.growing}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  card: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  tall: { minHeight: 161 },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    rowGap: 0,
    columnGap: SPACING.xs + SPACING.xxs,
  },
});
