import { updateSettings } from 'src/store/settings';
import { getSlice, selectServers } from 'src/store/slices';
import { MINUTE_MS, SECOND_MS } from 'src/utils/time';

import { hasUnconfirmedHotDisk } from './alerts/rules/highTemperature';
import { checkServer } from './check';
import type { Services } from './services';

export const BACKGROUND_CHECK_INTERVAL_MS = 15 * MINUTE_MS;

/** The OS allows about 30 s. This leaves a second to store and deliver within 25 s. */
const REQUEST_BUDGET_MS = 24 * SECOND_MS;

async function checkInBackground(services: Services, serverId: string, deadlineMs: number) {
  const options = { source: 'background', deadlineMs } as const;
  const result = await checkServer(services, serverId, options);
  const slice = getSlice(services.store, serverId);
  // The second read would otherwise wait for the next run, which can be hours away.
  if (result?.reading && slice && hasUnconfirmedHotDisk(slice)) {
    await checkServer(services, serverId, options);
  }
}

/** Checks all servers concurrently. Never rejects. */
export async function runBackgroundCheck(services: Services): Promise<void> {
  const { device, store } = services;
  if (!store.getState().settings.backgroundChecks) {
    return;
  }
  const deadlineMs = device.clock.getElapsedMs() + REQUEST_BUDGET_MS;
  await Promise.allSettled(
    selectServers(store.getState()).map(({ id }) => checkInBackground(services, id, deadlineMs)),
  );
  updateSettings(store, { lastBackgroundCheckAt: device.clock.now() });
}
