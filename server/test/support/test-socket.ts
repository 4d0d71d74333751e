import { io, type Socket } from 'socket.io-client';
import type { ApiErrorBody } from '../../src/errors/errors.schemas.js';
import type {
  ClientEventName,
  ClientEvents,
  ServerEventName,
  ServerEvents,
} from '../../src/realtime/realtime-events.schemas.js';
import { EventLog } from './event-log.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;

type Result<Name extends ClientEventName> = ClientEvents[Name]['result'];

/** A client socket that records every server event. */
export class TestSocket {
  private readonly log = new EventLog<{ name: string; payload: unknown }>();

  private constructor(readonly client: Socket) {
    client.onAny((name: string, payload: unknown) => this.log.addItem({ name, payload }));
    client.on('disconnect', (reason) => this.log.addItem({ name: 'disconnect', payload: reason }));
  }

  /** Rejects with the `connect_error`, whose `data` is the error body. */
  static async connect(url: string, token: unknown) {
    const client = io(url, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    const socket = new TestSocket(client);
    await new Promise<void>((resolve, reject) =>
      client.once('connect', resolve).once('connect_error', reject),
    );
    return socket;
  }

  /** Returns the acknowledgement. `payload` is untyped so that tests can send invalid input. */
  emit<Name extends ClientEventName>(
    name: Name,
    payload: unknown,
  ): Promise<Result<Name> | { ok: false; error: ApiErrorBody }> {
    return this.client.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck<string>(name, payload);
  }

  /** Returns the successful acknowledgement, and throws on a refusal. */
  async emitOk<Name extends ClientEventName>(
    name: Name,
    payload: ClientEvents[Name]['payload'],
  ): Promise<Result<Name>> {
    const result = await this.emit(name, payload);
    if ('error' in result) {
      throw new Error(`${name} was refused: ${JSON.stringify(result.error)}`);
    }
    return result;
  }

  /** Returns the first matching event that no earlier call returned, also one that has already arrived. */
  async waitForEvent<Name extends ServerEventName>(
    name: Name,
    isMatch: (payload: ServerEvents[Name]) => boolean = () => true,
  ) {
    const event = await this.log.waitForItem(
      `event ${name}`,
      (item) => item.name === name && isMatch(item.payload as ServerEvents[Name]),
    );
    return event.payload as ServerEvents[Name];
  }

  /** Returns the payload of every `name` event so far, including those that `waitForEvent` returned. */
  getEvents<Name extends ServerEventName>(name: Name) {
    return this.log.items
      .filter((item) => item.name === name)
      .map((item) => item.payload as ServerEvents[Name]);
  }

  /** Completes a round trip without effect, so every event that the server sent before it has arrived. */
  async flush() {
    await this.emit('presence:set', null);
  }

  /** Returns Socket.IO's disconnect reason. */
  async waitForDisconnect() {
    return (await this.log.waitForItem('disconnect', (item) => item.name === 'disconnect')).payload;
  }

  close() {
    this.client.close();
  }
}
