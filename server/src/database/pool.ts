import { Logger } from '@nestjs/common';
import { Pool, type PoolConfig } from 'pg';
import { SECOND_MS } from '../common/clock.js';

export const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

const logger = new Logger('Database');

/** Creates a pool that survives a PostgreSQL restart: it discards lost connections and opens new ones. */
export function createPool(options: PoolConfig): Pool {
  const pool = new Pool({
    application_name: 'sotto',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // An 'error' event without a listener ends the process. The pool listens on idle clients only.
  pool.on('error', (error) => logger.warn(`idle connection lost: ${error.message}`));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug(`connection lost: ${error.message}`));
  });
  return pool;
}
