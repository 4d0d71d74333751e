import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { MINUTE_MS } from '../common/clock.js';
import { Database, type Queryable } from '../database/database.js';
import { getEndTime } from './meeting-rules.js';
import type { Meeting, MeetingFields } from './meetings.schemas.js';

type MeetingSortKey = [startAt: string, id: string];

interface MeetingRow extends Omit<Meeting, 'startAt' | 'durationMin' | 'cancelledAt'> {
  startAt: Date;
  endAt: Date;
  cancelledAt: Date | null;
}

const HAS_RUNNING_CALL = 'EXISTS (SELECT FROM calls WHERE meeting_id = meetings.id AND ended_at IS NULL)';
const MEETING_COLUMNS = `id, org_id AS "orgId", title, start_at AS "startAt", end_at AS "endAt",
  time_zone AS "timeZone", code, host_id AS "hostId", invitee_ids AS "inviteeIds", revision,
  cancelled_at AS "cancelledAt", ${HAS_RUNNING_CALL} AS "hasRunningCall"`;

function toMeeting({ startAt, endAt, cancelledAt, ...row }: MeetingRow): Meeting {
  return {
    ...row,
    startAt: startAt.toISOString(),
    durationMin: (endAt.getTime() - startAt.getTime()) / MINUTE_MS,
    cancelledAt: cancelledAt?.toISOString() ?? null,
  };
}

function getFieldValues(fields: MeetingFields): unknown[] {
  return [fields.title, new Date(fields.startAt), getEndTime(fields), fields.timeZone, fields.inviteeIds];
}

@Injectable()
export class MeetingsRepository {
  constructor(private readonly database: Database) {}

  async findById(id: string): Promise<Meeting | null> {
    const row = await this.database.queryOptional<MeetingRow>(
      `SELECT ${MEETING_COLUMNS} FROM meetings WHERE id = $1`,
      [id],
    );
    return row && toMeeting(row);
  }

  /** Returns null for a meeting from which `userId` was removed. */
  async findByCode(code: string, userId: string | null): Promise<Meeting | null> {
    const row = await this.database.queryOptional<MeetingRow>(
      `SELECT ${MEETING_COLUMNS} FROM meetings WHERE code = $1 AND ($2::uuid IS NULL OR $2 <> ALL (removed_user_ids))`,
      [code, userId],
    );
    return row && toMeeting(row);
  }

  /** Includes a meeting that has overrun while its call is running. */
  async findUpcoming(
    userId: string,
    now: Date,
    after: MeetingSortKey | null,
    limit: number,
  ): Promise<Meeting[]> {
    const rows = await this.database.query<MeetingRow>(
      `SELECT ${MEETING_COLUMNS} FROM meetings
       WHERE (invitee_ids || host_id) @> ARRAY[$1::uuid] AND cancelled_at IS NULL
         AND (end_at > $2 OR ${HAS_RUNNING_CALL})
         AND ($3::timestamptz IS NULL OR (start_at, id) > ($3, $4::uuid))
       ORDER BY start_at, id
       LIMIT $5`,
      [userId, now, after?.[0], after?.[1], limit],
    );
    return rows.map(toMeeting);
  }

  async lockMeeting(transaction: Queryable, id: string): Promise<Meeting | null> {
    const row = await transaction.queryOptional<MeetingRow>(
      `SELECT ${MEETING_COLUMNS} FROM meetings WHERE id = $1 FOR NO KEY UPDATE`,
      [id],
    );
    return row && toMeeting(row);
  }

  /** Returns null when `code` is taken. */
  async insertMeeting(
    transaction: Queryable,
    host: Pick<Caller, 'userId' | 'orgId'>,
    fields: MeetingFields,
    code: string,
  ): Promise<Meeting | null> {
    const row = await transaction.queryOptional<MeetingRow>(
      `INSERT INTO meetings (title, start_at, end_at, time_zone, invitee_ids, org_id, host_id, code)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
       ON CONFLICT (code) DO NOTHING RETURNING ${MEETING_COLUMNS}`,
      [...getFieldValues(fields), host.orgId, host.userId, code],
    );
    return row && toMeeting(row);
  }

  /** A new start makes the reminder due again. */
  async updateMeeting(transaction: Queryable, id: string, fields: MeetingFields): Promise<Meeting> {
    const row = await transaction.queryOne<MeetingRow>(
      `UPDATE meetings SET (title, start_at, end_at, time_zone, invitee_ids) = ($1, $2, $3, $4, $5),
         removed_user_ids = ARRAY(SELECT unnest(removed_user_ids || invitee_ids) EXCEPT SELECT unnest($5::uuid[])),
         revision = revision + 1, reminded_at = CASE WHEN start_at = $2 THEN reminded_at END
       WHERE id = $6 RETURNING ${MEETING_COLUMNS}`,
      [...getFieldValues(fields), id],
    );
    return toMeeting(row);
  }

  async markCancelled(transaction: Queryable, id: string, now: Date): Promise<Meeting> {
    const row = await transaction.queryOne<MeetingRow>(
      `UPDATE meetings SET cancelled_at = $2, revision = revision + 1 WHERE id = $1 RETURNING ${MEETING_COLUMNS}`,
      [id, now],
    );
    return toMeeting(row);
  }

  /** Returns null when the reminder was already sent, or the meeting was cancelled, moved from `startAt` or has ended. */
  async markReminded(
    transaction: Queryable,
    id: string,
    startAt: string,
    now: Date,
  ): Promise<Meeting | null> {
    const row = await transaction.queryOptional<MeetingRow>(
      `UPDATE meetings SET reminded_at = $3
       WHERE id = $1 AND start_at = $2 AND end_at > $3 AND reminded_at IS NULL AND cancelled_at IS NULL
       RETURNING ${MEETING_COLUMNS}`,
      [id, startAt, now],
    );
    return row && toMeeting(row);
  }
}
