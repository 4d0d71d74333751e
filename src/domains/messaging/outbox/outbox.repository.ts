import { OUTBOX_KEY_PREFIX } from '@/domains/session/session.repository';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';

import { CacheCollection } from '../cache/cache.collection';
import type { MessagingStore } from '../messaging.store';
import type { MessagingDependencies } from '../messaging.types';
import { omitKeys } from '../record.utils';
import { getNextTimestamp, isUnsent, needsUpload, type OutboxEntry, sortEntries } from './outbox.rules';

/** Keeps the outbox in the store and in the device cache. A change is stored before the store shows it. */
export class OutboxRepository {
  private readonly storedEntries: CacheCollection<OutboxEntry>;
  private readonly queue = new SerialQueue();

  constructor(
    private readonly store: MessagingStore,
    private readonly dependencies: MessagingDependencies,
  ) {
    this.storedEntries = new CacheCollection(dependencies.cache, OUTBOX_KEY_PREFIX);
  }

  findEntry(clientId: string): OutboxEntry | undefined {
    return this.store.getState().outbox.find((entry) => entry.clientId === clientId);
  }

  /** Adopts what an earlier run or another browser tab has stored, sent or discarded. */
  reloadEntries(): Promise<void> {
    const entriesAtCall = this.store.getState().outbox;
    return this.queue.enqueue(async () => {
      const stored = await this.storedEntries.getAll();
      this.store.setState(({ outbox }) => {
        // The keys of the entries that were confirmed or released since the call are still being removed.
        const unsentIds = new Set(outbox.filter(isUnsent).map((entry) => entry.clientId));
        const settledIds = [...entriesAtCall, ...outbox]
          .map((entry) => entry.clientId)
          .filter((id) => !unsentIds.has(id));
        const unstored = outbox.filter((entry) => !isUnsent(entry) || !this.isStorable(entry));
        return { outbox: sortEntries([...unstored, ...Object.values(omitKeys(stored, ...settledIds))]) };
      });
    });
  }

  addEntry(fields: Omit<OutboxEntry, 'createdAt'>): Promise<void> {
    return this.queue.enqueue(async () => {
      const entry = { ...fields, createdAt: getNextTimestamp(this.store.getState().outbox, Date.now()) };
      await this.storeEntry(entry);
      this.store.setState(({ outbox }) => ({ outbox: [...outbox, entry] }));
    });
  }

  /** Does nothing when the entry has been confirmed or removed in the meantime. */
  updateEntry(clientId: string, changes: Partial<OutboxEntry>): Promise<void> {
    return this.queue.enqueue(async () => {
      const entry = this.findEntry(clientId);
      if (!entry || !isUnsent(entry)) return;
      if (await this.isRemovedExternally(entry)) return this.removeFromStore(clientId);
      await this.storeEntry({ ...entry, ...changes });
      this.applyChanges(clientId, changes);
    });
  }

  removeEntry(clientId: string): Promise<void> {
    return this.queue.enqueue(async () => {
      await this.storedEntries.remove(clientId);
      this.removeFromStore(clientId);
    });
  }

  confirmEntry(clientId: string, confirmedSequence: number): void {
    this.applyChanges(clientId, { confirmedSequence });
    this.removeKey(clientId);
  }

  /** Removes an obsolete entry from the store at once. */
  releaseEntry(clientId: string): void {
    this.removeFromStore(clientId);
    this.removeKey(clientId);
  }

  /** Returns whether another browser tab has sent or discarded the entry. */
  async isRemovedExternally(entry: OutboxEntry): Promise<boolean> {
    return this.isStorable(entry) && (await this.storedEntries.get(entry.clientId)) === null;
  }

  /** In a browser only this tab has the file, so no other tab or later run may adopt its upload. */
  private isStorable(entry: OutboxEntry): boolean {
    if (entry.attachment?.remoteSource) return true;
    return !needsUpload(entry) || this.dependencies.fileStore.pendingFiles.isPersistent;
  }

  private async storeEntry(entry: OutboxEntry): Promise<void> {
    if (this.isStorable(entry)) await this.storedEntries.set(entry.clientId, entry);
    else await this.storedEntries.remove(entry.clientId);
  }

  /** A key that remains causes only a resend, which the server de-duplicates. */
  private removeKey(clientId: string): void {
    this.queue.enqueue(() => this.storedEntries.remove(clientId)).catch(logBackgroundError);
  }

  private applyChanges(clientId: string, changes: Partial<OutboxEntry>): void {
    this.store.setState(({ outbox }) => ({
      outbox: sortEntries(
        outbox.map((entry) => (entry.clientId === clientId ? { ...entry, ...changes } : entry)),
      ),
    }));
  }

  private removeFromStore(clientId: string): void {
    this.store.setState(({ outbox }) => ({ outbox: outbox.filter((entry) => entry.clientId !== clientId) }));
  }
}
