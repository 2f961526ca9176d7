import { plainText } from './fileText';
import { adif } from './formats/adif';
import { cabrillo } from './formats/cabrillo';
import { callHistory } from './formats/callHistory';
import type { Reader } from './formats/format';
import { plainList } from './formats/plainList';
import { table } from './formats/table';
import { CallSet } from './ownList';
import { isCall } from './shape';
import type { Steps } from './steps';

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
}

function recognise(start: string): { kind: ListKind; read: Reader } {
  for (const [kind, format] of Object.entries(FORMATS)) {
    const read = format(start);
    if (read) return { kind: kind as ListKind, read };
  }
  return { kind: 'plainList', read: plainList(start) };
}

/** Finds the calls in a file's bytes or in pasted text, or throws ListRefused. */
export function* readCalls(input: string | Uint8Array): Steps<FoundCalls> {
  const text = yield* plainText(input);
  const { kind, read } = recognise(text.slice(0, START_LENGTH));
  const set = new CallSet();
  const counts = { added: 0, repeated: 0, unsendable: 0 };
  const leftOutExamples: string[] = [];
  yield* read(text, (entry) => {
    const outcome = isCall(entry) ? set.add(entry) : 'unsendable';
    counts[outcome]++;
    if (
      outcome === 'unsendable' &&
      entry &&
      leftOutExamples.length < EXAMPLES
    ) {
      leftOutExamples.push(entry.slice(0, EXAMPLE_LENGTH));
    }
  });
  const { repeated, unsendable: leftOut } = counts;
  return { kind, calls: set.calls(), repeated, leftOut, leftOutExamples };
}
