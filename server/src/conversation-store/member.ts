import { ApiError } from '../errors/api-error.js';

/** What decides which messages a user receives, and how far they have received and read them. */
export interface Member {
  conversationId: string;
  userId: string;
  /** False for a deactivated account and for one that lost the member role. */
  isActive: boolean;
  joinedSequence: number;
  lastDeliveredSequence: number;
  lastReadSequence: number;
}

/** The select list for `Member`, from the view `conversation_members`. */
export const MEMBER_COLUMNS = `conversation_id AS "conversationId", user_id AS "userId", is_active AS "isActive",
  joined_sequence AS "joinedSequence", last_delivered_sequence AS "lastDeliveredSequence",
  last_read_sequence AS "lastReadSequence"`;

/**
 * `conversation_members` for statements that read thousands of members. NOT IN hashes all inactive users once,
 * whereas the view probes an index for each member.
 */
export const BULK_CONVERSATION_MEMBERS = `(
  SELECT *, user_id NOT IN (SELECT id FROM users WHERE NOT is_active_member) AS is_active FROM memberships
) AS conversation_members`;

/** The join-point predicate. In SQL it is `sequence >= joined_sequence`. */
export function canReadMessage(reader: { joinedSequence: number }, message: { sequence: number }): boolean {
  return message.sequence >= reader.joinedSequence;
}

export function getActiveUserIds(members: readonly Member[]): string[] {
  return members.filter((member) => member.isActive).map((member) => member.userId);
}

export function groupByConversation(members: readonly Member[]): Map<string, Member[]> {
  const membersByConversationId = new Map<string, Member[]>();
  for (const member of members) {
    const group = membersByConversationId.get(member.conversationId) ?? [];
    group.push(member);
    membersByConversationId.set(member.conversationId, group);
  }
  return membersByConversationId;
}

/** A non-member gets the same error as for a conversation that does not exist. */
export function createConversationNotFoundError(conversationId: string): ApiError {
  return new ApiError('not_found', `conversation ${conversationId} was not found`);
}
