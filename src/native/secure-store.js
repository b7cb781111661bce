import * as SecureStore from 'expo-secure-store';

// Device-only classes keep the items out of iCloud Keychain and off any other phone.
const KEYCHAIN_ACCESSIBILITY = {
  whenUnlocked: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  afterFirstUnlock: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** The iOS keychain, or preferences encrypted with an Android Keystore key. */
export const secureStore = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value, { accessibility }) =>
    SecureStore.setItemAsync(key, value, {
      keychainAccessible: KEYCHAIN_ACCESSIBILITY[accessibility],
    }),
  deleteItem: (key) => SecureStore.deleteItemAsync(key),
};
