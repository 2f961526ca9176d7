/** A browser does not tell a page whether a screen reader is on. */
export async function watchScreenReader(
  _listener: (on: boolean) => void,
): Promise<void> {}
