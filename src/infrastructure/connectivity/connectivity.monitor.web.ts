import { createStore } from 'zustand';

import type { Connectivity } from './connectivity.types';

/** NetInfo ignores the `online` and `offline` events in browsers that have `navigator.connection`. */
export function createConnectivityMonitor(): Connectivity {
  const isOnline = createStore<boolean>(() => navigator.onLine);
  window.addEventListener('online', () => isOnline.setState(true));
  window.addEventListener('offline', () => isOnline.setState(false));
  return { isOnline, networkType: createStore<string>(() => 'unknown') };
}
