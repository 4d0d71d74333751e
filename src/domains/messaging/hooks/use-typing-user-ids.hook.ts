import { useShallow } from 'zustand/react/shallow';

import { useMessagingState } from './use-messaging-state.hook';

export function useTypingUserIds(conversationId: string): string[] {
  return useMessagingState(useShallow((state) => state.typingUserIds[conversationId] ?? []));
}
