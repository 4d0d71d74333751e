import { existsSync, readdirSync } from 'node:fs';
import type { Config } from '../config/config.js';
import { connectClient } from '../database/connect-client.js';
import { OperatorError } from '../errors/operator-error.js';

const HAS_TABLES = "to_regclass('organisations') IS NOT NULL";
const HAS_RUNNING_NODE =
  "EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'sotto')";
const REFERS_TO_STORAGE = 'EXISTS (SELECT FROM attachments) OR EXISTS (SELECT FROM archive_entries)';

/** Uses its own connection: these checks run before the migrations, which would fill an empty database. */
async function evaluateCondition(databaseUrl: string, condition: string): Promise<boolean> {
  const client = await connectClient(databaseUrl);
  const { rowCount } = await client.query(`SELECT WHERE ${condition}`).finally(() => client.end());
  return rowCount === 1;
}

export async function assertKeyCanRotate({ databaseUrl }: Config): Promise<void> {
  if (!(await evaluateCondition(databaseUrl, HAS_TABLES))) {
    throw new OperatorError('The database in DATABASE_URL is empty, so it has no key to rotate.');
  }
}

export async function assertRestoreCanComplete({ databaseUrl, storageDirectory }: Config): Promise<void> {
  if (!existsSync(storageDirectory)) {
    throw new OperatorError(`STORAGE_DIRECTORY ${storageDirectory} does not exist: restore it first.`);
  }
  if (!(await evaluateCondition(databaseUrl, HAS_TABLES))) {
    throw new OperatorError('The database in DATABASE_URL is empty: run pg_restore first.');
  }
  if (
    readdirSync(storageDirectory).length === 0 &&
    (await evaluateCondition(databaseUrl, REFERS_TO_STORAGE))
  ) {
    throw new OperatorError(
      `STORAGE_DIRECTORY ${storageDirectory} is empty: mount or restore it first. If no copy is left, create a file named "lost" in it.`,
    );
  }
  if (await evaluateCondition(databaseUrl, HAS_RUNNING_NODE)) {
    throw new OperatorError(
      'A Sotto node is connected to the database in DATABASE_URL: stop every node first.',
    );
  }
}
