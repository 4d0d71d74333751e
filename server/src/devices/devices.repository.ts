import { Injectable } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { Database, type Queryable } from '../database/database.js';
import type { Device } from './devices.schemas.js';

export type NewDevice = Pick<Device, 'userId' | 'platform' | 'name'>;

/** A signed-in device with the account state that decides whether its token is still valid. */
export interface Session extends Caller {
  tokenHash: Buffer;
  isUserActive: boolean;
  lastSeenAt: Date;
}

/** The time between a backup and its restore. */
export interface LostPeriod {
  from: Date;
  until: Date;
}

interface DeviceRow extends Omit<Device, 'lastSeen' | 'createdAt'> {
  lastSeen: Date;
  createdAt: Date;
}

const SELECT_SESSIONS = `
  SELECT devices.id AS "deviceId", users.id AS "userId", users.org_id AS "orgId", users.roles,
    users.active AS "isUserActive", devices.token_hash AS "tokenHash", devices.last_seen_at AS "lastSeenAt"
  FROM devices JOIN users ON users.id = devices.user_id`;

@Injectable()
export class DevicesRepository {
  constructor(private readonly database: Database) {}

  findSessionsByTokenHashes(tokenHashes: readonly Buffer[]): Promise<Session[]> {
    return this.database.query(`${SELECT_SESSIONS} WHERE devices.token_hash = ANY ($1)`, [tokenHashes]);
  }

  findSessionsByDeviceIds(deviceIds: string[]): Promise<Session[]> {
    return this.database.query(`${SELECT_SESSIONS} WHERE devices.id = ANY ($1)`, [deviceIds]);
  }

  findLostPeriods(): Promise<LostPeriod[]> {
    return this.database.query('SELECT lost_from AS "from", lost_until AS until FROM restores');
  }

  /** Skips locked rows, which another statement is updating or deleting, so batches cannot deadlock. */
  async updateLastSeen(deviceIds: string[], lastSeenAt: Date): Promise<void> {
    await this.database.query(
      `UPDATE devices SET last_seen_at = $2
       WHERE id IN (SELECT id FROM devices WHERE id = ANY ($1) FOR NO KEY UPDATE SKIP LOCKED)`,
      [deviceIds, lastSeenAt],
    );
  }

  async findDevicesSeenAfter(caller: Caller, cutoff: Date): Promise<Device[]> {
    const rows = await this.database.query<DeviceRow>(
      `SELECT id, user_id AS "userId", platform, name, last_seen_at AS "lastSeen", created_at AS "createdAt",
         push_endpoint AS "pushEndpoint", id = $2 AS "isCurrent"
       FROM devices WHERE user_id = $1 AND last_seen_at > $3
       ORDER BY "isCurrent" DESC, last_seen_at DESC, id`,
      [caller.userId, caller.deviceId, cutoff],
    );
    return rows.map((row) => ({
      ...row,
      lastSeen: row.lastSeen.toISOString(),
      createdAt: row.createdAt.toISOString(),
    }));
  }

  /** Returns the new device's id. */
  async insertDevice(
    transaction: Queryable,
    device: NewDevice,
    tokenHash: Buffer,
    now: Date,
  ): Promise<string> {
    const { id } = await transaction.queryOne<{ id: string }>(
      `INSERT INTO devices (user_id, platform, name, token_hash, last_seen_at, created_at)
       VALUES ($1, $2, $3, $4, $5, $5) RETURNING id`,
      [device.userId, device.platform, device.name, tokenHash, now],
    );
    return id;
  }

  async findDeviceIds(transaction: Queryable, userId: string): Promise<string[]> {
    const rows = await transaction.query<{ id: string }>('SELECT id FROM devices WHERE user_id = $1', [
      userId,
    ]);
    return rows.map((row) => row.id);
  }

  /** Returns false when the user has no such device. */
  async deleteDevice(userId: string, deviceId: string): Promise<boolean> {
    const row = await this.database.queryOptional(
      'DELETE FROM devices WHERE user_id = $1 AND id = $2 RETURNING id',
      [userId, deviceId],
    );
    return row !== null;
  }

  /** Returns the ids of the deleted devices. */
  async deleteUserDevices(
    transaction: Queryable,
    userId: string,
    exceptDeviceId?: string,
  ): Promise<string[]> {
    const rows = await transaction.query<{ id: string }>(
      'DELETE FROM devices WHERE user_id = $1 AND id IS DISTINCT FROM $2 RETURNING id',
      [userId, exceptDeviceId],
    );
    return rows.map((row) => row.id);
  }

  async deleteDevicesSeenBefore(cutoff: Date): Promise<void> {
    await this.database.query('DELETE FROM devices WHERE last_seen_at < $1', [cutoff]);
  }
}
