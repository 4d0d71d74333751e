import { existsSync, readdirSync } from 'node:fs';
import type { Config } from '../config/config.js';
import { OperatorError } from '../errors/operator-error.js';
import { hasRunningNode, hasStorageReferences, hasTables } from './preconditions.repository.js';

export async function assertKeyCanRotate({ databaseUrl }: Config): Promise<void> {
  if (!(await hasTables(databaseUrl))) {
    throw new OperatorError('The database in DATABASE_URL is empty, so it has no key to rotate.');
  }
}

export async function assertRestoreCanComplete({ databaseUrl, storageDirectory }: Config): Promise<void> {
  if (!existsSync(storageDirectory)) {
    throw new OperatorError(`STORAGE_DIRECTORY ${storageDirectory} does not exist: restore it first.`);
  }
  if (!(await hasTables(databaseUrl))) {
    throw new OperatorError('The database in DATABASE_URL is empty: run pg_restore first.');
  }
  if (readdirSync(storageDirectory).length === 0 && (await hasStorageReferences(databaseUrl))) {
    throw new OperatorError(
      `STORAGE_DIRECTORY ${storageDirectory} is empty: mount or restore it first. If no copy is left, create a file named "lost" in it.`,
    );
  }
  if (await hasRunningNode(databaseUrl)) {
    throw new OperatorError(
      'A Sotto node is connected to the database in DATABASE_URL: stop every node first.',
    );
  }
}
