import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LEFT_TO_RIGHT, useTheme } from 'src/theme';
import type { Tone } from 'src/types/presentation';

import { Card } from '../Card';
import { DASH_PATTERN, LINE_STYLE, LinePlot } from '../LinePlot';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import type { ChartContent } from './viewModel';

const CHART_HEIGHT = 160;

interface ChartProps {
  title: string;
  tone: Tone;
  /** Null under two readings. */
  content: ChartContent | null;
}

function LegendItem({ label, tone, isDashed }: { label: string; tone: Tone; isDashed?: boolean }) {
  const { ink } = useTheme().tones[tone];
  return (
    <Row gap="sm" style={styles.legendItem}>
      <Svg width={22} height={4}>
        <Path
          d="M1 2H21"
          stroke={ink}
          strokeDasharray={isDashed ? DASH_PATTERN : undefined}
          {...LINE_STYLE}
        />
      </Svg>
      <Text variant="caption" emphasis="muted">
        {label}
      </Text>
    </Row>
  );
}

function AxisLabels({ labels }: { labels: string[] }) {
  return labels.map((label, index) => (
    <Text key={index} variant="caption" emphasis="faint">
      {label}
    </Text>
  ));
}

export function Chart({ title, tone, content }: ChartProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="bodyStrong">{title}</Text>
      {content ? (
        <Column gap="sm" accessible role="img" aria-label={content.spokenSummary}>
          <Row gap="sm" style={LEFT_TO_RIGHT}>
            <View style={styles.scale}>
              <AxisLabels labels={content.scaleLabels} />
            </View>
            <Column gap="xs" isFlexible>
              <LinePlot plot={content.plot} tone={tone} height={CHART_HEIGHT} />
              <Row isSpread>
                <AxisLabels labels={[content.startLabel, content.endLabel]} />
              </Row>
            </Column>
          </Row>
          <Row gap="lg" isWrapping>
            <LegendItem label={content.seriesLabel} tone={tone} />
            <LegendItem label={content.dashedSeriesLabel} tone={tone} isDashed />
          </Row>
        </Column>
      ) : (
        <View style={styles.empty}>
          <Text emphasis="faint">{t('chart.noHistory')}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: {
    height: CHART_HEIGHT,
    alignSelf: 'flex-start',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  legendItem: { maxWidth: '100%' },
  empty: { minHeight: CHART_HEIGHT + 45, alignItems: 'center', justifyContent: 'center' },
});
