import { phone } from '@/app/testing/phone';

import { expect, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { pickFile, shareFile } from './files';

test('a shared file goes to the share sheet, and reads back in pieces when it is picked', async () => {
  const fill = async (write) => ['K1ABC', ' é.'].forEach((it) => write(it));
  await shareFile({ name: 'calls.csv', type: 'text/csv', fill });
  phone.pickedUri = phone.sharedUris.at(-1);
  const file = await pickFile();
  expect(file.size).toBe(9);
  expect(new TextDecoder().decode(await file.slice(2, 8))).toBe('ABC é');
});

test('a cancelled choice gives nothing', async () => {
  phone.pickedUri = null;
  expect(await pickFile()).toBeNull();
});

test('Android reads a picked file where it lies, and iOS keeps no earlier copy', async () => {
  const earlier = new Directory(Paths.cache, 'DocumentPicker');
  earlier.create();
  await pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  expect(earlier.exists).toBe(false);
});
