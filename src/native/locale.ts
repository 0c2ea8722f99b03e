import { I18nManager } from 'react-native';
import { getLocales, uses24HourClock } from 'react-native-localize';

import type { Locale } from 'src/types/device';

export const locale: Locale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  uses24HourClock,
  isRightToLeft: () => I18nManager.isRTL,
  setRightToLeft(isRightToLeft) {
    // With both flags set, the app's language decides and the phone's language has no effect.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
};
