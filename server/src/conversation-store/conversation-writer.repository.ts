import { Injectable } from '@nestjs/common';
import type { ConversationType } from '../conversations/conversations.schemas.js';
import type { Queryable } from '../database/database.js';
import { getIndexTokens } from '../search/search-tokenizer.js';
import type { ConversationState } from './locked-conversation.js';
import type { Member } from './member.js';
import { getSearchText, type StoredMessage } from './stored-message.js';

export interface NewConversation {
  orgId: string;
  createdBy: string;
  type: ConversationType;
  title?: string;
  ownerId?: string;
  directMemberIds?: string[];
}

const LOCK_CONVERSATIONS = {
  name: 'lock_conversations',
  // Every transaction locks in id order, so two batches cannot deadlock.
  text: `SELECT id, type, title, archived, revision
    FROM conversations WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE`,
};

const INSERT_MESSAGES = {
  name: 'insert_messages',
  text: `WITH input AS (
      SELECT * FROM json_to_recordset($1) AS input (id uuid, "conversationId" uuid, "senderId" uuid,
        "clientId" uuid, sequence integer, kind text, body text, "replyToId" uuid, forwarded boolean,
        "systemEvent" jsonb, mentions jsonb, "createdAt" timestamptz, "searchTokens" text,
        attachment jsonb, lat float8, lng float8, "placeLabel" text)
    ), advanced AS (
      UPDATE conversations
      SET revision = latest.sequence, last_message_at = greatest(last_message_at, latest.created_at)
      FROM (SELECT "conversationId", max(sequence) AS sequence, max("createdAt") AS created_at
        FROM input GROUP BY "conversationId") latest
      WHERE id = ANY ($2) AND id = "conversationId"
      RETURNING "conversationId", last_message_at
    )
    INSERT INTO messages (id, conversation_id, sender_id, client_id, sequence, revision, kind, body, reply_to_id,
      forwarded, system_event, mentions, created_at, monotonic_created_at, search_vector,
      attachment_id, attachment, lat, lng, place_label)
    SELECT id, "conversationId", "senderId", "clientId", sequence, sequence, kind, body, "replyToId",
      forwarded, "systemEvent", mentions, "createdAt", last_message_at,
      array_to_tsvector(string_to_array("searchTokens", ' ')),
      (attachment ->> 'id')::uuid, attachment, lat, lng, "placeLabel"
    FROM input JOIN advanced USING ("conversationId")`,
};

function getSearchTokens(message: StoredMessage): string {
  return getIndexTokens(getSearchText(message)).join(' ');
}

/** Returns the fields that INSERT_MESSAGES reads. JSON omits the undefined ones. */
function toInsertRecord(message: StoredMessage): Partial<StoredMessage> & { searchTokens: string } {
  return {
    id: message.id,
    conversationId: message.conversationId,
    senderId: message.senderId,
    clientId: message.clientId,
    sequence: message.sequence,
    kind: message.kind,
    body: message.body,
    attachment: message.attachment ?? undefined,
    lat: message.lat ?? undefined,
    lng: message.lng ?? undefined,
    placeLabel: message.placeLabel ?? undefined,
    replyToId: message.replyToId,
    forwarded: message.forwarded,
    systemEvent: message.systemEvent,
    mentions: message.mentions,
    createdAt: message.createdAt,
    searchTokens: getSearchTokens(message),
  };
}

/** The statements of `ConversationWriter`. The module does not export it. */
@Injectable()
export class ConversationWriterRepository {
  /** Returns the id of the new conversation, or of the direct chat with the same members. */
  async upsertConversation(
    transaction: Queryable,
    conversation: NewConversation,
    createdAt: Date,
  ): Promise<string> {
    const { orgId, createdBy, type, title, ownerId, directMemberIds } = conversation;
    // Unlike DO NOTHING, DO UPDATE returns the row that a concurrent transaction has just committed.
    const { id } = await transaction.queryOne<{ id: string }>(
      `INSERT INTO conversations
         (org_id, created_by, type, title, owner_id, direct_member_ids, created_at, last_message_at, title_search_vector)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $7, array_to_tsvector($8))
       ON CONFLICT (direct_member_ids) DO UPDATE SET type = excluded.type
       RETURNING id`,
      [
        orgId,
        createdBy,
        type,
        title,
        ownerId,
        directMemberIds?.toSorted(),
        createdAt,
        getIndexTokens(title ?? ''),
      ],
    );
    return id;
  }

  lockConversations(transaction: Queryable, ids: string[]): Promise<ConversationState[]> {
    return transaction.query<ConversationState>(LOCK_CONVERSATIONS, [ids]);
  }

  async insertMembers(transaction: Queryable, members: Member[]): Promise<void> {
    await transaction.query(
      `INSERT INTO memberships
         (conversation_id, user_id, joined_sequence, last_delivered_sequence, last_read_sequence)
       SELECT * FROM json_to_recordset($1) AS input ("conversationId" uuid, "userId" uuid,
         "joinedSequence" integer, "lastDeliveredSequence" integer, "lastReadSequence" integer)`,
      [JSON.stringify(members)],
    );
  }

  /** Also ends the member's ownership, which would otherwise return if they were added again. */
  async deleteMember(transaction: Queryable, { conversationId, userId }: Member): Promise<void> {
    await transaction.query(
      `WITH deleted AS (DELETE FROM memberships WHERE conversation_id = $1 AND user_id = $2)
       UPDATE conversations SET owner_id = NULL WHERE id = $1 AND owner_id = $2`,
      [conversationId, userId],
    );
  }

  /** Inserts `messages` and advances their conversations' counters, in one round trip. */
  async insertMessages(transaction: Queryable, messages: StoredMessage[]): Promise<void> {
    const records = messages.map(toInsertRecord);
    const conversationIds = [...new Set(messages.map((message) => message.conversationId))];
    await transaction.query(INSERT_MESSAGES, [JSON.stringify(records), conversationIds]);
  }

  /** Stores the mutable fields of `message` and advances its conversation's counter. */
  async updateMessage(transaction: Queryable, message: StoredMessage): Promise<void> {
    await transaction.query(
      `WITH advanced AS (UPDATE conversations SET revision = greatest(revision, $3) WHERE id = $2)
       UPDATE messages
       SET revision = $3, body = $4, search_vector = array_to_tsvector(string_to_array($5, ' ')),
         reply_to_id = $6, mentions = $7, reactions = $8, edited_at = $9, deleted_at = $10,
         attachment_id = $11, attachment = $12, lat = $13, lng = $14, place_label = $15
       WHERE id = $1`,
      [
        message.id,
        message.conversationId,
        message.revision,
        message.body,
        getSearchTokens(message),
        message.replyToId,
        JSON.stringify(message.mentions),
        JSON.stringify(message.reactions),
        message.editedAt,
        message.deletedAt,
        message.attachmentId,
        message.attachment,
        message.lat,
        message.lng,
        message.placeLabel,
      ],
    );
  }
}
