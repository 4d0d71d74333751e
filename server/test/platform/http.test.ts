import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { assert, beforeEach, describe, expect, it, vi } from 'vitest';
import { MAX_BODY_SIZE_BYTES } from '../../src/http/configure-http.js';
import {
  MAX_REQUESTS_PER_WINDOW,
  MAX_SIGN_IN_REQUESTS_PER_WINDOW,
  RATE_WINDOW_MS,
  RateLimiter,
} from '../../src/throttle/rate-limiter.js';
import { useTemporaryDirectory } from '../support/temporary-directory.js';
import { useTestServer } from '../support/test-server.js';

const INDEX_HTML = '<!doctype html><title>Sotto</title>';
const ALLOWED_ORIGIN = 'https://intranet.bank.example';

const webDirectory = useTemporaryDirectory();
await mkdir(join(webDirectory, '_expo/static'), { recursive: true });
await writeFile(join(webDirectory, 'index.html'), INDEX_HTML);
await writeFile(join(webDirectory, '_expo/static/index-1a2b.js'), 'start();'.repeat(1000));

const server = useTestServer({
  webDirectory,
  allowedOrigins: [ALLOWED_ORIGIN],
  tlsProxyAddresses: ['127.0.0.1'],
});

/** Sends the first and the last of `requestCount` requests, and only counts the others in their rate limiter. */
async function consumeRequests(requestCount: number, sendRequest: () => Promise<unknown>) {
  const consumeOperation = vi.spyOn(RateLimiter.prototype, 'consumeOperation');
  await sendRequest();
  const [rateLimiter] = consumeOperation.mock.contexts;
  const [clientKey] = consumeOperation.mock.lastCall ?? [];
  consumeOperation.mockRestore();
  assert(rateLimiter instanceof RateLimiter && clientKey, 'the request passed no rate limiter');
  for (let index = 0; index < requestCount - 2; index += 1) {
    rateLimiter.consumeOperation(clientKey);
  }
  await sendRequest();
}

describe('errors', () => {
  it('answers an unknown route with not_found', async () => {
    expect((await server.api.get('/unknown').expect(404)).body.code).toBe('not_found');
  });

  it.each(['{"username":', '\0', '[]', 'null', ''])(
    'answers the body %j with validation_failed',
    async (body) => {
      const response = await server.api.post('/auth/login').type('json').send(body).expect(400);

      expect(response.body.code).toBe('validation_failed');
    },
  );

  it('answers a malformed path with validation_failed', async () => {
    expect((await server.api.delete('/auth/devices/%E0%A4%A')).body.code).toBe('validation_failed');
  });

  it('answers an oversized body with payload_too_large', async () => {
    const response = await server.api
      .post('/auth/login', { username: 'a'.repeat(MAX_BODY_SIZE_BYTES) })
      .expect(413);

    expect(response.body.code).toBe('payload_too_large');
  });
});

describe('limits', () => {
  it('apply the body size to the decompressed body', async () => {
    const response = await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: gzipSync(JSON.stringify({ username: 'a'.repeat(MAX_BODY_SIZE_BYTES) })),
    });

    expect(response.status).toBe(413);
  });

  it('close a socket that sends more than 256 KiB in a packet', async () => {
    const socket = await (await server.createMember()).connect();

    socket.client.emit('message:send', { body: 'a'.repeat(256 * 1024) });

    expect(await socket.waitForDisconnect()).toBe('transport close');
  });

  it.each([
    [200, 200],
    [201, 400],
  ])('answer a page size of %i with status %i', async (limit, expectedStatus) => {
    await (await server.createMember()).get('/users').query({ limit }).expect(expectedStatus);
  });

  it('refuse only the user who exceeds the request rate, until the window ends', async () => {
    const [member, otherMember] = await Promise.all([server.createMember(), server.createMember()]);
    await consumeRequests(MAX_REQUESTS_PER_WINDOW, () => member.get('/auth/me').expect(200));

    await member.get('/auth/me').expect(429).expect('Retry-After', /^\d+$/);
    await otherMember.get('/auth/me').expect(200);
    server.clock.advance(RATE_WINDOW_MS);
    await member.get('/auth/me').expect(200);
  });
});

describe('an address that has reached the sign-in request rate', () => {
  const OFFICE_ADDRESS = '192.0.2.1';

  function postEmptyBody(ipAddress: string, path = '/auth/login') {
    return server.api.post(path, {}).set('X-Forwarded-For', ipAddress);
  }

  beforeEach(async () => {
    server.clock.advance(RATE_WINDOW_MS);
    await consumeRequests(MAX_SIGN_IN_REQUESTS_PER_WINDOW, () => postEmptyBody(OFFICE_ADDRESS).expect(400));
  });

  it.each(['/auth/login', '/AUTH/login', '/auth/verify', '/auth/set-password'])(
    'is refused at %s',
    async (path) => {
      await postEmptyBody(OFFICE_ADDRESS, path).expect(429).expect('Retry-After', /^\d+$/);
    },
  );

  it('does not affect another address', async () => {
    await postEmptyBody('192.0.2.2').expect(400);
  });

  it('does not affect the members who are signed in from it', async () => {
    await (await server.createMember()).get('/auth/me').set('X-Forwarded-For', OFFICE_ADDRESS).expect(200);
  });
});

describe('headers', () => {
  it('allow scripts only from the server, and none inline', async () => {
    await server.api.get('/app/').expect('Content-Security-Policy', /script-src 'self' 'wasm-unsafe-eval';/);
  });

  it('forbid caching, framing and sniffing of API responses', async () => {
    const { headers } = await server.api.get('/org');

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
      'x-content-type-options': 'nosniff',
    });
  });

  it.each([
    [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
    ['https://other.example', undefined],
  ])('answer the origin %s with the allowed origin %s', async (origin, expectedOrigin) => {
    const { headers } = await server.api.get('/org').set('Origin', origin);

    expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
  });
});

describe('the web build', () => {
  it.each(['/', '/app'])('is where %s redirects', async (path) => {
    expect((await server.api.get(path)).headers.location).toBe('/app/');
  });

  it.each(['/app/', '/app/set-password', '/app/chats/1'])(
    'serves index.html at %s, to be revalidated',
    async (path) => {
      await server.api
        .get(path)
        .expect(200, INDEX_HTML)
        .expect('Cache-Control', /max-age=0/);
    },
  );

  it('serves a hashed file as immutable', async () => {
    await server.api
      .get('/app/_expo/static/index-1a2b.js')
      .expect(200)
      .expect('Cache-Control', /immutable/);
  });

  it.each(['br', 'gzip'])('is compressed with %s', async (encoding) => {
    await server.api
      .get('/app/_expo/static/index-1a2b.js')
      .set('Accept-Encoding', encoding)
      .expect('Content-Encoding', encoding)
      .expect('Vary', /Accept-Encoding/);
  });

  it('answers a missing file with 404', async () => {
    await server.api.get('/app/_expo/static/missing.js').expect(404);
  });
});
