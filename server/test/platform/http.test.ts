import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { MAX_BODY_SIZE_BYTES } from '../../src/http/configure-http.js';
import { useTestServer } from '../support/test-server.js';

const INDEX_HTML = '<!doctype html><title>Sotto</title>';
const ALLOWED_ORIGIN = 'https://intranet.bank.example';

const webDirectory = await mkdtemp(join(tmpdir(), 'sotto-web-'));
await mkdir(join(webDirectory, '_expo/static'), { recursive: true });
await writeFile(join(webDirectory, 'index.html'), INDEX_HTML);
await writeFile(join(webDirectory, '_expo/static/index-1a2b.js'), 'start();');
afterAll(() => rm(webDirectory, { recursive: true }));

const server = useTestServer({ webDirectory, allowedOrigins: [ALLOWED_ORIGIN] });

describe('errors', () => {
  it('answers an unknown route with not_found', async () => {
    expect((await server.api.get('/unknown').expect(404)).body.code).toBe('not_found');
  });

  it.each(['{"username":', '[]', 'null', ''])('answers the body %j with validation_failed', async (body) => {
    const response = await server.api.post('/auth/login').type('json').send(body).expect(400);

    expect(response.body.code).toBe('validation_failed');
  });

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

describe('headers', () => {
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

  it('answers a missing file with 404', async () => {
    await server.api.get('/app/_expo/static/missing.js').expect(404);
  });
});
