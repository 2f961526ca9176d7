import { createStore, del, get, keys, set } from 'idb-keyval';

import type { ListFiles } from './ownLists';

const store = createStore('call-lists', 'files');

export const listFiles: ListFiles = {
  names: async () => keys<string>(store),
  read: async (name) => get<string>(name, store),
  write: async (name, text) => set(name, text, store),
  remove: async (name) => del(name, store),
};
