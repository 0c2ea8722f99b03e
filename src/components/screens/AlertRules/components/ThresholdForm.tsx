import { yupResolver } from '@hookform/resolvers/yup';
import { useCallback, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card, FormField, Text } from 'src/components/common';
import { useLifecycle } from 'src/hooks/useLifecycle';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { useServices } from 'src/hooks/useServices';
import { updateAlertRule } from 'src/store/settings';
import { SPACING } from 'src/theme';
import { type AlertRule, DEFAULT_ALERT_RULE } from 'src/types/settings';

import {
  buildThresholdSchema,
  parseThreshold,
  type Threshold,
  THRESHOLDS,
  type ThresholdValues,
} from '../viewModel';

export function ThresholdForm({ serverId, rule }: { serverId: string; rule: AlertRule }) {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { store } = useServices();
  const { control, getValues } = useForm<ThresholdValues>({
    mode: 'onTouched',
    resolver: yupResolver(buildThresholdSchema(localizer)),
    defaultValues: Object.fromEntries(
      THRESHOLDS.map(({ name }) => [name, format.integer(rule[name])]),
    ),
  });

  // Not on each keystroke: the 9 on the way to 95 would raise an alert.
  const saveThreshold = useCallback(
    (threshold: Threshold) => {
      const value = parseThreshold(threshold, getValues(threshold.name));
      if (value !== null) {
        updateAlertRule(store, serverId, { [threshold.name]: value });
      }
    },
    [store, serverId, getValues],
  );
  // Leaving the screen or the app does not blur the field that has the focus.
  const isActive = useLifecycle() === 'active';
  useEffect(
    () => (isActive ? () => THRESHOLDS.forEach(saveThreshold) : undefined),
    [saveThreshold, isActive],
  );

  return (
    <Card>
      {THRESHOLDS.map(threshold => {
        const { name, icon, unit } = threshold;
        const formatValue = unit === '%' ? format.percent : format.temperature;
        return (
          <FormField
            key={name}
            control={control}
            name={name}
            icon={icon}
            label={t(`alertRules.${name}`)}
            hint={t('alertRules.default', { value: formatValue(DEFAULT_ALERT_RULE[name]) })}
            inputMode="numeric"
            enterKeyHint="done"
            onBlur={() => saveThreshold(threshold)}
            accessory={
              <Text emphasis="muted" style={styles.unit}>
                {unit}
              </Text>
            }
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  unit: { flexShrink: 0, paddingHorizontal: SPACING.md, writingDirection: 'ltr' },
});
