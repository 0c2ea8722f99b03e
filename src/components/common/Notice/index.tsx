import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from 'src/theme';
import type { IconName, Tone } from 'src/types/presentation';

import type { BannerAction } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconBox } from '../IconBox';
import { Row } from '../Stack';
import { Text } from '../Text';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  actions?: BannerAction[];
}

/** An empty or error state: what happened, and what to do. */
export function Notice({ icon, tone, title, hint, actions }: NoticeProps) {
  return (
    <Card style={styles.card}>
      <IconBox name={icon} tone={tone} size={44} />
      <Text variant="lead" style={styles.centered}>
        {title}
      </Text>
      <Text emphasis="muted" style={styles.centered}>
        {hint}
      </Text>
      {actions && actions.length > 0 && (
        <Row gap="sm" isWrapping style={styles.actions}>
          {actions.map(action => (
            <Button key={action.label} variant="second" isSmall {...action} />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function NoMatchesNotice({ onClear }: { onClear(): void }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="search-off"
      title={t('common.noMatches')}
      hint={t('common.noMatchesHint')}
      actions={[{ label: t('common.clear'), onPress: onClear }]}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xxl },
  centered: { textAlign: 'center' },
  actions: { maxWidth: '100%', marginTop: SPACING.xs },
});
