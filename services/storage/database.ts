import {
  createStore,
  delMany,
  getMany,
  promisifyRequest,
  setMany,
} from 'idb-keyval';

import type { KeyValueStore } from './rows';

export const DATABASE = { name: 'pileup', table: 'rows' };

/** A browser's IndexedDB. Each call is one transaction. */
export function openDatabase(): KeyValueStore {
  const table = createStore(DATABASE.name, DATABASE.table);
  return {
    keys: (prefix) =>
      table('readonly', (rows) => {
        const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
        return promisifyRequest(rows.getAllKeys(range)) as Promise<string[]>;
      }),

    async multiGet(keys) {
      const texts = await getMany<string | undefined>(keys, table);
      return keys.map((key, i) => [key, texts[i] ?? null]);
    },

    multiSet: (texts) => setMany(texts, table),
    multiRemove: (keys) => delMany(keys, table),
  };
}
