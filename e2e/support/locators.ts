import type { Page } from '@playwright/test';

/** Unfocused screens stay mounted, hidden from accessibility. */
export const NOT_ARIA_HIDDEN = ':not([aria-hidden="true"] *)';

/** The first scroll view with pull to refresh on the focused screen. */
export function getRefreshableList(page: Page) {
  return page.locator(`[data-testid="refresh-control"]${NOT_ARIA_HIDDEN}:visible > *`).first();
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).and(page.locator('input'));
}
