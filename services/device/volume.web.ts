/** A page cannot read the system's volume, so it is never known to be zero. */
export function watchMuted(onChange: (muted: boolean) => void): () => void {
  onChange(false);
  return () => {};
}
