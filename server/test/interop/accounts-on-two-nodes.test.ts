import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { RealtimeServer } from '../../src/realtime/realtime.server.js';
import { RedisServer } from '../support/redis-server.js';
import { TestServer } from '../support/test-server.js';

let redis: RedisServer;
let firstNode: TestServer;
let secondNode: TestServer;

beforeEach(async () => {
  redis = await RedisServer.create();
  firstNode = new TestServer({ redisUrl: redis.url });
  secondNode = firstNode.createNode();
  await firstNode.testDatabase.create();
  await Promise.all([firstNode.start(), secondNode.start()]);
});

afterEach(async () => {
  await secondNode.stop();
  await firstNode.destroy();
  await redis.stop();
});

async function startRedis() {
  await redis.start();
  for (const node of [firstNode, secondNode]) {
    await expect.poll(() => node.app.get(RealtimeServer).sockets.adapter.serverCount()).toBe(2);
  }
}

describe('with Redis up', () => {
  beforeEach(startRedis);

  it('delivers an event to a socket on the other node', async () => {
    const member = await secondNode.createMember();
    const socket = await member.connect();

    await firstNode.updateUser(member.id, { title: 'Partner' });

    expect(await socket.waitForEvent('user:changed')).toMatchObject({ id: member.id, title: 'Partner' });
  });

  it('closes a deactivated member’s socket on the other node before any later event', async () => {
    const member = await secondNode.createMember();
    const socket = await member.connect();

    await firstNode.updateUser(member.id, { active: false });

    await socket.waitForDisconnect();
    expect(socket.getEvents('session:ended')).toEqual([{ code: 'account_deactivated' }]);
    expect(socket.getEvents('user:changed')).toEqual([]);
  });

  it('applies a role change to a socket on the other node', async () => {
    const member = await secondNode.createMember();
    const socket = await member.connect();

    await firstNode.updateUser(member.id, { roles: ['auditor'] });

    await expect
      .poll(() => socket.emit('presence:set', { presence: 'away' }))
      .toMatchObject({ error: { code: 'read_only' } });
  });

  it('publishes presence to a subscriber on the other node', async () => {
    const member = await firstNode.createMember();
    const subscriber = await (await secondNode.createMember()).connect();
    await subscriber.emitOk('presence:subscribe', { userIds: [member.id] });

    await member.connect();

    expect(await subscriber.waitForEvent('presence:changed')).toEqual({
      items: [{ userId: member.id, presence: 'online' }],
    });
  });

  it('keeps serving its own sockets after Redis is killed', async () => {
    const member = await firstNode.createMember();
    const socket = await member.connect();
    await redis.stop();

    await firstNode.updateUser(member.id, { title: 'Partner' });

    expect(await socket.waitForEvent('user:changed')).toMatchObject({ title: 'Partner' });
  });
});

describe('with Redis down since the start', () => {
  it('closes a deactivated member’s socket on the same node', async () => {
    const member = await firstNode.createMember();
    const socket = await member.connect();

    await firstNode.updateUser(member.id, { active: false });

    expect(await socket.waitForEvent('session:ended')).toEqual({ code: 'account_deactivated' });
  });

  it('closes the socket on the other node without waiting for Redis', async () => {
    const member = await secondNode.createMember();
    const socket = await member.connect();

    await firstNode.updateUser(member.id, { active: false });

    expect(await socket.waitForEvent('session:ended')).toEqual({ code: 'account_deactivated' });
  });

  it('closes the socket on the other node when Redis returns', async () => {
    const member = await secondNode.createMember();
    const socket = await member.connect();
    await firstNode.updateUser(member.id, { active: false });

    await startRedis();

    expect(await socket.waitForEvent('session:ended')).toEqual({ code: 'account_deactivated' });
  });
});
