import { random } from 'es-toolkit/math';

import type { Unsubscribe } from '@/infrastructure/observable.types';

/** After a server restart, every device's handshake and GET /sync complete within this time. */
export const MIN_REVALIDATION_DELAY_MS = 20_000;
export const MAX_REVALIDATION_DELAY_MS = 90_000;

/** Times the requests for data that may have changed while the socket was disconnected but is not urgent. */
export class RevalidationScheduler {
  private readonly listeners = new Set<() => void>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  notifyListeners(): void {
    this.cancelTimer();
    this.listeners.forEach((listener) => listener());
  }

  /** A pending timer is kept, so that repeated reconnections cannot postpone it forever. */
  scheduleWithJitter(): void {
    const delayMs = random(MIN_REVALIDATION_DELAY_MS, MAX_REVALIDATION_DELAY_MS);
    this.timer ??= setTimeout(() => this.notifyListeners(), delayMs);
  }

  cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
