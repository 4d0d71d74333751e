import { describe, expect, it } from 'vitest';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { createMemberWithPassword, startSignIn } from '../support/sign-in.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

/** Adds rows to every table that has a clean-up task. */
async function createRows() {
  const admin = await createMemberWithPassword(server, { roles: ['admin'] });
  await startSignIn(server, admin.user.email);
  await admin.post(`/admin/users/${admin.id}/password-reset`).expect(204);
}

async function runTask(taskName: string) {
  await server.app.get(JobQueue).addJob(server.database, taskName, {}, 0);
  await expect.poll(() => server.database.query('SELECT id FROM graphile_worker.jobs')).toEqual([]);
}

describe.each([
  ['delete_expired_challenges', 'sign_in_challenges'],
  ['delete_expired_devices', 'devices'],
  ['delete_expired_password_tokens', 'password_tokens'],
  ['delete_expired_throttle_counters', 'throttle_counters'],
])('%s', (taskName, tableName) => {
  it('deletes expired rows', async () => {
    await createRows();
    server.clock.advanceDays(366);

    await runTask(taskName);

    expect(await server.database.query(`SELECT * FROM ${tableName}`)).toEqual([]);
  });

  it('keeps current rows', async () => {
    await createRows();

    await runTask(taskName);

    expect(await server.database.query(`SELECT * FROM ${tableName}`)).not.toEqual([]);
  });
});
