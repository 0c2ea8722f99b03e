import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Icon, Row, Text } from 'src/components/common';
import { joinSpoken } from 'src/i18n/phrases';
import { LEFT_TO_RIGHT, useTheme } from 'src/theme';

import { formatFingerprint, type TestStep } from '../viewModel';

const STATUS_MARKS = {
  passed: { icon: 'check-circle', tone: 'green' },
  warning: { icon: 'warning-amber', tone: 'amber' },
  failed: { icon: 'cancel', tone: 'red' },
  skipped: { icon: 'radio-button-unchecked', tone: 'neutral' },
} as const;

function StepRow({ name, status, detail, fingerprint }: TestStep) {
  const { t } = useTranslation();
  const { icon, tone } = STATUS_MARKS[status];
  const label = t(`connectionTest.${name}`);
  const caption = fingerprint ? t('connectionTest.fingerprint') : detail;
  return (
    <Row
      accessible
      role="group"
      aria-label={joinSpoken([label, t(`connectionTest.${status}`), caption, fingerprint])}
      style={styles.step}
    >
      <Icon name={icon} color={useTheme().tones[tone].ink} />
      <Column gap="xxs" isFlexible>
        <Text variant="bodyMedium" emphasis={status === 'skipped' ? 'faint' : 'text'}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" emphasis="muted">
            {caption}
          </Text>
        ) : null}
        {fingerprint ? (
          <View style={LEFT_TO_RIGHT}>
            <Text variant="mono" selectable>
              {formatFingerprint(fingerprint)}
            </Text>
          </View>
        ) : null}
      </Column>
    </Row>
  );
}

export function TestSteps({ steps }: { steps: TestStep[] }) {
  return (
    <Card>
      {steps.map(step => (
        <StepRow key={step.name} {...step} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' } });
