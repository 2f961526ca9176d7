import { setImmediate as nextTurn } from 'node:timers/promises';

import { BLOCK_FRAMES } from '@/constants/audio';
import type { AudioKit } from '@/services/audio/host';

import { blocksIn, excerpt, type SoundCard } from './soundCard';

const SAMPLE_RATE = 48_000;

/**
 * Web Audio, by node-web-audio-api, for one context. The clock is only counted
 * while the engine schedules; all is rendered offline at the end.
 */
export async function webCard(maxMs: number): Promise<SoundCard> {
  const webAudio = await import('node-web-audio-api');
  const sampleRate = SAMPLE_RATE;
  const length = blocksIn(maxMs, sampleRate) * BLOCK_FRAMES;
  const context = new webAudio.OfflineAudioContext(2, length, sampleRate);
  let frames = 0;
  Object.defineProperties(context, {
    currentTime: { get: () => frames / sampleRate },
    resume: { value: async () => undefined },
    close: { value: async () => undefined },
  });
  function AudioContext(): typeof context {
    return context;
  }

  return {
    kit: { ...webAudio, AudioContext } as unknown as AudioKit,
    sampleRate,
    playUntil(ms) {
      frames = Math.max(frames, blocksIn(ms, sampleRate) * BLOCK_FRAMES);
    },
    settle: () => nextTurn(),
    playedMs: () => (frames * 1000) / sampleRate,
    async recording(fromMs, lengthMs) {
      const buffer = await context.startRendering();
      const [left, right] = [
        buffer.getChannelData(0),
        buffer.getChannelData(1),
      ];
      return excerpt({ sampleRate, left, right }, fromMs, lengthMs);
    },
  };
}
