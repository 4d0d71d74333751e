import { createFakeDependencies } from '@test/fake-dependencies';
import { waitUntil } from '@test/wait-until';

import { DeviceCache } from '@/infrastructure/storage/device.cache';

import { AppLockService, LOCK_GRACE_PERIOD_MS } from './app-lock.service';

async function startAppLock(dependencies = createFakeDependencies()) {
  const { deviceSecurity, appActivity, keyValueStorage } = dependencies;
  const appLock = new AppLockService(deviceSecurity, appActivity, new DeviceCache(keyValueStorage, 'test:'));
  appLock.start();
  await waitUntil(() => appLock.state.getState().status !== 'loading');
  return appLock;
}

async function startEnabledAppLock() {
  const dependencies = createFakeDependencies();
  const appLock = await startAppLock(dependencies);
  await appLock.setLockEnabled(true, 'Confirm');
  return { appLock, dependencies };
}

it('does not lock unless enabled', async () => {
  const dependencies = createFakeDependencies();
  const appLock = await startAppLock(dependencies);

  dependencies.appActivity.state.setState('background');

  expect(appLock.state.getState().status).toBe('unlocked');
});

it('is locked at launch once enabled', async () => {
  const { dependencies } = await startEnabledAppLock();

  const relaunchedAppLock = await startAppLock(dependencies);

  expect(relaunchedAppLock.state.getState().status).toBe('locked');
});

async function returnFromBackground(durationMs: number, clockChangeMs = 0) {
  const { appLock, dependencies } = await startEnabledAppLock();
  jest.useFakeTimers();
  dependencies.appActivity.state.setState('background');
  jest.advanceTimersByTime(durationMs);
  jest.setSystemTime(Date.now() + clockChangeMs);
  dependencies.appActivity.state.setState('active');
  return { appLock, dependencies };
}

it.each([
  ['unlocked', LOCK_GRACE_PERIOD_MS - 1],
  ['locked', LOCK_GRACE_PERIOD_MS],
])('is %s after %i ms in the background', async (expected, durationMs) => {
  const { appLock } = await returnFromBackground(durationMs);

  expect(appLock.state.getState().status).toBe(expected);
});

it('stays locked when the clock is set back', async () => {
  const { appLock } = await returnFromBackground(LOCK_GRACE_PERIOD_MS, -LOCK_GRACE_PERIOD_MS);

  expect(appLock.state.getState().status).toBe('locked');
});

it('starts no grace period while locked', async () => {
  const { appLock, dependencies } = await returnFromBackground(LOCK_GRACE_PERIOD_MS);

  dependencies.appActivity.state.setState('background');
  dependencies.appActivity.state.setState('active');

  expect(appLock.state.getState().status).toBe('locked');
});

it('reports the content as in the background while locked', async () => {
  const { appLock } = await returnFromBackground(LOCK_GRACE_PERIOD_MS);

  expect(appLock.contentActivity.getState()).toBe('background');
});

it('cannot be disabled without authentication', async () => {
  const { appLock, dependencies } = await startEnabledAppLock();
  dependencies.deviceSecurity.authenticateUser.mockResolvedValue(false);

  await appLock.setLockEnabled(false, 'Confirm');

  expect(appLock.state.getState().preferences.isLockEnabled).toBe(true);
});

it.each([
  { isAuthenticated: true, expected: 'unlocked' },
  { isAuthenticated: false, expected: 'locked' },
])(
  'is $expected after a prompt that sent the app to the background and returned $isAuthenticated',
  async ({ isAuthenticated, expected }) => {
    const { appLock, dependencies } = await startEnabledAppLock();
    dependencies.deviceSecurity.authenticateUser.mockImplementation(async () => {
      dependencies.appActivity.state.setState('background');
      return isAuthenticated;
    });

    await appLock.setLockEnabled(false, 'Confirm');

    expect(appLock.state.getState().status).toBe(expected);
  },
);

it('restores the app switcher protection at launch', async () => {
  const { appLock, dependencies } = await startEnabledAppLock();
  await appLock.setHiddenInAppSwitcher(true);
  dependencies.deviceSecurity.setAppSwitcherProtection.mockClear();

  await startAppLock(dependencies);

  expect(dependencies.deviceSecurity.setAppSwitcherProtection).toHaveBeenCalledWith(true);
});
