import type { ImapFlow } from 'imapflow';
import { Readable } from 'node:stream';
import type { ProviderConnection } from '../provider-connection.js';
import { hasErrorCode } from '../provider-errors.js';
import { createImapClient, createSmtpTransport } from './mail-clients.js';
import { throwSmtpError, toImapError } from './mail-errors.js';
import { toMailbox } from './mail-structure.js';
import { MailboxReader } from './mailbox-reader.js';
import type { Mailbox } from './mailbox.schemas.js';

interface Envelope {
  from: string;
  to: string[];
}

/** One member's IMAP and SMTP account, for one operation. Every failure is an `ApiError`. */
export class MailProvider {
  constructor(private readonly connection: ProviderConnection) {}

  /** Without credentials, reaching the IMAP login counts as success. */
  async checkConnection(): Promise<void> {
    try {
      await this.runImapOperation((client) => client.logout());
    } catch (error) {
      if (this.connection.credentials || !hasErrorCode(error, 'plugin_credentials_rejected')) {
        throw error;
      }
    }
    await createSmtpTransport(this.connection).verify().catch(throwSmtpError);
  }

  async listMailboxes(): Promise<Mailbox[]> {
    const mailboxes = await this.runImapOperation((client) => client.list());
    return mailboxes.filter(({ flags }) => !flags.has('\\Noselect')).map(toMailbox);
  }

  /** Opens the mailbox read-only, so that no mail is marked as read. */
  readMailbox<Result>(path: string, callback: (reader: MailboxReader) => Promise<Result>): Promise<Result> {
    return this.runImapOperation(async (client) => {
      const { uidValidity } = await client.mailboxOpen(path, { readOnly: true });
      return callback(new MailboxReader(client, path, String(uidValidity)));
    });
  }

  /** Returns the recipients that the server refused. Rejects when it refuses all, or when `content` fails. */
  async sendMail({ from, to }: Envelope, content: AsyncIterable<Buffer>): Promise<string[]> {
    const raw = Readable.from(content, { objectMode: false });
    const { rejected } = await createSmtpTransport(this.connection)
      .sendMail({ envelope: { from, to }, raw })
      .catch(throwSmtpError);
    return rejected;
  }

  /** Does nothing for an account without a mailbox for sent mail. */
  storeSentMail(source: Buffer): Promise<void> {
    return this.runImapOperation(async (client) => {
      const mailbox = (await client.list()).map(toMailbox).find(({ role }) => role === 'sent');
      if (mailbox) {
        await client.append(mailbox.path, source, ['\\Seen']);
      }
    });
  }

  private async runImapOperation<Result>(callback: (client: ImapFlow) => Promise<Result>): Promise<Result> {
    const client = createImapClient(this.connection);
    try {
      await client.connect();
      return await callback(client);
    } catch (error) {
      throw toImapError(error);
    }
  }
}
