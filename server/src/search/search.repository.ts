import { Injectable } from '@nestjs/common';
import { MESSAGE_COLUMNS, toStoredMessage, type MessageRow } from '../conversation-store/message-row.js';
import type { StoredMessage } from '../conversation-store/stored-message.js';
import type { Queryable } from '../database/database.js';
import { formatTsQuery } from './search-tokenizer.js';

export type MatchSortKey = [monotonicCreatedAt: Date, sequence: number, id: string];

export interface SearchCriteria {
  userId: string;
  conversationIds: string[];
  terms: string[];
  /** The sort key of the previous page's last match. */
  before: MatchSortKey | null;
}

/** `from` is inclusive and `until` exclusive; null leaves that side open. */
interface TimeRange {
  from: Date | null;
  until: Date | null;
}

export interface StoredMatch {
  message: StoredMessage;
  joinedSequence: number;
  sortKey: MatchSortKey;
}

@Injectable()
export class SearchRepository {
  /**
   * Returns the latest time from which one of the conversations has more than `messageCount` messages
   * before the cursor, or null when none has that many.
   */
  async findRangeStart(
    transaction: Queryable,
    criteria: SearchCriteria,
    messageCount: number,
  ): Promise<Date | null> {
    const row = await transaction.queryOne<{ range_start: Date | null }>(
      `SELECT max(monotonic_created_at) AS range_start
       FROM conversations, LATERAL (
         SELECT monotonic_created_at FROM messages
         WHERE conversation_id = conversations.id AND ($2::timestamptz IS NULL OR monotonic_created_at <= $2)
         ORDER BY monotonic_created_at DESC OFFSET $3 LIMIT 1
       ) boundary
       WHERE id = ANY ($1) AND revision > $3`,
      [criteria.conversationIds, criteria.before?.[0], messageCount],
    );
    return row.range_start;
  }

  /** Returns the readable matches in `range`, the newest first. */
  async findMatches(
    transaction: Queryable,
    criteria: SearchCriteria,
    range: TimeRange,
    limit: number,
  ): Promise<StoredMatch[]> {
    const [beforeTime, beforeSequence, beforeId] = criteria.before ?? [];
    const rows = await transaction.query<
      MessageRow & { monotonic_created_at: Date; joined_sequence: number }
    >(
      `SELECT ${MESSAGE_COLUMNS}, monotonic_created_at, joined_sequence
       FROM readable_messages messages
       WHERE reader_id = $1 AND conversation_id = ANY ($2) AND search_vector @@ $3::tsquery
         AND ($4::timestamptz IS NULL OR monotonic_created_at >= $4)
         AND ($5::timestamptz IS NULL OR monotonic_created_at < $5)
         AND ($6::timestamptz IS NULL OR (monotonic_created_at, sequence, id) < ($6, $7::integer, $8::uuid))
       ORDER BY monotonic_created_at DESC, sequence DESC, id DESC LIMIT $9`,
      [
        criteria.userId,
        criteria.conversationIds,
        formatTsQuery(criteria.terms),
        range.from,
        range.until,
        beforeTime,
        beforeSequence,
        beforeId,
        limit,
      ],
    );
    return rows.map((row) => ({
      message: toStoredMessage(row),
      joinedSequence: row.joined_sequence,
      sortKey: [row.monotonic_created_at, row.sequence, row.id],
    }));
  }
}
