import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/**
 * In a browser, asks what each key should do, wherever the focus is. A key that
 * is given no action does as it always does, and so do the browser's shortcuts.
 */
export function useAnyWebKey(
  actionFor: (event: KeyboardEvent) => (() => void) | undefined,
): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const action = actionFor(event);
    if (!action) return;
    event.preventDefault();
    action();
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    // Captured, because a text field keeps its keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}
