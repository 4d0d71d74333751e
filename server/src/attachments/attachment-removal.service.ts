import { Injectable, type OnModuleInit } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import { uuidSchema } from '../common/common.schemas.js';
import { Database, type Queryable } from '../database/database.js';
import { isForeignKeyViolation } from '../database/database-errors.js';
import { HOURLY_SCHEDULE, JobQueue } from '../jobs/job-queue.js';
import { AttachmentsRepository } from './attachments.repository.js';
import { FileStorage } from './storage/file-storage.js';

const REMOVAL_TASK_NAME = 'remove_attachment';
/** Runs after all mail jobs. */
const REMOVAL_PRIORITY = 20;

const removalPayloadSchema = z.object({ attachmentId: uuidSchema });

/** Removes the files that nothing refers to. Foreign keys decide that, so no reference can be overlooked. */
@Injectable()
export class AttachmentRemovalService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobQueue: JobQueue,
    private readonly repository: AttachmentsRepository,
    private readonly fileStorage: FileStorage,
  ) {}

  onModuleInit(): void {
    this.jobQueue.registerTask(REMOVAL_TASK_NAME, (payload) =>
      this.removeIfUnreferenced(removalPayloadSchema.parse(payload).attachmentId),
    );
    this.jobQueue.scheduleTask('remove_abandoned_uploads', HOURLY_SCHEDULE, () =>
      this.removeAbandonedUploads(),
    );
  }

  /** Call this in the transaction that deletes a reference to the attachment. */
  async scheduleRemoval(transaction: Queryable, attachmentId: string): Promise<void> {
    // Without an expiry it no longer counts as an unsent upload, which its uploader could read.
    await this.repository.clearExpiry(transaction, attachmentId);
    await this.jobQueue.addJob(transaction, REMOVAL_TASK_NAME, { attachmentId }, REMOVAL_PRIORITY);
  }

  async removeAbandonedUploads(): Promise<void> {
    const now = this.clock.now();
    for (const id of await this.repository.clearExpiryOfSentAttachments(now)) {
      await this.fileStorage.removePartialFiles(id);
    }
    for (const id of await this.repository.findExpiredIds(now)) {
      await this.removeIfUnreferenced(id);
    }
  }

  /** The deletion commits last, so a failure leaves the row for the job's next attempt. */
  async removeIfUnreferenced(id: string): Promise<void> {
    try {
      await this.database.runTransaction(async (transaction) => {
        await this.repository.deleteAttachment(transaction, id);
        await this.fileStorage.removeAttachmentFiles(id);
      });
    } catch (error) {
      if (!isForeignKeyViolation(error)) {
        throw error;
      }
      await this.repository.clearExpiry(this.database, id);
    }
  }
}
