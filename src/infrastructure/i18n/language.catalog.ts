import './plural-rules.polyfill';

import { match } from '@formatjs/intl-localematcher';
import { attempt } from 'es-toolkit';

import type { DateLocale } from '@/infrastructure/dates/date-locale';
import type { ScriptFont } from '@/theme/script-font';

import * as english from './locales/en';

interface LocaleModule {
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
export const LANGUAGE_CODES = [
  'id',
  'ms',
  'ca',
  'cs',
  'da',
  'de',
  'et',
  'en',
  'es',
  'fr',
  'hr',
  'is',
  'it',
  'lv',
  'lt',
  'hu',
  'nl',
  'nb',
  'pl',
  'pt-BR',
  'pt',
  'ro',
  'sk',
  'sl',
  'fi',
  'sv',
  'vi',
  'tr',
  'el',
  'bg',
  'ru',
  'sr',
  'uk',
  'he',
  'ar',
  'fa',
  'hi',
  'bn',
  'ta',
  'th',
  'ko',
  'ja',
  'zh-CN',
  'zh-TW',
] as const;
export type Language = (typeof LANGUAGE_CODES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

export const LANGUAGES: Record<Language, LanguageDefinition> = {
  id: { nativeName: 'Bahasa Indonesia', englishName: 'Indonesian', loadLocale: () => import('./locales/id') },
  ms: { nativeName: 'Bahasa Melayu', englishName: 'Malay', loadLocale: () => import('./locales/ms') },
  ca: { nativeName: 'Català', englishName: 'Catalan', loadLocale: () => import('./locales/ca') },
  cs: { nativeName: 'Čeština', englishName: 'Czech', loadLocale: () => import('./locales/cs') },
  da: { nativeName: 'Dansk', englishName: 'Danish', loadLocale: () => import('./locales/da') },
  de: { nativeName: 'Deutsch', englishName: 'German', loadLocale: () => import('./locales/de') },
  et: { nativeName: 'Eesti', englishName: 'Estonian', loadLocale: () => import('./locales/et') },
  en: { nativeName: 'English', englishName: 'English', loadLocale: async () => english },
  es: { nativeName: 'Español', englishName: 'Spanish', loadLocale: () => import('./locales/es') },
  fr: { nativeName: 'Français', englishName: 'French', loadLocale: () => import('./locales/fr') },
  hr: { nativeName: 'Hrvatski', englishName: 'Croatian', loadLocale: () => import('./locales/hr') },
  is: { nativeName: 'Íslenska', englishName: 'Icelandic', loadLocale: () => import('./locales/is') },
  it: { nativeName: 'Italiano', englishName: 'Italian', loadLocale: () => import('./locales/it') },
  lv: { nativeName: 'Latviešu', englishName: 'Latvian', loadLocale: () => import('./locales/lv') },
  lt: { nativeName: 'Lietuvių', englishName: 'Lithuanian', loadLocale: () => import('./locales/lt') },
  hu: { nativeName: 'Magyar', englishName: 'Hungarian', loadLocale: () => import('./locales/hu') },
  nl: { nativeName: 'Nederlands', englishName: 'Dutch', loadLocale: () => import('./locales/nl') },
  nb: { nativeName: 'Norsk bokmål', englishName: 'Norwegian', loadLocale: () => import('./locales/nb') },
  pl: { nativeName: 'Polski', englishName: 'Polish', loadLocale: () => import('./locales/pl') },
  'pt-BR': {
    nativeName: 'Português (Brasil)',
    englishName: 'Portuguese (Brazil)',
    loadLocale: () => import('./locales/pt-BR'),
  },
  pt: {
    nativeName: 'Português (Portugal)',
    englishName: 'Portuguese (Portugal)',
    loadLocale: () => import('./locales/pt'),
  },
  ro: { nativeName: 'Română', englishName: 'Romanian', loadLocale: () => import('./locales/ro') },
  sk: { nativeName: 'Slovenčina', englishName: 'Slovak', loadLocale: () => import('./locales/sk') },
  sl: { nativeName: 'Slovenščina', englishName: 'Slovenian', loadLocale: () => import('./locales/sl') },
  fi: { nativeName: 'Suomi', englishName: 'Finnish', loadLocale: () => import('./locales/fi') },
  sv: { nativeName: 'Svenska', englishName: 'Swedish', loadLocale: () => import('./locales/sv') },
  vi: { nativeName: 'Tiếng Việt', englishName: 'Vietnamese', loadLocale: () => import('./locales/vi') },
  tr: { nativeName: 'Türkçe', englishName: 'Turkish', loadLocale: () => import('./locales/tr') },
  el: { nativeName: 'Ελληνικά', englishName: 'Greek', loadLocale: () => import('./locales/el') },
  bg: { nativeName: 'Български', englishName: 'Bulgarian', loadLocale: () => import('./locales/bg') },
  ru: { nativeName: 'Русский', englishName: 'Russian', loadLocale: () => import('./locales/ru') },
  sr: { nativeName: 'Српски', englishName: 'Serbian', loadLocale: () => import('./locales/sr') },
  uk: { nativeName: 'Українська', englishName: 'Ukrainian', loadLocale: () => import('./locales/uk') },
  he: { nativeName: 'עברית', englishName: 'Hebrew', loadLocale: () => import('./locales/he') },
  ar: { nativeName: 'العربية', englishName: 'Arabic', loadLocale: () => import('./locales/ar') },
  fa: { nativeName: 'فارسی', englishName: 'Persian', loadLocale: () => import('./locales/fa') },
  hi: { nativeName: 'हिन्दी', englishName: 'Hindi', loadLocale: () => import('./locales/hi') },
  bn: { nativeName: 'বাংলা', englishName: 'Bengali', loadLocale: () => import('./locales/bn') },
  ta: { nativeName: 'தமிழ்', englishName: 'Tamil', loadLocale: () => import('./locales/ta') },
  th: { nativeName: 'ไทย', englishName: 'Thai', loadLocale: () => import('./locales/th') },
  ko: { nativeName: '한국어', englishName: 'Korean', loadLocale: () => import('./locales/ko') },
  ja: { nativeName: '日本語', englishName: 'Japanese', loadLocale: () => import('./locales/ja') },
  'zh-CN': {
    nativeName: '简体中文',
    englishName: 'Chinese (Simplified)',
    loadLocale: () => import('./locales/zh-CN'),
  },
  'zh-TW': {
    nativeName: '繁體中文',
    englishName: 'Chinese (Traditional)',
    loadLocale: () => import('./locales/zh-TW'),
  },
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
