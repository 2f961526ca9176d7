/** A phone app is its own offline copy, and its store brings the updates. */
export async function installOfflineCopy(): Promise<void> {}

export function onUpdateReady(_listener: () => void): () => void {
  return () => {};
}

export async function takeUpdate(): Promise<void> {}
