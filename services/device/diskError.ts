import { Paths } from 'expo-file-system';

/** This is a little more than the largest file that the app writes. */
const NEARLY_FULL_BYTES = 256 * 1024 * 1024;

/**
 * The error of a failed write, in words that `isFull` knows if the phone is
 * full. On iOS, Expo passes on only a translated sentence, with no code.
 */
export const diskError = (error: unknown): unknown =>
  Paths.availableDiskSpace < NEARLY_FULL_BYTES
    ? new Error('No space left on device', { cause: error })
    : error;
