import type { Directory } from '@/core/calls/directory';
import { newCaller, type Caller } from '@/core/pileup/caller';
import type { Scenario } from '@/core/pileup/game';
import { newcomerPitch, openingSeats, type Seat } from '@/core/pileup/seats';
import type { SentTexts } from '@/core/pileup/send';
import { Dice } from '@/core/random';

import type { ExchangeRules } from './exchanges/exchange';

/** All that is fixed when a run goes on air. */
export interface OnAirScenario extends Scenario {
  rules: ExchangeRules;
  directory: Directory;
}

/** On air, `sendsLeft` is how many more calls it will make without an answer. */
export interface OnAirCaller extends Caller, SentTexts {
  /** What there is to copy, and how it keys that with its report. */
  exchange: string;
  keyedExchange: string;
}

interface Place extends Seat {
  caller: OnAirCaller | null;
}

/** Who is on the frequency. A caller who leaves is replaced at once. */
export class Pile {
  /** Those who have joined since it was made or forked. */
  readonly joined: OnAirCaller[] = [];

  private constructor(
    private readonly scenario: OnAirScenario,
    private readonly places: Place[],
    private turn: number,
  ) {}

  static open(scenario: OnAirScenario): Pile {
    const places = openingSeats(scenario).map((it) => ({
      ...it,
      caller: null,
    }));
    const pile = new Pile(scenario, places, 0);
    places.forEach((place) => pile.seat(place));
    return pile;
  }

  fork(): Pile {
    const places = this.places.map((place) => ({
      ...place,
      caller: place.caller && { ...place.caller },
    }));
    return new Pile(this.scenario, places, this.turn);
  }

  /** The one who has waited longest comes first. */
  get callers(): OnAirCaller[] {
    return this.places
      .flatMap(({ caller }) => caller ?? [])
      .sort((a, b) => a.id - b.id);
  }

  callerAt(place: number): OnAirCaller {
    return this.places.find((each) => each.place === place)!.caller!;
  }

  /** Gives the caller who takes its place, unless the calls have run out. */
  replace(caller: OnAirCaller): OnAirCaller | null {
    const { scenario, places, turn } = this;
    const place = places.find((each) => each.caller === caller)!;
    place.pitchHz = newcomerPitch(scenario, places, place, turn);
    place.caller = null;
    this.seat(place);
    return place.caller;
  }

  private seat(place: Place): void {
    const { settings, seed, pool, rules, directory } = this.scenario;
    const entrant = pool(this.turn);
    if (!entrant) return;
    const caller = newCaller(seed, this.turn++, settings, entrant, place);
    const dice = new Dice(seed, 'exchange', caller.id);
    const exchange =
      entrant.exchange ?? rules.draw(directory(caller.call), dice);
    place.pitchHz = caller.pitchHz;
    place.caller = {
      ...caller,
      exchange,
      keyedExchange: rules.callerSends(exchange, caller.gainDb, dice),
      texts: [],
      slowings: [],
    };
    this.joined.push(place.caller);
  }
}
