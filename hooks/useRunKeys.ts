import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { characterByPlace } from '@/core/typing/layouts';

interface Field {
  focus(): void;
  insert(character: string): void;
}

/**
 * In a browser, gives a run its keys wherever the focus is. The named keys act,
 * and any character goes into the field.
 */
export function useRunKeys(
  field: Field,
  actions: Record<string, () => void>,
): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (/^(\S|Backspace)$/.test(event.key)) field.focus();
    const character = characterByPlace(event);
    const action = character
      ? () => field.insert(character)
      : actions[event.key];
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
