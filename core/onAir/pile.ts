import { homeCallOf } from '@/core/calls/shape';
import { upTo } from '@/core/numbers';
import { newCaller, type Caller } from '@/core/pileup/caller';
import type { Scenario } from '@/core/pileup/game';
import { newcomerPitch, openingSeats, type Seat } from '@/core/pileup/seats';
import type { SentTexts } from '@/core/pileup/send';
import { Dice } from '@/core/random';

import { exchangeOf, type EventScenario } from './events/phrases';
import { PATIENT } from './manners';

/** All that is fixed when a run goes on air. */
export type OnAirScenario = Scenario & EventScenario;

/** On air, `sendsLeft` is how many more calls it will make without an answer. */
export interface OnAirCaller extends Caller, SentTexts {
  /** What there is to copy. */
  exchange: string;
}

interface TakenSeat extends Seat {
  caller: OnAirCaller | null;
}

/**
 * How many call after a number of contacts. Every size from half of the callers
 * to all comes once in each round, so luck does not decide a best.
 */
function sizeAfter(contacts: number, { settings, seed }: Scenario): number {
  const { callers, manners } = settings;
  if (manners === PATIENT) return callers;
  const sizes = upTo(Math.floor(callers / 2) + 1).map((less) => callers - less);
  const round = Math.floor((contacts - 1) / sizes.length);
  return new Dice(seed, 'pile', round).shuffled(sizes)[
    (contacts - 1) % sizes.length
  ]!;
}

/** Who is on the frequency. It opens full, and changes its size after each contact. */
export class Pile {
  /** Those who have joined since it was made or forked. */
  readonly joined: OnAirCaller[] = [];

  private constructor(
    private readonly scenario: OnAirScenario,
    private readonly seats: TakenSeat[],
    private turn = 0,
    private contacts = 0,
  ) {}

  static open(scenario: OnAirScenario): Pile {
    const seats = openingSeats(scenario).map((it) => ({ ...it, caller: null }));
    const pile = new Pile(scenario, seats);
    seats.forEach((seat) => pile.fill(seat));
    return pile;
  }

  fork(): Pile {
    const seats = this.seats.map((seat) => ({
      ...seat,
      caller: seat.caller && { ...seat.caller },
    }));
    return new Pile(this.scenario, seats, this.turn, this.contacts);
  }

  /** The one who has waited longest comes first. */
  get callers(): OnAirCaller[] {
    return this.seats
      .flatMap(({ caller }) => caller ?? [])
      .sort((a, b) => a.id - b.id);
  }

  callerAt(place: number): OnAirCaller | null {
    return this.seats.find((each) => each.place === place)!.caller;
  }

  /** Gives the caller who takes its place, unless the calls have run out. */
  replace(caller: OnAirCaller): OnAirCaller | null {
    const seat = this.vacate(caller);
    this.refill(seat);
    return seat.caller;
  }

  /** Those who have waited longest leave with it, or newcomers join. */
  finishWith(caller: OnAirCaller): void {
    const { scenario, seats } = this;
    this.vacate(caller);
    // The last calls of a list all stay to be worked.
    if (!scenario.pool(this.turn)) return;
    const size = sizeAfter(++this.contacts, scenario);
    this.callers.slice(0, -size).forEach((each) => this.vacate(each));
    seats
      .filter((seat) => !seat.caller)
      .slice(0, size - this.callers.length)
      .forEach((seat) => this.refill(seat));
  }

  private vacate(caller: OnAirCaller): TakenSeat {
    const seat = this.seats.find((each) => each.caller === caller)!;
    seat.caller = null;
    return seat;
  }

  private refill(seat: TakenSeat): void {
    seat.pitchHz = newcomerPitch(this.scenario, this.seats, seat, this.turn);
    this.fill(seat);
  }

  private fill(seat: TakenSeat): void {
    const { settings, seed, pool } = this.scenario;
    const entrant = pool(this.turn);
    if (!entrant) return;
    const id = this.turn++;
    // A member who imports the club's list is on it too.
    if (homeCallOf(entrant.call) === homeCallOf(settings.ownCall))
      return this.fill(seat);
    const caller = newCaller(seed, id, settings, entrant, seat);
    const exchange = entrant.exchange ?? exchangeOf(caller, this.scenario);
    seat.pitchHz = caller.pitchHz;
    seat.caller = Object.assign(caller, { exchange, texts: [], slowings: [] });
    this.joined.push(seat.caller);
  }
}
