import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import type { PreviewControls } from 'dev/preview/app/controls';
import type { SystemState } from 'dev/preview/device/systemState';
import { createSeed } from 'dev/preview/seed';
import { createSeedServer, type SeedServerOptions } from 'dev/preview/server/seedServer';
import type { AppSettings } from 'src/types/settings';

import { getRefreshableList } from './locators';

const PULL_DISTANCE_PX = 120;

interface OpenOptions {
  /** The first one is active. */
  servers?: SeedServerOptions[];
  settings?: Partial<AppSettings>;
  system?: Partial<SystemState>;
  fontScale?: number;
}

/** Launches the app in `page` and operates the simulated phone around it. */
export function createAppDriver(page: Page) {
  let seedScript: Awaited<ReturnType<Page['addInitScript']>> | undefined;

  async function waitForFirstScreen() {
    await page.waitForFunction(() => document.getElementById('root')?.textContent);
  }

  function bindControl<Name extends keyof PreviewControls>(name: Name) {
    return async (...parameters: Parameters<PreviewControls[Name]>) => {
      await page.waitForFunction(() => window.previewControls !== undefined);
      const result = await page.evaluate(
        call => Reflect.apply(window.previewControls![call.name], undefined, call.parameters),
        { name: name as keyof PreviewControls, parameters: parameters as unknown[] },
      );
      return result as Awaited<ReturnType<PreviewControls[Name]>>;
    };
  }

  return {
    /** Installs the app with this state and launches it. A second call reinstalls it. */
    async open({ servers = [], settings, system, fontScale = 1 }: OpenOptions = {}) {
      const seed = createSeed({
        id: randomUUID(),
        servers: servers.map(createSeedServer),
        settings,
        // A toast would cover the header and repeat an alert's text.
        system: { showsToasts: false, ...system },
      });
      await seedScript?.dispose();
      seedScript = await page.addInitScript(value => {
        window.previewSeed = value;
      }, seed);
      await page.goto(`/?fontScale=${fontScale}`);
      await waitForFirstScreen();
    },
    /** Starts the app again with its storage, secrets and system state. */
    async relaunch() {
      await page.reload();
      await waitForFirstScreen();
    },
    async answerSystemDialog(label: 'Approve' | 'Fail' | 'Cancel' | 'Allow' | 'Deny') {
      const dialog = page.getByRole('dialog', { name: 'Simulated' });
      await dialog.getByRole('button', { name: label }).click();
    },
    /** Scrolls the first refreshable list on screen to its top and drags it down. */
    async pullToRefresh() {
      const list = getRefreshableList(page);
      await list.evaluate(element => (element.scrollTop = 0));
      await list.hover();
      const { x, y, width, height } = (await list.boundingBox())!;
      await page.mouse.down();
      await page.mouse.move(x + width / 2, y + height / 2 + PULL_DISTANCE_PX, { steps: 4 });
      await page.mouse.up();
    },
    /** Waits until the app has scheduled its background task, then runs it to completion. */
    async runBackgroundTask() {
      await page.waitForFunction(() => window.previewControls?.isBackgroundTaskScheduled());
      await bindControl('runBackgroundTask')();
    },
    readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    setSystemState: bindControl('setSystemState'),
    setLifecycle: bindControl('setLifecycle'),
    advanceClock: bindControl('advanceClock'),
    setWallTime: bindControl('setWallTime'),
    isCoverEnabled: bindControl('isCoverEnabled'),
    getDeliveredNotifications: bindControl('getDeliveredNotifications'),
    pressNotification: bindControl('pressNotification'),
    getOpenedLinks: bindControl('getOpenedLinks'),
    getSettingsOpenCount: bindControl('getSettingsOpenCount'),
    isBackgroundTaskScheduled: bindControl('isBackgroundTaskScheduled'),
    dumpStorage: bindControl('dumpStorage'),
    writeStorage: bindControl('writeStorage'),
    getSecret: bindControl('getSecret'),
    getRequestedUrls: bindControl('getRequestedUrls'),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
