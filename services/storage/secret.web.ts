const KEY = 'signIn';

/** A browser has no keystore, so the token lasts only as long as the tab. */
export const secret = {
  read: async (): Promise<string | null> => sessionStorage.getItem(KEY),
  write: async (text: string): Promise<void> =>
    sessionStorage.setItem(KEY, text),
  erase: async (): Promise<void> => sessionStorage.removeItem(KEY),
};
