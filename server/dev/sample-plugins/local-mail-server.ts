import createImapServer from 'hoodiecrow-imap';
import { simpleParser, type ParsedMail } from 'mailparser';
import type { MailComposerOptions } from 'nodemailer';
import MailComposer from 'nodemailer/lib/mail-composer';
import { SMTPServer } from 'smtp-server';
import type { Credentials } from '../../src/plugins/plugins.schemas.js';
import { listenOnLoopback, type LocalServer } from './local-server.js';

export interface LocalMail extends MailComposerOptions {
  date?: Date;
  mailbox?: string;
  isUnread?: boolean;
}

/** In PEM format. */
interface Certificate {
  cert: string;
  key: string;
}

interface MailServerOptions {
  imapPort?: number;
  smtpPort?: number;
  /** With it, both servers accept a login only after STARTTLS. */
  certificate?: Certificate;
}

interface SubmissionServer {
  url: string;
  receivedMails: ParsedMail[];
  stop: () => Promise<void>;
}

export interface LocalMailServer extends LocalServer, Pick<SubmissionServer, 'receivedMails'> {
  addMail(mail: LocalMail): Promise<void>;
}

export function composeMail(mail: LocalMail): Promise<Buffer> {
  return new MailComposer({ ...mail, newline: 'windows' }).compile().build();
}

/** An SMTP server that keeps each mail and delivers none. It refuses recipients under `.invalid`. */
export async function startSubmissionServer(
  credentials: Credentials,
  port = 0,
  certificate?: Certificate,
): Promise<SubmissionServer> {
  const receivedMails: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    ...certificate,
    disabledCommands: certificate ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) => {
      const isValid = username === credentials.username && password === credentials.password;
      callback(isValid ? null : new Error('invalid credentials'), { user: username });
    },
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.endsWith('.invalid') ? new Error('unknown recipient') : null),
    onData: (stream, _session, callback) => {
      simpleParser(stream).then((mail) => {
        receivedMails.push(mail);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  const { host, stop } = await listenOnLoopback(smtpServer.server, port);
  return { url: `smtp://${host}`, receivedMails, stop };
}

/** A change to the returned `credentials.password` takes effect at once. */
export async function startMailServer(
  initialCredentials: Credentials,
  { imapPort = 0, smtpPort = 0, certificate }: MailServerOptions = {},
): Promise<LocalMailServer> {
  const credentials = { ...initialCredentials };
  const folders = { Sent: { 'special-use': '\\Sent' }, Archive: { 'special-use': '\\Archive' } };
  const imapServer = createImapServer({
    plugins: ['NAMESPACE', 'SPECIAL-USE', 'UIDPLUS', ...(certificate ? ['STARTTLS', 'LOGINDISABLED'] : [])],
    credentials: certificate,
    users: { [credentials.username]: credentials },
    storage: { INBOX: {}, '': { separator: '/', folders } },
  });
  // Every open connection adds a listener.
  imapServer.setMaxListeners(0);
  const imap = await listenOnLoopback(imapServer.server, imapPort);
  const smtp = await startSubmissionServer(credentials, smtpPort, certificate);
  return {
    provider: 'mail',
    address: { url: `imap://${imap.host}`, smtpUrl: smtp.url },
    credentials,
    receivedMails: smtp.receivedMails,
    addMail: async (mail) => {
      const { mailbox = 'INBOX', isUnread = false, date = new Date() } = mail;
      imapServer.appendMessage(
        mailbox,
        isUnread ? [] : ['\\Seen'],
        date,
        (await composeMail(mail)).toString(),
      );
    },
    stop: async () => {
      await Promise.all([imap.stop(), smtp.stop()]);
    },
  };
}
