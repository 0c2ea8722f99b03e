import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  FactList,
  HeaderBar,
  HeaderTitle,
  Icon,
  IconButton,
  Row,
  StatusDot,
  Text,
  Touchable,
  useSheet,
} from 'src/components/common';
import { useAppNavigation } from 'src/hooks/useAppNavigation';
import { useActiveSlice, useServers } from 'src/hooks/useAppStore';
import { useCurrentTime } from 'src/hooks/useCurrentTime';
import { useLayout } from 'src/hooks/useLayout';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { useServices } from 'src/hooks/useServices';
import { joinSpoken } from 'src/i18n/phrases';
import { updateSettings } from 'src/store/settings';
import { SPACING, useTheme } from 'src/theme';

import { ServerRow } from './components/ServerRow';
import { describeActiveConnection, STATUS_TONES } from './viewModel';

function ServerSwitcher() {
  const { t } = useTranslation();
  const { store } = useServices();
  const { closeSheet } = useSheet();
  const navigation = useAppNavigation();

  function selectServer(activeServerId: string) {
    closeSheet();
    // The sheet starts to close before every tab is replaced.
    requestAnimationFrame(() => setTimeout(() => updateSettings(store, { activeServerId })));
  }

  function openForm(serverId?: string) {
    closeSheet();
    navigation.navigate('ServerForm', { serverId });
  }

  return (
    <>
      <FactList>
        {useServers().map(({ id }) => (
          <ServerRow
            key={id}
            serverId={id}
            onSelect={() => selectServer(id)}
            onEdit={() => openForm(id)}
          />
        ))}
      </FactList>
      <Button
        label={t('switcher.add')}
        accessibilityLabel={t('serverForm.add')}
        icon="add"
        variant="second"
        onPress={() => openForm()}
      />
    </>
  );
}

/** The header of every tab. It names the active server and opens the switcher. */
export function ServerHeader() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const theme = useTheme();
  const navigation = useAppNavigation();
  const { openSheet } = useSheet();
  const { isTablet } = useLayout();
  const now = useCurrentTime();
  const { name, status, caption } = useActiveSlice(({ server, cache }) => ({
    name: server.name,
    status: cache.connection.status,
    caption: describeActiveConnection(localizer, cache.connection, now),
  }));
  return (
    <HeaderBar>
      <Row isFlexible isSpread gap="xs">
        <Touchable
          label={joinSpoken([name, caption, t('switcher.open')])}
          onPress={() => openSheet({ title: t('switcher.title'), content: <ServerSwitcher /> })}
          isLarge
          style={styles.server}
        >
          <Row gap="xxs">
            <HeaderTitle title={name} />
            <Icon name="expand-more" size={22} color={theme.muted} />
          </Row>
          <Row gap="sm">
            <StatusDot
              color={theme.tones[STATUS_TONES[status]].ink}
              isHollow={status === 'unknown'}
            />
            <Text variant="caption" emphasis="muted">
              {caption}
            </Text>
          </Row>
        </Touchable>
        {!isTablet && (
          <IconButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </Row>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ server: { flexShrink: 1, paddingHorizontal: SPACING.md } });
