import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { authorizeCaller } from '../../src/access/access.guard.js';
import { SessionsService } from '../../src/devices/sessions.service.js';
import { createOpenApiDocument } from '../../src/openapi/openapi-document.js';
import { clientEventsSchema } from '../../src/realtime/realtime-events.schemas.js';
import { MAX_EVENTS_PER_WINDOW, RATE_WINDOW_MS } from '../../src/throttle/rate-limiter.js';
import type { HttpMethod, RestClient, TestMember } from '../support/test-member.js';
import { useTestServer } from '../support/test-server.js';

const PUBLIC_PATHS = [
  '/health',
  '/health/live',
  '/org',
  '/auth/login',
  '/auth/resend',
  '/auth/verify',
  '/auth/set-password',
  '/archive/public-key',
];
/** The token of a signed link takes the place of the access token. */
const SIGNED_LINK_PATHS = ['/files/{id}/{variant}', '/archive/download', '/maps/tiles/{zoom}/{x}/{y}'];
const AUDITOR_PATH_PATTERN = /^\/(archive|audit-log|auth|files|health|maps|org|users)(\/|$)/;

const server = useTestServer();

const { paths } = await createOpenApiDocument();
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => ({ method: method as HttpMethod, path })),
);
const protectedRoutes = routes.filter(({ path }) => ![...PUBLIC_PATHS, ...SIGNED_LINK_PATHS].includes(path));
const clientEventNames = clientEventsSchema.keyof().options;

async function getErrorCode(client: RestClient, { method, path }: (typeof routes)[number]) {
  const url = path.replace('{variant}', 'content').replaceAll(/\{\w+\}/g, randomUUID());
  return (await client.request(method, url)).body.code;
}

let auditor: TestMember;
let member: TestMember;

beforeAll(async () => {
  auditor = await server.createMember({ roles: ['auditor'] });
  member = await server.createMember({ roles: ['member', 'auditor'] });
});

describe('without a token', () => {
  it.each(protectedRoutes)('$method $path is refused', async (route) => {
    expect(await getErrorCode(server.api, route)).toBe('token_invalid');
  });

  it('GET /org names the organisation', async () => {
    const { body } = await server.api.get('/org');

    expect(body).toMatchObject({ name: 'Test Bank', serverUrl: 'http://localhost:3000', pluginsEnabled: [] });
  });
});

describe('an auditor-only account', () => {
  const writeRoutes = routes.filter(({ method, path }) => method !== 'get' && !path.startsWith('/auth/'));
  const memberReadRoutes = routes.filter(
    ({ method, path }) => method === 'get' && !AUDITOR_PATH_PATTERN.test(path),
  );

  it.each(writeRoutes)('cannot $method $path', async (route) => {
    const expectedCode = SIGNED_LINK_PATHS.includes(route.path) ? 'link_invalid' : 'read_only';

    expect(await getErrorCode(auditor, route)).toBe(expectedCode);
  });

  it.each(clientEventNames)('cannot emit %s', async (name) => {
    const socket = await auditor.connect();

    expect(await socket.emit(name, {})).toMatchObject({ ok: false, error: { code: 'read_only' } });
  });

  it.each(memberReadRoutes)('cannot $method $path', async (route) => {
    expect(await getErrorCode(auditor, route)).toBe('forbidden');
  });

  it('can change its own language', async () => {
    expect((await auditor.patch('/auth/me', { language: 'pt-BR' })).body.language).toBe('pt-BR');
  });
});

describe('a member without another role', () => {
  it.each(protectedRoutes.filter(({ path }) => path.startsWith('/archive/')))(
    'cannot $method $path',
    async (route) => {
      expect(await getErrorCode(await server.createMember(), route)).toBe('forbidden');
    },
  );
});

describe('a member who is also an auditor', () => {
  it.each(routes.filter(({ path }) => path.startsWith('/admin/')))('cannot $method $path', async (route) => {
    expect(await getErrorCode(member, route)).toBe('forbidden');
  });

  it('can write', async () => {
    const socket = await member.connect();

    expect(await socket.emit('presence:set', { presence: 'away' })).toEqual({ ok: true });
  });
});

describe('a handler without an access rule', () => {
  it('is denied even to an admin', async () => {
    const admin = await server.createAdmin();
    const caller = await server.app.get(SessionsService).authenticateToken(admin.accessToken);

    expect(() => authorizeCaller(caller, undefined, false)).toThrow('handler declares no access rule');
  });
});

describe('the socket rate limit', () => {
  const payload = { presence: 'online' } as const;

  async function createLimitedMember() {
    const limitedMember = await server.createMember();
    const socket = await limitedMember.connect();
    await Promise.all(
      Array.from({ length: MAX_EVENTS_PER_WINDOW }, () => socket.emitOk('presence:set', payload)),
    );
    return { limitedMember, socket };
  }

  it('counts all devices of a user together', async () => {
    const { limitedMember } = await createLimitedMember();
    const otherSocket = await (await server.addDevice(limitedMember)).connect();

    const result = await otherSocket.emit('presence:set', payload);

    expect(result).toMatchObject({ error: { code: 'rate_limited', retryAfterSeconds: expect.any(Number) } });
  });

  it('does not affect other users', async () => {
    await createLimitedMember();

    expect(await (await member.connect()).emit('presence:set', payload)).toEqual({ ok: true });
  });

  it('ends with its window', async () => {
    const { socket } = await createLimitedMember();
    server.clock.advance(RATE_WINDOW_MS);

    expect(await socket.emit('presence:set', payload)).toEqual({ ok: true });
  });
});
