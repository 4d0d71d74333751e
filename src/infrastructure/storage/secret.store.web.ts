import type { SecretStore } from './storage.types';

/** Browsers have no keychain. `localStorage` is private to the origin and shared by its tabs. */
export const secretStore: SecretStore = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
  subscribe: (key, listener) => {
    const handleStorageEvent = (event: StorageEvent): void => {
      const wasStorageCleared = event.key === null;
      if (event.key === key || wasStorageCleared) listener();
    };
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  },
};
