import { simpleParser, type ParsedMail } from 'mailparser';
import { EventLog } from './event-log.js';
import { startStubSmtpServer } from './stub-servers.js';

/** Runs an SMTP server that records each mail, until the calling test ends. */
export async function startSmtpServer() {
  const mails = new EventLog<ParsedMail>();
  const url = await startStubSmtpServer({
    authOptional: true,
    onData: (stream, _session, callback) => {
      simpleParser(stream).then((mail) => {
        mails.addItem(mail);
        callback();
      }, callback);
    },
  });
  return { url, waitForMail: () => mails.waitForItem('SMTP mail', () => true) };
}
