import { AppState } from 'react-native';

import { AppActivityTracker } from './app-activity.tracker';
import type { AppActivity } from './app-activity.types';

/** The root view reports touches through `recordInteraction`. */
export function createAppActivityMonitor(): AppActivity {
  const tracker = new AppActivityTracker();
  // iOS reports `inactive` behind a system dialog, such as Face ID, while the app is still visible.
  tracker.setForeground(AppState.currentState !== 'background');
  AppState.addEventListener('change', (status) => tracker.setForeground(status !== 'background'));
  return tracker;
}
