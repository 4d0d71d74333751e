import { Injectable } from '@nestjs/common';
import type { LockedConversation } from '../conversation-store/locked-conversation.js';
import { getActiveUserIds } from '../conversation-store/member.js';
import type { Queryable } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { UsersRepository } from '../users/users.repository.js';
import { ConversationManagementRepository } from './conversation-management.repository.js';

const MAX_MEMBER_COUNT = 500;

/**
 * The rules and system messages of group changes, for owners and admins alike. The caller has checked that
 * `actorId` may make the change. A request that changes nothing leaves no system message.
 */
@Injectable()
export class GroupEditor {
  constructor(
    private readonly repository: ConversationManagementRepository,
    private readonly usersRepository: UsersRepository,
  ) {}

  /** Adds the first members of a group or of a direct chat. */
  async addInitialMembers(
    transaction: Queryable,
    conversation: LockedConversation,
    actorId: string,
    userIds: string[],
  ): Promise<void> {
    await this.addNewMembers(transaction, conversation, userIds);
    const { title } = conversation.initialState;
    if (title !== null) {
      conversation.appendSystemMessage(actorId, { type: 'group_created', title });
    }
  }

  /** Returns whether the title changed. */
  async renameGroup(
    transaction: Queryable,
    group: LockedConversation,
    actorId: string,
    title: string,
  ): Promise<boolean> {
    if (title === group.initialState.title) {
      return false;
    }
    await this.repository.updateTitle(transaction, group.id, title);
    group.appendSystemMessage(actorId, { type: 'group_renamed', title });
    return true;
  }

  /** Returns those of `userIds` who were not members before. */
  async addMembers(
    transaction: Queryable,
    group: LockedConversation,
    actorId: string,
    userIds: string[],
  ): Promise<string[]> {
    const addedIds = await this.addNewMembers(transaction, group, userIds);
    if (addedIds.length > 0) {
      group.appendSystemMessage(actorId, { type: 'members_added', userIds: addedIds });
    }
    return addedIds;
  }

  /** Returns whether `userId` was a member. The owner can be removed only as the last active member. */
  async removeMember(
    transaction: Queryable,
    group: LockedConversation,
    actorId: string,
    userId: string,
  ): Promise<boolean> {
    const member = group.findMember(userId);
    if (!member) {
      return false;
    }
    const isOwner = userId === (await this.repository.findOwnerId(transaction, group.id));
    if (isOwner && getActiveUserIds(group.members).length > 1) {
      throw new ApiError(
        'owner_must_transfer',
        `group ${group.id} needs another owner before user ${userId} leaves`,
      );
    }
    group.removeMember(member);
    group.appendSystemMessage(
      actorId,
      userId === actorId ? { type: 'member_left' } : { type: 'member_removed', userId },
    );
    return true;
  }

  /** Returns whether the owner changed. */
  async setOwner(
    transaction: Queryable,
    group: LockedConversation,
    actorId: string,
    userId: string,
  ): Promise<boolean> {
    if (!group.findMember(userId)?.isActive) {
      throw new ApiError('member_unavailable', `user ${userId} is not an active member of group ${group.id}`);
    }
    if (userId === (await this.repository.findOwnerId(transaction, group.id))) {
      return false;
    }
    await this.repository.updateOwner(transaction, group.id, userId);
    group.appendSystemMessage(actorId, { type: 'owner_changed', userId });
    return true;
  }

  private async addNewMembers(
    transaction: Queryable,
    conversation: LockedConversation,
    userIds: string[],
  ): Promise<string[]> {
    const newIds = [...new Set(userIds)].filter((userId) => !conversation.findMember(userId));
    const memberCount = conversation.members.length + newIds.length;
    if (memberCount > MAX_MEMBER_COUNT) {
      throw new ApiError('group_full', `memberCount ${memberCount} exceeds limit ${MAX_MEMBER_COUNT}`);
    }
    const [unavailableId] = await this.usersRepository.findUnavailableIds(transaction, newIds);
    if (unavailableId) {
      throw new ApiError('member_unavailable', `user ${unavailableId} is not an active member account`);
    }
    for (const userId of newIds) {
      conversation.addMember(userId);
    }
    return newIds;
  }
}
