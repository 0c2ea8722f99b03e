import type { Page } from '@playwright/test';

import { ADMIN_KEY } from 'dev/nas';

import type { AppDriver } from '../support/appDriver';
import type { Navigator } from '../support/navigation';

export async function fillServerForm(ui: Navigator, url: string, apiKey = ADMIN_KEY) {
  await ui.fillField('Name', 'Basement');
  await ui.fillField('URL', url);
  await ui.fillField('API key', apiKey);
}

/** From a fresh install to a filled form for a server named Basement. */
export async function enterFirstServer(
  app: AppDriver,
  ui: Navigator,
  url: string,
  apiKey?: string,
) {
  await app.open();
  await ui.pressButton('Add server');
  await fillServerForm(ui, url, apiKey);
}

export async function openEditForm(ui: Navigator, name = 'Tower') {
  await ui.openSwitcher();
  await ui.pressInSheet(`Edit ${name}`);
}

/** `label` is the start of a step's spoken label, such as "Version, Failed". */
export function getTestStep(page: Page, label: string) {
  return page.getByRole('group', { name: label });
}
