import type { AudioParam } from 'react-native-audio-api';

import type { Graph } from './graph';

interface Ramp<State> {
  fromMs: number;
  toMs: number;
  state: State;
}

/**
 * Takes some parameters from one state to the next in short, straight ramps, at
 * whole milliseconds. A ramp that has begun always plays out, because cancelling
 * it would make its value jump.
 */
export class Ramps<State> {
  /** The last ramp that had begun at the latest `rewind`, and those after it. */
  private ramps: Ramp<State>[];

  constructor(
    private readonly graph: Graph,
    private readonly params: readonly AudioParam[],
    private readonly valuesOf: (state: State) => number[],
    state: State,
  ) {
    this.ramps = [{ fromMs: -Infinity, toMs: -Infinity, state }];
    valuesOf(state).forEach((value, i) => (params[i]!.value = value));
  }

  /** The state in which the queued ramps end. */
  get state(): State {
    return this.last.state;
  }

  /** Cancels the ramps that have not begun, and says when the next one can. */
  rewind(): number {
    const { fixedUntilMs } = this.graph;
    this.ramps = this.ramps
      .filter(({ fromMs }) => fromMs <= fixedUntilMs)
      .slice(-1);
    const freeMs = Math.max(fixedUntilMs, this.last.toMs);
    const justAfter = this.graph.timeAt(freeMs + 0.5);
    for (const param of this.params) param.cancelScheduledValues(justAfter);
    return freeMs;
  }

  /** Queues a ramp that begins at this time, or else when the last one ends. */
  add(state: State, atMs: number, lengthMs: number): void {
    const { graph, params, last } = this;
    const fromMs = Math.max(atMs, last.toMs);
    const toMs = fromMs + lengthMs;
    if (fromMs > last.toMs) {
      this.valuesOf(last.state).forEach((value, i) =>
        params[i]!.setValueAtTime(value, graph.timeAt(fromMs)),
      );
    }
    this.valuesOf(state).forEach((value, i) =>
      params[i]!.linearRampToValueAtTime(value, graph.timeAt(toMs)),
    );
    this.ramps.push({ fromMs, toMs, state });
  }

  private get last(): Ramp<State> {
    return this.ramps[this.ramps.length - 1]!;
  }
}
