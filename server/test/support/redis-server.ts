import { findFreePort } from './free-port.js';
import { SupervisedProcess } from './supervised-process.js';

/** A redis-server process on a loopback port, which stays the same across restarts. */
export class RedisServer extends SupervisedProcess {
  readonly url: string;

  private constructor(port: number) {
    super({
      command: 'redis-server',
      args: ['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
      readyText: 'Ready to accept connections',
      killSignal: 'SIGKILL',
    });
    this.url = `redis://127.0.0.1:${port}`;
  }

  static async create() {
    return new RedisServer(await findFreePort());
  }
}
