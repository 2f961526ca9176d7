import { getDocumentAsync } from 'expo-document-picker';

import type { NewFile, PickedFile, Written } from './pickedFile';

export const HAS_SHARE_SHEET: boolean = false;

/** Safari still needs a download's address for a while after the click. */
const KEEP_ADDRESS_MS = 60_000;

const bytesOf = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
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
}: NewFile<Result>): Promise<Written<Result>> {
  const pieces: Blob[] = [];
  const result = await fill((text) => pieces.push(new Blob([text])));
  const whole = new Blob(pieces, { type });
  const href = URL.createObjectURL(whole);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
  return { ...result, size: whole.size };
}

export const shareFile = saveFile;
