import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.js';
import { JobQueue } from '../jobs/job-queue.js';
import { PasswordLinksService } from '../passwords/password-links.service.js';
import { AccountsRepository } from '../users/accounts.repository.js';
import type { User } from '../users/users.schemas.js';
import { InvitationsRepository } from './invitations.repository.js';

const MAIL_BATCH_TASK = 'mail_pending_invitations';
const MAIL_BATCH_SCHEDULE = '* * * * *';
const MAIL_BATCH_SIZE = 100;
const MAIL_BATCH_PRIORITY = 1;

/** Mails invitations: a single one at once, those of an import in one batch a minute. */
@Injectable()
export class InvitationsService implements OnModuleInit {
  constructor(
    private readonly accountsRepository: AccountsRepository,
    private readonly database: Database,
    private readonly jobQueue: JobQueue,
    private readonly passwordLinks: PasswordLinksService,
    private readonly repository: InvitationsRepository,
  ) {}

  onModuleInit(): void {
    this.jobQueue.scheduleTask(MAIL_BATCH_TASK, MAIL_BATCH_SCHEDULE, () => this.mailPendingBatch());
  }

  /** Cancels a pending invitation, whose later link would replace this one. */
  async mailInvitation(transaction: Queryable, user: User): Promise<void> {
    await this.cancelPendingInvitation(transaction, user.id);
    await this.passwordLinks.mailLink(transaction, user, 'invitation');
  }

  async cancelPendingInvitation(transaction: Queryable, userId: string): Promise<void> {
    await this.repository.deletePendingInvitation(transaction, userId);
  }

  /** The first batch is mailed when `transaction` commits. A link's validity starts when it is mailed. */
  async queueInvitations(transaction: Queryable, userIds: string[]): Promise<void> {
    await this.repository.insertPendingInvitations(transaction, userIds);
    await this.jobQueue.addJob(transaction, MAIL_BATCH_TASK, {}, MAIL_BATCH_PRIORITY);
  }

  private async mailPendingBatch(): Promise<void> {
    for (const userId of await this.repository.findPendingUserIds(MAIL_BATCH_SIZE)) {
      await this.database.runTransaction(async (transaction) => {
        const { user, passwordHash } = await this.accountsRepository.lockAccount(transaction, userId);
        const wasPending = await this.repository.deletePendingInvitation(transaction, userId);
        if (wasPending && user.active && passwordHash === null) {
          await this.passwordLinks.mailLink(transaction, user, 'invitation');
        }
      });
    }
  }
}
