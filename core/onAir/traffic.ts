import { FIRST_KEY_DOWN_MS } from '@/constants/rules';
import { wordGapMs } from '@/core/morse/timing';
import { OWN_PLACE, ownStation, sendOf, type Send } from '@/core/pileup/send';

import { callerMessage, signsOff, type Saying } from './events/phrases';
import { addresseesOf, whoFits, whoTakes } from './fits';
import { isQuestion, type LogOrder, type Order } from './intent';
import { Logbook } from './logbook';
import { decide, NO_ANSWER, slowDown, type Cue } from './manners';
import { yourMessage } from './messages';
import { KEYING_DELAY_MS } from './outbox';
import { Pile, type OnAirCaller, type OnAirScenario } from './pile';
import { Schedule, type Due, type DueMove } from './schedule';

/** A station that is being worked and hears nothing repeats this often. */
const REPEATS_IN_SILENCE = 3;
/** One who calls over an exchange makes up its mind this long before the end. */
const BARGES_WITHIN_MS = 800;
/** With nothing to type, a contact logs itself as this. */
const CALL_ONLY: LogOrder = { to: 'log', call: null, exchange: '' };

/** A whole call that went out. Forks share its lists, so those are only ever replaced. */
interface Attempt {
  typedCall: string;
  /** The calls of those who took it for theirs. It is seldom more than one. */
  takers: readonly string[];
  /** The calls of those who have begun to answer. The first opens the contact. */
  answered: readonly string[];
  /** When their latest answer ends. */
  answerEndMs: number;
  silences: number;
}

/**
 * What passes between you and the callers. An entry queues a message, callers
 * act on it when it has ended, and a contact opens when one of them answers.
 * A fork run forward is the forecast for the audio.
 */
export class Traffic {
  /** Your last whole call, if nobody took it and nobody has answered you since. */
  unanswered: string | null = null;
  private lastToAnswer: OnAirCaller | undefined;

  private constructor(
    private readonly scenario: OnAirScenario,
    readonly pile: Pile,
    readonly schedule: Schedule,
    readonly logbook: Logbook,
    private attempt: Attempt | null = null,
    /** An exchange that was typed ahead, and waits for the station's last word. */
    public waiting: LogOrder | null = null,
    /** The station that was logged last, which may still sign off. */
    private parted?: OnAirCaller,
  ) {}

  static open(scenario: OnAirScenario): Traffic {
    const traffic = new Traffic(
      scenario,
      Pile.open(scenario),
      Schedule.open(ownStation(scenario.settings.baseWpm)),
      new Logbook(scenario.rules),
    );
    traffic.say({ to: 'callCq' }, FIRST_KEY_DOWN_MS);
    return traffic;
  }

  fork(): Traffic {
    const { scenario, pile, schedule, logbook, attempt, waiting, parted } =
      this;
    return new Traffic(
      scenario,
      pile.fork(),
      schedule.fork(),
      logbook.fork(),
      attempt && { ...attempt },
      waiting,
      parted && { ...parted },
    );
  }

  /** The whole call that you are sending, awaiting an answer to, or working. */
  get called(): string | null {
    return this.schedule.outbox.orders.reduce((call, order) => {
      if (order.to === 'work') return order.call;
      return order.to === 'callCq' || order.to === 'giveUp' ? null : call;
    }, this.attempt?.typedCall ?? null);
  }

  /** Whether a station has answered the last whole call that went out. */
  get isAnswered(): boolean {
    return !!this.attempt?.answered.length;
  }

  /** Whether a contact is open, and you are sending nothing that would move it. */
  get isWorking(): boolean {
    const { isCalling } = this.schedule.outbox;
    return this.isAnswered && this.called !== null && !isCalling;
  }

  messageFor(order: Order): string {
    const { called, logbook, pile, scenario } = this;
    return yourMessage(order, called, logbook.logged, pile.callers, scenario);
  }

  advanceTo(nowMs: number): void {
    for (;;) {
      const due = this.schedule.next();
      const logsAtMs =
        this.waiting && this.isWorking ? this.attempt!.answerEndMs : Infinity;
      if (due && due.atMs <= nowMs && due.atMs < logsAtMs) this.step(due);
      else if (logsAtMs <= nowMs)
        this.log(this.waiting!, logsAtMs, this.gapAfter(logsAtMs));
      else return;
    }
  }

  /** Acts on an entry. The traffic has already been advanced to its time. */
  enter(order: Order | { to: 'stop' }, atMs: number): void {
    this.schedule.prepareForEntry(atMs).forEach((due) => this.step(due));
    const soonestMs = atMs + KEYING_DELAY_MS;
    // An exchange that was typed ahead outlasts the mending of its call.
    const exchange =
      order.to === 'work' && (order.exchange ?? this.waiting?.exchange);
    this.waiting = exchange ? { to: 'log', call: null, exchange } : null;
    if (order.to === 'stop') {
      this.schedule.outbox.stop(soonestMs);
    } else if (order.to !== 'log') {
      this.say(order, soonestMs);
      if (order.to === 'giveUp') this.giveUp(atMs);
      if (order.to === 'work') this.unanswered = null;
    } else if (this.isWorking && this.attempt!.answerEndMs <= atMs) {
      this.log(order, atMs, soonestMs);
    } else {
      this.waiting = order;
    }
    // A message that was stopped in a gap has already ended.
    this.advanceTo(atMs);
  }

  /** The stations that took your call. They stay until you turn from them. */
  private get takers(): OnAirCaller[] {
    const calls = this.attempt?.takers ?? [];
    return this.pile.callers.filter(({ call }) => calls.includes(call));
  }

  private get answerers(): OnAirCaller[] {
    return this.takers.filter(({ call }) =>
      this.attempt?.answered.includes(call),
    );
  }

  /** A close that began any sooner would run into the station's last word. */
  private gapAfter(endMs: number): number {
    return Math.ceil(endMs + wordGapMs(this.scenario.settings.baseWpm));
  }

  private say(order: Order, soonestMs: number): void {
    const { takers, pile, scenario } = this;
    const line = this.logbook.lines.length;
    const addressees = addresseesOf(order, takers, pile.callers, scenario);
    const calls = addressees.map(({ call }) => call);
    const topic = order.to === 'callCq' ? null : { line, calls };
    const text = this.messageFor(order);
    this.schedule.outbox.send({ text, soonestMs, order, topic });
  }

  private log(order: LogOrder, atMs: number, closeFromMs: number): void {
    const call = order.call ?? this.attempt!.typedCall;
    const { answerers } = this;
    const caller = whoFits(call, answerers)[0] ?? answerers[0]!;
    this.say(order, closeFromMs);
    this.logbook.log(caller, { call, exchange: order.exchange }, atMs);
    this.parted = caller;
    this.partWith(caller);
  }

  /** After a call that has no answer, anyone who could be sent away is a bystander. */
  private giveUp(atMs: number): void {
    const { answerers, attempt, unanswered, lastToAnswer } = this;
    const { callers } = this.pile;
    const { isCalling, wasStopped } = this.schedule.outbox;
    const hasNoAnswer =
      (isCalling || wasStopped || attempt || unanswered) && callers.length > 1;
    const heard = hasNoAnswer
      ? []
      : callers.filter(({ sends }) => sends[0]! <= atMs);
    const among = answerers.length > 0 ? answerers : heard;
    const caller = among.find((each) => each === lastToAnswer) ?? among[0];
    if (!caller) return;
    this.logbook.giveUp(caller, atMs);
    this.partWith(caller);
  }

  private partWith(caller: OnAirCaller): void {
    this.attempt = this.waiting = null;
    this.schedule.clearPlans();
    this.pile.finishWith(caller);
  }

  private step(due: Due): void {
    this.schedule.take(due);
    if (due.is === 'move') return this.move(due);
    if (due.is === 'silence') return this.fallSilent(due.atMs);
    const order = this.schedule.outbox.endFirst();
    if (order) this.hear(order, due.atMs);
  }

  /** Callers forget their next moves, and act on a message that has just ended. */
  private hear(order: Order, atMs: number): void {
    this.schedule.clearPlans();
    if (order.to === 'work') return this.hearCall(order.call, atMs);
    if (!isQuestion(order)) this.attempt = null;
    else if (this.attempt?.takers.length === 0) this.goUnanswered();

    const { callers } = this.pile;
    const addressees = addresseesOf(order, this.takers, callers, this.scenario);
    if (order.to === 'askSlower') {
      (this.attempt ? addressees : callers).forEach((it) => slowDown(it, atMs));
    }
    if (this.attempt) {
      this.attempt.takers = addressees.map(({ call }) => call);
      this.attempt.silences = 0;
      addressees.forEach((caller) => this.askToAnswer(caller, atMs));
    } else if (order.to === 'askPartial') {
      for (const caller of callers) {
        if (addressees.includes(caller)) this.ask(caller, 'myPartial', atMs);
        else this.cue(caller, 'otherPartial', atMs);
      }
    } else if (order.to === 'log' || order.to === 'giveUp') {
      callers.forEach((caller) => this.cue(caller, 'next', atMs));
      if (order.to === 'log' && signsOff(this.parted!, this.scenario))
        this.cue(this.parted!, 'myClose', atMs);
    } else {
      callers.forEach((caller) => this.ask(caller, 'everyone', atMs));
    }
  }

  private hearCall(typedCall: string, atMs: number): void {
    const { callers, joined } = this.pile;
    const takers = whoTakes(typedCall, callers);
    // The right call of a station that has left is no mistake.
    if (!joined.some(({ call }) => call === typedCall))
      this.logbook.recordTry(typedCall, takers);
    this.attempt = {
      typedCall,
      takers: takers.map(({ call }) => call),
      answered: [],
      answerEndMs: 0,
      silences: 0,
    };
    takers.forEach((caller) => this.askToAnswer(caller, atMs));
    if (takers.length === 0)
      this.schedule.plan(OWN_PLACE, NO_ANSWER, this.schedule.quietFrom(atMs));
  }

  private goUnanswered(): void {
    this.unanswered = this.attempt!.typedCall;
    this.attempt = null;
    // An exchange that was typed after a later call still waits for that one.
    if (this.called === null) this.waiting = null;
  }

  private askToAnswer(caller: OnAirCaller, atMs: number): void {
    const { typedCall, answered } = this.attempt!;
    const exact = caller.call === typedCall;
    if (answered.includes(caller.call))
      this.ask(caller, exact ? 'question' : 'questionToWrongCall', atMs);
    else this.ask(caller, exact ? 'myCall' : 'nearlyMyCall', atMs);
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

  private move({ place, move: { does, answers }, atMs }: DueMove): void {
    if (does === 'ignore') return this.goUnanswered();
    const caller = this.pile.callerAt(place)!;
    if (does === 'signOff') {
      this.begin(this.parted!, does, atMs);
      // Whoever has taken its place calls after it.
      if (caller) this.cue(caller, 'next', atMs);
      return;
    }
    if (does === 'leave') {
      const newcomer = this.pile.replace(caller);
      if (newcomer) this.cue(newcomer, 'arrival', atMs);
      return;
    }
    const send = this.begin(caller, does, atMs);
    if (answers) {
      this.lastToAnswer = caller;
      this.unanswered = null;
    }
    if (caller.sendsLeft && !this.takers.includes(caller)) caller.sendsLeft--;
    if (does !== 'call' && does !== 'callTwice') this.answer(send, does);
  }

  private begin(caller: OnAirCaller, does: Saying, atMs: number): Send {
    const text = callerMessage(caller, does, this.scenario);
    const send = sendOf(caller, atMs, text);
    this.schedule.begin(send);
    caller.sends = [...caller.sends, atMs];
    caller.texts = [...caller.texts, text];
    return send;
  }

  private answer({ station, startMs, endMs }: Send, does: Saying): void {
    const attempt = this.attempt!;
    attempt.answered = [...attempt.answered, station.call];
    attempt.answerEndMs = Math.max(attempt.answerEndMs, Math.ceil(endMs));
    if (does !== 'confirm') return;
    if (this.scenario.rules.parts.length === 0)
      this.log(CALL_ONLY, startMs, this.gapAfter(endMs));
    const sending = this.schedule
      .sounding(startMs)
      .map((it) => it.station.place);
    const fromMs = Math.max(startMs, Math.ceil(endMs) - BARGES_WITHIN_MS);
    for (const caller of this.pile.callers) {
      if (!sending.includes(caller.place))
        this.cue(caller, 'otherExchange', fromMs);
    }
  }

  /** The others keep quiet until a station being worked has repeated in vain. */
  private fallSilent(atMs: number): void {
    const { attempt } = this;
    if (attempt && attempt.silences++ < REPEATS_IN_SILENCE) {
      for (const caller of this.takers) {
        const exact = caller.call === attempt.typedCall;
        this.cue(caller, exact ? 'unconfirmed' : 'uncorrected', atMs);
      }
    } else {
      this.pile.callers.forEach((caller) => this.cue(caller, 'silence', atMs));
    }
  }
}
