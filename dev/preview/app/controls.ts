import type { BrowserDevice } from '../device/browserDevice';
import type { SystemState, SystemStore } from '../device/systemState';

/** Operates the simulated phone. Recorded lists and counts start empty at each launch. */
export function createControls(device: BrowserDevice, system: SystemStore) {
  const { clock, lifecycle, links, notifier } = device;
  const setWallTime = (epochMs: number) =>
    system.setState({ wallClockOffsetMs: epochMs - Date.now() });
  return {
    setSystemState: (patch: Partial<SystemState>) => system.setState(patch),
    getLifecycle: lifecycle.getState,
    setLifecycle: lifecycle.setState,
    /** Moves wall time and elapsed time, and fires no timer. */
    advanceClock(durationMs: number) {
      clock.advance(durationMs);
      setWallTime(clock.now());
    },
    setWallTime,
    isCoverEnabled: () => device.authenticator.isCoverEnabled,
    getDeliveredNotifications: () => [...notifier.delivered],
    pressNotification: notifier.emitPress,
    getOpenedLinks: () => [...links.openedUrls],
    getSettingsOpenCount: () => links.settingsOpenCount + notifier.settingsOpenCount,
    isBackgroundTaskScheduled: device.scheduler.isStarted,
    /** Resolves when the task ends, or to false when the app has scheduled none. */
    runBackgroundTask: device.scheduler.runTask,
    dumpStorage: device.storage.dumpValues,
    writeStorage: device.storage.set,
    getSecret: device.secrets.get,
    getRequestedUrls: () => [...device.network.requestedUrls],
  };
}

export type PreviewControls = ReturnType<typeof createControls>;

declare global {
  interface Window {
    /** Set once the app has started, for the dev page and the tests. */
    previewControls?: PreviewControls;
  }
}
