import * as SecureStore from 'expo-secure-store';

const KEY = 'signIn';

/** The one secret, the bearer token with its owner, in the phone's keystore. */
export const secret = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY),
  write: (text: string): Promise<void> => SecureStore.setItemAsync(KEY, text),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
