import { ID_JOINT, type CallList } from '@/core/calls/callList';
import { directoryOfLines, type KeptFacts } from '@/core/calls/facts';
import { callsIn } from '@/core/calls/ownList';
import type { Directory } from '@/core/calls/directory';
import { EXCHANGE_RULES } from '@/core/onAir/exchanges/exchanges';
import type { CallGroup } from '@/core/pileup/pool';
import type { PracticeOptions } from '@/core/settings';

import { COUNTRY_TABLE_ID, countryDirectory } from './countryTable';

/** Only such a call can have a district, and this is quicker than the table. */
const MAY_HAVE_DISTRICT = /^[4AKNWCVX]|\//;
const narrowed = new WeakMap<CallGroup, CallGroup>();

/** A group's calls in the US and Canada. They are looked up only once. */
function inDistricts(group: CallGroup): CallGroup {
  if (!narrowed.has(group)) {
    const calls = callsIn([group]).filter(
      (call) => MAY_HAVE_DISTRICT.test(call) && countryDirectory(call).district,
    );
    narrowed.set(group, { ...group, calls: calls.join('') });
  }
  return narrowed.get(group)!;
}

/**
 * A list as a run with an exchange draws from it: only those who take part, and
 * with what is known of them. A call history knows better than the country table.
 * The id names all three, so that the run's record does too.
 */
export function exchangeList(
  list: CallList,
  exchange: PracticeOptions['exchange'],
  kept: KeptFacts | null = null,
): CallList {
  const narrow = EXCHANGE_RULES[exchange].districtsOnly
    ? inDistricts
    : undefined;
  const history = directoryOfLines(kept?.lines ?? '');
  const directory: Directory = (call) => ({
    ...countryDirectory(call),
    ...history(call),
  });
  return {
    id: [list.id, COUNTRY_TABLE_ID, kept?.id].filter(Boolean).join(ID_JOINT),
    count: (filters) => list.count({ ...filters, narrow }),
    pool: (seed, filters) =>
      Object.assign(list.pool(seed, { ...filters, narrow }), { directory }),
  };
}
