import {
  BEGUN_WITHIN_MS,
  FIRST_KEY_DOWN_MS,
  FIRST_SENDS_WITHIN_MS,
} from '@/constants/rules';
import { Dice } from '@/core/random';
import type { RunSettings } from '@/core/settings';

import { busyTime } from './busy';
import { newCaller, pauseMs, vacancyMs, type Caller } from './caller';
import { clearOfHolds, runTimeOf, tapeTimeOf, type Hold } from './holds';
import { Ladder, type Rung } from './ladder';
import { MODES, type Mode } from './modes';
import { placePans } from './pan';
import { freePitch, openingPitches, pitchBand } from './pitch';
import type { Pool } from './pool';
import { sendAt, sendsOf, type Send } from './send';

/** A tape's last send ends this early, so that the fade out leaves it whole. */
const CLEAR_OF_THE_END_MS = 20;

export interface Scenario {
  settings: RunSettings;
  seed: number;
  pool: Pool;
}

interface Place {
  index: number;
  pan: number;
  /** Stays reserved while the place is empty, so a replacement always fits. */
  pitchHz: number;
  caller: Caller | null;
  send: Send | null;
  /** When the next thing happens here. On a tape, holds are not counted. */
  dueMs: number;
}

/**
 * What the callers do by themselves: join, send, listen and leave. It is cheap
 * to fork, and a fork run forward is the forecast that audio is scheduled from.
 */
export class Timeline {
  /** Those who have joined, and the sends begun, since it was made or forked. */
  readonly joined = new Map<string, Caller>();
  readonly begun: Send[] = [];
  private readonly mode: Mode;

  private constructor(
    private readonly scenario: Scenario,
    private readonly places: Place[],
    private ladder: Ladder | undefined,
    private turn = 0,
    private readonly holds: Hold[] = [],
  ) {
    this.mode = MODES[scenario.settings.mode];
  }

  static open(scenario: Scenario): Timeline {
    const { settings, seed } = scenario;
    const dice = new Dice(seed, 'opening');
    const band = pitchBand(settings.pitchSpreadHz);
    const pitches = openingPitches(band, settings.callers, dice);
    const pans = placePans(settings).map((pan, index) => ({ pan, index }));
    const stagger = { min: 0, max: FIRST_SENDS_WITHIN_MS };
    const places = dice.shuffled(pans).map((spot, turn) => ({
      ...spot,
      pitchHz: pitches[turn]!,
      caller: null,
      send: null,
      dueMs: FIRST_KEY_DOWN_MS + (turn === 0 ? 0 : dice.integer(stagger)),
    }));
    const ladder = MODES[settings.mode].climbs
      ? Ladder.startingAt(settings.baseWpm)
      : undefined;
    const timeline = new Timeline(scenario, places, ladder);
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

  get rungs(): readonly Rung[] {
    return this.ladder?.rungs ?? [];
  }

  /** When a planned moment really comes. Only on a tape can the two differ. */
  heardAt(plannedMs: number): number {
    return this.mode.recorded ? runTimeOf(plannedMs, this.holds) : plannedMs;
  }

  advanceTo(nowMs: number): void {
    const untilMs = this.mode.recorded ? tapeTimeOf(nowMs, this.holds) : nowMs;
    for (;;) {
      const next = this.places.reduce((a, b) => (b.dueMs < a.dueMs ? b : a));
      this.ladder = this.ladder?.at(Math.min(next.dueMs, untilMs));
      if (next.dueMs > untilMs) return;
      this.step(next);
    }
  }

  /** The sends in progress, and those that begin by then if nobody is copied. */
  forecast(untilMs: number): Send[] {
    const { scenario, ladder, turn, holds } = this;
    const places = this.places.map((place) => ({
      ...place,
      caller: place.caller && { ...place.caller },
    }));
    const fork = new Timeline(scenario, places, ladder, turn, holds);
    fork.advanceTo(untilMs);
    return [...this.places.flatMap(({ send }) => send ?? []), ...fork.begun];
  }

  /** Lets no send begin during a hold. Each must lie after those before it. */
  hold(hold: Hold): void {
    this.holds.push(hold);
  }

  /** A copied caller plays out the send that it is in, and no other. */
  dismiss(caller: Caller, nowMs: number): void {
    if (this.mode.recorded) return;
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
    const clearMs = this.mode.recorded
      ? dueMs
      : clearOfHolds(dueMs, this.holds);
    if (caller?.state === 'finishing') {
      this.vacate(place, caller, dueMs);
    } else if (caller?.state === 'sending') {
      caller.state = 'waiting';
      place.send = null;
      place.dueMs += pauseMs(caller);
    } else if (clearMs > dueMs) {
      place.dueMs = clearMs;
    } else if (!caller) {
      this.retune(place);
      this.seat(place);
    } else {
      if (caller.sends.length > 0 && caller.sendsLeft) caller.sendsLeft--;
      if (this.sendsAgain(caller, dueMs)) return this.begin(place, caller);
      this.ladder = this.ladder?.afterMiss(sendsOf(caller), dueMs);
      this.vacate(place, caller, dueMs);
    }
  }

  /** On a tape, a send that the end would cut off is never begun. */
  private sendsAgain(caller: Caller, atMs: number): boolean {
    if (caller.sendsLeft === 0) return false;
    if (!this.mode.recorded) return true;
    const lengthMs = this.scenario.settings.runLengthSec * 1000;
    return sendAt(caller, atMs).endMs <= lengthMs - CLEAR_OF_THE_END_MS;
  }

  private retune(place: Place): void {
    const { settings, seed } = this.scenario;
    const others = this.places.filter((other) => other !== place);
    place.pitchHz =
      freePitch(
        pitchBand(settings.pitchSpreadHz),
        others.map(({ pitchHz }) => pitchHz),
        new Dice(seed, 'pitch', this.turn),
      ) ?? place.pitchHz;
  }

  private seat(place: Place): void {
    const { settings, seed, pool } = this.scenario;
    const drawn = pool(this.turn);
    if (!drawn) {
      place.dueMs = Infinity;
      return;
    }
    const entrant = this.ladder ? { ...drawn, wpm: this.ladder.wpm } : drawn;
    const spot = { place: place.index, pitchHz: place.pitchHz, pan: place.pan };
    place.caller = newCaller(seed, this.turn++, settings, entrant, spot);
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
    place.dueMs = atMs + vacancyMs(caller);
  }
}
