import { Injectable } from '@nestjs/common';
import assert from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import type { AuditActor } from '../audit-log/audit-actor.js';
import { AuditLogService } from '../audit-log/audit-log.service.js';
import { findChangedValues, toMemberCreatedEvent, toMemberSubject } from '../audit-log/audit-values.js';
import { Clock, DAY_MS } from '../common/clock.js';
import { isUniqueViolation } from '../database/database-errors.js';
import { Database, type Queryable, type Transaction } from '../database/database.js';
import { DevicesService } from '../devices/devices.service.js';
import { SocketSessionsService } from '../devices/socket-sessions.service.js';
import { ApiError } from '../errors/api-error.js';
import { MailService } from '../mail/mail.service.js';
import { OrganisationService } from '../organisation/organisation.service.js';
import { PasswordLinksService } from '../passwords/password-links.service.js';
import { RealtimePublisher } from '../realtime/realtime.publisher.js';
import { AccountsRepository, type Account } from '../users/accounts.repository.js';
import { UserEvents } from '../users/user-events.js';
import { UsersRepository } from '../users/users.repository.js';
import { isActiveMember, type User } from '../users/users.schemas.js';
import { AdminUsersRepository } from './admin-users.repository.js';
import type { CreateUserRequest, UpdateUserRequest } from './admin-users.schemas.js';
import { InvitationsService } from './invitations.service.js';

/**
 * Password links and one-time codes all go to the account's address, so an admin who changes it could sign in
 * as the member. During this delay the member, who is notified and signed out, can object.
 */
const LINK_DELAY_AFTER_EMAIL_CHANGE_MS = DAY_MS;

function rethrowAsConflict(error: unknown): never {
  if (isUniqueViolation(error, 'users_email_key')) {
    throw new ApiError('email_taken', 'email belongs to another account', { field: 'email' });
  }
  if (isUniqueViolation(error, 'users_extension_key')) {
    throw new ApiError('extension_taken', 'extension belongs to another account', { field: 'extension' });
  }
  throw error;
}

@Injectable()
export class AdminUsersService {
  constructor(
    private readonly accountsRepository: AccountsRepository,
    private readonly adminUsersRepository: AdminUsersRepository,
    private readonly auditLogService: AuditLogService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly devicesService: DevicesService,
    private readonly invitationsService: InvitationsService,
    private readonly mailService: MailService,
    private readonly organisationService: OrganisationService,
    private readonly passwordLinks: PasswordLinksService,
    private readonly publisher: RealtimePublisher,
    private readonly socketSessions: SocketSessionsService,
    private readonly userEvents: UserEvents,
    private readonly usersRepository: UsersRepository,
  ) {}

  /** Creates accounts without a password, and mails nothing. */
  async createUsers(transaction: Queryable, requests: CreateUserRequest[]): Promise<User[]> {
    const { id: orgId, defaultLanguage } = await this.organisationService.getOrganisation(transaction);
    const users = requests.map(
      ({ title = null, department = null, active = true, language = defaultLanguage, ...fields }) => ({
        ...fields,
        title,
        department,
        active,
        language,
      }),
    );
    return this.usersRepository
      .insertUsers(transaction, orgId, users, this.clock.now())
      .catch(rethrowAsConflict);
  }

  async createUser(transaction: Queryable, request: CreateUserRequest): Promise<User> {
    const [user] = await this.createUsers(transaction, [request]);
    assert(user, `insert of ${request.email} returned no row`);
    return user;
  }

  /** Creates an account and mails its invitation; an inactive account gets it on activation. */
  async inviteUser(actor: AuditActor, request: CreateUserRequest): Promise<User> {
    return this.database.runTransaction(async (transaction) => {
      const user = await this.createUser(transaction, request);
      if (user.active) {
        await this.invitationsService.mailInvitation(transaction, user);
      }
      await this.auditLogService.recordEvent(transaction, actor, toMemberCreatedEvent(user));
      transaction.afterCommit(() => this.publisher.publishToEveryone('user:changed', user));
      return user;
    });
  }

  async updateUser(actor: AuditActor, userId: string, request: UpdateUserRequest): Promise<User> {
    const { previousUser, user } = await this.database.runTransaction(async (transaction) => {
      await this.usersRepository.lockAdminRole(transaction);
      const account = await this.accountsRepository.lockAccount(transaction, userId);
      const changes = findChangedValues(account.user, request);
      if (changes) {
        await this.auditLogService.recordEvent(transaction, actor, {
          type: 'member_updated',
          member: toMemberSubject(account.user),
          ...changes,
        });
      }
      const updatedUser = await this.usersRepository
        .updateUser(transaction, userId, { ...account.user, ...request })
        .catch(rethrowAsConflict);
      if (account.user.roles.includes('admin') && !(await this.usersRepository.hasActiveAdmin(transaction))) {
        throw new ApiError('last_admin', `user ${userId} is the last active admin`);
      }
      await this.updateAccess(transaction, actor, account, updatedUser);
      transaction.afterCommit(() => this.publisher.publishToEveryone('user:changed', updatedUser));
      return { previousUser: account.user, user: updatedUser };
    });
    if (!isDeepStrictEqual(previousUser.roles, user.roles)) {
      await this.socketSessions.refreshRoles();
    }
    if (isActiveMember(previousUser) !== isActiveMember(user)) {
      await this.userEvents.emitAvailabilityChanged({ userId, isActiveMember: isActiveMember(user) });
    }
    return user;
  }

  /** Mails a reset link, or a new invitation when the user has not set a password yet. */
  async issuePasswordReset(actor: AuditActor, userId: string): Promise<void> {
    await this.database.runTransaction(async (transaction) => {
      const account = await this.accountsRepository.lockAccount(transaction, userId);
      if (!account.user.active) {
        throw new ApiError('member_unavailable', `user ${userId} is deactivated`);
      }
      if (await this.isLinkDelayed(transaction, userId)) {
        throw new ApiError(
          'email_recently_changed',
          `email of user ${userId} changed less than 24 hours ago`,
        );
      }
      await this.mailPasswordLink(transaction, actor, account);
    });
  }

  async signOutDevices(actor: AuditActor, userId: string): Promise<void> {
    await this.database.runTransaction(async (transaction) => {
      const { user } = await this.accountsRepository.lockAccount(transaction, userId);
      await this.devicesService.revokeUserDevices(transaction, userId);
      await this.auditLogService.recordEvent(transaction, actor, {
        type: 'devices_signed_out',
        member: toMemberSubject(user),
      });
    });
  }

  private async isLinkDelayed(transaction: Queryable, userId: string): Promise<boolean> {
    const changedAt = await this.adminUsersRepository.findEmailChangeTime(transaction, userId);
    return changedAt !== null && this.clock.getElapsedMs(changedAt) < LINK_DELAY_AFTER_EMAIL_CHANGE_MS;
  }

  private async mailPasswordLink(
    transaction: Queryable,
    actor: AuditActor,
    { user, passwordHash }: Account,
  ): Promise<void> {
    if (passwordHash === null) {
      await this.invitationsService.mailInvitation(transaction, user);
    } else {
      await this.passwordLinks.mailLink(transaction, user, 'passwordReset');
    }
    await this.auditLogService.recordEvent(transaction, actor, {
      type: passwordHash === null ? 'invitation_sent' : 'password_reset_issued',
      member: toMemberSubject(user),
      email: user.email,
    });
  }

  /** Notifies the old address and delays links, unless the account has neither a password nor a conversation. */
  private async handleEmailChange(
    transaction: Queryable,
    { user, passwordHash }: Account,
    newEmail: string,
  ): Promise<void> {
    await this.mailService.queueMail(transaction, user, { type: 'emailChanged', newEmail });
    if (passwordHash !== null || (await this.adminUsersRepository.hasMembership(transaction, user.id))) {
      await this.adminUsersRepository.updateEmailChangeTime(transaction, user.id, this.clock.now());
      await this.invitationsService.cancelPendingInvitation(transaction, user.id);
    }
  }

  /** Withdraws the sessions, codes and links that a change of `active` or `email` invalidates. */
  private async updateAccess(
    transaction: Transaction,
    actor: AuditActor,
    previous: Account,
    user: User,
  ): Promise<void> {
    const hasEmailChanged = previous.user.email !== user.email;
    if (!hasEmailChanged && previous.user.active === user.active) {
      return;
    }
    await this.accountsRepository.deleteMailedSecrets(transaction, user.id);
    if (hasEmailChanged) {
      await this.handleEmailChange(transaction, previous, user.email);
    }
    if (!user.active) {
      await this.devicesService.disconnectDeactivatedUser(transaction, user.id);
      return;
    }
    // After a reactivation this keeps the earlier tokens from working again.
    await this.devicesService.revokeUserDevices(transaction, user.id);
    if (previous.passwordHash === null && !(await this.isLinkDelayed(transaction, user.id))) {
      await this.mailPasswordLink(transaction, actor, { ...previous, user });
    }
  }
}
