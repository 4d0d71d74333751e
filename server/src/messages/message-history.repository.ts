import { Injectable } from '@nestjs/common';
import type { AttachmentKind } from '../attachments/attachments.schemas.js';
import { createConversationNotFoundError } from '../conversation-store/member.js';
import {
  formatOpaqueLimit,
  MESSAGE_COLUMNS,
  toStoredMessage,
  type MessageRow,
} from '../conversation-store/message-row.js';
import type { StoredMessage } from '../conversation-store/stored-message.js';
import type { Queryable } from '../database/database.js';
import type { CalendarDay } from './calendar-days.js';

/** The part of a conversation that one member can read. */
export interface HistoryScope {
  conversationId: string;
  joinedSequence: number;
  revision: number;
}

/** The join-point predicate with constants, which unlike a join bound the index scan. */
const IN_SCOPE = 'conversation_id = $1 AND sequence >= $2';
const PAGE_LIMIT = formatOpaqueLimit('$4');

const PAGE_STATEMENTS = {
  beforeSequence: `SELECT ${MESSAGE_COLUMNS} FROM messages
    WHERE ${IN_SCOPE} AND sequence < $3::bigint ORDER BY sequence DESC ${PAGE_LIMIT}`,
  fromSequence: `SELECT ${MESSAGE_COLUMNS} FROM messages
    WHERE ${IN_SCOPE} AND sequence >= $3::bigint ORDER BY sequence ${PAGE_LIMIT}`,
  // Only changed messages are indexed by revision; for the others it equals the sequence.
  afterRevision: `SELECT ${MESSAGE_COLUMNS}
    FROM (
      (SELECT * FROM messages WHERE ${IN_SCOPE} AND NOT revision > sequence AND sequence > $3::bigint
       ORDER BY sequence ${PAGE_LIMIT})
      UNION ALL
      (SELECT * FROM messages WHERE ${IN_SCOPE} AND revision > sequence AND revision > $3::bigint
       ORDER BY revision ${PAGE_LIMIT})
    ) messages
    ORDER BY revision ${PAGE_LIMIT}`,
};

@Injectable()
export class MessageHistoryRepository {
  /** Throws `not_found` unless `userId` is a member. */
  async getScope(transaction: Queryable, userId: string, conversationId: string): Promise<HistoryScope> {
    const scope = await transaction.queryOptional<HistoryScope>(
      `SELECT id AS "conversationId", joined_sequence AS "joinedSequence", revision
       FROM conversations JOIN memberships ON conversation_id = id
       WHERE id = $1 AND user_id = $2`,
      [conversationId, userId],
    );
    if (!scope) {
      throw createConversationNotFoundError(conversationId);
    }
    return scope;
  }

  /** Returns up to `limit` messages next to `position`, a sequence or revision, the nearest first. */
  async findMessages(
    transaction: Queryable,
    scope: HistoryScope,
    direction: keyof typeof PAGE_STATEMENTS,
    position: number,
    limit: number,
  ): Promise<StoredMessage[]> {
    const values = [scope.conversationId, scope.joinedSequence, position, limit];
    const rows = await transaction.query<MessageRow>(PAGE_STATEMENTS[direction], values);
    return rows.map(toStoredMessage);
  }

  /** Returns the messages of `kinds` that carry a file, the newest first. */
  async findFileMessages(
    transaction: Queryable,
    scope: HistoryScope,
    kinds: readonly AttachmentKind[],
    beforeSequence: number,
    limit: number,
  ): Promise<StoredMessage[]> {
    const rows = await transaction.query<MessageRow>(
      `SELECT ${MESSAGE_COLUMNS} FROM messages
       WHERE ${IN_SCOPE} AND sequence < $3 AND attachment_id IS NOT NULL AND kind = ANY ($5)
       ORDER BY sequence DESC ${PAGE_LIMIT}`,
      [scope.conversationId, scope.joinedSequence, beforeSequence, limit, kinds],
    );
    return rows.map(toStoredMessage);
  }

  /** Returns the sequence of the conversation's first message at or after `time`, readable or not. */
  async findSequenceAt(transaction: Queryable, conversationId: string, time: Date): Promise<number | null> {
    const row = await transaction.queryOptional<{ sequence: number }>(
      `SELECT sequence FROM messages WHERE conversation_id = $1 AND monotonic_created_at >= $2
       ORDER BY monotonic_created_at, sequence LIMIT 1`,
      [conversationId, time],
    );
    return row?.sequence ?? null;
  }

  /** Returns the dates of the `days` whose last message is readable: one index lookup a day. */
  async findDatesWithMessages(
    transaction: Queryable,
    scope: HistoryScope,
    days: CalendarDay[],
  ): Promise<string[]> {
    const rows = await transaction.query<{ date: string }>(
      `SELECT date FROM json_to_recordset($3) AS days (date text, "startsAt" timestamptz, "endsAt" timestamptz),
         LATERAL (SELECT conversation_id, sequence FROM messages
           WHERE conversation_id = $1 AND monotonic_created_at >= "startsAt" AND monotonic_created_at < "endsAt"
           ORDER BY monotonic_created_at DESC, sequence DESC LIMIT 1) last_message
       WHERE ${IN_SCOPE} ORDER BY date`,
      [scope.conversationId, scope.joinedSequence, JSON.stringify(days)],
    );
    return rows.map((row) => row.date);
  }
}
