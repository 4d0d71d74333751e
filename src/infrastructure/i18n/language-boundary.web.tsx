import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

/** Sets the language on the document, which also covers dialogs rendered outside the root element. */
export function LanguageBoundary({ language, children }: PropsWithChildren<{ language: string }>): ReactNode {
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return children;
}
