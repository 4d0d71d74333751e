import { createInstance } from 'i18next';
import { de } from './locales/de.js';
import { en } from './locales/en.js';

/** The texts of mails and push notifications. */
export const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en }, de: { translation: de } },
  fallbackLng: 'en',
  // renderMailHtml escapes every part; plain text needs none.
  interpolation: { escapeValue: false },
});
