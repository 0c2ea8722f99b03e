import type { Locale } from 'src/types/device';

export function createEnglishLocale(): Locale {
  return {
    getLanguageTags: () => ['en-US'],
    uses24HourClock: () => false,
    isRightToLeft: () => false,
    // A phone changes direction only at its next launch.
    setRightToLeft() {},
  };
}
