import type { AlertNotification, NotificationPress, Notifier } from 'src/types/notifier';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface DeliveredNotification {
  alert: AlertNotification;
  silent: boolean;
}

export interface RecordingNotifier extends Notifier {
  /** Oldest first. Without permission nothing is delivered and `schedule` rejects. */
  delivered: DeliveredNotification[];
  settingsOpenCount: number;
  setPermission(permission: NotificationPermission): void;
  /** While true, `schedule` rejects. */
  setFailing(isFailing: boolean): void;
  emitPress(press: NotificationPress): void;
}

interface RecordingNotifierOptions {
  permission?: NotificationPermission;
  /** Answers the system prompt, which appears only while the permission is undetermined. */
  promptForPermission?(): Promise<boolean>;
  onDelivered?(notification: DeliveredNotification): void;
}

export function createRecordingNotifier({
  permission = 'granted',
  promptForPermission = async () => true,
  onDelivered,
}: RecordingNotifierOptions = {}): RecordingNotifier {
  const listeners = new Set<(press: NotificationPress) => void>();
  let pendingPress: NotificationPress | null = null;
  let isFailing = false;

  const notifier: RecordingNotifier = {
    delivered: [],
    settingsOpenCount: 0,
    async configureChannels() {},
    async schedule(alert, silent) {
      if (isFailing || permission !== 'granted') {
        throw new Error(`Notification "${alert.id}" was not posted`);
      }
      notifier.delivered.push({ alert, silent });
      onDelivered?.({ alert, silent });
    },
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = (await promptForPermission()) ? 'granted' : 'denied';
      }
      return permission === 'granted';
    },
    hasPermission: async () => permission === 'granted',
    async openSettings() {
      notifier.settingsOpenCount += 1;
    },
    subscribeToPresses(listener) {
      listeners.add(listener);
      if (pendingPress) {
        notifier.emitPress(pendingPress);
      }
      return () => listeners.delete(listener);
    },
    setPermission(value) {
      permission = value;
    },
    setFailing(value) {
      isFailing = value;
    },
    emitPress(press) {
      pendingPress = listeners.size === 0 ? press : null;
      listeners.forEach(listener => listener(press));
    },
  };
  return notifier;
}
