import { setImmediate as flushPromises } from 'node:timers/promises';

import { mockAppState } from '@test/fake-app-state';
import BackgroundService from 'react-native-background-actions';

import { startForegroundService } from './foreground.service';

jest.mock('react-native-background-actions', () => ({
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
}));

const NOTIFICATION = { title: 'Sotto', description: 'Call in progress' };

/** The library runs the task once the service shows its notification, and stops when the task resolves. */
async function completeServiceStart() {
  const [runTask] = jest.mocked(BackgroundService.start).mock.lastCall!;
  void runTask().then(BackgroundService.stop);
  await flushPromises();
}

beforeEach(() => jest.clearAllMocks());

it('keeps a microphone service running during the call', async () => {
  mockAppState('active');
  startForegroundService(NOTIFICATION);

  await completeServiceStart();

  expect(jest.mocked(BackgroundService.start).mock.lastCall![1].foregroundServiceType).toEqual([
    'microphone',
  ]);
  expect(BackgroundService.stop).not.toHaveBeenCalled();
});

it('stops the service of a very short call only after it has started', async () => {
  mockAppState('active');
  const stopService = startForegroundService(NOTIFICATION);
  stopService();
  await flushPromises();
  expect(BackgroundService.stop).not.toHaveBeenCalled();

  await completeServiceStart();

  expect(BackgroundService.stop).toHaveBeenCalled();
});

it('starts once, when the app becomes active', () => {
  const setAppStatus = mockAppState('background');
  startForegroundService(NOTIFICATION);
  expect(BackgroundService.start).not.toHaveBeenCalled();

  setAppStatus('active');
  setAppStatus('background');
  setAppStatus('active');

  expect(BackgroundService.start).toHaveBeenCalledTimes(1);
});

it('does not start for a call that ended in the background', () => {
  const setAppStatus = mockAppState('background');
  const stopService = startForegroundService(NOTIFICATION);
  stopService();

  setAppStatus('active');

  expect(BackgroundService.start).not.toHaveBeenCalled();
});
