import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

it('stores a value so that a locked phone can read it', async () => {
  await secureStorage.setItem('credentials', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('credentials', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
