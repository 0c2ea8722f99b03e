export const LANGUAGE_TAGS = [
  'en',
  'de',
  'fr',
  'es',
  'it',
  'pt-BR',
  'nl',
  'pl',
  'sv',
  'ru',
  'ja',
  'ko',
  'zh-Hans',
  'zh-Hant',
  'ar',
] as const;

export type LanguageTag = (typeof LANGUAGE_TAGS)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<LanguageTag, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  nl: 'Nederlands',
  pl: 'Polski',
  sv: 'Svenska',
  ru: 'Русский',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ar: 'العربية',
};

const NON_LATIN_LANGUAGES: LanguageTag[] = ['ru', 'ja', 'ko', 'zh-Hans', 'zh-Hant', 'ar'];
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

export function usesLatinScript(language: LanguageTag): boolean {
  return !NON_LATIN_LANGUAGES.includes(language);
}

export function isRightToLeftLanguage(language: LanguageTag): boolean {
  return language === 'ar';
}

function matchLanguage(localeTag: string): LanguageTag | undefined {
  const [languageCode, ...subtags] = localeTag.toLowerCase().split('-');
  if (languageCode === 'zh') {
    const isTraditional = subtags.some(subtag => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
    return isTraditional && !subtags.includes('hans') ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGE_TAGS.find(tag => tag.split('-')[0] === languageCode);
}

/**
 * `localeTag` formats numbers and dates. It keeps the phone's region for the language, so that
 * `de-CH` gets German text with Swiss separators.
 */
export function resolveLanguage(setting: string, phoneTags: string[]) {
  const language =
    LANGUAGE_TAGS.find(tag => tag === setting) ??
    phoneTags.map(matchLanguage).find(Boolean) ??
    'en';
  const localeTag = phoneTags.find(tag => matchLanguage(tag) === language) ?? language;
  return { language, localeTag };
}
