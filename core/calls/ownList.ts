import * as z from 'zod';

import { CALL_LENGTH } from '@/constants/rules';
import type { CallSource } from '@/constants/settings';
import { tidyCall } from '@/core/callsign';
import { isSendable } from '@/core/morse/timing';
import type { CallGroup } from '@/core/pileup/pool';

import { inSteps, type Steps } from './steps';

export const MAX_LIST_BYTES = 20 * 1024 * 1024;
export const MAX_LIST_CALLS = 200_000;
export const MAX_LIST_NAME_LENGTH = 40;

/** Why calls could not be made into a list. */
export type ListProblem = 'noCalls' | 'binary' | 'tooLarge' | 'tooManyCalls';

export class ListRefused extends Error {
  constructor(readonly reason: ListProblem) {
    super(`The call list was refused: ${reason}`);
  }
}

export const listNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_LIST_NAME_LENGTH);

/** An own list as a backup holds it. Spaces separate its calls. */
export const listCopySchema = z.object({
  name: listNameSchema,
  calls: z.string(),
  /** The lines that `factsLine` wrote, if it was read from a call history. */
  facts: z.string().optional(),
});
export type ListCopy = z.infer<typeof listCopySchema>;

/** Whether a backup's list has calls or facts that none of the kept ones has. */
export const addsTo = (kept: readonly ListCopy[], copy: ListCopy): boolean =>
  !kept.some(
    ({ calls, facts }) => calls === copy.calls && (facts || !copy.facts),
  );

const OWN_SOURCE = 'list:';

export const sourceOfList = (id: string): CallSource => `${OWN_SOURCE}${id}`;

/** The id of the own list that a call source names, if it names one. */
export const listIdOf = (source: CallSource): string | null =>
  source.startsWith(OWN_SOURCE) ? source.slice(OWN_SOURCE.length) : null;

const hasCallLength = ({ length }: string): boolean =>
  length >= CALL_LENGTH.min && length <= CALL_LENGTH.max;

/** Tidying is slow on a phone, and most calls are tidy already. */
export const tidied = (call: string): string =>
  isSendable(call) ? call : tidyCall(call);

/**
 * The one door through which outside calls reach a pileup. A call that cannot
 * be sent would stop the run, and one that is listed twice would hang the draw,
 * so each is tidied, and kept only if it is sendable and new.
 */
export class CallSet {
  private readonly kept = new Set<string>();

  add(given: string): 'added' | 'repeated' | 'unsendable' {
    const call = tidied(given);
    if (!hasCallLength(call) || !isSendable(call)) return 'unsendable';
    if (this.kept.has(call)) return 'repeated';
    if (this.kept.size === MAX_LIST_CALLS) {
      throw new ListRefused('tooManyCalls');
    }
    this.kept.add(call);
    return 'added';
  }

  has(call: string): boolean {
    return this.kept.has(call);
  }

  /** The calls in the order in which they came. A list needs at least one. */
  calls(): string[] {
    if (this.kept.size === 0) throw new ListRefused('noCalls');
    return Array.from(this.kept);
  }
}

/** Takes calls through the door, and packs them as a pileup draws them. */
export function* groupCalls(given: readonly string[]): Steps<CallGroup[]> {
  const set = new CallSet();
  yield* inSteps(given, (call) => set.add(call));
  const byLength: string[][] = [];
  yield* inSteps(set.calls(), (call) =>
    (byLength[call.length] ??= []).push(call),
  );
  return byLength.flatMap((same, callLength) => ({
    weight: 1,
    callLength,
    calls: same.join(''),
  }));
}

/** Every call of these groups. Grouping them again gives the same groups. */
export const callsIn = (groups: readonly CallGroup[]): string[] =>
  groups.flatMap(
    ({ calls, callLength }) =>
      calls.match(new RegExp(`.{${callLength}}`, 'g')) ?? [],
  );
