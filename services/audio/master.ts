import type { GainNode } from 'react-native-audio-api';

import type { Graph } from './graph';

export const FADE_MS = 8;

/** The last gain before the speaker. It holds the lead-in silent, and fades. */
export class Master {
  readonly input: GainNode;
  private opensMs = Infinity;
  private closesMs = Infinity;

  constructor(
    private readonly graph: Graph,
    private readonly level: number,
    channelCount: 1 | 2,
  ) {
    this.input = graph.gainNode(0, channelCount);
    this.input.connect(graph.context.destination);
  }

  openAt(ms: number): void {
    this.opensMs = ms;
    this.ramp(ms, 0, this.level);
  }

  /** Brings the end forward to this time; a later one changes nothing. */
  closeAt(ms: number): void {
    const unheard = ms <= this.opensMs;
    const atMs = unheard ? ms - 1 : Math.max(ms, this.opensMs + FADE_MS + 1);
    if (atMs >= this.closesMs) return;
    this.closesMs = atMs;
    this.input.gain.cancelScheduledValues(this.graph.timeAt(atMs));
    if (!unheard) this.ramp(atMs, this.level, 0);
  }

  private ramp(ms: number, from: number, to: number): void {
    this.input.gain
      .setValueAtTime(from, this.graph.timeAt(ms))
      .linearRampToValueAtTime(to, this.graph.timeAt(ms + FADE_MS));
  }
}
