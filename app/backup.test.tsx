import { phone } from './testing/phone';

import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import {
  chooseFromMenu,
  launchFresh,
  pass,
  pressButton,
  pressId,
  shutDown,
} from './testing/operate';

beforeEach(launchFresh);
afterEach(shutDown);

test('only a file that is saved in a picked folder counts as a backup', async () => {
  const picker = jest.spyOn(Directory, 'pickDirectoryAsync');
  await chooseFromMenu('Backup');

  await pressButton('Share a backup');
  expect(phone.sharedUris).toHaveLength(1);
  expect(screen.getByText(/only a saved one counts/)).toBeOnTheScreen();
  picker.mockRejectedValueOnce({
    code:
      Platform.OS === 'ios'
        ? 'ERR_FILE_PICKING_CANCELLED'
        : 'ERR_PICKER_CANCELLED',
  });
  await pressId('backup-export');
  expect(screen.queryByText(/^Saved|could not be written/)).toBeNull();
  picker.mockRejectedValueOnce(new Error('No picker'));
  await pressId('backup-export');
  expect(screen.getByText(/could not be written/)).toBeOnTheScreen();
  expect(screen.getByText(/No backup has been saved/)).toBeOnTheScreen();

  const folder = new Directory(Paths.document, 'picked');
  folder.create();
  picker.mockResolvedValueOnce(folder);
  await pressId('backup-export');
  expect(screen.getByText(/Last backup on/)).toBeOnTheScreen();

  phone.pickedUri = folder.list()[0].uri;
  await pressId('backup-import');
  await pass(100);
  expect(screen.getByText(/nothing new/)).toBeOnTheScreen();
});
