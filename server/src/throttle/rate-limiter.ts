import { SECOND_MS, type Clock } from '../common/clock.js';
import { createRateLimitError } from '../errors/api-error.js';

export const MAX_EVENTS_PER_WINDOW = 2000;
export const MAX_REQUESTS_PER_WINDOW = 2000;
/** For one address, which a whole office can share. A sign-in takes two requests. */
export const MAX_SIGN_IN_REQUESTS_PER_WINDOW = 1000;
export const RATE_WINDOW_MS = 10 * SECOND_MS;

/** Counts the operations of each user or address on this node, in fixed windows and in memory. */
export class RateLimiter {
  private readonly operationCounts = new Map<string, number>();
  private windowIndex = 0;

  constructor(
    private readonly clock: Clock,
    private readonly maxOperationCount: number,
  ) {}

  consumeOperation(clientKey: string): void {
    const nowMs = this.clock.now().getTime();
    const windowIndex = Math.floor(nowMs / RATE_WINDOW_MS);
    if (windowIndex !== this.windowIndex) {
      this.windowIndex = windowIndex;
      this.operationCounts.clear();
    }
    const operationCount = this.operationCounts.get(clientKey) ?? 0;
    if (operationCount >= this.maxOperationCount) {
      throw createRateLimitError(RATE_WINDOW_MS - (nowMs % RATE_WINDOW_MS));
    }
    this.operationCounts.set(clientKey, operationCount + 1);
  }
}
