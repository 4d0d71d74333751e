import { Injectable } from '@nestjs/common';
import { Clock, MINUTE_MS, SECOND_MS } from '../../common/clock.js';
import { Database, type Queryable } from '../../database/database.js';
import type { TransferResult, TransferStatus } from './transfers.schemas.js';

/** The node of an attempt that has not renewed its lease for this long is presumed dead. */
const LEASE_MS = 30 * SECOND_MS;
/** A completed save keeps its reservation until every listing from before its file existed has timed out. */
const RESERVATION_MS = 2 * MINUTE_MS;
const IS_ACTIVE = "plugin_transfers.state IN ('running', 'cancelling')";

@Injectable()
export class TransfersRepository {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
  ) {}

  /** Returns the new attempt's id, or null when the transfer is active or has a result. */
  async claimTransfer(transaction: Queryable, userId: string, id: string): Promise<string | null> {
    const row = await transaction.queryOptional<{ attemptId: string }>(
      `INSERT INTO plugin_transfers (user_id, id, updated_at) VALUES ($1, $2, $3)
       ON CONFLICT (user_id, id) DO UPDATE
         SET attempt_id = DEFAULT, state = DEFAULT, progress = DEFAULT, error_code = NULL, updated_at = $3
         WHERE plugin_transfers.result IS NULL AND (NOT ${IS_ACTIVE} OR plugin_transfers.updated_at < $4)
       RETURNING attempt_id AS "attemptId"`,
      [userId, id, this.clock.now(), this.clock.getOffsetTime(-LEASE_MS)],
    );
    return row?.attemptId ?? null;
  }

  /** A transfer whose lease has expired is reported as failed, unless it has stored its result. */
  async findStatus(userId: string, id: string): Promise<TransferStatus | null> {
    const row = await this.database.queryOptional<TransferStatus & { isExpired: boolean }>(
      `SELECT state, progress, result, error_code AS "errorCode", ${IS_ACTIVE} AND updated_at < $3 AS "isExpired"
       FROM plugin_transfers WHERE user_id = $1 AND id = $2`,
      [userId, id, this.clock.getOffsetTime(-LEASE_MS)],
    );
    if (!row) {
      return null;
    }
    const { isExpired, ...status } = row;
    if (!isExpired) {
      return status;
    }
    return status.result
      ? { ...status, state: 'completed', progress: 1 }
      : { ...status, state: 'failed', errorCode: 'service_unavailable' };
  }

  async lockUser(transaction: Queryable, userId: string): Promise<void> {
    await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  }

  async countOtherActiveTransfers(transaction: Queryable, userId: string, id: string): Promise<number> {
    const { count } = await transaction.queryOne<{ count: number }>(
      `SELECT count(*) FROM plugin_transfers WHERE user_id = $1 AND id <> $2 AND ${IS_ACTIVE} AND updated_at >= $3`,
      [userId, id, this.clock.getOffsetTime(-LEASE_MS)],
    );
    return count;
  }

  /** Returns false when the attempt must stop: it is being cancelled, or another has replaced it. */
  async renewLease(attemptId: string, progress: number): Promise<boolean> {
    const row = await this.database.queryOptional<Pick<TransferStatus, 'state'>>(
      'UPDATE plugin_transfers SET progress = $2, updated_at = $3 WHERE attempt_id = $1 RETURNING state',
      [attemptId, progress, this.clock.now()],
    );
    return row?.state === 'running';
  }

  /** Prevents a restart of the transfer, even if its node dies before `finishAttempt`. */
  async storeResult(attemptId: string, result: TransferResult): Promise<void> {
    await this.database.query('UPDATE plugin_transfers SET result = $2 WHERE attempt_id = $1', [
      attemptId,
      result,
    ]);
  }

  async finishAttempt(
    attemptId: string,
    { state, progress, result, errorCode }: TransferStatus,
  ): Promise<void> {
    await this.database.query(
      `UPDATE plugin_transfers SET state = $2, progress = $3, result = $4, error_code = $5, updated_at = $6
       WHERE attempt_id = $1`,
      [attemptId, state, progress, result, errorCode, this.clock.now()],
    );
  }

  /** Returns false when another transfer is writing `url` or has just written it. */
  async reserveFile(attemptId: string, url: string): Promise<boolean> {
    const row = await this.database.queryOptional(
      `INSERT INTO plugin_file_reservations AS reservation (attempt_id, url_hash) VALUES ($1, sha256($2))
       ON CONFLICT (url_hash) DO UPDATE SET attempt_id = $1
         WHERE reservation.attempt_id = $1 OR NOT EXISTS (SELECT FROM plugin_transfers
           WHERE attempt_id = reservation.attempt_id AND state NOT IN ('failed', 'cancelled') AND updated_at >= $3)
       RETURNING attempt_id`,
      [attemptId, Buffer.from(url.normalize().toLowerCase()), this.clock.getOffsetTime(-RESERVATION_MS)],
    );
    return row !== null;
  }

  async requestCancellation(userId: string, id: string): Promise<void> {
    await this.database.query(
      "UPDATE plugin_transfers SET state = 'cancelling' WHERE user_id = $1 AND id = $2 AND state = 'running'",
      [userId, id],
    );
  }

  async deleteUpdatedBefore(time: Date): Promise<void> {
    await this.database.query('DELETE FROM plugin_transfers WHERE updated_at < $1', [time]);
  }
}
