export const isTouchDevice = (): boolean =>
  window.matchMedia('(pointer: coarse)').matches;
