import { createInstance } from 'i18next';
import { TRANSLATIONS } from './locales/index.js';

/** The texts of mails and push notifications. */
export const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
  ),
  // The app sends a translation's own code. A member import or `bootstrap` can hold any tag.
  fallbackLng: {
    in: ['id'],
    iw: ['he'],
    nn: ['nb'],
    no: ['nb'],
    zh: ['zh-CN'],
    'zh-Hant': ['zh-TW'],
    'zh-HK': ['zh-TW'],
    'zh-MO': ['zh-TW'],
    default: ['en'],
  },
  // renderMailHtml escapes every part; plain text needs none.
  interpolation: { escapeValue: false },
});

/** Returns the translation that serves `language`, which is English when there is none. */
export function resolveLanguage(language: string): string {
  return i18n.t('greeting', { lng: language, returnDetails: true }).usedLng;
}

/** Returns the locale that formats as the app does. In Intl, a plain `pt` is Brazilian. */
export function getFormatLocale(language: string): Intl.Locale {
  const resolvedLanguage = resolveLanguage(language);
  return new Intl.Locale(resolvedLanguage === 'pt' ? 'pt-PT' : resolvedLanguage, {
    calendar: 'gregory',
    numberingSystem: 'latn',
  });
}
