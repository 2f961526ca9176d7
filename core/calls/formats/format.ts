import type { Facts } from '@/core/calls/directory';

import type { Steps } from '../steps';

/** A column of a table that holds calls. */
export interface CallColumn {
  index: number;
  /** It is empty if the column has none. */
  heading: string;
  example: string;
  taken: boolean;
}

export interface Reader {
  /** Hands over each entry of a text that stands where a call should. */
  read(
    text: string,
    offer: (entry: string, facts?: Facts) => void,
  ): Steps<void>;
  /** Which entries are calls, where that is not the usual rule. */
  accepts?(entry: string): boolean;
  columns?: CallColumn[];
}

/**
 * Gives a reader if the start of a text shows that it is in this format. The
 * operator may have chosen a table's columns, by their indexes.
 */
export type Format = (
  start: string,
  chosen?: readonly number[],
) => Reader | null;
