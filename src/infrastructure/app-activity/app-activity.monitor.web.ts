import { AppActivityTracker } from './app-activity.tracker';
import type { AppActivity } from './app-activity.types';

const INTERACTION_EVENTS = ['pointerdown', 'pointermove', 'keydown', 'wheel'] as const;

export function createAppActivityMonitor(): AppActivity {
  const tracker = new AppActivityTracker();
  tracker.setForeground(!document.hidden);
  document.addEventListener('visibilitychange', () => tracker.setForeground(!document.hidden));
  for (const event of INTERACTION_EVENTS) {
    document.addEventListener(event, () => tracker.recordInteraction(), { capture: true, passive: true });
  }
  return tracker;
}
