import { phone } from './testing/phone';

import {
  afterEach,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import {
  BACKUP_CLOSING,
  backupOpening,
  MAX_BACKUP_BYTES,
} from '@/core/backup/file';
import { ownLists } from '@/services/callLists';
import { history } from '@/services/storage/device';
import { isFull } from '@/services/storage/isFull';
import { plainRun } from '@/services/storage/testing/runs';
import { useSettings } from '@/store/useSettings';

import {
  chooseFromMenu,
  launchFresh,
  openTab,
  pass,
  press,
  pressButton,
  pressId,
  shutDown,
} from './testing/operate';

jest.mock('@/core/backup/file', () => ({
  ...jest.requireActual('@/core/backup/file'),
  MAX_BACKUP_BYTES: 10_000,
}));

const spies = [];
const spyOn = (...target) => spies[spies.push(jest.spyOn(...target)) - 1];

beforeEach(launchFresh);
afterEach(() => {
  spies.splice(0).forEach((spy) => spy.mockRestore());
  return shutDown();
});

test('only a file that is saved in a picked folder counts as a backup', async () => {
  const picker = spyOn(Directory, 'pickDirectoryAsync');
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
  expect(screen.queryByText(/^Made|could not be written/)).toBeNull();
  picker.mockRejectedValueOnce(new Error('No picker'));
  await pressId('backup-export');
  expect(screen.getByText(/could not be written/)).toBeOnTheScreen();
  expect(screen.getByText(/No backup yet/)).toBeOnTheScreen();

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

const storedSettings = async () =>
  JSON.parse(await AsyncStorage.getItem('settings'));

const backupWith = (parts) =>
  backupOpening({
    exportedAt: '2025-01-01T00:00:00Z',
    settings: {},
    lists: [],
    queue: [],
    ...parts,
  }) + BACKUP_CLOSING;

async function choose(contents) {
  const file = new File(Paths.document, 'chosen.json');
  file.write(contents);
  phone.pickedUri = file.uri;
  await pressId('backup-import');
}

async function importSettings(settings) {
  await choose(backupWith({ settings }));
  await press(screen.getByRole('switch'));
  await pressId('backup-confirm');
}

async function saveBackup() {
  const folder = new Directory(Paths.document, 'picked');
  folder.create();
  spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(folder);
  await pressId('backup-export');
}

test('replacing the settings keeps both setups of one name, however often it is done', async () => {
  const saved = (name, callers) => ({ name, changes: { callers } });
  act(() =>
    useSettings.getState().change({ savedExercises: [saved('Club', 5)] }),
  );
  await chooseFromMenu('Backup');
  for (let times = 0; times < 2; times++) {
    await importSettings({ savedExercises: [saved('Club', 7)] });
    expect((await storedSettings()).savedExercises).toEqual([
      saved('Club', 5),
      saved('Club 2', 7),
    ]);
  }
});

test('replacing damaged settings stores them', async () => {
  await AsyncStorage.setItem('settings', '{"for');
  await chooseFromMenu('Backup');
  await importSettings({ baseWpm: 31 });
  expect(screen.getByText(/replaced the settings/)).toBeOnTheScreen();
  expect(await storedSettings()).toMatchObject({ baseWpm: 31 });
});

test("a newer version's settings stay, and are not called replaced", async () => {
  await AsyncStorage.setItem('settings', '{"format":99}');
  await chooseFromMenu('Backup');
  await importSettings({ baseWpm: 31 });
  expect(screen.queryByText(/replaced the settings/)).toBeNull();
  expect(screen.getByText(/settings could not be saved/)).toBeOnTheScreen();
  expect(await storedSettings()).toEqual({ format: 99 });
});

describe('a damaged call list', () => {
  beforeEach(async () => {
    const { id } = await act(() => ownLists.add('Club', ['K1ABC']));
    new File(Paths.document, 'call-lists', `${id}.calls.json`).write('[{"wei');
  });

  test('keeps a file from counting as the last backup', async () => {
    await chooseFromMenu('Backup');
    await saveBackup();
    expect(screen.getByText(/No backup yet/)).toBeOnTheScreen();
    expect(screen.getByText(/lacks 1 call list/)).toBeOnTheScreen();
  });

  test('is shown as damaged until its calls are added again', async () => {
    await openTab('Settings');
    await pressButton(/Call lists|own calls/i);
    expect(screen.getByText(/^Damaged/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use Club' })).toBeDisabled();
    await act(() => ownLists.add('Club', ['K1ABC']));
    await pass(500);
    expect(screen.getByRole('button', { name: 'Use Club' })).toBeEnabled();
  });
});

test('a file that is too large to import is not the last backup', async () => {
  // It takes two bytes a letter.
  const name = 'Ø'.repeat(MAX_BACKUP_BYTES / 2);
  spyOn(ownLists, 'copies').mockResolvedValueOnce([{ name, calls: '' }]);
  await chooseFromMenu('Backup');
  await saveBackup();
  expect(screen.getByText(/No backup yet/)).toBeOnTheScreen();
  expect(screen.getByText(/more than the app can import/)).toBeOnTheScreen();
});

const NAMED = backupWith({ lists: [{ name: 'Göttingen', calls: 'DL1ABC' }] });

test.each([
  ['in Windows-1252', Buffer.from(NAMED, 'latin1'), /Save it as UTF-8/],
  ['that is zipped', Buffer.from('PK\x03\x04\xFF', 'latin1'), /Unzip/],
])('a backup %s is refused with advice', async (_, bytes, advice) => {
  await chooseFromMenu('Backup');
  await choose(new Uint8Array(bytes));
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

test('a full iPhone is told so, whatever its language, and keeps no part of the file', async () => {
  spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
  spyOn(File.prototype, 'open').mockImplementation(() => {
    throw new Error('Die Datei konnte nicht gesichert werden.');
  });
  await chooseFromMenu('Backup');
  await pressButton('Share a backup');
  expect(screen.getByText(/no room for the file/)).toBeOnTheScreen();
  expect(new Directory(Paths.cache, 'public.json').exists).toBe(false);

  spyOn(File.prototype, 'write').mockImplementation(File.prototype.open);
  const refusal = await ownLists.add('Club', ['K1ABC']).catch((it) => it);
  expect(isFull(refusal)).toBe(true);
});

test('Bests asks for a backup once there are ten runs to lose', async () => {
  const save = (n) => act(() => history.save(plainRun(n, { total: 9 })));
  for (let n = 1; n < 10; n++) await save(n);
  await openTab('Bests');
  expect(screen.queryByText(/no recent backup/)).toBeNull();
  await save(10);
  await pass(500);
  expect(screen.getByText(/no recent backup/)).toBeOnTheScreen();
});
