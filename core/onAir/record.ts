import { percentOf } from '@/core/numbers';
import type { Tally } from '@/core/run';

/** A line of your log, beside what was sent. */
export interface Contact {
  atMs: number;
  typedCall: string;
  typedExchange: string;
  /** Both are null if nobody answered the call that you sent. */
  call: string | null;
  exchange: string | null;
  good: boolean;
}

/** A station that you sent away with NIL. */
export interface GivenUp {
  atMs: number;
  call: string;
}

/** What a run on air keeps besides its callers. Each list is in order of time. */
export interface OnAirRecord {
  /** Those of your messages that began. */
  own: { text: string; startMs: number }[];
  contacts: Contact[];
  givenUp: GivenUp[];
}

declare module '@/core/run' {
  interface Outcome {
    onAir?: OnAirRecord;
  }
}

const HOUR_SEC = 3600;

/** Good contacts an hour. */
export const ratePerHour = (good: number, seconds: number): number =>
  seconds > 0 ? Math.round((good * HOUR_SEC) / seconds) : 0;

/** A count out of the stations that were logged or given up. */
interface ContactShare {
  count: number;
  outOf: number;
  /** Null if there were none. */
  percent: number | null;
}

function shareOf(count: number, { onAir }: Tally): ContactShare {
  const outOf = onAir ? onAir.contacts.length + onAir.givenUp.length : 0;
  return { count, outOf, percent: percentOf(count, outOf) };
}

export const accuracyOf = (tally: Tally): ContactShare =>
  shareOf(tally.total, tally);

/** The calls that were logged right, with no wrong call sent to them before. */
export function firstTryOf(tally: Tally): ContactShare {
  const logged = new Set(tally.onAir?.contacts.map(({ call }) => call));
  const clean = tally.results.filter(
    ({ call, wrongAttempts }) => logged.has(call) && wrongAttempts === 0,
  );
  return shareOf(clean.length, tally);
}
