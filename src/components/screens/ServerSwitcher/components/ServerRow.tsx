import { StyleSheet } from 'react-native';

import {
  Column,
  Icon,
  IconButton,
  Row,
  StateChip,
  StatusDot,
  Text,
  Touchable,
} from 'src/components/common';
import { useActiveServerId, useAppStore } from 'src/hooks/useAppStore';
import { useCurrentTime } from 'src/hooks/useCurrentTime';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { joinSpoken } from 'src/i18n/phrases';
import { SPACING, useTheme } from 'src/theme';

import { buildServerRow, STATUS_TONES } from '../viewModel';

interface ServerRowProps {
  serverId: string;
  onSelect(): void;
  onEdit(): void;
}

export function ServerRow({ serverId, onSelect, onEdit }: ServerRowProps) {
  const localizer = useLocalizer();
  const { tones } = useTheme();
  const now = useCurrentTime();
  const isActive = useActiveServerId() === serverId;
  const slice = useAppStore(state => state.slices[serverId]);
  if (!slice) {
    return null;
  }
  const { name } = slice.server;
  const { status } = slice.cache.connection;
  const { caption, chips } = buildServerRow(localizer, slice, now);
  return (
    <Row gap="xxs" style={styles.row}>
      <Touchable
        label={joinSpoken([name, caption, ...chips.map(chip => chip.label)])}
        accessibilityState={{ selected: isActive }}
        onPress={onSelect}
        isLarge
        style={styles.summary}
      >
        <Row>
          <StatusDot color={tones[STATUS_TONES[status]].ink} isHollow={status === 'unknown'} />
          <Column gap="xs" isFlexible>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="caption" emphasis="muted">
              {caption}
            </Text>
            <Row gap="xs" isWrapping>
              {chips.map(chip => (
                <StateChip key={chip.label} {...chip} />
              ))}
            </Row>
          </Column>
          {isActive && <Icon name="check" color={tones.green.ink} />}
        </Row>
      </Touchable>
      <IconButton icon="edit" label={localizer.t('switcher.edit', { name })} onPress={onEdit} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginEnd: -SPACING.md },
  summary: { flex: 1, paddingVertical: SPACING.md },
});
