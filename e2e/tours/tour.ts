import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Nas, NasOptions } from 'dev/nas';

import type { AppDriver } from '../support/appDriver';
import { createNavigator, type Navigator } from '../support/navigation';
import { loadTranslator } from '../support/translator';

const TABLET_WIDTH = 768;
const CLOCK_STEP_MS = 2500;

export interface TourContext {
  page: Page;
  app: AppDriver;
  ui: Navigator;
  t: TFunction;
  startNas(options?: NasOptions): Promise<Nas>;
  /** Called once for each screen or state. */
  visitScreen(name: string): Promise<void>;
  /** Lets the app poll `nas` a number of times, so that its charts have points. */
  fillHistory(nas: Nas): Promise<void>;
  /** A tablet shows a detail in a pane, which has nothing to go back from. */
  closeDetail(): Promise<void>;
}

/** A sequence of screens for the screenshots and the layout, accessibility and privacy tests. */
export type Tour = (context: TourContext) => Promise<void>;

export interface Appearance {
  language?: string;
  theme?: 'light' | 'dark';
  fontScale?: number;
  sampleCount?: number;
}

export async function runTour(
  tour: Tour,
  { page, app, startNas }: Pick<TourContext, 'page' | 'app' | 'startNas'>,
  { language = 'en', theme = 'light', fontScale, sampleCount = 3 }: Appearance,
  visitScreen: TourContext['visitScreen'],
) {
  const t = await loadTranslator(language);
  const ui = createNavigator(page, t);
  const open: AppDriver['open'] = options =>
    app.open({ ...options, fontScale, settings: { language, theme, ...options?.settings } });
  const isTablet = page.viewportSize()!.width >= TABLET_WIDTH;
  await page.clock.install();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await tour({
    page,
    app: { ...app, open },
    ui,
    t,
    startNas,
    closeDetail: async () => (isTablet ? undefined : ui.goBack()),
    async fillHistory(nas) {
      const countChecks = () => nas.traffic.filter(entry => entry.operationName === 'Check').length;
      for (let index = 0; index < sampleCount; index += 1) {
        const checkCount = countChecks();
        await expect
          .poll(
            async () => {
              if (countChecks() === checkCount) {
                nas.state.clockOffsetMs += CLOCK_STEP_MS;
                await page.clock.fastForward(CLOCK_STEP_MS);
              }
              return countChecks();
            },
            { intervals: [40] },
          )
          .toBeGreaterThan(checkCount);
      }
    },
    async visitScreen(name) {
      // Lists and sheets measure themselves over a few frames.
      for (let frame = 0; frame < 8; frame += 1) {
        await page.evaluate(() => new Promise(requestAnimationFrame));
      }
      await visitScreen(name);
    },
  });
}
