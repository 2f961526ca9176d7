import { FIRST_KEY_DOWN_MS } from '@/constants/rules';
import { wordGapMs } from '@/core/morse/timing';
import { ownStation, sendOf } from '@/core/pileup/send';

import { whoFits } from './fits';
import { Schedule, type Due, type DueMove } from './schedule';
import type { Order } from './intent';
import { Logbook, type Topic } from './logbook';
import { decide, type Cue } from './manners';
import { callerMessage, yourMessage, type ContactState } from './messages';
import { Pile, type OnAirCaller, type OnAirScenario } from './pile';

/** Your message begins this long after Enter. */
const KEYING_DELAY_MS = 60;
/** A station that is being worked and hears nothing repeats this often. */
const REPEATS_IN_SILENCE = 3;
/** One who calls over an exchange makes up its mind this long before the end. */
const BARGES_WITHIN_MS = 800;

/** A contact that is open. Forks share it, so it is only ever replaced. */
interface OpenContact {
  typedCall: string;
  /** The calls of those who took it for theirs. It is seldom more than one. */
  calls: readonly string[];
  silences: number;
  /** When it logs itself, once an exchange with nothing to copy has begun. */
  logsAtMs?: number;
}

/**
 * What passes between you and the callers: who hears which cue, and how a
 * contact opens and closes. A fork run forward is the forecast for the audio.
 */
export class Traffic {
  readonly logbook: Logbook;
  /** What each of your messages was about, in order. */
  readonly topics: { topic: Topic | null; asksRepeat: boolean }[] = [];
  private lastToAnswer: OnAirCaller | undefined;

  private constructor(
    private readonly scenario: OnAirScenario,
    readonly pile: Pile,
    readonly schedule: Schedule,
    private contact: OpenContact | null = null,
  ) {
    this.logbook = new Logbook(scenario.rules);
  }

  static open(scenario: OnAirScenario): Traffic {
    const schedule = new Schedule(ownStation(scenario.settings.baseWpm));
    const traffic = new Traffic(scenario, Pile.open(scenario), schedule);
    traffic.send({ to: 'callCq' }, FIRST_KEY_DOWN_MS - KEYING_DELAY_MS);
    return traffic;
  }

  fork(): Traffic {
    const { scenario, pile, schedule, contact } = this;
    return new Traffic(scenario, pile.fork(), schedule.fork(), contact);
  }

  get contactState(): ContactState {
    const working = this.contact?.typedCall ?? null;
    return {
      working,
      logged: this.logbook.lines.filter((it) => it.parts[0]).length,
    };
  }

  advanceTo(nowMs: number): void {
    for (;;) {
      const due = this.schedule.next();
      const logsAtMs = this.contact?.logsAtMs ?? Infinity;
      if (due && due.atMs <= Math.min(nowMs, logsAtMs)) this.step(due);
      else if (logsAtMs <= nowMs) this.logItself(logsAtMs);
      else return;
    }
  }

  /** Acts on an entry. The traffic has already been advanced to its time. */
  enter(order: Order, atMs: number): void {
    this.schedule.tooNearToCancel(atMs).forEach((due) => this.step(due));
    // A quick operator turns to the next call while the last still says TU.
    const turnsAway =
      order.to === 'askPartial' ||
      (order.to === 'work' && order.call !== this.contact?.typedCall);
    if (turnsAway && this.contact?.logsAtMs) this.logItself(atMs);
    this.send(order, atMs);
  }

  /** The stations of the open contact. They stay for as long as it is open. */
  private get worked(): OnAirCaller[] {
    const calls = this.contact?.calls ?? [];
    return this.pile.callers.filter(({ call }) => calls.includes(call));
  }

  /** The same, until they have repeated in vain and rejoined the pile. */
  private get holdingTheFloor(): OnAirCaller[] {
    return (this.contact?.silences ?? 0) > REPEATS_IN_SILENCE
      ? []
      : this.worked;
  }

  /** Callers decide now what they will do once the message has ended. */
  private send(order: Order, atMs: number): void {
    const text = yourMessage(order, this.contactState, this.scenario);
    this.schedule.say(text, atMs + KEYING_DELAY_MS);
    const named =
      order.to === 'work'
        ? order.call
        : order.to === 'askPartial' && order.partial;
    const calls = named
      ? whoFits(named, this.pile.callers).map((it) => it.call)
      : [];
    this.topics.push({
      topic:
        order.to === 'callCq'
          ? null
          : { line: this.logbook.lines.length, calls },
      asksRepeat: order.to.startsWith('ask'),
    });
    if (this.contact && this.holdingTheFloor.length > 0) {
      this.contact = { ...this.contact, silences: 0, logsAtMs: undefined };
    }
    switch (order.to) {
      case 'callCq':
        this.contact = null;
        return void this.askAgain(atMs);
      case 'askAgain':
        return void this.askAgain(atMs);
      case 'askSlower':
        // A send that has begun keeps its speed.
        for (const caller of this.askAgain(atMs)) {
          const { wpm, farnsworthWpm, slowings } = caller;
          const slower = (2 / 3) * Math.min(wpm, farnsworthWpm ?? Infinity);
          const fromMs = atMs + KEYING_DELAY_MS;
          if (slowings.length === 0)
            caller.slowings = [{ fromMs, wpm, farnsworthWpm: slower }];
        }
        return;
      case 'askPartial':
        return this.askPartial(order.partial, atMs);
      case 'work':
        return this.work(order.call, atMs);
      case 'log':
        return this.log(order.call, order.exchange, atMs);
      case 'giveUp':
        return this.giveUp(atMs);
    }
  }

  /** Gives those who will answer. A station being worked has the floor again. */
  private askAgain(atMs: number): OnAirCaller[] {
    const { contact, worked } = this;
    this.contact = contact && { ...contact, silences: 0 };
    worked.forEach((caller) => this.askToReply(caller, atMs));
    if (worked.length > 0) return worked;
    const { callers } = this.pile;
    callers.forEach((caller) => this.ask(caller, 'everyone', atMs));
    return callers;
  }

  private askPartial(partial: string, atMs: number): void {
    const { callers } = this.pile;
    const fitting = whoFits(partial, callers);
    for (const caller of callers) {
      if (fitting.includes(caller)) this.ask(caller, 'myPartial', atMs);
      else this.cue(caller, 'otherPartial', atMs);
    }
  }

  private work(typedCall: string, atMs: number): void {
    const { callers } = this.pile;
    const fitting = whoFits(typedCall, callers);
    // However wrong a call is, it can only have been meant for a lone caller.
    this.logbook.recordTry(typedCall, callers.length === 1 ? callers : fitting);
    const calls = fitting.map(({ call }) => call);
    this.contact = { typedCall, calls, silences: 0 };
    fitting.forEach((caller) => this.askToReply(caller, atMs));
  }

  private logItself(atMs: number): void {
    this.send({ to: 'log', call: null, exchange: '' }, atMs);
  }

  private log(call: string | null, typedExchange: string, atMs: number): void {
    const typedCall = call ?? this.contact!.typedCall;
    const { worked } = this;
    const caller = whoFits(typedCall, worked)[0] ?? worked[0];
    this.logbook.log(
      caller,
      { call: typedCall, exchange: typedExchange },
      atMs,
    );
    this.partWith(caller, atMs);
  }

  private giveUp(atMs: number): void {
    const { worked, lastToAnswer } = this;
    const among = worked.length > 0 ? worked : this.pile.callers;
    const caller = among.find((each) => each === lastToAnswer) ?? among[0]!;
    this.logbook.giveUp(caller, atMs);
    this.partWith(caller, atMs);
  }

  private partWith(caller: OnAirCaller | undefined, atMs: number): void {
    this.contact = null;
    if (caller) this.pile.replace(caller);
    this.pile.callers.forEach((each) => this.cue(each, 'next', atMs));
  }

  private askToReply(caller: OnAirCaller, atMs: number): void {
    const exact = caller.call === this.contact?.typedCall;
    this.ask(caller, exact ? 'myCall' : 'nearlyMyCall', atMs);
  }

  /** One who is asked for has all its patience again. */
  private ask(caller: OnAirCaller, cue: Cue, atMs: number): void {
    caller.sendsLeft = this.scenario.settings.repeats;
    this.cue(caller, cue, atMs);
  }

  private cue(caller: OnAirCaller, cue: Cue, atMs: number): void {
    const move = decide(caller, cue, this.scenario.settings.manners);
    if (move) this.schedule.plan(caller.place, move, atMs);
  }

  private step(due: Due): void {
    this.schedule.take(due);
    if (due.is === 'move') this.move(due);
    if (due.is === 'silence') this.fallSilent(due.atMs);
  }

  private move({ place, move: { does, answers }, atMs }: DueMove): void {
    const caller = this.pile.callerAt(place);
    if (does === 'leave') {
      const newcomer = this.pile.replace(caller);
      if (newcomer) this.cue(newcomer, 'arrival', atMs);
      return;
    }
    const text = callerMessage(caller, does, this.scenario);
    const send = sendOf(caller, atMs, text);
    this.schedule.begin(send);
    caller.sends = [...caller.sends, atMs];
    caller.texts = [...caller.texts, text];
    if (answers) this.lastToAnswer = caller;
    if (caller.sendsLeft && !this.contact?.calls.includes(caller.call)) {
      caller.sendsLeft--;
    }
    if (does === 'confirm') this.hearExchange(atMs, Math.ceil(send.endMs));
  }

  private hearExchange(startMs: number, endMs: number): void {
    const contact = this.contact!;
    if (this.scenario.rules.parts.length === 0) {
      // Your TU begins a word gap after theirs, or the two would run together.
      const gapMs = Math.ceil(wordGapMs(this.scenario.settings.baseWpm));
      this.contact = { ...contact, logsAtMs: endMs + gapMs - KEYING_DELAY_MS };
    }
    const sending = this.schedule
      .sounding(startMs)
      .map((it) => it.station.place);
    const fromMs = Math.max(startMs, endMs - BARGES_WITHIN_MS);
    for (const caller of this.pile.callers) {
      if (!sending.includes(caller.place))
        this.cue(caller, 'otherExchange', fromMs);
    }
  }

  /** The others keep quiet for as long as a station is being worked. */
  private fallSilent(atMs: number): void {
    const { contact } = this;
    this.contact = contact && { ...contact, silences: contact.silences + 1 };
    const floor = this.holdingTheFloor;
    for (const caller of floor) {
      const exact = caller.call === contact?.typedCall;
      this.cue(caller, exact ? 'unconfirmed' : 'uncorrected', atMs);
    }
    if (floor.length > 0) return;
    this.pile.callers.forEach((caller) => this.cue(caller, 'silence', atMs));
  }
}
