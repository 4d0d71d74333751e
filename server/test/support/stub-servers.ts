import { createServer, type RequestListener } from 'node:http';
import type { Server } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../dev/sample-plugins/local-server.js';

/** Runs `server` on loopback until the calling test ends, and returns its host and port. */
export async function listenDuringTest(server: Server) {
  const { host, stop } = await listenOnLoopback(server, 0);
  onTestFinished(stop);
  return host;
}

/** Returns the server's URL. */
export async function startHttpServer(listener: RequestListener) {
  return `http://${await listenDuringTest(createServer(listener))}`;
}

/** Returns the server's URL. By default it accepts all credentials and mails. */
export async function startStubSmtpServer(options: SMTPServerOptions) {
  const { server } = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    ...options,
  });
  return `smtp://${await listenDuringTest(server)}`;
}
