import { mockAppState } from '@test/fake-app-state';

import { createAppActivityMonitor } from './app-activity.monitor';

beforeEach(() => jest.useFakeTimers());

it('starts in the background when the system launches the app there', () => {
  mockAppState('background');

  expect(createAppActivityMonitor().state.getState()).toBe('background');
});

it.each([
  ['inactive', 'active'],
  ['background', 'background'],
] as const)('reports the status %s as %s', (status, expectedState) => {
  const setAppStatus = mockAppState('active');
  const monitor = createAppActivityMonitor();

  setAppStatus(status);

  expect(monitor.state.getState()).toBe(expectedState);
});
