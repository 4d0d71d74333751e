import type { ReactElement } from 'react';

import { ScreenFocusScope } from './screen-focus-scope';

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenFocusScope>{children}</ScreenFocusScope>;
}
