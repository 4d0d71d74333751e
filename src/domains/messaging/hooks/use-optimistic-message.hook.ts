import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Message } from '@/infrastructure/api/api.generated';

import { applyMessageChange } from '../messages/message-change.rules';
import { useMessaging } from '../messaging.provider';

/** Returns `message` with the user's edits and reactions that the server has not answered yet. */
export function useOptimisticMessage(message: Message): Message {
  const changes = useStore(
    useMessaging().messages.pendingChanges,
    useShallow((allChanges) => allChanges.filter(({ messageId }) => messageId === message.id)),
  );
  return changes.reduce(applyMessageChange, message);
}
