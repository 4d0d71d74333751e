import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import { formatTsQuery, getIndexTokens } from '../search/search-tokenizer.js';
import { toUser, USER_COLUMNS, type UserRow } from './user-row.js';
import type { User } from './users.schemas.js';

type UserFields = Pick<
  User,
  'email' | 'displayName' | 'title' | 'department' | 'extension' | 'roles' | 'active' | 'language'
>;

export type UserScope = 'active-members' | 'all-accounts';
export type UserSortKey = [displayName: string, id: string];

interface UserFilter {
  scope: UserScope;
  /** Each must be the prefix of a word; an empty list matches everyone. */
  terms: string[];
  after: UserSortKey | null;
  limit: number;
}

const FIELD_COLUMNS =
  'email, display_name, title, department, extension, roles, active, language, search_vector';
const FIELD_PARAMETERS = '$1, $2, $3, $4, $5, $6, $7, $8, array_to_tsvector($9)';

function getFieldValues({
  email,
  displayName,
  title,
  department,
  extension,
  roles,
  active,
  language,
}: UserFields): unknown[] {
  const searchableValues = [email, displayName, title, department, extension];
  return [...searchableValues, roles, active, language, getIndexTokens(searchableValues.join(' '))];
}

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  /** Returns the users that exist, inactive ones too, ordered by name. */
  async findByIds(userIds: readonly string[], queryable: Queryable = this.database): Promise<User[]> {
    const rows = await queryable.query<UserRow>(
      `SELECT ${USER_COLUMNS} FROM users WHERE id = ANY ($1) ORDER BY display_name, id`,
      [userIds],
    );
    return rows.map(toUser);
  }

  /** Users are never deleted, so an id that was read from the database always has its row. */
  async getById(userId: string): Promise<User> {
    return toUser(
      await this.database.queryOne<UserRow>(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]),
    );
  }

  /** The subquery keeps PostgreSQL from computing the presence of every match before it applies `limit`. */
  async findMatching({ scope, terms, after, limit }: UserFilter): Promise<User[]> {
    const rows = await this.database.query<UserRow>(
      `SELECT ${USER_COLUMNS} FROM (
         SELECT * FROM users
         WHERE ($1 OR is_active_member)
           AND ($2::tsquery IS NULL OR search_vector @@ $2)
           AND ($3::text IS NULL OR (display_name, id) > ($3, $4::uuid))
         ORDER BY display_name, id
         LIMIT $5
       ) AS users
       ORDER BY display_name, id`,
      [
        scope === 'all-accounts',
        terms.length > 0 ? formatTsQuery(terms) : null,
        after?.[0],
        after?.[1],
        limit,
      ],
    );
    return rows.map(toUser);
  }

  async insertUser(
    transaction: Queryable,
    orgId: string,
    fields: UserFields,
    createdAt: Date,
  ): Promise<User> {
    const row = await transaction.queryOne<UserRow>(
      `INSERT INTO users (${FIELD_COLUMNS}, org_id, created_at) VALUES (${FIELD_PARAMETERS}, $10, $11)
       RETURNING ${USER_COLUMNS}`,
      [...getFieldValues(fields), orgId, createdAt],
    );
    return toUser(row);
  }

  async updateUser(transaction: Queryable, userId: string, fields: UserFields): Promise<User> {
    const row = await transaction.queryOne<UserRow>(
      `UPDATE users SET (${FIELD_COLUMNS}) = (${FIELD_PARAMETERS}) WHERE id = $10 RETURNING ${USER_COLUMNS}`,
      [...getFieldValues(fields), userId],
    );
    return toUser(row);
  }

  async updateLanguage(userId: string, language: string): Promise<User> {
    const row = await this.database.queryOne<UserRow>(
      `UPDATE users SET language = $2 WHERE id = $1 RETURNING ${USER_COLUMNS}`,
      [userId, language],
    );
    return toUser(row);
  }

  /** Serialises transactions that can remove an admin, so that two admins cannot remove each other. */
  async lockAdminRole(transaction: Queryable): Promise<void> {
    await transaction.query("SELECT pg_advisory_xact_lock(hashtext('sotto:admin-role'))");
  }

  async hasActiveAdmin(transaction: Queryable): Promise<boolean> {
    const row = await transaction.queryOptional(
      "SELECT 1 FROM users WHERE active AND 'admin' = ANY (roles) LIMIT 1",
    );
    return row !== null;
  }
}
