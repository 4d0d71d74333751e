import { once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { RealtimePublisher } from '../../src/realtime/realtime.publisher.js';
import { RealtimeServer, type RealtimeSocket } from '../../src/realtime/realtime.server.js';
import { STALL_CHECK_INTERVAL_MS } from '../../src/realtime/stalled-connection-monitor.js';
import { useTestServer } from '../support/test-server.js';
import { createDirectChat, getRange } from './participants.js';

/** More than the kernel buffers for one TCP connection. */
const BACKLOG_SIZE_BYTES = 16 * 1024 * 1024;

const server = useTestServer();

describe('a client with unread events', () => {
  async function connectRawClient() {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const node = await server.startNode();
    const { accessToken } = await node.createMember();
    const client = new WebSocket(`${node.url}/socket.io/?EIO=4&transport=websocket`);
    onTestFinished(() => client.terminate());
    await once(client, 'message');
    client.send(`40${JSON.stringify({ token: accessToken })}`);
    const [serverSocket] = await Promise.all([
      new Promise<RealtimeSocket>((resolve) => node.app.get(RealtimeServer).once('connection', resolve)),
      once(client, 'message'),
    ]);
    const sendBacklog = () => {
      client.pause();
      serverSocket.emit('backlog', 'x'.repeat(BACKLOG_SIZE_BYTES));
    };
    return { client, serverSocket, sendBacklog };
  }

  it('is disconnected when a write is pending at two consecutive checks', async () => {
    const { serverSocket, sendBacklog } = await connectRawClient();
    sendBacklog();

    vi.advanceTimersByTime(2 * STALL_CHECK_INTERVAL_MS);

    await expect.poll(() => serverSocket.connected).toBe(false);
  });

  it('stays connected when it reads between the checks', async () => {
    const { client, serverSocket, sendBacklog } = await connectRawClient();
    sendBacklog();
    vi.advanceTimersByTime(STALL_CHECK_INTERVAL_MS);
    client.resume();
    await once(client, 'message');
    sendBacklog();

    vi.advanceTimersByTime(STALL_CHECK_INTERVAL_MS);

    expect(serverSocket.request.socket.destroyed).toBe(false);
  });
});

describe('a burst of events', () => {
  it("arrives whole and in order, although it exceeds the stream's buffer", async () => {
    const { alice } = await createDirectChat(server);
    const expectedIndexes = getRange(0, 99);

    for (const index of expectedIndexes) {
      server.app.get(RealtimePublisher).publishToUsers([alice.id], 'conversation:removed', {
        conversationId: String(index).padEnd(2000),
      });
    }
    await alice.socket.flush();

    const events = alice.socket.getEvents('conversation:removed');
    expect(events.map(({ conversationId }) => Number(conversationId))).toEqual(expectedIndexes);
  });
});

describe('the packet size limit', () => {
  it('admits the longest body with the most mentions', async () => {
    const { alice, bob } = await createDirectChat(server);
    const mentions = getRange(0, 499).map((start) => ({ userId: bob.id, start, length: 1 }));
    // JSON encodes a control character in six bytes.
    const body = '@'.repeat(mentions.length).padEnd(4000, '\u0001');

    expect(await alice.emitText(body, { mentions })).toMatchObject({ ok: true });
  });

  it('closes the connection of a packet above 256 KiB', async () => {
    const { alice } = await createDirectChat(server);

    await expect(alice.emitText('x'.repeat(256 * 1024))).rejects.toThrow('socket has been disconnected');
  });
});

describe('shutdown', () => {
  it("writes every acknowledgement of a socket's last batch before closing it", async () => {
    const node = await server.startNode();
    const { alice } = await createDirectChat(node);

    const { sends, shutdown } = await server.database.runTransaction(async (transaction) => {
      await transaction.query('SELECT FROM conversations WHERE id = $1 FOR UPDATE', [alice.conversationId]);
      const sends = alice.sendNumbers(1, 5);
      await alice.socket.flush();
      const shutdown = node.stop();
      await expect
        .poll(() => alice.socket.emit('presence:set', null))
        .toMatchObject({ error: { code: 'service_unavailable' } });
      return { sends, shutdown };
    });

    await expect(sends).resolves.toHaveLength(5);
    await shutdown;
  });
});
