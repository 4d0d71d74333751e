import type { Conversation } from '@/infrastructure/api/api.generated';

import { isUnsent, type OutboxEntry } from '../outbox/outbox.rules';

/** Sorts by last activity, newest first. An unsent entry of `outbox` counts as activity. */
export function sortByActivity(conversations: Conversation[], outbox: OutboxEntry[]): Conversation[] {
  const enqueueTimesMs = new Map(
    outbox.filter(isUnsent).map((entry) => [entry.conversationId, Date.parse(entry.createdAt)]),
  );
  return conversations
    .map((conversation) => {
      const lastMessageMs = Date.parse(conversation.lastMessageAt ?? conversation.createdAt);
      return { conversation, activityMs: Math.max(lastMessageMs, enqueueTimesMs.get(conversation.id) ?? 0) };
    })
    .sort((first, second) => second.activityMs - first.activityMs)
    .map(({ conversation }) => conversation);
}

/** Returns the rows of the chat list. A direct chat appears once it has a message, an outbox entry or a draft. */
export function listConversations(
  conversations: Record<string, Conversation>,
  outbox: OutboxEntry[],
  draftConversationIds: string[],
): Conversation[] {
  const startedIds = new Set([...draftConversationIds, ...outbox.map((entry) => entry.conversationId)]);
  const visible = Object.values(conversations).filter(
    (conversation) =>
      conversation.type === 'group' || hasActivity(conversation) || startedIds.has(conversation.id),
  );
  return sortByActivity(visible, outbox);
}

/** Where every new chat is archived, merely opening one leaves a notice in it. */
function hasActivity({ lastMessage }: Conversation): boolean {
  const event = lastMessage?.systemEvent;
  return lastMessage !== null && !(event?.type === 'archiving_enabled' && event.automatic);
}
