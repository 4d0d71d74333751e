import type { Dispatch, SetStateAction } from 'react';

import { useMessagingState } from '@/domains/messaging/hooks/use-messaging-state.hook';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { Draft, MessagingState } from '@/domains/messaging/messaging.store';

export const EMPTY_DRAFT: Draft = { body: '', mentions: [], quote: null };

/** A conversation's draft in the messaging store, with the interface of `useState`. */
export function useDraftState(conversationId: string): [Draft, Dispatch<SetStateAction<Draft>>] {
  const { drafts, store } = useMessaging();
  const selectDraft = (state: MessagingState): Draft => state.drafts[conversationId] ?? EMPTY_DRAFT;

  function setDraft(update: SetStateAction<Draft>): void {
    drafts.saveDraft(
      conversationId,
      typeof update === 'function' ? update(selectDraft(store.getState())) : update,
    );
  }

  return [useMessagingState(selectDraft), setDraft];
}
