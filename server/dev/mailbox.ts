import { Router } from 'express';
import { isLoopbackHost } from '../src/common/network.js';
import type { Mail, Mailer } from '../src/mail/mailer.js';
import { renderMailboxPage, type ReceivedMail } from './mailbox-page.js';

export const MAILBOX_PATH = '/dev/mailbox';

const MAX_MAIL_COUNT = 100;

/** A mailer that prints each mail and lists it on a page instead of sending it. */
export class Mailbox implements Mailer {
  private mails: ReceivedMail[] = [];

  sendMail(mail: Mail): Promise<void> {
    this.mails = [{ ...mail, receivedAt: new Date() }, ...this.mails].slice(0, MAX_MAIL_COUNT);
    console.log(`\nMail to ${mail.to}: ${mail.subject}\n\n${mail.text}`);
    return Promise.resolve();
  }

  /** The mailbox is in this process, so it always accepts mail. */
  verifyConnection(): Promise<void> {
    return Promise.resolve();
  }

  /** Serves the mails, newest first, as a page or as JSON. Other computers get 404. */
  createRouter(): Router {
    return Router().get(MAILBOX_PATH, (request, response, next) => {
      // Checking the Host header keeps out a web page whose own name resolves to loopback.
      if (!isLoopbackHost(request.socket.remoteAddress ?? '') || !isLoopbackHost(request.hostname)) {
        next();
        return;
      }
      response.format({
        html: () => response.send(renderMailboxPage(this.mails)),
        json: () => response.json(this.mails),
      });
    });
  }
}
