import type { Mention, Quote } from '@/infrastructure/api/api.generated';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Unsubscribe } from '@/infrastructure/observable.types';

import type { MessagingState, MessagingStore } from '../messaging.store';
import type { MessagingDependencies } from '../messaging.types';
import { OutboxRepository } from './outbox.repository';
import { getNextTimestamp, isEntryObsolete } from './outbox.rules';
import { OutboxSender } from './outbox.sender';

export interface OutgoingMessage {
  conversationId: string;
  body: string;
  mentions?: Mention[];
  quote?: Quote | null;
  forwardedFromId?: string | null;
}

export class OutboxService {
  private readonly repository: OutboxRepository;
  private readonly sender: OutboxSender;

  constructor(
    private readonly store: MessagingStore,
    private readonly dependencies: MessagingDependencies,
  ) {
    this.repository = new OutboxRepository(store, dependencies.cache);
    this.sender = new OutboxSender(store, dependencies.realtime, this.repository);
  }

  start(): Unsubscribe[] {
    const unsubscribe = this.store.subscribe((state, previous) => {
      this.releaseObsoleteEntry(state);
      if (state.outbox !== previous.outbox) this.sender.sendReadyEntries();
    });
    return [this.sender.start(), unsubscribe];
  }

  /** Resolves once the message is stored on the device, and rejects without showing it when that fails. */
  enqueueMessage({
    conversationId,
    body,
    mentions = [],
    quote = null,
    forwardedFromId = null,
  }: OutgoingMessage): Promise<void> {
    return this.repository.addEntry({
      clientId: this.dependencies.createUuid(),
      conversationId,
      kind: 'text',
      body,
      mentions,
      quote,
      forwardedFromId,
      state: 'pending',
      errorCode: null,
      confirmedSequence: null,
    });
  }

  /** Moves a failed entry to the end of the sending order. It keeps its `clientId`, in case the server has it. */
  retryMessage(clientId: string): Promise<void> {
    const createdAt = getNextTimestamp(this.store.getState().outbox, Date.now());
    return this.repository.updateEntry(clientId, { state: 'pending', errorCode: null, createdAt });
  }

  discardMessage(clientId: string): Promise<void> {
    return this.repository.removeEntry(clientId);
  }

  /** Sends every stored entry now, without waiting for its backoff. */
  async flushEntries(): Promise<void> {
    await this.repository.reloadEntries().catch(logBackgroundError);
    this.sender.cancelBackoff();
    this.sender.sendReadyEntries();
  }

  /** The release changes the store, which calls this again for the next entry. */
  private releaseObsoleteEntry(state: MessagingState): void {
    const entry = state.outbox.find((candidate) => isEntryObsolete(candidate, state));
    if (entry) this.repository.releaseEntry(entry.clientId);
  }
}
