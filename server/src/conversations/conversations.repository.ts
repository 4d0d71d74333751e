import { Injectable } from '@nestjs/common';
import {
  formatOpaqueLimit,
  MESSAGE_COLUMNS,
  toStoredMessage,
  type MessageRow,
} from '../conversation-store/message-row.js';
import type { StoredMessage } from '../conversation-store/stored-message.js';
import type { Queryable } from '../database/database.js';
import { toConversationSummary, type ConversationRow, type ConversationSummary } from './conversation-row.js';
import { MAX_UNREAD_COUNT } from './conversations.schemas.js';

export interface ConversationFilter {
  ids?: string[];
  /** The sort key of the previous page's last conversation. */
  before?: [lastMessageAt: string, id: string] | null;
  limit: number;
}

@Injectable()
export class ConversationsRepository {
  /** Returns the user's conversations, the most recently active first. */
  async findConversations(
    transaction: Queryable,
    userId: string,
    filter: ConversationFilter,
  ): Promise<ConversationSummary[]> {
    const rows = await transaction.query<ConversationRow>(
      `SELECT page.*, unread_count,
         (SELECT user_id FROM conversation_owners WHERE conversation_id = page.id) AS current_owner_id,
         (SELECT count(*) FROM memberships WHERE conversation_id = page.id) AS member_count,
         (SELECT count(*) FROM messages
          WHERE conversation_id = page.id AND sequence >= first_unread_sequence AND sender_id <> $1
            AND mentions <> '[]' AND mentions @> $6) AS unread_mention_count
       FROM (
         SELECT * FROM memberships JOIN conversations ON id = conversation_id
         WHERE user_id = $1 AND ($2::uuid[] IS NULL OR conversation_id = ANY ($2))
           AND ($3::timestamptz IS NULL OR (last_message_at, id) < ($3, $4::uuid))
         ORDER BY last_message_at DESC, id DESC LIMIT $5
       ) page, LATERAL (
         SELECT count(*) AS unread_count, min(sequence) AS first_unread_sequence
         FROM (
           SELECT sequence FROM messages
           WHERE conversation_id = page.id AND sequence > page.last_read_sequence
             AND sender_id <> $1 AND kind <> 'system' AND deleted_at IS NULL
           ORDER BY sequence DESC ${formatOpaqueLimit('$7')}
         ) unread_messages
       ) unread
       ORDER BY last_message_at DESC, id DESC`,
      [
        userId,
        filter.ids,
        filter.before && new Date(filter.before[0]),
        filter.before?.[1],
        filter.limit,
        JSON.stringify([{ userId }]),
        MAX_UNREAD_COUNT,
      ],
    );
    return rows.map(toConversationSummary);
  }

  /** Returns the newest message that the user can read in each conversation, by conversation id. */
  async findLastMessages(
    transaction: Queryable,
    userId: string,
    conversationIds: string[],
  ): Promise<Map<string, StoredMessage>> {
    const rows = await transaction.query<MessageRow>(
      `SELECT ${MESSAGE_COLUMNS}
       FROM memberships, LATERAL (
         SELECT * FROM messages WHERE conversation_id = memberships.conversation_id AND sequence >= joined_sequence
         ORDER BY sequence DESC LIMIT 1
       ) messages
       WHERE user_id = $1 AND memberships.conversation_id = ANY ($2)`,
      [userId, conversationIds],
    );
    return new Map(rows.map((row) => [row.conversation_id, toStoredMessage(row)]));
  }

  /** Returns false when the user is not a member. */
  async updateMuted(
    transaction: Queryable,
    userId: string,
    conversationId: string,
    muted: boolean,
  ): Promise<boolean> {
    const row = await transaction.queryOptional(
      'UPDATE memberships SET muted = $3 WHERE user_id = $1 AND conversation_id = $2 RETURNING muted',
      [userId, conversationId, muted],
    );
    return row !== null;
  }
}
