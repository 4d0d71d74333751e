import type { Mail, Mailer } from '../../src/mail/mailer.js';
import { EventLog } from './event-log.js';

function extractMatch(text: string, pattern: RegExp) {
  const match = pattern.exec(text)?.[1];
  if (match === undefined) {
    throw new Error(`no match for ${String(pattern)} in: ${text}`);
  }
  return match;
}

export function extractLinkToken(text: string) {
  return extractMatch(text, /#token=(\S+)/);
}

export class TestMailer implements Mailer {
  private readonly log = new EventLog<Mail>();

  sendMail(mail: Mail) {
    this.log.addItem(mail);
    return Promise.resolve();
  }

  verifyConnection() {
    return Promise.resolve();
  }

  getMails(email: string) {
    return this.log.items.filter((mail) => mail.to === email);
  }

  waitForMail(email: string) {
    return this.log.waitForItem(`mail to ${email}`, (mail) => mail.to === email);
  }

  async waitForCode(email: string) {
    return extractMatch((await this.waitForMail(email)).text, /^(\d{6})$/m);
  }

  async waitForLinkToken(email: string) {
    return extractLinkToken((await this.waitForMail(email)).text);
  }
}
