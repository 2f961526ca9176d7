import { type CallFilters, type CallList } from '@/core/calls/callList';
import { factsOfCountries } from '@/core/calls/countries';
import type { Directory } from '@/core/calls/directory';
import { factsOfLines } from '@/core/calls/facts';
import { profileOf } from '@/core/calls/madeUp';
import { callsIn } from '@/core/calls/ownList';
import { upTo } from '@/core/numbers';
import { EVENTS } from '@/core/onAir/events';
import type { CallGroup } from '@/core/pileup/pool';
import type { PracticeOptions } from '@/core/settings';

import countries from './countries.json';

export const countryFacts = factsOfCountries(countries.table);

/** Only such a call can have a district, and this is quicker than the table. */
const MAY_HAVE_DISTRICT = /^[4AKNWCVX]|\//;

/** A group's calls in the US and Canada, and its others. */
type Split = Record<'home' | 'dx', string[]>;
const splits = new WeakMap<CallGroup, Split>();

/** A group's calls are looked up only once. */
function splitOf(group: CallGroup): Split {
  if (!splits.has(group)) {
    const split: Split = { home: [], dx: [] };
    for (const call of callsIn([group])) {
      const isHome =
        MAY_HAVE_DISTRICT.test(call) && countryFacts(call).district;
      split[isHome ? 'home' : 'dx'].push(call);
    }
    splits.set(group, split);
  }
  return splits.get(group)!;
}

/** Keeps a group's calls in the US and Canada, and evenly spaced others up to a share. */
function withDxUpTo(share: number, group: CallGroup): CallGroup {
  const { home, dx } = splitOf(group);
  const room = Math.round((home.length * share) / (1 - share));
  const count = Math.min(room, dx.length);
  const kept = upTo(count).map((i) => dx[Math.floor((i * dx.length) / count)]);
  return { ...group, calls: home.join('') + kept.join('') };
}

/** A call history knows better than the country table, and the rest is made up. */
export function directoryOf(historyLines = ''): Directory {
  const historyFacts = factsOfLines(historyLines);
  return (call, given) =>
    profileOf(call, { ...countryFacts(call), ...historyFacts(call), ...given });
}

/** A list as an event draws from it: those who take part, and what is known of them. */
export function exchangeList(
  list: CallList,
  exchange: PracticeOptions['exchange'],
  historyLines?: string,
): CallList {
  const { dxShare } = EVENTS[exchange];
  const directory = directoryOf(historyLines);
  function takingPart(filters: CallFilters): CallFilters {
    if (dxShare === undefined) return filters;
    // Patient callers are for beginners, who have enough to do with the states.
    const share = filters.manners === 0 ? 0 : dxShare;
    return { ...filters, narrow: (group) => withDxUpTo(share, group) };
  }
  return {
    id: list.id,
    count: (filters) => list.count(takingPart(filters)),
    pool: (seed, filters) =>
      Object.assign(list.pool(seed, takingPart(filters)), { directory }),
  };
}
