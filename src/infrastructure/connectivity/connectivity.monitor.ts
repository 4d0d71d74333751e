import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { Connectivity } from './connectivity.types';

export function createConnectivityMonitor(): Connectivity {
  // NetInfo's reachability test requests a Google host by default.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const isOnline = createStore<boolean>(() => true);
  const networkType = createStore<string>(() => 'unknown');
  NetInfo.addEventListener(({ isConnected, type }) => {
    isOnline.setState(isConnected !== false);
    networkType.setState(type);
  });
  return { isOnline, networkType };
}
