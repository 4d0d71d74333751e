import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

interface JobBacklog {
  task: string;
  dueCount: number;
  failedCount: number;
  delaySeconds: number;
}

@Injectable()
export class MetricsRepository {
  constructor(private readonly database: Database) {}

  /** Uses PostgreSQL's clock, as graphile-worker does. */
  findJobBacklogs(): Promise<JobBacklog[]> {
    return this.database.query(
      `SELECT task_identifier AS task,
         count(*) FILTER (WHERE is_due) AS "dueCount",
         count(*) FILTER (WHERE last_error IS NOT NULL AND attempts < max_attempts) AS "failedCount",
         coalesce(extract(epoch FROM now() - min(run_at) FILTER (WHERE is_due)), 0)::float AS "delaySeconds"
       FROM graphile_worker.jobs,
         LATERAL (SELECT run_at <= now() AND locked_at IS NULL AND attempts < max_attempts AS is_due) AS state
       GROUP BY task_identifier`,
    );
  }

  async countInvalidFolders(): Promise<number> {
    const { folderCount } = await this.database.queryOne<{ folderCount: number }>(
      `SELECT count(*) AS "folderCount" FROM archive_folders WHERE last_check @> '{"isValid": false}'`,
    );
    return folderCount;
  }
}
