import { ApiError } from '../errors/api-error.js';
import type { Reaction } from './messages.schemas.js';

/** Every change republishes the whole message, so its size must stay bounded. */
const MAX_EMOJI_COUNT = 20;

export function hasReaction(reactions: Reaction[], userId: string, emoji: string): boolean {
  return reactions.some((reaction) => reaction.emoji === emoji && reaction.userIds.includes(userId));
}

export function addReaction(reactions: Reaction[], userId: string, emoji: string): Reaction[] {
  if (reactions.some((reaction) => reaction.emoji === emoji)) {
    return reactions.map((reaction) =>
      reaction.emoji === emoji ? { emoji, userIds: [...reaction.userIds, userId] } : reaction,
    );
  }
  if (reactions.length >= MAX_EMOJI_COUNT) {
    throw new ApiError(
      'reaction_limit_reached',
      `a message takes at most ${MAX_EMOJI_COUNT} different emoji`,
    );
  }
  return [...reactions, { emoji, userIds: [userId] }];
}

export function removeReaction(reactions: Reaction[], userId: string, emoji: string): Reaction[] {
  return reactions
    .map((reaction) =>
      reaction.emoji === emoji
        ? { emoji, userIds: reaction.userIds.filter((id) => id !== userId) }
        : reaction,
    )
    .filter((reaction) => reaction.userIds.length > 0);
}
