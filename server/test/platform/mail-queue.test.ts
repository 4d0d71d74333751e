import { expect, it, onTestFinished, vi } from 'vitest';
import { MailService, SEND_MAIL_TASK } from '../../src/mail/mail.service.js';
import { SmtpMailer } from '../../src/mail/smtp-mailer.js';
import { completeJobs } from '../support/jobs.js';
import { startStubSmtpServer } from '../support/stub-servers.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

/** Queues a mail whose first RCPT command is refused, and returns the mail of each attempt. */
async function sendRefusedMail(responseCode: number, replyText: string) {
  const errors = [Object.assign(new Error(replyText), { responseCode })];
  const smtpUrl = await startStubSmtpServer({
    authOptional: true,
    onRcptTo: (_address, _session, callback) => callback(errors.shift()),
  });
  const mailer = new SmtpMailer({ smtpUrl, mailFrom: 'sotto@bank.example' });
  const sendMail = vi.spyOn(server.mailer, 'sendMail').mockImplementation((mail) => mailer.sendMail(mail));
  onTestFinished(() => sendMail.mockRestore());
  const { user } = await server.createMember();

  await server.app
    .get(MailService)
    .queueMail(server.database, user, { type: 'emailChanged', newEmail: user.email });
  await completeJobs(server, SEND_MAIL_TASK);
  return sendMail.mock.calls.map(([mail]) => mail);
}

it('repeats the Message-ID of a mail in its retry', async () => {
  const [firstMail, secondMail] = await sendRefusedMail(451, '4.3.0 Try again');

  expect(firstMail?.messageId).toMatch(/^<.+@.+>$/);
  expect(secondMail?.messageId).toBe(firstMail?.messageId);
});

it.each(['5.1.1 User unknown', '5.1.10 Recipient not found'])(
  'discards a mail after 550 %s',
  async (replyText) => {
    expect(await sendRefusedMail(550, replyText)).toHaveLength(1);
  },
);

it('retries a mail after a refusal that the operator can correct', async () => {
  expect(await sendRefusedMail(554, '5.7.1 Relay access denied')).toHaveLength(2);
});
