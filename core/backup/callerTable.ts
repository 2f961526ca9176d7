import { IMPAIRMENTS, SETTINGS } from '@/constants/settings';
import { listIdOf } from '@/core/calls/ownList';
import type { Cell } from '@/core/csv';
import { kindOf } from '@/core/kinds';
import {
  contactsByCall,
  contactsOf,
  exchangeIn,
  type Contact,
} from '@/core/onAir/record';
import type { Fate } from '@/core/review/figures';
import type { CallerResult, Run } from '@/core/run';
import type { RunSettings } from '@/core/settings';
import { heardHz } from '@/core/signal/toneCentre';

/** The names of the own call lists, by their ids. */
type ListNames = ReadonlyMap<string, string>;

type RunColumns = Record<string, (run: Run, listNames: ListNames) => Cell>;

const seconds = (ms: number | null | undefined): number | null =>
  typeof ms === 'number' ? ms / 1000 : null;

const cellOf = (value: Cell | boolean): Cell =>
  typeof value === 'boolean' ? (value ? 'yes' : 'no') : value;

/** A setting's column has its name, as `base_wpm` is that of `baseWpm`. */
const settingColumns = (names: readonly (keyof RunSettings)[]): RunColumns =>
  Object.fromEntries(
    names.map((name) => [
      name.replace(/[A-Z]/g, '_$&').toLowerCase(),
      ({ setup }: Run) =>
        cellOf(setup[name] ?? (name === 'repeats' ? 'unlimited' : null)),
    ]),
  );

const LEADING_SETTINGS: readonly (keyof RunSettings)[] = [
  'mode',
  'tape',
  'callSource',
  'callers',
  'baseWpm',
  'farnsworthWpm',
  'runLengthSec',
  'repeats',
  ...IMPAIRMENTS,
];

const LEADING_COLUMNS: RunColumns = {
  // Spreadsheets read this form as a date and time, and the ISO one as text.
  run_started_utc: (run) => run.startedAt.slice(0, 19).replace('T', ' '),
  run_id: (run) => run.id,
  run_complete: (run) => cellOf(run.complete),
  run_total: (run) => run.total,
  ...settingColumns(LEADING_SETTINGS),
};

/** A contact has no caller if nobody had answered the call that was logged. */
interface Line {
  caller?: CallerResult;
  contact?: Contact;
  fate: Fate;
}

const exchangeCell =
  (side: 'sent' | 'typed') =>
  ({ contact }: Line): Cell =>
    (contact && exchangeIn(contact, side).trim()) || null;

const CALLER_COLUMNS: Record<
  string,
  (line: Line, run: Run) => Cell | undefined
> = {
  call: ({ caller }) => caller?.call,
  result: ({ fate }) => fate.replace(/[A-Z]/, ' $&').toLowerCase(),
  wpm: ({ caller }) => caller?.wpm,
  pitch_hz: ({ caller }, { setup }) => caller && heardHz(caller.pitchHz, setup),
  strength_db: ({ caller }) => caller?.gainDb,
  sends: ({ caller }) => caller?.sends.length,
  first_send_sec: ({ caller }) => seconds(caller?.sends[0]),
  copied_at_sec: ({ caller }) => seconds(caller?.copiedAtMs),
  wrong_attempts: ({ caller }) => caller?.wrongAttempts,
  typed_instead: ({ caller, contact }) =>
    caller?.wrongTexts.join(' ') ?? contact?.parts[0]?.typed,
  points: ({ caller }) => caller?.points ?? 0,
  exchange_sent: exchangeCell('sent'),
  exchange_typed: exchangeCell('typed'),
};

function linesOf(run: Run): Line[] {
  const contacts = contactsByCall(run);
  const fateOf = kindOf(run.setup).fatesIn(run);
  return [
    ...run.results.map((caller) => ({
      caller,
      contact: contacts.get(caller.call),
      fate: fateOf(caller),
    })),
    ...contactsOf(run)
      .filter(({ call }) => call === null)
      .map((contact): Line => ({ contact, fate: 'busted' })),
  ];
}

/** Every other setting comes last, so that a new one moves no released column. */
const TRAILING_COLUMNS: RunColumns = {
  call_list_name: ({ setup }, listNames) =>
    listNames.get(listIdOf(setup.callSource) ?? '') ?? null,
  rules_version: (run) => run.algoVersion,
  ...settingColumns(
    (Object.keys(SETTINGS) as (keyof RunSettings)[]).filter(
      (name) => !LEADING_SETTINGS.includes(name),
    ),
  ),
};

export const CALLER_HEADER = [
  LEADING_COLUMNS,
  CALLER_COLUMNS,
  TRAILING_COLUMNS,
].flatMap(Object.keys);

/** One row for each caller of a run, under `CALLER_HEADER`. */
export function callerRows(run: Run, listNames: ListNames): Cell[][] {
  const cellsIn = (columns: RunColumns): Cell[] =>
    Object.values(columns).map((cell) => cell(run, listNames));
  const leading = cellsIn(LEADING_COLUMNS);
  const trailing = cellsIn(TRAILING_COLUMNS);
  const cells = Object.values(CALLER_COLUMNS);
  return linesOf(run).map((line) =>
    leading.concat(
      cells.map((cell) => cell(line, run) ?? null),
      trailing,
    ),
  );
}
