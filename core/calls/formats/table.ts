import { upTo } from '@/core/numbers';

import { callOfField, isCall, isClearCall, wordsOf } from '../shape';
import type { Format } from './format';
import { tableRows } from './tableRows';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROWS = 100;
const MAX_COLUMNS = 200;

/** What a heading calls the column, with all but its letters taken out. */
const CALL_HEADING =
  /^(?:(?:his|their|dx|current|primary|member)?call(?:sign)?s?|rufzeichen|indicati(?:f|vo)|nominativo|roepnaam|znak)$/i;

type Row = string[];

interface Column {
  delimiter: string;
  index: number;
  /** The row below its heading, or 0 if no heading names it. */
  firstRow: number;
  /** How many different calls it holds. An own-call column holds only one. */
  calls: number;
}

/** Without the space it may be a number, or a spreadsheet's `#N/A`. */
const isRemark = (row: Row): boolean => !!row[0]?.startsWith('# ');

const isEntry = (row: Row): boolean =>
  !isRemark(row) && row.some((cell) => cell.trim() !== '');

const holdsCall = (cell: string): boolean => isCall(callOfField(cell));

const headingRow = (rows: Row[], index: number): number =>
  rows.findIndex(
    (row) =>
      row.length > 1 &&
      CALL_HEADING.test((row[index] ?? '').replace(/[^a-z]/gi, '')) &&
      !row.some(holdsCall),
  );

/** Names or numbers beside the calls are what tell a table from a list. */
function hasOtherColumn(rows: Row[], width: number): boolean {
  const isOther = (cell = ''): boolean =>
    cell.trim() !== '' && !wordsOf(cell).some(isClearCall);
  return upTo(width).some(
    (index) =>
      rows.filter((row) => isOther(row[index])).length >
      Math.max(1, rows.length / 2),
  );
}

function callColumns(start: string, delimiter: string): Column[] {
  const [piece = []] = tableRows(start, delimiter);
  const rows = piece.slice(0, SAMPLE_ROWS);
  const widest = Math.max(0, ...rows.map((row) => row.length));
  const width = Math.min(MAX_COLUMNS, widest);
  const tabular = hasOtherColumn(
    rows.filter((row) => isEntry(row) && row.slice(0, width).some(holdsCall)),
    width,
  );
  return upTo(width).flatMap((index) => {
    const firstRow = headingRow(rows, index) + 1;
    const entries = rows
      .slice(firstRow)
      .filter(isEntry)
      .map((row) => callOfField(row[index] ?? ''));
    const calls = new Set(entries.filter(firstRow ? isCall : isClearCall)).size;
    const found =
      firstRow > 0 ? calls > 0 || entries.length === 0 : calls > 0 && tabular;
    return found ? { delimiter, index, firstRow, calls } : [];
  });
}

const likeliestFirst = (a: Column, b: Column): number =>
  Math.sign(b.firstRow) - Math.sign(a.firstRow) ||
  b.calls - a.calls ||
  a.index - b.index;

/**
 * A roster or a spreadsheet's export. Only one column is read: the one whose
 * heading says so, or else the one with the most different calls.
 */
export const table: Format = (start) => {
  const [column] = DELIMITERS.filter((delimiter) => start.includes(delimiter))
    .flatMap((delimiter) => callColumns(start, delimiter))
    .sort(likeliestFirst);
  if (!column) return null;
  return function* (text, offer) {
    let rowsRead = 0;
    for (const rows of tableRows(text, column.delimiter)) {
      for (const row of rows) {
        if (rowsRead++ >= column.firstRow && isEntry(row)) {
          offer(callOfField(row[column.index] ?? ''));
        }
      }
      yield;
    }
  };
};
