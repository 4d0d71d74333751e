import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import { formatListFilter } from '../search/search-tokenizer.js';
import { toUser, USER_COLUMNS, type UserRow } from '../users/user-row.js';
import type { UserSortKey } from '../users/users.repository.js';
import type { AccountStatus, AdminUser, AdminUserQuery } from './admin-users.schemas.js';

type AccountFilter = Pick<AdminUserQuery, 'query' | 'role' | 'status'>;

interface AccountPageOptions {
  after: UserSortKey | null;
  limit: number;
  /** A device that was last seen before this time has expired. */
  deviceCutoff: Date;
}

interface AdminUserRow extends UserRow {
  account_status: AccountStatus;
  device_count: number;
  last_seen_at: Date | null;
}

const MATCHES_FILTER = `($1::tsquery IS NULL OR search_vector @@ $1)
  AND ($2::text IS NULL OR $2 = ANY (roles))
  AND ($3::text IS NULL OR account_status = $3)`;

function getFilterValues({ query, role, status }: AccountFilter): unknown[] {
  return [formatListFilter(query), role, status];
}

@Injectable()
export class AdminUsersRepository {
  constructor(private readonly database: Database) {}

  async findAccounts(
    filter: AccountFilter,
    { after, limit, deviceCutoff }: AccountPageOptions,
  ): Promise<AdminUser[]> {
    const rows = await this.database.query<AdminUserRow>(
      `SELECT ${USER_COLUMNS}, account_status, device_count, last_seen_at
       FROM (
         SELECT * FROM users
         WHERE ${MATCHES_FILTER} AND ($4::text IS NULL OR (display_name, id) > ($4, $5::uuid))
         ORDER BY display_name, id
         LIMIT $6
       ) AS users, LATERAL (
         SELECT count(*) AS device_count, max(last_seen_at) AS last_seen_at
         FROM devices WHERE user_id = users.id AND last_seen_at > $7 AND users.active
       ) AS signed_in_devices
       ORDER BY display_name, id`,
      [...getFilterValues(filter), after?.[0], after?.[1], limit, deviceCutoff],
    );
    return rows.map((row) => ({
      ...toUser(row),
      status: row.account_status,
      deviceCount: row.device_count,
      lastSeen: row.last_seen_at?.toISOString() ?? null,
    }));
  }

  async countAccounts(filter: AccountFilter): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      `SELECT count(*) FROM users WHERE ${MATCHES_FILTER}`,
      getFilterValues(filter),
    );
    return count;
  }

  countAccountsByStatus(): Promise<Record<AccountStatus, number>> {
    return this.database.queryOne(
      `SELECT (SELECT count(*) FROM users WHERE account_status = 'active') AS active,
         (SELECT count(*) FROM users WHERE account_status = 'invited') AS invited,
         (SELECT count(*) FROM users WHERE account_status = 'inactive') AS inactive`,
    );
  }

  findUniqueValues(queryable: Queryable): Promise<Pick<UserRow, 'email' | 'extension'>[]> {
    return queryable.query('SELECT email, extension FROM users');
  }

  async hasMembership(transaction: Queryable, userId: string): Promise<boolean> {
    const { exists } = await transaction.queryOne<{ exists: boolean }>(
      'SELECT EXISTS (SELECT FROM memberships WHERE user_id = $1)',
      [userId],
    );
    return exists;
  }

  async findEmailChangeTime(transaction: Queryable, userId: string): Promise<Date | null> {
    const row = await transaction.queryOne<{ email_changed_at: Date | null }>(
      'SELECT email_changed_at FROM users WHERE id = $1',
      [userId],
    );
    return row.email_changed_at;
  }

  async updateEmailChangeTime(transaction: Queryable, userId: string, changedAt: Date): Promise<void> {
    await transaction.query('UPDATE users SET email_changed_at = $2 WHERE id = $1', [userId, changedAt]);
  }
}
