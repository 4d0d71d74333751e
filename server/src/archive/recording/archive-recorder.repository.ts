import { Injectable } from '@nestjs/common';
import type { LockedConversation } from '../../conversation-store/locked-conversation.js';
import type { Queryable } from '../../database/database.js';
import { getIndexTokens } from '../../search/search-tokenizer.js';
import type { StoredEntry } from '../entry.schemas.js';
import type { ChainHead } from '../integrity/entry-hash.js';

const FIND_CHAIN_HEADS = {
  name: 'find_chain_heads',
  text: `SELECT conversation_id AS "conversationId", id AS "folderId", entry_count AS "entryNumber",
      encode(head_hash, 'hex') AS hash
    FROM archive_folders WHERE conversation_id = ANY ($1)`,
};

const INSERT_ENTRIES = {
  name: 'insert_archive_entries',
  text: `WITH input AS (
      SELECT * FROM json_to_recordset($1) AS input (version smallint, "folderId" uuid, "entryNumber" integer,
        action text, "messageId" uuid, "senderId" uuid, "senderName" text, "senderEmail" text, kind text,
        body text, "attachmentKey" text, details jsonb, "createdAt" timestamptz, "recordedAt" timestamptz,
        "previousHash" text, hash text, "searchTokens" text)
    ), advanced AS (
      UPDATE archive_folders
      SET entry_count = "entryNumber", head_hash = decode(hash, 'hex'), last_entry_at = "recordedAt"
      FROM (SELECT DISTINCT ON ("folderId") "folderId", "entryNumber", hash, "recordedAt"
        FROM input ORDER BY "folderId", "entryNumber" DESC) heads
      WHERE id = ANY ($2) AND id = "folderId"
    )
    INSERT INTO archive_entries (version, folder_id, entry_number, action, message_id, sender_id, sender_name,
      sender_email, kind, body, attachment_key, details, created_at, recorded_at, previous_hash, hash,
      attachment_id, search_vector)
    SELECT version, "folderId", "entryNumber", action, "messageId", "senderId", "senderName", "senderEmail", kind,
      body, "attachmentKey", details, "createdAt", "recordedAt", decode("previousHash", 'hex'), decode(hash, 'hex'),
      (details #>> '{attachment,id}')::uuid, array_to_tsvector(string_to_array("searchTokens", ' '))
    FROM input`,
};

function getSearchTokens({ body, details }: StoredEntry): string {
  const texts = [
    body,
    details.previousBody,
    details.attachment?.fileName,
    details.location?.placeLabel,
    details.emoji,
  ];
  return getIndexTokens(texts.join(' ')).join(' ');
}

@Injectable()
export class ArchiveRecorderRepository {
  async isArchivingDefault(transaction: Queryable): Promise<boolean> {
    const row = await transaction.queryOne<{ archive_new_conversations: boolean }>(
      'SELECT archive_new_conversations FROM organisations',
    );
    return row.archive_new_conversations;
  }

  /** Creates or renames the conversation's folder, and returns its id. */
  async upsertFolder(
    transaction: Queryable,
    conversation: LockedConversation,
    name: string,
  ): Promise<string> {
    const { id } = await transaction.queryOne<{ id: string }>(
      `INSERT INTO archive_folders (conversation_id, type, name, search_vector, created_at, last_entry_at)
       VALUES ($1, $2, $3, array_to_tsvector($4::text[]), $5, $5)
       ON CONFLICT (conversation_id) DO UPDATE SET name = excluded.name, search_vector = excluded.search_vector
       RETURNING id`,
      [conversation.id, conversation.initialState.type, name, getIndexTokens(name), conversation.now],
    );
    return id;
  }

  async insertParticipants(
    transaction: Queryable,
    folderId: string,
    { memberIds, actorIds }: { memberIds: string[]; actorIds: string[] },
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO archive_participants (folder_id, user_id, was_member)
       SELECT DISTINCT $1::uuid, user_id, user_id = ANY ($2) FROM unnest($2::uuid[] || $3::uuid[]) AS user_id
       ON CONFLICT (folder_id, user_id) DO UPDATE SET was_member = true
       WHERE excluded.was_member AND NOT archive_participants.was_member`,
      [folderId, memberIds, actorIds],
    );
  }

  /** Stores `archivingChange`. Returns the time of the previous change, or else of the conversation's creation. */
  async updateArchiving(
    transaction: Queryable,
    conversation: LockedConversation,
    folderId: string,
  ): Promise<Date> {
    const row = await transaction.queryOne<{ changed_at: Date }>(
      `WITH updated AS (
         UPDATE conversations SET archived = $2, archive_folder_id = $3, archiving_changed_at = $4 WHERE id = $1
       )
       SELECT coalesce(
         (SELECT recorded_at FROM archive_entries WHERE folder_id = $3 ORDER BY entry_number DESC LIMIT 1),
         created_at
       ) AS changed_at FROM conversations WHERE id = $1`,
      [conversation.id, conversation.archivingChange === 'enabled', folderId, conversation.now],
    );
    return row.changed_at;
  }

  /** Returns the head of each conversation's chain, by conversation id. */
  async findChainHeads(transaction: Queryable, conversationIds: string[]): Promise<Map<string, ChainHead>> {
    const rows = await transaction.query<ChainHead & { conversationId: string }>(FIND_CHAIN_HEADS, [
      conversationIds,
    ]);
    return new Map(rows.map((row) => [row.conversationId, row]));
  }

  /** Inserts `entries` and advances their folders' heads, in one round trip. */
  async insertEntries(transaction: Queryable, entries: StoredEntry[]): Promise<void> {
    const records = entries.map((entry) => ({ searchTokens: getSearchTokens(entry), ...entry }));
    const folderIds = [...new Set(entries.map((entry) => entry.folderId))];
    await transaction.query(INSERT_ENTRIES, [JSON.stringify(records), folderIds]);
  }
}
