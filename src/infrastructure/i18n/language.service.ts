import './plural-rules.polyfill';

import type { Locale } from 'date-fns';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { createStore } from 'zustand';

import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Observable } from '@/infrastructure/observable.types';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';
import type { KeyValueStorage } from '@/infrastructure/storage/storage.types';

import type { Direction } from '@/theme/direction.context';
import { FALLBACK_LANGUAGE, type Language, LANGUAGES, selectLanguage } from './language.catalog';

const STORAGE_KEY = 'sotto:language';

export interface ActiveLanguage {
  language: Language;
  direction: Direction;
  dateLocale: Locale;
}

export class LanguageService {
  readonly i18n = createInstance();

  private readonly store = createStore<ActiveLanguage | null>(() => null);
  /** Null until the first language is loaded. */
  readonly activeLanguage: Observable<ActiveLanguage | null> = this.store;

  private readonly queue = new SerialQueue();

  constructor(private readonly storage: KeyValueStorage) {
    // React Native renders strings as text, so HTML escaping would show as entities.
    void this.i18n.init({ resources: {}, fallbackLng: false, interpolation: { escapeValue: false } });
  }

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
    const { translation, dateLocale } = await LANGUAGES[language].loadLocale();
    this.i18n.addResourceBundle(language, 'translation', translation);
    await this.i18n.changeLanguage(language);
    this.store.setState({ language, direction: this.i18n.dir(language), dateLocale });
  }
}
