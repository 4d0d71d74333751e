import { SerialQueue } from '@/infrastructure/storage/serial.queue';

export class CoalescingQueue extends SerialQueue {
  private readonly waitingResults = new Map<string, Promise<void>>();

  /** Like `enqueue`, but shares the result of an operation with the same `key` that has not started yet. */
  enqueueOnce(key: string, operation: () => Promise<void>): Promise<void> {
    const result =
      this.waitingResults.get(key) ??
      this.enqueue(() => {
        this.waitingResults.delete(key);
        return operation();
      });
    this.waitingResults.set(key, result);
    return result;
  }
}
