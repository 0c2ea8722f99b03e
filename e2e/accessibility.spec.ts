import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { findSmallTargets } from './support/layoutChecks';
import { TOURS } from './tours';
import { runTour } from './tours/tour';

test.describe.configure({ timeout: 300_000 });

for (const [tourName, tour] of TOURS) {
  for (const theme of ['light', 'dark'] as const) {
    test(`axe finds nothing and every target is 44 points: ${theme}, ${tourName}`, async ({
      page,
      app,
      startNas,
    }) => {
      await runTour(tour, { page, app, startNas }, { theme }, async screenName => {
        // Legacy mode analyses in the page itself; the default opens a second page for frames.
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const findings = violations.flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html}`),
        );
        expect.soft(findings, screenName).toEqual([]);
        expect.soft(await findSmallTargets(page), screenName).toEqual([]);
      });
    });
  }
}

test('with reduced motion, a skeleton does not animate', async ({ page, app, nas }) => {
  nas.setScenario('hanging');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open({ servers: [{ nas }] });
  const opacities = await page.getByRole('progressbar').evaluate(async skeleton => {
    const values = [];
    for (let frame = 0; frame < 20; frame += 1) {
      await new Promise(requestAnimationFrame);
      values.push(getComputedStyle(skeleton).opacity);
    }
    return values.slice(5);
  });
  expect(new Set(opacities).size).toBe(1);
});
