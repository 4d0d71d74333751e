import { Injectable } from '@nestjs/common';
import { Clock, SECOND_MS } from '../common/clock.js';
import { createRateLimitError } from '../errors/api-error.js';

export const MAX_EVENTS_PER_WINDOW = 2000;
export const RATE_WINDOW_MS = 10 * SECOND_MS;

/** Limits the socket events of each user on this node, over all their sockets. */
@Injectable()
export class SocketRateLimiter {
  private readonly eventCounts = new Map<string, number>();
  private windowIndex = 0;

  constructor(private readonly clock: Clock) {}

  consumeEvent(userId: string): void {
    const nowMs = this.clock.now().getTime();
    const windowIndex = Math.floor(nowMs / RATE_WINDOW_MS);
    if (windowIndex !== this.windowIndex) {
      this.windowIndex = windowIndex;
      this.eventCounts.clear();
    }
    const eventCount = this.eventCounts.get(userId) ?? 0;
    if (eventCount >= MAX_EVENTS_PER_WINDOW) {
      throw createRateLimitError(RATE_WINDOW_MS - (nowMs % RATE_WINDOW_MS));
    }
    this.eventCounts.set(userId, eventCount + 1);
  }
}
