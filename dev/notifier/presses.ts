import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';

import type { NotificationPress, Notifier } from 'src/types/notifier';

// `postId` identifies one posting. A notification's id does not, since a summary reuses its id.
const PressDataSchema = v.object({
  postId: v.string(),
  serverId: v.string(),
  alertId: v.optional(v.string()),
});

export function createPressData({ serverId, alertId }: NotificationPress): Notification['data'] {
  return { postId: createUuid(), serverId, ...(alertId !== null && { alertId }) };
}

/** Registers notifee's event handlers and returns the function that subscribes to presses. */
export function listenForPresses(): Notifier['subscribeToPresses'] {
  const listeners = new Set<(press: NotificationPress) => void>();
  // Android reports one press both as an event and as the initial notification.
  const pressedPostIds = new Set<string>();
  let pendingPress: NotificationPress | null = null;

  function deliverPress(press: NotificationPress) {
    pendingPress = listeners.size === 0 ? press : null;
    listeners.forEach(listener => listener(press));
  }

  function handlePress(notification: Notification | undefined) {
    const data = notification?.data;
    if (v.is(PressDataSchema, data) && !pressedPostIds.has(data.postId)) {
      pressedPostIds.add(data.postId);
      deliverPress({ serverId: data.serverId, alertId: data.alertId ?? null });
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (pendingPress) {
      deliverPress(pendingPress);
    }
    // The getter reads the Activity's intent, so it waits for the UI. iOS always sends an event.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
    }
    return () => {
      listeners.delete(listener);
    };
  };
}
