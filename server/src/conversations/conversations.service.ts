import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { timestampSchema, uuidSchema } from '../common/common.schemas.js';
import { createPage, decodeCursor } from '../common/pagination.js';
import { createConversationNotFoundError } from '../conversation-store/member.js';
import { MembersRepository } from '../conversation-store/members.repository.js';
import { toMessage } from '../conversation-store/stored-message.js';
import { Database } from '../database/database.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import { ConversationManagementRepository } from './conversation-management.repository.js';
import { ConversationsRepository, type ConversationFilter } from './conversations.repository.js';
import type {
  Conversation,
  ConversationList,
  ConversationListQuery,
  ConversationMember,
  MemberList,
} from './conversations.schemas.js';

const sortKeySchema = z.tuple([timestampSchema, uuidSchema]);

/** Conversations as one member sees them. */
@Injectable()
export class ConversationsService {
  constructor(
    private readonly database: Database,
    private readonly publisher: RealtimePublisher,
    private readonly conversationsRepository: ConversationsRepository,
    private readonly managementRepository: ConversationManagementRepository,
    private readonly membersRepository: MembersRepository,
  ) {}

  async listConversations(
    userId: string,
    { ids, cursor, limit }: ConversationListQuery,
  ): Promise<ConversationList> {
    if (ids) {
      return { items: await this.readConversations(userId, { ids, limit: ids.length }), nextCursor: null };
    }
    const before = decodeCursor(cursor, sortKeySchema);
    const conversations = await this.readConversations(userId, { before, limit: limit + 1 });
    return createPage(conversations, limit, (conversation) => [conversation.lastMessageAt, conversation.id]);
  }

  async getConversation(userId: string, conversationId: string): Promise<Conversation> {
    const [conversation] = await this.readConversations(userId, { ids: [conversationId], limit: 1 });
    if (!conversation) {
      throw createConversationNotFoundError(conversationId);
    }
    return conversation;
  }

  /** Returns every member: the owner first, then by name. */
  listMembers(userId: string, conversationId: string): Promise<MemberList> {
    return this.database.readSnapshot(async (snapshot) => {
      const memberUsers = await this.membersRepository.findMemberUsers(snapshot, conversationId);
      if (!memberUsers.some(({ user }) => user.id === userId)) {
        throw createConversationNotFoundError(conversationId);
      }
      const ownerId = await this.managementRepository.findOwnerId(snapshot, conversationId);
      const items = memberUsers
        .map(({ user }): ConversationMember => ({ user, role: user.id === ownerId ? 'owner' : 'member' }))
        .sort((left, right) => Number(right.role === 'owner') - Number(left.role === 'owner'));
      return { items, nextCursor: null };
    });
  }

  async setMuted(userId: string, conversationId: string, muted: boolean): Promise<Conversation> {
    if (await this.conversationsRepository.updateMuted(this.database, userId, conversationId, muted)) {
      this.publisher.publishToUsers([userId], 'conversation:changed', { conversationId });
    }
    return this.getConversation(userId, conversationId);
  }

  /** Reads one snapshot, so that a client can apply the events after `revision` to the counts and preview. */
  private readConversations(userId: string, filter: ConversationFilter): Promise<Conversation[]> {
    return this.database.readSnapshot(async (snapshot) => {
      const summaries = await this.conversationsRepository.findConversations(snapshot, userId, filter);
      const ids = summaries.map((summary) => summary.id);
      const lastMessages = await this.conversationsRepository.findLastMessages(snapshot, userId, ids);
      const progress = await this.membersRepository.getDeliveryProgress(snapshot, ids);
      return summaries.map((summary) => {
        const lastMessage = lastMessages.get(summary.id);
        return {
          ...summary,
          ...progress.getWatermarks(summary.id, userId),
          lastMessage: lastMessage ? toMessage(lastMessage, summary.membership, progress) : null,
        };
      });
    });
  }
}
