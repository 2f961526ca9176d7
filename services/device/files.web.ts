import { getDocumentAsync } from 'expo-document-picker';

import { FileTooLarge, type NewFile, type PickedFile } from './pickedFile';

export const HAS_SHARE_SHEET: boolean = false;

/** Safari still needs a download's address for a while after the click. */
const KEEP_ADDRESS_MS = 60_000;

const bytesOf = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());

export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  if (file.size > maxBytes) throw new FileTooLarge(file.name);
  return {
    name: file.name,
    size: file.size,
    bytes: () => bytesOf(file),
    slice: (from, to) => bytesOf(file.slice(from, to)),
  };
}

/** Downloads a file. A browser keeps each piece's Blob outside the page's heap. */
export async function saveFile<Result>({
  name,
  type,
  fill,
}: NewFile<Result>): Promise<Result> {
  const pieces: Blob[] = [];
  const result = await fill((text) => pieces.push(new Blob([text])));
  const href = URL.createObjectURL(new Blob(pieces, { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
  return result;
}

export const shareFile = saveFile;
