import { WaveFile } from 'wavefile';

import type { Recording } from './soundCard';

/** A stereo 32-bit float WAV. */
export function wavBytes({ sampleRate, left, right }: Recording): Uint8Array {
  const file = new WaveFile();
  file.fromScratch(2, sampleRate, '32f', [left, right]);
  return file.toBuffer();
}
