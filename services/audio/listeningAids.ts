import type { AudioNode } from 'react-native-audio-api';

import { NO_IMPAIRMENTS } from '@/core/settings';
import {
  fullStrength,
  KEEP_AWAKE,
  type Conditions,
} from '@/core/signal/loudness';
import {
  BETWEEN_NOTES_MS,
  notesOf,
  resultToneAmplitude,
  type ResultTone,
} from '@/core/signal/resultTones';
import { SEND_MARGIN_MS } from '@/core/signal/shape';

import type { Graph } from './graph';
import { Master } from './master';
import { Voice } from './voice';

/** A tone that would have to wait longer than this would answer no entry. */
const LONGEST_WAIT_MS = 400;

/**
 * The result tones, and the tone that keeps earphones awake. They have a master
 * of their own, because they go on after the pileup has fallen silent.
 */
export class ListeningAids {
  private readonly master: Master;
  readonly voice: Voice | undefined;
  /** Held so that no node is collected while it plays. */
  private readonly held: AudioNode[] = [];
  private quietFromMs = -Infinity;

  constructor(
    private readonly graph: Graph,
    private readonly conditions: Conditions,
  ) {
    this.master = new Master(graph, 1, 1);
    if (!conditions.resultTones) return;
    // A centred voice gives each ear the square root of a half.
    const level =
      fullStrength(conditions) * resultToneAmplitude(conditions) * Math.SQRT2;
    const clean = { ...conditions, ...NO_IMPAIRMENTS };
    this.voice = new Voice(graph, clean, 0, 0, this.inputAt(level));
  }

  openAt(ms: number): void {
    const { graph } = this;
    this.master.openAt(ms);
    if (!this.conditions.keepEarphonesAwake) return;
    const tone = new graph.kit.OscillatorNode(graph.context, {
      frequency: KEEP_AWAKE.hz,
    });
    tone.connect(this.inputAt(KEEP_AWAKE.amplitude));
    tone.start(graph.timeAt(ms));
    this.held.push(tone);
  }

  /** Tones never overlap: each waits for the one before it. */
  play(tone: ResultTone): void {
    const { graph, voice } = this;
    const soonestMs = graph.soonestMs + 2 * SEND_MARGIN_MS;
    const startMs = Math.max(soonestMs, this.quietFromMs + BETWEEN_NOTES_MS);
    const tooLate = tone !== 'end' && startMs - soonestMs > LONGEST_WAIT_MS;
    if (!voice || tooLate) return;
    for (const note of notesOf(tone, startMs)) {
      voice.queue([voice.shape(note)]);
      this.quietFromMs = Math.ceil(note.endMs) + SEND_MARGIN_MS;
    }
  }

  /** Starts to fade at this time or after the last tone, and says when. */
  closeAt(ms: number): number {
    const atMs = Math.max(ms, this.quietFromMs);
    this.master.closeAt(atMs);
    return atMs;
  }

  private inputAt(level: number): AudioNode {
    const input = this.graph.gainNode(level, 1);
    input.connect(this.master.input);
    this.held.push(input);
    return input;
  }
}
