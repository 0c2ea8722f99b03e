import type { Locale } from 'src/types/device';

export interface SettableLocale extends Locale {
  setLanguageTags(languageTags: string[]): void;
  setUses24HourClock(uses24HourClock: boolean): void;
  /** Applies the direction last given to `setRightToLeft`, as a phone does at the next launch. */
  applyPendingDirection(): void;
}

export function createSettableLocale(languageTags: string[] = ['en-US']): SettableLocale {
  let uses24HourClock = false;
  let isRightToLeft = false;
  let isRightToLeftPending = false;
  return {
    getLanguageTags: () => languageTags,
    uses24HourClock: () => uses24HourClock,
    isRightToLeft: () => isRightToLeft,
    setRightToLeft(value) {
      isRightToLeftPending = value;
    },
    setLanguageTags(value) {
      languageTags = value;
    },
    setUses24HourClock(value) {
      uses24HourClock = value;
    },
    applyPendingDirection() {
      isRightToLeft = isRightToLeftPending;
    },
  };
}
