import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission } from 'dev/device/recordingNotifier';
import type { NotificationPress } from 'src/types/notifier';

/** What the simulated phone keeps when the app restarts. */
export interface SystemState {
  notificationPermission: NotificationPermission;
  showsToasts: boolean;
  /** False is a phone with no passcode. */
  isAuthenticatorAvailable: boolean;
  isBackgroundWorkAllowed: boolean;
  isStorageFailing: boolean;
  areSecretsFailing: boolean;
  requiresLocalNetworkPermission: boolean;
  wallClockOffsetMs: number;
  /** The notification press that starts the app at its next launch. */
  launchPress: NotificationPress | null;
  appliedSeedId: string | null;
}

export type SystemStore = StoreApi<SystemState>;

export const DEFAULT_SYSTEM_STATE: SystemState = {
  notificationPermission: 'undetermined',
  showsToasts: true,
  isAuthenticatorAvailable: true,
  isBackgroundWorkAllowed: true,
  isStorageFailing: false,
  areSecretsFailing: false,
  requiresLocalNetworkPermission: false,
  wallClockOffsetMs: 0,
  launchPress: null,
  appliedSeedId: null,
};

export function createSystemStore(profile: string): SystemStore {
  return createStore(persist(() => DEFAULT_SYSTEM_STATE, { name: `belfry:${profile}:system` }));
}
