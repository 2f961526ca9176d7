import type {
  AudioNode,
  GainNode,
  OscillatorNode,
  StereoPannerNode,
} from 'react-native-audio-api';

import { PHONE_BLOCK_MS } from '@/constants/audio';
import { isSameSend, type Send } from '@/core/pileup/send';
import { nextSilenceMs } from '@/core/signal/curve';
import type { Conditions } from '@/core/signal/loudness';
import {
  SEND_MARGIN_MS,
  shapeSend,
  type ShapedSend,
} from '@/core/signal/shape';
import { wordsOf, type Word } from '@/core/signal/words';

import { keepConstant } from './constantParam';
import type { Graph } from './graph';

interface ShapedWord extends ShapedSend {
  word: Send;
}

/** Phones leave a hole in the block in which an oscillator starts. */
const WAKING_MS = PHONE_BLOCK_MS + 1;
const NEVER_MS = 1e9;

const firstMs = (send: Send): number =>
  Math.floor(send.startMs) - SEND_MARGIN_MS;
const clearMs = (send: Send): number =>
  Math.ceil(send.endMs) + SEND_MARGIN_MS + 2;

/**
 * One place in the pileup: oscillator, gain, panner. It lasts as long as its
 * context and takes one curve per word, since phones drop a 65th queued event.
 */
export class Voice {
  private readonly tone: OscillatorNode;
  private readonly key: GainNode;
  /** Held so that no node is collected while it plays. */
  private readonly panner: StereoPannerNode;
  private expected: { send: Send; words: Word[] }[] = [];
  private queued: Send[] = [];
  private waiting: Word[] = [];
  private wakesMs = 0;

  constructor(
    private readonly graph: Graph,
    private readonly conditions: Conditions,
    readonly place: number,
    readonly pan: number,
    output: AudioNode,
  ) {
    const { kit, context } = graph;
    this.tone = new kit.OscillatorNode(context, { frequency: 0 });
    this.key = graph.gainNode(0, 1);
    this.panner = new kit.StereoPannerNode(context, { pan });
    keepConstant(this.tone.detune);
    keepConstant(this.panner.pan);
    this.tone.connect(this.key).connect(this.panner).connect(output);
    this.tone.start();
  }

  /**
   * Takes the sends that are due in this place, in order. Queued words that no
   * longer fit them are cancelled, unless they have begun.
   */
  expect(sends: readonly Send[]): void {
    const before = this.expected;
    const unchanged =
      sends.length === before.length &&
      sends.every((send, i) => isSameSend(send, before[i]!.send));
    if (unchanged) return;
    this.expected = sends.map(
      (send) =>
        before.find((known) => isSameSend(known.send, send)) ?? {
          send,
          words: wordsOf(send, this.conditions.fist),
        },
    );
    const { nowMs, soonestMs } = this.graph;
    const words = this.expected
      .flatMap(({ words }) => words)
      .filter(({ endMs }) => endMs > nowMs);
    const isWaiting = (word: Word): boolean => !this.queued.includes(word);
    const firstNewMs = words.find(isWaiting)?.startMs ?? Infinity;
    const stale = this.queued.find(
      (word) =>
        firstMs(word) > soonestMs &&
        (word.startMs > firstNewMs || words.every((each) => each !== word)),
    );
    if (stale) this.cancelFrom(stale);
    this.waiting = words.filter(isWaiting);
  }

  /** Shapes the expected words that begin by then, which must then be queued. */
  shapeUntil(untilMs: number): ShapedWord[] {
    const due = this.waiting.filter(({ startMs }) => startMs <= untilMs);
    this.waiting.splice(0, due.length);
    return due.map((word) => this.shape(word));
  }

  shape(word: Send): ShapedWord {
    return { word, ...shapeSend(word, this.conditions) };
  }

  queue(words: readonly ShapedWord[]): void {
    for (const word of words) this.queueWord(word);
  }

  /** Lets the oscillator rest until it is next needed. */
  rest(nowMs: number): void {
    const next = this.queued.find((word) => clearMs(word) > nowMs);
    const wakesMs = next ? firstMs(next) - WAKING_MS : NEVER_MS;
    if (wakesMs === this.wakesMs) return;
    this.wakesMs = wakesMs;
    this.graph.kit.restUntil?.(this.tone, this.graph.timeAt(wakesMs));
  }

  private queueWord({ word, gain, pitchHz, frequency }: ShapedWord): void {
    const { graph, tone } = this;
    const { nowMs, soonestMs, inLeadIn } = graph;
    this.queued = this.queued.filter((each) => clearMs(each) > nowMs);
    const freeMs = Math.max(
      firstMs(word),
      soonestMs,
      ...this.queued.map(clearMs),
    );
    // To join an element would click, unless the master is about to fade in.
    const fromMs = inLeadIn ? freeMs : nextSilenceMs(gain, freeMs);
    if (frequency) graph.follow(tone.frequency, frequency, fromMs);
    else tone.frequency.setValueAtTime(pitchHz, graph.timeAt(fromMs));
    graph.follow(this.key.gain, gain, fromMs);
    // The wave stands still between words, so a rest changes no sample.
    tone.frequency.setValueAtTime(
      0,
      graph.timeAt(Math.max(fromMs, clearMs(word) - 0.5)),
    );
    this.queued.push(word);
    this.rest(nowMs);
  }

  private cancelFrom(word: Send): void {
    const inGap = this.graph.timeAt(firstMs(word) - 1);
    this.key.gain.cancelScheduledValues(inGap);
    this.tone.frequency.cancelScheduledValues(inGap);
    this.queued.splice(this.queued.indexOf(word));
  }
}
