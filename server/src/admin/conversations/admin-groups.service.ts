import { Injectable } from '@nestjs/common';
import type { UserActor } from '../../audit-log/audit-actor.js';
import type { AuditEvent, AuditSubject } from '../../audit-log/audit-event.schemas.js';
import { AuditLogService } from '../../audit-log/audit-log.service.js';
import { toMemberSubject } from '../../audit-log/audit-values.js';
import { ConversationWriter } from '../../conversation-store/conversation-writer.js';
import type { LockedConversation } from '../../conversation-store/locked-conversation.js';
import { createConversationNotFoundError } from '../../conversation-store/member.js';
import { GroupEditor } from '../../conversations/group-editor.js';
import { isForeignKeyViolation } from '../../database/database-errors.js';
import type { Queryable } from '../../database/database.js';
import { ApiError } from '../../errors/api-error.js';
import { OrganisationService } from '../../organisation/organisation.service.js';
import { UsersRepository } from '../../users/users.repository.js';
import type { CreateGroupRequest } from './admin-conversations.schemas.js';

function toGroupSubject({ id, initialState }: LockedConversation): AuditSubject {
  return { id, name: initialState.title ?? '' };
}

/** An admin's changes to any group. Each is a system message to the members and an audit event. */
@Injectable()
export class AdminGroupsService {
  constructor(
    private readonly auditLogService: AuditLogService,
    private readonly groupEditor: GroupEditor,
    private readonly organisationService: OrganisationService,
    private readonly usersRepository: UsersRepository,
    private readonly writer: ConversationWriter,
  ) {}

  /** Returns the new group's id. */
  async createGroup(actor: UserActor, { title, ownerId, memberIds }: CreateGroupRequest): Promise<string> {
    const { id: orgId } = await this.organisationService.getOrganisation();
    const userIds = [ownerId, ...memberIds];
    return this.writer
      .createConversation(
        { orgId, createdBy: actor.userId, type: 'group', title, ownerId },
        async (group, transaction) => {
          await this.groupEditor.addInitialMembers(transaction, group, actor.userId, userIds);
          await this.auditLogService.recordEvent(transaction, actor, {
            type: 'group_created',
            group: toGroupSubject(group),
            members: await this.findMemberSubjects(transaction, userIds),
          });
          return group.id;
        },
      )
      .catch((error: unknown) => {
        // The group's row refers to its owner, and is inserted before the members are checked.
        throw isForeignKeyViolation(error)
          ? new ApiError('member_unavailable', `ownerId ${ownerId} is not an active member`)
          : error;
      });
  }

  renameGroup(actor: UserActor, groupId: string, title: string): Promise<void> {
    return this.changeGroup(actor, groupId, async (group, transaction) => {
      const isChanged = await this.groupEditor.renameGroup(transaction, group, actor.userId, title);
      return isChanged ? { type: 'group_renamed', group: toGroupSubject(group), title } : null;
    });
  }

  addMembers(actor: UserActor, groupId: string, userIds: string[]): Promise<void> {
    return this.changeGroup(actor, groupId, async (group, transaction) => {
      const addedIds = await this.groupEditor.addMembers(transaction, group, actor.userId, userIds);
      const members = await this.findMemberSubjects(transaction, addedIds);
      return members.length > 0
        ? { type: 'group_members_added', group: toGroupSubject(group), members }
        : null;
    });
  }

  removeMember(actor: UserActor, groupId: string, userId: string): Promise<void> {
    return this.changeGroup(actor, groupId, async (group, transaction) => {
      const isChanged = await this.groupEditor.removeMember(transaction, group, actor.userId, userId);
      const [member] = await this.findMemberSubjects(transaction, [userId]);
      return isChanged && member
        ? { type: 'group_member_removed', group: toGroupSubject(group), member }
        : null;
    });
  }

  setOwner(actor: UserActor, groupId: string, userId: string): Promise<void> {
    return this.changeGroup(actor, groupId, async (group, transaction) => {
      const isChanged = await this.groupEditor.setOwner(transaction, group, actor.userId, userId);
      const [member] = await this.findMemberSubjects(transaction, [userId]);
      return isChanged && member
        ? { type: 'group_owner_changed', group: toGroupSubject(group), member }
        : null;
    });
  }

  /** `change` returns the event to record, or null when it changed nothing. */
  private changeGroup(
    actor: UserActor,
    groupId: string,
    change: (group: LockedConversation, transaction: Queryable) => Promise<AuditEvent | null>,
  ): Promise<void> {
    return this.writer.changeConversation(groupId, async (group, transaction) => {
      if (group.initialState.type !== 'group') {
        throw createConversationNotFoundError(groupId);
      }
      const event = await change(group, transaction);
      if (event) {
        await this.auditLogService.recordEvent(transaction, actor, event);
      }
    });
  }

  private async findMemberSubjects(transaction: Queryable, userIds: string[]): Promise<AuditSubject[]> {
    const users = await this.usersRepository.findByIds(userIds, transaction);
    return users.map(toMemberSubject);
  }
}
