import { SECOND_MS } from '../common/clock.js';
import type { RealtimeServer, RealtimeSocket } from './realtime.server.js';

export const STALL_CHECK_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Closes the connection of a client that has stopped reading. Engine.IO buffers its events without a limit,
 * and the ping timeout does not end that while the client sends pongs.
 */
export class StalledConnectionMonitor {
  /** The connections whose current write was already pending at the previous check. */
  private readonly blockedConnections = new WeakSet<RealtimeSocket['conn']>();
  private timer?: NodeJS.Timeout;

  start(server: RealtimeServer): void {
    this.timer = setInterval(() => {
      server.getLocalSockets().forEach((socket) => this.checkConnection(socket.conn));
    }, STALL_CHECK_INTERVAL_MS).unref();
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private checkConnection(connection: RealtimeSocket['conn']): void {
    if (connection.transport.writable) {
      return;
    }
    if (this.blockedConnections.has(connection)) {
      // An orderly close would wait for the buffered packets.
      connection.request.socket.destroy();
    } else {
      this.blockedConnections.add(connection);
      // Engine.IO emits `drain` when it starts the next write.
      connection.once('drain', () => this.blockedConnections.delete(connection));
    }
  }
}
