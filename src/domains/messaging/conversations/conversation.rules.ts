import type { Conversation, Message, SyncEntry } from '@/infrastructure/api/api.generated';

import { mergeRevision } from '../revision.rules';

/** The server stops counting unread messages here. */
const MAX_UNREAD_COUNT = 1000;

export interface ReadPosition {
  lastReadSequence: number;
  lastReadMessageId: string;
}

export type Watermarks = Pick<Conversation, 'deliveredSequence' | 'readSequence'>;

function isUnread(message: Message, { membership }: Conversation): boolean {
  return (
    message.sequence > membership.lastReadSequence &&
    message.senderId !== membership.userId &&
    message.kind !== 'system'
  );
}

function countUnread(
  messages: Message[],
  conversation: Conversation,
): { messageCount: number; mentionCount: number } {
  const unread = messages.filter((message) => isUnread(message, conversation) && message.deletedAt === null);
  const mentioning = unread.filter(({ mentions }) =>
    mentions.some(({ userId }) => userId === conversation.membership.userId),
  );
  return { messageCount: unread.length, mentionCount: mentioning.length };
}

/** Returns the highest revision known to exist. The preview runs ahead of the cursor after a missed event. */
export function getLatestRevision({ revision, lastMessage }: Conversation): number {
  return Math.max(revision, lastMessage?.revision ?? 0);
}

/** Updates the preview from any copy of any message, in any order. */
export function mergePreview(conversation: Conversation, message: Message | null): Conversation {
  const { lastMessage } = conversation;
  if (!message || message.sequence < conversation.membership.joinedSequence) return conversation;
  if (!lastMessage || message.sequence > lastMessage.sequence) {
    return { ...conversation, lastMessage: message, lastMessageAt: message.createdAt };
  }
  const merged = mergeRevision(lastMessage, message);
  return merged === lastMessage ? conversation : { ...conversation, lastMessage: merged };
}

/** Advances the summary to the revision of `message`. Returns null when only the server can tell the result. */
export function advanceRevision(conversation: Conversation, message: Message): Conversation | null {
  const { revision } = message;
  if (revision !== conversation.revision + 1 || message.kind === 'system') return null;

  if (message.sequence !== revision) {
    // The counts depend on the mentions that the message had before the edit or deletion.
    const mayChangeCounts =
      isUnread(message, conversation) && (message.editedAt ?? message.deletedAt) !== null;
    return mayChangeCounts ? null : { ...conversation, revision };
  }

  const { messageCount, mentionCount } = countUnread([message], conversation);
  return {
    ...conversation,
    revision,
    unreadCount: Math.min(conversation.unreadCount + messageCount, MAX_UNREAD_COUNT),
    unreadMentionCount: Math.min(conversation.unreadMentionCount + mentionCount, MAX_UNREAD_COUNT),
  };
}

export function isReadToEnd({ membership, lastMessage }: Conversation): boolean {
  return membership.lastReadSequence >= (lastMessage?.sequence ?? 0);
}

/** The resulting counts are exact when `position` is the last message, and estimated from `loadedMessages` otherwise. */
export function advanceReadPosition(
  conversation: Conversation,
  position: ReadPosition,
  loadedMessages: Message[],
): Conversation {
  if (position.lastReadSequence <= conversation.membership.lastReadSequence) return conversation;
  const advanced = { ...conversation, membership: { ...conversation.membership, ...position } };
  if (isReadToEnd(advanced)) return { ...advanced, unreadCount: 0, unreadMentionCount: 0 };

  const readMessages = loadedMessages.filter(({ sequence }) => sequence <= position.lastReadSequence);
  const { messageCount, mentionCount } = countUnread(readMessages, conversation);
  return {
    ...advanced,
    unreadCount: Math.max(conversation.unreadCount - messageCount, 0),
    unreadMentionCount: Math.max(conversation.unreadMentionCount - mentionCount, 0),
  };
}

export function advanceDeliveredPosition(
  conversation: Conversation,
  lastDeliveredSequence: number,
): Conversation {
  if (lastDeliveredSequence <= conversation.membership.lastDeliveredSequence) return conversation;
  return { ...conversation, membership: { ...conversation.membership, lastDeliveredSequence } };
}

function hasSameWatermarks(first: Watermarks, second: Watermarks | undefined): boolean {
  return first.deliveredSequence === second?.deliveredSequence && first.readSequence === second.readSequence;
}

export function getHighestWatermarks(first: Watermarks, second: Watermarks): Watermarks {
  return {
    deliveredSequence: Math.max(first.deliveredSequence, second.deliveredSequence),
    readSequence: Math.max(first.readSequence, second.readSequence),
  };
}

/**
 * A response may lower the watermarks, as the reactivation of a member does, unless they moved while it was
 * in flight.
 */
export function resolveWatermarks(
  current: Watermarks,
  atRequest: Watermarks | undefined,
  fetched: Watermarks,
): Watermarks {
  return hasSameWatermarks(current, atRequest) ? fetched : getHighestWatermarks(current, fetched);
}

export function setWatermarks(conversation: Conversation, watermarks: Watermarks): Conversation {
  const { deliveredSequence, readSequence } = watermarks;
  return hasSameWatermarks(conversation, watermarks)
    ? conversation
    : { ...conversation, deliveredSequence, readSequence };
}

export function matchesSyncEntry({ revision, membership }: Conversation, entry: SyncEntry): boolean {
  return (
    revision === entry.revision &&
    membership.joinedSequence === entry.joinedSequence &&
    membership.lastReadSequence === entry.lastReadSequence &&
    membership.role === entry.role &&
    membership.muted === entry.muted
  );
}

/** Returns whether an unread message precedes `messages`, which are the newest ones at some revision. */
export function hasUnreadBefore(conversation: Conversation, messages: Message[]): boolean {
  const firstSequence = messages.at(0)?.sequence ?? 0;
  return (
    firstSequence > conversation.membership.lastReadSequence + 1 &&
    conversation.unreadCount > countUnread(messages, conversation).messageCount
  );
}
