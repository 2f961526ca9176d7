import { AccessibilityInfo } from 'react-native';

/** Reports whether a screen reader is on, first as it is and then each change. */
export async function watchScreenReader(
  listener: (on: boolean) => void,
): Promise<void> {
  AccessibilityInfo.addEventListener('screenReaderChanged', listener);
  listener(await AccessibilityInfo.isScreenReaderEnabled());
}
