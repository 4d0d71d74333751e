import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Config } from '../config/config.js';
import { JanusConnection } from './janus-connection.js';
import { JanusError } from './janus-error.js';
import { JanusSession } from './janus-session.js';
import { createdReplySchema } from './janus.schemas.js';

/** Creates this node's Janus sessions on one connection, which it opens on demand. */
@Injectable()
export class JanusClient implements OnApplicationShutdown {
  private connection: JanusConnection | null = null;

  constructor(private readonly config: Config) {}

  onApplicationShutdown(): void {
    this.connection?.close();
  }

  async createSession(onLost?: () => void): Promise<JanusSession> {
    const connection = this.getConnection();
    const reply = await connection.sendRequest({ janus: 'create' });
    return new JanusSession(connection, createdReplySchema.parse(reply).data.id, onLost);
  }

  private getConnection(): JanusConnection {
    if (this.config.janus === null) {
      throw new JanusError(null, 'JANUS_URL is unset');
    }
    if (this.connection === null || this.connection.isClosed) {
      this.connection = new JanusConnection(this.config.janus.url, this.config.janus.apiSecret);
    }
    return this.connection;
  }
}
