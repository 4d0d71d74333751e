import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import type { StoredCall, StoredParticipant } from './stored-call.js';

type CallRow = Omit<StoredCall, 'participants'>;

const CALL_COLUMNS = `id, conversation_id AS "conversationId", meeting_id AS "meetingId", kind, title,
  initiator_id AS "initiatorId", host_id AS "hostId", room_id AS "roomId", state, end_reason AS "endReason",
  transport, revision, started_at AS "startedAt", connected_at AS "connectedAt", ended_at AS "endedAt"`;

const PARTICIPANT_COLUMNS = `id, call_id AS "callId", user_id AS "userId", inviter_id AS "inviterId", state,
  device_id AS "deviceId", socket_id AS "socketId", generation, media, expires_at AS "expiresAt",
  created_at AS "createdAt", joined_at AS "joinedAt", left_at AS "leftAt",
  host_mute_revision AS "hostMuteRevision", phone_number AS "phoneNumber"`;

/**
 * Returns the condition that a running call rings or includes the user, or belongs to one of their groups. A
 * direct call that continues with others is closed to the member who left it.
 */
function formatIsOpenToUser(userIdExpression: '$1' | 'viewer_id'): string {
  return `ended_at IS NULL AND (
  id IN (SELECT call_id FROM call_participants WHERE user_id = ${userIdExpression} AND state IN ('ringing', 'joined'))
  OR title IS NOT NULL AND conversation_id IN (SELECT conversation_id FROM memberships WHERE user_id = ${userIdExpression})
)`;
}

@Injectable()
export class CallsRepository {
  constructor(private readonly database: Database) {}

  async findCall(queryable: Queryable, callId: string): Promise<StoredCall | undefined> {
    const [call] = await this.findCalls(queryable, 'id = $1', [callId]);
    return call;
  }

  findOpenCalls(queryable: Queryable, userId: string): Promise<StoredCall[]> {
    return this.findCalls(queryable, formatIsOpenToUser('$1'), [userId]);
  }

  /** Returns for each user whether `findOpenCalls` would find a call. */
  async checkForOpenCalls(userIds: readonly string[]): Promise<boolean[]> {
    const rows = await this.database.query<{ exists: boolean }>(
      `SELECT EXISTS (SELECT FROM calls WHERE ${formatIsOpenToUser('viewer_id')})
       FROM unnest($1::uuid[]) WITH ORDINALITY AS input (viewer_id, ordinal) ORDER BY ordinal`,
      [userIds],
    );
    return rows.map((row) => row.exists);
  }

  async findMeetingCall(queryable: Queryable, meetingId: string): Promise<StoredCall | undefined> {
    const [call] = await this.findCalls(queryable, 'meeting_id = $1 AND ended_at IS NULL', [meetingId]);
    return call;
  }

  /** Takes a lock on `key` until the transaction ends. */
  async acquireLock(transaction: Queryable, key: string): Promise<void> {
    await transaction.query("SELECT pg_advisory_xact_lock(hashtext('sotto:call'), hashtext($1))", [key]);
  }

  async saveCall(transaction: Queryable, call: StoredCall, participants: StoredParticipant[]): Promise<void> {
    await transaction.query(
      `INSERT INTO calls (id, conversation_id, meeting_id, kind, title, initiator_id, host_id, room_id, state,
         end_reason, revision, started_at, connected_at, ended_at, transport)
       SELECT * FROM json_to_record($1) AS call (id uuid, "conversationId" uuid, "meetingId" uuid, kind text,
         title text, "initiatorId" uuid, "hostId" uuid, "roomId" text, state text, "endReason" text,
         revision integer, "startedAt" timestamptz, "connectedAt" timestamptz, "endedAt" timestamptz,
         transport text)
       ON CONFLICT (id) DO UPDATE SET state = excluded.state, end_reason = excluded.end_reason,
         revision = excluded.revision, connected_at = excluded.connected_at, ended_at = excluded.ended_at,
         transport = excluded.transport`,
      [JSON.stringify({ ...call, participants: undefined })],
    );
    await transaction.query(
      `INSERT INTO call_participants (id, call_id, user_id, inviter_id, state, device_id, socket_id, generation,
         media, expires_at, created_at, joined_at, left_at, host_mute_revision, phone_number, is_member)
       SELECT *, EXISTS (
         SELECT FROM calls JOIN memberships USING (conversation_id) WHERE calls.id = "callId" AND user_id = "userId"
       )
       FROM json_to_recordset($1) AS participant (id uuid, "callId" uuid, "userId" uuid,
         "inviterId" uuid, state text, "deviceId" uuid, "socketId" text, generation integer, media jsonb,
         "expiresAt" timestamptz, "createdAt" timestamptz, "joinedAt" timestamptz, "leftAt" timestamptz,
         "hostMuteRevision" integer, "phoneNumber" text)
       ON CONFLICT (id) DO UPDATE SET inviter_id = excluded.inviter_id, state = excluded.state,
         device_id = excluded.device_id, socket_id = excluded.socket_id, generation = excluded.generation,
         media = excluded.media, expires_at = excluded.expires_at, joined_at = excluded.joined_at,
         left_at = excluded.left_at, host_mute_revision = excluded.host_mute_revision`,
      [JSON.stringify(participants)],
    );
  }

  /** `queryable` must hold the call's lock or be a snapshot, so that both statements see one state. */
  private async findCalls(queryable: Queryable, condition: string, values: unknown[]): Promise<StoredCall[]> {
    const rows = await queryable.query<CallRow>(
      `SELECT ${CALL_COLUMNS} FROM calls WHERE ${condition}`,
      values,
    );
    if (rows.length === 0) {
      return [];
    }
    const participants = await queryable.query<StoredParticipant>(
      `SELECT ${PARTICIPANT_COLUMNS} FROM call_participants WHERE call_id = ANY ($1) ORDER BY call_id, id`,
      [rows.map((row) => row.id)],
    );
    return rows.map((row) => ({
      ...row,
      participants: participants.filter((participant) => participant.callId === row.id),
    }));
  }
}
