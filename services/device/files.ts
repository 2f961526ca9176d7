import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FileTooLarge, type PickedFile, type TextFile } from './pickedFile';

/** What iOS calls each type. */
const IOS_TYPES: Record<TextFile['type'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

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
    bytes: () => file.bytes(),
    text: () => file.text(),
  };
}

/** Hands a file to the share sheet, from which it can be saved or sent. */
export async function saveFile({ name, type, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: type, UTI: IOS_TYPES[type] });
}
