import { Injectable } from '@nestjs/common';
import { RestoreRecorder, type RestoreReport } from '../archive/restores/restore-recorder.js';
import { Clock, MAX_CLOCK_SKEW_MS } from '../common/clock.js';
import { Database } from '../database/database.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../devices/sessions.service.js';
import { SEND_MAIL_TASK } from '../mail/mail.service.js';
import { SEND_PUSH_TASK } from '../push/push-delivery.service.js';
import { RecoveryRepository } from './recovery.repository.js';

@Injectable()
export class RestoreService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly recorder: RestoreRecorder,
    private readonly repository: RecoveryRepository,
  ) {}

  /** Ends everything that may have been revoked, used or sent since the backup, and records the loss. */
  async completeRestore(): Promise<RestoreReport> {
    await this.database.runTransaction(async (transaction) => {
      const lastSeenAt = this.clock.getOffsetTime(-SESSION_IDLE_TIMEOUT_MS - MAX_CLOCK_SKEW_MS);
      await this.repository.expireDevices(transaction, lastSeenAt);
      await this.repository.deleteCodesAndLinks(transaction);
      await this.repository.expireLeases(transaction, this.clock.now());
      await this.repository.deleteJobs(transaction, [SEND_MAIL_TASK, SEND_PUSH_TASK]);
    });
    return this.recorder.recordRestore(await this.repository.getLastActivityTime());
  }
}
