import { create } from 'zustand';

/** Longer than the gap in a double tap, and shorter than reading a screen. */
export const SETTLE_MS = 400;

/** Enter presses a screen's main button only after this long without typing. */
export const STILL_MS = 2500;

interface Settling {
  /** A screen or sheet has just come or gone, so a press may be a stray one. */
  changed: boolean;
  /** A phone is animating one screen into another. */
  moving: boolean;
}

/** Whether what is on screen has been there long enough to be pressed. */
export const useSettling = create<Settling>(() => ({
  changed: false,
  moving: false,
}));

export const isSettled = ({ changed, moving }: Settling): boolean =>
  !changed && !moving;

let waits = 0;

/** Keeps presses off the screen for a moment, because it has just changed. */
export function letSettle(ms = SETTLE_MS): void {
  waits++;
  useSettling.setState({ changed: true });
  setTimeout(() => useSettling.setState({ changed: --waits > 0 }), ms);
}

/** Acts once the change that is being made now has settled. */
export function afterSettling(act: () => void): void {
  letSettle();
  const unsubscribe = useSettling.subscribe((state) => {
    if (!isSettled(state)) return;
    unsubscribe();
    act();
  });
}

const stopMoving = (): void => useSettling.setState({ moving: false });

/** The stack's `screenListeners`. Browsers do not animate, and send none. */
export const TRANSITION_LISTENERS = {
  transitionStart: (): void => useSettling.setState({ moving: true }),
  transitionEnd: stopMoving,
  // On iOS, a swipe back that is given up halfway ends with this event alone.
  gestureCancel: stopMoving,
};
