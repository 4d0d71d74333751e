import type { Observable } from '@/infrastructure/observable.types';

/** `idle` is the foreground after five minutes without an interaction. */
export type AppActivityState = 'active' | 'idle' | 'background';

export interface AppActivity {
  readonly state: Observable<AppActivityState>;
  recordInteraction(): void;
}
