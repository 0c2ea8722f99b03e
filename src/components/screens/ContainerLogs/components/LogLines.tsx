import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Text } from 'src/components/common';
import { defineStyles, LEFT_TO_RIGHT, SPACING } from 'src/theme';

import { splitIntoBlocks } from '../viewModel';

const END_TOLERANCE = 24;

interface LogLinesProps {
  lines: string[];
  isScrolledUp: boolean;
  onScrolledUpChange(isScrolledUp: boolean): void;
}

/** Stays at the end until the user scrolls up. */
export function LogLines({ lines, isScrolledUp, onScrolledUpChange }: LogLinesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + SPACING.lg;
  const scrollRef = useRef<ScrollView>(null);
  const lastOffset = useRef(0);
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });
  const autoScrollToEnd = useCallback(() => {
    if (!isScrolledUp) {
      scrollToEnd();
    }
  }, [isScrolledUp]);
  // A refresh returns to the end, also when the new lines are as tall as the old ones.
  useEffect(autoScrollToEnd, [autoScrollToEnd]);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // Longer content also moves the end away, so only an upward movement counts as leaving it.
    if (distanceToEnd <= END_TOLERANCE || contentOffset.y < lastOffset.current) {
      onScrolledUpChange(distanceToEnd > END_TOLERANCE);
    }
    lastOffset.current = contentOffset.y;
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scrollRef}
        role="log"
        aria-label={t('logs.title')}
        tabIndex={0}
        scrollEventThrottle={50}
        onScroll={event => handleScroll(event.nativeEvent)}
        onContentSizeChange={autoScrollToEnd}
        onLayout={autoScrollToEnd}
        contentContainerStyle={[styles.content, LEFT_TO_RIGHT, { paddingBottom: bottom }]}
      >
        {splitIntoBlocks(lines).map((block, index) => (
          <Text key={index} variant="mono" selectable>
            {block}
          </Text>
        ))}
      </ScrollView>
      {isScrolledUp && (
        <View style={[styles.latest, { bottom }]}>
          <Button label={t('logs.latest')} icon="south" isSmall onPress={scrollToEnd} />
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(theme => ({
  frame: { flex: 1, backgroundColor: theme.inset },
  content: { padding: SPACING.lg },
  latest: { position: 'absolute', end: SPACING.lg },
}));
