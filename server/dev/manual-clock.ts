import { Clock, DAY_MS, MINUTE_MS } from '../src/common/clock.js';

/** A clock that moves only when told to, for sample history and tests. */
export class ManualClock extends Clock {
  private timeMs = Date.now();

  now(): Date {
    return new Date(this.timeMs);
  }

  set(time: Date): void {
    this.timeMs = time.getTime();
  }

  advance(durationMs: number): void {
    this.timeMs += durationMs;
  }

  advanceMinutes(minuteCount: number): void {
    this.advance(minuteCount * MINUTE_MS);
  }

  advanceDays(dayCount: number): void {
    this.advance(dayCount * DAY_MS);
  }
}
