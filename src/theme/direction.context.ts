import { createContext, use } from 'react';

export type Direction = 'ltr' | 'rtl';

export const DirectionContext = createContext<Direction>('ltr');

/** Returns the direction of the nearest `DirectionView`, which at the root is the language's. */
export function useLayoutDirection(): Direction {
  return use(DirectionContext);
}

/** Returns the factor that converts a distance towards the end edge into an x offset, and back. */
export function useDirectionSign(): 1 | -1 {
  return useLayoutDirection() === 'rtl' ? -1 : 1;
}
