export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** How far the clocks of two nodes are assumed to differ at most. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** The source of the current time. Pass its value to SQL instead of calling `now()` there. */
export abstract class Clock {
  abstract now(): Date;

  /** Returns the time `offsetMs` from now; a negative `offsetMs` gives a past time. */
  getOffsetTime(offsetMs: number): Date {
    return new Date(this.now().getTime() + offsetMs);
  }

  getElapsedMs(since: Date): number {
    return this.now().getTime() - since.getTime();
  }
}

export class SystemClock extends Clock {
  now(): Date {
    return new Date();
  }
}
