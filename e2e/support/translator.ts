import { readFileSync } from 'node:fs';

import { createInstance } from 'i18next';

/** Returns the app's `t` for `language`, so that a test finds controls by their translated names. */
export function createTranslator(language: string) {
  const json = readFileSync(`src/infrastructure/i18n/locales/${language}/translation.json`, 'utf8');
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: JSON.parse(json) } },
  });
}
