import type * as AudioLibrary from 'react-native-audio-api';

import type { restUntil } from './restUntil';

export type AudioKit = Pick<
  typeof AudioLibrary,
  | 'AudioBufferSourceNode'
  | 'AudioContext'
  | 'GainNode'
  | 'OscillatorNode'
  | 'StereoPannerNode'
> & {
  /** Only the phones' engine can do this. */
  restUntil?: typeof restUntil;
};

/** Why the output was taken away. `stopped`: something else is to play. */
export type Loss = 'background' | 'interrupted' | 'stopped';

/** What the engine needs from outside: a device, or `render`'s virtual one. */
export interface AudioHost {
  kit: AudioKit;
  /** Undefined takes the device's own rate. */
  sampleRate: number | undefined;
  /** Waits for sole use of the output. The result gives it back. */
  claim(onLoss: (why: Loss) => void): Promise<() => void>;
  wallMs(): number;
  sleep(ms: number): Promise<void>;
}
