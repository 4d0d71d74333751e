import type { Mention, Message, Reaction } from '@/infrastructure/api/api.generated';

interface EditChange {
  type: 'edit';
  body: string;
  mentions: Mention[];
  editedAt: string;
}

interface ReactionChange {
  type: 'reaction';
  userId: string;
  emoji: string;
  isAdded: boolean;
}

/** A change by this user that the server has not answered yet. */
export type MessageChange = { messageId: string } & (EditChange | ReactionChange);

export function hasReaction({ reactions }: Message, userId: string, emoji: string): boolean {
  return reactions.some((reaction) => reaction.emoji === emoji && reaction.userIds.includes(userId));
}

function changeReactions(reactions: Reaction[], { userId, emoji, isAdded }: ReactionChange): Reaction[] {
  const userIdsByEmoji = new Map(reactions.map((reaction) => [reaction.emoji, reaction.userIds]));
  const otherUserIds = userIdsByEmoji.get(emoji)?.filter((id) => id !== userId) ?? [];
  userIdsByEmoji.set(emoji, isAdded ? [...otherUserIds, userId] : otherUserIds);
  return [...userIdsByEmoji].flatMap(([key, userIds]) => (userIds.length > 0 ? { emoji: key, userIds } : []));
}

/** Idempotent, because the server's event can arrive before its response. */
export function applyMessageChange(message: Message, change: MessageChange): Message {
  if (message.id !== change.messageId || message.deletedAt !== null) return message;
  if (change.type === 'reaction')
    return { ...message, reactions: changeReactions(message.reactions, change) };
  const { body, mentions, editedAt } = change;
  return { ...message, body, mentions, editedAt };
}
