import { Logger } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '../common/clock.js';
import { describeError } from '../logging/describe-error.js';
import type { JanusConnection } from './janus-connection.js';
import { ignoreJanusError, JanusConfigurationError } from './janus-error.js';
import { JanusHandle } from './janus-handle.js';
import { createdReplySchema, type JanusMessage, type JanusPlugin } from './janus.schemas.js';

/** A third of Janus's default `session_timeout`. */
const KEEPALIVE_INTERVAL_MS = 20 * SECOND_MS;
const UNAUTHORIZED_ERROR_CODE = 403;

const logger = new Logger('Janus');

type EventListener = (event: JanusMessage) => void;

/** A group of handles that end together. */
export class JanusSession {
  private readonly eventListeners: EventListener[] = [];
  private readonly keepaliveTimer: NodeJS.Timeout;

  /** Calls `onLost` when the session ends other than by `destroy`. */
  constructor(
    private readonly connection: JanusConnection,
    private readonly id: number,
    private readonly onLost?: () => void,
  ) {
    connection.sessionListeners.set(id, {
      onEvent: (event) => this.handleEvent(event),
      onDisconnected: () => this.abort(),
    });
    this.keepaliveTimer = setInterval(() => {
      connection.sendRequest({ janus: 'keepalive', session_id: id }).catch(() => this.abort());
    }, KEEPALIVE_INTERVAL_MS).unref();
  }

  get isOpen(): boolean {
    return this.connection.sessionListeners.has(this.id);
  }

  /** Calls `listener` with each event and reply of the session's handles, in order. */
  onEvent(listener: EventListener): void {
    this.eventListeners.push(listener);
  }

  /** Without `api_secret`, Janus accepts every request, so anyone who reaches it could join its rooms. */
  async assertSecretEnforced(): Promise<void> {
    const request = this.connection.sendRequest({ janus: 'keepalive', session_id: this.id }, randomUUID());
    if (await ignoreJanusError(UNAUTHORIZED_ERROR_CODE, request)) {
      throw new JanusConfigurationError('Janus accepts a wrong secret: set api_secret in janus.jcfg');
    }
  }

  async attachPlugin(plugin: JanusPlugin): Promise<JanusHandle> {
    const reply = await this.connection.sendRequest({ janus: 'attach', session_id: this.id, plugin });
    const handleId = createdReplySchema.parse(reply).data.id;
    return new JanusHandle(this.connection, { session_id: this.id, handle_id: handleId });
  }

  /** Ends every handle. If the request fails, Janus expires the session, since its keep-alives stop. */
  destroy(): void {
    clearInterval(this.keepaliveTimer);
    if (this.connection.sessionListeners.delete(this.id) && !this.connection.isClosed) {
      this.connection
        .sendRequest({ janus: 'destroy', session_id: this.id })
        .catch((error: unknown) => logger.warn(describeError(error)));
    }
  }

  /** Destroys an open session and reports it as lost. */
  abort(): void {
    if (this.isOpen) {
      this.destroy();
      this.onLost?.();
    }
  }

  /** Janus sends `timeout` when it has expired the session, and leaves the WebSocket open. */
  private handleEvent(event: JanusMessage): void {
    if (event.janus === 'timeout') {
      this.abort();
    } else {
      this.eventListeners.forEach((listener) => listener(event));
    }
  }
}
