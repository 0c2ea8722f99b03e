import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles, RADII, SPACING, useTheme } from 'src/theme';
import type { Figure } from 'src/types/presentation';

import { Text } from '../Text';

/** Up to three inset figures. One that needs more than its share of the row wraps to the next. */
export function Figures({ figures }: { figures: Figure[] }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const minWidth = `${Math.floor(90 / figures.length)}%` as const;
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, placeholder, tone }) => (
        <View key={label} style={[styles.figure, { minWidth }]}>
          <Text variant="caption" emphasis="muted">
            {label}
          </Text>
          {value === null ? (
            <Text emphasis="faint">{placeholder ?? t('common.notReported')}</Text>
          ) : (
            <Text variant="bodyStrong" color={tone && tones[tone].ink}>
              {value}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles(theme => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.inset,
    backgroundColor: theme.inset,
  },
}));
