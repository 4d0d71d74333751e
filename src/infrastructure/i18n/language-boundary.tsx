import type { ReactElement, ReactNode } from 'react';

import { DirectionView } from '@/components/ui/direction-view';
import type { Direction } from '@/theme/direction.context';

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
