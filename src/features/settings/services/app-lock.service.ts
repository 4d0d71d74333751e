import { createStore } from 'zustand';

import type { AppActivity, AppActivityState } from '@/infrastructure/app-activity/app-activity.types';
import type { DeviceSecurity } from '@/infrastructure/device-security/device-security.types';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Observable, Unsubscribe } from '@/infrastructure/observable.types';
import type { DeviceCache } from '@/infrastructure/storage/device.cache';

const PREFERENCES_CACHE_KEY = 'session:app-lock';

interface AppLockPreferences {
  isLockEnabled: boolean;
  isHiddenInAppSwitcher: boolean;
}

interface AppLockState {
  status: 'loading' | 'locked' | 'unlocked';
  preferences: AppLockPreferences;
}

/** Locks the app at launch and whenever it enters the background, once the user has enabled that. */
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

  /** Shows the system's prompt, unless it is already open, and resolves with whether the user passed it. */
  async unlockApp(promptMessage: string): Promise<boolean> {
    if (this.isAuthenticating) return false;
    this.isAuthenticating = true;
    try {
      const isAuthenticated = await this.deviceSecurity.authenticateUser(promptMessage);
      if (isAuthenticated) this.store.setState({ status: 'unlocked' });
      return isAuthenticated;
    } finally {
      this.isAuthenticating = false;
    }
  }

  /** Both enabling and disabling need the phone's owner to authenticate. */
  async setLockEnabled(
    isLockEnabled: boolean,
    promptMessage: string,
  ): Promise<'changed' | 'cancelled' | 'noScreenLock'> {
    if (!(await this.deviceSecurity.hasScreenLock())) return 'noScreenLock';
    if (!(await this.unlockApp(promptMessage))) return 'cancelled';
    await this.savePreferences({ isLockEnabled });
    return 'changed';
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
    if (activity === 'background' && this.store.getState().preferences.isLockEnabled)
      this.store.setState({ status: 'locked' });
    this.publishContentActivity();
  }

  private publishContentActivity(): void {
    const isUnlocked = this.store.getState().status === 'unlocked';
    this.contentActivityStore.setState(isUnlocked ? this.appActivity.state.getState() : 'background');
  }
}
