import { useEffect, useRef } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/tokens';

import type { CloseSheet } from './sheet.context';

/**
 * A phone shows another modal, a picker or the keyboard only once the native window is gone.
 * `requestAnimationFrame` would run before React has unmounted it.
 */
const MODAL_DISMISSAL_DELAY_MS = 100;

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
      if (afterClose !== undefined) setTimeout(() => afterClose(), MODAL_DISMISSAL_DELAY_MS);
    }, MOTION_DURATION_MS);
  }

  return { progress, closeSheet };
}
