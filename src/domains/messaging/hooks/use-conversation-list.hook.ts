import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Conversation } from '@/infrastructure/api/api.generated';

import { listConversations } from '../conversations/conversation-list.rules';
import { getLoadState, type LoadState } from '../load-state.rules';
import { useMessaging } from '../messaging.provider';
import { useMessagingState } from './use-messaging-state.hook';

interface ConversationListResult extends LoadState {
  conversations: Conversation[];
  refresh: () => Promise<void>;
}

export function useConversationList(): ConversationListResult {
  const { sync } = useMessaging();
  const conversationsById = useMessagingState((state) => state.conversations);
  const outbox = useMessagingState((state) => state.outbox);
  const draftConversationIds = useMessagingState(useShallow((state) => Object.keys(state.drafts)));
  const hasList = useMessagingState((state) => state.listSource !== null);
  const syncError = useMessagingState((state) => state.syncError);

  const conversations = useMemo(
    () => listConversations(conversationsById, outbox, draftConversationIds),
    [conversationsById, outbox, draftConversationIds],
  );
  const refresh = useCallback(() => sync.synchronise(), [sync]);
  return { conversations, ...getLoadState(hasList, syncError), refresh };
}
