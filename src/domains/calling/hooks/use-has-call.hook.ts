import { useStore } from 'zustand';

import { useCalling } from '../calling.provider';
import { useIncomingCall } from './use-incoming-call.hook';

/** Returns whether a call needs this device's audio: one rings, is being entered or is in progress. */
export function useHasCall(): boolean {
  const isIdle = useStore(useCalling().calls.state, ({ phase }) => phase === 'idle');
  return useIncomingCall() !== undefined || !isIdle;
}
