import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import { timestampSchema, uuidSchema } from '../common/common.schemas.js';
import { createPage, decodeCursor } from '../common/pagination.js';
import { createConversationNotFoundError } from '../conversation-store/member.js';
import { MembersRepository } from '../conversation-store/members.repository.js';
import { getSearchText, toMessage } from '../conversation-store/stored-message.js';
import { Database, type Queryable } from '../database/database.js';
import {
  extrapolateRangeStart,
  RECENT_MESSAGE_COUNT,
  selectHistoryIndexTerms,
  selectRangeIndexTerms,
} from './search-plan.js';
import { findHighlights, getQueryTerms } from './search-tokenizer.js';
import {
  SearchRepository,
  type CandidateFilter,
  type SearchCriteria,
  type StoredMatch,
} from './search.repository.js';
import type { MessageSearchPage, MessageSearchQuery } from './search.schemas.js';

const sortKeySchema = z.tuple([timestampSchema.transform((text) => new Date(text)), z.int32(), uuidSchema]);

@Injectable()
export class SearchService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly repository: SearchRepository,
    private readonly membersRepository: MembersRepository,
  ) {}

  searchMessages(
    userId: string,
    { query, conversationId, cursor, limit }: MessageSearchQuery,
  ): Promise<MessageSearchPage> {
    const terms = getQueryTerms(query);
    const before = decodeCursor(cursor, sortKeySchema);
    return this.database.readSnapshot(async (snapshot) => {
      const conversationIds = await this.repository.findConversationIds(snapshot, userId, conversationId);
      if (conversationId && conversationIds.length === 0) {
        throw createConversationNotFoundError(conversationId);
      }
      if (terms.length === 0 || conversationIds.length === 0) {
        return { items: [], nextCursor: null };
      }
      const matches = await this.findNewestMatches(
        snapshot,
        { userId, conversationIds, terms, before },
        limit + 1,
      );
      const page = createPage(matches, limit, (match) => match.sortKey);
      const progress = await this.membersRepository.getDeliveryProgress(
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
   * the newest messages, among which a common word fills the page. It then searches the period
   * that should fill the page at the rate of matches so far, and only after that all older messages.
   */
  private async findNewestMatches(
    snapshot: Queryable,
    criteria: SearchCriteria,
    limit: number,
  ): Promise<StoredMatch[]> {
    const recentStart = await this.repository.findRangeStart(snapshot, criteria, RECENT_MESSAGE_COUNT);
    const matches = await this.repository.findMatches(
      snapshot,
      criteria,
      { from: recentStart, indexTerms: [] },
      limit,
    );
    if (recentStart === null || matches.length === limit) {
      return matches;
    }
    const termCounts =
      criteria.terms.length > 1
        ? await this.repository.countTermsSince(snapshot, criteria, recentStart)
        : criteria.terms.map((term) => ({ term, messageCount: matches.length }));
    const appendMatches = async (filter: CandidateFilter): Promise<void> => {
      matches.push(
        ...(await this.repository.findMatches(snapshot, criteria, filter, limit - matches.length)),
      );
    };

    await this.repository.preferIndexIntersection(snapshot);
    const recentEnd = criteria.before?.[0] ?? this.clock.now();
    const estimatedStart = extrapolateRangeStart(recentStart, recentEnd, matches.length, limit);
    if (estimatedStart !== null) {
      const indexTerms = selectRangeIndexTerms(termCounts, matches.length);
      await appendMatches({ from: estimatedStart, until: recentStart, indexTerms });
    }
    if (matches.length < limit) {
      const indexTerms = selectHistoryIndexTerms(termCounts);
      await appendMatches({ from: null, until: estimatedStart ?? recentStart, indexTerms });
    }
    return matches;
  }
}
