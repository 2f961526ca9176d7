import * as SecureStore from 'expo-secure-store';

import type { Secret } from './signInRecord';

const KEY = 'signIn';

/** A phone keeps the secret in its keystore, where only this app changes it. */
export const secret: Secret = {
  read: () => SecureStore.getItemAsync(KEY),
  async write(text) {
    // iOS keeps an item's old accessibility when the item is only updated.
    await SecureStore.deleteItemAsync(KEY);
    // A backup must not carry the token to another phone.
    await SecureStore.setItemAsync(KEY, text, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  },
  erase: () => SecureStore.deleteItemAsync(KEY),
  watch: () => undefined,
};
