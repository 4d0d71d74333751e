// The library's own clean-up lets timers update the tree outside `act` before it unmounts.
import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { once } from 'es-toolkit';
import { Dimensions } from 'react-native';

import { runTeardowns } from './teardown';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// With an empty cache, a query for a lazily imported screen also waits while Babel compiles it.
configure({ asyncUtilTimeout: 20_000 });

// Each read of an export of React Native calls `require`, which is slow in Jest, and NativeWind reads one per element.
const reactNative = jest.requireActual('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  if (get) Object.defineProperty(reactNative, name, { get: once(get) });
}

// React's development build captures a stack for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// React Native's preset uses `jest.fn(Date.now)`, which records each of React's calls.
performance.now = Date.now;

// React Native's mock window is 750 px wide, which selects the tablet layout.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// TanStack Query's garbage collection timers would keep the process alive for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

afterEach(async () => {
  jest.useRealTimers();
  await cleanupAsync();
  await runTeardowns();
});
