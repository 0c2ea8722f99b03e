import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION, SIZES, SPACING } from 'src/theme';

import { Column } from '../Stack';

const ANIMATED_ROW_COUNT = 6;
const ROW_DELAY_MS = 60;
/** About one card beyond each edge. */
const DRAW_DISTANCE = 250;
// A filter replaces the rows, and holding one of them in place would scroll the chips away.
const NO_SCROLL_ANCHOR = { disabled: true };

function FadingRow({ delayMs, children }: { delayMs: number; children: ReactNode }) {
  const opacity = useSharedValue(0);
  useEffect(
    () => opacity.set(withDelay(delayMs, withTiming(1, { duration: MOTION.entranceMs }))),
    [opacity, delayMs],
  );
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.row, animatedStyle]}>{children}</Animated.View>;
}

function ListRow({ index, children }: { index: number; children: ReactNode }) {
  // Rows are recycled for other indices, and fade in only when first mounted.
  const [initialIndex] = useState(index);
  return initialIndex < ANIMATED_ROW_COUNT ? (
    <FadingRow delayMs={initialIndex * ROW_DELAY_MS}>{children}</FadingRow>
  ) : (
    <View style={styles.row}>{children}</View>
  );
}

interface CardListProps<Item> extends Pick<FlashListProps<Item>, 'refreshControl' | 'getItemType'> {
  items: Item[];
  getKey(item: Item): string;
  /** Keep it stable, and return a memoised row. */
  renderItem(item: Item): ReactElement;
  /** Scrolls with the list. Notices for an empty list go here too. */
  header: ReactNode;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

export function CardList<Item>({
  items,
  getKey,
  renderItem,
  header,
  scrollResetKey,
  ...listProps
}: CardListProps<Item>) {
  const paddingBottom = SPACING.md + useSafeAreaInsets().bottom;
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);
  const renderRow = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => <ListRow index={index}>{renderItem(item)}</ListRow>,
    [renderItem],
  );
  return (
    <FlashList
      ref={listRef}
      data={items}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getKey}
      renderItem={renderRow}
      ListHeaderComponent={<Column style={[styles.row, styles.header]}>{header}</Column>}
      contentContainerStyle={{ paddingBottom }}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: SIZES.contentColumn + 2 * SPACING.lg,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  header: { paddingTop: SPACING.md },
});
