import { isSettled, STILL_MS, useSettling } from '@/store/useSettling';

import { useAnyWebKey } from './useAnyWebKey';

/** Marks a screen's main button. */
export const PRESSED_BY_ENTER: object = { 'aria-keyshortcuts': 'Enter' };

const MAIN_BUTTON = '[aria-keyshortcuts=Enter]:not([aria-hidden=true] *)';
/** Where Enter has a meaning of its own. */
const CONTROL =
  'a, button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]';
/** The keys that an operator who has not seen the run end goes on pressing. */
const TYPING = /^(.|Backspace|Enter)$/;

/** The press of the main button, if there is one and it may be pressed now. */
function mainAction(): (() => void) | undefined {
  if (document.querySelector('[aria-modal=true]')) return;
  const button = document.querySelector<HTMLElement>(MAIN_BUTTON);
  if (button && isSettled(useSettling.getState())) return () => button.click();
}

let typedAtMs = -Infinity;

/** Call it when a run ends by itself, since its operator may be about to press Enter. */
export function awaitStillKeyboard(): void {
  typedAtMs = performance.now();
}

/** In a browser, lets Enter press the main button of whichever screen is open. */
export function useEnterKey(): void {
  useAnyWebKey(({ key, target, timeStamp, repeat }) => {
    if ((target as Element).matches(CONTROL)) return;
    const still = timeStamp - typedAtMs >= STILL_MS;
    if (key === 'Enter' && still && !repeat) return mainAction();
    if (TYPING.test(key)) typedAtMs = timeStamp;
  });
}
