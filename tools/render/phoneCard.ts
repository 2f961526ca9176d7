import { setImmediate as nextTurn } from 'node:timers/promises';

import { BLOCK_FRAMES, PHONE_SAMPLE_RATE } from '@/constants/audio';
import { restUntil } from '@/services/audio/restUntil';
import { loadPhoneEngine } from '@/tools/phone-engine';

import { blocksIn, excerpt, type SoundCard } from './soundCard';

/** The engine that phones run, at their rate, with room to record `maxMs`. */
export function phoneCard(maxMs: number): SoundCard {
  const engine = loadPhoneEngine();
  const sampleRate = PHONE_SAMPLE_RATE;
  const frames = blocksIn(maxMs, sampleRate) * BLOCK_FRAMES;
  // Filled, so that recording claims no memory as it goes.
  const left = new Float32Array(frames).fill(0);
  const right = left.slice();
  let blocks = 0;

  // The engine answers these on threads of its own, in no time on our clock.
  const asked: Promise<void>[] = [];
  const noted = (answer: Promise<void>): Promise<void> => {
    asked.push(answer);
    return answer;
  };
  class AudioContext extends engine.api.AudioContext {
    override resume = (): Promise<void> => noted(super.resume());
    override close = (): Promise<void> => noted(super.close());
  }

  return {
    kit: { ...engine.api, AudioContext, restUntil },
    sampleRate,
    playUntil(ms) {
      const due = blocksIn(ms, sampleRate) - blocks;
      if (due <= 0) return;
      engine.pull(left, right, blocks * BLOCK_FRAMES, due);
      blocks += due;
    },
    async settle() {
      engine.pump();
      await nextTurn();
      while (asked.length > 0) {
        await engine.settle(Promise.allSettled(asked.splice(0)));
        await nextTurn();
      }
    },
    playedMs: () => (blocks * BLOCK_FRAMES * 1000) / sampleRate,
    recording: async (fromMs, lengthMs) =>
      excerpt({ sampleRate, left, right }, fromMs, lengthMs),
  };
}
