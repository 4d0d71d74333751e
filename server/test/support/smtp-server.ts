import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { EventLog } from './event-log.js';
import { findFreePort } from './free-port.js';

/** Runs an SMTP server on loopback until the calling test ends. */
export async function startSmtpServer() {
  const mails = new EventLog<ParsedMail>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    onData: (stream, _session, callback) => {
      simpleParser(stream).then((mail) => {
        mails.addItem(mail);
        callback();
      }, callback);
    },
  });
  const port = await findFreePort();
  await once(server.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  return { url: `smtp://127.0.0.1:${port}`, waitForMail: () => mails.waitForItem('SMTP mail', () => true) };
}
