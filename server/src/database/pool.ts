import { Logger } from '@nestjs/common';
import { Pool, type PoolConfig } from 'pg';
import { SECOND_MS } from '../common/clock.js';

export const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
/** Releases the locks of a node that froze or lost its network during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 15 * SECOND_MS;
/** Longer than IDLE_TRANSACTION_TIMEOUT_MS, so that a statement that waits for such a lock still succeeds. */
const STATEMENT_TIMEOUT_MS = 60 * SECOND_MS;
/** Measured by the client, so it also expires when PostgreSQL stops answering without closing the socket. */
export const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 5 * SECOND_MS;
/** The operating system's default is two hours. */
const KEEP_ALIVE_DELAY_MS = 10 * SECOND_MS;

const logger = new Logger('Database');

/** Creates a pool that survives a PostgreSQL restart: it discards lost connections and opens new ones. */
export function createPool(options: PoolConfig): Pool {
  const pool = new Pool({
    application_name: 'sotto',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...options,
  });
  // An 'error' event without a listener ends the process. The pool listens on idle clients only.
  pool.on('error', (error) => logger.warn(`idle connection lost: ${error.message}`));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug(`connection lost: ${error.message}`));
  });
  return pool;
}
