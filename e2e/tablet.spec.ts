import { expect, test } from './support/fixtures';

const WIDE = { width: 1133, height: 744 };
const NARROW = { width: 744, height: 1133 };

test.use({ viewport: WIDE });

test.beforeEach(async ({ app, nas, ui }) => {
  await app.open({ servers: [{ nas }] });
  await ui.openTab('containers');
});

test('the tabs form a side rail', async ({ page }) => {
  const rail = (await page.getByRole('tablist').boundingBox())!;
  expect([rail.x, Math.round(rail.width)]).toEqual([0, 87]);
});

test('the first container is shown beside the list at the start', async ({ page, ui }) => {
  await expect(page.getByRole('heading', { name: 'duplicati' })).toBeVisible();
  await expect(ui.getButton('gluetun')).toBeVisible();
});

test('logs fill the detail pane', async ({ page, ui }) => {
  await ui.pressButton('gluetun');
  await ui.pressButton('Logs');
  await expect(page.getByRole('log')).toBeVisible();
  await expect(ui.getButton('gluetun')).toBeVisible();
});

test('rotation keeps the selection and the search text', async ({ page, ui }) => {
  await page.getByRole('searchbox').fill('arr');
  await ui.pressButton('radarr');
  await page.setViewportSize(NARROW);
  await expect(page.getByRole('heading', { name: 'radarr' })).toBeHidden();
  await page.setViewportSize(WIDE);
  await expect(page.getByRole('heading', { name: 'radarr' })).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('arr');
});

test('a detail opened in a narrow window moves into the pane when it widens', async ({
  page,
  ui,
}) => {
  await page.setViewportSize(NARROW);
  await expect(page.getByRole('heading', { name: 'duplicati' })).toBeHidden();
  await ui.pressButton('grafana');
  await expect(ui.getButton('Back')).toBeVisible();
  await page.setViewportSize(WIDE);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'grafana' })).toBeVisible();
});

test('rotation keeps what was typed in the server form', async ({ page, ui }) => {
  await ui.openSwitcher();
  await ui.pressInSheet('Add server');
  await ui.fillField('Name', 'Cellar');
  await page.setViewportSize(NARROW);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Cellar');
});

test('on a phone in landscape the rail shows every tab and Settings', async ({ page, ui }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('tab').last()).toBeInViewport({ ratio: 1 });
  await expect(ui.getButton('Settings')).toBeInViewport({ ratio: 1 });
});
