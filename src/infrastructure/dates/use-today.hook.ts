import { startOfToday, startOfTomorrow } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Unsubscribe } from '@/infrastructure/observable.types';

const listeners = new Set<() => void>();
let stopWatching: Unsubscribe | undefined;

function watchDayChanges(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleMidnightTimer(): void {
    timer = setTimeout(handlePossibleChange, startOfTomorrow().getTime() - Date.now());
  }

  function handlePossibleChange(): void {
    clearTimeout(timer);
    scheduleMidnightTimer();
    listeners.forEach((listener) => listener());
  }

  scheduleMidnightTimer();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', handlePossibleChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Every row of a list subscribes, so all listeners share one timer and one AppState subscription. */
function subscribeToDayChanges(listener: () => void): Unsubscribe {
  if (listeners.size === 0) stopWatching = watchDayChanges();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopWatching?.();
  };
}

function getStartOfTodayMs(): number {
  return startOfToday().getTime();
}

/** Returns the timestamp of the last local midnight and renders again at the next. */
export function useToday(): number {
  return useSyncExternalStore(subscribeToDayChanges, getStartOfTodayMs);
}
