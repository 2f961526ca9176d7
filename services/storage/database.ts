import { createStore, delMany, getMany, promisifyRequest } from 'idb-keyval';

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

    // The library's `setMany` rejects before the transaction knows its error.
    multiSet: (texts) =>
      table('readwrite', (rows) => {
        texts.forEach(([key, text]) => rows.put(text, key));
        return new Promise<void>((resolve, reject) => {
          rows.transaction.oncomplete = () => resolve();
          rows.transaction.onabort = () => reject(rows.transaction.error);
        });
      }),

    multiRemove: (keys) => delMany(keys, table),
  };
}
