import type { PropsWithChildren, ReactNode } from 'react';

/** Lets `children` show the name of every language. A phone's system fonts already cover them. */
export function LanguageNameFonts({ children }: PropsWithChildren): ReactNode {
  return children;
}
