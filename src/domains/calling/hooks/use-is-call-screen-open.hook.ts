import { useStore } from 'zustand';

import { useCalling } from '../calling.provider';
import { useIncomingCall } from './use-incoming-call.hook';

/** Returns whether the incoming call screen or the call screen covers the rest of the app. */
export function useIsCallScreenOpen(): boolean {
  const showsActiveCall = useStore(
    useCalling().calls.state,
    ({ activeCall, isMinimised }) => activeCall !== null && !isMinimised,
  );
  return useIncomingCall() !== undefined || showsActiveCall;
}
