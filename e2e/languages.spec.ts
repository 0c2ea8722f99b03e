import { expect, test } from './support/fixtures';
import { createNavigator } from './support/navigation';
import { loadTranslator } from './support/translator';

for (const [locale, language] of [
  ['de-CH', 'de'],
  ['zh-HK', 'zh-Hant'],
  ['fi-FI', 'en'],
]) {
  test.describe(`a device set to ${locale}`, () => {
    test.use({ locale });

    test(`starts in ${language}`, async ({ app, ui }) => {
      const t = await loadTranslator(language);
      await app.open();
      await expect(ui.getButton(t('serverForm.add'))).toBeVisible();
    });
  });
}

test('only the catalogue in use is loaded', async ({ page, app }) => {
  const scripts: Promise<string>[] = [];
  page.on('response', response => response.url().endsWith('.js') && scripts.push(response.text()));
  await app.open({ settings: { language: 'nl' } });
  const code = (await Promise.all(scripts)).join();
  const hasCatalogue = async language =>
    code.includes((await loadTranslator(language))('welcome.tagline'));
  expect(await Promise.all(['nl', 'en', 'de'].map(hasCatalogue))).toEqual([true, false, false]);
});

test('a stored alert follows a change of language in Settings', async ({ page, app, nas, ui }) => {
  const t = await loadTranslator('fr');
  const frenchUi = createNavigator(page, t);
  nas.setScenario('failed-disk');
  await app.open({ servers: [{ nas }] });
  await ui.openTab('alerts');
  await expect(ui.getText('disk2 has failed')).toBeVisible();
  await ui.pressButton('Settings');
  await ui.pressButton('Language');
  await page.getByRole('radio', { name: 'Français' }).click();
  await frenchUi.goBack();
  await expect(ui.getText(t('alertTitle.disk_failed', { name: 'disk2' }))).toBeVisible();
});

test('Russian uses the system font', async ({ page, app }) => {
  await app.open({ settings: { language: 'ru' } });
  await expect(page.getByRole('heading').last()).not.toHaveCSS('font-family', /Poppins/);
});

test.describe('Arabic', () => {
  test.beforeEach(({ app, nas }) => app.open({ servers: [{ nas }], settings: { language: 'ar' } }));

  test('puts the first tab on the right', async ({ page }) => {
    const first = await page.getByRole('tab').first().boundingBox();
    const last = await page.getByRole('tab').last().boundingBox();
    expect(first!.x).toBeGreaterThan(last!.x);
  });

  test('keeps logs left to right', async ({ page }) => {
    const t = await loadTranslator('ar');
    const ui = createNavigator(page, t);
    await ui.openTab('containers');
    await ui.pressButton('gluetun');
    await ui.pressButton(t('logs.title'));
    await expect(page.getByRole('log').getByText('INFO').first()).toHaveCSS('direction', 'ltr');
  });
});
