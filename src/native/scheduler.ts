import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';

import type { BackgroundScheduler } from 'src/types/device';

const FETCH_CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

/** The OS throttles an app that leaves a task unfinished, so every path calls `finish`. */
async function runTask(task: () => Promise<void>, taskId: string): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const scheduler: BackgroundScheduler = {
  async start(task) {
    try {
      await BackgroundFetch.configure(
        FETCH_CONFIG,
        taskId => runTask(task, taskId),
        taskId => BackgroundFetch.finish(taskId),
      );
    } catch {
      // iOS rejects while Background App Refresh is off.
      return false;
    }
    // On Android `configure` always resolves. Only `status` reports a battery restriction.
    return (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE;
  },
  async stop() {
    await BackgroundFetch.stop();
  },
};

/** Android runs `task` instead of the one passed to `start` when the app has no Activity. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(task, taskId);
    }
  });
}
