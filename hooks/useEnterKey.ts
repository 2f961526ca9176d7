import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useRun } from '@/store/useRun';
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

function listen(): () => void {
  let typedAtMs = -Infinity;

  // An operator may be about to press Enter when a run ends by itself.
  const unsubscribe = useRun.subscribe(({ stage }, before) => {
    if (stage !== before.stage && stage.name === 'ended' && !stage.stopped)
      typedAtMs = performance.now();
  });

  function onKey(event: KeyboardEvent): void {
    if ((event.target as Element).matches(CONTROL)) return;
    const still = event.timeStamp - typedAtMs >= STILL_MS;
    if (event.key === 'Enter' && still && !event.repeat) press(event);
    else if (TYPING.test(event.key)) typedAtMs = event.timeStamp;
  }

  document.addEventListener('keydown', onKey, true);
  return () => {
    unsubscribe();
    document.removeEventListener('keydown', onKey, true);
  };
}

/** In a browser, lets Enter press the main button of whichever screen is open. */
export function useEnterKey(): void {
  useEffect(() => (Platform.OS === 'web' ? listen() : undefined), []);
}
