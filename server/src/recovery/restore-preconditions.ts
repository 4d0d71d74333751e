import { existsSync } from 'node:fs';
import type { Config } from '../config/config.js';
import { connectClient } from '../database/connect-client.js';
import { OperatorError } from '../errors/operator-error.js';

/** Runs before the migrations, which would fill an empty database, and before this process opens a pool. */
export async function assertRestoreCanComplete({ databaseUrl, storageDirectory }: Config): Promise<void> {
  if (!existsSync(storageDirectory)) {
    throw new OperatorError(`STORAGE_DIRECTORY ${storageDirectory} does not exist: restore it first.`);
  }
  const client = await connectClient(databaseUrl);
  const { rows } = await client
    .query<{ hasTables: boolean; hasRunningNode: boolean }>(
      `SELECT to_regclass('organisations') IS NOT NULL AS "hasTables", EXISTS (
         SELECT FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'sotto'
       ) AS "hasRunningNode"`,
    )
    .finally(() => client.end());
  const [state] = rows;
  if (!state?.hasTables) {
    throw new OperatorError('The database in DATABASE_URL is empty: run pg_restore first.');
  }
  if (state.hasRunningNode) {
    throw new OperatorError(
      'A Sotto node is connected to the database in DATABASE_URL: stop every node first.',
    );
  }
}
