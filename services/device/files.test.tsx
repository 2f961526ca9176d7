import { expect, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';

import { phone } from '@/app/testing/phone';

import { pickFile, shareFile } from './files';
import { FileTooLarge } from './pickedFile';

test('a shared file goes to the share sheet, and reads back in pieces when it is picked', async () => {
  const fill = async (write) => ['K1ABC', ' é.'].forEach((it) => write(it));
  await shareFile({ name: 'calls.csv', type: 'text/csv', fill });
  phone.pickedUri = phone.sharedUris.at(-1);
  const file = await pickFile(100);
  expect(file.size).toBe(9);
  expect(new TextDecoder().decode(await file.slice(2, 8))).toBe('ABC é');
});

test('a file over the limit is refused, and a cancelled choice gives nothing', async () => {
  const file = new File(Paths.cache, 'large.txt');
  file.write('K1ABC');
  phone.pickedUri = file.uri;
  await expect(pickFile(4)).rejects.toBeInstanceOf(FileTooLarge);
  phone.pickedUri = null;
  expect(await pickFile(4)).toBeNull();
});
