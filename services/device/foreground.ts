import { AppState } from 'react-native';

/**
 * Calls back when the app is in the background or goes there, as on a lock.
 * iOS's `inactive` (Control Centre, a glance at the app switcher) is not leaving.
 */
export function onLeaveApp(listener: () => void): () => void {
  if (AppState.currentState === 'background')
    void Promise.resolve().then(listener);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') listener();
  });
  return () => subscription.remove();
}
