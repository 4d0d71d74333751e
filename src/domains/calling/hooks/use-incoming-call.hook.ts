import { useStore } from 'zustand';

import type { Call } from '@/infrastructure/api/api.generated';

import { useCalling } from '../calling.provider';

/** Returns the call that rings on this device. A device that is in a call does not ring. */
export function useIncomingCall(): Call | undefined {
  const { calls, runningCalls } = useCalling();
  const isInCall = useStore(calls.state, ({ phase }) => phase === 'inCall');
  return useStore(runningCalls.state, ({ calls: callsById, ringingCallIds: [callId] }) =>
    isInCall || callId === undefined ? undefined : callsById.get(callId),
  );
}
