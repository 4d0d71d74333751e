import { SerialQueue } from '@/infrastructure/storage/serial.queue';

export class CoalescingQueue extends SerialQueue {
  private readonly pendingResults = new Map<string, Promise<void>>();

  /** Like `enqueue`, but shares the result of an operation with the same `key` that has not started yet. */
  enqueueOnce(key: string, operation: () => Promise<void>): Promise<void> {
    const result =
      this.pendingResults.get(key) ??
      this.enqueue(() => {
        this.pendingResults.delete(key);
        return operation();
      });
    this.pendingResults.set(key, result);
    return result;
  }
}
