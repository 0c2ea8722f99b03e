import { memo, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  Card,
  Column,
  IconBox,
  IconButton,
  Row,
  StateChip,
  Text,
  Touchable,
} from 'src/components/common';
import { useAppStore } from 'src/hooks/useAppStore';
import { useCurrentTime } from 'src/hooks/useCurrentTime';
import { useLayout } from 'src/hooks/useLayout';
import { useLocalizer } from 'src/hooks/useLocalizer';
import { useOpenAlert } from 'src/hooks/useOpenAlert';
import { useServices } from 'src/hooks/useServices';
import { describeAlert } from 'src/i18n/describeAlert';
import { joinCaption, joinSpoken } from 'src/i18n/phrases';
import { markAlerts } from 'src/store/alerts';
import { defineStyles, SIZES, SPACING, useTheme, WASH_OPACITY } from 'src/theme';
import type { Alert } from 'src/types/alerts';

import { KIND_ICONS, SEVERITY_TONES } from '../viewModel';

/** Its own component, so that the passing of time redraws only this line. */
function OriginLine({ serverName, createdAt }: { serverName?: string; createdAt: number }) {
  const { format } = useLocalizer();
  return (
    <Text variant="caption" emphasis="faint">
      {joinCaption([serverName, format.age(createdAt, useCurrentTime())])}
    </Text>
  );
}

function SwipeHint() {
  return (
    <View style={useStyles().swipeHint}>
      <IconBox name="done" tone="green" />
    </View>
  );
}

const renderSwipeHint = () => <SwipeHint />;

export const AlertCard = memo(function AlertCardView({ alert }: { alert: Alert }) {
  const { id, serverId, createdAt, read } = alert;
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { store, device } = useServices();
  const theme = useTheme();
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const openAlert = useOpenAlert();
  const serverName = useAppStore(state => state.slices[serverId]?.server.name);
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);

  const { title, body } = describeAlert(localizer, alert.event);
  const tone = SEVERITY_TONES[alert.severity];
  const severity = t(`severity.${alert.severity}`);
  const markRead = () => markAlerts(store, serverId, [id], 'read');

  function handleSwipe() {
    markRead();
    swipeable.current?.close();
  }

  function handlePress() {
    if (!isSwiping.current) {
      openAlert({ serverId, alertId: id });
    }
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={!read}
      renderLeftActions={renderSwipeHint}
      renderRightActions={renderSwipeHint}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableClose={() => (isSwiping.current = false)}
    >
      <Touchable
        label={joinSpoken([
          !read && t('alerts.unread'),
          severity,
          title,
          body,
          serverName,
          format.time(createdAt, device.clock.now()),
        ])}
        onPress={handlePress}
        isLarge
      >
        <Card wash={read ? undefined : { tone, opacity: WASH_OPACITY.alert }}>
          <Row style={styles.content}>
            <View style={[styles.stripe, !read && { backgroundColor: theme.tones[tone].ink }]} />
            {!hasLargeText && (
              <IconBox name={KIND_ICONS[alert.kind]} tone={read ? 'neutral' : tone} />
            )}
            <Column gap="xs" isFlexible>
              <Row style={styles.heading}>
                <StateChip label={severity} tone={read ? 'neutral' : tone} />
              </Row>
              <Text variant={read ? 'bodyMedium' : 'bodyStrong'}>{title}</Text>
              <Text variant="caption" emphasis="muted">
                {body}
              </Text>
              <OriginLine serverName={serverName} createdAt={createdAt} />
            </Column>
          </Row>
        </Card>
      </Touchable>
      {!read && (
        <View style={styles.markRead}>
          <IconButton
            icon="done"
            label={joinSpoken([t('alerts.markRead'), title])}
            onPress={markRead}
          />
        </View>
      )}
    </Swipeable>
  );
});

const useStyles = defineStyles(theme => ({
  content: { alignItems: 'flex-start' },
  stripe: {
    width: 4,
    height: 40,
    borderRadius: 2,
    marginEnd: -SPACING.xs,
    backgroundColor: theme.line,
  },
  heading: { paddingEnd: SIZES.touchTarget - SPACING.lg },
  markRead: { position: 'absolute', top: SPACING.xs, end: SPACING.xs },
  swipeHint: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
}));
