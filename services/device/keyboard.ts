import { Keyboard } from 'react-native';

/**
 * Readies the soft keyboard for a field that is about to appear. Call it within
 * a press, and call the result if that field will not appear after all.
 */
export function prepareKeyboard(): () => void {
  // A screen makes room only for a keyboard that opens after it does.
  Keyboard.dismiss();
  return () => {};
}
