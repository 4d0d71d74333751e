import { useContext } from 'react';
import { useStore } from 'zustand';

import { MessagingContext } from '../messaging.provider';
import { createMessagingStore } from '../messaging.store';
import { isUnsent } from '../outbox/outbox.rules';

const EMPTY_STORE = createMessagingStore();

/** Returns the number of pending and failed messages: 0 for an account that has no MessagingProvider. */
export function useUnsentCount(): number {
  const store = useContext(MessagingContext)?.store ?? EMPTY_STORE;
  return useStore(store, (state) => state.outbox.filter(isUnsent).length);
}
