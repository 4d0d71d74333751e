import type { ReactElement, ReactNode } from 'react';

import type { Direction } from '@/theme/direction.context';
import { DirectionView } from '@/components/ui/direction-view';

export interface LanguageBoundaryProps {
  language: string;
  direction: Direction;
  children: ReactNode;
}

/** Lays out `children` in `direction` and tells screen readers their language. */
export function LanguageBoundary({ language, direction, children }: LanguageBoundaryProps): ReactElement {
  return (
    <DirectionView direction={direction} className="flex-1" accessibilityLanguage={language}>
      {children}
    </DirectionView>
  );
}
