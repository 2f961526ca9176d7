import { useEffect } from 'react';
import { Platform } from 'react-native';

import { isSettled, STILL_MS, useSettling } from '@/store/useSettling';

/** Marks a screen's main button. */
export const PRESSED_BY_ENTER: object = { 'aria-keyshortcuts': 'Enter' };

const MAIN_BUTTON = '[aria-keyshortcuts=Enter]:not([aria-hidden=true] *)';
/** Where Enter has a meaning of its own. */
const CONTROL =
  'a, button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]';
/** The keys that an operator who has not seen the run end goes on pressing. */
const TYPING = /^(.|Backspace|Enter)$/;

function press(event: KeyboardEvent): void {
  if (document.querySelector('[aria-modal=true]')) return;
  const button = document.querySelector<HTMLElement>(MAIN_BUTTON);
  if (!button || !isSettled(useSettling.getState())) return;
  event.preventDefault();
  event.stopPropagation();
  button.click();
}

let typedAtMs = -Infinity;

/** Call it when a run ends by itself, since its operator may be about to press Enter. */
export function awaitStillKeyboard(): void {
  typedAtMs = performance.now();
}

function listen(): () => void {
  function onKey(event: KeyboardEvent): void {
    if ((event.target as Element).matches(CONTROL)) return;
    const still = event.timeStamp - typedAtMs >= STILL_MS;
    if (event.key === 'Enter' && still && !event.repeat) press(event);
    else if (TYPING.test(event.key)) typedAtMs = event.timeStamp;
  }

  document.addEventListener('keydown', onKey, true);
  return () => document.removeEventListener('keydown', onKey, true);
}

/** In a browser, lets Enter press the main button of whichever screen is open. */
export function useEnterKey(): void {
  useEffect(() => (Platform.OS === 'web' ? listen() : undefined), []);
}
