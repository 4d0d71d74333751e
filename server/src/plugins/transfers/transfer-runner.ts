import { Injectable, Logger, type BeforeApplicationShutdown } from '@nestjs/common';
import { Clock, MINUTE_MS } from '../../common/clock.js';
import { PeriodicTask } from '../../common/periodic-task.js';
import { ApiError } from '../../errors/api-error.js';
import { toApiError } from '../../errors/to-api-error.js';
import { describeError } from '../../logging/describe-error.js';
import { PluginLinksService } from '../plugin-links.service.js';
import type { TransferAttempt } from './transfer-attempt.js';
import { TransfersRepository } from './transfers.repository.js';
import type { TransferResult, TransferStatus } from './transfers.schemas.js';

const HEARTBEAT_INTERVAL_MS = 250;
const STALL_TIMEOUT_MS = MINUTE_MS;

type Operation = () => Promise<TransferResult>;

async function runOperation(attempt: TransferAttempt, operation: Operation): Promise<TransferStatus> {
  try {
    return { state: 'completed', progress: 1, result: await operation(), errorCode: null };
  } catch (error) {
    const reason = attempt.stopReason ?? toApiError(error).code;
    const { progress } = attempt;
    return reason === 'cancelled'
      ? { state: 'cancelled', progress, result: null, errorCode: null }
      : { state: 'failed', progress, result: null, errorCode: reason };
  } finally {
    attempt.closeConnection();
  }
}

/** Runs attempts in the background. Progress and cancellation pass through PostgreSQL, so any node serves both. */
@Injectable()
export class TransferRunner implements BeforeApplicationShutdown {
  private readonly logger = new Logger(TransferRunner.name);
  private readonly runs = new Map<TransferAttempt, Promise<void>>();

  constructor(
    private readonly clock: Clock,
    private readonly linksService: PluginLinksService,
    private readonly repository: TransfersRepository,
  ) {}

  async beforeApplicationShutdown(): Promise<void> {
    for (const attempt of this.runs.keys()) {
      attempt.stop('service_unavailable');
    }
    await Promise.all(this.runs.values());
  }

  startAttempt(attempt: TransferAttempt, operation: Operation): void {
    const run = this.runAttempt(attempt, operation)
      .catch((error: unknown) =>
        this.logger.error(`status of attempt ${attempt.id} was not stored: ${describeError(error)}`),
      )
      .finally(() => this.runs.delete(attempt));
    this.runs.set(attempt, run);
  }

  private async runAttempt(attempt: TransferAttempt, operation: Operation): Promise<void> {
    const heartbeat = new PeriodicTask(TransferRunner.name, HEARTBEAT_INTERVAL_MS, () =>
      this.checkAttempt(attempt),
    );
    heartbeat.start();
    const status = await runOperation(attempt, () =>
      this.linksService.trackRejection(attempt.account, operation()),
    );
    await heartbeat.stop();
    await this.repository.finishAttempt(attempt.id, status);
  }

  private async checkAttempt(attempt: TransferAttempt): Promise<void> {
    if (this.clock.getElapsedMs(attempt.lastProgressAt) > STALL_TIMEOUT_MS) {
      attempt.stop('plugin_timeout');
    }
    if (!(await this.repository.renewLease(attempt.id, attempt.progress))) {
      attempt.stop('cancelled');
    }
    try {
      await this.linksService.getAccount(attempt.userId, attempt.provider);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      attempt.stop(error.code);
    }
  }
}
