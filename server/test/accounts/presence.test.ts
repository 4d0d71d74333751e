import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { LEASE_DURATION_MS, PresenceLeasesService } from '../../src/presence/presence-leases.service.js';
import { PresenceSubscriptionsService } from '../../src/presence/presence-subscriptions.service.js';
import { PresenceRepository } from '../../src/presence/presence.repository.js';
import type { TestMember } from '../support/test-member.js';
import { useTestServer } from '../support/test-server.js';
import type { TestSocket } from '../support/test-socket.js';

const server = useTestServer();

async function createSubscriber(...members: TestMember[]) {
  const socket = await (await server.createMember()).connect();
  await socket.emitOk('presence:subscribe', { userIds: members.map((member) => member.id) });
  return socket;
}

async function waitForPresence(subscriber: TestSocket) {
  return (await subscriber.waitForEvent('presence:changed')).items[0]?.presence;
}

function renewLeases() {
  return server.app.get(PresenceLeasesService).renewLeases();
}

/** Writes leases as another node would, which then stops renewing them. */
function writeForeignLeases(...members: TestMember[]) {
  const leases = members.map(({ id, deviceId }) => ({
    socketId: randomUUID(),
    userId: id,
    deviceId,
    presence: 'online' as const,
  }));
  return server.app
    .get(PresenceRepository)
    .writeLeases(leases, [], server.clock.getOffsetTime(LEASE_DURATION_MS));
}

describe('presence:subscribe', () => {
  it('returns the current presence of the users that exist', async () => {
    const [onlineMember, offlineMember] = await Promise.all([server.createMember(), server.createMember()]);
    const socket = await onlineMember.connect();
    await renewLeases();

    const { items } = await socket.emitOk('presence:subscribe', {
      userIds: [onlineMember.id, offlineMember.id, randomUUID()],
    });

    expect(items).toEqual([
      { userId: onlineMember.id, presence: 'online' },
      { userId: offlineMember.id, presence: 'offline' },
    ]);
  });

  it('replaces the previous subscriptions', async () => {
    const member = await server.createMember();
    const subscriber = await createSubscriber(member);
    await subscriber.emitOk('presence:subscribe', { userIds: [] });

    await member.connect();
    await renewLeases();

    await subscriber.flush();
    expect(subscriber.getEvents('presence:changed')).toEqual([]);
  });

  it('rejects more than 300 users', async () => {
    const socket = await createSubscriber();

    const result = await socket.emit('presence:subscribe', {
      userIds: Array.from({ length: 301 }, () => randomUUID()),
    });

    expect(result).toMatchObject({ ok: false, error: { code: 'validation_failed', field: 'userIds' } });
  });
});

describe('presence:changed', () => {
  it('follows a device from online through away to offline', async () => {
    const member = await server.createMember();
    const subscriber = await createSubscriber(member);

    const socket = await member.connect();
    expect(await waitForPresence(subscriber)).toBe('online');
    await socket.emitOk('presence:set', { presence: 'away' });
    expect(await waitForPresence(subscriber)).toBe('away');
    socket.close();
    expect(await waitForPresence(subscriber)).toBe('offline');
  });

  it('is published after a failed query', async () => {
    const member = await server.createMember();
    const subscriber = await createSubscriber(member);
    await writeForeignLeases(member);
    vi.spyOn(server.app.get(PresenceRepository), 'findPresences').mockRejectedValueOnce(
      new Error('simulated query failure'),
    );
    const subscriptionsService = server.app.get(PresenceSubscriptionsService);
    subscriptionsService.invalidateUsers([member.id]);
    await expect(subscriptionsService.publishChanges()).rejects.toThrow('simulated query failure');

    await subscriptionsService.publishChanges();

    await subscriber.flush();
    expect(subscriber.getEvents('presence:changed')).toEqual([
      { items: [{ userId: member.id, presence: 'online' }] },
    ]);
  });

  it('stays online while any device is online', async () => {
    const member = await server.createMember();
    await member.connect();
    await renewLeases();
    const subscriber = await createSubscriber(member);

    const phoneSocket = await (await server.addDevice(member)).connect();
    await phoneSocket.emitOk('presence:set', { presence: 'away' });
    await renewLeases();

    await subscriber.flush();
    expect(subscriber.getEvents('presence:changed')).toEqual([]);
  });

  it('carries simultaneous changes in one event', async () => {
    const members = await Promise.all(Array.from({ length: 5 }, () => server.createMember()));
    const subscriber = await createSubscriber(...members);

    await writeForeignLeases(...members);
    await renewLeases();

    expect((await subscriber.waitForEvent('presence:changed')).items).toHaveLength(5);
  });
});

describe('a lease', () => {
  it('expires when its node stops renewing it', async () => {
    const member = await server.createMember();
    await writeForeignLeases(member);
    const subscriber = await createSubscriber(member);

    server.clock.advance(LEASE_DURATION_MS);
    await renewLeases();

    expect(await waitForPresence(subscriber)).toBe('offline');
  });

  it('is deleted by a starting node once it has expired', async () => {
    const member = await server.createMember();
    await writeForeignLeases(member);
    server.clock.advance(LEASE_DURATION_MS);

    await server.startNode();

    expect((await member.get('/auth/me')).body.presence).toBe('offline');
  });

  it('is renewed while its socket is open', async () => {
    const member = await server.createMember();
    await member.connect();
    await renewLeases();

    server.clock.advance(LEASE_DURATION_MS);
    await renewLeases();

    expect((await member.get('/auth/me')).body.presence).toBe('online');
  });

  it('is released when its node shuts down', async () => {
    const member = await server.createMember();
    const otherNode = await server.startNode();
    await (await otherNode.addDevice(member)).connect();
    await expect.poll(async () => (await member.get('/auth/me')).body.presence).toBe('online');

    await otherNode.stop();

    expect((await member.get('/auth/me')).body.presence).toBe('offline');
  });
});
