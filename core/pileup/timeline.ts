import { BEGUN_WITHIN_MS, FIRST_KEY_DOWN_MS } from '@/constants/rules';

import { busyTime } from './busy';
import { newCaller, type Caller } from './caller';
import type { CopyRules } from './copyRules';
import type { Scenario } from './game';
import { clearOfHolds, runTimeOf, tapeTimeOf, type Hold } from './holds';
import type { Ladder } from './ladder';
import { newcomerPitch, openingSeats, type Seat } from './seats';
import { sendAt, sendsOf, type Send } from './send';

interface Place extends Seat {
  caller: Caller | null;
  send: Send | null;
  /** When the next thing happens here. On a tape, holds are not counted. */
  dueMs: number;
}

/**
 * When the callers join, send, listen and leave, as their rules decide. It is cheap
 * to fork, and a fork run forward is the forecast that audio is scheduled from.
 */
export class Timeline {
  /** Those who have joined, and the sends begun, since it was made or forked. */
  readonly joined = new Map<string, Caller>();
  readonly begun: Send[] = [];

  private constructor(
    private readonly scenario: Scenario,
    private readonly rules: CopyRules,
    private readonly places: Place[],
    public ladder: Ladder | undefined,
    private turn = 0,
    private readonly holds: Hold[] = [],
  ) {}

  static open(scenario: Scenario, rules: CopyRules): Timeline {
    const places = openingSeats(scenario).map(({ delayMs, ...seat }) => ({
      ...seat,
      caller: null,
      send: null,
      dueMs: FIRST_KEY_DOWN_MS + delayMs,
    }));
    const timeline = new Timeline(scenario, rules, places, rules.ladder);
    places.forEach((place) => timeline.seat(place));
    return timeline;
  }

  /** The waiting, sending and finishing callers. */
  get active(): Caller[] {
    return this.places.flatMap(({ caller }) => caller ?? []);
  }

  /** Nobody is calling, and nobody is left to join. */
  get exhausted(): boolean {
    return (
      this.places.every(({ caller }) => !caller) &&
      !this.scenario.pool(this.turn)
    );
  }

  /** When a planned moment really comes. Only on a tape can the two differ. */
  heardAt(plannedMs: number): number {
    return this.rules.recorded ? runTimeOf(plannedMs, this.holds) : plannedMs;
  }

  advanceTo(nowMs: number): void {
    const untilMs = this.rules.recorded ? tapeTimeOf(nowMs, this.holds) : nowMs;
    for (;;) {
      const next = this.places.reduce((a, b) => (b.dueMs < a.dueMs ? b : a));
      this.ladder = this.ladder?.at(Math.min(next.dueMs, untilMs));
      if (next.dueMs > untilMs) return;
      this.step(next);
    }
  }

  /** The sends in progress, and those that begin by then if nobody is copied. */
  forecast(untilMs: number): Send[] {
    const { scenario, rules, ladder, turn, holds } = this;
    const places = this.places.map((place) => ({
      ...place,
      caller: place.caller && { ...place.caller },
    }));
    const fork = new Timeline(scenario, rules, places, ladder, turn, holds);
    fork.advanceTo(untilMs);
    return [...this.places.flatMap(({ send }) => send ?? []), ...fork.begun];
  }

  /** Lets no send begin during a hold. Each must lie after those before it. */
  hold(hold: Hold): void {
    this.holds.push(hold);
  }

  /** A copied caller plays out the send that it is in, and no other. */
  dismiss(caller: Caller, nowMs: number): void {
    if (this.rules.recorded) return;
    this.ladder = this.ladder?.afterCopy(busyTime(sendsOf(caller), nowMs));
    const place = this.places.find((each) => each.caller === caller)!;
    // A send that is this near is already with the audio device, so it begins.
    if (caller.state === 'waiting' && place.dueMs <= nowMs + BEGUN_WITHIN_MS) {
      const onLastPause = caller.sendsLeft === 1 && caller.sends.length > 0;
      if (!onLastPause) this.step(place);
    }
    if (caller.state === 'sending') caller.state = 'finishing';
    else this.vacate(place, caller, nowMs);
  }

  /**
   * Does what is due in one place: a send ends, a new caller joins, or a pause
   * ends with another send or with giving up. A hold puts off the last two.
   */
  private step(place: Place): void {
    const { caller, dueMs } = place;
    const clearMs = this.rules.recorded
      ? dueMs
      : clearOfHolds(dueMs, this.holds);
    if (caller?.state === 'finishing') {
      this.vacate(place, caller, dueMs);
    } else if (caller?.state === 'sending') {
      caller.state = 'waiting';
      place.send = null;
      place.dueMs += this.rules.pauseMs(caller);
    } else if (clearMs > dueMs) {
      place.dueMs = clearMs;
    } else if (!caller) {
      const { scenario, places, turn } = this;
      place.pitchHz = newcomerPitch(scenario, places, place, turn);
      this.seat(place);
    } else {
      if (caller.sends.length > 0 && caller.sendsLeft) caller.sendsLeft--;
      if (caller.sendsLeft !== 0 && this.rules.sendsAt(caller, dueMs)) {
        return this.begin(place, caller);
      }
      this.ladder = this.ladder?.afterMiss(sendsOf(caller), dueMs);
      this.vacate(place, caller, dueMs);
    }
  }

  private seat(place: Place): void {
    const { settings, seed, pool } = this.scenario;
    const drawn = pool(this.turn);
    if (!drawn) {
      place.dueMs = Infinity;
      return;
    }
    const entrant = this.ladder ? { ...drawn, wpm: this.ladder.wpm } : drawn;
    place.caller = newCaller(seed, this.turn++, settings, entrant, place);
    place.pitchHz = place.caller.pitchHz;
    this.joined.set(entrant.call, place.caller);
  }

  private begin(place: Place, caller: Caller): void {
    const startMs = this.heardAt(place.dueMs);
    caller.state = 'sending';
    caller.sends = [...caller.sends, startMs];
    place.send = sendAt(caller, startMs);
    place.dueMs = Math.ceil(sendAt(caller, place.dueMs).endMs);
    this.begun.push(place.send);
  }

  private vacate(place: Place, caller: Caller, atMs: number): void {
    caller.state = 'done';
    place.caller = null;
    place.send = null;
    place.dueMs = atMs + this.rules.vacancyMs(caller);
  }
}
