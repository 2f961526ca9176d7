import type {
  AudioNode,
  GainNode,
  OscillatorNode,
  StereoPannerNode,
} from 'react-native-audio-api';

import type { Send, Station } from '@/core/pileup/send';
import { SEND_MARGIN_MS, type ShapedSend } from '@/core/signal/shape';

import { keepConstant } from './constantParam';
import type { Graph } from './graph';

/** Typed so that a field added to a station cannot be left out here. */
const STATION_FIELDS = Object.keys({
  call: true,
  wpm: true,
  farnsworthWpm: true,
  pitchHz: true,
  gainDb: true,
  pan: true,
  place: true,
  seed: true,
} satisfies Record<keyof Station, true>) as (keyof Station)[];

/** A copy can change any of a queued send, such as its speed in a Ladder. */
const isSame = (a: Send, b: Send): boolean =>
  a.startMs === b.startMs &&
  STATION_FIELDS.every((name) => a.station[name] === b.station[name]);

const firstMs = (send: Send): number => send.startMs - SEND_MARGIN_MS;
const clearMs = (send: Send): number =>
  Math.ceil(send.endMs) + SEND_MARGIN_MS + 2;

/**
 * One place in the pileup: oscillator, gain, panner. It lasts as long as its
 * context and takes one curve per send, since phones drop a 65th queued event.
 */
export class Voice {
  private readonly tone: OscillatorNode;
  private readonly key: GainNode;
  /** Held so that no node is collected while it plays. */
  private readonly panner: StereoPannerNode;
  private queued: Send[] = [];

  constructor(
    private readonly graph: Graph,
    readonly place: number,
    readonly pan: number,
    output: AudioNode,
  ) {
    const { kit, context } = graph;
    this.tone = new kit.OscillatorNode(context);
    this.key = graph.gainNode(0, 1);
    this.panner = new kit.StereoPannerNode(context, { pan });
    keepConstant(this.tone.detune);
    keepConstant(this.panner.pan);
    this.tone.connect(this.key).connect(this.panner).connect(output);
    this.tone.start();
  }

  has(send: Send): boolean {
    return this.queued.some((each) => isSame(each, send));
  }

  /** Cancels from the first send that is unwanted and has not yet begun. */
  keepOnly(wanted: readonly Send[], soonestMs: number): void {
    const stale = this.queued.find(
      (send) =>
        firstMs(send) > soonestMs && !wanted.some((each) => isSame(each, send)),
    );
    if (!stale) return;
    const inGap = this.graph.timeAt(firstMs(stale) - 1);
    this.key.gain.cancelScheduledValues(inGap);
    this.tone.frequency.cancelScheduledValues(inGap);
    this.queued.splice(this.queued.indexOf(stale));
  }

  queue(send: Send, { gain, pitchHz, frequency }: ShapedSend): void {
    const { graph, tone } = this;
    const { nowMs, soonestMs } = graph;
    this.queued = this.queued.filter((each) => clearMs(each) > nowMs);
    const fromMs = Math.max(
      firstMs(send),
      soonestMs,
      ...this.queued.map(clearMs),
    );
    if (frequency) graph.follow(tone.frequency, frequency, fromMs);
    else tone.frequency.setValueAtTime(pitchHz, graph.timeAt(fromMs));
    graph.follow(this.key.gain, gain, fromMs);
    this.queued.push(send);
  }
}
