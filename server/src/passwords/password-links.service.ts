import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY_MS } from '../common/clock.js';
import { Config } from '../config/config.js';
import type { Queryable } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { WEB_APP_PATH } from '../http/web-app.router.js';
import { HOURLY_SCHEDULE, JobQueue } from '../jobs/job-queue.js';
import { generateToken, hashToken } from '../keys/tokens.js';
import { MailService } from '../mail/mail.service.js';
import type { User } from '../users/users.schemas.js';
import { PasswordTokensRepository } from './password-tokens.repository.js';

const LINK_VALIDITY_MS = { invitation: 7 * DAY_MS, passwordReset: DAY_MS };

type LinkType = keyof typeof LINK_VALIDITY_MS;

/** Single-use links to the set-password screen. */
@Injectable()
export class PasswordLinksService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly jobQueue: JobQueue,
    private readonly mailService: MailService,
    private readonly repository: PasswordTokensRepository,
  ) {}

  onModuleInit(): void {
    this.jobQueue.scheduleTask('delete_expired_password_tokens', HOURLY_SCHEDULE, () =>
      this.repository.deleteExpired(this.clock.now()),
    );
  }

  /** Returns a link that replaces the user's previous one. */
  async createLink(transaction: Queryable, userId: string, type: LinkType): Promise<string> {
    const token = generateToken();
    const expiresAt = this.clock.getOffsetTime(LINK_VALIDITY_MS[type]);
    await this.repository.replaceToken(transaction, userId, hashToken(token), expiresAt);
    // Browsers do not send the fragment, so the token reaches no access log.
    return `${this.config.publicUrl}${WEB_APP_PATH}/set-password#token=${token}`;
  }

  /** Creates a link, queues it as a mail to `user`, and returns it. */
  async mailLink(transaction: Queryable, user: User, type: LinkType): Promise<string> {
    const url = await this.createLink(transaction, user.id, type);
    await this.mailService.queueMail(transaction, user, { type, url, validityMs: LINK_VALIDITY_MS[type] });
    return url;
  }

  async getTokenUserId(token: string, queryable?: Queryable): Promise<string> {
    const userId = await this.repository.findUserId(hashToken(token), this.clock.now(), queryable);
    if (!userId) {
      throw new ApiError('invalid_password_token', 'token is unknown, used or expired', { field: 'token' });
    }
    return userId;
  }
}
