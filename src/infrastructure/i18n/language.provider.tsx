import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useRequiredContext } from '@/infrastructure/use-required-context.hook';
import { ScriptFontsContext } from '@/theme/script-font.context';

import type { Language } from './language.catalog';
import { type ActiveLanguage, LanguageService } from './language.service';
import { LanguageBoundary } from './language-boundary';

interface LanguageContextValue extends ActiveLanguage {
  /** Rejects when the language cannot be loaded; the current one then stays. */
  setLanguage: (language: Language) => Promise<void>;
}

interface LanguageProviderProps {
  organisationLanguage?: string;
  children: ReactNode;
}

const LanguageContext = createContext<LanguageContextValue | null>(null);

export function LanguageProvider({ organisationLanguage, children }: LanguageProviderProps): ReactNode {
  const { keyValueStorage } = useDependencies();
  const [service] = useState(() => new LanguageService(keyValueStorage));
  const activeLanguage = useStore(service.activeLanguage);

  useEffect(() => {
    void service.activatePreferredLanguage(organisationLanguage);
  }, [service, organisationLanguage]);

  const value = useMemo<LanguageContextValue | null>(
    () =>
      activeLanguage && { ...activeLanguage, setLanguage: (language) => service.chooseLanguage(language) },
    [service, activeLanguage],
  );

  if (!value) return null;
  return (
    <I18nextProvider i18n={service.i18n}>
      <LanguageContext value={value}>
        <LanguageBoundary language={value.language} direction={value.direction}>
          <ScriptFontsContext value={value.fonts}>{children}</ScriptFontsContext>
        </LanguageBoundary>
      </LanguageContext>
    </I18nextProvider>
  );
}

export function useLanguage(): LanguageContextValue {
  return useRequiredContext(LanguageContext, 'LanguageProvider');
}
