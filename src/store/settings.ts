import type { AlertRule, AppSettings } from 'src/types/settings';

import { updateSlice } from './slices';
import type { AppStore } from './state';

export function updateSettings(store: AppStore, patch: Partial<AppSettings>): void {
  store.setState(state => ({ settings: { ...state.settings, ...patch } }));
}

export function updateAlertRule(store: AppStore, serverId: string, patch: Partial<AlertRule>) {
  updateSlice(store, serverId, slice => ({ rule: { ...slice.rule, ...patch } }));
}
