import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from 'src/theme';

import { Column } from '../Stack';
import { Text } from '../Text';

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Column gap="sm" style={styles.section}>
      <Text variant="eyebrow" emphasis="muted" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.md },
  title: { paddingHorizontal: SPACING.xs },
});
