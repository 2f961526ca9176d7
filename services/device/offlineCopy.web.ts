/** What a page tells a worker that has stored a release and is waiting. */
export type ToWorker = 'takeOver' | { running: string[] };

const tell = (worker: ServiceWorker | null, message: ToWorker): void =>
  worker?.postMessage(message);

const ownScripts = (): string[] =>
  Array.from(document.scripts, ({ src }) => src).filter((address) =>
    address.includes('/_expo/'),
  );

function watchForUpdates(registration: ServiceWorkerRegistration): void {
  const compare = (): void =>
    tell(registration.waiting, { running: ownScripts() });
  const follow = (): void =>
    registration.installing?.addEventListener('statechange', compare);
  compare();
  follow();
  registration.addEventListener('updatefound', follow);

  // A browser looks when a page loads, but an installed app stays open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => undefined);
  });
}

/** Starts the service worker, which keeps the app for use with no network. */
export async function installOfflineCopy(): Promise<void> {
  // Only `npm run build` makes the worker.
  if (__DEV__) return;
  try {
    watchForUpdates(await navigator.serviceWorker.register('/sw.js'));
  } catch {
    // A browser that blocks cookies refuses. The app then needs the network.
  }
}

/** Calls back once a release other than this page's has been stored whole. */
export function onUpdateReady(listener: () => void): () => void {
  // The worker sends no other message. Over plain HTTP there is no worker.
  navigator.serviceWorker?.addEventListener('message', listener);
  return () =>
    navigator.serviceWorker?.removeEventListener('message', listener);
}

/** Loads the page again in that release. Other tabs go on as they are. */
export async function takeUpdate(): Promise<void> {
  const { waiting } = await navigator.serviceWorker.ready;
  // None waits if another tab has already taken the update.
  if (!waiting) return location.reload();
  waiting.addEventListener('statechange', () => location.reload(), {
    once: true,
  });
  tell(waiting, 'takeOver');
}
