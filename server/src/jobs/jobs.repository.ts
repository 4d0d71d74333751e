import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';

/** Outlasts two missed renewals. Leases use PostgreSQL's clock, as graphile-worker's locks do. */
const LEASE_DURATION = '90 seconds';

interface NewJob {
  taskName: string;
  payload: object;
  priority: number;
  runAt?: Date;
}

@Injectable()
export class JobsRepository {
  constructor(private readonly database: Database) {}

  async insertJob(transaction: Queryable, { taskName, payload, priority, runAt }: NewJob): Promise<void> {
    await transaction.query('SELECT graphile_worker.add_job($1, $2::json, priority => $3, run_at => $4)', [
      taskName,
      JSON.stringify(payload),
      priority,
      runAt,
    ]);
  }

  async renewLease(workerPoolId: string): Promise<void> {
    await this.database.query(
      `INSERT INTO job_leases (worker_pool_id, expires_at) VALUES ($1, now() + $2::interval)
       ON CONFLICT (worker_pool_id) DO UPDATE SET expires_at = excluded.expires_at`,
      [workerPoolId, LEASE_DURATION],
    );
  }

  /** Skips recent locks, whose pool may not have written its first lease yet. */
  async unlockOrphanedJobs(): Promise<void> {
    await this.database.query('DELETE FROM job_leases WHERE expires_at <= now()');
    await this.database.query(
      `SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs
       WHERE locked_at <= now() - $1::interval AND locked_by NOT IN (SELECT worker_pool_id FROM job_leases)`,
      [LEASE_DURATION],
    );
  }
}
