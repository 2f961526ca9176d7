import { expect, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';

import { phone } from '@/app/testing/phone';

import { pickFile, saveFile } from './files';
import { FileTooLarge } from './pickedFile';

test('a saved file goes to the share sheet, and reads back when it is picked', async () => {
  await saveFile({ name: 'calls.csv', type: 'text/csv', text: 'K1ABC é' });
  phone.pickedUri = phone.sharedUris.at(-1);
  expect(await (await pickFile(100)).text()).toBe('K1ABC é');
});

test('a file over the limit is refused, and a cancelled choice gives nothing', async () => {
  const file = new File(Paths.cache, 'large.txt');
  file.write('K1ABC');
  phone.pickedUri = file.uri;
  await expect(pickFile(4)).rejects.toBeInstanceOf(FileTooLarge);
  phone.pickedUri = null;
  expect(await pickFile(4)).toBeNull();
});
