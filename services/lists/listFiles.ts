import { Directory, File, Paths } from 'expo-file-system';

import type { ListFiles } from './ownLists';

const folder = (): Directory => new Directory(Paths.document, 'call-lists');
const fileFor = (name: string): File => new File(folder(), name);

/** Own lists are kept in the document folder, which the system never clears. */
export const listFiles: ListFiles = {
  names: async () =>
    (folder().exists ? folder().list() : []).map((file) => file.name),
  read: async (name) =>
    fileFor(name).exists ? fileFor(name).text() : undefined,
  async write(name, text) {
    folder().create({ idempotent: true });
    fileFor(name).write(text);
  },
  async remove(name) {
    if (fileFor(name).exists) fileFor(name).delete();
  },
};
