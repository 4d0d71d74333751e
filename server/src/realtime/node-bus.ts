import { Injectable, Logger, type OnApplicationBootstrap, type OnApplicationShutdown } from '@nestjs/common';
import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import { SECOND_MS } from '../common/clock.js';
import { Config } from '../config/config.js';
import { KeyStore } from '../keys/key-store.js';
import { RealtimeServer, type NodeEvents } from './realtime.server.js';

const RECONNECT_DELAY_MS = SECOND_MS / 2;
/** Reconnects when Redis stops answering, which bounds the commands that wait for a reply. */
const REPLY_TIMEOUT_MS = 10 * SECOND_MS;

const logger = new Logger('Redis');

/** The Redis adapter ignores the promises of its commands, and an unhandled rejection ends the process. */
class AdapterRedisClient extends Redis {
  override sendCommand(...[command, stream]: Parameters<Redis['sendCommand']>): unknown {
    command.promise.catch((error: unknown) => logger.debug(`${command.name} failed: ${String(error)}`));
    return super.sendCommand(command, stream);
  }
}

function createClient(redisUrl: string, role: 'publisher' | 'subscriber'): Redis {
  const client = new AdapterRedisClient(redisUrl, {
    retryStrategy: () => RECONNECT_DELAY_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
    // Subscriptions wait for Redis. Events are dropped instead: queued ones would fill the memory and
    // could reach a user who has lost access in the meantime.
    enableOfflineQueue: role === 'subscriber',
    autoResendUnfulfilledCommands: role === 'subscriber',
    maxRetriesPerRequest: null,
  });
  let isOutageLogged = false;
  client.on('error', (error) => {
    if (!isOutageLogged) {
      logger.warn(`${role} is disconnected: ${String(error)}`);
    }
    isOutageLogged = true;
  });
  client.on('ready', () => {
    logger.log(`${role} is connected`);
    isOutageLogged = false;
  });
  return client;
}

/** Joins this node to the others through Redis. Without REDIS_URL there are no others. */
@Injectable()
export class NodeBus implements OnApplicationBootstrap, OnApplicationShutdown {
  private readonly connectionListeners: (() => void)[] = [];
  private clients: Redis[] = [];

  constructor(
    private readonly config: Config,
    private readonly keyStore: KeyStore,
    private readonly server: RealtimeServer,
  ) {}

  onApplicationBootstrap(): void {
    if (this.config.redisUrl === null) {
      return;
    }
    const publisher = createClient(this.config.redisUrl, 'publisher');
    const subscriber = createClient(this.config.redisUrl, 'subscriber');
    this.clients = [publisher, subscriber];
    // Channels ignore Redis's database number, so the key keeps two installations on one Redis apart.
    this.server.adapter(createAdapter(publisher, subscriber, { key: this.getChannelPrefix() }));

    const notifyListeners = (): void => this.connectionListeners.forEach((listener) => listener());
    subscriber.on('ready', notifyListeners);
    publisher.on('ready', () => this.emitToOtherNodes('node:connected'));
    this.server.on('node:connected', notifyListeners);
  }

  onApplicationShutdown(): void {
    this.clients.forEach((client) => client.disconnect());
  }

  /** Calls `listener` when this node or another connects to Redis, since events may have been lost. */
  onConnected(listener: () => void): void {
    this.connectionListeners.push(listener);
  }

  /** Returns whether events between this node and the others are being lost. */
  isDisconnected(): boolean {
    return this.clients.some((client) => client.status !== 'ready');
  }

  /** The other nodes receive `event` through `RealtimeServer.on`. */
  emitToOtherNodes<Name extends keyof NodeEvents>(
    event: Name,
    ...values: Parameters<NodeEvents[Name]>
  ): void {
    if (this.config.redisUrl !== null) {
      this.server.serverSideEmit<keyof NodeEvents>(event, ...values);
    }
  }

  private getChannelPrefix(): string {
    return `sotto:${this.keyStore.computeHmac('redis-channel', 'prefix').toString('hex', 0, 8)}`;
  }
}
