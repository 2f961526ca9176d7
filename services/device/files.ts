import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { diskError } from './diskError';
import type { NewFile, PickedFile, Written } from './pickedFile';

/** Whether sharing a file is anything other than saving it. */
export const HAS_SHARE_SHEET: boolean = true;

/** What iOS calls each type. */
const IOS_TYPES: Record<NewFile<unknown>['type'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

/** The codes with which a closed folder picker rejects, on Android and on iOS. */
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** The library's own `slice` reads the whole file first. */
async function sliceOf(
  file: File,
  from: number,
  to: number,
): Promise<Uint8Array> {
  // Reading blocks, so the screen is given a turn before each piece.
  await new Promise((resume) => setTimeout(resume, 0));
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = from;
    return handle.readBytes(to - from);
  } finally {
    handle.close();
  }
}

/** Lets the user choose a file. The result is null if they cancel. */
export async function pickFile(): Promise<PickedFile | null> {
  const earlierCopies = new Directory(Paths.cache, 'DocumentPicker');
  if (earlierCopies.exists) earlierCopies.delete();
  // Android would copy on its main thread, and can read the file where it lies.
  // iOS hands over a temporary file, which it may remove before it is read.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const asset = (await getDocumentAsync({ copyToCacheDirectory })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: file.size,
    bytes: () => file.bytes(),
    slice: (from, to) => sliceOf(file, from, to),
  };
}

async function fillFile<Result>(
  file: File,
  fill: NewFile<Result>['fill'],
): Promise<Result> {
  file.create();
  const handle = file.open();
  const encoder = new TextEncoder();
  try {
    return await fill((text) => handle.writeBytes(encoder.encode(text)));
  } finally {
    handle.close();
  }
}

/**
 * Makes the file in the app's cache, and hands it over. Another app may read a
 * shared file long after the sheet has closed, so a draft that is not deleted
 * stays until the next of its type is made.
 */
async function withDraft<Result>(
  { name, type, fill }: NewFile<Result>,
  handOver: (draft: File) => Promise<void>,
): Promise<Written<Result>> {
  const drafts = new Directory(Paths.cache, IOS_TYPES[type]);
  if (drafts.exists) drafts.delete();
  try {
    drafts.create();
    const draft = new File(drafts, name);
    const written = { ...(await fillFile(draft, fill)), size: draft.size };
    await handOver(draft);
    return written;
  } catch (error) {
    // The free space is measured before the draft gives its own back.
    const failure = diskError(error);
    if (drafts.exists) drafts.delete();
    throw failure;
  }
}

/** Saves a file in a folder that the user picks. The result is null if they cancel. */
export async function saveFile<Result>(
  file: NewFile<Result>,
): Promise<Written<Result> | null> {
  const folder = await Directory.pickDirectoryAsync().catch(
    (error: Error & { code: string }) => {
      if (!CANCELLED.includes(error.code)) throw error;
    },
  );
  if (!folder) return null;
  return withDraft(file, (draft) =>
    draft.copy(folder).then(() => draft.delete()),
  );
}

/** Hands a file to the share sheet, which never tells whether it was sent. */
export const shareFile = <Result>(
  file: NewFile<Result>,
): Promise<Written<Result>> =>
  withDraft(file, ({ uri }) =>
    shareAsync(uri, { mimeType: file.type, UTI: IOS_TYPES[file.type] }),
  );
