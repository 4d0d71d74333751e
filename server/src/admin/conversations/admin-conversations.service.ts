import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { createTextSchema, uuidSchema } from '../../common/common.schemas.js';
import { createPage, decodeCursor } from '../../common/pagination.js';
import { createConversationNotFoundError } from '../../conversation-store/member.js';
import { MembersRepository } from '../../conversation-store/members.repository.js';
import { Database } from '../../database/database.js';
import { getQueryTerms } from '../../search/search-tokenizer.js';
import {
  AdminConversationsRepository,
  type ConversationFilter,
  type ConversationSortKey,
} from './admin-conversations.repository.js';
import type {
  AdminConversation,
  AdminConversationList,
  AdminConversationQuery,
  AdminGroup,
} from './admin-conversations.schemas.js';

const MAX_CONVERSATION_NAME_LENGTH = 256;
const LIST_ORDER = ['group', 'direct'] as const;

const sortKeySchema = z.tuple([
  z.boolean(),
  createTextSchema({ maxLength: MAX_CONVERSATION_NAME_LENGTH }),
  uuidSchema,
]);

/** Reads the names and members of all conversations, and never a message. */
@Injectable()
export class AdminConversationsService {
  constructor(
    private readonly database: Database,
    private readonly membersRepository: MembersRepository,
    private readonly repository: AdminConversationsRepository,
  ) {}

  async listConversations({
    query = '',
    cursor,
    limit,
    ...options
  }: AdminConversationQuery): Promise<AdminConversationList> {
    const terms = getQueryTerms(query);
    if (query !== '' && terms.length === 0) {
      return { items: [], nextCursor: null, totalCount: 0 };
    }
    const types = options.type ? [options.type] : LIST_ORDER;
    const filters = types.map((type) => ({ type, archiving: options.archiving, terms }));
    const [conversations, ...counts] = await Promise.all([
      this.findConversations(filters, decodeCursor(cursor, sortKeySchema), limit + 1),
      ...filters.map((filter) => this.repository.countConversations(filter)),
    ]);
    return {
      ...createPage(conversations, limit, ({ type, name, id }) => [type === 'direct', name, id]),
      totalCount: counts.reduce((sum, count) => sum + count, 0),
    };
  }

  getGroup(groupId: string): Promise<AdminGroup> {
    return this.database.readSnapshot(async (snapshot) => {
      const group = await this.repository.findGroup(snapshot, groupId);
      if (!group) {
        throw createConversationNotFoundError(groupId);
      }
      const memberUsers = await this.membersRepository.findMemberUsers(snapshot, groupId);
      return { ...group, members: memberUsers.map(({ user }) => user) };
    });
  }

  /** Sorting direct chats needs their members' names, so a page that is full of groups does not query them. */
  private async findConversations(
    filters: ConversationFilter[],
    after: ConversationSortKey | null,
    limit: number,
  ): Promise<AdminConversation[]> {
    const conversations: AdminConversation[] = [];
    for (const filter of filters) {
      if (conversations.length < limit) {
        conversations.push(
          ...(await this.repository.findConversations(filter, after, limit - conversations.length)),
        );
      }
    }
    return conversations;
  }
}
