import 'fake-indexeddb/auto';
import { afterEach, expect, test, vi } from 'vitest';

import { rowsOn, WatchedStore } from '@/tools/simulation/watchedStore';

import { openDatabase } from './database';
import { isFull } from './isFull';
import { tryStorage } from './room';

afterEach(() => vi.restoreAllMocks());

const onIos = (code) =>
  Error(`Failed to write value.Error Domain=NSCocoaErrorDomain Code=${code}`);

test.each([
  [new DOMException('', 'QuotaExceededError'), true],
  [[Error('database or disk is full (code 13 SQLITE_FULL)')], true],
  [[onIos(640)], true],
  [new DOMException('Connection lost', 'UnknownError'), false],
  [[Error('Database Error')], false],
  [[onIos(513)], false],
])('%s means that storage is full: %s', async (error, full) => {
  const store = new WatchedStore();
  expect(await tryStorage(rowsOn(store))).toBeNull();
  store.multiSet = () => Promise.reject(error);
  const fault = await tryStorage(rowsOn(store));
  expect([fault, isFull(fault)]).toEqual([`${error}`, full]);
});

test('a write that IndexedDB refuses later fails with its cause', async () => {
  const store = openDatabase();
  // Unlike `put`, `add` is refused when its key is taken.
  vi.spyOn(IDBObjectStore.prototype, 'put').mockImplementation(
    IDBObjectStore.prototype.add,
  );
  await expect(store.multiSet(Array(2).fill(['a', 'b']))).rejects.toMatchObject(
    {
      name: 'ConstraintError',
    },
  );
});
