import { randomBytes } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runCommandProcess } from '../support/command-process.js';
import { PASSWORD, startSignIn } from '../support/sign-in.js';
import { startSmtpServer } from '../support/smtp-server.js';
import { extractLinkToken } from '../support/test-mailer.js';
import { TestServer, useTestServer } from '../support/test-server.js';

const COMMAND_TIMEOUT_MS = 90_000;
const BOOTSTRAP_ARGUMENTS = [
  '--org-name',
  'Meyer & Co',
  '--admin-email',
  'Ada@Bank.example',
  '--admin-name',
  'Ada',
];

const server = useTestServer();

async function runOperatorCommand(name: string, commandArguments: string[], { testDatabase } = server) {
  const smtpServer = await startSmtpServer();
  const settings = { DATABASE_URL: testDatabase.url, SMTP_URL: smtpServer.url };
  const { stdout } = await runCommandProcess(name, commandArguments, settings);
  return { stdout, smtpServer };
}

describe('bootstrap', { timeout: COMMAND_TIMEOUT_MS }, () => {
  it('prints and mails a link with which the first admin signs in', async () => {
    const newServer = new TestServer();
    await newServer.testDatabase.create();
    onTestFinished(() => newServer.destroy());

    const { stdout, smtpServer } = await runOperatorCommand('bootstrap', BOOTSTRAP_ARGUMENTS, newServer);

    const token = extractLinkToken(stdout);
    expect((await smtpServer.waitForMail()).text).toContain(`/app/set-password#token=${token}`);
    await newServer.start();
    await newServer.api.post('/auth/set-password', { token, password: PASSWORD }).expect(200);
    const { body } = await newServer.api.post(
      '/auth/verify',
      await startSignIn(newServer, 'ada@bank.example'),
    );
    expect(body.user.roles).toEqual(['member', 'admin']);
  });

  it('refuses a second organisation', async () => {
    await expect(runOperatorCommand('bootstrap', BOOTSTRAP_ARGUMENTS)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('already has an organisation'),
    });
  });

  it('names a missing option', async () => {
    await expect(runOperatorCommand('bootstrap', BOOTSTRAP_ARGUMENTS.slice(2))).rejects.toMatchObject({
      stderr: expect.stringContaining('--org-name: is required'),
    });
  });
});

describe('reset-password', { timeout: COMMAND_TIMEOUT_MS }, () => {
  it('prints a working link', async () => {
    const { email } = (await server.createAdmin()).user;

    const { stdout } = await runOperatorCommand('reset-password', ['--email', email]);

    await server.api
      .post('/auth/set-password', { token: extractLinkToken(stdout), password: PASSWORD })
      .expect(200, { email });
  });

  it('names an unknown address', async () => {
    await expect(
      runOperatorCommand('reset-password', ['--email', 'unknown@bank.example']),
    ).rejects.toMatchObject({
      stderr: expect.stringContaining('No active account has the e-mail address unknown@bank.example.'),
    });
  });
});

describe('rotate-master-key', { timeout: COMMAND_TIMEOUT_MS }, () => {
  it('refuses a key as an argument, without repeating it', async () => {
    const key = randomBytes(32).toString('base64');

    const result = runOperatorCommand('rotate-master-key', [key]);

    await expect(result).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('takes no arguments'),
    });
    await expect(result).rejects.toMatchObject({ stderr: expect.not.stringContaining(key) });
  });

  it('refuses a NEW_MASTER_KEY of the wrong length', async () => {
    const settings = {
      DATABASE_URL: server.testDatabase.url,
      NEW_MASTER_KEY: randomBytes(32).toString('hex'),
    };

    await expect(runCommandProcess('rotate-master-key', [], settings)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('NEW_MASTER_KEY must be 32 bytes in base64'),
    });
  });
});
