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

/** A group is searched by its title, and a direct chat by the accounts of its two members. */
const NAMED_CONVERSATIONS = `(
  SELECT conversations.id, type, archived, conversations.created_at, name,
    coalesce(first.search_vector || second.search_vector, title_search_vector) AS search_vector
  FROM conversations
    JOIN conversation_names ON conversation_id = conversations.id
    LEFT JOIN users AS first ON first.id = direct_member_ids[1]
    LEFT JOIN users AS second ON second.id = direct_member_ids[2]
) AS named`;

const CONVERSATION_COLUMNS = `named.id, type, name, archived, named.created_at AS "createdAt",
  owner.id AS "ownerId", owner.display_name AS "ownerName",
  (SELECT count(*) FROM memberships WHERE conversation_id = named.id) AS "memberCount"`;

const JOIN_OWNER = `LEFT JOIN users AS owner
  ON owner.id = (SELECT user_id FROM conversation_owners WHERE conversation_id = named.id)`;

const MATCHES_FILTER = `($1::text IS NULL OR type = $1)
  AND ($2::text IS NULL OR archived = ($2 = 'on'))
  AND ($3::tsquery IS NULL OR search_vector @@ $3)`;

function getFilterValues({ type, archiving, terms }: ConversationFilter): unknown[] {
  return [type, archiving, terms.length > 0 ? formatTsQuery(terms) : null];
}

function toConversation(row: ConversationRow): AdminConversation {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

@Injectable()
export class AdminConversationsRepository {
  constructor(private readonly database: Database) {}

  /** Returns the groups by name, then the direct chats by name. */
  async findConversations(
    filter: ConversationFilter,
    after: [isDirect: boolean, name: string, id: string] | null,
    limit: number,
  ): Promise<AdminConversation[]> {
    const rows = await this.database.query<ConversationRow>(
      `SELECT ${CONVERSATION_COLUMNS} FROM (
         SELECT id, type, name, archived, created_at FROM ${NAMED_CONVERSATIONS}
         WHERE ${MATCHES_FILTER} AND ($4::boolean IS NULL OR (type = 'direct', name, id) > ($4, $5, $6::uuid))
         ORDER BY type = 'direct', name, id
         LIMIT $7
       ) AS named ${JOIN_OWNER}
       ORDER BY type = 'direct', name, named.id`,
      [...getFilterValues(filter), after?.[0], after?.[1], after?.[2], limit],
    );
    return rows.map(toConversation);
  }

  async countConversations(filter: ConversationFilter): Promise<number> {
    const { count } = await this.database.queryOne<{ count: number }>(
      `SELECT count(*) FROM ${NAMED_CONVERSATIONS} WHERE ${MATCHES_FILTER}`,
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
