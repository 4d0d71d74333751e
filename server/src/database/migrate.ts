import { Logger } from '@nestjs/common';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import { resolve } from 'node:path';
import { jobLogger } from '../jobs/job-logger.js';
import { connectClient } from './connect-client.js';

const MIGRATIONS_DIRECTORY = resolve(import.meta.dirname, '../../migrations');

const logger = new Logger('Migrations');

/** Applies pending migrations. Nodes that start together wait for each other on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    // One lock covers both migration tools; closing the connection releases it.
    await client.query("SELECT pg_advisory_lock(hashtext('sotto:migrations'))");
    await runJobQueueMigrations({ connectionString: databaseUrl, logger: jobLogger });
    const migrations = await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
    for (const { name } of migrations) {
      logger.log(`applied migration ${name}`);
    }
  } finally {
    await client.end();
  }
}
