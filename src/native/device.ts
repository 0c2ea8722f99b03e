import Clipboard from '@react-native-clipboard/clipboard';
import { PixelRatio, Platform, RefreshControl } from 'react-native';

import type { Device } from 'src/types/device';
import type { Notifier } from 'src/types/notifier';

import { authenticator } from './authenticator';
import { Gradient } from './Gradient';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { locale } from './locale';
import { createNativeNetwork } from './network';
import { scheduler } from './scheduler';
import { secrets } from './secrets';
import NativeBelfry from './specs/NativeBelfry';
import { createStorage } from './storage';
import { TimePicker } from './TimePicker';

export function createNativeDevice(notifier: Notifier): Device {
  return {
    network: createNativeNetwork(NativeBelfry),
    storage: createStorage(),
    secrets,
    clock: { now: () => Date.now(), getElapsedMs: () => NativeBelfry.getElapsedMs() },
    notifier,
    locale,
    authenticator,
    lifecycle,
    scheduler,
    clipboard: { setString: text => Clipboard.setString(text) },
    links,
    requiresLocalNetworkPermission: Platform.OS === 'ios',
    getFontScale: () => PixelRatio.getFontScale(),
    views: { Gradient, RefreshControl, TimePicker },
  };
}
