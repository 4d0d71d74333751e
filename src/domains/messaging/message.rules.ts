import type { Conversation, DeliveryState, Message, Quote } from '@/infrastructure/api/api.generated';

/** In code points. */
export const MAX_MESSAGE_LENGTH = 4000;
const EDIT_WINDOW_MS = 15 * 60 * 1000;

export function getDeliveryState(
  message: Message,
  conversation: Pick<Conversation, 'deliveredSequence' | 'readSequence'>,
): DeliveryState {
  if (message.sequence <= conversation.readSequence) return 'read';
  return message.sequence <= conversation.deliveredSequence ? 'delivered' : 'sent';
}

function isOwnRecentMessage(message: Message, userId: string, now: Date | number): boolean {
  const ageMs = Number(now) - Date.parse(message.createdAt);
  return message.senderId === userId && message.deletedAt === null && ageMs <= EDIT_WINDOW_MS;
}

/** Decides whether to offer the action; the server enforces the edit window by its own clock. */
export function canEditMessage(message: Message, userId: string, now: Date | number): boolean {
  return message.kind === 'text' && !message.forwarded && isOwnRecentMessage(message, userId, now);
}

export function canDeleteMessage(
  message: Message,
  conversation: Pick<Conversation, 'archived'>,
  userId: string,
  now: Date | number,
): boolean {
  return message.kind !== 'system' && !conversation.archived && isOwnRecentMessage(message, userId, now);
}

export function createQuote(message: Message): Quote {
  const { id, senderId, kind, body, attachment, placeLabel, sequence, revision, deletedAt } = message;
  return { id, senderId, kind, body, attachment, placeLabel, sequence, revision, deletedAt };
}
