import { tidyCall } from '@/core/callsign';
import { sum } from '@/core/numbers';
import type { CallerResult, Completion, Tally } from '@/core/run';
import { awardFor } from '@/core/scoring/points';

import type { Caller } from './caller';
import { matchEntry } from './matching';
import { sendAt, type Send } from './send';
import { Timeline, type Scenario } from './timeline';

/** What the operator is told. A near miss is not told apart: it would hint. */
export type Verdict =
  | { kind: 'copied'; points: number }
  | { kind: 'noMatch' | 'alreadyCopied' | 'tooLate' };

/** One run's rules. A seed and timed entries reproduce it exactly. */
export class Pileup {
  readonly lengthMs: number;
  private readonly timeline: Timeline;
  private nowMs = 0;
  private points = 0;

  constructor(readonly scenario: Scenario) {
    this.lengthMs = scenario.settings.runLengthSec * 1000;
    this.timeline = Timeline.open(scenario);
  }

  get elapsedMs(): number {
    return this.nowMs;
  }

  get score(): number {
    return this.points;
  }

  get active(): readonly Caller[] {
    return this.timeline.active;
  }

  /** Why the run is complete, or null while it goes on. */
  get completion(): Completion | null {
    if (this.nowMs >= this.lengthMs) return 'timeUp';
    return this.timeline.exhausted ? 'poolExhausted' : null;
  }

  advanceTo(nowMs: number): void {
    if (this.completion) return;
    this.nowMs = Math.max(this.nowMs, Math.min(nowMs, this.lengthMs));
    this.timeline.advanceTo(this.nowMs);
  }

  /** The sends in progress, and those that begin by then if nobody is copied. */
  forecast(untilMs: number): Send[] {
    return this.timeline.forecast(Math.min(untilMs, this.lengthMs));
  }

  /** Delays what would begin in this time, which the audio was too late for. */
  postpone(fromMs: number, toMs: number): void {
    this.timeline.postpone(fromMs, toMs);
  }

  /** Judges an entry now. Null if it is empty or the run is over. */
  enter(typed: string, activeShown = this.active.length): Verdict | null {
    const text = tidyCall(typed);
    if (text === '' || this.completion) return null;
    const match = matchEntry(text, this.timeline.joined);
    switch (match.kind) {
      case 'exact':
        return this.copy(match.caller, Math.max(1, activeShown));
      case 'near':
        match.caller.wrongTexts = [...match.caller.wrongTexts, text];
        return { kind: 'noMatch' };
      case 'unknown':
        return { kind: 'noMatch' };
      default:
        return { kind: match.kind };
    }
  }

  /** The results as they stand if the run ends now. */
  tally(): Tally {
    const callers = this.timeline.joined.filter(
      ({ sends, award }) => sends.length > 0 || award,
    );
    const awards = callers.flatMap(({ award }) => award ?? []);
    return {
      durationSec: Math.ceil(this.nowMs / 1000),
      results: callers.map((caller) => this.resultOf(caller)),
      basePoints: sum(awards.map(({ base }) => base)),
      challengePoints: sum(awards.map(({ challenge }) => challenge)),
      total: this.points,
    };
  }

  private copy(caller: Caller, activeCallers: number): Verdict {
    const wrongAttempts = caller.wrongTexts.length;
    const { settings } = this.scenario;
    caller.award = awardFor(
      { ...caller, activeCallers, wrongAttempts },
      settings,
    );
    caller.copiedAtMs = Math.round(this.nowMs);
    this.points += caller.award.points;
    this.timeline.dismiss(caller, this.nowMs);
    return { kind: 'copied', points: caller.award.points };
  }

  private resultOf(caller: Caller): CallerResult {
    const { call, wpm, pitchHz, gainDb, pan, place, seed, award } = caller;
    const sends = caller.sends.filter((startMs) => startMs <= this.nowMs);
    return {
      ...{ call, wpm, pitchHz, gainDb, pan, place, seed, sends },
      status: award ? 'copied' : 'missed',
      cutOff:
        caller.state === 'sending' &&
        sendAt(caller, caller.sends[0]!).endMs > this.nowMs,
      copiedAtMs: caller.copiedAtMs,
      wrongAttempts: caller.wrongTexts.length,
      wrongTexts: caller.wrongTexts,
      points: award?.points ?? 0,
    };
  }
}
