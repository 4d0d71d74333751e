import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { createTextSchema, uuidSchema } from '../../common/common.schemas.js';
import { createPage, decodeCursor } from '../../common/pagination.js';
import { createConversationNotFoundError } from '../../conversation-store/member.js';
import { MembersRepository } from '../../conversation-store/members.repository.js';
import { Database } from '../../database/database.js';
import { getQueryTerms } from '../../search/search-tokenizer.js';
import { AdminConversationsRepository } from './admin-conversations.repository.js';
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
    const filter = { ...options, terms: getQueryTerms(query) };
    const after = decodeCursor(cursor, sortKeySchema);
    const conversations: AdminConversation[] = [];
    // Sorting direct chats needs their members' names, so a page of groups does not query them.
    for (const type of filter.type ? [filter.type] : LIST_ORDER) {
      if (conversations.length <= limit) {
        const remainingCount = limit + 1 - conversations.length;
        conversations.push(
          ...(await this.repository.findConversations({ ...filter, type }, after, remainingCount)),
        );
      }
    }
    return {
      ...createPage(conversations, limit, ({ type, name, id }) => [type === 'direct', name, id]),
      totalCount: await this.repository.countConversations(filter),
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
}
