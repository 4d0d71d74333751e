import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useIsCallScreenOpen } from '@/domains/calling/hooks/use-is-call-screen-open.hook';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';

/** Returns false while another screen covers this one, or the app is idle or in the background. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isCallScreenOpen = useIsCallScreenOpen();
  return useStore(useDependencies().appActivity.state) === 'active' && isFocused && !isCallScreenOpen;
}
