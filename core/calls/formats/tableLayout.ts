import { tidyCall } from '@/core/callsign';
import { upTo } from '@/core/numbers';

import {
  callOfField,
  callsOfCell,
  homeCallOf,
  isCall,
  isClearCall,
  wordsOf,
} from '../shape';
import type { CallColumn } from './format';
import { tableRows } from './tableRows';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROWS = 100;
const MAX_COLUMNS = 200;
const HEADING_LENGTH = 30;

// These match a heading with all but its letters taken out.
const CALL_HEADING =
  /^(?:(?:his|their|dx|current|primary|member)?call(?:sign)?s?|rufzeichen|indicati(?:f|vo)|nominativo|roepnaam|znak)$/i;
const OWN_CALL_HEADING = /^(?:my|own|station)call(?:sign)?$/i;

type Cells = string[];

interface Column extends Omit<CallColumn, 'taken'> {
  /** Its heading says that it holds calls. */
  named: boolean;
  /** It holds the call of whoever kept the log. */
  own: boolean;
  differentCalls: number;
  mostlyCalls: boolean;
  /** This is also true of `K1ABC Al`, but so it is of many postcodes. */
  mostlyBeginsWithCall: boolean;
}

/** Where a table keeps its calls, judged by its first rows. */
interface TableLayout {
  delimiter: string;
  /** The row below the headings, or 0 if there are none. */
  firstRow: number;
  /** Every column with a call in it. */
  columns: Column[];
  /** The indexes of those that are taken unless the operator says otherwise. */
  suggested: number[];
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

/** Without its space, a remark's `#` may begin a number or a `#N/A`. */
export const isEntry = (row: Cells): boolean =>
  !row[0]?.startsWith('# ') && row.some(isFilled);

const holdsCall = (row: Cells): boolean =>
  row.some((cell) => isCall(callOfField(cell)));

const lettersOf = (cell: string): string => cell.replace(/[^a-z]/gi, '');

/** The row that names a call column, or else the one above the first call. */
function headingRow(rows: Cells[]): number {
  const naming = rows.findIndex(
    (row) =>
      row.length > 1 &&
      row.some((cell) => CALL_HEADING.test(lettersOf(cell))) &&
      !holdsCall(row),
  );
  if (naming >= 0) return naming;
  const above = rows.findIndex(holdsCall) - 1;
  return (rows[above] ?? []).filter(isFilled).length > 1 ? above : -1;
}

function columnOf(index: number, heading: string, cells: string[]): Column {
  const named = CALL_HEADING.test(lettersOf(heading));
  const calls = cells
    .map(callOfField)
    .filter(named ? isCall : isClearCall)
    .map(tidyCall);
  const differentCalls = new Set(calls.map(homeCallOf)).size;
  const plain = cells.filter((cell) => callsOfCell(cell).some(isClearCall));
  // Rows of different lengths leave gaps in the columns past the headings.
  const half = (heading ? cells : cells.filter(isFilled)).length / 2;
  return {
    index,
    heading: heading.replace(/\s+/g, ' ').slice(0, HEADING_LENGTH),
    example: calls[0] ?? '',
    named,
    own:
      OWN_CALL_HEADING.test(lettersOf(heading)) ||
      (differentCalls === 1 && calls.length > 1),
    differentCalls,
    mostlyCalls: plain.length > half,
    mostlyBeginsWithCall: calls.length > half,
  };
}

/** Names or numbers beside the calls are what tell a table from a list. */
function hasOtherColumn(rows: Cells[], width: number): boolean {
  const isOther = (cell = ''): boolean =>
    isFilled(cell) && !wordsOf(cell).some(isClearCall);
  return upTo(width).some(
    (index) =>
      rows.filter((row) => isOther(row[index])).length >
      Math.max(1, rows.length / 2),
  );
}

const likeliestFirst = (a: Column, b: Column): number =>
  Number(b.named) - Number(a.named) ||
  b.differentCalls - a.differentCalls ||
  a.index - b.index;

const likeliest = (columns: Column[]): Column =>
  [...columns].sort(likeliestFirst)[0]!;

function suggestedAmong(columns: Column[]): Column[] {
  const theirs = columns.filter(({ own }) => !own);
  const surestFirst = [
    theirs.filter(({ named }) => named),
    theirs.filter(({ mostlyCalls }) => mostlyCalls),
    theirs.filter(({ mostlyBeginsWithCall }) => mostlyBeginsWithCall),
  ];
  return surestFirst.find(({ length }) => length > 0) ?? [likeliest(columns)];
}

function layoutBy(delimiter: string, start: string): TableLayout | null {
  const [piece = []] = tableRows(start, delimiter);
  const rows = piece
    .slice(0, SAMPLE_ROWS)
    .map((row) => row.slice(0, MAX_COLUMNS));
  const width = Math.max(0, ...rows.map((row) => row.length));
  const firstRow = headingRow(rows) + 1;
  const entries = rows.slice(firstRow).filter(isEntry);
  const columns = upTo(width)
    .map((index) =>
      columnOf(
        index,
        rows[firstRow - 1]?.[index]?.trim() ?? '',
        entries.map((row) => row[index] ?? ''),
      ),
    )
    .filter(({ example, named }) => example || (named && entries.length === 0));
  const tabular =
    columns.some(({ named }) => named) ||
    hasOtherColumn(entries.filter(holdsCall), width);
  if (columns.length === 0 || !tabular) return null;
  const suggested = suggestedAmong(columns).map(({ index }) => index);
  return { delimiter, firstRow, columns, suggested };
}

/** There is none if the start of a text is not that of a table of calls. */
export const layoutOf = (start: string): TableLayout | undefined =>
  DELIMITERS.filter((delimiter) => start.includes(delimiter))
    .flatMap((delimiter) => layoutBy(delimiter, start) ?? [])
    .sort((a, b) =>
      likeliestFirst(likeliest(a.columns), likeliest(b.columns)),
    )[0];
