import type { Conversation } from '@/infrastructure/api/api.generated';

import { useMessagingState } from './use-messaging-state.hook';

export function useConversation(conversationId: string): Conversation | undefined {
  return useMessagingState((state) => state.conversations[conversationId]);
}
