import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import type { ConversationType } from '../../src/conversations/conversations.schemas.js';
import { generateToken, hashToken } from '../../src/keys/tokens.js';
import { getIndexTokens } from '../../src/search/search-tokenizer.js';
import type { Role } from '../../src/users/users.schemas.js';

export interface SeededAccount {
  id: string;
  accessToken: string;
  /** `insertConversations` appends to this. */
  conversationIds: string[];
}

export interface SeededConversation {
  id: string;
  type: ConversationType;
  title: string | null;
  /** The first is the creator, and the owner of a group. */
  members: SeededAccount[];
}

/** Inserts signed-in accounts directly, because signing thousands in would hash as many passwords. */
export async function seedAccounts(
  database: { query(statement: string, values?: unknown[]): Promise<unknown> },
  accountCount: number,
  roles: Role[] = ['member'],
): Promise<SeededAccount[]> {
  const accounts = Array.from({ length: accountCount }, () => ({
    id: randomUUID(),
    accessToken: generateToken(),
    conversationIds: [],
  }));
  const ids = accounts.map((account) => account.id);
  await database.query(
    `INSERT INTO organisations (name, default_language, created_at) VALUES ('Load test', 'en', now())
     ON CONFLICT DO NOTHING`,
  );
  await database.query(
    `INSERT INTO users (id, org_id, email, display_name, extension, roles, language, created_at)
     SELECT user_id, organisations.id, user_id || '@load.example', 'Member ' || ordinal,
       100000 + (SELECT count(*) FROM users) + ordinal, $2, 'en', now()
     FROM organisations, unnest($1::uuid[]) WITH ORDINALITY AS input (user_id, ordinal)`,
    [ids, roles],
  );
  await database.query(
    `INSERT INTO devices (user_id, token_hash, platform, last_seen_at, created_at)
     SELECT *, 'android', now(), now() FROM unnest($1::uuid[], $2::bytea[])`,
    [ids, accounts.map((account) => hashToken(account.accessToken))],
  );
  return accounts;
}

/** Inserts `conversations` and their memberships, without messages. One member's rows are scattered, as in use. */
export async function insertConversations(
  database: Pool,
  conversations: SeededConversation[],
): Promise<void> {
  for (const { id, members } of conversations) {
    members.forEach((member) => member.conversationIds.push(id));
  }
  const records = conversations.map(({ id, type, title, members }) => ({
    id,
    type,
    title,
    title_tokens: getIndexTokens(title ?? ''),
    creator_id: members[0]?.id,
    member_ids: members.map((member) => member.id).sort(),
  }));
  await database.query(
    `WITH input AS (
       SELECT * FROM json_to_recordset($1)
         AS input (id uuid, type text, title text, title_tokens text[], creator_id uuid, member_ids uuid[])
       ORDER BY id
     ), inserted AS (
       INSERT INTO conversations (id, org_id, type, title, title_search_vector, direct_member_ids, owner_id,
         created_by, created_at, last_message_at)
       SELECT input.id, organisations.id, type, title, array_to_tsvector(title_tokens),
         CASE WHEN type = 'direct' THEN member_ids END, CASE WHEN type = 'group' THEN creator_id END,
         creator_id, now(), now()
       FROM input, organisations
     )
     INSERT INTO memberships
       (conversation_id, user_id, joined_sequence, last_delivered_sequence, last_read_sequence)
     SELECT id, unnest(member_ids), 1, 0, 0 FROM input`,
    [JSON.stringify(records)],
  );
}

/** Inserts one empty conversation for every `memberCount` consecutive accounts. */
export async function seedConversations(
  database: Pool,
  accounts: SeededAccount[],
  type: ConversationType,
  memberCount: number,
): Promise<void> {
  const title = type === 'group' ? 'Group' : null;
  const conversations = [];
  for (let index = 0; index < accounts.length; index += memberCount) {
    conversations.push({
      id: randomUUID(),
      type,
      title,
      members: accounts.slice(index, index + memberCount),
    });
  }
  await insertConversations(database, conversations);
}
