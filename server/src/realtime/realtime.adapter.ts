import { Logger, type INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import type { MessageMappingProperties } from '@nestjs/websockets';
import type { Server as HttpServer } from 'node:http';
import { setImmediate, setTimeout as delay } from 'node:timers/promises';
import type { Server, Socket } from 'socket.io';
import { SECOND_MS } from '../common/clock.js';
import { Config } from '../config/config.js';
import { ApiError } from '../errors/api-error.js';
import { isUpgradeAllowed } from '../http/connection-policy.js';
import { RealtimeServer } from './realtime.server.js';
import { WriteCoalescer } from './write-coalescer.js';
import { StalledConnectionMonitor } from './stalled-connection-monitor.js';

const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;

type Acknowledge = (result: unknown) => void;

function isAcknowledge(value: unknown): value is Acknowledge {
  return typeof value === 'function';
}

function acknowledgeError(eventArguments: unknown[], error: ApiError): void {
  eventArguments.find(isAcknowledge)?.({ ok: false, error: error.toBody() });
}

/** Without this, an app that is newer than the server would wait for its acknowledgement timeout. */
function rejectUnknownEvents(socket: Socket): void {
  socket.onAny((event: string, ...eventArguments: unknown[]) => {
    if (socket.listenerCount(event) === 0) {
      acknowledgeError(eventArguments, new ApiError('not_found', `event ${event} is unknown`));
    }
  });
}

/** Connects Nest's gateways to the `RealtimeServer`. */
export class RealtimeAdapter extends IoAdapter {
  protected override readonly logger = new Logger(RealtimeAdapter.name);
  private readonly pendingEvents = new Set<Promise<void>>();
  private readonly stalledConnectionMonitor = new StalledConnectionMonitor();
  private readonly writeCoalescer = new WriteCoalescer();
  private isClosing = false;

  constructor(private readonly app: INestApplication<HttpServer>) {
    super(app);
  }

  override createIOServer(): Server {
    const server = this.app.get(RealtimeServer);
    server.on('connection', rejectUnknownEvents);
    server.on('connection', (socket) => this.writeCoalescer.addConnection(socket.conn));
    this.stalledConnectionMonitor.start(server);
    const config = this.app.get(Config);
    return server.attach(this.app.getHttpServer(), {
      allowRequest: (request, callback) => callback(null, isUpgradeAllowed(request, config)),
    });
  }

  /**
   * Binds plain listeners. The base class keeps an RxJS pipeline per socket and event, which costs memory
   * for every idle connection and time for every message. Handlers therefore cannot return Observables.
   */
  override bindMessageHandlers(socket: Socket, handlers: MessageMappingProperties[]): void {
    for (const { message, callback } of handlers) {
      socket.on(message, (...eventArguments: unknown[]) => this.handleEvent(callback, eventArguments));
    }
  }

  /** Lets the events in progress finish and be acknowledged before the sockets close. */
  override async close(server: Server): Promise<void> {
    this.isClosing = true;
    await Promise.race([Promise.all(this.pendingEvents), delay(DRAIN_TIMEOUT_MS, null, { ref: false })]);
    // Closing discards the packets that Engine.IO buffers until the previous write's callback has run.
    await setImmediate();
    this.stalledConnectionMonitor.stop();
    await super.close(server);
  }

  private handleEvent(callback: MessageMappingProperties['callback'], eventArguments: unknown[]): void {
    if (this.isClosing) {
      acknowledgeError(eventArguments, new ApiError('service_unavailable', 'server is shutting down'));
      return;
    }
    const acknowledge = eventArguments.find(isAcknowledge);
    const payload = eventArguments[0] === acknowledge ? undefined : eventArguments[0];
    const pendingEvent = Promise.resolve(callback(payload, acknowledge))
      .then((result: unknown) => {
        // The result is undefined when SocketExceptionFilter has already acknowledged an error.
        if (result !== undefined) {
          acknowledge?.(result);
        }
      })
      .catch((error: unknown) => this.logger.error(error))
      .then(() => void this.pendingEvents.delete(pendingEvent));
    this.pendingEvents.add(pendingEvent);
  }
}
