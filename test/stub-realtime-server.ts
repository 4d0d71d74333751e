import type { Server as HttpServer } from 'node:http';

import { Server } from 'socket.io';

import type { ClientEvents, ErrorCode, ServerEvents } from '@/infrastructure/api/api.generated';

import { buildApiError } from './account.builders';
import { toErrorBody } from './stub-errors';

type Payload<Event extends keyof ClientEvents> = ClientEvents[Event]['payload'];
type Result<Event extends keyof ClientEvents> = ClientEvents[Event]['result'];

/** An in-process Socket.IO server. An event without a handler is acknowledged with `{ ok: true }`. */
export class StubRealtimeServer {
  /** The token of every handshake, including the refused ones. */
  readonly handshakeTokens: string[] = [];

  private readonly io: Server;
  private readonly handlers = new Map<string, (payload: unknown) => unknown>();
  private readonly receivedEvents: { event: string; payload: unknown }[] = [];
  private refusalCode: ErrorCode | null = null;
  private acknowledgementDelay = Promise.resolve();

  constructor(httpServer: HttpServer) {
    this.io = new Server(httpServer, { transports: ['websocket'], serveClient: false });
    this.io.use((socket, next) => {
      this.handshakeTokens.push(socket.handshake.auth.token);
      if (!this.refusalCode) return next();
      const error = buildApiError(this.refusalCode);
      next(Object.assign(error, { data: toErrorBody(error) }));
    });
    this.io.on('connection', (socket) => {
      socket.onAny(async (event, payload, acknowledge) => {
        this.receivedEvents.push({ event, payload });
        const acknowledgement = await this.runHandler(event, payload);
        await this.acknowledgementDelay;
        acknowledge(acknowledgement);
      });
    });
  }

  /** Sets the handler of `event`. It rejects the event by throwing an ApiError. */
  handle<Event extends keyof ClientEvents>(
    event: Event,
    handler: (payload: Payload<Event>) => Result<Event> | Promise<Result<Event>>,
  ) {
    this.handlers.set(event, (payload) => handler(payload as Payload<Event>));
  }

  getPayloads<Event extends keyof ClientEvents>(event: Event) {
    return this.receivedEvents
      .filter((received) => received.event === event)
      .map(({ payload }) => payload as Payload<Event>);
  }

  getConnectionCount() {
    return this.io.sockets.sockets.size;
  }

  publish<Event extends keyof ServerEvents>(event: Event, payload: ServerEvents[Event]) {
    this.io.emit<string>(event, payload);
  }

  /** Closes the transports, as a network failure does. */
  dropConnections() {
    this.io.sockets.sockets.forEach((socket) => socket.conn.close());
  }

  /** Disconnects deliberately, after which Socket.IO's client does not reconnect by itself. */
  disconnectClients() {
    this.io.disconnectSockets();
  }

  /** Refuses new handshakes with `code`, or accepts them again when `code` is null. */
  refuseConnections(code: ErrorCode | null) {
    this.refusalCode = code;
  }

  /** Handles events but withholds their acknowledgements until the returned function is called. */
  delayAcknowledgements() {
    let releaseAcknowledgements = () => {};
    this.acknowledgementDelay = new Promise((resolve) => {
      releaseAcknowledgements = resolve;
    });
    return releaseAcknowledgements;
  }

  close() {
    return this.io.close();
  }

  private async runHandler(event: string, payload: unknown) {
    try {
      return (await this.handlers.get(event)?.(payload)) ?? { ok: true };
    } catch (error) {
      return { ok: false, error: toErrorBody(error) };
    }
  }
}
