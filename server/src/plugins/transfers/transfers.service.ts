import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, DAY_MS, SECOND_MS } from '../../common/clock.js';
import { Database } from '../../database/database.js';
import { ApiError, createRateLimitError } from '../../errors/api-error.js';
import { HOURLY_SCHEDULE, JobQueue } from '../../jobs/job-queue.js';
import { PluginLinksService } from '../plugin-links.service.js';
import type { ProviderId } from '../plugins.schemas.js';
import { FileImportService } from './file-import.service.js';
import { MessageExportService } from './message-export.service.js';
import { TransferAttempt } from './transfer-attempt.js';
import { TransferRunner } from './transfer-runner.js';
import { TransfersRepository } from './transfers.repository.js';
import type { TransferRequest, TransferResult, TransferStatus } from './transfers.schemas.js';

/** As long as an outbox retries, and shorter than an unsent attachment is kept. */
const RETENTION_MS = DAY_MS;
const MAX_ACTIVE_TRANSFER_COUNT = 8;
const RETRY_DELAY_MS = 5 * SECOND_MS;

function getProviderId(request: TransferRequest): ProviderId {
  if (request.type === 'send_mail') {
    return 'mail';
  }
  return request.type === 'attach' ? request.remoteSource.provider : request.provider;
}

@Injectable()
export class TransfersService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly exportService: MessageExportService,
    private readonly importService: FileImportService,
    private readonly jobQueue: JobQueue,
    private readonly linksService: PluginLinksService,
    private readonly repository: TransfersRepository,
    private readonly runner: TransferRunner,
  ) {}

  onModuleInit(): void {
    this.jobQueue.scheduleTask('delete_expired_plugin_transfers', HOURLY_SCHEDULE, () =>
      this.repository.deleteUpdatedBefore(this.clock.getOffsetTime(-RETENTION_MS)),
    );
  }

  /** A repeated `id` restarts a failed or cancelled transfer, and otherwise only returns its status. */
  async startTransfer(userId: string, id: string, request: TransferRequest): Promise<TransferStatus> {
    const provider = getProviderId(request);
    const account = await this.linksService.getAccount(userId, provider);
    const attemptId = await this.database.runTransaction(async (transaction) => {
      await this.repository.lockUser(transaction, userId);
      if (
        (await this.repository.countOtherActiveTransfers(transaction, userId, id)) >=
        MAX_ACTIVE_TRANSFER_COUNT
      ) {
        throw createRateLimitError(RETRY_DELAY_MS);
      }
      return this.repository.claimTransfer(transaction, userId, id);
    });
    if (attemptId !== null) {
      const attempt = new TransferAttempt(attemptId, id, userId, provider, account, this.clock);
      this.runner.startAttempt(attempt, () => this.performRequest(attempt, request));
    }
    return this.getStatus(userId, id);
  }

  async getStatus(userId: string, id: string): Promise<TransferStatus> {
    const status = await this.repository.findStatus(userId, id);
    if (!status) {
      throw new ApiError('not_found', `transfer ${id} was not found`);
    }
    return status;
  }

  /** A transfer whose last byte has already been sent still completes. */
  async cancelTransfer(userId: string, id: string): Promise<TransferStatus> {
    await this.repository.requestCancellation(userId, id);
    return this.getStatus(userId, id);
  }

  private performRequest(attempt: TransferAttempt, request: TransferRequest): Promise<TransferResult> {
    switch (request.type) {
      case 'attach':
        return this.importService.importFile(attempt, request);
      case 'save_to_drive':
        return this.exportService.saveToDrive(attempt, request);
      case 'send_mail':
        return this.exportService.sendMail(attempt, request);
    }
  }
}
