import { LANGUAGE_TAGS } from 'src/i18n/languages';

import { expect, test } from './support/fixtures';
import { findOverflowingText, findWrappedTabs } from './support/layoutChecks';
import { TOURS } from './tours';
import { runTour } from './tours/tour';

test.describe.configure({ timeout: 180_000 });
test.use({ viewport: { width: 320, height: 640 } });

for (const [tourName, tour] of TOURS) {
  for (const language of LANGUAGE_TAGS) {
    test(`no text overflows at 320 points: ${language}, ${tourName}`, async ({
      page,
      app,
      startNas,
    }) => {
      await runTour(tour, { page, app, startNas }, { language }, async screenName => {
        expect.soft(await findOverflowingText(page), screenName).toEqual([]);
        expect.soft(await findWrappedTabs(page), screenName).toEqual([]);
      });
    });
  }

  test(`no text overflows at 200% size: ${tourName}`, async ({ page, app, startNas }) => {
    await runTour(
      tour,
      { page, app, startNas },
      { language: 'de', fontScale: 2 },
      async screenName => {
        expect.soft(await findOverflowingText(page), screenName).toEqual([]);
      },
    );
  });
}

test('the overflow check finds a text that does not wrap', async ({ page, app }) => {
  await app.open();
  await page
    .getByText('No account and no telemetry')
    .evaluate(text => (text.style.whiteSpace = 'nowrap'));
  expect(await findOverflowingText(page)).toEqual([expect.stringContaining('No account')]);
});
