import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivityMonitor } from './connectivity.monitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

it("disables the reachability test, which requests another company's host", () => {
  createConnectivityMonitor();

  expect(jest.mocked(NetInfo).configure.mock.lastCall![0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null }, true],
  [{ type: 'none', isConnected: false }, false],
])('reports %j as online: %s', (state, expectedIsOnline) => {
  const { isOnline, networkType } = createConnectivityMonitor();

  jest.mocked(NetInfo).addEventListener.mock.lastCall![0](state as NetInfoState);

  expect([isOnline.getState(), networkType.getState()]).toEqual([expectedIsOnline, state.type]);
});
