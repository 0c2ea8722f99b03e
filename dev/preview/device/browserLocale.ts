import { createStore } from 'zustand/vanilla';

import type { Locale } from 'src/types/device';

import { applyDirection } from './textStyles';

export const directionStore = createStore<'ltr' | 'rtl'>(() => 'ltr');

export const browserLocale: Locale = {
  getLanguageTags: () => [...navigator.languages],
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
  isRightToLeft: () => directionStore.getState() === 'rtl',
  setRightToLeft(isRightToLeft) {
    const direction = isRightToLeft ? 'rtl' : 'ltr';
    applyDirection(direction);
    directionStore.setState(direction);
  },
};
