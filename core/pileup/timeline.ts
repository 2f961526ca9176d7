import {
  BEGUN_WITHIN_MS,
  FIRST_KEY_DOWN_MS,
  FIRST_SENDS_WITHIN_MS,
} from '@/constants/rules';
import { Dice } from '@/core/random';
import type { Settings } from '@/core/settings';

import { newCaller, pauseMs, vacancyMs, type Caller } from './caller';
import { placePans } from './pan';
import { freePitch, openingPitches, pitchBand } from './pitch';
import type { Pool } from './pool';
import { sendAt, type Send } from './send';

export interface Scenario {
  settings: Settings;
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
  /** When the next thing happens here. */
  dueMs: number;
}

/**
 * What the callers do by themselves: join, send, listen and leave. It is cheap
 * to fork, and a fork run forward is the forecast that audio is scheduled from.
 */
export class Timeline {
  /** Those who have joined, and the sends begun, since it was made or forked. */
  readonly joined: Caller[] = [];
  private readonly begun: Send[] = [];

  private constructor(
    private readonly scenario: Scenario,
    private readonly places: Place[],
    private turn = 0,
    private hold = { fromMs: 0, toMs: 0 },
  ) {}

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
    const timeline = new Timeline(scenario, places);
    places.forEach((place) => timeline.seat(place));
    return timeline;
  }

  /** The waiting, sending and finishing callers. */
  get active(): Caller[] {
    return this.places.flatMap(({ caller }) => caller ?? []);
  }

  get exhausted(): boolean {
    return this.active.length === 0 && !this.scenario.pool(this.turn);
  }

  advanceTo(nowMs: number): void {
    for (;;) {
      const next = this.places.reduce((a, b) => (b.dueMs < a.dueMs ? b : a));
      if (next.dueMs > nowMs) return;
      this.step(next);
    }
  }

  /** The sends in progress, and those that begin by then if nobody is copied. */
  forecast(untilMs: number): Send[] {
    const places = this.places.map((place) => ({
      ...place,
      caller: place.caller && { ...place.caller },
    }));
    const fork = new Timeline(this.scenario, places, this.turn, this.hold);
    fork.advanceTo(untilMs);
    return [...this.places.flatMap(({ send }) => send ?? []), ...fork.begun];
  }

  /** Moves the sends that would begin after `fromMs`, up to `toMs`, past it. */
  postpone(fromMs: number, toMs: number): void {
    this.hold = { fromMs, toMs };
  }

  /** A copied caller plays out the send that it is in, and no other. */
  dismiss(caller: Caller, nowMs: number): void {
    const place = this.places.find((each) => each.caller === caller)!;
    if (caller.state === 'waiting' && place.dueMs <= nowMs + BEGUN_WITHIN_MS) {
      const onLastPause = caller.sendsLeft === 1 && caller.sends.length > 0;
      if (!onLastPause) this.step(place);
    }
    if (caller.state === 'sending') caller.state = 'finishing';
    else this.vacate(place, caller, nowMs);
  }

  private step(place: Place): void {
    const { caller, dueMs } = place;
    const { fromMs, toMs } = this.hold;
    if (caller?.state === 'finishing') {
      this.vacate(place, caller, dueMs);
    } else if (caller?.state === 'sending') {
      caller.state = 'waiting';
      place.send = null;
      place.dueMs += pauseMs(caller);
    } else if (dueMs > fromMs && dueMs <= toMs) {
      place.dueMs += toMs - fromMs;
    } else if (!caller) {
      this.retune(place);
      this.seat(place);
    } else {
      if (caller.sends.length > 0 && caller.sendsLeft) caller.sendsLeft--;
      if (caller.sendsLeft === 0) this.vacate(place, caller, dueMs);
      else this.begin(place, caller);
    }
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
    const entrant = pool(this.turn);
    if (!entrant) {
      place.dueMs = Infinity;
      return;
    }
    const spot = { place: place.index, pitchHz: place.pitchHz, pan: place.pan };
    place.caller = newCaller(seed, this.turn++, settings, entrant, spot);
    place.pitchHz = place.caller.pitchHz;
    this.joined.push(place.caller);
  }

  private begin(place: Place, caller: Caller): void {
    caller.state = 'sending';
    caller.sends = [...caller.sends, place.dueMs];
    place.send = sendAt(caller, place.dueMs);
    place.dueMs = Math.ceil(place.send.endMs);
    this.begun.push(place.send);
  }

  private vacate(place: Place, caller: Caller, atMs: number): void {
    caller.state = 'done';
    place.caller = null;
    place.send = null;
    place.dueMs = Math.ceil(atMs) + vacancyMs(caller);
  }
}
