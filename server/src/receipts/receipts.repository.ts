import { Injectable } from '@nestjs/common';
import { MEMBER_COLUMNS, type Member } from '../conversation-store/member.js';
import { Database } from '../database/database.js';
import type { ReceiptPayload } from './receipts.schemas.js';

export interface ReceiptRequest extends ReceiptPayload {
  userId: string;
  state: 'delivered' | 'read';
}

/** A member as they were before the update, and the read watermark after it. */
interface AdvancedMember extends Member {
  newReadSequence: number;
  newReadMessageId: string | null;
}

const FIND_SEQUENCES = {
  name: 'find_receipt_sequences',
  // LIMIT keeps the lookup by id; while the table is small, a plan could read a whole conversation instead.
  text: `SELECT (
      SELECT sequence FROM (SELECT conversation_id, sequence FROM messages WHERE id = message_id LIMIT 1) message
      WHERE conversation_id = input.conversation_id AND sequence >= (
        SELECT joined_sequence FROM memberships WHERE conversation_id = input.conversation_id AND user_id = input.user_id)
    )
    FROM unnest($1::uuid[], $2::uuid[], $3::uuid[]) WITH ORDINALITY
      AS input (conversation_id, user_id, message_id, ordinal)
    ORDER BY ordinal`,
};

const ADVANCE_WATERMARKS = {
  name: 'advance_watermarks',
  // `previous` locks in key order, so batches on two nodes cannot deadlock.
  text: `WITH highest AS (
      SELECT conversation_id, user_id, max(sequence) AS delivered_sequence,
        max(sequence) FILTER (WHERE state = 'read') AS read_sequence,
        (array_agg(message_id ORDER BY sequence DESC) FILTER (WHERE state = 'read'))[1] AS read_message_id
      FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::integer[], $5::text[])
        AS input (conversation_id, user_id, message_id, sequence, state)
      GROUP BY conversation_id, user_id
    ), previous AS (
      SELECT ${MEMBER_COLUMNS}, delivered_sequence, read_sequence, read_message_id
      FROM highest JOIN conversation_members USING (conversation_id, user_id)
      WHERE is_active AND (delivered_sequence > last_delivered_sequence OR read_sequence > last_read_sequence)
      ORDER BY conversation_id, user_id FOR NO KEY UPDATE OF conversation_members
    )
    UPDATE memberships
    SET last_delivered_sequence = greatest(last_delivered_sequence, delivered_sequence),
      last_read_sequence = greatest(last_read_sequence, read_sequence),
      last_read_message_id =
        CASE WHEN read_sequence > last_read_sequence THEN read_message_id ELSE last_read_message_id END
    FROM previous WHERE conversation_id = "conversationId" AND user_id = "userId"
    RETURNING previous.*, last_read_sequence AS "newReadSequence", last_read_message_id AS "newReadMessageId"`,
};

@Injectable()
export class ReceiptsRepository {
  constructor(private readonly database: Database) {}

  /** Returns the sequence of each request's message; null unless its user can read it in that conversation. */
  async findSequences(requests: ReceiptRequest[]): Promise<(number | null)[]> {
    const rows = await this.database.query<{ sequence: number | null }>(FIND_SEQUENCES, [
      requests.map((request) => request.conversationId),
      requests.map((request) => request.userId),
      requests.map((request) => request.messageId),
    ]);
    return rows.map((row) => row.sequence);
  }

  /** Raises watermarks and never lowers one. A read is also a delivery. Returns the members that advanced. */
  advanceWatermarks(receipts: (ReceiptRequest & { sequence: number })[]): Promise<AdvancedMember[]> {
    return this.database.query<AdvancedMember>(ADVANCE_WATERMARKS, [
      receipts.map((receipt) => receipt.conversationId),
      receipts.map((receipt) => receipt.userId),
      receipts.map((receipt) => receipt.messageId),
      receipts.map((receipt) => receipt.sequence),
      receipts.map((receipt) => receipt.state),
    ]);
  }
}
