import type { Locale as DateLocale } from 'date-fns';

import type { LanguageTag } from './languages';

// Dynamic imports, so that only the language in use is evaluated.
export const CATALOGUE_LOADERS: Record<LanguageTag, () => Promise<{ default: object }>> = {
  en: () => import('./locales/en.json'),
  de: () => import('./locales/de.json'),
  fr: () => import('./locales/fr.json'),
  es: () => import('./locales/es.json'),
  it: () => import('./locales/it.json'),
  'pt-BR': () => import('./locales/pt-BR.json'),
  nl: () => import('./locales/nl.json'),
  pl: () => import('./locales/pl.json'),
  sv: () => import('./locales/sv.json'),
  ru: () => import('./locales/ru.json'),
  ja: () => import('./locales/ja.json'),
  ko: () => import('./locales/ko.json'),
  'zh-Hans': () => import('./locales/zh-Hans.json'),
  'zh-Hant': () => import('./locales/zh-Hant.json'),
  ar: () => import('./locales/ar.json'),
};

export const DATE_LOCALE_LOADERS: Record<LanguageTag, () => Promise<DateLocale>> = {
  en: async () => (await import('date-fns/locale/en-US')).enUS,
  de: async () => (await import('date-fns/locale/de')).de,
  fr: async () => (await import('date-fns/locale/fr')).fr,
  es: async () => (await import('date-fns/locale/es')).es,
  it: async () => (await import('date-fns/locale/it')).it,
  'pt-BR': async () => (await import('date-fns/locale/pt-BR')).ptBR,
  nl: async () => (await import('date-fns/locale/nl')).nl,
  pl: async () => (await import('date-fns/locale/pl')).pl,
  sv: async () => (await import('date-fns/locale/sv')).sv,
  ru: async () => (await import('date-fns/locale/ru')).ru,
  ja: async () => (await import('date-fns/locale/ja')).ja,
  ko: async () => (await import('date-fns/locale/ko')).ko,
  'zh-Hans': async () => (await import('date-fns/locale/zh-CN')).zhCN,
  'zh-Hant': async () => (await import('date-fns/locale/zh-TW')).zhTW,
  ar: async () => (await import('date-fns/locale/ar')).ar,
};
