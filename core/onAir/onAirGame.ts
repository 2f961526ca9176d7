import type { Figures, Game, Verdict } from '@/core/pileup/game';
import type { Hold } from '@/core/pileup/holds';
import { isOwn, type Send } from '@/core/pileup/send';
import type { CallerResult, Entry, JudgedEntry, Outcome } from '@/core/run';

import {
  COMMANDS,
  readEntry,
  tidyEntry,
  type Order,
  type Preview,
} from './intent';
import { yourMessage } from './messages';
import type { OnAirCaller, OnAirScenario } from './pile';
import { ratePerHour, type Contact } from './record';
import { Traffic } from './traffic';

export interface OnAirFigures extends Figures {
  /** The call to which a contact is open, as you sent it. */
  working: string | null;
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
  private lastOrder: Order['to'] = 'callCq';

  constructor(private readonly scenario: OnAirScenario) {
    this.traffic = Traffic.open(scenario);
    this.endMs = this.soundEndMs = scenario.settings.runLengthSec * 1000;
  }

  get active(): readonly OnAirCaller[] {
    return this.traffic.pile.callers;
  }

  /** Your last message is heard out, so that the last contact has its TU. */
  get exhausted(): boolean {
    return this.active.length === 0 && this.unfinishedMessages === 0;
  }

  get figures(): OnAirFigures {
    const { schedule, logbook, contactState } = this.traffic;
    return {
      score: logbook.total,
      activeCount: this.active.length,
      working: contactState.working,
      lastSent: schedule.waiting.pop() ?? schedule.lastMessage?.text,
      unsent: this.unfinishedMessages,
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
    return [...sounding, ...fork.schedule.begun];
  }

  hold(hold: Hold): void {
    this.traffic.schedule.hold(hold);
  }

  /** What entering this would do now. */
  preview(typed: string): Preview {
    const { scenario, active } = this;
    const { contactState } = this.traffic;
    const intent = readEntry(tidyEntry(typed), {
      rules: scenario.rules,
      inContact: contactState.working !== null,
      isCalling: (text) => active.some(({ call }) => call === text),
    });
    if (intent.to === 'refuse') return intent;
    const full = this.unfinishedMessages > 1 && !this.displaces(intent);
    return full || active.length === 0
      ? { to: 'refuse', why: 'busy' }
      : { ...intent, message: yourMessage(intent, contactState, scenario) };
  }

  refuses(typed: string): boolean {
    return this.preview(typed).to === 'refuse';
  }

  /** What is not sent is not logged, so a held Enter cannot fill the log. */
  entriesIn(typed: string): string[] {
    if (this.refuses(typed)) return [];
    return [tidyEntry(typed) || COMMANDS.askAgain];
  }

  judge({ atMs, text }: Entry): { judged: JudgedEntry } {
    const order = this.preview(text);
    if (order.to !== 'refuse') {
      if (this.displaces(order)) {
        this.traffic.schedule.unsay();
        this.traffic.topics.pop();
      }
      this.traffic.enter(order, atMs);
      this.lastOrder = order.to;
    }
    return { judged: { atMs, text, match: 'sent', call: null } };
  }

  takeVerdicts(): Verdict[] {
    return this.traffic.logbook.takeVerdicts();
  }

  outcome(nowMs: number): Outcome {
    const { pile, schedule, logbook, topics } = this.traffic;
    const { total } = logbook;
    const onAir = logbook.recordWith(
      schedule.begun.filter(isOwn).map((it, i) => ({ ...it, ...topics[i]! })),
    );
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

  private get unfinishedMessages(): number {
    const { waiting, lastMessage } = this.traffic.schedule;
    return waiting.length + Number((lastMessage?.endMs ?? 0) > this.nowMs);
  }

  /** A bare `?` that waits behind another message gives way to anything else. */
  private displaces({ to }: Order): boolean {
    return (
      this.unfinishedMessages > 1 &&
      this.lastOrder === 'askAgain' &&
      to !== 'askAgain'
    );
  }
}

/** A caller's status is about its call alone, and its point about the whole contact. */
function resultOf(
  caller: OnAirCaller,
  contact: Contact | undefined,
  nowMs: number,
): CallerResult {
  const { id, state, sendsLeft, award, exchange, keyedExchange, ...kept } =
    caller;
  const sends = caller.sends.filter((startMs) => startMs <= nowMs);
  const uncopied = contact ? 'missed' : 'notWorked';
  return {
    ...kept,
    sends,
    texts: caller.texts.slice(0, sends.length),
    status: caller.copiedAtMs === null ? uncopied : 'copied',
    cutOff: false,
    wrongAttempts: caller.wrongTexts.length,
    points: Number(contact?.result === 'good'),
  };
}
