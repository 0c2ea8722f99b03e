import { test } from '../support/fixtures';
import { TOURS } from '../tours';
import { type Appearance, runTour } from '../tours/tour';

const VIEWPORTS = {
  'small-phone': { width: 320, height: 640 },
  'large-phone': { width: 430, height: 932 },
  'tablet-upright': { width: 820, height: 1180 },
  tablet: { width: 1366, height: 1024 },
};

const APPEARANCES: Record<string, Appearance> = {
  light: {},
  dark: { theme: 'dark' },
  german: { language: 'de' },
  arabic: { language: 'ar', theme: 'dark' },
  'large-text': { fontScale: 2 },
};

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  for (const [appearanceName, appearance] of Object.entries(APPEARANCES)) {
    for (const [tourName, tour] of TOURS) {
      test(`${device} ${appearanceName} ${tourName}`, async ({ page, app, startNas }) => {
        await page.setViewportSize(viewport);
        await runTour(
          tour,
          { page, app, startNas },
          { ...appearance, sampleCount: 60 },
          async name => {
            await page.screenshot({ path: `screenshots/${device}-${appearanceName}/${name}.png` });
          },
        );
      });
    }
  }
}
