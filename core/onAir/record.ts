import { percentOf, sum } from '@/core/numbers';
import type { Tally } from '@/core/run';

// A run on air is never re-run. Its record is what was sent and judged, and
// whoever reads it judges nothing again.

/** Both texts are in digits where they are numbers, however they were cut. */
export interface LoggedPart {
  /** `call`, or one of the parts of the run's event. */
  part: string;
  sent: string;
  typed: string;
  right: boolean;
}

export const CONTACT_RESULTS = ['good', 'busted', 'givenUp'] as const;

/** A station that you logged or gave up. */
export interface Contact {
  atMs: number;
  /** The station's call. Release 1.2 also logged calls that nobody had answered. */
  call: string | null;
  result: (typeof CONTACT_RESULTS)[number];
  /** The call comes first. A station that was given up has none. */
  parts: LoggedPart[];
  /** Its call was logged right, and no wrong call had been sent to it. */
  firstTry: boolean;
  /** How often you had asked for a repeat, a partial or QRS since the last contact. */
  repeatsAsked: number;
}

/** A message of yours, as it really went out. Its speed is the run's base speed. */
export interface OwnMessage {
  text: string;
  startMs: number;
  /** The index of the contact that it is a part of, if there is one. */
  contact: number | null;
}

/** What a run on air keeps besides its callers. Each list is in order of time. */
export interface OnAirRecord {
  own: OwnMessage[];
  contacts: Contact[];
}

declare module '@/core/run' {
  interface Outcome {
    onAir?: OnAirRecord;
  }
}

export const contactsOf = ({ onAir }: Tally): Contact[] =>
  onAir?.contacts ?? [];

/** Each contact, under its station's call. */
export const contactsByCall = (tally: Tally): Map<string | null, Contact> =>
  new Map(contactsOf(tally).map((contact) => [contact.call, contact]));

/** A contact's parts after the call, as one text. */
export const exchangeIn = (
  { parts }: Pick<Contact, 'parts'>,
  side: 'sent' | 'typed',
): string =>
  parts
    .slice(1)
    .map((part) => part[side])
    .join(' ');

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

function shareOf(tally: Tally, counts: (it: Contact) => boolean): ContactShare {
  const contacts = contactsOf(tally);
  const count = contacts.filter(counts).length;
  const outOf = contacts.length;
  return { count, outOf, percent: percentOf(count, outOf) };
}

export const accuracyOf = (tally: Tally): ContactShare =>
  shareOf(tally, ({ result }) => result === 'good');

export const firstTryOf = (tally: Tally): ContactShare =>
  shareOf(tally, ({ firstTry }) => firstTry);

export const repeatsAskedIn = (tally: Tally): number =>
  sum(contactsOf(tally).map(({ repeatsAsked }) => repeatsAsked));
