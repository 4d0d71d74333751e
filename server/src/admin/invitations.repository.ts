import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';

@Injectable()
export class InvitationsRepository {
  constructor(private readonly database: Database) {}

  async insertPendingInvitations(transaction: Queryable, userIds: string[]): Promise<void> {
    await transaction.query('INSERT INTO pending_invitations (user_id) SELECT unnest($1::uuid[])', [userIds]);
  }

  async findPendingUserIds(limit: number): Promise<string[]> {
    const rows = await this.database.query<{ user_id: string }>(
      'SELECT user_id FROM pending_invitations LIMIT $1',
      [limit],
    );
    return rows.map((row) => row.user_id);
  }

  /** Returns whether the invitation was pending. */
  async deletePendingInvitation(transaction: Queryable, userId: string): Promise<boolean> {
    const row = await transaction.queryOptional(
      'DELETE FROM pending_invitations WHERE user_id = $1 RETURNING user_id',
      [userId],
    );
    return row !== null;
  }
}
