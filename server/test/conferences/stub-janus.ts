import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { afterAll } from 'vitest';
import { WebSocketServer, type WebSocket } from 'ws';

const API_SECRET = 'janus-test-secret';

export interface StubRequest {
  janus: string;
  transaction: string;
  apisecret: string;
  session_id?: number;
  handle_id?: number;
  body?: { request: string; room?: string; ptype?: string; muted?: boolean; generate_offer?: boolean };
  jsep?: object;
}

/** Accepts every request of Janus's WebSocket API and records it. The interoperability tests use the real one. */
class StubJanus {
  readonly requests: StubRequest[] = [];
  readonly roomIds = new Set<string | undefined>();
  readonly sessionIds = new Set<number | undefined>();
  isSecretEnforced = true;
  private isRunning = true;

  constructor(private readonly server: WebSocketServer) {
    server.on('connection', (socket) => {
      socket.on('message', (data: Buffer) =>
        this.handleRequest(socket, JSON.parse(data.toString()) as StubRequest),
      );
    });
  }

  get settings() {
    return { url: `ws://127.0.0.1:${(this.server.address() as AddressInfo).port}`, apiSecret: API_SECRET };
  }

  setRunning(isRunning: boolean) {
    this.isRunning = isRunning;
    this.server.clients.forEach((socket) => socket.terminate());
  }

  publishEvent(event: object) {
    this.server.clients.forEach((socket) => socket.send(JSON.stringify(event)));
  }

  /** Returns the id of the first session that joined `roomId`. */
  findSessionId(roomId: string) {
    return this.requests.find(({ body }) => body?.request === 'join' && body.room === roomId)?.session_id;
  }

  private handleRequest(socket: WebSocket, request: StubRequest) {
    if (!this.isRunning) {
      socket.terminate();
      return;
    }
    this.requests.push(request);
    socket.send(
      JSON.stringify({ janus: 'success', transaction: request.transaction, ...this.createReply(request) }),
    );
  }

  private createReply({ janus, apisecret, session_id, body, jsep }: StubRequest) {
    const id = this.requests.length;
    if (this.isSecretEnforced && apisecret !== API_SECRET) {
      return { janus: 'error', error: { code: 403, reason: 'Unauthorized request' } };
    }
    if (janus === 'create') {
      this.sessionIds.add(id);
    } else if (janus === 'destroy') {
      this.sessionIds.delete(session_id);
    } else if (body?.request === 'create') {
      this.roomIds.add(body.room);
    } else if (body?.request === 'destroy') {
      this.roomIds.delete(body.room);
    }
    const data = { exists: this.roomIds.has(body?.room), list: [...this.roomIds].map((room) => ({ room })) };
    if (body?.request === 'listparticipants') {
      // Nobody leaves a room, as if every node had frozen.
      const joins = this.requests.filter(
        (other) => other.body?.request === 'join' && other.body.room === body.room,
      );
      return { plugindata: { data: { participants: joins.map((join) => join.body) } } };
    }
    if (body?.generate_offer) {
      return { plugindata: { data }, jsep: { type: 'offer', sdp: 'offer-sdp' } };
    }
    return body
      ? { plugindata: { data }, jsep: jsep && { type: 'answer', sdp: 'answer-sdp' } }
      : { data: { id } };
  }
}

/** Runs the stub on loopback until the tests of the calling file end. */
export async function startStubJanus() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  afterAll(() => server.close());
  return new StubJanus(server);
}
