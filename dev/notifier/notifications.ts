import {
  type AndroidChannel,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';

import type { AlertNotification, ChannelNames } from 'src/types/notifier';

import { createPressData } from './presses';

// Android fixes a channel's sound and importance at creation. Changing either needs a new id.
const AUDIBLE_CHANNEL_ID = 'alerts';
const SILENT_CHANNEL_ID = 'alerts-silent';
const ICON_COLOR = '#05684C';

export function buildChannels(names: ChannelNames): AndroidChannel[] {
  return [
    {
      id: AUDIBLE_CHANNEL_ID,
      name: names.audible,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    {
      id: SILENT_CHANNEL_ID,
      name: names.silent,
      importance: AndroidImportance.LOW,
      vibration: false,
    },
  ];
}

/** On Android notifee parses every title, subtitle and body as HTML. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}

function buildGroupOptions(serverId: string): NotificationAndroid {
  return {
    groupId: serverId,
    groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
    smallIcon: 'ic_notification',
    color: ICON_COLOR,
    pressAction: { id: 'default' },
  };
}

export function buildAndroidSummary({ serverId, serverName }: AlertNotification): Notification {
  return {
    id: `summary.${serverId}`,
    title: escapeHtml(serverName),
    subtitle: escapeHtml(serverName),
    data: createPressData({ serverId, alertId: null }),
    android: { ...buildGroupOptions(serverId), channelId: SILENT_CHANNEL_ID, groupSummary: true },
  };
}

export function buildAndroidNotification(alert: AlertNotification, silent: boolean): Notification {
  const body = escapeHtml(alert.body);
  return {
    id: alert.id,
    title: escapeHtml(alert.title),
    subtitle: escapeHtml(alert.serverName),
    body,
    data: createPressData({ serverId: alert.serverId, alertId: alert.id }),
    android: {
      ...buildGroupOptions(alert.serverId),
      channelId: silent ? SILENT_CHANNEL_ID : AUDIBLE_CHANNEL_ID,
      showTimestamp: true,
      // notifee throws on a big-text style with empty text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
  };
}

export function buildIosNotification(alert: AlertNotification, silent: boolean): Notification {
  return {
    id: alert.id,
    title: alert.title,
    subtitle: alert.serverName,
    body: alert.body,
    data: createPressData({ serverId: alert.serverId, alertId: alert.id }),
    ios: silent
      ? { threadId: alert.serverId, interruptionLevel: 'passive' }
      : { threadId: alert.serverId, sound: 'default' },
  };
}
