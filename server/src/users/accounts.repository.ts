import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { toUser, USER_COLUMNS, type UserRow } from './user-row.js';
import type { User } from './users.schemas.js';

/** A user with their credentials. It never leaves the server. */
export interface Account {
  user: User;
  /** Null until the invitation is accepted. */
  passwordHash: string | null;
}

interface AccountRow extends UserRow {
  password_hash: string | null;
}

const SELECT_ACCOUNT = `SELECT ${USER_COLUMNS}, password_hash FROM users`;

function toAccount(row: AccountRow): Account {
  return { user: toUser(row), passwordHash: row.password_hash };
}

@Injectable()
export class AccountsRepository {
  constructor(private readonly database: Database) {}

  async findByEmail(email: string): Promise<Account | null> {
    const row = await this.database.queryOptional<AccountRow>(`${SELECT_ACCOUNT} WHERE email = $1`, [email]);
    return row && toAccount(row);
  }

  /**
   * Every transaction that grants or withdraws access takes this lock before it touches the user's
   * challenges, password token or devices, so a sign-in is serialised with deactivation and password changes.
   */
  async lockAccount(transaction: Queryable, userId: string): Promise<Account> {
    const row = await transaction.queryOptional<AccountRow>(
      `${SELECT_ACCOUNT} WHERE id = $1 FOR NO KEY UPDATE`,
      [userId],
    );
    if (!row) {
      throw new ApiError('not_found', `user ${userId} does not exist`);
    }
    return toAccount(row);
  }

  async getPasswordHash(userId: string): Promise<string | null> {
    const row = await this.database.queryOne<Pick<AccountRow, 'password_hash'>>(
      'SELECT password_hash FROM users WHERE id = $1',
      [userId],
    );
    return row.password_hash;
  }

  async updatePasswordHash(transaction: Queryable, userId: string, passwordHash: string): Promise<void> {
    await transaction.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
  }

  /** Invalidates every code and link that was mailed to the user. */
  async deleteMailedSecrets(transaction: Queryable, userId: string): Promise<void> {
    await transaction.query('DELETE FROM sign_in_challenges WHERE user_id = $1', [userId]);
    await transaction.query('DELETE FROM password_tokens WHERE user_id = $1', [userId]);
  }
}
