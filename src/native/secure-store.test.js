import { setItemAsync } from 'expo-secure-store';

import { secureStore } from './secure-store.js';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'when unlocked, this device only',
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  setItemAsync: jest.fn(),
}));

test.each([
  ['whenUnlocked', 'when unlocked, this device only'],
  ['afterFirstUnlock', 'after first unlock, this device only'],
])('an item written as %s is device-only', async (accessibility, keychainAccessible) => {
  await secureStore.setItem('key', 'value', { accessibility });
  expect(setItemAsync).toHaveBeenLastCalledWith('key', 'value', { keychainAccessible });
});
