/** Calls back when the tab is or becomes hidden, or the page is closed or reloaded. */
export function onLeaveApp(listener: () => void): () => void {
  const watch = new AbortController();
  const { signal } = watch;

  // A closing page sends one or both of pagehide and visibilitychange.
  let away = false;
  function setAway(isAway: boolean): void {
    const leaving = isAway && !away;
    away = isAway;
    if (leaving) listener();
  }

  document.addEventListener(
    'visibilitychange',
    () => setAway(document.hidden),
    { signal },
  );
  window.addEventListener('pagehide', () => setAway(true), { signal });
  window.addEventListener('pageshow', () => setAway(false), { signal });
  if (document.hidden) queueMicrotask(() => setAway(true));
  return () => watch.abort();
}
