import type { Figures, Game, Verdict } from '@/core/pileup/game';
import type { Hold } from '@/core/pileup/holds';
import type { Send } from '@/core/pileup/send';
import type { CallerResult, Entry, JudgedEntry, Outcome } from '@/core/run';

import { areAlike } from './fits';
import {
  COMMANDS,
  holdsCopy,
  readEntry,
  tidyEntry,
  type Intent,
  type Preview,
  type Situation,
} from './intent';
import type { OnAirCaller, OnAirScenario } from './pile';
import { ratePerHour, type Contact } from './record';
import { Traffic } from './traffic';

/** A key that is pressed twice must not give up two stations, or slow one twice. */
const ONE_AT_A_TIME: readonly Intent['to'][] = ['giveUp', 'askSlower'];

export interface OnAirFigures extends Figures {
  /** The call, as you sent it, to which a station has answered. */
  working: string | null;
  /** The call that is going out, or may yet be answered. */
  called: string | null;
  /** The call that nobody answered, once the time for an answer has passed. */
  unanswered: string | null;
  /** An exchange that was typed ahead, and waits for the station's last word. */
  waiting: string | null;
  /** STOP would stop or drop something. */
  canStop: boolean;
  /** Your latest message, and how many you have yet to finish. */
  lastSent: string | undefined;
  unsent: number;
  /** Good contacts an hour so far. */
  rate: number;
}

/** The game in which callers hear you, and are worked one at a time. */
export class OnAirGame implements Game {
  readonly endMs: number;
  readonly soundEndMs: number;
  private readonly traffic: Traffic;
  private nowMs = 0;

  constructor(private readonly scenario: OnAirScenario) {
    this.traffic = Traffic.open(scenario);
    this.endMs = this.soundEndMs = scenario.settings.runLengthSec * 1000;
  }

  get active(): readonly OnAirCaller[] {
    return this.traffic.pile.callers;
  }

  /** Your last message is heard out, so that the last contact has its TU. */
  get exhausted(): boolean {
    const { outbox } = this.traffic.schedule;
    return this.active.length === 0 && outbox.unfinished.length === 0;
  }

  get figures(): OnAirFigures {
    const { schedule, logbook, called, isWorking, unanswered, waiting } =
      this.traffic;
    const { unfinished, lastEnded } = schedule.outbox;
    return {
      score: logbook.total,
      activeCount: this.active.length,
      working: isWorking ? called : null,
      called: isWorking ? null : called,
      unanswered,
      waiting: waiting && waiting.exchange,
      canStop: this.canStop,
      lastSent: (unfinished[unfinished.length - 1] ?? lastEnded)?.text,
      unsent: unfinished.length,
      rate: ratePerHour(logbook.total, Math.floor(this.nowMs / 1000)),
      figureIfNoMore: ratePerHour(
        logbook.total,
        this.scenario.settings.runLengthSec,
      ),
    };
  }

  advanceTo(nowMs: number): void {
    this.nowMs = nowMs;
    this.traffic.advanceTo(nowMs);
  }

  forecast(untilMs: number): Send[] {
    const fork = this.traffic.fork();
    fork.advanceTo(untilMs);
    const sounding = this.traffic.schedule.sounding(this.nowMs);
    const { outbox, begun } = fork.schedule;
    const own = outbox.begunBy(untilMs);
    return [...sounding, ...begun, ...own].sort(
      (a, b) => a.startMs - b.startMs,
    );
  }

  hold(hold: Hold): void {
    this.traffic.schedule.hold(hold);
  }

  /** What entering this would do now. */
  preview(typed: string): Preview {
    const { situation } = this;
    const intent = readEntry(tidyEntry(typed, situation), situation);
    const why = this.whyNotNow(intent);
    if (why) return { to: 'refuse', why };
    if (intent.to === 'refuse' || intent.to === 'stop') return intent;
    return { ...intent, message: this.traffic.messageFor(intent) };
  }

  holdsCopy(typed: string): boolean {
    return holdsCopy(tidyEntry(typed, this.situation), this.situation);
  }

  refuses(typed: string): boolean {
    return this.preview(typed).to === 'refuse';
  }

  /** What is not sent is not logged, so a held Enter cannot fill the log. */
  entriesIn(typed: string): string[] {
    if (this.refuses(typed)) return [];
    return [tidyEntry(typed, this.situation) || COMMANDS.askAgain];
  }

  judge({ atMs, text }: Entry): { judged: JudgedEntry } {
    const preview = this.preview(text);
    if (preview.to !== 'refuse') this.traffic.enter(preview, atMs);
    return { judged: { atMs, text, match: 'sent', call: null } };
  }

  takeVerdicts(): Verdict[] {
    return this.traffic.logbook.takeVerdicts();
  }

  outcome(nowMs: number): Outcome {
    const { pile, schedule, logbook } = this.traffic;
    const { total } = logbook;
    const onAir = logbook.recordWith(schedule.outbox.begunBy(nowMs));
    const contacts = new Map(onAir.contacts.map((it) => [it.call, it]));
    return {
      results: pile.joined
        .map((caller) => resultOf(caller, contacts.get(caller.call), nowMs))
        .filter(({ call, sends }) => sends.length > 0 || contacts.has(call)),
      onAir,
      rungs: [],
      basePoints: total,
      challengePoints: 0,
      total,
    };
  }

  private get canStop(): boolean {
    const { waiting, schedule } = this.traffic;
    return waiting !== null || schedule.outbox.orders.length > 0;
  }

  private get situation(): Situation {
    const { called, isAnswered, schedule } = this.traffic;
    const last =
      schedule.outbox.orders.pop() ?? schedule.outbox.lastEnded?.order;
    return {
      rules: this.scenario.rules,
      settings: this.scenario.settings,
      called,
      isAnswered,
      sentAlone:
        last?.to === 'askPartial' && /^[^? ]+$/.test(last.partial)
          ? last.partial
          : null,
      isCalling: (text) => this.active.some(({ call }) => call === text),
    };
  }

  private whyNotNow(intent: Intent): 'notSending' | 'waiting' | 'busy' | null {
    const { waiting, called, schedule } = this.traffic;
    if (intent.to === 'stop') return this.canStop ? null : 'notSending';
    if (intent.to === 'refuse') return null;
    // A call that is unlike the one in hand is the next station's.
    const call = 'call' in intent && intent.call;
    if (waiting && call && !areAlike(call, called ?? call)) return 'waiting';
    if (intent.to === 'log') return null;
    if (this.active.length === 0) return 'busy';
    const replaces = schedule.outbox.indexReplacedBy(intent) >= 0;
    if (waiting && !(replaces && call)) return 'waiting';
    const { orders } = schedule.outbox;
    const isDoubled =
      ONE_AT_A_TIME.includes(intent.to) &&
      orders.some(({ to }) => to === intent.to);
    return isDoubled || (orders.length > 1 && !replaces) ? 'busy' : null;
  }
}

/** A caller's status is about its call alone, and its point about the whole contact. */
function resultOf(
  caller: OnAirCaller,
  contact: Contact | undefined,
  nowMs: number,
): CallerResult {
  // Each checkpoint does this for every caller, and a rest pattern is far slower.
  const { call, wpm, farnsworthWpm, pitchHz, gainDb, pan, place, seed } =
    caller;
  const sends = caller.sends.filter((startMs) => startMs <= nowMs);
  const uncopied = contact ? 'missed' : 'notWorked';
  return {
    call,
    wpm,
    farnsworthWpm,
    pitchHz,
    gainDb,
    pan,
    place,
    seed,
    slowings: caller.slowings,
    wrongTexts: caller.wrongTexts,
    sends,
    // A send that was too near to cancel can have logged it a moment ahead.
    copiedAtMs: caller.copiedAtMs && Math.min(caller.copiedAtMs, nowMs),
    texts: caller.texts.slice(0, sends.length),
    status: caller.copiedAtMs === null ? uncopied : 'copied',
    cutOff: false,
    wrongAttempts: caller.wrongTexts.length,
    points: Number(contact?.result === 'good'),
  };
}
