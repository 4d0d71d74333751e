import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { PassThrough, Readable } from 'node:stream';
import tls from 'node:tls';
import { afterAll, afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startMailServer } from '../../dev/sample-plugins/local-mail-server.js';
import * as network from '../../src/common/network.js';
import { ApiError } from '../../src/errors/api-error.js';
import { SmtpMailer } from '../../src/mail/smtp-mailer.js';
import { throwSmtpError } from '../../src/plugins/mail/mail-errors.js';
import { MailProvider } from '../../src/plugins/mail/mail-provider.js';
import type { PluginAddress } from '../../src/plugins/plugins.schemas.js';
import { generateCertificate } from '../support/certificate.js';
import { listenDuringTest, startStubSmtpServer } from '../support/stub-servers.js';

const CREDENTIALS = { username: 'alice', password: 'secret' };
const ENVELOPE = { from: 'alice@bank.example', to: ['jk@counsel.example'] };

const { cert, key } = await generateCertificate();
const plaintextServer = await startMailServer(CREDENTIALS);
const startTlsServer = await startMailServer(CREDENTIALS, { certificate: { cert, key } });
afterEach(() => void vi.restoreAllMocks());
afterAll(() => Promise.all([plaintextServer.stop(), startTlsServer.stop()]));

function createProvider(address: Partial<PluginAddress> = {}) {
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  return new MailProvider({
    address: { ...plaintextServer.address, ...address },
    credentials: CREDENTIALS,
    signal: controller.signal,
  });
}

function sendMail(address: Partial<PluginAddress>) {
  return createProvider(address).sendMail(
    ENVELOPE,
    Readable.from([Buffer.from('Subject: Atlas\r\n\r\nText')]),
  );
}

describe('a mail server on another host', () => {
  beforeEach(() => {
    vi.spyOn(network, 'isLoopbackHost').mockReturnValue(false);
  });

  /** Stands in for NODE_EXTRA_CA_CERTS, which Node reads only at its start. */
  function trustCertificate() {
    const { createSecureContext } = tls;
    vi.spyOn(tls, 'createSecureContext').mockImplementation((options) =>
      createSecureContext({ ...options, ca: cert }),
    );
  }

  it('lists its mailboxes after STARTTLS', async () => {
    trustCertificate();

    const mailboxes = await createProvider(startTlsServer.address).listMailboxes();

    expect(mailboxes[0]).toMatchObject({ path: 'INBOX' });
  });

  it("receives a member's mail after STARTTLS", async () => {
    trustCertificate();

    await sendMail(startTlsServer.address);

    expect(startTlsServer.receivedMails.at(-1)?.subject).toBe('Atlas');
  });

  it("receives the server's own mail after STARTTLS", async () => {
    trustCertificate();
    const smtpUrl = Object.assign(new URL(String(startTlsServer.address.smtpUrl)), CREDENTIALS).href;
    const mailer = new SmtpMailer({ smtpUrl, mailFrom: 'sotto@bank.example' });

    await mailer.sendMail({ to: 'ada@bank.example', subject: 'Invitation', text: 'Text', html: 'Text' });

    expect(startTlsServer.receivedMails.at(-1)?.subject).toBe('Invitation');
  });

  describe.each([
    ['has an untrusted certificate', startTlsServer],
    ['does not offer STARTTLS', plaintextServer],
  ])('that %s', (_description, { address }) => {
    it('is refused for IMAP', async () => {
      await expect(createProvider(address).listMailboxes()).rejects.toMatchObject({
        code: 'plugin_tls_failed',
      });
    });

    it('is refused for SMTP', async () => {
      await expect(sendMail(address)).rejects.toMatchObject({ code: 'plugin_tls_failed' });
    });
  });
});

describe('an IMAP server', () => {
  it.each([
    ['AUTHENTICATIONFAILED', 'plugin_credentials_rejected'],
    ['UNAVAILABLE', 'plugin_unreachable'],
    ['LIMIT', 'plugin_unreachable'],
    ['INUSE', 'plugin_unreachable'],
    ['SERVERBUG', 'plugin_unreachable'],
  ])('that refuses a login with [%s] is reported as %s', async (responseCode, expectedCode) => {
    const host = await listenDuringTest(
      createServer((socket) => {
        socket.write('* OK [CAPABILITY IMAP4rev1] Ready\r\n');
        createInterface(socket)
          .on('error', vi.fn())
          .on('line', (line) => {
            const [tag, command] = line.split(' ');
            socket.write(
              command === 'LOGIN' ? `${tag} NO [${responseCode}] Refused\r\n` : `${tag} OK Done\r\n`,
            );
          });
      }),
    );

    await expect(createProvider({ url: `imap://${host}` }).listMailboxes()).rejects.toMatchObject({
      code: expectedCode,
    });
  });
});

describe('an SMTP server', () => {
  it.each([
    ['onAuth', 454, 'plugin_unreachable'],
    ['onAuth', 535, 'plugin_credentials_rejected'],
    ['onRcptTo', 451, 'plugin_unreachable'],
  ])('whose %s replies with %i is reported as %s', async (handlerName, responseCode, expectedCode) => {
    const smtpUrl = await startStubSmtpServer({
      [handlerName]: (_argument: unknown, _session: unknown, callback: (error: Error) => void) =>
        callback(Object.assign(new Error('Refused'), { responseCode })),
    });

    await expect(sendMail({ smtpUrl })).rejects.toMatchObject({ code: expectedCode });
  });

  it('receives no mail whose content stream fails', async () => {
    const content = new PassThrough();
    const sending = createProvider().sendMail(ENVELOPE, content);
    content.write('Subject: Atlas\r\n\r\n'.padEnd(1_000_000, 'Text\r\n'));
    await once(content, 'drain');

    content.destroy();

    await expect(sending).rejects.toThrow(ApiError);
    expect(plaintextServer.receivedMails).toEqual([]);
  });

  it('whose name does not resolve is reported as unreachable', () => {
    const error = Object.assign(new Error('getaddrinfo ENOTFOUND mail.bank.example'), { code: 'EDNS' });

    expect(() => throwSmtpError(error)).toThrow(expect.objectContaining({ code: 'plugin_unreachable' }));
  });
});
