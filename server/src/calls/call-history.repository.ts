import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { HistoryEntry, ParticipantState } from './calls.schemas.js';
import type { StoredCall } from './stored-call.js';

export type HistorySortKey = [startedAt: string, callId: string];

/** A call with one user's part in it. */
export interface HistoryRow
  extends
    Pick<HistoryEntry, 'id' | 'conversationId' | 'meetingId' | 'kind' | 'title' | 'initiatorId' | 'peerId'>,
    Pick<StoredCall, 'state' | 'endReason' | 'startedAt' | 'endedAt'> {
  phoneNumbers: HistoryEntry['phoneNumbers'];
  participantState: ParticipantState;
  /** When the user was first in the connected call; null if never. */
  connectedAt: Date | null;
  leftAt: Date | null;
}

@Injectable()
export class CallHistoryRepository {
  constructor(private readonly database: Database) {}

  /** Returns the calls that the user is no longer rung for or in, the newest first. */
  findRows(userId: string, before: HistorySortKey | null, limit: number): Promise<HistoryRow[]> {
    return this.database.query<HistoryRow>(
      `SELECT calls.id, memberships.conversation_id AS "conversationId", meeting_id AS "meetingId", kind,
         calls.title, initiator_id AS "initiatorId", calls.state, end_reason AS "endReason",
         participant.created_at AS "startedAt", ended_at AS "endedAt", participant.state AS "participantState",
         participant.left_at AS "leftAt",
         CASE WHEN participant.joined_at IS NOT NULL AND connected_at IS NOT NULL
           THEN greatest(participant.joined_at, connected_at) END AS "connectedAt",
         COALESCE(participant.inviter_id, (array_remove(direct_member_ids, $1))[1]) AS "peerId",
         ARRAY(
           SELECT phone_number FROM call_participants phone
           WHERE phone.call_id = calls.id AND phone.user_id IS NULL ORDER BY phone.id
         ) AS "phoneNumbers"
       FROM call_participants participant
       JOIN calls ON calls.id = participant.call_id
       LEFT JOIN memberships ON memberships.conversation_id = calls.conversation_id AND memberships.user_id = $1
       LEFT JOIN conversations ON conversations.id = memberships.conversation_id
       WHERE participant.user_id = $1 AND participant.state NOT IN ('ringing', 'joined')
         AND ($2::timestamptz IS NULL OR (participant.created_at, participant.call_id) < ($2, $3::uuid))
       ORDER BY participant.created_at DESC, participant.call_id DESC
       LIMIT $4`,
      [userId, before?.[0], before?.[1], limit],
    );
  }

  async countUnseenMissedCalls(userId: string): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      'SELECT count(*) FROM call_participants WHERE user_id = $1 AND is_missed AND NOT is_seen',
      [userId],
    );
    return count;
  }

  async markMissedCallsSeen(userId: string): Promise<void> {
    await this.database.query(
      'UPDATE call_participants SET is_seen = true WHERE user_id = $1 AND is_missed AND NOT is_seen',
      [userId],
    );
  }
}
