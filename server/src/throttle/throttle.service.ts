import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { createRateLimitError } from '../errors/api-error.js';
import { HOURLY_SCHEDULE, JobQueue } from '../jobs/job-queue.js';
import { KeyStore } from '../keys/key-store.js';
import type { ThrottleLimit } from './throttle-limits.js';
import { ThrottleRepository } from './throttle.repository.js';

/** Fixed-window attempt counters in PostgreSQL, shared by all nodes. */
@Injectable()
export class ThrottleService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly jobQueue: JobQueue,
    private readonly keyStore: KeyStore,
    private readonly repository: ThrottleRepository,
  ) {}

  onModuleInit(): void {
    this.jobQueue.scheduleTask('delete_expired_throttle_counters', HOURLY_SCHEDULE, () =>
      this.repository.deleteExpired(this.clock.now()),
    );
  }

  /**
   * Counts an attempt against each of `limits` in order, and throws at the first that is exceeded; a refused
   * attempt counts against none. Call it before checking the secret, so that concurrent guesses cannot
   * pass the limit.
   */
  async consumeAttempt(limits: ThrottleLimit[]): Promise<void> {
    for (const [index, limit] of limits.entries()) {
      const { attemptCount, expiresAt } = await this.repository.incrementCounter(
        this.hashKey(limit),
        this.clock.now(),
        this.clock.getOffsetTime(limit.windowMs),
      );
      if (attemptCount > limit.maxAttemptCount) {
        await this.decrementAttemptCounts(limits.slice(0, index + 1));
        throw createRateLimitError(expiresAt.getTime() - this.clock.now().getTime());
      }
    }
  }

  /** Reverts `consumeAttempt`, so that only wrong guesses count. */
  async decrementAttemptCounts(limits: ThrottleLimit[]): Promise<void> {
    for (const limit of limits) {
      await this.repository.decrementCounter(this.hashKey(limit));
    }
  }

  async resetAttempts(limits: ThrottleLimit[]): Promise<void> {
    for (const limit of limits) {
      await this.repository.deleteCounter(this.hashKey(limit));
    }
  }

  /** A key can hold a password that was typed into the username field. */
  private hashKey({ key }: ThrottleLimit): Buffer {
    return this.keyStore.computeHmac('throttle', key);
  }
}
