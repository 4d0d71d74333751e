import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/database.js';
import type { Watermarks } from '../receipts/receipts.schemas.js';
import type { SyncEntry } from './sync.schemas.js';

type MembershipRevision = Omit<SyncEntry, keyof Watermarks>;

@Injectable()
export class SyncRepository {
  findMembershipRevisions(transaction: Queryable, userId: string): Promise<MembershipRevision[]> {
    return transaction.query<MembershipRevision>(
      `SELECT conversation_id AS "conversationId", revision, muted, joined_sequence AS "joinedSequence",
         last_delivered_sequence AS "lastDeliveredSequence", last_read_sequence AS "lastReadSequence",
         CASE WHEN type = 'group' AND $1 = (SELECT user_id FROM conversation_owners WHERE conversation_id = id)
           THEN 'owner' ELSE 'member' END AS role
       FROM memberships JOIN conversations ON id = conversation_id
       WHERE user_id = $1`,
      [userId],
    );
  }
}
