import type { Page } from '@playwright/test';

import type { Nas } from 'dev/nas';

import type { AppDriver } from './appDriver';
import { expect, test as base } from './fixtures';
import type { Navigator, TabName } from './navigation';
import { installPausedClock, type PausedClock } from './pausedClock';

export const API_VERSIONS = ['4.37', '4.25'] as const;

/** The requests that `nas` received for one GraphQL operation. Every mutation is named `Action`. */
export function listRequests(nas: Nas, operationName: string) {
  return nas.traffic.filter(entry => entry.operationName === operationName);
}

function createScreenDriver(page: Page, app: AppDriver, ui: Navigator, nas: Nas) {
  const header = page.getByRole('button', { name: 'Switch server' });
  const searchList = (query: string) => page.getByRole('searchbox').fill(query);

  /** Installs the app with the default `nas` as its server, and waits until that is online. */
  async function launchOnTab(tab: TabName, apiKey?: string) {
    await app.open({ servers: [{ nas, credentials: apiKey ? { apiKey } : {} }] });
    await expect(header).toHaveAccessibleName(/Online/);
    await ui.openTab(tab);
  }

  return {
    header,
    launchOnTab,
    searchList,
    async launchOnContainer(name: string) {
      await launchOnTab('containers');
      await searchList(name);
      await ui.pressButton(name);
    },
    getTile: (label: string) => page.getByRole('group', { name: new RegExp(`^${label},`) }),
    /** Pulls, and waits until that check has ended. */
    async refreshServer() {
      await app.pullToRefresh();
      await expect(page.getByTestId('refresh-indicator')).toHaveCount(0);
    },
    async confirmAction(buttonLabel: string, confirmLabel = buttonLabel) {
      await ui.pressButton(buttonLabel);
      await ui.pressInSheet(confirmLabel);
    },
    async expectNoAlerts() {
      await ui.openTab('alerts');
      await expect(ui.getText('No alerts')).toBeVisible();
      expect(await app.getDeliveredNotifications()).toEqual([]);
    },
  };
}

interface ServerFixtures {
  screens: ReturnType<typeof createScreenDriver>;
  clock: PausedClock;
}

export const test = base.extend<ServerFixtures>({
  async screens({ page, app, ui, nas }, provide) {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    nas.state.hasSteadyLoad = true;
    await provide(createScreenDriver(page, app, ui, nas));
  },
  async clock({ page }, provide) {
    await provide(await installPausedClock(page));
  },
});

export { expect };
