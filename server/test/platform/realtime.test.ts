import { assert, asyncProperty, jsonValue } from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clientEventsSchema } from '../../src/realtime/realtime-events.schemas.js';
import { RealtimePublisher } from '../../src/realtime/realtime.publisher.js';
import { useTestServer } from '../support/test-server.js';
import type { TestSocket } from '../support/test-socket.js';

const server = useTestServer();

async function countUserEvents(socket: TestSocket) {
  await socket.flush();
  return socket.getEvents('user:changed').length;
}

describe('RealtimePublisher.publishToUsers', () => {
  it('reaches the users’ sockets except the excluded one', async () => {
    const [member, otherMember] = await Promise.all([server.createMember(), server.createMember()]);
    const sockets = await Promise.all([member.connect(), member.connect(), otherMember.connect()]);

    server.app
      .get(RealtimePublisher)
      .publishToUsers([member.id], 'user:changed', member.user, { exceptSocketId: sockets[0].client.id });

    expect(await Promise.all(sockets.map(countUserEvents))).toEqual([0, 1, 0]);
  });

  it('reaches nobody for an empty list of users', async () => {
    const member = await server.createMember();
    const socket = await member.connect();

    server.app.get(RealtimePublisher).publishToUsers([], 'user:changed', member.user);

    expect(await countUserEvents(socket)).toBe(0);
  });
});

describe('a client event', () => {
  it.each(clientEventsSchema.keyof().options)(
    '%s rejects arbitrary JSON with validation_failed',
    async (name) => {
      const socket = await (await server.createMember()).connect();

      const property = asyncProperty(jsonValue(), async (payload) => {
        expect(await socket.emit(name, payload)).toMatchObject({
          ok: false,
          error: { code: 'validation_failed' },
        });
      });

      await assert(property, { seed: 1, numRuns: 30 });
    },
  );

  it('is rejected without a payload', async () => {
    const socket = await (await server.createMember()).connect();

    expect(await socket.client.emitWithAck('presence:set')).toMatchObject({
      error: { code: 'validation_failed' },
    });
  });

  it('is handled without an acknowledgement callback', async () => {
    const member = await server.createMember();
    const socket = await member.connect();

    socket.client.emit('presence:set', { presence: 'invalid' }).emit('presence:set', { presence: 'away' });

    await expect.poll(async () => (await member.get('/auth/me')).body.presence).toBe('away');
  });

  it('is answered with not_found when the server does not know it', async () => {
    const socket = await (await server.createMember()).connect();

    expect(await socket.client.emitWithAck('unknown:event', {})).toMatchObject({
      ok: false,
      error: { code: 'not_found' },
    });
  });
});
