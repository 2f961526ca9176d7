import type * as AudioModule from 'react-native-audio-api/lib/typescript/AudioAPIModule';

/**
 * On phones each new context starts a worklet runtime: a JavaScript engine whose
 * own loop wakes every 16 ms, and which `close` does not stop. We play no
 * worklets, and the library has no option for that, so this makes it answer as
 * it does in an app without them.
 */
export function startNoWorkletRuntimes(): void {
  // Metro bundles the library's source, which an import would have `tsc` check.
  const source: typeof AudioModule =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('react-native-audio-api/src/AudioAPIModule');
  source.default.createAudioRuntime = () => null;
}
