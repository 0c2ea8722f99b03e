import type { Page } from '@playwright/test';

import type { Server } from 'src/types/server';

import type { AppDriver } from '../support/appDriver';
import { expect } from '../support/fixtures';

export async function listStoredServers(app: AppDriver): Promise<Server[]> {
  return Object.entries(await app.dumpStorage())
    .filter(([key]) => /^server\.[^.]+$/.test(key))
    .map(([, json]) => JSON.parse(json));
}

/** Of the only server. */
export async function readStoredKey(app: AppDriver): Promise<string | null> {
  const [server] = await listStoredServers(app);
  return app.getSecret(`key.${server!.id}`);
}

/** Waits until the header of the tabs shows this active server and status. */
export async function expectHeader(page: Page, name: string, status = 'Online'): Promise<void> {
  await expect(page.getByRole('button', { name: 'Switch server' })).toHaveAccessibleName(
    `${name}, ${status}, Switch server`,
  );
}

export async function suspendApp(app: AppDriver, durationMs: number): Promise<void> {
  await app.setLifecycle('background');
  await app.advanceClock(durationMs);
  await app.setLifecycle('active');
}

/** Oldest first. */
export async function listNotifications(app: AppDriver) {
  return (await app.getDeliveredNotifications()).map(({ alert, silent }) => ({
    title: alert.title,
    silent,
    press: { serverId: alert.serverId, alertId: alert.id },
  }));
}

export function getAlertCards(page: Page) {
  return page.getByRole('button', { name: /^(Unread, )?(Critical|Warning|Info), / });
}
