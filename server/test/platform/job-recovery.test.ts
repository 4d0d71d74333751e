import { EventEmitter, once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { MailService } from '../../src/mail/mail.service.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

/** Starts a mail job that has been locked for two minutes and does not end during the test. */
async function startBlockedJob() {
  const mailerControl = new EventEmitter();
  const sendMail = vi.spyOn(server.mailer, 'sendMail').mockImplementationOnce(async () => {
    await once(mailerControl, 'resume');
  });
  onTestFinished(() => {
    sendMail.mockRestore();
    mailerControl.emit('resume');
  });
  const { user } = await server.createMember();
  await server.app
    .get(MailService)
    .queueMail(server.database, user, { type: 'oneTimeCode', code: '123456', validityMs: 300_000 });
  await expect.poll(() => sendMail).toHaveBeenCalledOnce();
  await server.database.query(
    "UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '2 minutes'",
  );
  return sendMail;
}

describe('a job that has been locked for two minutes', () => {
  it('is retried when its node holds no lease', async () => {
    const sendMail = await startBlockedJob();
    await server.database.query(
      "UPDATE graphile_worker._private_jobs SET locked_by = 'pool-killed' WHERE locked_by IS NOT NULL",
    );

    await server.app.get(JobQueue).leaseTask.run();

    await expect.poll(() => sendMail).toHaveBeenCalledTimes(2);
  });

  it('stays locked while its node is running', async () => {
    await startBlockedJob();

    await server.app.get(JobQueue).leaseTask.run();

    const jobs = await server.database.query(
      "SELECT attempts FROM graphile_worker.jobs WHERE task_identifier = 'send_mail' AND locked_by IS NOT NULL",
    );
    expect(jobs).toEqual([{ attempts: 1 }]);
  });
});
