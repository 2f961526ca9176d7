import { CUT_OFF_WITHIN_MS, MAX_ENTRIES } from '@/constants/rules';
import { sum } from '@/core/numbers';
import {
  isEntry,
  type CallerResult,
  type Completion,
  type Entry,
  type JudgedEntry,
  type RunEvent,
  type Tally,
} from '@/core/run';

import type { Caller } from './caller';
import { liveCandidates, tapeCandidates, type Candidates } from './candidates';
import { callsTyped, matchEntry } from './matching';
import { MODES, type Mode } from './modes';
import { sendAt, type Send } from './send';
import { Timeline, type Scenario } from './timeline';

/** What the operator is told. A near miss is not told apart: it would hint. */
export type Verdict = { text: string } & (
  | { kind: 'copied'; points: number }
  | { kind: 'noMatch' | 'alreadyCopied' | 'tooLate' }
);

/** One run's rules. Its scenario and its log reproduce it exactly. */
export class Pileup {
  private readonly mode: Mode;
  private readonly timeline: Timeline;
  private readonly candidates: Candidates;
  private readonly log: RunEvent[] = [];
  private readonly entries: JudgedEntry[] = [];
  private nowMs = 0;
  /** Kept, since working it out means going through every hold. */
  private endMs: number;
  private points = 0;

  constructor(readonly scenario: Scenario) {
    this.mode = MODES[scenario.settings.mode];
    this.timeline = Timeline.open(scenario);
    this.candidates = (this.mode.recorded ? tapeCandidates : liveCandidates)(
      this.timeline,
    );
    this.endMs = this.plannedEndMs();
  }

  get soundEndMs(): number {
    return this.timeline.heardAt(this.scenario.settings.runLengthSec * 1000);
  }

  /** When the run ends, unless its calls run out first. */
  get lengthMs(): number {
    return this.endMs;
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

  /** The speed at which a Ladder's next caller joins; null in other modes. */
  get rungWpm(): number | null {
    const { rungs } = this.timeline;
    return rungs[rungs.length - 1]?.wpm ?? null;
  }

  /** Why the run is complete, or null while it goes on. */
  get completion(): Completion | null {
    if (this.nowMs >= this.lengthMs) return 'timeUp';
    const exhausted = !this.mode.recorded && this.timeline.exhausted;
    return exhausted ? 'poolExhausted' : null;
  }

  /** The rules count whole milliseconds, so that a log can name each moment. */
  advanceTo(clockMs: number): void {
    if (this.completion) return;
    const nextMs = Math.min(Math.ceil(clockMs), this.lengthMs);
    this.nowMs = Math.max(this.nowMs, nextMs);
    this.timeline.advanceTo(this.nowMs);
  }

  /** The sends in progress, and those that begin by then if nobody is copied. */
  forecast(untilMs: number): Send[] {
    return this.timeline
      .forecast(Math.min(untilMs, this.lengthMs))
      .filter(({ endMs }) => endMs > this.nowMs);
  }

  /** Judges each call in what was typed, now. An empty entry has no verdict. */
  enter(typed: string): Verdict[] {
    return callsTyped(typed, this.candidates).flatMap(
      (text) => this.apply({ atMs: this.nowMs, text }) ?? [],
    );
  }

  /**
   * The one way in which anything from outside changes a run, in live play and
   * in a re-run alike. An event that comes after the run's end is ignored.
   */
  apply(event: RunEvent): Verdict | null {
    if (isEntry(event)) {
      this.advanceTo(event.atMs);
      if (this.completion || this.entries.length >= MAX_ENTRIES) return null;
      this.log.push(event);
      return this.judge(event);
    }
    if (event.fromMs < this.lengthMs && !this.completion) {
      this.log.push(event);
      this.timeline.hold(event);
      this.endMs = this.plannedEndMs();
    }
    return null;
  }

  /** The results as they stand if the run ends now. */
  tally(): Tally {
    const callers = Array.from(this.timeline.joined.values()).filter(
      ({ sends, award }) => sends.length > 0 || award,
    );
    const awards = callers.flatMap(({ award }) => award ?? []);
    return {
      durationSec: Math.ceil(this.nowMs / 1000),
      endedAtMs: this.nowMs,
      results: callers.map((caller) => this.resultOf(caller)),
      log: [...this.log],
      entries: [...this.entries],
      rungs: [...this.timeline.rungs],
      basePoints: sum(awards.map(({ base }) => base)),
      challengePoints: sum(awards.map(({ challenge }) => challenge)),
      total: this.points,
    };
  }

  private plannedEndMs(): number {
    const soundMs = this.scenario.settings.runLengthSec * 1000;
    return this.timeline.heardAt(soundMs + this.mode.afterSoundMs);
  }

  private judge({ atMs, text }: Entry): Verdict {
    const { kind, caller } = matchEntry(text, this.candidates);
    this.entries.push({ atMs, text, match: kind, call: caller?.call ?? null });
    switch (kind) {
      case 'copied':
        return { text, kind, points: this.copy(caller) };
      case 'near':
        caller.wrongTexts = [...caller.wrongTexts, text];
        return { text, kind: 'noMatch' };
      case 'unknown':
        return { text, kind: 'noMatch' };
      default:
        return { text, kind };
    }
  }

  private copy(caller: Caller): number {
    const { wpm, gainDb, wrongTexts } = caller;
    const activeCallers = this.active.length;
    caller.award = this.mode.award(
      { wpm, gainDb, activeCallers, wrongAttempts: wrongTexts.length },
      this.scenario.settings,
    );
    caller.copiedAtMs = this.nowMs;
    this.points += caller.award.points;
    this.timeline.dismiss(caller, this.nowMs);
    return caller.award.points;
  }

  private resultOf(caller: Caller): CallerResult {
    const { call, wpm, farnsworthWpm, pitchHz, gainDb, pan, award } = caller;
    return {
      call,
      wpm,
      farnsworthWpm,
      pitchHz,
      gainDb,
      pan,
      place: caller.place,
      seed: caller.seed,
      sends: caller.sends.filter((startMs) => startMs <= this.nowMs),
      status: award ? 'copied' : 'missed',
      cutOff:
        !award &&
        sendAt(caller, caller.sends[0]!).endMs > this.nowMs - CUT_OFF_WITHIN_MS,
      copiedAtMs: caller.copiedAtMs,
      wrongAttempts: caller.wrongTexts.length,
      wrongTexts: caller.wrongTexts,
      points: award?.points ?? 0,
    };
  }
}
