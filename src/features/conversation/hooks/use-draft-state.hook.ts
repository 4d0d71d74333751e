import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';

import { useDraft } from '@/domains/messaging/hooks/use-draft.hook';
import { useMessagingState } from '@/domains/messaging/hooks/use-messaging-state.hook';
import { createQuote } from '@/domains/messaging/message.rules';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { Draft } from '@/domains/messaging/messaging.store';

export const EMPTY_DRAFT: Draft = { body: '', mentions: [], quote: null };

/** A conversation's draft as state. Every change is saved, and its quote follows edits and deletion. */
export function useDraftState(conversationId: string): [Draft, Dispatch<SetStateAction<Draft>>] {
  const { drafts } = useMessaging();
  const [draft, setDraft] = useState(useDraft(conversationId) ?? EMPTY_DRAFT);
  const { quote } = draft;
  const revisedMessage = useMessagingState(
    ({ timelines }) =>
      quote &&
      timelines[conversationId]?.messages.find(
        ({ id, revision }) => id === quote.id && revision > quote.revision,
      ),
  );
  if (revisedMessage) setDraft({ ...draft, quote: createQuote(revisedMessage) });

  useEffect(() => drafts.saveDraft(conversationId, draft), [conversationId, draft, drafts]);

  return [draft, setDraft];
}
