import type { GainNode } from 'react-native-audio-api';

import type { Span } from '@/constants/rules';

import type { Graph } from './graph';
import { Ramps } from './ramps';

export const FADE_MS = 8;

/** The last gain before the speaker. It holds the lead-in silent, and fades. */
export class Master {
  readonly input: GainNode;
  private readonly fades: Ramps<boolean>;
  private opensMs = Infinity;
  private closesMs = Infinity;
  private mutesMs: readonly Span[] = [];

  constructor(graph: Graph, level: number, channelCount: 1 | 2) {
    this.input = graph.gainNode(0, channelCount);
    this.input.connect(graph.context.destination);
    const gainWhen = (open: boolean): number[] => [open ? level : 0];
    this.fades = new Ramps<boolean>(graph, [this.input.gain], gainWhen, false);
  }

  openAt(ms: number): void {
    this.opensMs = ms;
    this.queueFades();
  }

  /** Brings the end forward to this time; a later one changes nothing. */
  closeAt(ms: number): void {
    if (ms >= this.closesMs) return;
    this.closesMs = ms;
    this.queueFades();
  }

  /** Fades out as each of these times begins, and in again as it ends. */
  muteDuring(spansMs: readonly Span[]): void {
    this.mutesMs = spansMs;
    this.queueFades();
  }

  private queueFades(): void {
    const freeMs = this.fades.rewind();
    const turnsMs = this.mutesMs
      .flatMap(({ min, max }) => [min, max])
      .concat(this.opensMs, this.closesMs)
      .filter((ms) => ms > freeMs && ms < Infinity)
      .sort((a, b) => a - b);
    for (const ms of [freeMs, ...turnsMs]) {
      const open = this.isOpenAt(ms);
      if (open !== this.fades.state) this.fades.add(open, ms, FADE_MS);
    }
  }

  private isOpenAt(ms: number): boolean {
    const muted = this.mutesMs.some(({ min, max }) => ms >= min && ms < max);
    return ms >= this.opensMs && ms < this.closesMs && !muted;
  }
}
