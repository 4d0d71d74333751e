import { AppState, type AppStateStatus } from 'react-native';

/** Gives React Native's `AppState` mock a status. Returns a function that changes it and notifies the listeners. */
export function mockAppState(initialStatus: AppStateStatus) {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = initialStatus;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (status: AppStateStatus) => {
    AppState.currentState = status;
    listeners.forEach((listener) => listener(status));
  };
}
