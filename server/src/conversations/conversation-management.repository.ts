import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/database.js';
import { getIndexTokens } from '../search/search-tokenizer.js';

@Injectable()
export class ConversationManagementRepository {
  /** Returns null for a direct chat. */
  async findOwnerId(transaction: Queryable, conversationId: string): Promise<string | null> {
    const row = await transaction.queryOptional<{ user_id: string | null }>(
      'SELECT user_id FROM conversation_owners WHERE conversation_id = $1',
      [conversationId],
    );
    return row?.user_id ?? null;
  }

  /** Returns the user's groups whose current owner can depend on whether that user is active. */
  async findOwnerDependentGroupIds(transaction: Queryable, userId: string): Promise<string[]> {
    const rows = await transaction.query<{ id: string }>(
      `SELECT id FROM memberships
         JOIN conversation_owners USING (conversation_id) JOIN conversations ON id = conversation_id
       WHERE memberships.user_id = $1
         AND (owner_id = $1 OR owner_id IS DISTINCT FROM conversation_owners.user_id)`,
      [userId],
    );
    return rows.map((row) => row.id);
  }

  async updateTitle(transaction: Queryable, conversationId: string, title: string): Promise<void> {
    await transaction.query(
      'UPDATE conversations SET title = $2, title_search_vector = array_to_tsvector($3) WHERE id = $1',
      [conversationId, title, getIndexTokens(title)],
    );
  }

  async updateOwner(transaction: Queryable, conversationId: string, ownerId: string): Promise<void> {
    await transaction.query('UPDATE conversations SET owner_id = $2 WHERE id = $1', [
      conversationId,
      ownerId,
    ]);
  }
}
