import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import { formatTsQuery, getIndexTokens } from '../search/search-tokenizer.js';
import { getNameCollation } from './name-collation.js';
import { toUser, USER_COLUMNS, type UserRow } from './user-row.js';
import type { User } from './users.schemas.js';

type UserFields = Pick<
  User,
  'email' | 'displayName' | 'title' | 'department' | 'extension' | 'roles' | 'active' | 'language'
>;

export type UserSortKey = [displayName: string, id: string];

interface UserFilter {
  /** Each must be the prefix of a word; an empty list matches everyone. */
  terms: string[];
  after: UserSortKey | null;
  /** Decides the order of names. */
  language?: string;
  limit: number;
}

const FIELD_COLUMNS =
  'email, display_name, title, department, extension, roles, active, language, search_vector';
/** Selects FIELD_COLUMNS from FIELD_INPUT, the result of `serialiseFields` in $1. */
const FIELD_VALUES = `email, "displayName", title, department, extension, roles, active, language,
  array_to_tsvector("searchTokens")`;
const FIELD_INPUT = `json_to_recordset($1) AS input (email text, "displayName" text, title text, department text,
  extension text, roles text[], active boolean, language text, "searchTokens" text[])`;

function serialiseFields(users: UserFields[]): string {
  return JSON.stringify(
    users.map((user) => {
      const searchableText = [user.email, user.displayName, user.title, user.department, user.extension].join(
        ' ',
      );
      return { ...user, searchTokens: getIndexTokens(searchableText) };
    }),
  );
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
  async getById(userId: string, queryable: Queryable = this.database): Promise<User> {
    return toUser(
      await queryable.queryOne<UserRow>(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]),
    );
  }

  /** Also finds an inactive member. */
  async findMemberByExtension(extension: string): Promise<User | null> {
    const row = await this.database.queryOptional<UserRow>(
      `SELECT ${USER_COLUMNS} FROM users WHERE extension = $1 AND 'member' = ANY (roles)`,
      [extension],
    );
    return row && toUser(row);
  }

  /** Returns those of `userIds` that are not the id of an active member. */
  async findUnavailableIds(transaction: Queryable, userIds: string[]): Promise<string[]> {
    const rows = await transaction.query<{ user_id: string }>(
      `SELECT user_id FROM unnest($1::uuid[]) AS user_id
       WHERE NOT EXISTS (SELECT FROM users WHERE id = user_id AND is_active_member)`,
      [userIds],
    );
    return rows.map((row) => row.user_id);
  }

  /** Only the root collation has an index. For any other the subquery sorts every match, so it reads no other column. */
  async findMatchingUsers({ terms, after, language, limit }: UserFilter): Promise<User[]> {
    const collatedName = `display_name COLLATE "${getNameCollation(language)}"`;
    const rows = await this.database.query<UserRow>(
      `SELECT ${USER_COLUMNS} FROM (
         SELECT id FROM users
         WHERE is_active_member
           AND ($1::tsquery IS NULL OR search_vector @@ $1)
           AND ($2::text IS NULL OR (${collatedName}, id) > ($2, $3::uuid))
         ORDER BY ${collatedName}, id
         LIMIT $4
       ) AS page JOIN users USING (id)
       ORDER BY ${collatedName}, id`,
      [terms.length > 0 ? formatTsQuery(terms) : null, after?.[0], after?.[1], limit],
    );
    return rows.map(toUser);
  }

  async insertUsers(
    transaction: Queryable,
    orgId: string,
    users: UserFields[],
    createdAt: Date,
  ): Promise<User[]> {
    const rows = await transaction.query<UserRow>(
      `INSERT INTO users (${FIELD_COLUMNS}, org_id, created_at)
       SELECT ${FIELD_VALUES}, $2, $3 FROM ${FIELD_INPUT}
       RETURNING ${USER_COLUMNS}`,
      [serialiseFields(users), orgId, createdAt],
    );
    return rows.map(toUser);
  }

  async updateUser(transaction: Queryable, userId: string, fields: UserFields): Promise<User> {
    const row = await transaction.queryOne<UserRow>(
      `UPDATE users SET (${FIELD_COLUMNS}) = (SELECT ${FIELD_VALUES} FROM ${FIELD_INPUT})
       WHERE id = $2 RETURNING ${USER_COLUMNS}`,
      [serialiseFields([fields]), userId],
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
