import { AppActivityTracker, IDLE_TIMEOUT_MS } from './app-activity.tracker';

function createForegroundTracker() {
  jest.useFakeTimers();
  const tracker = new AppActivityTracker();
  tracker.setForeground(true);
  return tracker;
}

it('becomes idle after five minutes without an interaction', () => {
  const tracker = createForegroundTracker();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  expect(tracker.state.getState()).toBe('idle');
});

it('restarts the idle timeout at each interaction', () => {
  const tracker = createForegroundTracker();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  tracker.recordInteraction();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(tracker.state.getState()).toBe('active');
});

it('stays in the background despite interactions and the idle timeout', () => {
  const tracker = createForegroundTracker();
  tracker.setForeground(false);

  tracker.recordInteraction();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  expect(tracker.state.getState()).toBe('background');
});
