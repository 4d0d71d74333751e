import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';

interface Counter {
  attemptCount: number;
  expiresAt: Date;
}

@Injectable()
export class ThrottleRepository {
  constructor(private readonly database: Database) {}

  /** Counts one attempt. A new or expired counter starts a window that ends at `expiresAt`. */
  incrementCounter(keyHash: Buffer, now: Date, expiresAt: Date): Promise<Counter> {
    return this.database.queryOne(
      `INSERT INTO throttle_counters AS counter (key_hash, attempt_count, expires_at) VALUES ($1, 1, $3)
       ON CONFLICT (key_hash) DO UPDATE SET
         attempt_count = CASE WHEN counter.expires_at > $2 THEN counter.attempt_count + 1 ELSE 1 END,
         expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
       RETURNING attempt_count AS "attemptCount", expires_at AS "expiresAt"`,
      [keyHash, now, expiresAt],
    );
  }

  async decrementCounter(keyHash: Buffer): Promise<void> {
    await this.database.query(
      'UPDATE throttle_counters SET attempt_count = attempt_count - 1 WHERE key_hash = $1 AND attempt_count > 0',
      [keyHash],
    );
  }

  async deleteCounter(keyHash: Buffer): Promise<void> {
    await this.database.query('DELETE FROM throttle_counters WHERE key_hash = $1', [keyHash]);
  }

  async deleteExpired(now: Date): Promise<void> {
    await this.database.query('DELETE FROM throttle_counters WHERE expires_at <= $1', [now]);
  }
}
