import { Pileup, type Verdict } from '@/core/pileup/pileup';
import type { Pool } from '@/core/pileup/pool';
import { pileupProgramme } from '@/core/programme/programme';
import { runFrom, type Run, type RunHeading } from '@/core/run';

import type { AudioHost } from './host';
import { Playback, type PlaybackEnd } from './playback';

/** All that may be shown during a run: nothing here reveals a callsign. */
export interface Readout {
  secondsLeft: number;
  score: number;
  activeCount: number;
}

export interface LiveRunListener {
  /** Called when sound has started, and then whenever a figure changes. */
  onReadout(readout: Readout): void;
  onFinish(run: Run): void;
  /** It ended before any sound, so there is no run. */
  onAbort(end: PlaybackEnd): void;
}

/** A pileup played in real time: the audio clock drives it, and entries. */
export class LiveRun {
  private readonly pileup: Pileup;
  private readonly playback: Playback;
  private shown: Readout | undefined;
  private over = false;

  constructor(
    host: AudioHost,
    private readonly heading: RunHeading,
    pool: Pool,
    private readonly listener: LiveRunListener,
  ) {
    const { setup: settings, seed } = heading;
    this.pileup = new Pileup({ settings, seed, pool });
    this.playback = new Playback(host, pileupProgramme(this.pileup), {
      onStart: () => this.refresh(),
      onTick: () => this.refresh(),
      onEnd: (end) => this.finish(end),
    });
  }

  enter(typed: string): Verdict | null {
    if (!this.shown || this.over) return null;
    this.pileup.advanceTo(this.playback.now());
    const verdict = this.pileup.enter(typed, this.shown.activeCount);
    if (verdict?.kind === 'copied') this.playback.reschedule();
    this.refresh();
    return verdict;
  }

  /** Brings the readout up to the audio clock. */
  refresh(): void {
    const { pileup, shown } = this;
    pileup.advanceTo(this.playback.now());
    const readout = {
      secondsLeft: Math.ceil((pileup.lengthMs - pileup.elapsedMs) / 1000),
      score: pileup.score,
      activeCount: pileup.active.length,
    };
    if (
      readout.secondsLeft !== shown?.secondsLeft ||
      readout.score !== shown.score ||
      readout.activeCount !== shown.activeCount
    ) {
      this.shown = readout;
      this.listener.onReadout(readout);
    }
    if (pileup.completion) this.playback.stop();
  }

  /** The run as it should be found if the app is killed now. */
  checkpoint(): Run {
    return runFrom(this.heading, this.pileup.tally(), 'unfinished');
  }

  stop(): void {
    this.playback.stop();
  }

  private finish(end: PlaybackEnd): void {
    this.over = true;
    if (!this.shown) return this.listener.onAbort(end);
    const { pileup } = this;
    pileup.advanceTo(this.playback.now());
    const ending =
      pileup.completion ?? (end.why === 'finished' ? 'timeUp' : end.why);
    this.listener.onFinish(runFrom(this.heading, pileup.tally(), ending));
  }
}
