import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import type { Queryable } from '../database/database.js';
import { JobQueue } from '../jobs/job-queue.js';
import { decryptBytes, encryptBytes } from '../keys/encryption.js';
import { KeyStore } from '../keys/key-store.js';
import { OrganisationService } from '../organisation/organisation.service.js';
import type { MailTemplate } from './mail-template.js';
import { Mailer, UnknownRecipientError, type Mail } from './mailer.js';
import { renderMail, type Recipient } from './render-mail.js';

export const SEND_MAIL_TASK = 'send_mail';
/** A sign-in code must not wait behind a batch of invitations. */
const ONE_TIME_CODE_PRIORITY = -1;
const DEFAULT_PRIORITY = 0;

const mailJobSchema = z.object({ encryptedMail: z.base64(), expiresAt: z.coerce.date().nullable() });

@Injectable()
export class MailService implements OnModuleInit {
  private readonly logger = new Logger(MailService.name);

  constructor(
    private readonly clock: Clock,
    private readonly jobQueue: JobQueue,
    private readonly keyStore: KeyStore,
    private readonly mailer: Mailer,
    private readonly organisationService: OrganisationService,
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerTask(SEND_MAIL_TASK, (payload) => this.sendQueuedMail(payload));
  }

  /** Queues a mail that is sent once `transaction` commits. It is encrypted, since it can hold a secret. */
  async queueMail(transaction: Queryable, recipient: Recipient, template: MailTemplate): Promise<void> {
    const organisation = await this.organisationService.getOrganisation(transaction);
    const mail: Mail = {
      ...renderMail(template, recipient, organisation),
      messageId: `<${randomUUID()}@${new URL(organisation.serverUrl).hostname}>`,
    };
    const encryptedMail = encryptBytes(
      this.keyStore.getKey('mail'),
      Buffer.from(JSON.stringify(mail)),
      SEND_MAIL_TASK,
    );
    const job: z.infer<typeof mailJobSchema> = {
      encryptedMail: encryptedMail.toString('base64'),
      expiresAt: 'validityMs' in template ? this.clock.getOffsetTime(template.validityMs) : null,
    };
    const priority = template.type === 'oneTimeCode' ? ONE_TIME_CODE_PRIORITY : DEFAULT_PRIORITY;
    await this.jobQueue.addJob(transaction, SEND_MAIL_TASK, job, priority);
  }

  private async sendQueuedMail(payload: unknown): Promise<void> {
    const { encryptedMail, expiresAt } = mailJobSchema.parse(payload);
    if (expiresAt && expiresAt <= this.clock.now()) {
      this.logger.warn(`discarded a mail whose code or link expired at ${expiresAt.toISOString()}`);
      return;
    }
    const json = decryptBytes(
      this.keyStore.getKey('mail'),
      Buffer.from(encryptedMail, 'base64'),
      SEND_MAIL_TASK,
    );
    try {
      await this.mailer.sendMail(JSON.parse(json.toString()) as Mail);
    } catch (error) {
      if (!(error instanceof UnknownRecipientError)) {
        throw error;
      }
      this.logger.warn(`discarded a mail: ${error.message}`);
    }
  }
}
