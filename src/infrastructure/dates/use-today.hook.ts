import { startOfToday, startOfTomorrow } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToDayChanges(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleMidnightTimer(): void {
    timer = setTimeout(handlePossibleChange, startOfTomorrow().getTime() - Date.now());
  }

  function handlePossibleChange(): void {
    clearTimeout(timer);
    scheduleMidnightTimer();
    onChange();
  }

  scheduleMidnightTimer();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', handlePossibleChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function getStartOfTodayMs(): number {
  return startOfToday().getTime();
}

/** Returns the timestamp of the last local midnight and renders again at the next. */
export function useToday(): number {
  return useSyncExternalStore(subscribeToDayChanges, getStartOfTodayMs);
}
