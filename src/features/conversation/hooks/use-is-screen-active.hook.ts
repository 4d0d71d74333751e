import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';

/** Returns false while another screen covers this one, or the app is idle or in the background. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useStore(useDependencies().appActivity.state) === 'active' && isFocused;
}
