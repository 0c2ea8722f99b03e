import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/** The texts on the focused screen that are cut off, or extend past a box that contains them. */
export function findOverflowingText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const overflowing: string[] = [];
    const walker = document.createTreeWalker(
      document.getElementById('root')!,
      NodeFilter.SHOW_TEXT,
    );
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const range = document.createRange();
      range.selectNodeContents(node);
      const text = range.getBoundingClientRect();
      if (text.width === 0 || node.parentElement!.closest('[aria-hidden="true"]')) {
        continue;
      }
      // A space at a line's end hangs outside it, and a font's ascent can exceed the line height.
      const tolerance = 0.62 * parseFloat(getComputedStyle(node.parentElement!).fontSize);
      for (let box = node.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY, display } = getComputedStyle(box);
        const bounds = box.getBoundingClientRect();
        const excessX = Math.max(bounds.left - text.left, text.right - bounds.right);
        const excessY = Math.max(bounds.top - text.top, text.bottom - bounds.bottom);
        const scrollsX = overflowX === 'auto' || overflowX === 'scroll';
        const scrollsY = overflowY === 'auto' || overflowY === 'scroll';
        const isOverflowing =
          (!scrollsX && excessX > tolerance) || (!scrollsY && excessY > tolerance);
        if (isOverflowing && display !== 'contents') {
          overflowing.push(node.textContent!);
          break;
        }
        if (scrollsX || scrollsY) {
          break;
        }
      }
    }
    return overflowing;
  });
}

/** The labels of the tabs whose text takes more than one line. */
export function findWrappedTabs(page: Page): Promise<(string | null)[]> {
  return page
    .locator('[role="tab"] > :last-child:visible')
    .evaluateAll(labels =>
      labels
        .filter(label => label.clientHeight > 1.5 * parseFloat(getComputedStyle(label).lineHeight))
        .map(label => label.textContent),
    );
}

/** The labels of the controls that are smaller than `MIN_TARGET_SIZE`. */
export function findSmallTargets(page: Page): Promise<(string | null)[]> {
  return page
    .locator('#root :is(button, input, [role="tab"], [role="radio"], [role="switch"]):visible')
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(control => control.ariaLabel),
      MIN_TARGET_SIZE,
    );
}
