import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

/** The app's own strings, for finding its controls in any language. */
export function loadTranslator(language: string) {
  const cataloguePath = path.join(__dirname, '../../src/i18n/locales', `${language}.json`);
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: JSON.parse(readFileSync(cataloguePath, 'utf8')) } },
    interpolation: { escapeValue: false },
  });
}
