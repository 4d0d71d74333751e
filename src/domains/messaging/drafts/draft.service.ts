import { throttle } from 'es-toolkit/function';
import { pick } from 'es-toolkit/object';

import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Unsubscribe } from '@/infrastructure/observable.types';
import type { DeviceCache } from '@/infrastructure/storage/device.cache';

import { CacheCollection } from '../cache/cache.collection';
import { CoalescingQueue } from '../coalescing.queue';
import type { Draft, MessagingStore } from '../messaging.store';
import { getChangedKeys, omitKeys } from '../record.utils';
import { hasDraftContent } from './draft.rules';

const SAVE_INTERVAL_MS = 500;

function selectStorableDrafts(drafts: Record<string, Draft>): Record<string, Draft> {
  return Object.fromEntries(Object.entries(drafts).filter(([, draft]) => hasDraftContent(draft)));
}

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

  /** Loads the stored drafts, which another browser tab may have changed. Unsaved changes take precedence. */
  restoreDrafts(): Promise<void> {
    return this.queue.enqueue(async () => {
      const storedDrafts = await this.storedDrafts.getAll();
      const { drafts } = this.store.getState();
      const storableDrafts = selectStorableDrafts(drafts);
      const emptyDrafts = omitKeys(drafts, ...Object.keys(storableDrafts));
      const unsavedIds = getChangedKeys(storableDrafts, this.savedDrafts);
      this.savedDrafts = storedDrafts;
      this.store.setState({
        drafts: { ...emptyDrafts, ...omitKeys(storedDrafts, ...unsavedIds), ...pick(drafts, unsavedIds) },
      });
    });
  }

  /** A draft with neither text nor a quote is kept in memory only. */
  saveDraft(conversationId: string, draft: Draft): void {
    this.store.setState(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: draft } }));
  }

  saveChanges(): Promise<void> {
    return this.queue
      .enqueueOnce('save', async () => {
        const drafts = selectStorableDrafts(this.store.getState().drafts);
        await this.storedDrafts.saveChanges(drafts, this.savedDrafts);
        this.savedDrafts = drafts;
      })
      .catch(logBackgroundError);
  }
}
