import type { ReactElement } from 'react';

/** A phone's navigators hide covered screens and move the screen reader's focus themselves. */
export function ScreenFocusScope({ children }: { children: ReactElement }): ReactElement {
  return children;
}
