import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { MAX_SAMPLE_COUNT } from 'src/monitoring/samples';
import { MOTION, useTheme } from 'src/theme';
import type { Plot, Tone } from 'src/types/presentation';

import { buildPlotPaths } from './plotPaths';

export const LINE_STYLE = {
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
export const DASH_PATTERN = '3 5';

interface LinePlotProps {
  plot: Plot;
  tone: Tone;
  height: number;
}

export function LinePlot({ plot, tone, height }: LinePlotProps) {
  const theme = useTheme();
  const { ink, tint } = theme.tones[tone];
  const [width, setWidth] = useState(0);
  const area = { width, height, min: plot.min, max: plot.max };
  const paths = buildPlotPaths(plot.series, area);

  // A new sample slides in from one slot to the right.
  const slotOffset = useSharedValue(0);
  useEffect(() => {
    if (plot.revision) {
      slotOffset.set(1);
      slotOffset.set(withTiming(0, { duration: MOTION.entranceMs }));
    }
  }, [slotOffset, plot.revision]);
  const slotWidth = width / (MAX_SAMPLE_COUNT - 1);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: slotOffset.get() * slotWidth }],
  }));

  return (
    <View
      aria-hidden
      style={[styles.frame, { height: height + 1, borderBottomColor: theme.line }]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>
        <Svg width={width} height={height}>
          <Path d={paths.area} fill={tint} />
          <Path d={paths.line} stroke={ink} {...LINE_STYLE} />
          {plot.dashedSeries && (
            <Path
              d={buildPlotPaths(plot.dashedSeries, area).line}
              stroke={ink}
              strokeDasharray={DASH_PATTERN}
              {...LINE_STYLE}
            />
          )}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderBottomWidth: 1 } });
