import { Directory, File, Paths } from 'expo-file-system';

import { diskError } from '@/services/device/diskError';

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
    try {
      folder().create({ idempotent: true });
      fileFor(name).write(text);
    } catch (error) {
      throw diskError(error);
    }
  },
  async remove(name) {
    if (fileFor(name).exists) fileFor(name).delete();
  },
};
