import { View } from 'react-native';

import { defineStyles, RADII, SPACING, useTheme } from 'src/theme';

import { Column } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SegmentsProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function Segments<Value extends string | number>(props: SegmentsProps<Value>) {
  const { onAccent } = useTheme();
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="small" emphasis="muted" style={styles.label}>
        {props.label}
      </Text>
      <View role="radiogroup" aria-label={props.label} style={styles.track}>
        {props.options.map(({ value, label }) => {
          const isSelected = value === props.selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => props.onSelect(value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <Text variant="small" emphasis="muted" color={isSelected ? onAccent : undefined}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Column>
  );
}

const useStyles = defineStyles(theme => ({
  label: { paddingHorizontal: SPACING.xs },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.inset,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.capsule,
  },
  selectedSegment: { backgroundColor: theme.accent },
}));
