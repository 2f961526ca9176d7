import { BLOCK_FRAMES } from '@/constants/audio';
import type { AudioKit } from '@/services/audio/host';

export interface Recording {
  sampleRate: number;
  left: Float32Array;
  right: Float32Array;
}

/** An audio engine whose time passes only when it is told to. */
export interface SoundCard {
  kit: AudioKit;
  sampleRate: number;
  /** Renders whole blocks, up to at least this time since the card was made. */
  playUntil(ms: number): void;
  /** Lets the engine answer what it has been asked. No time passes. */
  settle(): Promise<void>;
  /** The time rendered so far. */
  playedMs(): number;
  /** What was played in this span; silence beyond what was rendered. */
  recording(fromMs: number, lengthMs: number): Promise<Recording>;
}

export const blocksIn = (ms: number, sampleRate: number): number =>
  Math.ceil((ms * sampleRate) / 1000 / BLOCK_FRAMES - 1e-9);

export function excerpt(
  { sampleRate, left, right }: Recording,
  fromMs: number,
  lengthMs: number,
): Recording {
  const from = Math.round((fromMs * sampleRate) / 1000);
  const frames = Math.round((lengthMs * sampleRate) / 1000);
  const cut = (channel: Float32Array): Float32Array => {
    const samples = new Float32Array(frames);
    samples.set(channel.subarray(from, from + frames));
    return samples;
  };
  return { sampleRate, left: cut(left), right: cut(right) };
}
