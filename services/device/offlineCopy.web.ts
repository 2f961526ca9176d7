/** Starts the service worker, which keeps the app for use with no network. */
export async function installOfflineCopy(): Promise<void> {
  // Only `npm run build` makes the worker.
  if (__DEV__) return;
  try {
    await navigator.serviceWorker.register('/sw.js');
  } catch {
    // A browser that blocks cookies refuses. The app then needs the network.
  }
}
