import { useEffect } from 'react';

import type { ArrowKeyListenerProps } from './arrow-key-listener.types';

export function ArrowKeyListener({ onPress }: ArrowKeyListenerProps): null {
  useEffect(() => {
    function handleKeyDown({ key, target }: KeyboardEvent): void {
      // A focused player seeks with these keys.
      if (target instanceof HTMLVideoElement) return;
      if (key === 'ArrowLeft') onPress(-1);
      if (key === 'ArrowRight') onPress(1);
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [onPress]);
  return null;
}
