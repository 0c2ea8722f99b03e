import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import type { Locale } from 'src/types/device';

import { createFormatter, type Formatter } from './formatter';
import { type LanguageTag, resolveLanguage } from './languages';
import { CATALOGUE_LOADERS, DATE_LOCALE_LOADERS } from './loaders';

/** What a view-model needs to turn records into text. */
export interface Localizer {
  t: TFunction;
  format: Formatter;
}

export interface LoadedLanguage extends Localizer {
  language: LanguageTag;
  localeTag: string;
  i18n: I18n;
}

export interface Localization {
  /** Resolves to the same object until the language setting or the phone's locale changes. */
  load(): Promise<LoadedLanguage>;
}

async function loadLanguage(
  language: LanguageTag,
  localeTag: string,
  uses24HourClock: boolean,
): Promise<LoadedLanguage> {
  const [catalogue, dateLocale] = await Promise.all([
    CATALOGUE_LOADERS[language](),
    DATE_LOCALE_LOADERS[language](),
  ]);
  const i18n = createInstance();
  const t = await i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: catalogue.default } },
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  const format = createFormatter({ t, localeTag, dateLocale, uses24HourClock });
  // Counts then use the same regional digits as every other number.
  i18n.services.formatter?.add('number', format.integer);
  return { language, localeTag, i18n, t, format };
}

export function createLocalization(locale: Locale, getLanguageSetting: () => string): Localization {
  let cached: { key: string; result: Promise<LoadedLanguage> } | undefined;
  return {
    load() {
      const { language, localeTag } = resolveLanguage(
        getLanguageSetting(),
        locale.getLanguageTags(),
      );
      const uses24HourClock = locale.uses24HourClock();
      const key = [language, localeTag, uses24HourClock].join();
      if (cached?.key !== key) {
        cached = { key, result: loadLanguage(language, localeTag, uses24HourClock) };
      }
      return cached.result;
    },
  };
}
