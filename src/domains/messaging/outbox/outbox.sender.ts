import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Unsubscribe } from '@/infrastructure/observable.types';

import { receiveMessage } from '../conversations/conversation.reducers';
import type { MessagingStore } from '../messaging.store';
import type { MessagingDependencies } from '../messaging.types';
import { getRetryDelayMs, isPermanentRejection } from '../retry.rules';
import type { OutboxRepository } from './outbox.repository';
import { createSendPayload, hasTimedOut, isReadyToSend, type OutboxEntry } from './outbox.rules';

/** Sends the entries that are ready: one at a time within a conversation, and conversations independently. */
export class OutboxSender {
  private readonly sendingConversationIds = new Set<string>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private isStarted = false;

  constructor(
    private readonly store: MessagingStore,
    private readonly realtime: MessagingDependencies['realtime'],
    private readonly repository: OutboxRepository,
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

  /** Starts sending in every conversation that is neither sending nor waiting for a retry. */
  sendReadyEntries(): void {
    for (const { conversationId } of this.store.getState().outbox.filter(isReadyToSend)) {
      const isBusy = this.sendingConversationIds.has(conversationId) || this.retryTimers.has(conversationId);
      if (!isBusy) void this.sendInOrder(conversationId, 0);
    }
  }

  private async sendInOrder(conversationId: string, initialFailureCount: number): Promise<void> {
    let failureCount = initialFailureCount;
    this.retryTimers.delete(conversationId);
    this.sendingConversationIds.add(conversationId);
    try {
      for (let entry = this.getNextEntry(conversationId); entry; entry = this.getNextEntry(conversationId)) {
        await this.sendEntry(entry);
        failureCount = 0;
      }
    } catch (error) {
      logBackgroundError(error);
      this.scheduleRetry(conversationId, failureCount + 1);
    } finally {
      this.sendingConversationIds.delete(conversationId);
    }
  }

  /** Resolves once the entry is confirmed or failed, and rejects when it must be retried. */
  private async sendEntry(entry: OutboxEntry): Promise<void> {
    if (hasTimedOut(entry, Date.now()))
      return this.repository.updateEntry(entry.clientId, { state: 'failed' });
    try {
      const { message } = await this.realtime.emit('message:send', createSendPayload(entry));
      this.store.setState((state) => receiveMessage(state, message));
      this.repository.confirmEntry(entry.clientId, message.sequence);
    } catch (error) {
      if (!isPermanentRejection(error)) throw error;
      await this.repository.updateEntry(entry.clientId, { state: 'failed', errorCode: error.code });
    }
  }

  private getNextEntry(conversationId: string): OutboxEntry | undefined {
    if (!this.isStarted) return undefined;
    return this.store
      .getState()
      .outbox.find((entry) => entry.conversationId === conversationId && isReadyToSend(entry));
  }

  private scheduleRetry(conversationId: string, failureCount: number): void {
    if (!this.getNextEntry(conversationId)) return;
    const retry = (): void => void this.sendInOrder(conversationId, failureCount);
    this.retryTimers.set(conversationId, setTimeout(retry, getRetryDelayMs(failureCount)));
  }
}
