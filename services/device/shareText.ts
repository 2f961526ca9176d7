import { Share } from 'react-native';

/** Offers text to other apps, and resolves to how it was handed over. */
export async function shareText(
  message: string,
): Promise<'sheet' | 'clipboard'> {
  await Share.share({ message });
  return 'sheet';
}
