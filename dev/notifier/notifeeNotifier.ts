import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { Notifier } from 'src/types/notifier';

import {
  buildAndroidNotification,
  buildAndroidSummary,
  buildChannels,
  buildIosNotification,
} from './notifications';
import { listenForPresses } from './presses';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

async function hasPermission(): Promise<boolean> {
  return isAuthorized(await notifee.getNotificationSettings());
}

/** Call once from the entry point: notifee needs its event handlers before any UI exists. */
export function createNotifeeNotifier(): Notifier {
  return {
    configureChannels: async names => notifee.createChannels(buildChannels(names)),
    async schedule(alert, silent) {
      // Without permission Android drops the notification and reports success.
      if (!(await hasPermission())) {
        throw new Error(`Notification "${alert.id}" was not posted: permission is not granted`);
      }
      if (Platform.OS === 'android') {
        // The summary goes first, so that a rejection always means that the alert was not posted.
        await notifee.displayNotification(buildAndroidSummary(alert));
        await notifee.displayNotification(buildAndroidNotification(alert, silent));
      } else {
        await notifee.displayNotification(buildIosNotification(alert, silent));
      }
    },
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    hasPermission,
    // notifee's call does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    subscribeToPresses: listenForPresses(),
  };
}
