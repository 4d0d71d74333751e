import { useEffect } from 'react';

import type { ArrowDirection, ArrowKeyListenerProps } from './arrow-key-listener.types';

const DIRECTIONS_BY_KEY: Record<string, ArrowDirection> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

export function ArrowKeyListener({ onPress }: ArrowKeyListenerProps): null {
  useEffect(() => {
    function handleKeyDown({ key, target }: KeyboardEvent): void {
      const direction = DIRECTIONS_BY_KEY[key];
      // A focused player seeks with these keys.
      if (direction && !(target instanceof HTMLVideoElement)) onPress(direction);
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [onPress]);
  return null;
}
