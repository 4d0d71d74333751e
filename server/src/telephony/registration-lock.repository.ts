import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { Pool } from 'pg';
import { SECOND_MS } from '../common/clock.js';
import { Config } from '../config/config.js';
import { createPool } from '../database/pool.js';

/** PostgreSQL releases the lock of a node that froze or lost its network for this long. */
const IDLE_SESSION_TIMEOUT_MS = 15 * SECOND_MS;
/** Shorter, so that such a node closes its SIP trunk before another node acquires the lock. */
const QUERY_TIMEOUT_MS = 10 * SECOND_MS;

/** The advisory lock whose holder registers at the PBX. It lasts as long as a connection of its own. */
@Injectable()
export class RegistrationLockRepository implements OnApplicationShutdown {
  private readonly pool: Pool;

  constructor(config: Config) {
    this.pool = createPool({
      connectionString: config.databaseUrl,
      max: 1,
      idleTimeoutMillis: 0,
      query_timeout: QUERY_TIMEOUT_MS,
      options: `-c idle_session_timeout=${IDLE_SESSION_TIMEOUT_MS}`,
    });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  /** Takes the lock if it is free, and returns whether this node holds it. */
  async tryAcquireLock(): Promise<boolean> {
    const { rows } = await this.pool.query<{ isHeld: boolean }>(
      `SELECT pg_try_advisory_lock(hashtext('sotto:sip-registration')) AS "isHeld"`,
    );
    return rows[0]?.isHeld === true;
  }
}
