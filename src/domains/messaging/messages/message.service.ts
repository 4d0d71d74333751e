import type { Mention, Message } from '@/infrastructure/api/api.generated';
import type { Unsubscribe } from '@/infrastructure/observable.types';

import { receiveMessage } from '../conversations/conversation.reducers';
import { messagingQueryKeys } from '../messaging.query-keys';
import type { MessagingStore } from '../messaging.store';
import type { MessagingDependencies } from '../messaging.types';

/** Receives messages, and changes those that the server already has. New ones leave through the outbox. */
export class MessageService {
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

  async editMessage(id: string, body: string, mentions: Mention[]): Promise<void> {
    const { api } = this.dependencies;
    this.storeMessage(await api.patch('/messages/{id}', { path: { id }, body: { body, mentions } }));
  }

  async deleteMessage(id: string): Promise<void> {
    this.storeMessage(await this.dependencies.api.delete('/messages/{id}', { path: { id } }));
  }

  async toggleReaction({ id, reactions }: Message, emoji: string): Promise<void> {
    const { api, userId } = this.dependencies;
    const hasReacted = reactions.some(
      (reaction) => reaction.emoji === emoji && reaction.userIds.includes(userId),
    );
    const options = { path: { id, emoji } };
    this.storeMessage(
      hasReacted
        ? await api.delete('/messages/{id}/reactions/{emoji}', options)
        : await api.put('/messages/{id}/reactions/{emoji}', options),
    );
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
