/**
 * Keeps the page within the part of the window that can be seen, until the result
 * is called. Safari does not shrink a page for its keyboard: it slides the page
 * up, which would take a run's timer off the screen.
 */
export function fitAboveKeyboard(): () => void {
  const view = window.visualViewport;
  if (!view) return () => {};

  const fit = (): void => {
    const { style } = document.body;
    // A pinch also shrinks what is seen, but the page must then keep its size.
    const covered =
      view.scale < 1.01 &&
      view.height < document.documentElement.clientHeight - 1;
    style.height = covered ? `${view.height}px` : '';
    // A transform also makes the body the frame of sheets, which are fixed.
    style.transform = covered ? `translateY(${view.pageTop}px)` : '';
  };

  const watch = new AbortController();
  view.addEventListener('resize', fit, { signal: watch.signal });
  view.addEventListener('scroll', fit, { signal: watch.signal });
  window.addEventListener('scroll', fit, { signal: watch.signal });
  return () => watch.abort();
}
