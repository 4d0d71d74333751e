import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Unsubscribe } from '@/infrastructure/observable.types';

import type { MessagingStore } from '../messaging.store';
import { getRetryDelayMs, isPermanentRejection } from '../retry.rules';
import type { OutboxRepository } from './outbox.repository';
import { hasTimedOut, type OutboxEntry } from './outbox.rules';

/** One step on an entry's way to the server: its upload or its send. */
export interface OutboxStage {
  /** Entries with the same key are processed in order. Null means that the entry is not at this stage. */
  getQueueKey(entry: OutboxEntry): string | null;
  /** Resolves once the entry has left this stage. */
  processEntry(entry: OutboxEntry): Promise<void>;
}

/** Runs a stage: one entry at a time within a queue, and each queue with a backoff of its own. */
export class OutboxScheduler {
  private readonly activeClientIdsByQueueKey = new Map<string, string>();
  private readonly pausedClientIds = new Set<string>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private isStarted = false;

  constructor(
    private readonly store: MessagingStore,
    private readonly repository: OutboxRepository,
    private readonly stage: OutboxStage,
  ) {}

  start(): Unsubscribe {
    this.isStarted = true;
    return () => {
      this.isStarted = false;
      this.cancelBackoff();
    };
  }

  cancelBackoff(): void {
    this.retryTimers.forEach((timer) => clearTimeout(timer));
    this.retryTimers.clear();
  }

  /** Starts every queue that is neither running nor waiting for a retry. */
  startQueues(): void {
    for (const entry of this.store.getState().outbox) {
      const key = this.stage.getQueueKey(entry);
      if (key !== null && !this.activeClientIdsByQueueKey.has(key) && !this.retryTimers.has(key))
        void this.drainQueue(key, 0);
    }
  }

  isInFlight(clientId: string): boolean {
    return [...this.activeClientIdsByQueueKey.values()].includes(clientId);
  }

  /** Starts no attempt for the entry, or those behind it, until the returned function is called. */
  pauseEntry(clientId: string): () => void {
    this.pausedClientIds.add(clientId);
    return () => {
      this.pausedClientIds.delete(clientId);
      this.startQueues();
    };
  }

  private async drainQueue(key: string, initialFailureCount: number): Promise<void> {
    let failureCount = initialFailureCount;
    this.retryTimers.delete(key);
    try {
      for (let entry = this.getNextEntry(key); entry; entry = this.getNextEntry(key)) {
        this.activeClientIdsByQueueKey.set(key, entry.clientId);
        await this.attemptEntry(entry);
        failureCount = 0;
      }
    } catch (error) {
      logBackgroundError(error);
      this.scheduleRetry(key, failureCount + 1);
    } finally {
      this.activeClientIdsByQueueKey.delete(key);
    }
  }

  /** Resolves once the entry has left the stage or failed, and rejects when it must be retried. */
  private async attemptEntry(entry: OutboxEntry): Promise<void> {
    if (await this.repository.isRemovedExternally(entry)) return this.repository.releaseEntry(entry.clientId);
    if (hasTimedOut(entry, Date.now()))
      return this.repository.updateEntry(entry.clientId, { state: 'failed' });
    try {
      await this.stage.processEntry(entry);
    } catch (error) {
      if (!isPermanentRejection(error)) throw error;
      await this.repository.updateEntry(entry.clientId, { state: 'failed', errorCode: error.code });
    }
  }

  private getNextEntry(key: string): OutboxEntry | undefined {
    const entry = this.store.getState().outbox.find((candidate) => this.stage.getQueueKey(candidate) === key);
    return this.isStarted && entry && !this.pausedClientIds.has(entry.clientId) ? entry : undefined;
  }

  private scheduleRetry(key: string, failureCount: number): void {
    if (!this.getNextEntry(key)) return;
    const retryQueue = (): void => void this.drainQueue(key, failureCount);
    this.retryTimers.set(key, setTimeout(retryQueue, getRetryDelayMs(failureCount)));
  }
}
