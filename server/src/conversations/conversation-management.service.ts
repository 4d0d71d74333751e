import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { ConversationWriter } from '../conversation-store/conversation-writer.js';
import type { LockedConversation } from '../conversation-store/locked-conversation.js';
import { getActiveUserIds, groupByConversation } from '../conversation-store/member.js';
import { MembersRepository } from '../conversation-store/members.repository.js';
import { Database, type Queryable } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import { UserEvents } from '../users/user-events.js';
import { ConversationManagementRepository } from './conversation-management.repository.js';
import type { Conversation, CreateConversationRequest } from './conversations.schemas.js';
import { ConversationsService } from './conversations.service.js';
import { GroupEditor } from './group-editor.js';

/** Creates a member's conversations and lets owners manage their groups. */
@Injectable()
export class ConversationManagementService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly groupEditor: GroupEditor,
    private readonly publisher: RealtimePublisher,
    private readonly userEvents: UserEvents,
    private readonly writer: ConversationWriter,
    private readonly conversationsService: ConversationsService,
    private readonly repository: ConversationManagementRepository,
    private readonly membersRepository: MembersRepository,
  ) {}

  onModuleInit(): void {
    this.userEvents.onAvailabilityChanged(({ userId }) => this.publishOwnerChanges(userId));
  }

  /** Returns the existing direct chat when there is one. */
  async createConversation(
    { userId, orgId }: Pick<Caller, 'userId' | 'orgId'>,
    request: CreateConversationRequest,
  ): Promise<Conversation> {
    if (request.memberIds.every((memberId) => memberId === userId)) {
      throw new ApiError('validation_failed', 'memberIds must name a user other than the caller', {
        field: 'memberIds',
      });
    }
    const userIds = [userId, ...request.memberIds];
    const attributes =
      request.type === 'group' ? { title: request.title, ownerId: userId } : { directMemberIds: userIds };
    const conversationId = await this.writer.createConversation(
      { orgId, createdBy: userId, type: request.type, ...attributes },
      async (conversation, transaction) => {
        await this.groupEditor.addInitialMembers(transaction, conversation, userId, userIds);
        return conversation.id;
      },
    );
    return this.conversationsService.getConversation(userId, conversationId);
  }

  async renameGroup(actorId: string, groupId: string, title: string): Promise<Conversation> {
    await this.writer.changeConversation(groupId, async (group, transaction) => {
      await this.assertOwner(transaction, group, actorId);
      await this.groupEditor.renameGroup(transaction, group, actorId, title);
    });
    return this.conversationsService.getConversation(actorId, groupId);
  }

  async addMembers(actorId: string, groupId: string, userIds: string[]): Promise<Conversation> {
    await this.writer.changeConversation(groupId, async (group, transaction) => {
      await this.assertOwner(transaction, group, actorId);
      await this.groupEditor.addMembers(transaction, group, actorId, userIds);
    });
    return this.conversationsService.getConversation(actorId, groupId);
  }

  removeMember(actorId: string, groupId: string, userId: string): Promise<void> {
    if (userId === actorId) {
      return this.leaveGroup(userId, groupId);
    }
    return this.writer.changeConversation(groupId, async (group, transaction) => {
      await this.assertOwner(transaction, group, actorId);
      await this.groupEditor.removeMember(transaction, group, actorId, userId);
    });
  }

  async setOwner(actorId: string, groupId: string, userId: string): Promise<Conversation> {
    await this.writer.changeConversation(groupId, async (group, transaction) => {
      await this.assertOwner(transaction, group, actorId);
      await this.groupEditor.setOwner(transaction, group, actorId, userId);
    });
    return this.conversationsService.getConversation(actorId, groupId);
  }

  private leaveGroup(userId: string, groupId: string): Promise<void> {
    return this.writer.changeConversation(groupId, async (group, transaction) => {
      group.assertActiveMember(userId);
      if (group.initialState.type === 'direct') {
        throw new ApiError('forbidden', `conversation ${groupId} is a direct chat and cannot be left`);
      }
      await this.groupEditor.removeMember(transaction, group, userId, userId);
    });
  }

  private async assertOwner(
    transaction: Queryable,
    group: LockedConversation,
    userId: string,
  ): Promise<void> {
    group.assertActiveMember(userId);
    if (userId !== (await this.repository.findOwnerId(transaction, group.id))) {
      throw new ApiError('not_group_owner', `user ${userId} is not the owner of conversation ${group.id}`);
    }
  }

  /** Ownership passes on while an owner is inactive, with no message that would make clients refetch it. */
  private async publishOwnerChanges(userId: string): Promise<void> {
    const groupIds = await this.repository.findOwnerDependentGroupIds(this.database, userId);
    const members = await this.membersRepository.findMembers(this.database, groupIds);
    for (const [conversationId, groupMembers] of groupByConversation(members)) {
      this.publisher.publishToUsers(getActiveUserIds(groupMembers), 'conversation:changed', {
        conversationId,
      });
    }
  }
}
