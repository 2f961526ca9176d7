import type { AsyncStorage } from '@tanstack/react-query-persist-client';

export const cacheFile: AsyncStorage<string> = sessionStorage;
