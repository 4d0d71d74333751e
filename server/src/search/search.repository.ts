import { Injectable } from '@nestjs/common';
import {
  formatOpaqueLimit,
  MESSAGE_COLUMNS,
  toStoredMessage,
  type MessageRow,
} from '../conversation-store/message-row.js';
import type { StoredMessage } from '../conversation-store/stored-message.js';
import type { Queryable } from '../database/database.js';
import type { TermCount } from './search-plan.js';
import { formatTsQuery } from './search-tokenizer.js';

type MatchSortKey = [monotonicCreatedAt: Date, sequence: number, id: string];

export interface SearchCriteria {
  userId: string;
  conversationIds: string[];
  terms: string[];
  /** The sort key of the previous page's last match. */
  before: MatchSortKey | null;
}

/** Selects the messages that are compared with the terms. */
export interface CandidateFilter {
  /** Inclusive. */
  from: Date | null;
  /** Exclusive. */
  until?: Date;
  /** The terms to look up in the search index. With none, every message in the time range is read. */
  indexTerms: string[];
}

export interface StoredMatch {
  message: StoredMessage;
  joinedSequence: number;
  sortKey: MatchSortKey;
}

/** The time of the message at offset $3, among at most $4 of each conversation's newest since $5. */
const FIND_TIME_AT_OFFSET = `SELECT monotonic_created_at AS time
  FROM unnest($1::uuid[]) AS input (id), LATERAL (
    SELECT monotonic_created_at FROM messages
    WHERE conversation_id = input.id
      AND monotonic_created_at <= coalesce($2::timestamptz, 'infinity')
      AND monotonic_created_at >= coalesce($5::timestamptz, '-infinity')
    ORDER BY monotonic_created_at DESC ${formatOpaqueLimit('$4')}
  ) newest
  ORDER BY monotonic_created_at DESC OFFSET $3 LIMIT 1`;

/** OFFSET 0 keeps the outer conditions out of the scan, so the `CandidateFilter` decides which index is read. */
const FIND_MATCHES = `WITH candidates AS (
    SELECT id, conversation_id, sequence, monotonic_created_at, search_vector FROM messages
    WHERE conversation_id = ANY ($1) AND ($2::tsquery IS NULL OR search_vector @@ $2)
      AND ($3::timestamptz IS NULL OR monotonic_created_at >= $3)
      AND ($4::timestamptz IS NULL OR monotonic_created_at < $4)
      AND ($5::timestamptz IS NULL OR (monotonic_created_at, sequence, id) < ($5, $6::integer, $7::uuid))
    OFFSET 0
  ), matches AS (
    SELECT id, joined_sequence FROM candidates JOIN memberships USING (conversation_id)
    WHERE user_id = $8 AND sequence >= joined_sequence AND ($9::tsquery IS NULL OR search_vector @@ $9)
    ORDER BY monotonic_created_at DESC, sequence DESC, id DESC LIMIT $10
  )
  SELECT ${MESSAGE_COLUMNS}, monotonic_created_at, joined_sequence
  FROM matches JOIN messages USING (id)
  ORDER BY monotonic_created_at DESC, sequence DESC, id DESC`;

const COUNT_TERMS = `WITH recent AS MATERIALIZED (
    SELECT search_vector FROM messages
    WHERE conversation_id = ANY ($1) AND monotonic_created_at BETWEEN $2 AND coalesce($3::timestamptz, 'infinity')
  )
  SELECT term, (SELECT count(*) FROM recent WHERE search_vector @@ query) AS "messageCount"
  FROM unnest($4::text[], $5::tsquery[]) AS input (term, query)`;

@Injectable()
export class SearchRepository {
  /** Returns the user's conversations, or at most `conversationId` when it is defined. */
  async findConversationIds(
    transaction: Queryable,
    userId: string,
    conversationId?: string,
  ): Promise<string[]> {
    const rows = await transaction.query<{ conversation_id: string }>(
      'SELECT conversation_id FROM memberships WHERE user_id = $1 AND ($2::uuid IS NULL OR conversation_id = $2)',
      [userId, conversationId],
    );
    return rows.map((row) => row.conversation_id);
  }

  /**
   * Returns the time from which the conversations together have more than `messageCount` messages before the
   * cursor, or null when they have no more than that.
   */
  async findRangeStart(
    transaction: Queryable,
    criteria: SearchCriteria,
    messageCount: number,
  ): Promise<Date | null> {
    const values = [criteria.conversationIds, criteria.before?.[0], messageCount];
    // A small sample of each conversation gives a lower bound, which keeps the exact pass short.
    const sampleSize = Math.ceil((2 * messageCount) / criteria.conversationIds.length);
    const bound = await transaction.queryOptional<{ time: Date }>(FIND_TIME_AT_OFFSET, [
      ...values,
      sampleSize,
      null,
    ]);
    const start = await transaction.queryOptional<{ time: Date }>(FIND_TIME_AT_OFFSET, [
      ...values,
      messageCount + 1,
      bound?.time,
    ]);
    return start?.time ?? null;
  }

  /** Counts each term's matches between `from` and the cursor. */
  countTermsSince(transaction: Queryable, criteria: SearchCriteria, from: Date): Promise<TermCount[]> {
    const { conversationIds, before, terms } = criteria;
    const queries = terms.map((term) => formatTsQuery([term]));
    return transaction.query<TermCount>(COUNT_TERMS, [conversationIds, from, before?.[0], terms, queries]);
  }

  /**
   * Until the end of `transaction`, makes the planner intersect the search index with the conversations' index
   * before it reads rows. By default it prices a row at two index entries, but a scattered row costs about
   * a hundred. The higher costs would also start parallel workers, which takes longer than it saves.
   */
  async preferIndexIntersection(transaction: Queryable): Promise<void> {
    await transaction.query(
      "SET LOCAL cpu_tuple_cost = 0.5; SET LOCAL max_parallel_workers_per_gather = 0; SET LOCAL work_mem = '32MB'",
    );
  }

  /** Returns the readable matches among the candidates, the newest first. */
  async findMatches(
    transaction: Queryable,
    criteria: SearchCriteria,
    filter: CandidateFilter,
    limit: number,
  ): Promise<StoredMatch[]> {
    const [beforeTime, beforeSequence, beforeId] = criteria.before ?? [];
    const remainingTerms = criteria.terms.filter((term) => !filter.indexTerms.includes(term));
    const rows = await transaction.query<
      MessageRow & { monotonic_created_at: Date; joined_sequence: number }
    >(FIND_MATCHES, [
      criteria.conversationIds,
      filter.indexTerms.length > 0 ? formatTsQuery(filter.indexTerms) : null,
      filter.from,
      filter.until,
      beforeTime,
      beforeSequence,
      beforeId,
      criteria.userId,
      remainingTerms.length > 0 ? formatTsQuery(remainingTerms) : null,
      limit,
    ]);
    return rows.map((row) => ({
      message: toStoredMessage(row),
      joinedSequence: row.joined_sequence,
      sortKey: [row.monotonic_created_at, row.sequence, row.id],
    }));
  }
}
