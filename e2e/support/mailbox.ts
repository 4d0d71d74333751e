import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { expect } from '@playwright/test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An in-process SMTP server that keeps the mails it receives. */
export class Mailbox {
  private readonly unreadMails = new Set<{ recipient: string; text: string }>();
  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ text = '' }) => {
        envelope.rcptTo.forEach(({ address }) => this.unreadMails.add({ recipient: address, text }));
        callback();
      }, callback);
    },
  });

  /** Resolves with the value for SMTP_URL. */
  async listen() {
    const server = this.smtpServer.listen(0, '127.0.0.1');
    await once(server, 'listening');
    return `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
  }

  close() {
    return new Promise<void>((resolve) => this.smtpServer.close(resolve));
  }

  readOneTimeCode(recipient: string) {
    return this.readMatch(recipient, /^\d{6}$/m);
  }

  readPasswordLink(recipient: string) {
    return this.readMatch(recipient, /http\S+#token=\S+/);
  }

  /** Waits for an unread mail to `recipient` that matches `pattern`, marks it read and returns the match. */
  private async readMatch(recipient: string, pattern: RegExp) {
    let match = '';
    await expect(() => {
      const mail = [...this.unreadMails].find(
        (unread) => unread.recipient === recipient && pattern.test(unread.text),
      );
      if (!mail) throw new Error(`No unread mail to ${recipient} matches ${pattern}`);
      this.unreadMails.delete(mail);
      match = pattern.exec(mail.text)![0];
    }).toPass({ intervals: [20], timeout: 15_000 });
    return match;
  }
}
