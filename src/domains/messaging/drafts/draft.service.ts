import { throttle } from 'es-toolkit/function';

import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Unsubscribe } from '@/infrastructure/observable.types';
import type { DeviceCache } from '@/infrastructure/storage/device.cache';

import { CacheCollection } from '../cache/cache.collection';
import { CoalescingQueue } from '../coalescing.queue';
import type { Draft, MessagingStore } from '../messaging.store';
import { omitKeys } from '../record.utils';

const SAVE_INTERVAL_MS = 500;

export class DraftService {
  private readonly storedDrafts: CacheCollection<Draft>;
  private readonly queue = new CoalescingQueue();
  private readonly scheduleSave = throttle(() => void this.saveChanges(), SAVE_INTERVAL_MS, {
    edges: ['trailing'],
  });
  private savedDrafts: Record<string, Draft> = {};

  constructor(
    private readonly store: MessagingStore,
    cache: DeviceCache,
  ) {
    this.storedDrafts = new CacheCollection(cache, 'draft:');
  }

  start(): Unsubscribe[] {
    const unsubscribe = this.store.subscribe((state, previous) => {
      if (state.drafts !== previous.drafts) this.scheduleSave();
    });
    return [unsubscribe, this.scheduleSave.cancel];
  }

  async restoreDrafts(): Promise<void> {
    this.savedDrafts = await this.storedDrafts.getAll();
    this.store.setState(({ drafts }) => ({ drafts: { ...this.savedDrafts, ...drafts } }));
  }

  /** A draft with neither text nor a quote is removed, like null. */
  saveDraft(conversationId: string, draft: Draft | null): void {
    const hasContent = draft !== null && (draft.body.trim() !== '' || draft.quote !== null);
    this.store.setState(({ drafts }) => ({
      drafts: hasContent ? { ...drafts, [conversationId]: draft } : omitKeys(drafts, conversationId),
    }));
  }

  saveChanges(): Promise<void> {
    return this.queue
      .enqueueOnce('save', async () => {
        const { drafts } = this.store.getState();
        await this.storedDrafts.saveChanges(drafts, this.savedDrafts);
        this.savedDrafts = drafts;
      })
      .catch(logBackgroundError);
  }
}
