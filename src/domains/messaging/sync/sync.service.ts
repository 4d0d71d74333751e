import { chunk } from 'es-toolkit/array';

import { MAX_IDS_PER_REQUEST } from '@/infrastructure/api/api.constants';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Unsubscribe } from '@/infrastructure/observable.types';

import { CoalescingQueue } from '../coalescing.queue';
import type { MessagingStore } from '../messaging.store';
import type { MessagingDependencies } from '../messaging.types';
import { getRetryDelayMs } from '../retry.rules';
import { receiveRefetch, receiveSyncEntries } from './sync.reducers';

const MEAN_SYNC_INTERVAL_MS = 60_000;

/** Keeps the conversation summaries equal to the server's, whichever events were missed. */
export class SyncService {
  private readonly queue = new CoalescingQueue();
  private isStarted = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: MessagingStore,
    private readonly dependencies: MessagingDependencies,
    private readonly onSynchronised: () => void,
  ) {}

  start(): Unsubscribe[] {
    this.isStarted = true;
    const unsubscribe = this.store.subscribe((state, previous) => {
      if (state.invalidationCounts === previous.invalidationCounts) return;
      this.queue
        .enqueueOnce('refetch', () => this.refetchInvalidated())
        .catch((error) => this.scheduleRetry(error));
    });
    return [unsubscribe, () => this.stopScheduling()];
  }

  /** Never rejects: a failure is kept as `syncError` and retried with backoff. */
  synchronise(): Promise<void> {
    return this.queue.enqueueOnce('sync', () =>
      this.fetchChanges().catch((error: Error) => {
        this.store.setState({ syncError: error });
        this.scheduleRetry(error);
      }),
    );
  }

  private async fetchChanges(): Promise<void> {
    const requestState = this.store.getState();
    const { items, serverTime } = await this.dependencies.api.get('/sync');
    this.store.setState({ serverClockOffsetMs: Date.parse(serverTime) - Date.now() });
    this.store.setState((state) => receiveSyncEntries(state, requestState, items));
    await this.refetchInvalidated();
    this.store.setState({ listSource: 'server', syncError: null });
    this.failureCount = 0;
    // The jitter spreads the requests of devices that reconnected at the same moment.
    this.scheduleSync(MEAN_SYNC_INTERVAL_MS * (0.5 + Math.random()));
    if (this.isStarted) this.onSynchronised();
  }

  private async refetchInvalidated(): Promise<void> {
    const ids = Object.keys(this.store.getState().invalidationCounts);
    await Promise.all(chunk(ids, MAX_IDS_PER_REQUEST).map((batchIds) => this.refetchBatch(batchIds)));
  }

  private async refetchBatch(ids: string[]): Promise<void> {
    const requestState = this.store.getState();
    const { items } = await this.dependencies.api.get('/conversations', { query: { ids: ids.join(',') } });
    this.store.setState((state) => receiveRefetch(state, requestState, ids, items));
  }

  private scheduleRetry(error: unknown): void {
    logBackgroundError(error);
    this.failureCount += 1;
    this.scheduleSync(getRetryDelayMs(this.failureCount));
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isStarted) this.timer = setTimeout(() => void this.synchronise(), delayMs);
  }

  private stopScheduling(): void {
    this.isStarted = false;
    clearTimeout(this.timer);
  }
}
