import { Injectable, Logger } from '@nestjs/common';
import type { Server, Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { Config } from '../config/config.js';
import { ApiError } from '../errors/api-error.js';

@Injectable()
export class ShutdownService {
  private readonly logger = new Logger('Server');
  private readonly connections = new Set<Socket>();
  private isShuttingDown = false;

  constructor(private readonly config: Config) {}

  /** Node's `closeAllConnections` skips WebSockets, and a suspended phone never answers their close frame. */
  trackConnections(server: Server): void {
    server.on('connection', (connection) => {
      this.connections.add(connection);
      connection.on('close', () => this.connections.delete(connection));
    });
  }

  assertRunning(): void {
    if (this.isShuttingDown) {
      throw new ApiError('service_unavailable', 'server is shutting down');
    }
  }

  /** Fails the readiness check, keeps serving for `shutdownDelayMs`, then closes `app`. */
  async shutDownApplication(app: { close(): Promise<void> }): Promise<void> {
    this.isShuttingDown = true;
    await delay(this.config.shutdownDelayMs);
    const timer = setTimeout(() => this.destroyConnections(), this.config.shutdownTimeoutMs);
    await app.close().finally(() => clearTimeout(timer));
  }

  private destroyConnections(): void {
    this.logger.warn(`closing ${this.connections.size} connections after SHUTDOWN_TIMEOUT_SECONDS`);
    this.connections.forEach((connection) => connection.destroy());
  }
}
