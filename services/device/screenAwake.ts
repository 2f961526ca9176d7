import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let locks = 0;

/** A browser may refuse a wake lock. The screen then dims as usual. */
const ignoreRefusal = (): void => {};

/** Keeps the screen on until the result is called. Calls may overlap. */
export function keepScreenAwake(): () => void {
  const tag = `lock-${++locks}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(ignoreRefusal);
  // A lock that is released before it is granted would stay on.
  return () => {
    held.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
  };
}
