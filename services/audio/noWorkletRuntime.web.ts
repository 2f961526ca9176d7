/** A browser's context starts no worklet runtime. */
export function startNoWorkletRuntimes(): void {}
