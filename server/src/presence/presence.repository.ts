import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { USER_PRESENCE } from '../users/user-row.js';
import type { PresenceEntry, SetPresencePayload } from './presence.schemas.js';

export interface Lease extends SetPresencePayload {
  socketId: string;
  userId: string;
  deviceId: string;
}

@Injectable()
export class PresenceRepository {
  constructor(private readonly database: Database) {}

  findPresences(userIds: string[]): Promise<PresenceEntry[]> {
    return this.database.query(
      `SELECT id AS "userId", ${USER_PRESENCE} AS presence FROM users WHERE id = ANY ($1)`,
      [userIds],
    );
  }

  async writeLeases(heldLeases: Lease[], releasedSocketIds: string[], expiresAt: Date): Promise<void> {
    await this.database.query(
      `WITH released AS (DELETE FROM presence_leases WHERE socket_id = ANY ($5))
       INSERT INTO presence_leases (socket_id, user_id, presence, device_id, expires_at)
       SELECT *, $4::timestamptz FROM unnest($1::text[], $2::uuid[], $3::text[], $6::uuid[])
       ON CONFLICT (socket_id) DO UPDATE SET presence = excluded.presence, expires_at = excluded.expires_at`,
      [
        heldLeases.map((lease) => lease.socketId),
        heldLeases.map((lease) => lease.userId),
        heldLeases.map((lease) => lease.presence),
        expiresAt,
        releasedSocketIds,
        heldLeases.map((lease) => lease.deviceId),
      ],
    );
  }

  /** Skips locked rows, which their node is renewing. */
  async deleteExpiredLeases(now: Date): Promise<void> {
    await this.database.query(
      `DELETE FROM presence_leases WHERE socket_id IN (
         SELECT socket_id FROM presence_leases WHERE expires_at <= $1 FOR UPDATE SKIP LOCKED)`,
      [now],
    );
  }
}
