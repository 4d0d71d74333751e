import type { Locale } from 'date-fns';

import * as english from './locales/en';

export interface LocaleModule {
  /** Typed as the English strings, so a missing key fails the type check. */
  translation: typeof english.translation;
  dateLocale: Locale;
}

interface LanguageDefinition {
  nativeName: string;
  englishName: string;
  loadLocale: () => Promise<LocaleModule>;
}

export const LANGUAGE_CODES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGE_CODES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

export const LANGUAGES: Record<Language, LanguageDefinition> = {
  de: { nativeName: 'Deutsch', englishName: 'German', loadLocale: () => import('./locales/de') },
  en: { nativeName: 'English', englishName: 'English', loadLocale: async () => english },
};

/** Returns the first supported language of `languageTags`. A regional tag such as `de-AT` selects `de`. */
export function findLanguage(languageTags: readonly (string | null | undefined)[]): Language | undefined {
  const candidates = languageTags.flatMap((tag) => (tag ? [tag, tag.split('-')[0]] : []));
  return candidates.find(isLanguage);
}

export function selectLanguage(languageTags: readonly (string | null | undefined)[]): Language {
  return findLanguage(languageTags) ?? FALLBACK_LANGUAGE;
}

function isLanguage(code: string | undefined): code is Language {
  return LANGUAGE_CODES.some((language) => language === code);
}
