import type { Writable } from 'node:stream';
import type { RealtimeSocket } from './realtime.server.js';

/** Few enough that PostgreSQL's replies are handled between the writes of a large batch. */
const MAX_WRITES_PER_ITERATION = 32;

/**
 * Sends the packets that a connection gets in one event loop iteration with one system call, such as the
 * acknowledgements and messages of one batch.
 */
export class WriteCoalescer {
  private readonly corkedStreams: Writable[] = [];

  addConnection(connection: RealtimeSocket['conn']): void {
    const stream = connection.request.socket;
    // Engine.IO emits `flush` before it writes, and `drain` after.
    connection.on('flush', () => this.corkStream(stream));
    connection.on('drain', () => {
      // By default the transport takes the next packet only when the previous one has left the stream.
      connection.transport.writable = !stream.writableNeedDrain;
    });
  }

  private corkStream(stream: Writable): void {
    if (stream.writableCorked > 0) {
      return;
    }
    stream.cork();
    this.corkedStreams.push(stream);
    if (this.corkedStreams.length === 1) {
      setImmediate(() => this.uncorkStreams());
    }
  }

  private uncorkStreams(): void {
    const streams = this.corkedStreams.splice(0, MAX_WRITES_PER_ITERATION);
    if (this.corkedStreams.length > 0) {
      setImmediate(() => this.uncorkStreams());
    }
    streams.forEach((stream) => stream.uncork());
  }
}
