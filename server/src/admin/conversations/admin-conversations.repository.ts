import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../../database/database.js';
import { formatTsQuery } from '../../search/search-tokenizer.js';
import type { AdminConversation, AdminConversationQuery } from './admin-conversations.schemas.js';

interface ConversationFilter extends Pick<AdminConversationQuery, 'type' | 'archiving'> {
  terms: string[];
}

interface ConversationRow extends Omit<AdminConversation, 'createdAt'> {
  createdAt: Date;
}

const NAMED_CONVERSATIONS = 'conversations AS named JOIN conversation_names ON conversation_id = named.id';

const CONVERSATION_COLUMNS = `named.id, type, name, archived, named.created_at AS "createdAt",
  owner.id AS "ownerId", owner.display_name AS "ownerName",
  (SELECT count(*) FROM memberships WHERE conversation_id = named.id) AS "memberCount"`;

const JOIN_OWNER = `LEFT JOIN users AS owner
  ON owner.id = (SELECT user_id FROM conversation_owners WHERE conversation_id = named.id)`;

/**
 * Returns the condition for `getFilterValues`. A group is searched by its title, and a direct chat by the
 * accounts of its two members. Each term's accounts are looked up once, instead of joined to every chat.
 */
function formatFilterCondition({ terms }: ConversationFilter): string {
  const termConditions = terms.map((_, index) => {
    const term = `($3::tsquery[])[${index + 1}]`;
    const userIds = `SELECT id FROM users WHERE search_vector @@ ${term}`;
    return `CASE WHEN type = 'group' THEN title_search_vector @@ ${term}
      ELSE direct_member_ids[1] IN (${userIds}) OR direct_member_ids[2] IN (${userIds}) END`;
  });
  // PostgreSQL cannot infer the type of an unused parameter, so $3 also appears when there are no terms.
  return `($1::text IS NULL OR type = $1) AND ($2::text IS NULL OR archived = ($2 = 'on'))
    AND (cardinality($3::tsquery[]) = 0 OR ${['true', ...termConditions].join(' AND ')})`;
}

function getFilterValues({ type, archiving, terms }: ConversationFilter): unknown[] {
  return [type, archiving, terms.map((term) => formatTsQuery([term]))];
}

function toConversation(row: ConversationRow): AdminConversation {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

@Injectable()
export class AdminConversationsRepository {
  constructor(private readonly database: Database) {}

  /** Returns the conversations of `filter.type`, ordered by name. */
  async findConversations(
    filter: ConversationFilter & { type: AdminConversation['type'] },
    after: [isDirect: boolean, name: string, id: string] | null,
    limit: number,
  ): Promise<AdminConversation[]> {
    const rows = await this.database.query<ConversationRow>(
      `SELECT ${CONVERSATION_COLUMNS} FROM (
         SELECT id, type, name, archived, created_at FROM ${NAMED_CONVERSATIONS}
         WHERE ${formatFilterCondition(filter)}
           AND ($4::boolean IS NULL OR (type = 'direct', name, id) > ($4, $5, $6::uuid))
         ORDER BY name, id
         LIMIT $7
       ) AS named ${JOIN_OWNER}
       ORDER BY name, named.id`,
      [...getFilterValues(filter), after?.[0], after?.[1], after?.[2], limit],
    );
    return rows.map(toConversation);
  }

  async countConversations(filter: ConversationFilter): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      `SELECT count(*) FROM conversations WHERE ${formatFilterCondition(filter)}`,
      getFilterValues(filter),
    );
    return count;
  }

  async findGroup(queryable: Queryable, groupId: string): Promise<AdminConversation | null> {
    const row = await queryable.queryOptional<ConversationRow>(
      `SELECT ${CONVERSATION_COLUMNS} FROM ${NAMED_CONVERSATIONS} ${JOIN_OWNER}
       WHERE named.id = $1 AND type = 'group'`,
      [groupId],
    );
    return row && toConversation(row);
  }
}
