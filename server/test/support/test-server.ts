import type { NestExpressApplication } from '@nestjs/platform-express';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, inject, onTestFinished, vi } from 'vitest';
import { loadDevConfig } from '../../dev/dev-config.js';
import { ManualClock } from '../../dev/manual-clock.js';
import type { CreateUserRequest, UpdateUserRequest } from '../../src/admin/admin-users.schemas.js';
import { AdminUsersService } from '../../src/admin/admin-users.service.js';
import { createApplication, startApplication } from '../../src/application.js';
import { OPERATOR_ACTOR } from '../../src/audit-log/audit-actor.js';
import type { Config } from '../../src/config/config.js';
import { Database } from '../../src/database/database.js';
import { DevicesService } from '../../src/devices/devices.service.js';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { OrganisationRepository } from '../../src/organisation/organisation.repository.js';
import { TestDatabase } from './test-database.js';
import { TestMailer } from './test-mailer.js';
import { RestClient, TestMember } from './test-member.js';

/** Replaces the development settings, which a developer's .env file can point at real services. */
const TEST_CONFIG: Partial<Config> = {
  databasePoolSize: 5,
  port: 0,
  listenHost: '127.0.0.1',
  publicUrl: 'http://localhost:3000',
  redisUrl: null,
  janus: null,
  sip: null,
  turn: null,
  pushRelayUrl: null,
  tls: null,
  tlsProxyAddresses: [],
  allowedOrigins: [],
  webDirectory: null,
  metricsAddress: null,
};

let lastExtension = 900_000;

export function generateExtension() {
  lastExtension += 1;
  return String(lastExtension);
}

/** Schedules follow the system's clock, and would run a task in the middle of a test. A test runs it itself. */
function disableSchedules(jobQueue: JobQueue) {
  vi.spyOn(jobQueue, 'scheduleTask').mockImplementation((taskName, _schedule, handler) =>
    jobQueue.registerTask(taskName, handler),
  );
}

/** The real application on a temporary database, with a manual clock and a recording mailer. */
export class TestServer {
  app!: NestExpressApplication;
  url!: string;
  private isRunning = false;

  constructor(
    private readonly configOverrides: Partial<Config> = {},
    readonly testDatabase = new TestDatabase(),
    readonly clock = new ManualClock(),
    readonly mailer = new TestMailer(),
  ) {}

  get database() {
    return this.app.get(Database);
  }

  /** Named after the database, so that nodes share both. */
  get storageDirectory() {
    return this.configOverrides.storageDirectory ?? join(tmpdir(), new URL(this.testDatabase.url).pathname);
  }

  /** A client without an access token. */
  get api() {
    return new RestClient(this.url);
  }

  async start() {
    const config = {
      ...loadDevConfig(),
      ...TEST_CONFIG,
      databaseUrl: this.testDatabase.url,
      storageDirectory: this.storageDirectory,
      ...this.configOverrides,
    };
    this.app = await createApplication({ config, clock: this.clock, mailer: this.mailer });
    disableSchedules(this.app.get(JobQueue));
    await startApplication(this.app);
    this.isRunning = true;
    this.url = await this.app.getUrl();
    const organisation = { name: 'Test Bank', defaultLanguage: 'en' };
    await this.app.get(OrganisationRepository).insertIfAbsent(this.database, organisation, this.clock.now());
  }

  /** Shuts the application down, which closes its sockets. The database stays. */
  async stop() {
    if (this.isRunning) {
      this.isRunning = false;
      await this.app.close();
    }
  }

  /** Stops this node, and deletes the database and the storage that it shares with the others. */
  async destroy() {
    await this.stop();
    await this.testDatabase.drop();
    await rm(this.storageDirectory, { force: true, recursive: true });
  }

  /** Returns another node, not yet started, that shares this one's database, clock and mailer. */
  createNode(configOverrides: Partial<Config> = {}) {
    return new TestServer(
      { ...this.configOverrides, ...configOverrides },
      this.testDatabase,
      this.clock,
      this.mailer,
    );
  }

  /** Starts another node, which stops when the calling test ends. */
  async startNode(configOverrides: Partial<Config> = {}) {
    const node = this.createNode(configOverrides);
    onTestFinished(() => node.stop());
    await node.start();
    return node;
  }

  /** Creates a signed-in account. It has no password, which saves the cost of hashing one. */
  async createMember(fields: Partial<CreateUserRequest> = {}) {
    const suffix = randomUUID().slice(0, 8);
    const user = await this.app.get(AdminUsersService).createUser(this.database, {
      email: `member-${suffix}@bank.example`,
      displayName: `Member ${suffix}`,
      extension: generateExtension(),
      roles: ['member'],
      ...fields,
    });
    return this.addDevice({ user });
  }

  createAdmin(fields: Partial<CreateUserRequest> = {}) {
    return this.createMember({ roles: ['member', 'admin'], ...fields });
  }

  /** Signs the same user in on another device, which talks to this node. */
  async addDevice({ user }: Pick<TestMember, 'user'>) {
    const { deviceId, accessToken } = await this.app
      .get(DevicesService)
      .createDevice(this.database, { userId: user.id, platform: 'web', name: null });
    return new TestMember(this.url, user, deviceId, accessToken);
  }

  /** Edits an account as an admin would. */
  updateUser(userId: string, changes: UpdateUserRequest) {
    return this.app.get(AdminUsersService).updateUser(OPERATOR_ACTOR, userId, changes);
  }
}

/** Runs a server for the tests of the calling file or `describe` block. */
export function useTestServer(configOverrides: Partial<Config> = {}) {
  const server = new TestServer(configOverrides);
  beforeAll(async () => {
    await server.testDatabase.createFromTemplate(inject('templateDatabaseName'));
    await server.start();
  });
  afterAll(() => server.destroy());
  return server;
}
