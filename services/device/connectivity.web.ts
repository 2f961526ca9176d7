/**
 * Reports whether the browser has a network, first as it stands and then at
 * each change. NetInfo is not used here: in Chromium it listens to
 * `navigator.connection` and not to these events.
 */
export function watchOnline(onChange: (online: boolean) => void): () => void {
  const watch = new AbortController();
  const report = (): void => onChange(navigator.onLine);
  window.addEventListener('online', report, { signal: watch.signal });
  window.addEventListener('offline', report, { signal: watch.signal });
  report();
  return () => watch.abort();
}
