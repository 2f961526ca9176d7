import type { AsyncStorage } from '@tanstack/react-query-persist-client';

/**
 * With cookies blocked, even naming `sessionStorage` throws. Inside these calls
 * that only fails the call, and the leaderboard goes uncached.
 */
export const cacheFile: AsyncStorage<string> = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, text) => sessionStorage.setItem(key, text),
  removeItem: async (key) => sessionStorage.removeItem(key),
};
