import type {
  AudioBufferSourceNode,
  AudioNode,
  GainNode,
} from 'react-native-audio-api';

import { Dice } from '@/core/random';
import type { Conditions } from '@/core/signal/loudness';
import { noiseLoop, noiseRms } from '@/core/signal/noise';
import { crashIn, STATIC_SLOT_MS } from '@/core/signal/static';
import type { Tuning } from '@/core/signal/toneCentre';

import type { Graph } from './graph';

/** The right ear hears the loop this far on, so the ears share nothing. */
const EAR_OFFSET = 0.43;

/** Browsers resample the loop crudely, which would hiss at the phones' rate. */
const HIGHEST_LOOP_RATE = 12_000;

interface NoiseLoop extends Tuning {
  sampleRate: number;
  samples: Float32Array<ArrayBuffer>;
}

let made: NoiseLoop | undefined;

/**
 * The noise for this context and tone centre, which is kept for the next run.
 * Phones do not resample a buffer, so theirs is at the context's own rate.
 */
export function sharedLoop(contextRate: number, tuning: Tuning): NoiseLoop {
  const { toneCentreHz } = tuning;
  const sampleRate = Math.min(contextRate, HIGHEST_LOOP_RATE);
  if (made?.toneCentreHz !== toneCentreHz || made.sampleRate !== sampleRate) {
    made = { toneCentreHz, sampleRate, samples: noiseLoop(sampleRate, tuning) };
  }
  return made;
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
    const { context } = graph;
    const channels = conditions.binaural ? 2 : 1;
    const { samples: loop, sampleRate } = sharedLoop(
      context.sampleRate,
      conditions,
    );
    const buffer = context.createBuffer(channels, loop.length, sampleRate);
    buffer.copyToChannel(loop, 0);
    if (channels === 2) {
      const cut = Math.round(loop.length * EAR_OFFSET);
      buffer.copyToChannel(loop.slice(cut), 1);
      buffer.copyToChannel(loop.slice(0, cut), 1, loop.length - cut);
    }
    this.loopSec = buffer.duration;
    this.source = graph.loopNode(buffer);
    this.strength = graph.gainNode(noiseRms(conditions.noise), channels);
    this.source.connect(this.strength).connect(output);
  }

  /** Joins the loop where the run's clock has it, as a replay must. */
  start(fromMs: number): void {
    const entrySec = new Dice(this.seed, 'noise').integer({ min: 0, max: 99 });
    // Phones round the offset down, so one that lay on a sample could slip.
    const offGridSec = 0.25 / this.graph.context.sampleRate;
    const offsetSec = ((entrySec + fromMs / 1000) % this.loopSec) + offGridSec;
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
