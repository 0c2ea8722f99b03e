import { createContext, use, useEffect, useState } from 'react';

import { isRightToLeftLanguage } from 'src/i18n/languages';
import type { LoadedLanguage } from 'src/i18n/localization';

import { useAppStore } from './useAppStore';
import { useLifecycle } from './useLifecycle';
import { useServices } from './useServices';

interface ActiveLanguage extends LoadedLanguage {
  /** The layout's direction. On a phone it follows the language only after a restart. */
  isRightToLeft: boolean;
}

export const LanguageContext = createContext<ActiveLanguage | null>(null);

/** `t` together with the formatter, for view-models. Plain strings need only `useTranslation`. */
export function useLocalizer(): ActiveLanguage {
  const language = use(LanguageContext);
  if (!language) {
    throw new Error('useLocalizer was called outside LanguageContext');
  }
  return language;
}

/** Null until the first catalogue has loaded. Rereads the phone's locale on each return to the app. */
export function useActiveLanguage(): ActiveLanguage | null {
  const { localization, device } = useServices();
  const setting = useAppStore(state => state.settings.language);
  const lifecycleState = useLifecycle();
  const [activeLanguage, setActiveLanguage] = useState<ActiveLanguage | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void localization.load().then(loaded => {
      if (isCurrent) {
        device.locale.setRightToLeft(isRightToLeftLanguage(loaded.language));
        const isRightToLeft = device.locale.isRightToLeft();
        setActiveLanguage(previous =>
          previous?.i18n === loaded.i18n ? previous : { ...loaded, isRightToLeft },
        );
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [localization, device, setting, lifecycleState]);

  return activeLanguage;
}
