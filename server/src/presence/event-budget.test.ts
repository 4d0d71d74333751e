import { expect, it } from 'vitest';
import { EventBudget } from './event-budget.js';

it.each([
  { eventCount: 0, expectedIntervals: [0, 1, 2, 3, 4] },
  { eventCount: 100, expectedIntervals: [0, 1, 2, 3, 4] },
  { eventCount: 101, expectedIntervals: [0, 2, 4] },
  { eventCount: 400, expectedIntervals: [0, 4] },
])(
  'publishes $eventCount events in the intervals $expectedIntervals',
  async ({ eventCount, expectedIntervals }) => {
    const budget = new EventBudget(100);
    const intervals: number[] = [];

    for (let interval = 0; interval < 5; interval += 1) {
      await budget.runInterval(() => {
        intervals.push(interval);
        return Promise.resolve(eventCount);
      });
    }

    expect(intervals).toEqual(expectedIntervals);
  },
);
