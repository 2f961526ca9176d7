import { useEffect } from 'react';
import { Platform } from 'react-native';

import { isSettled, useSettling } from '@/store/useSettling';

/** Marks a screen's main button. */
export const PRESSED_BY_ENTER: object = { 'aria-keyshortcuts': 'Enter' };

const MAIN_BUTTON = '[aria-keyshortcuts=Enter]:not([aria-hidden=true] *)';
/** Where Enter has a meaning of its own. */
const CONTROL =
  'a, button, input, textarea, [role=radio], [role=switch], [role=slider]';
/** A control that has been chosen already, and has no more use for Enter. */
const CHOSEN =
  '[role=radio][aria-checked=true], [aria-selected=true], [aria-current=page]';

/** An Enter this soon after a character ends a call that the run's end cut off. */
const ENTRY_MS = 3000;

function listen(): () => void {
  let typedAtMs = -Infinity;

  function onKey(event: KeyboardEvent): void {
    const endsEntry = event.timeStamp - typedAtMs < ENTRY_MS;
    typedAtMs = /^(\S|Backspace)$/.test(event.key)
      ? event.timeStamp
      : -Infinity;
    if (event.key !== 'Enter' || event.repeat || endsEntry) return;

    const focused = event.target as Element;
    if (focused.matches(CONTROL) && !focused.matches(CHOSEN)) return;
    if (document.querySelector('[aria-modal=true]')) return;
    const button = document.querySelector<HTMLElement>(MAIN_BUTTON);
    if (!button || !isSettled(useSettling.getState())) return;

    event.preventDefault();
    event.stopPropagation();
    button.click();
  }

  document.addEventListener('keydown', onKey, true);
  return () => document.removeEventListener('keydown', onKey, true);
}

/** In a browser, lets Enter press the main button of whichever screen is open. */
export function useEnterKey(): void {
  useEffect(() => (Platform.OS === 'web' ? listen() : undefined), []);
}
