import { createStore } from 'zustand';

import type { AppActivity, AppActivityState } from '@/infrastructure/app-activity/app-activity.types';
import type { DeviceSecurity } from '@/infrastructure/device-security/device-security.types';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Observable, Unsubscribe } from '@/infrastructure/observable.types';
import type { DeviceCache } from '@/infrastructure/storage/device.cache';

const PREFERENCES_CACHE_KEY = 'session:app-lock';
/** Android moves the app to the background while a file or photo picker is open. */
export const LOCK_GRACE_PERIOD_MS = 30_000;

type AuthenticationResult = 'authenticated' | 'cancelled' | 'noScreenLock';

interface AppLockPreferences {
  isLockEnabled: boolean;
  isHiddenInAppSwitcher: boolean;
}

interface AppLockState {
  status: 'loading' | 'locked' | 'unlocked';
  preferences: AppLockPreferences;
}

/**
 * Returns a function that reports whether the period is still running. It reads two clocks: the user can set the
 * wall clock back, and the monotonic clock stops while the phone sleeps.
 */
function startGracePeriod(): () => boolean {
  const wallClockStartMs = Date.now();
  const monotonicStartMs = performance.now();
  return () =>
    Math.abs(Date.now() - wallClockStartMs) < LOCK_GRACE_PERIOD_MS &&
    performance.now() - monotonicStartMs < LOCK_GRACE_PERIOD_MS;
}

/**
 * Locks the app at launch and whenever it enters the background, once the user has enabled that. A return
 * within LOCK_GRACE_PERIOD_MS unlocks it without authentication.
 */
export class AppLockService {
  private readonly store = createStore<AppLockState>(() => ({
    status: 'loading',
    preferences: { isLockEnabled: false, isHiddenInAppSwitcher: false },
  }));
  readonly state: Observable<AppLockState> = this.store;

  private readonly contentActivityStore = createStore<AppActivityState>(() => 'background');
  /** The app's activity, except `background` while locked, so that covered messages are not marked read. */
  readonly contentActivity: Observable<AppActivityState> = this.contentActivityStore;

  private isAuthenticating = false;
  /** Set only while the app is in the background and was unlocked before. */
  private isWithinGracePeriod: (() => boolean) | null = null;

  constructor(
    private readonly deviceSecurity: DeviceSecurity,
    private readonly appActivity: AppActivity,
    private readonly cache: DeviceCache,
  ) {
    this.store.subscribe(() => this.publishContentActivity());
  }

  start(): Unsubscribe {
    void this.loadPreferences();
    const unsubscribe = this.appActivity.state.subscribe((activity) => this.handleActivity(activity));
    return () => {
      unsubscribe();
      this.deviceSecurity.setAppSwitcherProtection(false).catch(logBackgroundError);
    };
  }

  /** Shows the system's prompt, unless it is already open. */
  async unlockApp(promptMessage: string): Promise<AuthenticationResult> {
    if (this.isAuthenticating) return 'cancelled';
    this.isAuthenticating = true;
    try {
      if (!(await this.deviceSecurity.hasScreenLock())) return 'noScreenLock';
      if (!(await this.deviceSecurity.authenticateUser(promptMessage))) return 'cancelled';
      this.store.setState({ status: 'unlocked' });
      return 'authenticated';
    } finally {
      this.isAuthenticating = false;
    }
  }

  /** Both enabling and disabling need the phone's owner to authenticate. */
  async setLockEnabled(isLockEnabled: boolean, promptMessage: string): Promise<AuthenticationResult> {
    const result = await this.unlockApp(promptMessage);
    if (result === 'authenticated') await this.savePreferences({ isLockEnabled });
    return result;
  }

  setHiddenInAppSwitcher(isHiddenInAppSwitcher: boolean): Promise<void> {
    return this.savePreferences({ isHiddenInAppSwitcher });
  }

  private async loadPreferences(): Promise<void> {
    try {
      const storedPreferences = await this.cache.get<AppLockPreferences>(PREFERENCES_CACHE_KEY);
      const preferences = storedPreferences ?? this.store.getState().preferences;
      this.store.setState({ preferences, status: preferences.isLockEnabled ? 'locked' : 'unlocked' });
      this.deviceSecurity
        .setAppSwitcherProtection(preferences.isHiddenInAppSwitcher)
        .catch(logBackgroundError);
    } catch (error) {
      // The lock may be enabled, so unreadable preferences must not open the app.
      logBackgroundError(error);
      this.store.setState({ status: 'locked' });
    }
  }

  private async savePreferences(changes: Partial<AppLockPreferences>): Promise<void> {
    const preferences = { ...this.store.getState().preferences, ...changes };
    await this.deviceSecurity.setAppSwitcherProtection(preferences.isHiddenInAppSwitcher);
    await this.cache.set(PREFERENCES_CACHE_KEY, preferences);
    this.store.setState({ preferences });
  }

  private handleActivity(activity: AppActivityState): void {
    const { status, preferences } = this.store.getState();
    if (activity !== 'background') {
      if (this.isWithinGracePeriod?.()) this.store.setState({ status: 'unlocked' });
      this.isWithinGracePeriod = null;
    } else if (preferences.isLockEnabled && status === 'unlocked') {
      this.isWithinGracePeriod = startGracePeriod();
      this.store.setState({ status: 'locked' });
    }
    this.publishContentActivity();
  }

  private publishContentActivity(): void {
    const isUnlocked = this.store.getState().status === 'unlocked';
    this.contentActivityStore.setState(isUnlocked ? this.appActivity.state.getState() : 'background');
  }
}
