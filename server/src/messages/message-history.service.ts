import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { createPage, decodeCursor, encodeCursor } from '../common/pagination.js';
import { MembersRepository } from '../conversation-store/members.repository.js';
import { toMessage, type StoredMessage } from '../conversation-store/stored-message.js';
import { Database, type Queryable } from '../database/database.js';
import { getCalendarDays } from './calendar-days.js';
import { MessageHistoryRepository, type HistoryScope } from './message-history.repository.js';
import {
  pagePositionSchema,
  type FileMessagePage,
  type FileMessageQuery,
  type MessageDays,
  type MessageDaysQuery,
  type MessagePage,
  type MessagePageQuery,
  type PagePosition,
} from './message-history.schemas.js';

const KINDS_BY_CATEGORY = { media: ['image', 'video'], documents: ['document'] } as const;

type StoredPage = Omit<MessagePage, 'items'> & { items: StoredMessage[] };

/** Up to `olderCount` messages before `sequence`, and up to `newerCount` from it on. */
interface PageRange {
  sequence: number;
  olderCount: number;
  newerCount: number;
}

@Injectable()
export class MessageHistoryService {
  constructor(
    private readonly database: Database,
    private readonly historyRepository: MessageHistoryRepository,
    private readonly membersRepository: MembersRepository,
  ) {}

  /** Reads one snapshot, so that `throughRevision` never covers a change that the items lack. */
  getPage(userId: string, conversationId: string, query: MessagePageQuery): Promise<MessagePage> {
    const position = decodeCursor(query.cursor, pagePositionSchema) ?? query;
    return this.database.readSnapshot(async (snapshot) => {
      const scope = await this.historyRepository.getScope(snapshot, userId, conversationId);
      const page =
        position.after === undefined
          ? await this.readRange(
              snapshot,
              scope,
              await this.resolveRange(snapshot, scope, position, query.limit),
            )
          : await this.readChanges(snapshot, scope, position.after, query.limit);
      const progress = await this.membersRepository.getDeliveryProgress(snapshot, [conversationId]);
      return { ...page, items: page.items.map((message) => toMessage(message, scope, progress)) };
    });
  }

  async getFileMessages(
    userId: string,
    conversationId: string,
    { category, cursor, limit }: FileMessageQuery,
  ): Promise<FileMessagePage> {
    const scope = await this.historyRepository.getScope(this.database, userId, conversationId);
    const beforeSequence = decodeCursor(cursor, z.int32()) ?? scope.revision + 1;
    const kinds = KINDS_BY_CATEGORY[category];
    const messages = await this.historyRepository.findFileMessages(
      this.database,
      scope,
      kinds,
      beforeSequence,
      limit + 1,
    );
    const progress = await this.membersRepository.getDeliveryProgress(this.database, [conversationId]);
    const items = messages.map((message) => toMessage(message, scope, progress));
    return createPage(items, limit, (message) => message.sequence);
  }

  async getMessageDays(
    userId: string,
    conversationId: string,
    query: MessageDaysQuery,
  ): Promise<MessageDays> {
    const scope = await this.historyRepository.getScope(this.database, userId, conversationId);
    const calendarDays = getCalendarDays(query.month, query.timeZone);
    return { days: await this.historyRepository.findDatesWithMessages(this.database, scope, calendarDays) };
  }

  private async resolveRange(
    snapshot: Queryable,
    scope: HistoryScope,
    position: PagePosition,
    limit: number,
  ): Promise<PageRange> {
    const endSequence = scope.revision + 1;
    if (position.afterSequence !== undefined) {
      return { sequence: position.afterSequence + 1, olderCount: 0, newerCount: limit };
    }
    if (position.aroundSequence !== undefined) {
      const olderCount = Math.floor(limit / 2);
      return { sequence: position.aroundSequence, olderCount, newerCount: limit - olderCount };
    }
    if (position.fromTimestamp !== undefined) {
      const time = new Date(position.fromTimestamp);
      const sequence = await this.historyRepository.findSequenceAt(snapshot, scope.conversationId, time);
      return { sequence: sequence ?? endSequence, olderCount: 0, newerCount: limit };
    }
    return { sequence: position.beforeSequence ?? endSequence, olderCount: limit, newerCount: 0 };
  }

  private async readRange(snapshot: Queryable, scope: HistoryScope, range: PageRange): Promise<StoredPage> {
    const { sequence, olderCount, newerCount } = range;
    // One extra row in each direction shows whether there are more.
    const older = await this.historyRepository.findMessages(
      snapshot,
      scope,
      'beforeSequence',
      sequence,
      olderCount + 1,
    );
    const newer = await this.historyRepository.findMessages(
      snapshot,
      scope,
      'fromSequence',
      sequence,
      newerCount + 1,
    );
    const items = [...older.slice(0, olderCount).reverse(), ...newer.slice(0, newerCount)];
    const hasOlder = older.length > olderCount;
    const hasNewer = newer.length > newerCount;
    const olderCursor = hasOlder ? encodeCursor({ beforeSequence: items.at(0)?.sequence }) : null;
    const newerCursor = hasNewer ? encodeCursor({ afterSequence: items.at(-1)?.sequence }) : null;
    const nextCursor = newerCount > 0 ? newerCursor : olderCursor;
    return { items, nextCursor, hasOlder, hasNewer, throughRevision: scope.revision };
  }

  private async readChanges(
    snapshot: Queryable,
    scope: HistoryScope,
    afterRevision: number,
    limit: number,
  ): Promise<StoredPage> {
    const changed = await this.historyRepository.findMessages(
      snapshot,
      scope,
      'afterRevision',
      afterRevision,
      limit + 1,
    );
    const items = changed.slice(0, limit);
    const hasNewer = changed.length > limit;
    const throughRevision = hasNewer ? Math.max(...items.map((item) => item.revision)) : scope.revision;
    const nextCursor = hasNewer ? encodeCursor({ after: throughRevision }) : null;
    return { items, nextCursor, hasOlder: false, hasNewer, throughRevision };
  }
}
