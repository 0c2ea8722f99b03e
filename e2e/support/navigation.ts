import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getField, getRefreshableList, NOT_ARIA_HIDDEN } from './locators';

export type TabName = 'dashboard' | 'storage' | 'containers' | 'vms' | 'alerts';

function matchLabelStart(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&').replace(/\s/g, '\\s')}(,|$)`);
}

/** Finds controls by their spoken labels, in the language of `t`. */
export function createNavigator(page: Page, t: TFunction) {
  const sheet = page.getByRole('dialog');
  /** A card's or row's label starts with its name, and its details follow after commas. */
  const getButton = (name: string) => page.getByRole('button', { name: matchLabelStart(name) });

  async function pressInSheet(name: string) {
    await sheet.getByRole('button', { name: matchLabelStart(name) }).click();
    await sheet.waitFor({ state: 'detached' });
  }

  /** Scrolls the virtualised list until it has mounted the row. */
  async function revealRow(name: string) {
    const row = getButton(name);
    const list = getRefreshableList(page);
    await list.evaluate(element => (element.scrollTop = 0));
    for (let attempt = 0; attempt < 100 && !(await row.isVisible()); attempt += 1) {
      await list.evaluate(element => (element.scrollTop += element.clientHeight / 2));
      await row.waitFor({ timeout: 100 }).catch(() => {});
    }
    await row.scrollIntoViewIfNeeded();
    return row;
  }

  return {
    sheet,
    getButton,
    pressInSheet,
    revealRow,
    /** Matches only on the focused screen. */
    getText: (text: string | RegExp) =>
      page.getByText(text).and(page.locator(NOT_ARIA_HIDDEN)).filter({ visible: true }),
    pressButton: (name: string) => getButton(name).first().click(),
    openTab: (name: TabName) =>
      page.getByRole('tab', { name: matchLabelStart(t(`tabs.${name}`)) }).click(),
    openRow: async (name: string) => (await revealRow(name)).click(),
    openSwitcher: () => page.getByRole('button', { name: t('switcher.open') }).click(),
    goBack: () => getButton(t('common.back')).click(),
    fillField: (label: string, value: string) => getField(page, label).fill(value),
  };
}

export type Navigator = ReturnType<typeof createNavigator>;
