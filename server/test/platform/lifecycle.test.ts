import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { ShutdownService } from '../../src/health/shutdown.service.js';
import { KeyStore } from '../../src/keys/key-store.js';
import { PresenceSubscriptionsService } from '../../src/presence/presence-subscriptions.service.js';
import { createDirectChat } from '../messaging/participants.js';
import { TestServer, useTestServer } from '../support/test-server.js';

const server = useTestServer();

function shutDownNode(node: TestServer) {
  return node.app.get(ShutdownService).shutDownApplication({ close: () => node.stop() });
}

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

  it('names a STORAGE_DIRECTORY that it cannot write to', async () => {
    const storageDirectory = join(import.meta.filename, 'storage');

    await expect(server.startNode({ storageDirectory })).rejects.toThrow('Cannot write to STORAGE_DIRECTORY');
  });

  it('names TLS files that hold no certificate', async () => {
    const tls = { certificateFile: import.meta.filename, keyFile: import.meta.filename };

    await expect(server.startNode({ tls })).rejects.toThrow('TLS_CERTIFICATE_FILE');
  });

  it('gives two nodes that start together on an empty database the same keys', async () => {
    const firstNode = new TestServer();
    const secondNode = firstNode.createNode();
    await firstNode.testDatabase.create();
    onTestFinished(async () => {
      await secondNode.stop();
      await firstNode.destroy();
    });

    await Promise.all([firstNode.start(), secondNode.start()]);

    expect(firstNode.app.get(KeyStore).getKey('mail')).toEqual(secondNode.app.get(KeyStore).getKey('mail'));
  });
});

describe('shutdown', () => {
  it('fails readiness while it still answers liveness and requests', async () => {
    const node = await server.startNode();
    const statuses: number[] = [];
    const closeApplication = async () => {
      for (const path of ['/health', '/health/live', '/org']) {
        statuses.push((await node.api.get(path)).status);
      }
    };

    await node.app.get(ShutdownService).shutDownApplication({ close: closeApplication });

    expect(statuses).toEqual([503, 200, 200]);
  });

  it('finishes an edit and a send that wait for a lock', async () => {
    const node = await server.startNode();
    const { alice } = await createDirectChat(node);
    const message = await alice.sendText('Pay 100');

    const pending = await server.database.runTransaction(async (transaction) => {
      await transaction.query('SELECT FROM conversations WHERE id = $1 FOR UPDATE', [alice.conversationId]);
      const edit = alice.editMessage(message, 'Pay 10').then(({ status }) => status);
      const send = alice.emitText('Done');
      await once(node.app.getHttpServer(), 'request');
      await alice.socket.flush();
      const shutdown = shutDownNode(node);
      await expect
        .poll(() => alice.socket.emit('presence:set', null))
        .toMatchObject({ error: { code: 'service_unavailable' } });
      return [edit, send, shutdown];
    });

    expect(await Promise.all(pending)).toMatchObject([200, { ok: true }, undefined]);
  });

  it('closes a connection that does not answer within the timeout', async () => {
    const node = await server.startNode({ shutdownTimeoutMs: 1 });
    const socket = new WebSocket(`${node.url}/socket.io/?EIO=4&transport=websocket`);
    onTestFinished(() => socket.terminate());
    await once(socket, 'open');
    socket.pause();

    await expect(shutDownNode(node)).resolves.toBeUndefined();
  });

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
