import { hasDraftContent } from '../drafts/draft.rules';
import type { Draft } from '../messaging.store';
import { useMessagingState } from './use-messaging-state.hook';

/** Returns the conversation's draft, if it has text or a quote. */
export function useDraft(conversationId: string): Draft | undefined {
  const draft = useMessagingState((state) => state.drafts[conversationId]);
  return draft && hasDraftContent(draft) ? draft : undefined;
}
