import type { AsyncStorage } from '@tanstack/react-query-persist-client';
import { File, Paths } from 'expo-file-system';

const fileFor = (key: string): File => new File(Paths.cache, `${key}.json`);

/** Where the leaderboard is cached: a file that the system may clear. */
export const cacheFile: AsyncStorage<string> = {
  getItem: (key) => (fileFor(key).exists ? fileFor(key).text() : null),
  setItem: (key, text) => fileFor(key).write(text),
  removeItem: (key) => {
    if (fileFor(key).exists) fileFor(key).delete();
  },
};
