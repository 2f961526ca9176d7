import type { AudioNode, GainNode } from 'react-native-audio-api';

import {
  FILTER_WIDTH_HZ,
  narrowBandPass,
  type Filter,
} from '@/core/signal/filter';

import { keepConstant } from './constantParam';
import type { Graph } from './graph';
import { Ramps } from './ramps';

/** A setting of the filter, or a moment on its way to another. */
interface Position {
  centreHz: number;
  widthHz: number;
  /** How much of the sound goes through the filter. The rest goes round it. */
  share: number;
}

/**
 * Phones retune a filter only once a block, so a quick glide would be heard as a
 * row of ticks. This one takes 100 ms at least, and 400 ms across the band.
 */
const GLIDE = { stepMs: 20, stepHz: 25, leastSteps: 5 };

/** The filter loses 1 dB, which leaves room for its ringing after an edge. */
const PASSBAND_GAIN = 0.9;

const positionOf = (
  { centreHz, widthHz }: Filter,
  restingHz: number,
): Position => ({
  centreHz,
  widthHz: widthHz ?? restingHz,
  share: widthHz === null ? 0 : 1,
});

const partWay = (from: Position, to: Position, part: number): Position => ({
  centreHz: from.centreHz + (to.centreHz - from.centreHz) * part,
  widthHz: from.widthHz * (to.widthHz / from.widthHz) ** part,
  share: from.share + (to.share - from.share) * part,
});

/** The operator's filter: three band-pass stages, and a way round them. */
export class ReceiverFilter {
  readonly input: GainNode;
  /** Held so that no node is collected while it plays. */
  private readonly held: AudioNode[];
  private readonly glide: Ramps<Position>;

  constructor(
    graph: Graph,
    private filter: Filter,
    channelCount: 1 | 2,
    output: AudioNode,
  ) {
    const { context } = graph;
    const { sampleRate } = context;
    // Phones allow this fork only because each of our gains copies its input.
    this.input = graph.gainNode(1, channelCount);
    keepConstant(this.input.gain);
    const round = graph.gainNode(0, channelCount);
    const through = graph.gainNode(0, channelCount);
    const stages = [0, 1, 2].map(() => context.createBiquadFilter());
    this.input.connect(round).connect(output);
    let last = this.input.connect(through);
    for (const stage of stages) {
      stage.type = 'bandpass';
      last = last.connect(stage);
    }
    last.connect(output);
    this.held = [round, through, ...stages];

    this.glide = new Ramps(
      graph,
      [
        round.gain,
        through.gain,
        ...stages.flatMap(({ frequency, Q }) => [frequency, Q]),
      ],
      ({ centreHz, widthHz, share }) => {
        const design = narrowBandPass(sampleRate, centreHz, widthHz);
        return [
          1 - share,
          share * design.makeUp * PASSBAND_GAIN,
          ...design.stages.flatMap(({ turn, q }) => [
            (turn * sampleRate) / (2 * Math.PI),
            q,
          ]),
        ];
      },
      positionOf(filter, FILTER_WIDTH_HZ.narrow),
    );
  }

  /** Glides to a setting, from wherever the last glide has got to. */
  set(filter: Filter): void {
    if (filter === this.filter) return;
    this.filter = filter;
    const fromMs = this.glide.rewind();
    const from = this.glide.state;
    const to = positionOf(filter, from.widthHz);
    const steps = Math.max(
      GLIDE.leastSteps,
      Math.ceil(Math.abs(to.centreHz - from.centreHz) / GLIDE.stepHz),
    );
    for (let step = 1; step <= steps; step++) {
      this.glide.add(partWay(from, to, step / steps), fromMs, GLIDE.stepMs);
    }
  }
}
