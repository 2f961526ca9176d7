import { CUT_OFF_WITHIN_MS } from '@/constants/rules';
import { sum } from '@/core/numbers';
import type { CallerResult, Entry, MatchKind, Outcome } from '@/core/run';
import { impairmentSum } from '@/core/settings';
import { callsTyped } from '@/core/typing/callsTyped';

import type { Caller } from './caller';
import { liveCandidates, tapeCandidates, type Candidates } from './candidates';
import type { CopyRules } from './copyRules';
import type { Figures, Game, Scenario, Verdict } from './game';
import type { Hold } from './holds';
import { sendAt, type Send } from './send';
import { Timeline } from './timeline';

/** The specification's game: callers who cannot hear you, and calls to copy. */
export class CopyGame implements Game {
  /** Kept, since working it out means going through every hold. */
  endMs: number;
  private readonly timeline: Timeline;
  private readonly candidates: Candidates;
  private points = 0;

  constructor(
    private readonly scenario: Scenario,
    private readonly rules: CopyRules,
  ) {
    this.timeline = Timeline.open(scenario, rules);
    this.candidates = (rules.recorded ? tapeCandidates : liveCandidates)(
      this.timeline,
    );
    this.endMs = this.heardAfterSound(rules.afterSoundMs);
  }

  get soundEndMs(): number {
    return this.heardAfterSound(0);
  }

  get active(): readonly Caller[] {
    return this.timeline.active;
  }

  get exhausted(): boolean {
    return !this.rules.recorded && this.timeline.exhausted;
  }

  get figures(): Figures {
    return {
      score: this.points,
      activeCount: this.active.length,
      rungWpm: this.timeline.ladder?.wpm,
    };
  }

  advanceTo(nowMs: number): void {
    this.timeline.advanceTo(nowMs);
  }

  forecast(untilMs: number): Send[] {
    return this.timeline.forecast(untilMs);
  }

  hold(hold: Hold): void {
    this.timeline.hold(hold);
    this.endMs = this.heardAfterSound(this.rules.afterSoundMs);
  }

  entriesIn(typed: string): string[] {
    return callsTyped(typed, this.candidates);
  }

  judge(entry: Entry): ReturnType<Game['judge']> {
    const { text, atMs } = entry;
    const named = this.candidates.named(text);
    const caller = named ?? this.candidates.near(text);
    const answer = (match: MatchKind, verdict: Verdict) => ({
      judged: { ...entry, match, call: caller?.call ?? null },
      verdict,
    });
    if (!named) {
      if (caller) caller.wrongTexts = [...caller.wrongTexts, text];
      return answer(caller ? 'near' : 'unknown', { text, kind: 'noMatch' });
    }
    if (named.award || !this.candidates.canBeCopied(named)) {
      const kind = named.award ? 'alreadyCopied' : 'tooLate';
      return answer(kind, { text, kind });
    }
    const points = this.copy(named, atMs);
    return answer('copied', { text, kind: 'copied', points });
  }

  outcome(nowMs: number): Outcome {
    const callers = Array.from(this.timeline.joined.values()).filter(
      ({ sends, award }) => sends.length > 0 || award,
    );
    const awards = callers.flatMap(({ award }) => award ?? []);
    return {
      results: callers.map((caller) =>
        resultOf(caller, nowMs, nowMs < this.soundEndMs),
      ),
      rungs: [...(this.timeline.ladder?.rungs ?? [])],
      basePoints: sum(awards.map(({ base }) => base)),
      challengePoints: sum(awards.map(({ challenge }) => challenge)),
      total: this.points,
    };
  }

  private heardAfterSound(laterMs: number): number {
    const soundMs = this.scenario.settings.runLengthSec * 1000;
    return this.timeline.heardAt(soundMs + laterMs);
  }

  private copy(caller: Caller, atMs: number): number {
    const { wpm, gainDb, wrongTexts } = caller;
    caller.award = this.rules.award({
      wpm,
      gainDb,
      activeCallers: this.active.length,
      impairments: impairmentSum(this.scenario.settings),
      wrongAttempts: wrongTexts.length,
    });
    caller.copiedAtMs = atMs;
    this.points += caller.award.points;
    this.timeline.dismiss(caller, atMs);
    return caller.award.points;
  }
}

function resultOf(caller: Caller, nowMs: number, early: boolean): CallerResult {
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
    sends: caller.sends.filter((startMs) => startMs <= nowMs),
    status: award ? 'copied' : 'missed',
    cutOff:
      !award &&
      ((early && caller.state !== 'done') ||
        sendAt(caller, caller.sends[0]!).endMs > nowMs - CUT_OFF_WITHIN_MS),
    copiedAtMs: caller.copiedAtMs,
    wrongAttempts: caller.wrongTexts.length,
    wrongTexts: caller.wrongTexts,
    points: award?.points ?? 0,
  };
}
