import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { timestampSchema, uuidSchema } from '../common/common.schemas.js';
import { createPage, decodeCursor } from '../common/pagination.js';
import { createConversationNotFoundError } from '../conversation-store/member.js';
import { MembersRepository } from '../conversation-store/members.repository.js';
import { getSearchText, toMessage } from '../conversation-store/stored-message.js';
import { Database, type Queryable } from '../database/database.js';
import { findHighlights, getQueryTerms } from './search-tokenizer.js';
import { SearchRepository, type SearchCriteria, type StoredMatch } from './search.repository.js';
import type { MessageSearchPage, MessageSearchQuery } from './search.schemas.js';

const RECENT_MESSAGE_COUNT = 2000;
const MIN_INDEX_TERM_BYTES = 4;

const sortKeySchema = z.tuple([timestampSchema.transform((text) => new Date(text)), z.int32(), uuidSchema]);

/** A short prefix can match most of the index, so it is looked up only when there is no longer term. */
function selectIndexTerms(terms: string[]): string[] {
  const longTerms = terms.filter((term) => Buffer.byteLength(term) >= MIN_INDEX_TERM_BYTES);
  return longTerms.length > 0 ? longTerms : terms;
}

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
      if (terms.length === 0 || memberships.length === 0) {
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
      const items = page.items.map((match) => {
        const searchText = getSearchText(match.message);
        const highlights = findHighlights(searchText, terms);
        return { ...toMessage(match.message, match, progress), searchText, highlights };
      });
      return { items, nextCursor: page.nextCursor };
    });
  }

  /**
   * The search index returns matches unordered, and a common word has too many to sort. So this first reads
   * the newest messages, among which a common word fills the page, and uses the index only for the rest.
   */
  private async findNewestMatches(
    snapshot: Queryable,
    criteria: SearchCriteria,
    limit: number,
  ): Promise<StoredMatch[]> {
    const from = await this.repository.findRangeStart(snapshot, criteria, RECENT_MESSAGE_COUNT);
    const recentMatches = await this.repository.findMatches(snapshot, criteria, { from }, limit);
    if (from === null || recentMatches.length === limit) {
      return recentMatches;
    }
    const filter = { until: from, indexTerms: selectIndexTerms(criteria.terms) };
    const olderMatches = await this.repository.findMatches(
      snapshot,
      criteria,
      filter,
      limit - recentMatches.length,
    );
    return [...recentMatches, ...olderMatches];
  }
}
