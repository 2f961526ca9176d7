import type { Secret } from './signInRecord';

const KEY = 'signIn';

/** A browser has no keystore. All its tabs share the secret in localStorage. */
export const secret: Secret = {
  async read() {
    // Version 1.0 kept it for one tab only.
    const ofThisTab = sessionStorage.getItem(KEY);
    if (ofThisTab !== null && localStorage.getItem(KEY) === null) {
      localStorage.setItem(KEY, ofThisTab);
    }
    sessionStorage.removeItem(KEY);
    return localStorage.getItem(KEY);
  },
  write: async (text) => localStorage.setItem(KEY, text),
  erase: async () => localStorage.removeItem(KEY),
  watch(onChange) {
    window.addEventListener('storage', ({ key }) => {
      // There is no key when the whole storage was cleared.
      if (key === KEY || key === null) onChange();
    });
  },
};
