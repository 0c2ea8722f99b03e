import { ScrollView, View } from 'react-native';

import { useLayout } from 'src/hooks/useLayout';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { joinSpoken } from 'src/i18n/phrases';
import { defineStyles, RADII, SIZES, SPACING, useTheme } from 'src/theme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  count: number;
}

interface FilterChipsProps<Value> {
  options: FilterOption<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function FilterChips<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: FilterChipsProps<Value>) {
  const { format } = useLocalizer();
  const { onAccent } = useTheme();
  const styles = useStyles();
  const { isTablet, hasLargeText } = useLayout();
  const isWrapping = isTablet || hasLargeText;
  const chips = (
    <View role="radiogroup" style={[styles.row, isWrapping ? styles.wrapping : styles.scrolling]}>
      {options.map(({ value, label, count }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? onAccent : undefined;
        return (
          <Touchable
            key={value}
            role="radio"
            label={joinSpoken([label, format.integer(count)])}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="small" color={color}>
                {label}
              </Text>
              <Text variant="captionStrong" emphasis="muted" color={color}>
                {format.integer(count)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  if (isWrapping) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = defineStyles(theme => ({
  // Scrolls under the page's gutter instead of being cut at it.
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  row: { flexDirection: 'row', columnGap: SPACING.sm },
  scrolling: { paddingHorizontal: SPACING.lg },
  wrapping: { flexWrap: 'wrap' },
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.smallControl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  selectedChip: { borderColor: theme.accent, backgroundColor: theme.accent },
}));
