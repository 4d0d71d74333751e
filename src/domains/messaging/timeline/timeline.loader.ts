import type { Conversation, Message, MessagePage } from '@/infrastructure/api/api.generated';
import type { ApiRequest } from '@/infrastructure/api/api.types';

import { getLatestRevision, hasUnreadBefore } from '../conversations/conversation.rules';
import { refreshDraftQuote } from '../drafts/draft.rules';
import type { MessagingStore } from '../messaging.store';
import type { MessagingDependencies } from '../messaging.types';
import { removeTimeline, setTimeline } from './timeline.reducers';
import {
  applyChanges,
  type ChangeSet,
  createTimeline,
  extendTimeline,
  getLowerBound,
  getUpperBound,
  hasSequence,
  moveTimeline,
  type Timeline,
} from './timeline.rules';

const PAGE_SIZE = 50;
const CHANGE_PAGE_SIZE = 200;
/** Further behind than this, loading one page is cheaper than fetching every change. */
const MAX_CATCH_UP_REVISION_COUNT = 600;

type PageQuery = NonNullable<ApiRequest<'get', '/conversations/{id}/messages'>['query']>;

/**
 * Fetches into one timeline for the duration of one operation. Live events keep changing the timeline while
 * a request is in flight, so each response is checked against the timeline as it is on arrival.
 */
export class TimelineLoader {
  constructor(
    private readonly store: MessagingStore,
    private readonly api: MessagingDependencies['api'],
    readonly conversation: Conversation,
  ) {}

  getTimeline(): Timeline | undefined {
    return this.store.getState().timelines[this.conversation.id];
  }

  /** Prefers `cached`, unless it starts after the first unread message and the server can supply that. */
  async initialise(cached: Timeline | null): Promise<void> {
    if (!cached) return this.loadInitialPage();
    const missesFirstUnread = cached.hasOlder && hasUnreadBefore(this.conversation, cached.messages);
    if (!missesFirstUnread) return this.updateTimeline(() => cached);
    try {
      await this.loadInitialPage();
    } catch (error) {
      this.updateTimeline(() => cached);
      throw error;
    }
  }

  async catchUp(): Promise<void> {
    const timeline = this.getTimeline();
    if (!timeline) return;
    const missedCount = this.countMissedRevisions(timeline);
    if (missedCount <= 0) return;
    if (missedCount > MAX_CATCH_UP_REVISION_COUNT) return this.loadInitialPage();

    const changes = await this.fetchChanges(timeline.throughRevision);
    this.updateTimeline((current) => current && applyChanges(current, changes));
  }

  /** Catches up a timeline that is not in memory. Resolves with null when it is too far behind. */
  async catchUpStored(stored: Timeline): Promise<Timeline | null> {
    const missedCount = this.countMissedRevisions(stored);
    if (missedCount <= 0) return stored;
    if (missedCount > MAX_CATCH_UP_REVISION_COUNT) return null;
    return applyChanges(stored, await this.fetchChanges(stored.throughRevision));
  }

  async loadBefore(sequence: number): Promise<void> {
    await this.loadAdjacent({ beforeSequence: sequence }, (timeline) => getLowerBound(timeline) === sequence);
  }

  async loadAfter(sequence: number): Promise<void> {
    await this.loadAdjacent({ afterSequence: sequence }, (timeline) => getUpperBound(timeline) === sequence);
  }

  async loadLatest(): Promise<void> {
    if (this.getTimeline()?.hasNewer !== false) await this.moveWindow({});
  }

  async loadAround(sequence: number): Promise<void> {
    if (!hasSequence(this.getTimeline(), sequence)) await this.moveWindow({ aroundSequence: sequence });
  }

  async findFirstSequence(fromTimestamp: string): Promise<number | null> {
    const { items } = await this.fetchPage({ fromTimestamp, limit: 1 });
    return items.at(0)?.sequence ?? null;
  }

  private countMissedRevisions({ throughRevision }: Timeline): number {
    return getLatestRevision(this.conversation) - throughRevision;
  }

  private async loadInitialPage(): Promise<void> {
    const { id, unreadCount, lastMessage, membership } = this.conversation;
    const unreadSpan =
      unreadCount > 0 && lastMessage ? lastMessage.sequence - membership.lastReadSequence : 0;
    const startsInHistory = unreadSpan > PAGE_SIZE;
    // That position is chosen only on opening, since reading on another device moves it.
    if (startsInHistory && !this.store.getState().openConversationIds.includes(id)) {
      return this.store.setState((state) => removeTimeline(state, id));
    }
    const aroundFirstUnread = { aroundSequence: membership.lastReadSequence + 1, limit: 2 * PAGE_SIZE };
    const page = await this.fetchPage(startsInHistory ? aroundFirstUnread : {});
    this.updateTimeline(() => createTimeline(page));
  }

  private async loadAdjacent(query: PageQuery, isAdjacent: (timeline: Timeline) => boolean): Promise<void> {
    const timeline = this.getTimeline();
    if (!timeline || !isAdjacent(timeline)) return;
    const page = await this.fetchPage(query);
    this.updateTimeline((current) =>
      current && isAdjacent(current) ? extendTimeline(current, page) : current,
    );
  }

  private async moveWindow(query: PageQuery): Promise<void> {
    const page = await this.fetchPage(query);
    this.updateTimeline((timeline) => moveTimeline(timeline, page));
  }

  /** Pages are ordered by revision, so a prefix of them can skip a sequence: they are applied only together. */
  private async fetchChanges(afterRevision: number): Promise<ChangeSet> {
    const messagesById = new Map<string, Message>();
    let throughRevision = afterRevision;
    let hasMoreChanges = true;
    while (hasMoreChanges) {
      const page = await this.fetchPage({ after: throughRevision, limit: CHANGE_PAGE_SIZE });
      for (const message of page.items) messagesById.set(message.id, message);
      throughRevision = page.throughRevision;
      hasMoreChanges = page.hasNewer;
    }
    return { messages: [...messagesById.values()], afterRevision, throughRevision };
  }

  private async fetchPage(query: PageQuery): Promise<MessagePage> {
    const path = { id: this.conversation.id };
    const page = await this.api.get('/conversations/{id}/messages', {
      path,
      query: { limit: PAGE_SIZE, ...query },
    });
    this.store.setState((state) => page.items.reduce(refreshDraftQuote, state));
    return page;
  }

  /** Does nothing once the membership under which the operation started has ended. */
  private updateTimeline(update: (timeline: Timeline | undefined) => Timeline | undefined): void {
    const { id, membership } = this.conversation;
    this.store.setState((state) => {
      if (state.conversations[id]?.membership.joinedSequence !== membership.joinedSequence) return state;
      const timeline = update(state.timelines[id]);
      return timeline ? setTimeline(state, id, timeline) : state;
    });
  }
}
