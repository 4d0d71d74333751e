import type { MessageFile } from '@/domains/messaging/attachments/attachment.rules';
import type { Message } from '@/infrastructure/api/api.generated';

type SharedField =
  | 'kind'
  | 'body'
  | 'mentions'
  | 'lat'
  | 'lng'
  | 'placeLabel'
  | 'quote'
  | 'replyToId'
  | 'forwarded'
  | 'createdAt'
  | 'editedAt'
  | 'deletedAt';

/** The fields that a stored message and an outbox entry both provide. */
export interface BubbleContent extends Pick<Message, SharedField> {
  /** Undefined for an outbox entry. */
  id?: Message['id'];
  attachment: MessageFile | null;
}
