import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import type { StoredParticipant } from './stored-call.js';

type ActiveParticipation = Pick<StoredParticipant, 'callId' | 'state'> & { userId: string };
type OverdueParticipant = Pick<StoredParticipant, 'id' | 'callId'> & { hasLostMembership: boolean };

interface ParticipantConnection {
  generation: number;
  socketId: string;
}

/** Queries on the ringing and joined participants that need no call lock. */
@Injectable()
export class CallParticipantsRepository {
  constructor(private readonly database: Database) {}

  findActiveParticipations(queryable: Queryable, userIds: string[]): Promise<ActiveParticipation[]> {
    return queryable.query<ActiveParticipation>(
      `SELECT call_id AS "callId", user_id AS "userId", state FROM call_participants
       WHERE user_id = ANY ($1) AND state IN ('ringing', 'joined')`,
      [userIds],
    );
  }

  /** Returns the participants whose deadline has passed or whose device, account or membership is gone. */
  findOverdueParticipants(queryable: Queryable, now: Date, callId?: string): Promise<OverdueParticipant[]> {
    return queryable.query<OverdueParticipant>(
      `SELECT id, call_id AS "callId", has_lost_membership AS "hasLostMembership"
       FROM call_participants, LATERAL (
         SELECT is_member AND NOT EXISTS (
           SELECT FROM calls JOIN memberships USING (conversation_id)
           WHERE calls.id = call_id AND memberships.user_id = call_participants.user_id
         ) AS has_lost_membership
       ) membership
       WHERE state IN ('ringing', 'joined') AND ($2::uuid IS NULL OR call_id = $2) AND (
         expires_at <= $1
         OR has_lost_membership
         OR state = 'joined' AND user_id IS NOT NULL AND device_id IS NULL
         OR EXISTS (SELECT FROM users WHERE users.id = user_id AND NOT is_active_member)
       )`,
      [now, callId],
    );
  }

  findConnections(callId: string): Promise<ParticipantConnection[]> {
    return this.database.query<ParticipantConnection>(
      `SELECT generation, socket_id AS "socketId" FROM call_participants
       WHERE call_id = $1 AND socket_id IS NOT NULL`,
      [callId],
    );
  }

  /** Returns the call's revision, or null when no participant of the call is connected through `socketId`. */
  async renewLease(callId: string, socketId: string, expiresAt: Date): Promise<number | null> {
    const row = await this.database.queryOptional<{ revision: number }>(
      `UPDATE call_participants SET expires_at = $3 WHERE call_id = $1 AND socket_id = $2
       RETURNING (SELECT revision FROM calls WHERE calls.id = call_id)`,
      [callId, socketId, expiresAt],
    );
    return row?.revision ?? null;
  }
}
