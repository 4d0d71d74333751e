import { type ReactElement, useLayoutEffect } from 'react';

import { DirectionView } from '@/components/ui/direction-view';

import type { LanguageBoundaryProps } from './language-boundary';

/** Also sets `language` and `direction` on the document, for dialogs rendered outside the root element. */
export function LanguageBoundary({ language, direction, children }: LanguageBoundaryProps): ReactElement {
  useLayoutEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.dir = direction;
  }, [language, direction]);

  return (
    <DirectionView direction={direction} className="flex-1">
      {children}
    </DirectionView>
  );
}
