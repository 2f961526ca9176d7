/** A phone app is its own offline copy. */
export async function installOfflineCopy(): Promise<void> {}
