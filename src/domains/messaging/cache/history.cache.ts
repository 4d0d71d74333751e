import { throttle } from 'es-toolkit/function';

import type { Conversation } from '@/infrastructure/api/api.generated';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Unsubscribe } from '@/infrastructure/observable.types';
import type { DeviceCache } from '@/infrastructure/storage/device.cache';

import { CoalescingQueue } from '../coalescing.queue';
import { invalidateConversations } from '../conversations/conversation.reducers';
import { getLatestRevision } from '../conversations/conversation.rules';
import { sortByActivity } from '../conversations/conversation-list.rules';
import type { MessagingState, MessagingStore } from '../messaging.store';
import { keepNewest, type Timeline } from '../timeline/timeline.rules';
import { CacheCollection } from './cache.collection';

const LIST_KEY = 'conversations';
const SAVE_INTERVAL_MS = 2000;
const MAX_LIST_SIZE_BYTES = 1_000_000;
const MAX_TIMELINE_SIZE_BYTES = 40_000;
const MAX_TIMELINE_COUNT = 25;

interface CachedList {
  conversations: Conversation[];
  invalidatedIds: string[];
}

interface CachedTimeline {
  joinedSequence: number;
  timeline: Timeline;
}

/** The store's values are immutable, so each is measured once and not again for every save. */
const jsonSizesBytes = new WeakMap<object, number>();

function getJsonSizeBytes(value: object): number {
  const sizeBytes = jsonSizesBytes.get(value) ?? new TextEncoder().encode(JSON.stringify(value)).length;
  jsonSizesBytes.set(value, sizeBytes);
  return sizeBytes;
}

/** Returns how many leading `values` fit into `maxSizeBytes` of JSON. */
function countFittingValues(values: object[], maxSizeBytes: number): number {
  let sizeBytes = 0;
  for (const [index, value] of values.entries()) {
    sizeBytes += getJsonSizeBytes(value);
    if (sizeBytes > maxSizeBytes) return index;
  }
  return values.length;
}

/**
 * Keeps the conversation list and the newest messages of recent conversations on the device, in
 * about 2 MB. Each value carries its own cursor, so values that were saved at different times stay valid.
 */
export class HistoryCache {
  private readonly timelines: CacheCollection<CachedTimeline>;
  private readonly queue = new CoalescingQueue();
  /** The revision through which `updateTimeline` has updated each stored timeline. */
  private readonly updatedRevisions = new Map<string, number>();
  private readonly savedValues = new WeakSet<object>();
  private readonly scheduleSave = throttle(() => void this.saveChanges(), SAVE_INTERVAL_MS, {
    edges: ['trailing'],
  });

  constructor(
    private readonly store: MessagingStore,
    private readonly cache: DeviceCache,
  ) {
    this.timelines = new CacheCollection(cache, 'timeline:');
  }

  start(): Unsubscribe[] {
    const unsubscribe = this.store.subscribe((state, previous) => {
      if (state.conversations !== previous.conversations || state.timelines !== previous.timelines)
        this.scheduleSave();
    });
    return [unsubscribe, this.scheduleSave.cancel];
  }

  async restoreList(): Promise<void> {
    const cached = await this.cache.get<CachedList>(LIST_KEY);
    if (!cached) return;
    const conversations = Object.fromEntries(
      cached.conversations.map((conversation) => [conversation.id, conversation]),
    );
    this.store.setState((state) => ({
      ...invalidateConversations(state, ...cached.invalidatedIds),
      conversations: { ...conversations, ...state.conversations },
      listSource: state.listSource ?? 'cache',
    }));
  }

  async readTimeline({ id, membership }: Conversation): Promise<Timeline | null> {
    const cached = await this.timelines.get(id).catch(logBackgroundError);
    return cached?.joinedSequence === membership.joinedSequence ? cached.timeline : null;
  }

  getTimelineIds(): Promise<string[]> {
    return this.timelines.getIds();
  }

  /** Replaces the stored timeline with the result of `update`, or removes it when that is null. */
  async updateTimeline(
    conversation: Conversation,
    update: (stored: Timeline) => Promise<Timeline | null>,
  ): Promise<void> {
    const { id } = conversation;
    const revision = getLatestRevision(conversation);
    if (this.updatedRevisions.get(id) === revision) return;

    const stored = await this.readTimeline(conversation);
    const updated = stored && (await update(stored));
    if (!updated || !(id in this.store.getState().conversations)) await this.timelines.remove(id);
    else if (updated !== stored) await this.saveTimeline(conversation, updated);
    this.updatedRevisions.set(id, revision);
  }

  saveChanges(): Promise<void> {
    return this.queue
      .enqueueOnce('save', async () => {
        const state = this.store.getState();
        if (state.listSource === null) return;
        await this.saveList(state);
        await this.saveTimelines(state);
      })
      .catch(logBackgroundError);
  }

  private async saveList({
    conversations,
    outbox,
    invalidationCounts,
    pendingReads,
  }: MessagingState): Promise<void> {
    if (this.savedValues.has(conversations)) return;
    const sorted = sortByActivity(Object.values(conversations), outbox);
    const cached: CachedList = {
      conversations: sorted.slice(0, countFittingValues(sorted, MAX_LIST_SIZE_BYTES)),
      // The unread counts under a pending read are estimates.
      invalidatedIds: Object.keys({ ...invalidationCounts, ...pendingReads }),
    };
    await this.cache.set(LIST_KEY, cached);
    this.savedValues.add(conversations);
  }

  /** Retains the timelines in memory first, then the stored ones of the most active conversations. */
  private async saveTimelines({ conversations, timelines, outbox }: MessagingState): Promise<void> {
    const storedIds = await this.timelines.getIds();
    const stored = sortByActivity(
      storedIds.flatMap((id) => conversations[id] ?? []),
      outbox,
    );
    const rankedIds = new Set([...Object.keys(timelines), ...stored.map((conversation) => conversation.id)]);
    const retainedIds = [...rankedIds].slice(0, MAX_TIMELINE_COUNT);

    for (const id of storedIds) {
      if (!retainedIds.includes(id)) await this.timelines.remove(id);
    }
    for (const id of retainedIds) {
      const conversation = conversations[id];
      const timeline = timelines[id];
      if (conversation && timeline) await this.saveTimeline(conversation, timeline);
    }
  }

  private async saveTimeline({ id, membership }: Conversation, timeline: Timeline): Promise<void> {
    // After a jump into the history, the newest messages that were saved earlier remain the better value.
    if (timeline.hasNewer || this.savedValues.has(timeline)) return;
    const fittingCount = countFittingValues([...timeline.messages].reverse(), MAX_TIMELINE_SIZE_BYTES);
    await this.timelines.set(id, {
      joinedSequence: membership.joinedSequence,
      // An empty window would have no sequence to page from.
      timeline: keepNewest(timeline, Math.max(fittingCount, 1)),
    });
    this.savedValues.add(timeline);
  }
}
