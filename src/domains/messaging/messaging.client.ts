import { once } from 'es-toolkit/function';

import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Unsubscribe } from '@/infrastructure/observable.types';

import { HistoryCache } from './cache/history.cache';
import { ConversationService } from './conversations/conversation.service';
import { DraftService } from './drafts/draft.service';
import { EditService } from './messages/edit.service';
import { MessageService } from './messages/message.service';
import { createMessagingStore } from './messaging.store';
import type { MessagingDependencies } from './messaging.types';
import { OutboxService } from './outbox/outbox.service';
import { ReceiptService } from './receipts/receipt.service';
import { SyncService } from './sync/sync.service';
import { TimelineService } from './timeline/timeline.service';
import { TypingService } from './typing/typing.service';

/** The messaging store of one session and the services that change it. */
export class MessagingClient {
  readonly store = createMessagingStore();
  readonly conversations: ConversationService;
  readonly timelines: TimelineService;
  readonly messages: MessageService;
  readonly edits: EditService;
  readonly outbox: OutboxService;
  readonly receipts: ReceiptService;
  readonly drafts: DraftService;
  readonly typing: TypingService;
  readonly sync: SyncService;

  private readonly history: HistoryCache;
  private readonly restoreStateOnce = once(() => this.restoreState());

  constructor(private readonly dependencies: MessagingDependencies) {
    const { store } = this;
    this.history = new HistoryCache(store, dependencies.cache);
    this.conversations = new ConversationService(store, dependencies);
    this.timelines = new TimelineService(store, dependencies, this.history, async (id) => {
      await this.restoreStateOnce();
      return this.conversations.loadConversation(id);
    });
    this.messages = new MessageService(store, dependencies);
    this.edits = new EditService(store, this.messages, dependencies.userId);
    this.outbox = new OutboxService(store, dependencies);
    this.receipts = new ReceiptService(store, dependencies);
    this.drafts = new DraftService(store, dependencies.cache);
    this.typing = new TypingService(store, dependencies);
    this.sync = new SyncService(store, dependencies, () => this.handleSynchronised());
  }

  /** Runs the services until the returned function is called. */
  start(): Unsubscribe {
    const { realtime, appActivity } = this.dependencies;
    const { history, conversations, timelines, messages, outbox, receipts, drafts, typing, sync } = this;
    const services = [history, conversations, timelines, messages, outbox, receipts, drafts, typing, sync];
    const subscriptions = [
      ...services.flatMap((service) => service.start()),
      realtime.status.subscribe((status) => {
        if (status === 'connected') void this.resumeSync();
      }),
      appActivity.state.subscribe((state, previousState) => {
        if (state === 'background') this.saveChanges();
        if (previousState === 'background') this.handleForeground();
      }),
    ];
    void this.resumeSync();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private handleForeground(): void {
    this.drafts.restoreDrafts().catch(logBackgroundError);
    void this.resumeSync();
  }

  private async resumeSync(): Promise<void> {
    await this.restoreStateOnce();
    await Promise.all([this.outbox.flushEntries(), this.sync.synchronise()]);
  }

  private async restoreState(): Promise<void> {
    // Drafts come first, since a composer mounts as soon as its conversation is known.
    await this.drafts.restoreDrafts().catch(logBackgroundError);
    await this.history.restoreList().catch(logBackgroundError);
    await this.receipts.restorePendingReads().catch(logBackgroundError);
  }

  /** The operating system may end a background app before a scheduled write. */
  private saveChanges(): void {
    void this.drafts.saveChanges();
    void this.history.saveChanges();
  }

  /** A successful sync shows that the server is reachable, so whatever failed earlier is repeated. */
  private handleSynchronised(): void {
    this.timelines.refreshOutdatedTimelines();
    this.timelines.schedulePreload();
    this.receipts.scheduleSend();
  }
}
