import { driverOf, kindOf, runFrom } from '@/core/kinds';
import { Band, type BandMark } from '@/core/pileup/band';
import type { Figures, Game, Verdict } from '@/core/pileup/game';
import type { RunDriver } from '@/core/pileup/runDriver';
import type { Pool } from '@/core/pileup/pool';
import type { Run, RunStart } from '@/core/run';
import { wideFilter, type Filter } from '@/core/signal/filter';
import { liveTrack } from '@/core/track/track';
import type { AudioHost } from '@/services/audio/host';
import { Playback, type PlaybackEnd } from '@/services/audio/playback';

/** All that may be shown during a run: nothing here reveals a callsign. */
export interface Readout extends Figures {
  secondsLeft: number;
  /** The sound has ended, and entries are still taken. */
  soundOver: boolean;
}

export interface LiveRunListener {
  /** Called when sound has started, and then whenever a figure changes. */
  onReadout(readout: Readout): void;
  /** Called for those of one entry, and for a contact that logs itself. */
  onVerdicts?(verdicts: Verdict[]): void;
  /** Called when a send begins or ends, and after a copy. */
  onBand?(marks: BandMark[]): void;
  onFinish(run: Run): void;
  /** It ended before any sound, so there is no run. */
  onAbort(end: PlaybackEnd): void;
}

/** A pileup played in real time: the audio clock drives it, and entries. */
export class LiveRun {
  private readonly driver: RunDriver;
  private readonly playback: Playback;
  private readonly band = new Band();
  private shown: Readout | undefined;
  private over = false;

  constructor(
    host: AudioHost,
    private readonly start: RunStart,
    pool: Pool,
    private readonly listener: LiveRunListener,
  ) {
    const { setup: settings, seed, algoVersion } = start;
    this.driver = driverOf({ settings, seed, pool, algoVersion });
    this.playback = new Playback(
      host,
      liveTrack(this.driver),
      {
        onStart: () => this.show(0),
        onTick: (nowMs) => {
          this.show(nowMs);
          this.showBand();
        },
        onEnd: (end) => this.finish(end),
      },
      kindOf(settings).twoWay ? wideFilter(settings) : undefined,
    );
  }

  /** Judges each call in what was typed. */
  enter(typed: string): Verdict[] {
    if (!this.shown || this.over) return [];
    const nowMs = this.playback.now();
    this.driver.advanceTo(nowMs);
    const verdicts = this.driver.enter(typed);
    this.playback.reschedule(nowMs);
    this.announce(verdicts);
    this.show(nowMs);
    return verdicts;
  }

  /** It reads the clock first, since a message may have ended since the last tick. */
  refuses(typed: string): boolean {
    this.driver.advanceTo(this.playback.now());
    return this.game.refuses?.(typed) ?? false;
  }

  get game(): Game {
    return this.driver.game;
  }

  /** The run as it should be found if the app is killed now. */
  checkpoint(): Run {
    return runFrom(this.start, this.driver.tally(), 'unfinished');
  }

  setFilter(filter: Filter): void {
    this.playback.setFilter(filter);
  }

  stop(): void {
    this.playback.stop();
  }

  private announce(verdicts: Verdict[]): void {
    for (const { kind, text } of verdicts) {
      // On air the text goes on with the exchange.
      const [call = ''] = text.split(' ');
      if (kind === 'copied') this.band.light(call, this.driver.elapsedMs);
      this.playback.playTone(kind === 'copied' ? 'copy' : 'miss');
    }
    if (verdicts.length > 0) this.listener.onVerdicts?.(verdicts);
  }

  /** Brings the pileup, and then the readout, up to this time. */
  private show(nowMs: number): void {
    const { driver, shown } = this;
    driver.advanceTo(nowMs);
    this.announce(driver.takeVerdicts());
    const readout: Readout = {
      secondsLeft: Math.ceil((driver.lengthMs - driver.elapsedMs) / 1000),
      soundOver: driver.elapsedMs >= driver.soundEndMs && !driver.completion,
      ...driver.figures,
    };
    const figures = Object.keys(readout) as (keyof Readout)[];
    if (figures.some((name) => readout[name] !== shown?.[name])) {
      this.shown = readout;
      this.listener.onReadout(readout);
    }
    if (!driver.completion) return;
    this.playback.playTone('end');
    this.playback.stop();
  }

  /** Only a tick does this, so that an entry's points wait for no picture. */
  private showBand(): void {
    if (!this.listener.onBand || this.over) return;
    const { driver } = this;
    const nowMs = driver.elapsedMs;
    const sends = nowMs < driver.soundEndMs ? driver.forecast(nowMs) : [];
    const marks = this.band.follow(sends, nowMs);
    if (marks) this.listener.onBand(marks);
  }

  private finish(end: PlaybackEnd): void {
    this.over = true;
    if (!this.shown) return this.listener.onAbort(end);
    const { driver } = this;
    driver.advanceTo(this.playback.now());
    const ending =
      driver.completion ?? (end.why === 'finished' ? 'timeUp' : end.why);
    this.listener.onFinish(runFrom(this.start, driver.tally(), ending));
  }
}
