import { loadAsync as loadFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import { createStore } from 'zustand';

import type { DateLocale } from '@/infrastructure/dates/date-locale';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Observable } from '@/infrastructure/observable.types';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';
import type { KeyValueStorage } from '@/infrastructure/storage/storage.types';
import type { Direction } from '@/theme/direction.context';
import { getFontSources, type ScriptFont } from '@/theme/script-font';

import { createI18n } from './create-i18n';
import {
  FALLBACK_LANGUAGE,
  getNumberLocale,
  type Language,
  LANGUAGES,
  selectLanguage,
} from './language.catalog';

const STORAGE_KEY = 'sotto:language';

export interface ActiveLanguage {
  language: Language;
  direction: Direction;
  dateLocale: DateLocale;
  fonts: ScriptFont[];
}

export class LanguageService {
  readonly i18n = createI18n();

  private readonly store = createStore<ActiveLanguage | null>(() => null);
  /** Null until the first language is loaded. */
  readonly activeLanguage: Observable<ActiveLanguage | null> = this.store;

  private readonly queue = new SerialQueue();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Activates the user's choice, else the device's language, else `organisationLanguage`, else English. */
  activatePreferredLanguage(organisationLanguage: string | undefined): Promise<void> {
    return this.queue.enqueue(async () => {
      try {
        const chosenLanguage = await this.storage.getItem(STORAGE_KEY);
        const deviceLanguages = getLocales().map((locale) => locale.languageTag);
        await this.activateLanguage(
          selectLanguage([chosenLanguage, ...deviceLanguages, organisationLanguage]),
        );
      } catch (error) {
        // A browser cannot download a language while offline. English is part of the main bundle.
        logBackgroundError(error);
        await this.activateLanguage(FALLBACK_LANGUAGE);
      }
    });
  }

  chooseLanguage(language: Language): Promise<void> {
    return this.queue.enqueue(async () => {
      await this.activateLanguage(language);
      await this.storage.setItem(STORAGE_KEY, language);
    });
  }

  private async activateLanguage(language: Language): Promise<void> {
    if (this.store.getState()?.language === language) return;
    const { translation, dateLocale, font } = await LANGUAGES[language].loadLocale();
    const fonts = font ? [font] : [];
    // When a font fails to load, text falls back to the system's font.
    await loadFonts(getFontSources(fonts)).catch(logBackgroundError);
    const locale = getNumberLocale(language);
    this.i18n.addResourceBundle(locale, 'translation', translation);
    await this.i18n.changeLanguage(locale);
    this.store.setState({ language, direction: this.i18n.dir(locale), dateLocale, fonts });
  }
}
