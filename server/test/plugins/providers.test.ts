import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startS3Server, startWebDavServer } from '../../dev/sample-plugins/local-drives.js';
import { startMailServer } from '../../dev/sample-plugins/local-mail-server.js';
import { LOOPBACK_HOST } from '../../dev/sample-plugins/local-server.js';
import {
  driveProviderIdSchema,
  type PluginAddress,
  type ProviderId,
} from '../../src/plugins/plugins.schemas.js';
import { findFreePort } from '../support/free-port.js';
import { startHttpServer } from '../support/stub-servers.js';
import { useTemporaryDirectory } from '../support/temporary-directory.js';
import { useTestServer } from '../support/test-server.js';
import { defineDriveTests } from './drive-contract.js';
import { defineMailTests } from './mail-contract.js';
import { CREDENTIALS } from './plugin-actions.js';
import { createMultistatus } from './webdav-responses.js';

const server = useTestServer();
const directory = useTemporaryDirectory();
const webDavServer = await startWebDavServer(join(directory, 'webdav'), CREDENTIALS);
const s3Server = await startS3Server(join(directory, 's3'));
// hoodiecrow-imap accepts only ASCII passwords.
const mailServer = await startMailServer({ ...CREDENTIALS, password: 'mail password' });
afterAll(() => Promise.all([webDavServer.stop(), s3Server.stop(), mailServer.stop()]));

describe('a WebDAV drive', () => defineDriveTests(server, webDavServer));

describe('an S3 drive', () => defineDriveTests(server, s3Server));

describe('a mailbox', () => defineMailTests(server, mailServer));

describe('a connection', () => {
  async function testConnection(provider: ProviderId, address: PluginAddress) {
    const admin = await server.createAdmin();
    return admin.post(`/admin/plugins/${provider}/connection-test`, { address });
  }

  it.each(driveProviderIdSchema.options)('of %s follows no redirect to another origin', async (provider) => {
    const handleRequest = vi.fn();
    const location = await startHttpServer(handleRequest);
    const url = await startHttpServer((_request, response) => response.writeHead(307, { location }).end());

    const { body } = await testConnection(provider, { url: `${url}/files` });

    expect(body.code).toBe('plugin_redirected');
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('follows a redirect within the origin', async () => {
    const url = await startHttpServer((request, response) =>
      request.url === '/dav/'
        ? response.end(createMultistatus(0))
        : response.writeHead(301, { location: '/dav/' }).end(),
    );

    expect((await testConnection('drive_a', { url })).status).toBe(204);
  });

  it.each(driveProviderIdSchema.options)(
    'of %s reports a server that uses another protocol',
    async (provider) => {
      const url = await startHttpServer((_request, response) =>
        response.end('<html><body>Welcome</body></html>'),
      );

      expect((await testConnection(provider, { url: `${url}/files` })).body.code).toBe('plugin_bad_response');
    },
  );

  it.each(driveProviderIdSchema.options)('of %s reports a server that resets it', async (provider) => {
    const url = await startHttpServer((request) => request.socket.destroy());

    expect((await testConnection(provider, { url: `${url}/files` })).body.code).toBe('plugin_unreachable');
  });

  it.each(driveProviderIdSchema.options)('of %s is closed at the timeout', async (provider) => {
    const timeout = new AbortController();
    vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);
    const handleClose = vi.fn();
    const url = await startHttpServer((_request, response) => {
      response.on('close', handleClose);
      timeout.abort();
    });

    expect((await testConnection(provider, { url: `${url}/files` })).body.code).toBe('plugin_timeout');
    await expect.poll(() => handleClose).toHaveBeenCalled();
  });

  it.each([
    ['drive_a', 'https'],
    ['drive_b', 'https'],
    ['mail', 'imaps'],
  ] as const)('of %s rejects an untrusted certificate', async (provider, scheme) => {
    // smtp-server brings a self-signed certificate, and the handshake precedes any protocol.
    const tlsServer = new SMTPServer({ secure: true }).on('error', vi.fn());
    // Not `listenDuringTest`: destroying the TCP socket of an unfinished TLS handshake can crash Node.
    await once(tlsServer.listen(0, LOOPBACK_HOST), 'listening');
    onTestFinished(() => new Promise<void>((resolve) => tlsServer.close(resolve)));
    const host = `${LOOPBACK_HOST}:${(tlsServer.server.address() as AddressInfo).port}`;

    const { body } = await testConnection(provider, {
      url: `${scheme}://${host}/files`,
      smtpUrl: `smtps://${host}`,
    });

    expect(body.code).toBe('plugin_tls_failed');
  });

  it('names the SMTP address when only that server is down', async () => {
    const { body } = await testConnection('mail', {
      ...mailServer.address,
      smtpUrl: `127.0.0.1:${await findFreePort()}`,
    });

    expect(body).toMatchObject({ code: 'plugin_unreachable', field: 'address.smtpUrl' });
  });
});
