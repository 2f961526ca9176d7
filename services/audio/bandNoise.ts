import type {
  AudioBufferSourceNode,
  AudioNode,
  GainNode,
} from 'react-native-audio-api';

import { PHONE_SAMPLE_RATE } from '@/constants/audio';
import { Dice } from '@/core/random';
import type { Conditions } from '@/core/signal/loudness';
import { noiseLoop, noiseRms } from '@/core/signal/noise';
import { crashIn, STATIC_SLOT_MS } from '@/core/signal/static';
import type { Tuning } from '@/core/signal/toneCentre';

import type { Graph } from './graph';

/** The right ear hears the loop this far on, so the ears share nothing. */
const EAR_OFFSET = 0.43;

let made: (Tuning & { loop: Float32Array<ArrayBuffer> }) | undefined;

/**
 * The loop for this tone centre, which is kept for the next run. It is made at
 * the phones' rate, because they do not resample a buffer and browsers do.
 */
export function sharedLoop({
  toneCentreHz,
}: Tuning): Float32Array<ArrayBuffer> {
  if (made?.toneCentreHz !== toneCentreHz) {
    const loop = noiseLoop(PHONE_SAMPLE_RATE, { toneCentreHz });
    made = { toneCentreHz, loop };
  }
  return made.loop;
}

/** The band's hiss, and the static crashes that lift it. */
export class BandNoise {
  private readonly source: AudioBufferSourceNode;
  private readonly strength: GainNode;
  private readonly loopSec: number;
  private nextSlot = 0;

  constructor(
    private readonly graph: Graph,
    private readonly conditions: Conditions,
    private readonly seed: number,
    output: AudioNode,
  ) {
    const { kit, context } = graph;
    const channels = conditions.binaural ? 2 : 1;
    const loop = sharedLoop(conditions);
    const buffer = context.createBuffer(
      channels,
      loop.length,
      PHONE_SAMPLE_RATE,
    );
    buffer.copyToChannel(loop, 0);
    if (channels === 2) {
      const cut = Math.round(loop.length * EAR_OFFSET);
      buffer.copyToChannel(loop.slice(cut), 1);
      buffer.copyToChannel(loop.slice(0, cut), 1, loop.length - cut);
    }
    this.loopSec = buffer.duration;
    this.source = new kit.AudioBufferSourceNode(context);
    this.source.buffer = buffer;
    // Phones ignore `loop` in the constructor.
    this.source.loop = true;
    this.strength = graph.gainNode(noiseRms(conditions.noise), channels);
    this.source.connect(this.strength).connect(output);
  }

  /** Joins the loop where the run's clock has it, as a replay must. */
  start(fromMs: number): void {
    const entrySec = new Dice(this.seed, 'noise').integer({ min: 0, max: 99 });
    const offsetSec = (entrySec + fromMs / 1000) % this.loopSec;
    this.source.start(this.graph.timeAt(fromMs), offsetSec);
    this.nextSlot = Math.floor(fromMs / STATIC_SLOT_MS);
  }

  scheduleUntil(untilMs: number): void {
    const { graph, seed } = this;
    const level = this.conditions.noise;
    while (this.nextSlot * STATIC_SLOT_MS <= untilMs) {
      const crash = crashIn(this.nextSlot++, seed, level, noiseRms(level));
      if (crash) graph.follow(this.strength.gain, crash, graph.soonestMs);
    }
  }
}
