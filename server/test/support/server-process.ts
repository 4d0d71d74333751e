import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from './free-port.js';
import { SupervisedProcess } from './supervised-process.js';

export const SERVER_DIRECTORY = resolve(import.meta.dirname, '../..');
/** Separate from dist/, from which another server may be running. */
export const BUILD_DIRECTORY = join(SERVER_DIRECTORY, '.build');
/** As in the `start` script. */
const PRODUCTION_NODE_OPTIONS = ['--enable-source-maps', '--max-semi-space-size=64'];
const MASTER_KEY = randomBytes(32).toString('base64');

interface ServerSettings {
  DATABASE_URL: string;
  STORAGE_DIRECTORY: string;
  REDIS_URL?: string;
  METRICS_PORT?: string;
}

/** Compiles the current source for `ServerProcess`. */
export async function buildServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build', '--', '--outDir', BUILD_DIRECTORY], {
    cwd: SERVER_DIRECTORY,
  });
}

/** The production entry point in its own process, on a loopback port. `stop` sends SIGKILL by default. */
export class ServerProcess extends SupervisedProcess {
  private constructor(
    readonly url: string,
    settings: ServerSettings,
    nodeOptions: string[],
  ) {
    super({
      command: process.execPath,
      args: [...PRODUCTION_NODE_OPTIONS, ...nodeOptions, join(BUILD_DIRECTORY, 'main.js')],
      readyText: 'listening on',
      killSignal: 'SIGKILL',
      env: {
        ...settings,
        PORT: new URL(url).port,
        PUBLIC_URL: url,
        MASTER_KEY,
        // Required settings. Accounts are seeded with their tokens, so no mail is sent.
        SMTP_URL: 'smtp://127.0.0.1',
        MAIL_FROM: 'sotto@load.example',
      },
    });
  }

  static async create(settings: ServerSettings, nodeOptions: string[] = []): Promise<ServerProcess> {
    return new ServerProcess(`http://127.0.0.1:${await findFreePort()}`, settings, nodeOptions);
  }
}
