import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FileTooLarge, type NewFile, type PickedFile } from './pickedFile';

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
export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  if (file.size > maxBytes) {
    // This is the copy that the picker made in the app's cache.
    file.delete();
    throw new FileTooLarge(asset.name);
  }
  return {
    name: asset.name,
    size: file.size,
    bytes: () => file.bytes(),
    slice: (from, to) => sliceOf(file, from, to),
  };
}

/**
 * Makes the file in the app's cache. Another app may read a shared file long
 * after the sheet has closed, so it stays until the next of its type is made.
 */
async function draftOf<Result>({
  name,
  type,
  fill,
}: NewFile<Result>): Promise<{ draft: File; result: Result }> {
  const drafts = new Directory(Paths.cache, IOS_TYPES[type]);
  if (drafts.exists) drafts.delete();
  drafts.create();
  const draft = new File(drafts, name);
  draft.create();
  const handle = draft.open();
  const encoder = new TextEncoder();
  try {
    const result = await fill((text) =>
      handle.writeBytes(encoder.encode(text)),
    );
    return { draft, result };
  } finally {
    handle.close();
  }
}

/** Saves a file in a folder that the user picks. The result is null if they cancel. */
export async function saveFile<Result>(
  file: NewFile<Result>,
): Promise<Result | null> {
  const folder = await Directory.pickDirectoryAsync().catch(
    (error: Error & { code: string }) => {
      if (!CANCELLED.includes(error.code)) throw error;
    },
  );
  if (!folder) return null;
  const { draft, result } = await draftOf(file);
  await draft.copy(folder).finally(() => draft.delete());
  return result;
}

/** Hands a file to the share sheet, which never tells whether it was sent. */
export async function shareFile<Result>(
  file: NewFile<Result>,
): Promise<Result> {
  const { draft, result } = await draftOf(file);
  await shareAsync(draft.uri, {
    mimeType: file.type,
    UTI: IOS_TYPES[file.type],
  });
  return result;
}
