import { createLocalization, type Localization } from 'src/i18n/localization';
import { createAppStore } from 'src/store/createAppStore';
import type { AppStore } from 'src/store/state';
import type { HeadlessDevice } from 'src/types/device';

import type { Session } from './session';

/** What the screens, the background task and the probe share. One instance per process. */
export interface Services<DeviceType extends HeadlessDevice = HeadlessDevice> {
  device: DeviceType;
  store: AppStore;
  localization: Localization;
  /** By server id. */
  sessions: Map<string, Session>;
}

export function createServices<DeviceType extends HeadlessDevice>(
  device: DeviceType,
): Services<DeviceType> {
  const store = createAppStore(device.storage);
  const localization = createLocalization(device.locale, () => store.getState().settings.language);
  return { device, store, localization, sessions: new Map() };
}
