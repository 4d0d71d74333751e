import { throttle } from 'es-toolkit/function';

import type { Conversation, Message } from '@/infrastructure/api/api.generated';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Unsubscribe } from '@/infrastructure/observable.types';

import { CacheCollection } from '../cache/cache.collection';
import { CoalescingQueue } from '../coalescing.queue';
import {
  applyReadPosition,
  confirmReadPosition,
  invalidateConversations,
  updateConversation,
} from '../conversations/conversation.reducers';
import {
  advanceDeliveredPosition,
  getHighestWatermarks,
  type ReadPosition,
  setWatermarks,
} from '../conversations/conversation.rules';
import type { MessagingStore } from '../messaging.store';
import type { MessagingDependencies } from '../messaging.types';
import { isPermanentRejection } from '../retry.rules';

const SEND_INTERVAL_MS = 250;

/** Sends this user's delivered and read positions, and receives everyone's. */
export class ReceiptService {
  private readonly storedReads: CacheCollection<ReadPosition>;
  private readonly queue = new CoalescingQueue();

  /** What is due is derived from the store, so a receipt that failed is sent by a later call. */
  readonly scheduleSend = throttle(
    () => void this.queue.enqueueOnce('send', () => this.sendReceipts()).catch(logBackgroundError),
    SEND_INTERVAL_MS,
    { edges: ['trailing'] },
  );

  constructor(
    private readonly store: MessagingStore,
    private readonly dependencies: MessagingDependencies,
  ) {
    this.storedReads = new CacheCollection(dependencies.cache, 'read:');
  }

  start(): Unsubscribe[] {
    const { realtime } = this.dependencies;
    return [
      realtime.subscribe('message:state', ({ conversationId, ...watermarks }) =>
        this.store.setState((state) =>
          updateConversation(state, conversationId, (current) =>
            setWatermarks(current, getHighestWatermarks(current, watermarks)),
          ),
        ),
      ),
      realtime.subscribe('conversation:read', ({ conversationId, ...position }) =>
        this.store.setState((state) => confirmReadPosition(state, conversationId, position)),
      ),
      this.store.subscribe((state, previous) => {
        if (state.conversations !== previous.conversations) this.scheduleSend();
        if (state.pendingReads !== previous.pendingReads) {
          this.storedReads.saveChanges(state.pendingReads, previous.pendingReads).catch(logBackgroundError);
        }
      }),
      this.scheduleSend.cancel,
    ];
  }

  async restorePendingReads(): Promise<void> {
    for (const [conversationId, position] of Object.entries(await this.storedReads.getAll())) {
      if (!this.store.getState().pendingReads[conversationId]) this.addPendingRead(conversationId, position);
    }
  }

  /** Marks `message` and everything before it as read. A message that is already read causes no request. */
  markRead({ conversationId, id, sequence }: Message): void {
    const conversation = this.store.getState().conversations[conversationId];
    if (!conversation || sequence <= conversation.membership.lastReadSequence) return;
    this.addPendingRead(conversationId, { lastReadSequence: sequence, lastReadMessageId: id });
  }

  private addPendingRead(conversationId: string, position: ReadPosition): void {
    this.store.setState((state) => ({
      ...applyReadPosition(state, conversationId, position),
      pendingReads: { ...state.pendingReads, [conversationId]: position },
    }));
  }

  private async sendReceipts(): Promise<void> {
    const { pendingReads, conversations } = this.store.getState();
    await Promise.all([
      ...Object.entries(pendingReads).map(([conversationId, position]) =>
        this.sendRead(conversationId, position),
      ),
      ...Object.values(conversations).map((conversation) => this.sendDelivered(conversation)),
    ]);
  }

  private async sendRead(conversationId: string, position: ReadPosition): Promise<void> {
    await this.emitReceipt('message:read', conversationId, position.lastReadMessageId);
    this.store.setState((state) => confirmReadPosition(state, conversationId, position));
  }

  private async sendDelivered({ id, lastMessage, membership, unreadCount }: Conversation): Promise<void> {
    // A read receipt implies delivery, and nobody waits for the delivery of the user's own message to the user.
    if (
      !lastMessage ||
      lastMessage.sequence <= Math.max(membership.lastDeliveredSequence, membership.lastReadSequence)
    )
      return;
    if (lastMessage.senderId === membership.userId && unreadCount === 0) return;

    await this.emitReceipt('message:delivered', id, lastMessage.id);
    this.store.setState((state) =>
      updateConversation(state, id, (current) => advanceDeliveredPosition(current, lastMessage.sequence)),
    );
  }

  /** A rejected receipt is not repeated. The membership has probably ended, which the refetch establishes. */
  private async emitReceipt(
    event: 'message:read' | 'message:delivered',
    conversationId: string,
    messageId: string,
  ): Promise<void> {
    try {
      await this.dependencies.realtime.emit(event, { conversationId, messageId });
    } catch (error) {
      if (!isPermanentRejection(error)) throw error;
      this.store.setState((state) => invalidateConversations(state, conversationId));
    }
  }
}
