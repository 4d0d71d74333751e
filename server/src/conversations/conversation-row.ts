import type { Conversation, ConversationType } from './conversations.schemas.js';

/** The fields of a `Conversation` that depend on neither its last message nor the other members' watermarks. */
export type ConversationSummary = Omit<Conversation, 'lastMessage' | 'deliveredSequence' | 'readSequence'>;

/** A conversation joined with one user's membership. */
export interface ConversationRow {
  id: string;
  org_id: string;
  type: ConversationType;
  title: string | null;
  direct_member_ids: string[] | null;
  current_owner_id: string | null;
  created_by: string;
  created_at: Date;
  archived: boolean;
  archive_folder_id: string | null;
  archiving_changed_at: Date | null;
  revision: number;
  last_message_at: Date;
  member_count: number;
  user_id: string;
  muted: boolean;
  joined_sequence: number;
  last_delivered_sequence: number;
  last_read_sequence: number;
  last_read_message_id: string | null;
  unread_count: number;
  unread_mention_count: number;
}

export function toConversationSummary(row: ConversationRow): ConversationSummary {
  return {
    id: row.id,
    orgId: row.org_id,
    type: row.type,
    title: row.title,
    createdBy: row.created_by,
    createdAt: row.created_at.toISOString(),
    archived: row.archived,
    archivedSince: row.archived && row.archiving_changed_at ? row.archiving_changed_at.toISOString() : null,
    archiveFolderId: row.archive_folder_id,
    lastMessageAt: row.last_message_at.toISOString(),
    peerId: row.direct_member_ids?.find((id) => id !== row.user_id) ?? null,
    memberCount: row.member_count,
    revision: row.revision,
    membership: {
      conversationId: row.id,
      userId: row.user_id,
      role: row.current_owner_id === row.user_id ? 'owner' : 'member',
      muted: row.muted,
      lastReadMessageId: row.last_read_message_id,
      joinedSequence: row.joined_sequence,
      lastDeliveredSequence: row.last_delivered_sequence,
      lastReadSequence: row.last_read_sequence,
    },
    unreadCount: row.unread_count,
    unreadMentionCount: row.unread_mention_count,
  };
}
