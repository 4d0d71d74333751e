import { useEffect, useRef } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/tokens';

import type { CloseSheet } from './sheet.context';

export interface SheetTransition {
  /** Runs from 0 (closed) to 1 (open). */
  progress: SharedValue<number>;
  closeSheet: CloseSheet;
}

/** Opens on mount. `onClosed` is called after the closing animation. */
export function useSheetTransition(onClosed: () => void): SheetTransition {
  const isClosingRef = useRef(false);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [progress]);

  function closeSheet(afterClose?: () => void): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    progress.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    setTimeout(() => {
      onClosed();
      // iOS presents a modal or the keyboard only after the previous modal has unmounted.
      if (afterClose !== undefined) requestAnimationFrame(() => afterClose());
    }, MOTION_DURATION_MS);
  }

  return { progress, closeSheet };
}
