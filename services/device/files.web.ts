import { getDocumentAsync } from 'expo-document-picker';

import { FileTooLarge, type PickedFile, type TextFile } from './pickedFile';

/** Safari still needs a download's address for a while after the click. */
const KEEP_ADDRESS_MS = 60_000;

export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  if (file.size > maxBytes) throw new FileTooLarge(file.name);
  return {
    name: file.name,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    text: () => file.text(),
  };
}

export async function saveFile({ name, type, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
