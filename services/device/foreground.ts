import { AppState } from 'react-native';

/**
 * Calls back when the app goes to the background, as it does on a lock. iOS's
 * `inactive` (Control Centre, a glance at the app switcher) is not leaving.
 */
export function onLeaveApp(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') listener();
  });
  return () => subscription.remove();
}
