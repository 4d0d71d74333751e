import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/database.js';
import { MESSAGE_COLUMNS, toStoredMessage, type MessageRow } from './message-row.js';
import { createMessageNotFoundError, type StoredMessage } from './stored-message.js';

interface MessageReference {
  userId: string;
  messageId?: string | null;
}

/** The messages that were found, by the index of their reference. */
type MessagesByIndex = ReadonlyMap<number, StoredMessage>;

// LATERAL with LIMIT keeps one index lookup per key; as a join, a cached plan could scan the whole table.
const FIND_READABLE_MESSAGES = {
  name: 'find_readable_messages',
  text: `SELECT ordinal, ${MESSAGE_COLUMNS}
    FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS input (user_id, message_id, ordinal),
      LATERAL (SELECT * FROM messages WHERE id = message_id LIMIT 1) messages
    WHERE sequence >= (SELECT joined_sequence FROM memberships
      WHERE conversation_id = messages.conversation_id AND user_id = input.user_id)`,
};

const FIND_SENT_MESSAGES = {
  name: 'find_sent_messages',
  text: `SELECT ${MESSAGE_COLUMNS}
    FROM unnest($1::uuid[], $2::uuid[]) AS input (sender_id, client_id),
      LATERAL (SELECT * FROM messages
        WHERE sender_id = input.sender_id AND client_id = input.client_id LIMIT 1) messages`,
};

@Injectable()
export class MessagesRepository {
  /** Finds each referenced message that its user can read. */
  async findReadableMessages(
    transaction: Queryable,
    references: MessageReference[],
  ): Promise<MessagesByIndex> {
    if (!references.some((reference) => reference.messageId)) {
      return new Map();
    }
    const rows = await transaction.query<MessageRow & { ordinal: number }>(FIND_READABLE_MESSAGES, [
      references.map((reference) => reference.userId),
      references.map((reference) => reference.messageId),
    ]);
    return new Map(rows.map((row) => [row.ordinal - 1, toStoredMessage(row)]));
  }

  /** Throws `not_found` unless `userId` can read the message. */
  async getReadableMessage(
    transaction: Queryable,
    userId: string,
    messageId: string,
  ): Promise<StoredMessage> {
    const [message] = (await this.findReadableMessages(transaction, [{ userId, messageId }])).values();
    if (!message) {
      throw createMessageNotFoundError(messageId);
    }
    return message;
  }

  async findSentMessages(
    transaction: Queryable,
    keys: { senderId: string; clientId: string }[],
  ): Promise<StoredMessage[]> {
    const rows = await transaction.query<MessageRow>(FIND_SENT_MESSAGES, [
      keys.map((key) => key.senderId),
      keys.map((key) => key.clientId),
    ]);
    return rows.map(toStoredMessage);
  }
}
