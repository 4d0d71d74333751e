import { Injectable } from '@nestjs/common';
import { BULK_CONVERSATION_MEMBERS } from '../conversation-store/member.js';
import { Database } from '../database/database.js';
import type { SyncEntry } from './sync.schemas.js';

/** Every device runs this once a minute, so it is one statement. `others` follows `DeliveryProgress`'s rule. */
const FIND_SYNC_ENTRIES = {
  name: 'find_sync_entries',
  text: `SELECT user_id AS "userId", conversation_id AS "conversationId", revision, muted,
      joined_sequence AS "joinedSequence",
      last_delivered_sequence AS "lastDeliveredSequence", last_read_sequence AS "lastReadSequence",
      coalesce(delivered_sequence, 0) AS "deliveredSequence", coalesce(read_sequence, 0) AS "readSequence",
      CASE WHEN type = 'group' AND user_id = (SELECT user_id FROM conversation_owners WHERE conversation_id = id)
        THEN 'owner' ELSE 'member' END AS role
    FROM memberships
      JOIN conversations ON id = conversation_id
      LEFT JOIN LATERAL (
        SELECT min(last_delivered_sequence) AS delivered_sequence, min(last_read_sequence) AS read_sequence
        FROM ${BULK_CONVERSATION_MEMBERS}
        WHERE conversation_id = memberships.conversation_id AND user_id <> memberships.user_id
        GROUP BY is_active ORDER BY is_active DESC LIMIT 1
      ) others ON true
    WHERE user_id = ANY ($1)`,
};

@Injectable()
export class SyncRepository {
  constructor(private readonly database: Database) {}

  /** Returns the entries of each user, in the order of `userIds`. */
  async findSyncEntries(userIds: readonly string[]): Promise<SyncEntry[][]> {
    const rows = await this.database.query<SyncEntry & { userId: string }>(FIND_SYNC_ENTRIES, [userIds]);
    const entriesByUserId = new Map<string, SyncEntry[]>(userIds.map((userId) => [userId, []]));
    for (const { userId, ...entry } of rows) {
      entriesByUserId.get(userId)?.push(entry);
    }
    return userIds.map((userId) => entriesByUserId.get(userId) ?? []);
  }
}
