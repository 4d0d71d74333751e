import { receiveMessage } from '../conversations/conversation.reducers';
import type { MessagingStore } from '../messaging.store';
import type { MessagingDependencies } from '../messaging.types';
import type { OutboxRepository } from './outbox.repository';
import { createSendPayload, isReadyToSend, type OutboxEntry } from './outbox.rules';
import type { OutboxStage } from './outbox.scheduler';

/** Sends the entries that are ready, in order within a conversation. */
export class OutboxSender implements OutboxStage {
  constructor(
    private readonly store: MessagingStore,
    private readonly realtime: MessagingDependencies['realtime'],
    private readonly repository: OutboxRepository,
  ) {}

  getQueueKey(entry: OutboxEntry): string | null {
    return isReadyToSend(entry) ? entry.conversationId : null;
  }

  async processEntry(entry: OutboxEntry): Promise<void> {
    const { message } = await this.realtime.emit('message:send', createSendPayload(entry));
    this.store.setState((state) => receiveMessage(state, message));
    this.repository.confirmEntry(entry.clientId, message.sequence);
  }
}
