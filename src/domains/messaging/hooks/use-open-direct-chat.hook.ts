import { type Action, useAction } from '@/infrastructure/feedback/use-action.hook';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';

import { useMessaging } from '../messaging.provider';

/** Returns an action that shows the direct chat with a user id, creating the chat when there is none. */
export function useOpenDirectChat(): Action<string> {
  const { conversations } = useMessaging();
  const openDetail = useOpenDetail();
  return useAction(async (userId: string) => {
    const conversation = await conversations.openDirectChat(userId);
    openDetail('Chats', 'Conversation', { conversationId: conversation.id });
  });
}
