import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import { formatTsQuery } from '../search/search-tokenizer.js';
import { toUser, USER_COLUMNS, type UserRow } from '../users/user-row.js';
import type { UserSortKey } from '../users/users.repository.js';
import type { AccountStatus, AdminUser, AdminUserList, AdminUserQuery } from './admin-users.schemas.js';

interface AccountFilter extends Pick<AdminUserQuery, 'role' | 'status'> {
  terms: string[];
}

interface AccountPageOptions {
  after: UserSortKey | null;
  limit: number;
  /** A device that was last seen before this time has expired. */
  deviceCutoff: Date;
}

interface AdminUserRow extends UserRow {
  status: AccountStatus;
  device_count: number;
  last_seen_at: Date | null;
}

const ACCOUNT_STATUS = `CASE WHEN NOT active THEN 'inactive' WHEN password_hash IS NULL THEN 'invited' ELSE 'active' END`;

const MATCHES_FILTER = `($1::tsquery IS NULL OR search_vector @@ $1)
  AND ($2::text IS NULL OR $2 = ANY (roles))
  AND ($3::text IS NULL OR $3 = ${ACCOUNT_STATUS})`;

function getFilterValues({ terms, role, status }: AccountFilter): unknown[] {
  return [terms.length > 0 ? formatTsQuery(terms) : null, role, status];
}

@Injectable()
export class AdminUsersRepository {
  constructor(private readonly database: Database) {}

  async findAccounts(
    filter: AccountFilter,
    { after, limit, deviceCutoff }: AccountPageOptions,
  ): Promise<AdminUser[]> {
    const rows = await this.database.query<AdminUserRow>(
      `SELECT ${USER_COLUMNS}, ${ACCOUNT_STATUS} AS status, device_count, last_seen_at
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
      status: row.status,
      deviceCount: row.device_count,
      lastSeen: row.last_seen_at?.toISOString() ?? null,
    }));
  }

  async countAccounts(filter: AccountFilter): Promise<Pick<AdminUserList, 'totalCount' | 'statusCounts'>> {
    const { totalCount, ...statusCounts } = await this.database.queryOne<
      Record<AccountStatus | 'totalCount', number>
    >(
      `SELECT count(*) FILTER (WHERE is_match) AS "totalCount",
         count(*) FILTER (WHERE status = 'active') AS active,
         count(*) FILTER (WHERE status = 'invited') AS invited,
         count(*) FILTER (WHERE status = 'inactive') AS inactive
       FROM (SELECT ${MATCHES_FILTER} AS is_match, ${ACCOUNT_STATUS} AS status FROM users) AS accounts`,
      getFilterValues(filter),
    );
    return { totalCount, statusCounts };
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
