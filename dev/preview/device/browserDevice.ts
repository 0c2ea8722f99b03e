import { createManualScheduler } from 'dev/device/manualScheduler';
import { createOffsetClock } from 'dev/device/offsetClock';
import { createRecordingLinks } from 'dev/device/recordingLinks';
import { createRecordingNetwork } from 'dev/device/recordingNetwork';
import { createRecordingNotifier, type RecordingNotifier } from 'dev/device/recordingNotifier';
import { createSettableAuthenticator } from 'dev/device/settableAuthenticator';
import { createSettableLifecycle, type SettableLifecycle } from 'dev/device/settableLifecycle';
import type { AuthenticationResult, Device, Lifecycle } from 'src/types/device';

import { RELAY_PATH } from '../relay/protocol';
import { createRelayNetwork } from '../relay/relayNetwork';
import { browserLocale } from './browserLocale';
import { createBrowserSecrets, createBrowserStorage } from './browserStorage';
import type { SystemState, SystemStore } from './systemState';
import { showSystemDialog, showToast } from './systemUi';
import { Gradient } from './views/Gradient';
import { RefreshControl } from './views/RefreshControl';
import { TimePicker } from './views/TimePicker';

const BACKGROUND_INTERVAL_MS = 15 * 60_000;

function createBrowserNetwork() {
  const network = createRelayNetwork(() => new WebSocket(`ws://${location.host}${RELAY_PATH}`));
  const syncOnline = () => network.setOnline(navigator.onLine);
  window.addEventListener('online', syncOnline);
  window.addEventListener('offline', syncOnline);
  syncOnline();
  return createRecordingNetwork(network);
}

function createBrowserLifecycle() {
  const getPageState = () => (document.hidden ? 'background' : 'active');
  const lifecycle = createSettableLifecycle(getPageState());
  document.addEventListener('visibilitychange', () => lifecycle.setState(getPageState()));
  return lifecycle;
}

function createBrowserScheduler(lifecycle: Lifecycle) {
  const scheduler = createManualScheduler();
  setInterval(() => {
    if (lifecycle.getState() === 'background') {
      void scheduler.runTask();
    }
  }, BACKGROUND_INTERVAL_MS);
  return scheduler;
}

function createDialogAuthenticator(lifecycle: SettableLifecycle) {
  return createSettableAuthenticator(async (method, prompt) => {
    // iOS makes an app inactive while the system's prompt covers it.
    if (lifecycle.getState() === 'active') {
      lifecycle.setState('inactive');
    }
    const result = await showSystemDialog<AuthenticationResult>({
      title: `Simulated ${method}`,
      message: prompt.title,
      resultsByLabel: { Approve: 'success', Fail: 'failed', Cancel: 'cancelled' },
      escapeResult: 'cancelled',
    });
    if (lifecycle.getState() === 'inactive') {
      lifecycle.setState('active');
    }
    return result;
  });
}

function createToastNotifier(system: SystemStore) {
  const notifier: RecordingNotifier = createRecordingNotifier({
    async promptForPermission() {
      const isGranted = await showSystemDialog({
        title: 'Simulated permission',
        message: 'Allow Belfry to send you notifications?',
        resultsByLabel: { Allow: true, Deny: false },
        escapeResult: false,
      });
      system.setState({ notificationPermission: isGranted ? 'granted' : 'denied' });
      return isGranted;
    },
    onDelivered(notification) {
      const { serverId, id: alertId } = notification.alert;
      if (system.getState().showsToasts) {
        showToast(notification, () => notifier.emitPress({ serverId, alertId }));
      }
    },
  });
  return notifier;
}

/** `profile` names the storage, so that two installs can share one origin. */
export function createBrowserDevice(profile: string, system: SystemStore, fontScale: number) {
  const lifecycle = createBrowserLifecycle();
  const device = {
    network: createBrowserNetwork(),
    storage: createBrowserStorage(profile),
    secrets: createBrowserSecrets(profile),
    clock: createOffsetClock(),
    notifier: createToastNotifier(system),
    locale: browserLocale,
    authenticator: createDialogAuthenticator(lifecycle),
    lifecycle,
    scheduler: createBrowserScheduler(lifecycle),
    clipboard: { setString: (text: string) => navigator.clipboard.writeText(text) },
    links: createRecordingLinks(url => window.open(url, '_blank', 'noreferrer')),
    get requiresLocalNetworkPermission() {
      return system.getState().requiresLocalNetworkPermission;
    },
    getFontScale: () => fontScale,
    views: { Gradient, RefreshControl, TimePicker },
  } satisfies Device;

  function applySystemState(state: SystemState) {
    device.notifier.setPermission(state.notificationPermission);
    device.authenticator.setAvailable(state.isAuthenticatorAvailable);
    device.scheduler.setAllowed(state.isBackgroundWorkAllowed);
    device.storage.setFailing(state.isStorageFailing);
    device.secrets.setFailing(state.areSecretsFailing);
    device.clock.setWallTime(Date.now() + state.wallClockOffsetMs);
  }
  applySystemState(system.getState());
  system.subscribe(applySystemState);
  return device;
}

export type BrowserDevice = ReturnType<typeof createBrowserDevice>;
