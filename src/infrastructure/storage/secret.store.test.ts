import * as SecureStore from 'expo-secure-store';

import { secretStore } from './secret.store';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

it('stores a secret for this device only, readable while it is locked', async () => {
  await secretStore.set('sotto.token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sotto.token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
