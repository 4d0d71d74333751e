import { Injectable } from '@nestjs/common';
import { OPERATOR_ACTOR } from '../audit-log/audit-actor.js';
import { AuditLogService } from '../audit-log/audit-log.service.js';
import { toMemberCreatedEvent, toMemberSubject } from '../audit-log/audit-values.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { OperatorError } from '../errors/operator-error.js';
import { OrganisationRepository, type NewOrganisation } from '../organisation/organisation.repository.js';
import { PasswordLinksService } from '../passwords/password-links.service.js';
import { AccountsRepository } from '../users/accounts.repository.js';
import type { User } from '../users/users.schemas.js';
import { AdminUsersService } from './admin-users.service.js';

/** What the operator's commands do when no admin can sign in. */
@Injectable()
export class OperatorService {
  constructor(
    private readonly accountsRepository: AccountsRepository,
    private readonly adminUsersService: AdminUsersService,
    private readonly auditLogService: AuditLogService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly organisationRepository: OrganisationRepository,
    private readonly passwordLinks: PasswordLinksService,
  ) {}

  /** Creates the organisation and its first admin. Returns the invitation link, which is also mailed. */
  bootstrapOrganisation(
    organisation: NewOrganisation,
    admin: Pick<User, 'email' | 'displayName' | 'extension'>,
  ): Promise<string> {
    return this.database.runTransaction(async (transaction) => {
      if (!(await this.organisationRepository.insertIfAbsent(transaction, organisation, this.clock.now()))) {
        throw new OperatorError(
          'This database already has an organisation: for a new link, run reset-password.',
        );
      }
      const user = await this.adminUsersService.createUser(transaction, {
        ...admin,
        roles: ['member', 'admin'],
      });
      await this.auditLogService.recordEvent(transaction, OPERATOR_ACTOR, toMemberCreatedEvent(user));
      return this.passwordLinks.mailLink(transaction, user, 'invitation');
    });
  }

  async createResetLink(email: string): Promise<string> {
    const account = await this.accountsRepository.findByEmail(email);
    if (!account?.user.active) {
      throw new OperatorError(`No active account has the e-mail address ${email}.`);
    }
    await this.auditLogService.recordEvent(this.database, OPERATOR_ACTOR, {
      type: 'password_reset_issued',
      member: toMemberSubject(account.user),
      email,
    });
    return this.passwordLinks.createLink(this.database, account.user.id, 'passwordReset');
  }
}
