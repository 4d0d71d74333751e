import { ApiError } from '../errors/api-error.js';
import type { Message, Quote } from '../messages/messages.schemas.js';
import { getDeliveryState, type DeliveryProgress } from './delivery-progress.js';
import { canReadMessage } from './member.js';

/** A message with its quote, whoever may read that. Pass it through `toMessage` before sending it. */
export type StoredMessage = Omit<Message, 'state'>;

/** Returns `message` as `reader` sees it. */
export function toMessage(
  message: StoredMessage,
  reader: { joinedSequence: number },
  progress: DeliveryProgress,
): Message {
  const watermarks = progress.getWatermarks(message.conversationId, message.senderId);
  // `state` precedes the spread: a property added after a leading spread makes V8 create a hidden class per object.
  return {
    state: getDeliveryState(message.sequence, watermarks),
    ...message,
    quote: message.quote && canReadMessage(reader, message.quote) ? message.quote : null,
  };
}

export function toQuote(message: StoredMessage): Quote {
  const { id, senderId, kind, body, attachment, placeLabel, sequence, revision, deletedAt } = message;
  return { id, senderId, kind, body, attachment, placeLabel, sequence, revision, deletedAt };
}

/** A message that the caller cannot read gives the same error as one that does not exist. */
export function createMessageNotFoundError(messageId: string): ApiError {
  return new ApiError('not_found', `message ${messageId} was not found`);
}

export function assertMessageAuthor(message: StoredMessage, userId: string): void {
  if (message.senderId !== userId) {
    throw new ApiError('not_message_author', `user ${userId} is not the author of message ${message.id}`);
  }
}

/** Returns what search indexes: a document's name or a location's label, then the body on a new line. */
export function getSearchText({
  kind,
  body,
  attachment,
  placeLabel,
}: Pick<StoredMessage, 'kind' | 'body' | 'attachment' | 'placeLabel'>): string {
  const title = kind === 'document' ? attachment?.fileName : placeLabel;
  return title && body ? `${title}\n${body}` : (title ?? body ?? '');
}
