import { Logger } from '@nestjs/common';
import { text } from 'node:stream/consumers';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { JsonLogger } from '../../src/logging/json-logger.js';
import { SmtpMailer } from '../../src/mail/smtp-mailer.js';
import { SearchService } from '../../src/search/search.service.js';
import { getLinkUrl, putContent, registerFile } from '../attachments/file-transfers.js';
import { createDirectChat } from '../messaging/participants.js';
import { EventLog } from '../support/event-log.js';
import { createMemberWithPassword, PASSWORD, startSignIn, submitPassword } from '../support/sign-in.js';
import { startStubSmtpServer } from '../support/stub-servers.js';
import { useTestServer } from '../support/test-server.js';

const SECRET_TEXT = 'takeover';

const server = useTestServer();

let log: EventLog<Record<string, unknown>>;

beforeEach(() => {
  log = new EventLog();
  const write = vi.spyOn(process.stdout, 'write').mockImplementation((line) => {
    log.addItem(JSON.parse(String(line)));
    return true;
  });
  Logger.overrideLogger(new JsonLogger('log'));
  return () => {
    Logger.overrideLogger(new JsonLogger('error'));
    write.mockRestore();
  };
});

function waitForEntry(field: string, value: unknown) {
  return log.waitForItem(`log entry with ${field} ${String(value)}`, (entry) => entry[field] === value);
}

function expectLogToOmit(secrets: unknown[]) {
  const output = JSON.stringify(log.items.map((entry) => ({ ...entry, pid: null, timestamp: null })));
  expect(secrets.filter((secret) => output.includes(String(secret)))).toEqual([]);
}

describe('a request', () => {
  it('is logged with the id that its response carries', async () => {
    const { alice } = await createDirectChat(server);

    const { headers } = await alice.get(alice.conversationPath);

    expect(await waitForEntry('requestId', headers['x-request-id'])).toMatchObject({
      method: 'GET',
      route: '/conversations/:id',
      status: 200,
      clientAddress: '127.0.0.1',
      userId: alice.id,
    });
  });

  it.each(['/health', '/health/live', '/maps/tiles/11/327/791'])('to %s is not logged', async (path) => {
    await server.api.get(path);
    await server.api.get('/org');

    expect([await waitForEntry('route', '/org')]).toEqual(log.items);
  });
});

describe('the log omits', () => {
  it('the passwords, code and token of a sign-in', async () => {
    const { user } = await createMemberWithPassword(server);

    await submitPassword(server, user.email, SECRET_TEXT).expect(401);
    const challenge = await startSignIn(server, user.email);
    const { body } = await server.api.post('/auth/verify', challenge).expect(200);

    await waitForEntry('route', '/auth/verify');
    expectLogToOmit([SECRET_TEXT, PASSWORD, user.email, challenge.oneTimeCode, body.accessToken]);
  });

  it('the text of a message, an edit and a search', async () => {
    const { alice } = await createDirectChat(server);

    await alice.editMessage(await alice.sendText(SECRET_TEXT), `${SECRET_TEXT} bid`).expect(200);
    await alice.searchMessages(SECRET_TEXT);

    await waitForEntry('route', '/search/messages');
    expectLogToOmit([SECRET_TEXT, alice.accessToken]);
  });

  it('the name and the signed links of a file', async () => {
    const { alice } = await createDirectChat(server);

    const { id, uploadUrl } = await registerFile(alice, { fileName: `${SECRET_TEXT}.pdf` });
    await putContent(uploadUrl);
    const downloadUrl = await getLinkUrl(alice, id);
    const { headers } = await fetch(downloadUrl);

    await waitForEntry('requestId', headers.get('x-request-id'));
    expectLogToOmit([
      SECRET_TEXT,
      ...[uploadUrl, downloadUrl].map((url) => new URL(url).searchParams.get('token')),
    ]);
  });

  it('a body that is not JSON and a path that matches no route', async () => {
    await server.api.post('/auth/login').type('json').send(SECRET_TEXT).expect(400);
    await server.api.get(`/${SECRET_TEXT}`).expect(404);

    await waitForEntry('errorCode', 'not_found');
    expectLogToOmit([SECRET_TEXT]);
  });

  it.each([
    ['message', 'SELECT $1::uuid', '22P02'],
    ['detail', 'INSERT INTO job_leases (worker_pool_id, expires_at) VALUES ($1, NULL)', '23502'],
  ])('the value in the %s of a database error', async (_part, statement, sqlState) => {
    const member = await server.createMember();
    const error: unknown = await server.database
      .query(statement, [SECRET_TEXT])
      .catch((cause: unknown) => cause);
    vi.spyOn(server.app.get(SearchService), 'searchMessages').mockRejectedValueOnce(error);

    const { headers } = await member.get('/search/messages?query=a').expect(500);

    expect(await waitForEntry('level', 'error')).toMatchObject({
      message: expect.stringContaining(sqlState),
      requestId: headers['x-request-id'],
      stack: expect.stringContaining('database.ts'),
    });
    expectLogToOmit([SECRET_TEXT]);
  });

  it('the mail that an SMTP server quotes in its refusal', async () => {
    const smtpUrl = await startStubSmtpServer({
      authOptional: true,
      onData: (stream, _session, callback) =>
        void text(stream).then(() => callback(new Error(`Spam: ${SECRET_TEXT}`))),
    });
    const mailer = new SmtpMailer({ smtpUrl, mailFrom: 'sotto@bank.example' });
    vi.spyOn(server.mailer, 'sendMail').mockImplementationOnce((mail) => mailer.sendMail(mail));

    await submitPassword(server, (await createMemberWithPassword(server)).user.email);

    expect((await waitForEntry('context', 'Jobs')).message).toMatch(/send_mail.*DATA failed with status 450/);
    expectLogToOmit([SECRET_TEXT]);
  });

  it('the input quoted by a failed service check', async () => {
    vi.spyOn(server.mailer, 'verifyConnection').mockRejectedValueOnce(
      new Error(`bad login "${SECRET_TEXT}"`),
    );

    await (await server.createAdmin()).get('/admin/services').expect(200);

    await waitForEntry('context', 'ServiceStatusService');
    expectLogToOmit([SECRET_TEXT]);
  });

  it.each([
    new SyntaxError(`Unexpected token 't', "${SECRET_TEXT}" is not valid JSON`),
    new Error('fetch failed', { cause: new Error(`GET https://push.example/${SECRET_TEXT} failed`) }),
    `Post https://user:${SECRET_TEXT}@push.example/device/${SECRET_TEXT}: timeout`,
  ])('the input quoted in %s', (failure) => {
    new Logger().warn(failure);

    expect(log.items).toHaveLength(1);
    expectLogToOmit([SECRET_TEXT]);
  });
});
