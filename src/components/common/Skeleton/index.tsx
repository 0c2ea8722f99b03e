import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII, useTheme } from 'src/theme';

import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { TileGrid } from '../TileGrid';

const PULSE_MS = 900;
const PLACEHOLDER_KEYS = [0, 1, 2, 3, 4, 5];

interface BlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

function Block({ height, width, borderRadius = RADII.small }: BlockProps) {
  return <View style={{ height, width, borderRadius, backgroundColor: useTheme().line }} />;
}

function CardPlaceholder({ hasFigures }: { hasFigures: boolean }) {
  return (
    <Card>
      <Row>
        <Block height={48} width={48} borderRadius={RADII.capsule} />
        <Column gap="sm" isFlexible>
          <Block height={14} width="45%" />
          <Block height={10} width="70%" />
        </Column>
      </Row>
      {hasFigures && <Block height={52} borderRadius={RADII.inset} />}
    </Card>
  );
}

export interface SkeletonProps {
  hasHero?: boolean;
  body: 'tiles' | 'cards' | 'rows' | 'lines';
}

export function Skeleton({ hasHero, body }: SkeletonProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true)),
    [opacity],
  );
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={animatedStyle}
    >
      <Column>
        {hasHero && <Block height={158} borderRadius={RADII.hero} />}
        {body === 'tiles' && (
          <TileGrid>
            {PLACEHOLDER_KEYS.map(key => (
              <Block key={key} height={128} borderRadius={RADII.card} />
            ))}
          </TileGrid>
        )}
        {(body === 'cards' || body === 'rows') &&
          PLACEHOLDER_KEYS.slice(0, 3).map(key => (
            <CardPlaceholder key={key} hasFigures={body === 'cards'} />
          ))}
        {body === 'lines' &&
          PLACEHOLDER_KEYS.map(key => (
            <Block key={key} height={12} width={key % 2 ? '60%' : '90%'} />
          ))}
      </Column>
    </Animated.View>
  );
}
