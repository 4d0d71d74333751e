import { isDatabaseUnavailable } from '../database/database-errors.js';
import { ApiError } from '../errors/api-error.js';

/** Returns one result for each request, in order. An ApiError rejects only its own request. */
type BatchProcessor<Request, Result> = (requests: Request[]) => Promise<(Result | ApiError)[]>;

interface QueueEntry<Request, Result> {
  request: Request;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/** Publishing a larger batch blocks the event loop for so long that the other partitions' connections idle. */
const MAX_BATCH_SIZE = 64;
/** Bounds one partition's memory while PostgreSQL does not answer. */
export const MAX_QUEUE_LENGTH = 128 * MAX_BATCH_SIZE;
/** While PostgreSQL commits one partition's batch, this process prepares or publishes another's. */
const PARTITION_COUNT = 4;

/**
 * Group commit: the requests that arrive while a batch is in flight share the next one, so a busy server runs
 * one transaction per batch and an idle one adds no delay. A conversation's requests keep their order.
 */
export class BatchQueue<Request extends { conversationId: string }, Result> {
  /** A partition is present while it has a batch in flight. */
  private readonly entriesByPartition = new Map<number, QueueEntry<Request, Result>[]>();

  constructor(private readonly processBatch: BatchProcessor<Request, Result>) {}

  enqueueRequest(request: Request): Promise<Result> {
    const partition = Number.parseInt(request.conversationId.slice(-4), 16) % PARTITION_COUNT;
    return new Promise((resolve, reject) => {
      const entry = { request, resolve, reject };
      const waitingEntries = this.entriesByPartition.get(partition);
      if (!waitingEntries) {
        void this.drainPartition(partition, [entry]);
      } else if (waitingEntries.length < MAX_QUEUE_LENGTH) {
        waitingEntries.push(entry);
      } else {
        reject(new ApiError('service_unavailable', `queue length exceeds limit ${MAX_QUEUE_LENGTH}`));
      }
    });
  }

  private async drainPartition(partition: number, entries: QueueEntry<Request, Result>[]): Promise<void> {
    this.entriesByPartition.set(partition, entries);
    while (entries.length > 0) {
      await this.settleBatch(entries.splice(0, MAX_BATCH_SIZE));
    }
    this.entriesByPartition.delete(partition);
  }

  private async settleBatch(batch: QueueEntry<Request, Result>[]): Promise<void> {
    try {
      const results = await this.processBatch(batch.map((entry) => entry.request));
      for (const [index, result] of results.entries()) {
        if (result instanceof ApiError) {
          batch[index]?.reject(result);
        } else {
          batch[index]?.resolve(result);
        }
      }
    } catch (error) {
      // One request can fail the whole transaction, so each is retried in its own.
      const shouldRetry = batch.length > 1 && !isDatabaseUnavailable(error);
      for (const entry of batch) {
        if (shouldRetry) {
          await this.settleBatch([entry]);
        } else {
          entry.reject(error);
        }
      }
    }
  }
}
