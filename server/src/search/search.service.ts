import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { timestampSchema, uuidSchema } from '../common/common.schemas.js';
import { createPage, decodeCursor } from '../common/pagination.js';
import { createConversationNotFoundError } from '../conversation-store/member.js';
import { MembersRepository } from '../conversation-store/members.repository.js';
import { toMessage } from '../conversation-store/stored-message.js';
import { Database, type Queryable } from '../database/database.js';
import { findHighlights, getQueryTerms } from './search-tokenizer.js';
import { SearchRepository, type SearchCriteria, type StoredMatch } from './search.repository.js';
import type { MessageSearchPage, MessageSearchQuery } from './search.schemas.js';

/** How many messages of the busiest conversation each successive time range reaches back. */
const RANGE_MESSAGE_COUNTS = [16, 256, 4096];

const sortKeySchema = z.tuple([timestampSchema.transform((text) => new Date(text)), z.int32(), uuidSchema]);

@Injectable()
export class SearchService {
  constructor(
    private readonly database: Database,
    private readonly repository: SearchRepository,
    private readonly members: MembersRepository,
  ) {}

  searchMessages(
    userId: string,
    { query, conversationId, cursor, limit }: MessageSearchQuery,
  ): Promise<MessageSearchPage> {
    const terms = getQueryTerms(query);
    const before = decodeCursor(cursor, sortKeySchema);
    return this.database.readSnapshot(async (snapshot) => {
      const memberships = await this.members.findMemberships(snapshot, userId, conversationId);
      if (conversationId && memberships.length === 0) {
        throw createConversationNotFoundError(conversationId);
      }
      if (terms.length === 0) {
        return { items: [], nextCursor: null };
      }
      const conversationIds = memberships.map((membership) => membership.conversationId);
      const matches = await this.findNewestMatches(
        snapshot,
        { userId, conversationIds, terms, before },
        limit + 1,
      );
      const page = createPage(matches, limit, (match) => match.sortKey);
      const progress = await this.members.getDeliveryProgress(
        snapshot,
        page.items.map((match) => match.message.conversationId),
      );
      const items = page.items.map((match) => ({
        ...toMessage(match.message, match, progress),
        highlights: findHighlights(match.message.body ?? '', terms),
      }));
      return { items, nextCursor: page.nextCursor };
    });
  }

  /**
   * The search index returns matches unordered, and a common word has too many to sort. So this searches
   * growing time ranges, the newest first: a common word fills the page early, and only a rare one reaches
   * the last, unbounded range.
   */
  private async findNewestMatches(
    snapshot: Queryable,
    criteria: SearchCriteria,
    limit: number,
  ): Promise<StoredMatch[]> {
    const matches: StoredMatch[] = [];
    let until: Date | null = null;
    for (const messageCount of [...RANGE_MESSAGE_COUNTS, null]) {
      const from =
        messageCount === null ? null : await this.repository.findRangeStart(snapshot, criteria, messageCount);
      matches.push(
        ...(await this.repository.findMatches(snapshot, criteria, { from, until }, limit - matches.length)),
      );
      if (from === null || matches.length === limit) {
        break;
      }
      until = from;
    }
    return matches;
  }
}
