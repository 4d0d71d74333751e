import { vi } from 'vitest';
import { JobQueue } from '../../src/jobs/job-queue.js';
import type { TestServer } from './test-server.js';

export function findJobs(server: TestServer, taskName: string) {
  return server.database.query<{ id: number; runAt: Date }>(
    'SELECT id, run_at AS "runAt" FROM graphile_worker.jobs WHERE task_identifier = $1',
    [taskName],
  );
}

/** Runs every job of `taskName` without waiting for its time, and the jobs that those add. */
export async function completeJobs(server: TestServer, taskName: string) {
  await vi.waitUntil(
    async () => {
      const ids = (await findJobs(server, taskName)).map(({ id }) => id);
      if (ids.length === 0) {
        return true;
      }
      await server.database.query('SELECT graphile_worker.reschedule_jobs($1, run_at => now())', [ids]);
      await server.app.get(JobQueue).runDueJobs();
      return false;
    },
    { interval: 5, timeout: 15_000 },
  );
}
