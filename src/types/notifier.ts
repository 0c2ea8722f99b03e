/** An alert in the user's language, ready to be posted. */
export interface AlertNotification {
  /** The alert's id. Posting the same id again replaces the notification. */
  id: string;
  serverId: string;
  serverName: string;
  title: string;
  body: string;
}

export interface NotificationPress {
  serverId: string;
  /** Null for a server's group summary. May name an alert that no longer exists. */
  alertId: string | null;
}

export interface ChannelNames {
  audible: string;
  silent: string;
}

export interface Notifier {
  /** Creates or renames the Android channels. Called before `schedule`. */
  configureChannels(names: ChannelNames): Promise<void>;
  /** Posts a notification now. Title and body are plain text. Rejects when it was not posted. */
  schedule(alert: AlertNotification, silent: boolean): Promise<void>;
  /** Shows the system prompt and resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** False also before the user has been asked. */
  hasPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** A press with no subscriber (cold start, app locked) is delivered to the next subscriber. */
  subscribeToPresses(listener: (press: NotificationPress) => void): () => void;
}
