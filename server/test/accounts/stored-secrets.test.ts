import { Logger } from '@nestjs/common';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { createMemberWithPassword, PASSWORD, startSignIn, submitPassword } from '../support/sign-in.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

// Every mail is recorded and then rejected, so its job stays in the queue.
beforeEach(() => {
  const recordMail = server.mailer.sendMail.bind(server.mailer);
  vi.spyOn(Logger.prototype, 'error').mockReturnValue();
  vi.spyOn(server.mailer, 'sendMail').mockImplementation(async (mail) => {
    await recordMail(mail);
    throw new Error('SMTP server is unavailable');
  });
});

afterEach(() => vi.restoreAllMocks());

async function expectNotStored(secret: string) {
  const tables = await server.database.query<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  // A six-digit code can occur by chance inside a hash or as a timestamp's microseconds.
  const pattern = new RegExp(`(?<![\\da-f.])${secret}(?![\\da-f])|${Buffer.from(secret).toString('hex')}`);
  for (const { name } of tables) {
    const rows = await server.database.query(`SELECT stored::text FROM ${name} AS stored`);
    expect(JSON.stringify(rows), name).not.toMatch(pattern);
  }
}

/** Waits for the failed attempts to be recorded, then retries the jobs with a working mailer. */
async function retryFailedJobs() {
  await expect
    .poll(() => server.database.query('SELECT id FROM graphile_worker.jobs WHERE locked_at IS NOT NULL'))
    .toEqual([]);
  vi.restoreAllMocks();
  await server.database.query(
    'SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  await server.app.get(JobQueue).runDueJobs();
  await expect.poll(() => server.database.query('SELECT id FROM graphile_worker.jobs')).toEqual([]);
}

describe('the database, job queue included', () => {
  it('holds no one-time code', async () => {
    const { user } = await createMemberWithPassword(server);

    await expectNotStored((await startSignIn(server, user.email)).oneTimeCode);
  });

  it('holds no link token', async () => {
    const admin = await server.createAdmin();
    await admin.post(`/admin/users/${admin.id}/password-reset`);

    await expectNotStored(await server.mailer.waitForLinkToken(admin.user.email));
  });

  it('holds no access token', async () => {
    await expectNotStored((await server.createMember()).accessToken);
  });

  it('holds no password that was typed as the username', async () => {
    await submitPassword(server, PASSWORD);

    await expectNotStored(PASSWORD);
  });

  it('holds passwords as argon2id hashes', async () => {
    const member = await createMemberWithPassword(server);
    const request = { currentPassword: PASSWORD, newPassword: 'a new long password' };

    await member.post('/auth/change-password', request).expect(204);

    const row = await server.database.queryOne('SELECT password_hash FROM users WHERE id = $1', [member.id]);

    expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe('a mail that could not be sent', () => {
  it('is sent again', async () => {
    const { user } = await createMemberWithPassword(server);
    const { oneTimeCode } = await startSignIn(server, user.email);

    await retryFailedJobs();

    expect(await server.mailer.waitForCode(user.email)).toBe(oneTimeCode);
  });

  it('is discarded once its code has expired', async () => {
    const { user } = await createMemberWithPassword(server);
    await startSignIn(server, user.email);
    server.clock.advanceMinutes(5);

    await retryFailedJobs();

    expect(server.mailer.getMails(user.email)).toHaveLength(1);
  });
});
