import { characterByPlace } from '@/core/typing/layouts';

import { useAnyWebKey } from './useAnyWebKey';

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
  useAnyWebKey((event) => {
    if (/^(\S|Backspace)$/.test(event.key)) field.focus();
    const character = characterByPlace(event);
    return character ? () => field.insert(character) : actions[event.key];
  });
}
