import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';
import getPort from 'get-port';

import { ApiClient } from '@/infrastructure/api/api.client';

import { Mailbox } from './mailbox';
import { createTemporaryDatabase } from './temporary-database';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** The built server, which also serves the web build, with its own database, storage and mailbox. */
export class ProductionServer {
  readonly mailbox = new Mailbox();
  /** The latest process of each node. */
  readonly processesByUrl = new Map<string, ChildProcess>();
  url = '';
  environment = process.env;

  private readonly teardowns: (() => Promise<unknown>)[] = [];
  private readonly processStops: (() => Promise<unknown>)[] = [];

  /** `settings` are environment variables besides the required ones. */
  constructor(private readonly settings: Record<string, string>) {}

  /** Runs the server's npm script in `setupCommand` on the empty database, then starts the server. */
  async start(setupCommand: string[]) {
    this.environment = await this.createEnvironment();
    const options = { cwd: SERVER_DIRECTORY, env: this.environment };
    await promisify(execFile)('npm', ['run', ...setupCommand], options);
    await this.startProcess(this.url);
  }

  /** Starts another node of the same organisation and returns its URL. */
  async startNode() {
    const url = `http://127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
    await this.startProcess(url);
    return url;
  }

  async stop() {
    await this.stopProcesses();
    for (const teardown of this.teardowns.reverse()) await teardown();
  }

  /** Stops every node and keeps the database, the storage and the mailbox. */
  async stopProcesses() {
    await Promise.all(this.processStops.splice(0).map((stopProcess) => stopProcess()));
  }

  async startProcess(url: string) {
    const serverProcess = spawn(process.execPath, ['dist/main.js'], {
      cwd: SERVER_DIRECTORY,
      env: { ...this.environment, PORT: new URL(url).port, PUBLIC_URL: url },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    this.processesByUrl.set(url, serverProcess);
    const exit = once(serverProcess, 'exit');
    this.processStops.push(() => {
      serverProcess.kill();
      return exit;
    });
    const api = new ApiClient({ serverUrl: url });
    await expect(() => api.get('/health')).toPass({ intervals: [100], timeout: 30_000 });
  }

  private async createEnvironment() {
    const database = await createTemporaryDatabase();
    this.teardowns.push(database.drop);
    const storageDirectory = await mkdtemp(path.join(tmpdir(), 'sotto-e2e-'));
    this.teardowns.push(() => rm(storageDirectory, { recursive: true }));
    const smtpUrl = await this.mailbox.listen();
    this.teardowns.push(() => this.mailbox.close());
    const port = await getPort({ host: '127.0.0.1' });
    this.url = `http://127.0.0.1:${port}`;

    return {
      ...process.env,
      // Overrides a developer's .env, so that no test registers at a real PBX.
      SIP_URL: '',
      SIP_USERNAME: '',
      SIP_PASSWORD: '',
      ...this.settings,
      DATABASE_URL: database.url,
      PORT: String(port),
      PUBLIC_URL: this.url,
      MASTER_KEY: randomBytes(32).toString('base64'),
      STORAGE_DIRECTORY: storageDirectory,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Sotto <sotto@halden.example>',
    };
  }
}
