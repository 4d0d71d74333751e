import type { Conversation } from '@/infrastructure/api/api.generated';
import type { Unsubscribe } from '@/infrastructure/observable.types';

import { messagingQueryKeys } from '../messaging.query-keys';
import type { MessagingStore } from '../messaging.store';
import type { MessagingDependencies } from '../messaging.types';
import { receiveConversation } from '../sync/sync.reducers';
import { advanceEpoch, invalidateConversations, removeConversation } from './conversation.reducers';

export class ConversationService {
  constructor(
    private readonly store: MessagingStore,
    private readonly dependencies: MessagingDependencies,
  ) {}

  start(): Unsubscribe[] {
    const { realtime } = this.dependencies;
    return [
      realtime.subscribe('conversation:changed', ({ conversationId }) =>
        this.invalidateConversation(conversationId),
      ),
      realtime.subscribe('conversation:removed', ({ conversationId }) =>
        this.store.setState((state) => removeConversation(state, conversationId)),
      ),
      realtime.subscribe('message:new', ({ kind, conversationId }) => {
        if (kind === 'system') this.invalidateMembers(conversationId);
      }),
    ];
  }

  /** Requests the conversation only when it is not in the store, as after following a link on a first start. */
  async loadConversation(id: string): Promise<Conversation> {
    return (
      this.store.getState().conversations[id] ??
      this.storeResponse(this.dependencies.api.get('/conversations/{id}', { path: { id } }))
    );
  }

  async openDirectChat(userId: string): Promise<Conversation> {
    const { api } = this.dependencies;
    return (
      Object.values(this.store.getState().conversations).find(({ peerId }) => peerId === userId) ??
      this.storeResponse(api.post('/conversations', { body: { type: 'direct', memberIds: [userId] } }))
    );
  }

  createGroup(title: string, memberIds: string[]): Promise<Conversation> {
    const { api } = this.dependencies;
    return this.storeResponse(api.post('/conversations', { body: { type: 'group', title, memberIds } }));
  }

  async renameGroup(id: string, title: string): Promise<void> {
    const { api } = this.dependencies;
    await this.storeResponse(api.patch('/conversations/{id}', { path: { id }, body: { title } }));
  }

  async addMembers(id: string, userIds: string[]): Promise<void> {
    const { api } = this.dependencies;
    await this.storeResponse(api.post('/conversations/{id}/members', { path: { id }, body: { userIds } }));
    this.invalidateMembers(id);
  }

  async removeMember(id: string, userId: string): Promise<void> {
    await this.dependencies.api.delete('/conversations/{id}/members/{userId}', { path: { id, userId } });
    this.invalidateConversation(id);
  }

  async leaveGroup(id: string): Promise<void> {
    const { api, userId } = this.dependencies;
    await api.delete('/conversations/{id}/members/{userId}', { path: { id, userId } });
    this.store.setState((state) => removeConversation(state, id));
  }

  async transferOwnership(id: string, userId: string): Promise<void> {
    const { api } = this.dependencies;
    await this.storeResponse(api.put('/conversations/{id}/owner', { path: { id }, body: { userId } }));
    this.invalidateMembers(id);
  }

  async setMuted(id: string, muted: boolean): Promise<void> {
    const { api } = this.dependencies;
    await this.storeResponse(api.put('/conversations/{id}/mute', { path: { id }, body: { muted } }));
  }

  private async storeResponse(response: Promise<Conversation>): Promise<Conversation> {
    const requestState = this.store.getState();
    const conversation = await response;
    this.store.setState((state) =>
      advanceEpoch(receiveConversation(state, requestState, conversation), conversation.id),
    );
    return conversation;
  }

  private invalidateConversation(id: string): void {
    this.store.setState((state) => invalidateConversations(state, id));
    this.invalidateMembers(id);
  }

  private invalidateMembers(conversationId: string): void {
    void this.dependencies.queryClient.invalidateQueries({
      queryKey: [...messagingQueryKeys.members, conversationId],
    });
  }
}
