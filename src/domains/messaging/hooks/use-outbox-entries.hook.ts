import { useShallow } from 'zustand/react/shallow';

import type { OutboxEntry } from '../outbox/outbox.rules';
import { useMessagingState } from './use-messaging-state.hook';

/** Returns, in sending order, the user's messages that the conversation's timeline does not hold yet. */
export function useOutboxEntries(conversationId: string): OutboxEntry[] {
  return useMessagingState(
    useShallow((state) => state.outbox.filter((entry) => entry.conversationId === conversationId)),
  );
}
