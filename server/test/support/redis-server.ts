import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { findFreePort } from './free-port.js';

/** A redis-server process on a loopback port, which stays the same across restarts. */
export class RedisServer {
  private process: ChildProcess | null = null;

  private constructor(private readonly port: number) {}

  static async create() {
    return new RedisServer(await findFreePort());
  }

  get url() {
    return `redis://127.0.0.1:${this.port}`;
  }

  get pid() {
    return this.process?.pid;
  }

  async start() {
    const child = spawn('redis-server', ['--bind', '127.0.0.1', '--port', String(this.port), '--save', '']);
    await once(child, 'spawn');
    this.process = child;
    for await (const line of createInterface({ input: child.stdout })) {
      if (line.includes('Ready to accept connections')) {
        return;
      }
    }
    this.process = null;
    throw new Error(`redis-server exited before it listened on port ${this.port}`);
  }

  async stop() {
    if (this.process) {
      this.process.kill('SIGKILL');
      await once(this.process, 'exit');
      this.process = null;
    }
  }
}
