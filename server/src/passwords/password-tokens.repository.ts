import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';

@Injectable()
export class PasswordTokensRepository {
  constructor(private readonly database: Database) {}

  async replaceToken(
    transaction: Queryable,
    userId: string,
    tokenHash: Buffer,
    expiresAt: Date,
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO password_tokens (user_id, token_hash, expires_at) VALUES ($1, $2, $3)
       ON CONFLICT (user_id) DO UPDATE SET token_hash = $2, expires_at = $3`,
      [userId, tokenHash, expiresAt],
    );
  }

  async findUserId(
    tokenHash: Buffer,
    now: Date,
    queryable: Queryable = this.database,
  ): Promise<string | null> {
    const row = await queryable.queryOptional<{ user_id: string }>(
      'SELECT user_id FROM password_tokens WHERE token_hash = $1 AND expires_at > $2',
      [tokenHash, now],
    );
    return row?.user_id ?? null;
  }

  async deleteExpired(now: Date): Promise<void> {
    await this.database.query('DELETE FROM password_tokens WHERE expires_at <= $1', [now]);
  }
}
