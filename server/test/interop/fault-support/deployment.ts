import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Pool } from 'pg';
import type { SeededAccount } from '../../support/bulk-seed.js';
import { PostgresCluster } from '../../support/postgres-cluster.js';
import { RedisServer } from '../../support/redis-server.js';
import { buildServer, ServerProcess } from '../../support/server-process.js';
import { RestClient } from '../../support/test-member.js';

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

export function createRestClient(nodeUrl: string, { accessToken }: SeededAccount) {
  return new RestClient(nodeUrl, { Authorization: `Bearer ${accessToken}` });
}

/** Two server processes with their own PostgreSQL and Redis, each of which a test can stop and start. */
export async function createDeployment() {
  const postgres = await PostgresCluster.create();
  const redis = await RedisServer.create();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'sotto-storage-'));
  const settings = { DATABASE_URL: postgres.url, REDIS_URL: redis.url, STORAGE_DIRECTORY: storageDirectory };
  const firstNode = await ServerProcess.create(settings);
  const secondNode = await ServerProcess.create(settings);
  // With maxUses 1 the pool keeps no idle connection that a restart could break.
  const database = new Pool({ connectionString: postgres.url, maxUses: 1 });

  async function startServices() {
    await redis.start();
    await postgres.start();
    await buildServer();
    await Promise.all([firstNode.start(), secondNode.start()]);
  }

  async function destroyServices() {
    await Promise.all([firstNode.stop(), secondNode.stop(), database.end()]);
    await Promise.all([postgres.destroy(), redis.stop(), rm(storageDirectory, { recursive: true })]);
  }

  return {
    postgres,
    redis,
    firstNode,
    secondNode,
    database,
    storageDirectory,
    startServices,
    destroyServices,
  };
}
