import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** A browser may refuse a wake lock. The screen then dims as usual. */
const ignoreRefusal = (): void => {};

/** Keeps the screen on until the result is called. Holds may overlap. */
export function holdScreenAwake(): () => void {
  const tag = `hold-${++holds}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(ignoreRefusal);
  // A lock that is released before it is granted would stay on.
  return () => {
    held.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
  };
}
