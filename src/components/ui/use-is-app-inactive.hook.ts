import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns whether the app is in the app switcher, in the background or behind a system dialog. */
export function useIsAppInactive(): boolean {
  const [isInactive, setIsInactive] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => setIsInactive(status !== 'active'));
    return () => subscription.remove();
  }, []);

  return isInactive;
}
