import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';
import { generateCertificate } from '../support/certificate.js';
import { useTemporaryDirectory } from '../support/temporary-directory.js';
import { useTestServer, type TestServer } from '../support/test-server.js';

const PUBLIC_URL = 'https://chat.bank.example';
const ALLOWED_ORIGIN = 'https://intranet.bank.example';
const PROXY_HEADERS = { 'X-Forwarded-For': '203.0.113.7', 'X-Request-Id': 'proxy-request-1' };

const directory = useTemporaryDirectory();
const server = useTestServer({
  publicUrl: PUBLIC_URL,
  allowedOrigins: [ALLOWED_ORIGIN],
  tlsProxyAddresses: ['::1', 'fd00::/8', '127.0.0.0/8'],
});

async function canOpenWebSocket({ url }: TestServer, options: ClientOptions = {}) {
  const socket = new WebSocket(`${url}/socket.io/?EIO=4&transport=websocket`, options);
  const isOpen = await once(socket, 'open').then(
    () => true,
    () => false,
  );
  socket.terminate();
  return isOpen;
}

describe('with a certificate', () => {
  it('serves requests and sockets over TLS only', async () => {
    const tls = { certificateFile: join(directory, 'certificate.pem'), keyFile: join(directory, 'key.pem') };
    const { cert: ca, key } = await generateCertificate();
    await Promise.all([writeFile(tls.certificateFile, ca), writeFile(tls.keyFile, key)]);

    const node = await server.startNode({ tls, tlsProxyAddresses: [] });

    await node.api.get('/org').ca(ca).expect(200);
    expect(await canOpenWebSocket(node, { ca })).toBe(true);
    await expect(fetch(node.url.replace('https:', 'http:'))).rejects.toThrow();
  });
});

describe('behind a proxy', () => {
  it('sends HSTS for a year', async () => {
    await server.api.get('/org').expect('Strict-Transport-Security', /^max-age=31536000/);
  });

  it('keeps the proxy’s request id', async () => {
    await server.api.get('/org').set(PROXY_HEADERS).expect('X-Request-Id', 'proxy-request-1');
  });

  it('answers another peer’s probes and nothing else', async () => {
    const node = await server.startNode({ tlsProxyAddresses: ['192.0.2.1'] });

    const { headers } = await node.api.get('/org').set(PROXY_HEADERS).expect(403);

    expect(headers['x-request-id']).not.toBe('proxy-request-1');
    expect(await canOpenWebSocket(node)).toBe(false);
    await node.api.get('/health').expect(200);
  });
});

describe('a WebSocket', () => {
  it.each([undefined, PUBLIC_URL, `${PUBLIC_URL}:443`, ALLOWED_ORIGIN])(
    'opens from the origin %s',
    async (origin) => {
      expect(await canOpenWebSocket(server, { origin })).toBe(true);
    },
  );

  it('opens from the origin that it connects to, as a phone’s does', async () => {
    expect(await canOpenWebSocket(server, { origin: server.url })).toBe(true);
  });

  it.each(['https://other.example', `${PUBLIC_URL}.other.example`, 'http://chat.bank.example', 'null'])(
    'is refused from the origin %s',
    async (origin) => {
      expect(await canOpenWebSocket(server, { origin })).toBe(false);
    },
  );
});
