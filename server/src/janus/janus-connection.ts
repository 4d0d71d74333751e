import { Logger } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { SECOND_MS } from '../common/clock.js';
import { describeError } from '../logging/describe-error.js';
import { JanusError } from './janus-error.js';
import { janusMessageSchema, type JanusMessage, type JanusRequest } from './janus.schemas.js';

const REPLY_TIMEOUT_MS = 8 * SECOND_MS;
const PING_INTERVAL_MS = 5 * SECOND_MS;

const logger = new Logger('Janus');

interface PendingRequest {
  /** A plug-in's reply can follow an `ack`. For any other request the `ack` is the reply. */
  isPluginRequest: boolean;
  resolve: (reply: JanusMessage) => void;
  reject: (error: JanusError) => void;
}

interface SessionListener {
  onEvent: (event: JanusMessage) => void;
  onDisconnected: () => void;
}

function findError({ error, plugindata }: JanusMessage): JanusError | null {
  const code = error?.code ?? plugindata?.data.error_code;
  return code === undefined ? null : new JanusError(code, error?.reason ?? plugindata?.data.error ?? '');
}

/** One WebSocket to Janus. When it closes, Janus destroys every session that was created through it. */
export class JanusConnection {
  /** Keyed by session id. */
  readonly sessionListeners = new Map<number, SessionListener>();

  private readonly pendingRequests = new Map<string, PendingRequest>();
  private readonly socket: WebSocket;
  private readonly pingTimer: NodeJS.Timeout;

  constructor(
    url: string,
    private readonly apiSecret: string,
  ) {
    this.socket = new WebSocket(url, 'janus-protocol', { handshakeTimeout: REPLY_TIMEOUT_MS });
    // Every request that is made during the handshake listens for its end.
    this.socket.setMaxListeners(0);
    this.socket.on('message', (data: Buffer) => this.receiveMessage(data));
    this.socket.on('error', (error) => this.rejectPendingRequests(describeError(error)));
    this.socket.on('close', (code) => {
      clearInterval(this.pingTimer);
      this.rejectPendingRequests(`closed with code ${code}`);
      this.sessionListeners.forEach((listener) => listener.onDisconnected());
    });
    this.pingTimer = setInterval(() => {
      this.sendRequest({ janus: 'ping' }).catch(() => this.close());
    }, PING_INTERVAL_MS).unref();
  }

  get isClosed(): boolean {
    return this.socket.readyState === WebSocket.CLOSING || this.socket.readyState === WebSocket.CLOSED;
  }

  /** Rejects with a `JanusError`. */
  async sendRequest(request: JanusRequest, apiSecret = this.apiSecret): Promise<JanusMessage> {
    const transaction = randomUUID();
    let timer: NodeJS.Timeout | undefined;
    try {
      return await new Promise<JanusMessage>((resolve, reject) => {
        const rejectWithReason = (reason: unknown): void =>
          reject(new JanusError(null, `Janus request "${request.janus}" failed: ${String(reason)}`));
        this.pendingRequests.set(transaction, {
          isPluginRequest: request.janus === 'message',
          resolve,
          reject,
        });
        timer = setTimeout(rejectWithReason, REPLY_TIMEOUT_MS, `no reply within ${REPLY_TIMEOUT_MS} ms`);
        this.sendJson({ ...request, transaction, apisecret: apiSecret }).catch(rejectWithReason);
      });
    } finally {
      clearTimeout(timer);
      this.pendingRequests.delete(transaction);
    }
  }

  close(): void {
    this.socket.terminate();
  }

  private async sendJson(value: object): Promise<void> {
    if (this.socket.readyState === WebSocket.CONNECTING) {
      await once(this.socket, 'open');
    }
    if (this.isClosed) {
      throw new Error('the connection is closed');
    }
    this.socket.send(JSON.stringify(value));
  }

  private receiveMessage(data: Buffer): void {
    try {
      const message = janusMessageSchema.parse(JSON.parse(data.toString()));
      this.settleRequest(message);
      // Listeners also get replies, so that they see a room's initial state before the changes to it.
      if (message.session_id !== undefined) {
        this.sessionListeners.get(message.session_id)?.onEvent(message);
      }
    } catch (error) {
      logger.error(`cannot handle a message from Janus: ${describeError(error)}`);
    }
  }

  private settleRequest(reply: JanusMessage): void {
    const request = this.pendingRequests.get(reply.transaction ?? '');
    if (!request || (request.isPluginRequest && reply.janus === 'ack')) {
      return;
    }
    const error = findError(reply);
    if (error) {
      request.reject(error);
    } else {
      request.resolve(reply);
    }
  }

  private rejectPendingRequests(reason: string): void {
    const error = new JanusError(null, `the connection to Janus failed: ${reason}`);
    this.pendingRequests.forEach((request) => request.reject(error));
  }
}
