import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import { useRequiredContext } from '@/infrastructure/use-required-context.hook';
import { type Appearance, ThemeProvider } from '@/theme/theme.provider';

const STORAGE_KEY = 'sotto:appearance';
export const APPEARANCES: readonly Appearance[] = ['system', 'light', 'dark'];

interface AppearanceContextValue {
  appearance: Appearance;
  chooseAppearance: (appearance: Appearance) => void;
}

const AppearanceContext = createContext<AppearanceContextValue | null>(null);

/** Applies the stored appearance. It belongs to the device, so it outlives a sign-out. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement | null {
  const { keyValueStorage } = useDependencies();
  const [appearance, setAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    void keyValueStorage
      .getItem(STORAGE_KEY)
      .catch(logBackgroundError)
      .then((storedValue) => setAppearance(APPEARANCES.find((value) => value === storedValue) ?? 'system'));
  }, [keyValueStorage]);

  const value = useMemo<AppearanceContextValue | null>(
    () =>
      appearance && {
        appearance,
        chooseAppearance: (chosenAppearance) => {
          setAppearance(chosenAppearance);
          keyValueStorage.setItem(STORAGE_KEY, chosenAppearance).catch(logBackgroundError);
        },
      },
    [appearance, keyValueStorage],
  );

  if (!value) return null;
  return (
    <AppearanceContext value={value}>
      <ThemeProvider appearance={value.appearance}>{children}</ThemeProvider>
    </AppearanceContext>
  );
}

export function useAppearance(): AppearanceContextValue {
  return useRequiredContext(AppearanceContext, 'AppearanceProvider');
}
