import { createTransport, type NodemailerError, type Transporter } from 'nodemailer';
import { SECOND_MS } from '../common/clock.js';
import { isLoopbackHost } from '../common/network.js';
import type { Config } from '../config/config.js';
import { UnknownRecipientError, type Mail, type Mailer } from './mailer.js';

const SMTP_TIMEOUT_MS = 20 * SECOND_MS;
/** The enhanced status codes of an unknown mailbox. Other 5xx replies can stem from the configuration. */
const UNKNOWN_RECIPIENT_PATTERN = /^5\d\d[ -]5\.1\.(1|10) /;

/** Returns `smtpUrl` with options that require TLS for every host except loopback. */
export function getSmtpTransportUrl(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (isLoopbackHost(url.hostname)) {
    // A local relay usually offers STARTTLS with a certificate that does not name localhost.
    url.searchParams.set('ignoreTLS', 'true');
  } else {
    url.searchParams.delete('ignoreTLS');
    url.searchParams.delete('opportunisticTLS');
    url.searchParams.set('requireTLS', 'true');
  }
  return url.href;
}

function isUnknownRecipientReply({ command, response = '' }: NodemailerError): boolean {
  return command === 'RCPT TO' && UNKNOWN_RECIPIENT_PATTERN.test(response);
}

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor({ smtpUrl, mailFrom }: Pick<Config, 'smtpUrl' | 'mailFrom'>) {
    this.transporter = createTransport(
      {
        url: getSmtpTransportUrl(smtpUrl),
        connectionTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
    );
  }

  async sendMail(mail: Mail): Promise<void> {
    await this.transporter.sendMail(mail).catch((error: unknown) => {
      throw error instanceof Error && isUnknownRecipientReply(error)
        ? new UnknownRecipientError('SMTP server does not know the recipient', { cause: error })
        : error;
    });
  }

  async verifyConnection(): Promise<void> {
    await this.transporter.verify();
  }
}
