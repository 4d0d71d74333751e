import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';

/** The statements that prepare a restored database for its first start. */
@Injectable()
export class RecoveryRepository {
  constructor(private readonly database: Database) {}

  /**
   * A dump is one snapshot, so it holds everything that was committed before this time. An operator's audit
   * events, which have neither actor nor address, are ignored, because a command may have run after pg_restore.
   */
  async getLastActivityTime(): Promise<Date> {
    const { time } = await this.database.queryOne<{ time: Date }>(
      `SELECT greatest(
         created_at,
         (SELECT max(last_message_at) FROM conversations),
         (SELECT max(created_at) FROM audit_entries WHERE actor_id IS NOT NULL OR ip_address IS NOT NULL),
         (SELECT max((SELECT max(recorded_at) FROM archive_entries WHERE folder_id = archive_folders.id))
          FROM archive_folders)
       ) AS time FROM organisations`,
    );
    return time;
  }

  /** The rows stay, so that a deactivated account's token still gets `account_deactivated`. */
  async expireDevices(transaction: Queryable, lastSeenAt: Date): Promise<void> {
    await transaction.query(
      'UPDATE devices SET last_seen_at = least(last_seen_at, $1), push_endpoint = NULL',
      [lastSeenAt],
    );
  }

  async deleteCodesAndLinks(transaction: Queryable): Promise<void> {
    await transaction.query('DELETE FROM sign_in_challenges');
    await transaction.query('DELETE FROM password_tokens');
  }

  /** The first node to start then ends the calls, as it does after a crash. */
  async expireLeases(transaction: Queryable, expiresAt: Date): Promise<void> {
    await transaction.query('DELETE FROM presence_leases');
    await transaction.query(
      "UPDATE call_participants SET expires_at = least(expires_at, $1) WHERE state IN ('ringing', 'joined')",
      [expiresAt],
    );
  }

  /** `complete_jobs` skips a job that a worker had locked at the time of the backup, so all are unlocked first. */
  async deleteJobs(transaction: Queryable, taskNames: string[]): Promise<void> {
    await transaction.query(
      'SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs',
    );
    await transaction.query(
      `SELECT FROM graphile_worker.complete_jobs(
         ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier = ANY ($1)))`,
      [taskNames],
    );
  }
}
