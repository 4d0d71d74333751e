import { createStore } from 'zustand/vanilla';

import type { Mention, Message } from '@/infrastructure/api/api.generated';
import type { Observable, Unsubscribe } from '@/infrastructure/observable.types';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';

import { receiveMessage } from '../conversations/conversation.reducers';
import { messagingQueryKeys } from '../messaging.query-keys';
import type { MessagingStore } from '../messaging.store';
import type { MessagingDependencies } from '../messaging.types';
import { hasReaction, type MessageChange } from './message-change.rules';

/** Stores received messages and submits edits, deletions and reactions. OutboxService sends new messages. */
export class MessageService {
  /** One queue for each message id, so that a stalled request delays no other message. */
  private readonly changeQueues = new Map<string, SerialQueue>();
  private readonly changeStore = createStore<MessageChange[]>(() => []);
  /** Kept apart from the messages, so that neither the cache nor a cursor holds what the server may refuse. */
  readonly pendingChanges: Observable<MessageChange[]> = this.changeStore;

  constructor(
    private readonly store: MessagingStore,
    private readonly dependencies: MessagingDependencies,
  ) {}

  start(): Unsubscribe[] {
    const unsubscribe = this.store.subscribe((state, previous) => {
      const hasRemoval =
        state.conversations !== previous.conversations &&
        Object.keys(previous.conversations).some((id) => !(id in state.conversations));
      // An invalidated summary can mean a missed deletion.
      if (hasRemoval || state.invalidationCounts !== previous.invalidationCounts) this.invalidateSearch();
    });
    const eventSubscriptions = (['message:new', 'message:edited', 'message:deleted'] as const).map((event) =>
      this.dependencies.realtime.subscribe(event, (message) => this.storeMessage(message)),
    );
    return [unsubscribe, ...eventSubscriptions];
  }

  editMessage(id: string, body: string, mentions: Mention[]): Promise<void> {
    const editedAt = new Date().toISOString();
    return this.submitChange({ type: 'edit', messageId: id, body, mentions, editedAt }, () =>
      this.dependencies.api.patch('/messages/{id}', { path: { id }, body: { body, mentions } }),
    );
  }

  /** Not optimistic: a message must not look deleted while others can still read it. */
  async deleteMessage(id: string): Promise<void> {
    this.storeMessage(await this.dependencies.api.delete('/messages/{id}', { path: { id } }));
  }

  /** `message` must include the pending changes, so that a second press undoes the first. */
  toggleReaction(message: Message, emoji: string): Promise<void> {
    const { api, userId } = this.dependencies;
    const isAdded = !hasReaction(message, userId, emoji);
    const options = { path: { id: message.id, emoji } };
    return this.submitChange({ type: 'reaction', messageId: message.id, userId, emoji, isAdded }, () =>
      isAdded
        ? api.put('/messages/{id}/reactions/{emoji}', options)
        : api.delete('/messages/{id}/reactions/{emoji}', options),
    );
  }

  /** Lists `change` as pending until its request settles. Requests run in order, so the last change wins. */
  private async submitChange(change: MessageChange, sendRequest: () => Promise<Message>): Promise<void> {
    const { messageId } = change;
    const queue = this.changeQueues.get(messageId) ?? new SerialQueue();
    this.changeQueues.set(messageId, queue);
    this.changeStore.setState((changes) => [...changes, change], true);
    try {
      this.storeMessage(await queue.enqueue(sendRequest));
    } finally {
      this.changeStore.setState((changes) => changes.filter((pending) => pending !== change), true);
      const isQueueEmpty = this.changeStore.getState().every((pending) => pending.messageId !== messageId);
      if (isQueueEmpty) this.changeQueues.delete(messageId);
    }
  }

  private storeMessage(message: Message): void {
    this.store.setState((state) => receiveMessage(state, message));
    if (message.deletedAt) this.invalidateSearch();
  }

  /** Search results hold their own copy of each message's text. */
  private invalidateSearch(): void {
    void this.dependencies.queryClient.invalidateQueries({ queryKey: messagingQueryKeys.search });
  }
}
