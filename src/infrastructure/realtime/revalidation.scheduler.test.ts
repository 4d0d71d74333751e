import {
  MAX_REVALIDATION_DELAY_MS,
  MIN_REVALIDATION_DELAY_MS,
  RevalidationScheduler,
} from './revalidation.scheduler';

function scheduleRevalidation() {
  const scheduler = new RevalidationScheduler();
  const listener = jest.fn();
  scheduler.subscribe(listener);
  scheduler.scheduleWithJitter();
  return { scheduler, listener };
}

beforeEach(() => jest.useFakeTimers());

it('spreads 1,000 devices between the minimum and the maximum delay', () => {
  const listeners = Array.from({ length: 1000 }, () => scheduleRevalidation().listener);
  const halfPeriodMs = (MAX_REVALIDATION_DELAY_MS - MIN_REVALIDATION_DELAY_MS) / 2;

  const notifiedCounts = [MIN_REVALIDATION_DELAY_MS - 1, halfPeriodMs, halfPeriodMs + 1].map((stepMs) => {
    jest.advanceTimersByTime(stepMs);
    return listeners.filter((listener) => listener.mock.calls.length === 1).length;
  });

  // A precision of -2.5 allows 500 ± 158, which is ten standard deviations.
  expect(notifiedCounts).toEqual([0, expect.closeTo(500, -2.5), 1000]);
});

it('notifies once for several reconnections', () => {
  const { scheduler, listener } = scheduleRevalidation();

  scheduler.scheduleWithJitter();
  jest.advanceTimersByTime(MAX_REVALIDATION_DELAY_MS);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('replaces a scheduled notification with an immediate one', () => {
  const { scheduler, listener } = scheduleRevalidation();

  scheduler.notifyListeners();
  jest.advanceTimersByTime(MAX_REVALIDATION_DELAY_MS);

  expect(listener).toHaveBeenCalledTimes(1);
});
