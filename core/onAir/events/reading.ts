import { isCall } from '@/core/calls/shape';
import { sum } from '@/core/numbers';
import type { ListenerSettings } from '@/core/settings';

import type { OnAirEvent, Part } from './event';
import { GREETINGS, SMALL_TALK, USUAL_REPORT } from './smallTalk';

/** What an entry that was typed during a contact turns out to be. */
export type ExchangeEntry =
  /** A whole exchange, and the corrected call if one came with it. */
  | { is: 'exchange'; call: string | null; exchange: string }
  /** A call and no more. */
  | { is: 'call'; call: string }
  /** Nothing is sent or logged, and the field names the parts that are missing. */
  | { is: 'unfinished'; missing: string[] };

type OwnStation = Pick<ListenerSettings, 'ownCall' | 'ownName'>;

/** How much each of these counts against a word's being a part. */
const DOUBT = {
  likelierAsOtherPart: 1,
  outOfOrder: 1.5,
  smallTalk: 2,
  typedAgainLater: 3,
  yourNameInGreeting: 8,
};

/** One way to read an entry: the index of each part's word. */
interface Guess {
  indexes: number[];
  doubt: number;
}

const isTalk = (word: string): boolean =>
  SMALL_TALK.has(word) || USUAL_REPORT.test(word);

/** An opening TU is never a part, and an opening report is never the only one. */
function withoutOpening(
  words: readonly string[],
  parts: readonly Part[],
): string[] {
  const report = words.findIndex((word) => USUAL_REPORT.test(word));
  const opens = parts.length === 1 && words.slice(0, report).every(isTalk);
  return words.map((word, i) =>
    (i === 0 && word === 'TU') || (i === report && opens) ? '' : word,
  );
}

/** For each part and word, the doubt that they belong together. Infinity rules it out. */
function doubtsIn(
  typed: readonly string[],
  parts: readonly Part[],
  ownName: string,
): number[][] {
  const words = withoutOpening(typed, parts);
  // An entry of one word for each part is a copy of them, however odd it looks.
  const isBare = words.length === parts.length && !words.includes('');
  return parts.map((part, partIndex) =>
    words.map((word, i) => {
      if (part.valueOf(word) === null) return Infinity;
      if (isBare && i === partIndex) return 0;
      const isLikely = part.isLikely(word);
      if (isTalk(word) && !isLikely) return Infinity;
      const isGreeted = word === ownName && GREETINGS.has(typed[i - 1] ?? '');
      const suitsOther = !isLikely && parts.some((it) => it.isLikely(word));
      return sum([
        suitsOther ? DOUBT.likelierAsOtherPart : 0,
        isTalk(word) ? DOUBT.smallTalk : 0,
        words.includes(word, i + 1) ? DOUBT.typedAgainLater : 0,
        isGreeted ? DOUBT.yourNameInGreeting : 0,
      ]);
    }),
  );
}

/** The least doubtful way to give each part a word. Of equal ones, the last typed. */
function bestGuess(doubts: readonly number[][]): Guess | undefined {
  let guesses: Guess[] = [{ indexes: [], doubt: 0 }];
  for (const row of doubts) {
    guesses = guesses.flatMap(({ indexes, doubt }) =>
      row.flatMap((more, i) => {
        if (more === Infinity || indexes.includes(i)) return [];
        const order = indexes.some((it) => it > i) ? DOUBT.outOfOrder : 0;
        return { indexes: [...indexes, i], doubt: doubt + more + order };
      }),
    );
  }
  const least = Math.min(...guesses.map(({ doubt }) => doubt));
  return guesses.filter(({ doubt }) => doubt === least).pop();
}

/** The parts to ask for. Where one word would do for either, it is the likelier's. */
function missingIn(
  doubts: readonly number[][],
  parts: readonly Part[],
): Part[] {
  const leastOf = doubts.map((row) => Math.min(...row));
  const most = Math.max(...leastOf);
  return parts.filter((_, i) => leastOf[i] === most);
}

/**
 * Finds the parts among whatever was typed: reports, small talk, repeats and
 * second thoughts. It never sees what was sent, so the screen can show its result.
 * The entry is in capitals, and has no `?`.
 */
export function readExchange(
  entry: string,
  { parts }: OnAirEvent,
  { ownCall, ownName }: OwnStation,
): ExchangeEntry {
  const isTheirCall = (word = ''): boolean => isCall(word) && !isTalk(word);
  const words = parts
    .reduce(
      (apart, part) => part.joined?.(apart) ?? apart,
      entry.split(/[ ,-]+/),
    )
    .filter((word, i, all) => !(word === 'DE' && isTheirCall(all[i + 1])))
    .filter((word) => word && word !== ownCall);

  function readWith(call: string | null): ExchangeEntry {
    const others = words.filter((word) => word !== call);
    const doubts = doubtsIn(others, parts, ownName);
    const values = bestGuess(doubts)?.indexes.map((index, i) =>
      parts[i]!.valueOf(others[index]!),
    );
    if (values) return { is: 'exchange', call, exchange: values.join(' ') };
    if (call && others.length === 0) return { is: 'call', call };
    const missing = missingIn(doubts, parts).map(({ name }) => name);
    return { is: 'unfinished', missing };
  }

  const fitsNoPart = (word: string): boolean =>
    parts.every((part) => part.valueOf(word) === null);
  const call = words.filter(isTheirCall).filter(fitsNoPart).pop();
  if (call) return readWith(call);
  // The number A2NT is shaped like a call, and is one if a report or exchange follows.
  const [first = '', second = ''] = words;
  const asCall = isTheirCall(first) && readWith(first);
  return asCall && (asCall.is === 'exchange' || USUAL_REPORT.test(second))
    ? asCall
    : readWith(null);
}
