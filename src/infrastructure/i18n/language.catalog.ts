import './plural-rules.polyfill';

import { match } from '@formatjs/intl-localematcher';
import { attempt } from 'es-toolkit';

import type { DateLocale } from '@/infrastructure/dates/date-locale';
import type { ScriptFont } from '@/theme/script-font';

import * as english from './locales/en';

export interface LocaleModule {
  translation: english.Translation;
  dateLocale: DateLocale;
  /** Absent when Inter covers the language. */
  font?: ScriptFont;
}

interface LanguageDefinition {
  nativeName: string;
  englishName: string;
  loadLocale: () => Promise<LocaleModule>;
}

/** In the picker's order: by script, then by the language's own name. */
export const LANGUAGE_CODES = ['de', 'en', 'ar'] as const;
export type Language = (typeof LANGUAGE_CODES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

export const LANGUAGES: Record<Language, LanguageDefinition> = {
  de: { nativeName: 'Deutsch', englishName: 'German', loadLocale: () => import('./locales/de') },
  en: { nativeName: 'English', englishName: 'English', loadLocale: async () => english },
  ar: { nativeName: 'العربية', englishName: 'Arabic', loadLocale: () => import('./locales/ar') },
};

/** In locale data, a plain `pt` is Brazilian. */
const REGIONAL_TAGS: Record<string, string> = { pt: 'pt-PT' };

/** The plural polyfill has Chinese only as `zh`, which it does not choose for `zh-TW`. */
const NUMBER_LOCALES: Record<string, string> = { ...REGIONAL_TAGS, 'zh-TW': 'zh' };

function getLanguageTag(language: Language): string {
  return REGIONAL_TAGS[language] ?? language;
}

/** Returns the locale that has the plural rules and the number format of `language`. */
export function getNumberLocale(language: Language): string {
  return NUMBER_LOCALES[language] ?? language;
}

/** Returns the language for the first of `languageTags` that has one: `de` for `de-AT`, `zh-TW` for `zh-HK`. */
export function findLanguage(languageTags: readonly (string | null | undefined)[]): Language | undefined {
  for (const languageTag of languageTags) {
    const language =
      languageTag &&
      (LANGUAGE_CODES.find((code) => code === languageTag) ?? findClosestLanguage(languageTag));
    if (language) return language;
  }
  return undefined;
}

export function selectLanguage(languageTags: readonly (string | null | undefined)[]): Language {
  return findLanguage(languageTags) ?? FALLBACK_LANGUAGE;
}

function findClosestLanguage(languageTag: string): Language | undefined {
  // `match` throws for a malformed tag, which then selects nothing.
  const [, closestTag] = attempt(() =>
    match([languageTag], LANGUAGE_CODES.map(getLanguageTag), FALLBACK_LANGUAGE),
  );
  // English is also the answer for an unrelated language, where the next preference is the better choice.
  if (closestTag === FALLBACK_LANGUAGE && new Intl.Locale(languageTag).language !== FALLBACK_LANGUAGE)
    return undefined;
  return LANGUAGE_CODES.find((code) => getLanguageTag(code) === closestTag);
}
