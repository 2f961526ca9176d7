import { sum } from '@/core/numbers';
import type { Directory } from '@/core/calls/directory';
import { Dice } from '@/core/random';

import type { Station } from './send';

/** A caller yet to join. Whatever it leaves open is drawn by the rules. */
export type Entrant = Pick<Station, 'call'> &
  Partial<Pick<Station, 'wpm' | 'pitchHz' | 'gainDb' | 'pan'>> & {
    /** What there is to copy from it on air. */
    exchange?: string;
  };

export interface Pool {
  /** The caller that joins in the given turn, or none once the pool is empty. */
  (turn: number): Entrant | undefined;
  /** What is known of its calls, in a run with an exchange. */
  directory?: Directory;
}

/** Calls of one weight and length, joined so that loading parses nothing. */
export interface CallGroup {
  weight: number;
  callLength: number;
  calls: string;
}

export const sizeOf = (group: CallGroup): number =>
  group.calls.length / group.callLength;

/** As in a raffle, each call holds as many tickets as its group's weight. */
function callOnTicket(groups: readonly CallGroup[], ticket: number): string {
  let rest = ticket;
  for (const group of groups) {
    const index = Math.floor(rest / group.weight);
    if (index < sizeOf(group)) {
      const from = index * group.callLength;
      return group.calls.slice(from, from + group.callLength);
    }
    rest -= sizeOf(group) * group.weight;
  }
  throw new RangeError(`The callsign list has no ticket ${ticket}`);
}

/** Draws by weight and never twice. The groups must not repeat a call. */
export function weightedPool(groups: readonly CallGroup[], seed: number): Pool {
  const dice = new Dice(seed, 'pool');
  const size = sum(groups.map(sizeOf));
  const tickets = sum(groups.map((group) => sizeOf(group) * group.weight));
  const taken = new Set<string>();
  const drawn: Entrant[] = [];
  return (turn) => {
    while (drawn.length <= turn && drawn.length < size) {
      const ticket = dice.integer({ min: 0, max: tickets - 1 });
      const call = callOnTicket(groups, ticket);
      if (!taken.has(call)) drawn.push({ call });
      taken.add(call);
    }
    return drawn[turn];
  };
}
