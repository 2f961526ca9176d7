import { characterByPlace } from '@/core/typing/layouts';

import { useAnyWebKey } from './useAnyWebKey';

interface Field {
  focus(): void;
  insert(character: string): void;
}

const FUNCTION_KEY = /^F\d+$/;
const doNothing = (): void => undefined;

const isAfterWord = (target: EventTarget | null): boolean =>
  target instanceof HTMLInputElement &&
  /\S$/.test(target.value.slice(0, target.selectionStart ?? 0));

/**
 * In a browser, gives a run its keys wherever the focus is. A key with an action
 * acts once however long it is held, and any other character goes into the field.
 * No function key reaches the browser, since F5 would reload the page.
 */
export function useRunKeys(
  field: Field,
  actionOf: (key: string) => (() => void) | undefined,
): void {
  useAnyWebKey((event) => {
    if (/^(\S|Backspace)$/.test(event.key)) field.focus();
    const character = characterByPlace(event);
    if (character) return () => field.insert(character);
    // Tab has an action only after a word, so a second one leaves the field.
    if (event.key === 'Tab' && (event.shiftKey || !isAfterWord(event.target)))
      return;
    const action = actionOf(event.key);
    if (action) return event.repeat ? doNothing : action;
    return FUNCTION_KEY.test(event.key) ? doNothing : undefined;
  });
}
