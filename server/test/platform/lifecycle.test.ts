import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { KeyStore } from '../../src/keys/key-store.js';
import { PresenceSubscriptionsService } from '../../src/presence/presence-subscriptions.service.js';
import { TestServer, useTestServer } from '../support/test-server.js';

const server = useTestServer();

describe('start', () => {
  it('stops for a wrong MASTER_KEY', async () => {
    await expect(server.startNode({ masterKey: randomBytes(32) })).rejects.toThrow(
      'MASTER_KEY does not decrypt',
    );
  });

  it('names a port that is in use', async () => {
    const port = Number(new URL(server.url).port);

    await expect(server.startNode({ port })).rejects.toThrow(`Port ${port} is in use`);
  });

  it('gives two nodes that start together on an empty database the same keys', async () => {
    const firstNode = new TestServer();
    const secondNode = firstNode.createNode();
    await firstNode.testDatabase.create();
    onTestFinished(async () => {
      await Promise.all([firstNode.stop(), secondNode.stop()]);
      await firstNode.testDatabase.drop();
    });

    await Promise.all([firstNode.start(), secondNode.start()]);

    expect(firstNode.app.get(KeyStore).getKey('mail')).toEqual(secondNode.app.get(KeyStore).getKey('mail'));
  });
});

describe('shutdown', () => {
  it('closes sockets in the way that makes clients reconnect', async () => {
    const node = await server.startNode();
    const socket = await (await node.createMember()).connect();

    await node.stop();

    expect(await socket.waitForDisconnect()).toBe('transport close');
  });

  it('refuses new events and still acknowledges the one in progress', async () => {
    const node = await server.startNode();
    const socket = await (await node.createMember()).connect();
    const handlerControl = new EventEmitter();
    vi.spyOn(node.app.get(PresenceSubscriptionsService), 'subscribeSocket').mockImplementation(async () => {
      await once(handlerControl, 'resume');
      return [];
    });
    const pendingResult = socket.emit('presence:subscribe', { userIds: [] });
    await socket.flush();

    const shutdown = node.stop();
    await expect
      .poll(() => socket.emit('presence:set', { presence: 'away' }))
      .toMatchObject({ error: { code: 'service_unavailable' } });
    handlerControl.emit('resume');

    expect(await pendingResult).toEqual({ ok: true, items: [] });
    await shutdown;
  });
});
