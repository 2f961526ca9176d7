import { delMany, getMany, promisifyRequest, type UseStore } from 'idb-keyval';

import { ERASED_KEY } from './keys';
import { rowText, type KeyValueStore } from './rows';

export const DATABASE = { name: 'pileup', table: 'rows' };

/** The library's `createStore` would hide that Chromium has erased the database. */
function connect(): Promise<IDBDatabase> {
  const request = indexedDB.open(DATABASE.name);
  request.onupgradeneeded = (event) => {
    const rows = request.result.createObjectStore(DATABASE.table);
    if ('dataLoss' in event && event.dataLoss === 'total')
      rows.put(rowText(ERASED_KEY, {}), ERASED_KEY);
  };
  return promisifyRequest(request);
}

/** A browser's IndexedDB. Each call is one transaction. */
export function openDatabase(): KeyValueStore {
  let connecting: Promise<IDBDatabase> | undefined;
  const forget = (): void => (connecting = undefined);
  const table: UseStore = async (mode, work) => {
    connecting ??= connect();
    connecting.catch(forget);
    const database = await connecting;
    database.onclose = forget;
    const transaction = database.transaction(DATABASE.table, mode);
    return work(transaction.objectStore(DATABASE.table));
  };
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
