import type { Facts } from '@/core/calls/directory';

import { factsLine } from './facts';
import { plainText } from './fileText';
import { adif } from './formats/adif';
import { cabrillo } from './formats/cabrillo';
import { callHistory } from './formats/callHistory';
import type { CallColumn, Reader } from './formats/format';
import { plainList } from './formats/plainList';
import { table } from './formats/table';
import { CallSet, tidied } from './ownList';
import { CALL_LIKE, isCall, isClearCall } from './shape';
import { eachMatch, inSteps, type Steps } from './steps';

/** A format is known by this much of a text, and never by a file's name. */
const START_LENGTH = 65_536;
const EXAMPLES = 3;
const EXAMPLE_LENGTH = 24;

/** They are tried in this order. Whatever is none of them is a plain list. */
const FORMATS = { adif, cabrillo, callHistory, table };
export type ListKind = keyof typeof FORMATS | 'plainList';

/** What a file or a paste holds. */
export interface FoundCalls {
  kind: ListKind;
  /** Tidy, sendable and all different, in the order in which they came. */
  calls: string[];
  /** How many entries named a call that had come before. */
  repeated: number;
  /** How many entries were not callsigns, and the first few of them. */
  leftOut: number;
  leftOutExamples: string[];
  /** How many other calls stand anywhere in the text, and the first few. */
  others: number;
  otherExamples: string[];
  /** Only a table has any. */
  columns: CallColumn[];
  /** What a call history says of its calls, as a list stores it. */
  facts: string;
}

function recognise(
  start: string,
  chosen?: readonly number[],
): Reader & { kind: ListKind } {
  for (const [kind, format] of Object.entries(FORMATS)) {
    const reader = format(start, chosen);
    if (reader) return { kind: kind as ListKind, ...reader };
  }
  return { kind: 'plainList', ...plainList(start) };
}

/** This knows no format, so that it also shows what a misreading has missed. */
function* callsNotTaken(text: string, taken: CallSet): Steps<string[]> {
  const others = new Set<string>();
  yield* eachMatch(text, CALL_LIKE, (match) => {
    if (taken.has(match[0]) || others.has(match[0])) return;
    const call = tidied(match[0]);
    if (!taken.has(call) && isClearCall(call)) others.add(call);
  });
  return Array.from(others);
}

function* factsText(known: ReadonlyMap<string, Facts>): Steps<string> {
  const lines: string[] = [];
  yield* inSteps(Array.from(known.keys()), (call) =>
    lines.push(factsLine(call, known.get(call)!)),
  );
  return lines.join('\n');
}

/**
 * Finds the calls in a file's bytes or in pasted text, or throws ListRefused.
 * `chosen` has the indexes of a table's columns, if the operator chose them.
 */
export function* readCalls(
  input: string | Uint8Array,
  chosen?: readonly number[],
): Steps<FoundCalls> {
  const text = yield* plainText(input);
  const start = text.slice(0, START_LENGTH);
  const {
    kind,
    read,
    accepts = isCall,
    columns = [],
  } = recognise(start, chosen);
  const set = new CallSet();
  const known = new Map<string, Facts>();
  const counts = { added: 0, repeated: 0, unsendable: 0 };
  const leftOutExamples: string[] = [];
  yield* read(text, (entry, facts) => {
    const outcome = accepts(entry) ? set.add(entry) : 'unsendable';
    counts[outcome]++;
    if (outcome === 'unsendable') {
      if (entry && leftOutExamples.length < EXAMPLES) {
        leftOutExamples.push(entry.slice(0, EXAMPLE_LENGTH));
      }
    } else if (facts && Object.keys(facts).length > 0) {
      const call = tidied(entry);
      known.set(call, Object.assign(known.get(call) ?? {}, facts));
    }
  });
  const calls = set.calls();
  const others = yield* callsNotTaken(text, set);
  return {
    kind,
    calls,
    repeated: counts.repeated,
    leftOut: counts.unsendable,
    leftOutExamples,
    others: others.length,
    otherExamples: others.slice(0, EXAMPLES),
    columns,
    facts: yield* factsText(known),
  };
}
