import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Message } from '@/infrastructure/api/api.generated';

import { applyMessageChange } from '../messages/message-change.rules';
import { useMessaging } from '../messaging.provider';
import { getStoredMessage } from '../messaging.selectors';
import { useMessagingState } from './use-messaging-state.hook';

/** Returns `message` with the user's edits and reactions that the server has not answered yet. */
export function useOptimisticMessage(message: Message): Message {
  // The list updates `message` one commit after the store, in which a confirmed change would disappear.
  const storedMessage = useMessagingState((state) => getStoredMessage(state, message));
  const changes = useStore(
    useMessaging().messages.pendingChanges,
    useShallow((allChanges) => allChanges.filter(({ messageId }) => messageId === message.id)),
  );
  return changes.reduce(applyMessageChange, storedMessage);
}
