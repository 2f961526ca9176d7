import { BUNDLED_LIST_ID } from '@/constants/rules';
import {
  filterGroups,
  listOfGroups,
  passesFilters,
  type CallList,
} from '@/core/calls/callList';
import { kindOf } from '@/core/kinds';
import { sum } from '@/core/numbers';
import { contactsByCall, exchangeIn } from '@/core/onAir/record';
import {
  weightedPool,
  type CallGroup,
  type Entrant,
  type Pool,
} from '@/core/pileup/pool';
import { Dice } from '@/core/random';
import type { Confusion } from '@/core/review/confusions';
import type { CallerResult, Run } from '@/core/run';

/*
 * A drill's list is made from its id alone, so that the record of a drill can
 * be played again after the weak spots have changed. The ids look like this:
 *
 *   misses:W2XYZ@18:K1ABC@25,DL1XY@31  mistyped calls, then others, at these speeds
 *   misses:W2XYZ@18@3A NTX:            a station on air, with its exchange
 *   weak:3d8020ad:SH,B6:K1ABC,DL1XY    the bundled list, confusions and calls
 */

/** A drill stresses at most this many confusions. */
const MOST_PAIRS = 3;
/** Missed calls are shuffled within sets of this many, so the first stay early. */
const SHUFFLED_TOGETHER = 6;
/** Characters that are commoner than this together cannot all be doubled. */
const MOST_SHARE = 0.15;
/** Each bundled call of a drill is the most useful of this many. */
const CANDIDATES = 60;

/** The id of a drill of some of a run's callers, who are its mistakes unless given. */
export function missesId(
  run: Run,
  callers: readonly CallerResult[] = kindOf(run.setup).mistakes(run),
): string {
  const contacts = contactsByCall(run);
  function itemOf({ call, wpm }: CallerResult): string {
    const contact = contacts.get(call);
    const exchange = contact && exchangeIn(contact, 'sent');
    return exchange ? `${call}@${wpm}@${exchange}` : `${call}@${wpm}`;
  }
  const mistyped = callers.filter(({ wrongAttempts }) => wrongAttempts > 0);
  const others = callers.filter(({ wrongAttempts }) => wrongAttempts === 0);
  return ['misses', mistyped.map(itemOf), others.map(itemOf)].join(':');
}

/** Both lists have the most pressing first. */
export const weakSpotsId = (
  confusions: readonly Omit<Confusion, 'count'>[],
  calls: readonly string[],
): string =>
  [
    'weak',
    BUNDLED_LIST_ID,
    confusions.slice(0, MOST_PAIRS).map(({ sent, typed }) => sent + typed),
    calls,
  ].join(':');

const itemsIn = (field = ''): string[] => field.split(',').filter(Boolean);

function entrantIn(item: string): Entrant {
  const [call, wpm, exchange] = item.split('@');
  return { call: call!, wpm: Number(wpm), exchange };
}

/** One run's misses, which have passed its filters. Each of the id's sets is shuffled by itself. */
export function missesList(id: string): CallList {
  const sets = id
    .split(':')
    .slice(1)
    .map((field) => itemsIn(field).map(entrantIn));
  return {
    id,
    count: () => sets.flat().length,
    pool(seed) {
      const dice = new Dice(seed, 'drill');
      const order = sets.flatMap((set) => dice.shuffled(set));
      return (turn) => order[turn];
    },
  };
}

function timesIn(text: string, character: string): number {
  let times = 0;
  for (let at = text.indexOf(character); at >= 0; times++) {
    at = text.indexOf(character, at + 1);
  }
  return times;
}

/** A character to stress, its share in an ordinary run, and its count so far. */
interface Stress {
  character: string;
  share: number;
  sent: number;
}

/** The characters of the first pair, and of as many more as there is room for. */
function stressesFor(pairs: string[], groups: readonly CallGroup[]): Stress[] {
  const all = sum(groups.map(({ calls, weight }) => weight * calls.length));
  const shareOf = (character: string): number =>
    sum(groups.map((it) => it.weight * timesIn(it.calls, character))) / all;
  let stresses: Stress[] = [];
  for (const pair of pairs) {
    const added = [...pair]
      .filter((it) => stresses.every(({ character }) => character !== it))
      .map((character) => ({ character, share: shareOf(character), sent: 0 }))
      .filter(({ share }) => share > 0);
    const more = [...stresses, ...added];
    const fits = sum(more.map(({ share }) => share)) <= MOST_SHARE;
    if (fits || stresses.length === 0) stresses = more;
  }
  return stresses;
}

/** A call is worth most if it is dense in the characters that lag the most. */
function worthOf(call: string, stresses: readonly Stress[]): number {
  let worth = 0;
  for (const { character, share, sent } of stresses) {
    worth += timesIn(call, character) * (share / (sent + 1)) ** 2;
  }
  return worth / call.length;
}

/** Missed calls take every other turn, and chosen bundled calls the rest. */
function weakSpotsPool(
  missed: string[],
  pairs: string[],
  groups: readonly CallGroup[],
  seed: number,
): Pool {
  const dice = new Dice(seed, 'drill');
  const stresses = stressesFor(pairs, groups);
  const taken = new Set(missed);
  const waiting: string[] = [];
  while (missed.length > 0) {
    waiting.push(...dice.shuffled(missed.splice(0, SHUFFLED_TOGETHER)));
  }

  function bundledCall(): string | undefined {
    const candidates = weightedPool(groups, dice.seed());
    const enough = stresses.length > 0 ? CANDIDATES : 1;
    let best: { call: string; worth: number } | undefined;
    for (let n = 0; n < enough || !best; n++) {
      const call = candidates(n)?.call;
      if (!call) break;
      const worth = taken.has(call) ? -1 : worthOf(call, stresses);
      if (worth > (best?.worth ?? -1)) best = { call, worth };
    }
    return best?.call;
  }

  const drawn: Entrant[] = [];
  let usedUp = false;
  return (turn) => {
    while (drawn.length <= turn && !usedUp) {
      const due = drawn.length % 2 === 0 ? waiting.shift() : undefined;
      const call = due ?? bundledCall() ?? waiting.shift();
      usedUp = !call;
      if (!call) break;
      taken.add(call);
      stresses.forEach((it) => (it.sent += timesIn(call, it.character)));
      drawn.push({ call });
    }
    return drawn[turn];
  };
}

/** Missed calls, mixed with bundled calls that hold the confused characters. */
export function weakSpotsListOf(
  id: string,
  bundledGroups: readonly CallGroup[],
): CallList {
  const [, , pairs, calls] = id.split(':');
  return {
    ...listOfGroups(id, bundledGroups),
    pool: (seed, filters) =>
      weakSpotsPool(
        itemsIn(calls).filter((call) => passesFilters(call, filters)),
        itemsIn(pairs),
        filterGroups(bundledGroups, filters),
        seed,
      ),
  };
}

/** The drill that an id names, if it names one that these bundled lists can make. */
export function drillListNamed(
  id: string,
  bundled: ReadonlyMap<string, readonly CallGroup[]>,
): CallList | undefined {
  const [sort, listId = ''] = id.split(':');
  if (sort === 'misses') return missesList(id);
  const groups = bundled.get(listId);
  return sort === 'weak' && groups ? weakSpotsListOf(id, groups) : undefined;
}
