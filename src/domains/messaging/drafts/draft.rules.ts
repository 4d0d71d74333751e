import type { Message } from '@/infrastructure/api/api.generated';

import { createQuote } from '../message.rules';
import type { Draft, MessagingState } from '../messaging.store';

export function hasDraftContent({ body, quote }: Draft): boolean {
  return body.trim() !== '' || quote !== null;
}

/** Puts the text of `second` on a new line after that of `first`. */
export function mergeDrafts(first: Draft, second: Draft): Draft {
  const body = [first.body, second.body].filter((text) => text !== '').join('\n');
  const offset = body.length - second.body.length;
  const shiftedMentions = second.mentions.map((mention) => ({ ...mention, start: mention.start + offset }));
  return { body, mentions: [...first.mentions, ...shiftedMentions], quote: first.quote ?? second.quote };
}

/** Applies an edit or deletion of `message` to the draft that quotes it. */
export function refreshDraftQuote(state: MessagingState, message: Message): MessagingState {
  const { id, conversationId, revision } = message;
  const draft = state.drafts[conversationId];
  if (draft?.quote?.id !== id || draft.quote.revision >= revision) return state;
  return {
    ...state,
    drafts: { ...state.drafts, [conversationId]: { ...draft, quote: createQuote(message) } },
  };
}
