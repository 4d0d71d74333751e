import { parseISO } from 'date-fns/parseISO';
import { throttle } from 'es-toolkit/function';

import type { Conversation } from '@/infrastructure/api/api.generated';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Unsubscribe } from '@/infrastructure/observable.types';

import type { HistoryCache } from '../cache/history.cache';
import { CoalescingQueue } from '../coalescing.queue';
import { getLatestRevision } from '../conversations/conversation.rules';
import { sortByActivity } from '../conversations/conversation-list.rules';
import type { MessagingState, MessagingStore } from '../messaging.store';
import type { MessagingDependencies } from '../messaging.types';
import { omitKeys } from '../record.utils';
import { TimelineLoader } from './timeline.loader';
import {
  addTimelineView,
  evictClosedTimelines,
  removeTimelineView,
  setTimelineError,
} from './timeline.reducers';
import { getLowerBound, getUpperBound } from './timeline.rules';

const PRELOADED_TIMELINE_COUNT = 10;
/** Leaves the network to the first screen. */
const PRELOAD_DELAY_MS = 3000;

/** Returns the conversations that are open without a timeline, or whose timeline is behind their summary. */
function getOutdatedIds({ conversations, timelines, openConversationIds }: MessagingState): string[] {
  const laggingIds = Object.entries(timelines).flatMap(([id, timeline]) => {
    const conversation = conversations[id];
    return conversation && timeline.throughRevision < getLatestRevision(conversation) ? [id] : [];
  });
  return [...openConversationIds.filter((id) => !timelines[id]), ...laggingIds];
}

/** Decides when timelines load. The operations on one timeline run one at a time, so concurrent calls are safe. */
export class TimelineService {
  private readonly queues = new Map<string, CoalescingQueue>();

  /** Loads the most recently active conversations, so that they open at once and can be read offline. */
  readonly schedulePreload = throttle(
    () =>
      void this.preloadRecentTimelines()
        .then(() => this.catchUpStoredTimelines())
        .catch(logBackgroundError),
    PRELOAD_DELAY_MS,
    { edges: ['trailing'] },
  );

  constructor(
    private readonly store: MessagingStore,
    private readonly dependencies: MessagingDependencies,
    private readonly history: HistoryCache,
    private readonly loadConversation: (id: string) => Promise<Conversation>,
  ) {}

  start(): Unsubscribe[] {
    const unsubscribe = this.store.subscribe((state, previous) => {
      for (const id of getOutdatedIds(state)) {
        const hasChanged =
          state.conversations[id] !== previous.conversations[id] ||
          state.timelines[id] !== previous.timelines[id];
        if (hasChanged) void this.refreshTimeline(id);
      }
    });
    return [
      unsubscribe,
      this.dependencies.realtime.subscribe('message:deleted', () => this.schedulePreload()),
      this.schedulePreload.cancel,
    ];
  }

  /** Keeps the timeline loaded until the returned function is called. */
  openTimeline(id: string): Unsubscribe {
    this.store.setState((state) => addTimelineView(state, id));
    void this.refreshTimeline(id);
    return () => this.store.setState((state) => removeTimelineView(state, id));
  }

  refreshOutdatedTimelines(): void {
    for (const id of getOutdatedIds(this.store.getState())) void this.refreshTimeline(id);
  }

  /** Loads the timeline or catches it up. Never rejects: a failure is kept in `timelineErrors`. */
  refreshTimeline(id: string): Promise<void> {
    return this.getQueue(id).enqueueOnce('refresh', () =>
      this.loadOutdatedTimeline(id).catch((error: Error) =>
        this.store.setState((state) => setTimelineError(state, id, error)),
      ),
    );
  }

  async loadOlder(id: string): Promise<void> {
    const timeline = this.store.getState().timelines[id];
    if (timeline?.hasOlder)
      await this.runOperation(id, (loader) => loader.loadBefore(getLowerBound(timeline)));
  }

  async loadNewer(id: string): Promise<void> {
    const timeline = this.store.getState().timelines[id];
    if (timeline?.hasNewer)
      await this.runOperation(id, (loader) => loader.loadAfter(getUpperBound(timeline)));
  }

  loadLatest(id: string): Promise<void> {
    return this.runOperation(id, (loader) => loader.loadLatest());
  }

  loadAround(id: string, sequence: number): Promise<void> {
    return this.runOperation(id, (loader) => loader.loadAround(sequence));
  }

  /**
   * Loads around the first message on or after `localDay` (YYYY-MM-DD in the device's time zone) and returns
   * its sequence. When there is none, it loads the latest messages and returns null.
   */
  loadFromDate(id: string, localDay: string): Promise<number | null> {
    return this.runOperation(id, async (loader) => {
      const sequence = await loader.findFirstSequence(parseISO(localDay).toISOString());
      await (sequence === null ? loader.loadLatest() : loader.loadAround(sequence));
      return sequence;
    });
  }

  private async preloadRecentTimelines(): Promise<void> {
    const { conversations, outbox } = this.store.getState();
    const sorted = sortByActivity(Object.values(conversations), outbox);
    for (const { id } of sorted.slice(0, PRELOADED_TIMELINE_COUNT)) {
      if (id in this.store.getState().conversations)
        await this.runOperation(id, (loader) => this.loadAndCatchUp(loader));
      this.store.setState(evictClosedTimelines);
    }
  }

  /** Erases deleted text from the stored timelines that no timeline in memory overwrites. */
  private async catchUpStoredTimelines(): Promise<void> {
    for (const id of await this.history.getTimelineIds()) {
      const { conversations, timelines } = this.store.getState();
      if (!(id in conversations) || timelines[id]?.hasNewer === false) continue;
      await this.runOperation(id, (loader) =>
        this.history.updateTimeline(loader.conversation, (stored) => loader.catchUpStored(stored)),
      );
    }
  }

  private async loadOutdatedTimeline(id: string): Promise<void> {
    this.store.setState(({ timelineErrors }) => ({ timelineErrors: omitKeys(timelineErrors, id) }));
    if (!getOutdatedIds(this.store.getState()).includes(id)) return;
    await this.loadAndCatchUp(await this.createLoader(id));
  }

  private async loadAndCatchUp(loader: TimelineLoader): Promise<void> {
    if (!loader.getTimeline()) await loader.initialise(await this.history.readTimeline(loader.conversation));
    await loader.catchUp();
  }

  private runOperation<Result>(
    id: string,
    operation: (loader: TimelineLoader) => Promise<Result>,
  ): Promise<Result> {
    return this.getQueue(id).enqueue(async () => operation(await this.createLoader(id)));
  }

  private async createLoader(id: string): Promise<TimelineLoader> {
    return new TimelineLoader(this.store, this.dependencies.api, await this.loadConversation(id));
  }

  private getQueue(id: string): CoalescingQueue {
    const queue = this.queues.get(id) ?? new CoalescingQueue();
    this.queues.set(id, queue);
    return queue;
  }
}
