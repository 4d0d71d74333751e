import type { Draft } from '../messaging.store';
import { useMessagingState } from './use-messaging-state.hook';

export function useDraft(conversationId: string): Draft | undefined {
  return useMessagingState((state) => state.drafts[conversationId]);
}
