import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/database.js';
import { toUser, USER_COLUMNS, type UserRow } from '../users/user-row.js';
import type { User } from '../users/users.schemas.js';
import { DeliveryProgress } from './delivery-progress.js';
import { BULK_CONVERSATION_MEMBERS, MEMBER_COLUMNS, type Member } from './member.js';

const FIND_MEMBERS = {
  name: 'find_members',
  text: `SELECT ${MEMBER_COLUMNS} FROM conversation_members WHERE conversation_id = ANY ($1)`,
};

/** Whichever member is left out, the lowest watermark of the others is one of the two lowest. */
const FIND_LOWEST_WATERMARKS = {
  name: 'find_lowest_watermarks',
  text: `SELECT lowest.*
    FROM (SELECT DISTINCT unnest($1::uuid[]) AS id) input, LATERAL (
      WITH members AS (SELECT ${MEMBER_COLUMNS} FROM ${BULK_CONVERSATION_MEMBERS} WHERE conversation_id = input.id)
      (SELECT * FROM members ORDER BY "isActive" DESC, "lastDeliveredSequence" LIMIT 2)
      UNION
      (SELECT * FROM members ORDER BY "isActive" DESC, "lastReadSequence" LIMIT 2)
    ) lowest`,
};

@Injectable()
export class MembersRepository {
  findMembers(transaction: Queryable, conversationIds: string[]): Promise<Member[]> {
    return transaction.query<Member>(FIND_MEMBERS, [conversationIds]);
  }

  findMemberships(transaction: Queryable, userId: string): Promise<Member[]> {
    return transaction.query<Member>(
      `SELECT ${MEMBER_COLUMNS} FROM conversation_members WHERE user_id = $1`,
      [userId],
    );
  }

  /** Returns the members with their accounts, ordered by name. */
  async findMemberUsers(
    transaction: Queryable,
    conversationId: string,
  ): Promise<{ member: Member; user: User }[]> {
    const rows = await transaction.query<Member & UserRow>(
      `SELECT ${MEMBER_COLUMNS}, ${USER_COLUMNS}
       FROM conversation_members JOIN users ON users.id = user_id
       WHERE conversation_id = $1 ORDER BY users.display_name, users.id`,
      [conversationId],
    );
    return rows.map((row) => ({ member: row, user: toUser(row) }));
  }

  async getDeliveryProgress(transaction: Queryable, conversationIds: string[]): Promise<DeliveryProgress> {
    return new DeliveryProgress(await transaction.query<Member>(FIND_LOWEST_WATERMARKS, [conversationIds]));
  }
}
