import { isCall } from '@/core/calls/shape';

import type { ExchangeRules, Part, Reading } from './exchange';

const REPORT = /^(?:[3-5E][1-9NAE][9N]|59)$/;
const USUAL_REPORT = /^[5E][9N][9N]$/;
/** It is typed with no space after it, as in `59914`. */
const JOINED_REPORT = /\b(?:5NN|599)/;

/** Gives the exchange that these words make, or else the parts that they lack. */
type Assemble = (words: string[]) => string | Part[];

/** Operators also type the report, their TU, and twice what they heard twice. */
function essentials(typed: string[], wanted: number): string[] {
  const words = typed.filter((it) => it !== 'TU' || typed.length <= wanted);
  const [first = '', ...rest] = words;
  const report = words.length > wanted ? REPORT : USUAL_REPORT;
  const bare = report.test(first) ? rest : words;
  return bare.length === 2 * wanted ? Array.from(new Set(bare)) : bare;
}

/**
 * Reads an entry whose exchange has `wanted` words. `A4T` is shaped like a call,
 * so a word is taken for the call only if the entry is no exchange with it.
 */
export function readExchange(
  entry: string,
  wanted: number,
  assemble: Assemble,
): Reading {
  const words: string[] = entry.match(/[^ ,]+/g) ?? [];
  const whole = assemble(essentials(words, wanted));
  if (typeof whole === 'string') {
    return { is: 'exchange', call: null, exchange: whole };
  }
  const call = words.find(isCall);
  if (!call) return { is: 'unfinished', missing: whole };
  const others = words.filter((word) => word !== call);
  if (others.length === 0) return { is: 'call', call };
  const rest = assemble(essentials(others, wanted));
  return typeof rest === 'string'
    ? { is: 'exchange', call, exchange: rest }
    : { is: 'unfinished', missing: rest };
}

/** How an exchange of one word is read and judged. */
export const oneWord = (
  part: Part,
  valueOf: (word: string) => string | null,
): Pick<ExchangeRules, 'parts' | 'read' | 'judge'> => ({
  parts: [part],
  read: (entry) =>
    readExchange(
      entry.replace(JOINED_REPORT, '$& '),
      1,
      ([word, extra]) => (word && !extra && valueOf(word)) || [part],
    ),
  judge(exchange, typed) {
    const sent = valueOf(exchange) ?? exchange;
    return [{ part, sent, typed, right: typed === sent }];
  },
});
