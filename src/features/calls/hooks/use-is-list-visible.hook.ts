import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useIsCallScreenOpen } from '@/domains/calling/hooks/use-is-call-screen-open.hook';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';

/** Returns whether the user can see this tab's list. In a wide window it is a pane outside any screen. */
export function useIsListVisible(): boolean {
  const navigation = use(NavigationContext);
  const subscribeToFocus = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  const isFocused = useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
  const isAppActive = useStore(useDependencies().appActivity.state) === 'active';
  return !useIsCallScreenOpen() && isAppActive && isFocused;
}
