import { createTransport, type Transporter } from 'nodemailer';
import { SECOND_MS } from '../common/clock.js';
import { isLoopbackHost } from '../common/network.js';
import type { Config } from '../config/config.js';
import type { Mail, Mailer } from './mailer.js';

const SMTP_TIMEOUT_MS = 20 * SECOND_MS;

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
    await this.transporter.sendMail(mail);
  }

  async verifyConnection(): Promise<void> {
    await this.transporter.verify();
  }
}
