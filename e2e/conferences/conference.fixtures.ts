import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { CoturnServer } from '../../server/test/support/coturn-server';
import { JanusServer } from '../../server/test/support/janus-server';
import { PostgresCluster } from '../../server/test/support/postgres-cluster';
import { RedisServer } from '../../server/test/support/redis-server';
import { test as baseTest } from '../support/fixtures';

const WORKER_FIXTURE_OPTIONS = { scope: 'worker', timeout: 120_000 } as const;

interface WorkerFixtures {
  /** Holds the configurations that operators copy. */
  deployDirectory: string;
  services: { janus: JanusServer; coturn: CoturnServer; redis: RedisServer };
  secondNodeUrl: string;
}

interface TestFixtures {
  /** A page without the app, for the peer connections of scripted participants. */
  mediaPage: Page;
}

/** Runs the organisation with its own Janus, coturn, Redis and PostgreSQL, inside the network namespace. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  deployDirectory: [path.resolve(__dirname, '../../deploy'), { scope: 'worker' }],

  services: [
    async ({ deployDirectory }, provideFixture) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'sotto-conferences-'));
      const janus = await JanusServer.create(path.join(deployDirectory, 'janus'), directory);
      const coturn = new CoturnServer(path.join(deployDirectory, 'coturn/turnserver.conf'), directory);
      const redis = await RedisServer.create();
      const postgres = await PostgresCluster.create();
      // The developer's database server cannot be reached from the namespace.
      process.env.DATABASE_URL = postgres.url;
      try {
        for (const service of [janus, coturn, redis, postgres]) await service.start();
        await provideFixture({ janus, coturn, redis });
      } finally {
        await Promise.all([janus.stop(), coturn.stop(), redis.stop(), postgres.destroy()]);
        await rm(directory, { recursive: true });
      }
    },
    WORKER_FIXTURE_OPTIONS,
  ],

  serverSettings: [
    ({ services: { janus, coturn, redis } }, provideFixture) =>
      provideFixture({
        JANUS_URL: janus.url,
        JANUS_API_SECRET: janus.apiSecret,
        TURN_URLS: coturn.urls.join(),
        TURN_SECRET: coturn.secret,
        REDIS_URL: redis.url,
        PUSH_RELAY_URL: '',
        WEB_PUSH_HOSTS: '',
      }),
    WORKER_FIXTURE_OPTIONS,
  ],

  secondNodeUrl: [
    async ({ organisation }, provideFixture) => provideFixture(await organisation.server.startNode()),
    WORKER_FIXTURE_OPTIONS,
  ],

  mediaPage: async ({ page, organisation }, provideFixture) => {
    await page.goto(`${organisation.server.url}/health`);
    await provideFixture(page);
  },
});
