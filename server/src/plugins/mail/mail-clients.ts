import { ImapFlow } from 'imapflow';
import { Socket } from 'node:net';
import { createTransport, type Mail, type SMTPSentMessageInfo } from 'nodemailer';
import { MINUTE_MS, SECOND_MS } from '../../common/clock.js';
import { isLoopbackHost, removeIpv6Brackets } from '../../common/network.js';
import { getSmtpTransportUrl } from '../../mail/smtp-mailer.js';
import type { ProviderConnection } from '../provider-connection.js';

const IMAP_PORT = 143;
const IMAPS_PORT = 993;
const TIMEOUTS = {
  connectionTimeout: 10 * SECOND_MS,
  greetingTimeout: 10 * SECOND_MS,
  socketTimeout: MINUTE_MS,
};

/** The client is not connected yet. It closes with the connection's signal. */
export function createImapClient({ address, credentials, signal }: ProviderConnection): ImapFlow {
  signal.throwIfAborted();
  const { protocol, hostname, port } = new URL(address.url);
  const secure = protocol === 'imaps:';
  const client = new ImapFlow({
    ...TIMEOUTS,
    host: removeIpv6Brackets(hostname),
    port: Number(port) || (secure ? IMAPS_PORT : IMAP_PORT),
    secure,
    // By default ImapFlow logs in without TLS when the server does not offer STARTTLS.
    doSTARTTLS: !secure && !isLoopbackHost(hostname),
    auth: credentials ? { user: credentials.username, pass: credentials.password } : undefined,
    logger: false,
    disableAutoIdle: true,
  });
  // Closing rejects the pending command, which reports the failure.
  client.on('error', () => client.close());
  signal.addEventListener('abort', () => client.close());
  return client;
}

/** The transport serves one call. After the connection's signal aborts, it can send nothing more. */
export function createSmtpTransport({
  address,
  credentials,
  signal,
}: ProviderConnection): Mail<SMTPSentMessageInfo> {
  signal.throwIfAborted();
  const socket = new Socket();
  // A half-close still lets the server confirm a mail whose last byte has been sent.
  signal.addEventListener('abort', () => socket.end());
  return createTransport({
    ...TIMEOUTS,
    socket,
    url: getSmtpTransportUrl(address.smtpUrl ?? ''),
    auth: credentials ? { user: credentials.username, pass: credentials.password } : undefined,
  });
}
