import { createStore } from 'zustand';

import type { Observable } from '@/infrastructure/observable.types';

import type { AppActivity, AppActivityState } from './app-activity.types';

export const IDLE_TIMEOUT_MS = 5 * 60_000;

export class AppActivityTracker implements AppActivity {
  private readonly store = createStore<AppActivityState>(() => 'background');
  readonly state: Observable<AppActivityState> = this.store;

  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  setForeground(isForeground: boolean): void {
    clearTimeout(this.idleTimer);
    if (isForeground) this.idleTimer = setTimeout(() => this.store.setState('idle'), IDLE_TIMEOUT_MS);
    this.store.setState(isForeground ? 'active' : 'background');
  }

  recordInteraction(): void {
    if (this.store.getState() !== 'background') this.setForeground(true);
  }
}
