import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../../database/database.js';
import { formatTsQuery } from '../../search/search-tokenizer.js';
import { getNameCollation } from '../../users/name-collation.js';
import type { AdminConversation, AdminConversationQuery } from './admin-conversations.schemas.js';

export interface ConversationFilter extends Pick<AdminConversationQuery, 'archiving'> {
  type: AdminConversation['type'];
  terms: string[];
}

export type ConversationSortKey = [isDirect: boolean, name: string, id: string];

interface ConversationRow extends Omit<AdminConversation, 'createdAt'> {
  createdAt: Date;
}

/** A shorter term usually matches so many accounts that reading every direct chat is faster than looking theirs up. */
const MIN_LOOKUP_TERM_LENGTH = 3;

/** The same rows as `type = 'group'`, but an index covers this condition. */
const IS_GROUP = 'direct_member_ids IS NULL';

/** A group's name needs none of the joins in `conversation_names`. */
const NAMED_CONVERSATIONS = {
  group: `(SELECT *, title COLLATE "${getNameCollation()}" AS name FROM conversations) AS named`,
  direct: 'conversations AS named JOIN conversation_names ON conversation_id = named.id',
};

const CONVERSATION_COLUMNS = `named.id, type, name, archived, named.created_at AS "createdAt",
  owner.id AS "ownerId", owner.display_name AS "ownerName",
  (SELECT count(*) FROM memberships WHERE conversation_id = named.id) AS "memberCount"`;

/** Without the LIMIT, PostgreSQL hashes every user to find the owners of one page. */
const JOIN_OWNER = `LEFT JOIN LATERAL (
  SELECT id, display_name FROM users
  WHERE id = (SELECT user_id FROM conversation_owners WHERE conversation_id = named.id) LIMIT 1
) AS owner ON true`;

/** Returns a condition for each term: that it matches a member of the direct chat. Only the longest is looked up. */
function formatMemberConditions(terms: string[]): string[] {
  const [longestTerm] = terms.toSorted((left, right) => right.length - left.length);
  return terms.map((term, index) => {
    const userIds = `SELECT id FROM users WHERE search_vector @@ ($2::tsquery[])[${index + 1}]`;
    return term === longestTerm && term.length >= MIN_LOOKUP_TERM_LENGTH
      ? `id IN (SELECT conversation_id FROM memberships WHERE user_id IN (${userIds}))`
      : `(direct_member_ids[1] IN (${userIds}) OR direct_member_ids[2] IN (${userIds}))`;
  });
}

/**
 * Returns the condition for `getFilterValues`. A group is searched by its title, and a direct chat by the
 * accounts of its two members.
 */
function formatFilterCondition({ type, terms }: ConversationFilter): string {
  const archivingCondition = "($1::text IS NULL OR archived = ($1 = 'on'))";
  if (type === 'group') {
    return `${archivingCondition} AND ${IS_GROUP} AND title_search_vector @@ ALL ($2::tsquery[])`;
  }
  const termConditions = formatMemberConditions(terms);
  // PostgreSQL cannot infer the type of an unused parameter, so $2 also appears when there are no terms.
  return [archivingCondition, `NOT ${IS_GROUP}`, '$2::tsquery[] IS NOT NULL', ...termConditions].join(
    ' AND ',
  );
}

function getFilterValues({ archiving, terms }: ConversationFilter): unknown[] {
  return [archiving, terms.map((term) => formatTsQuery([term]))];
}

function toConversation(row: ConversationRow): AdminConversation {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

@Injectable()
export class AdminConversationsRepository {
  constructor(private readonly database: Database) {}

  /** Returns the conversations of `filter.type`, ordered by name. */
  async findConversations(
    filter: ConversationFilter,
    after: ConversationSortKey | null,
    limit: number,
  ): Promise<AdminConversation[]> {
    const rows = await this.database.query<ConversationRow>(
      `SELECT ${CONVERSATION_COLUMNS} FROM (
         SELECT id, type, name, archived, created_at FROM ${NAMED_CONVERSATIONS[filter.type]}
         WHERE ${formatFilterCondition(filter)}
           AND ($3::boolean IS NULL OR (type = 'direct', name, id) > ($3, $4, $5::uuid))
         ORDER BY name, id
         LIMIT $6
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
      `SELECT ${CONVERSATION_COLUMNS} FROM ${NAMED_CONVERSATIONS.group} ${JOIN_OWNER}
       WHERE named.id = $1 AND type = 'group'`,
      [groupId],
    );
    return row && toConversation(row);
  }
}
