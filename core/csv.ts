// This does not use papaparse, which reads call lists: the web build puts any
// library that two late-loaded parts share into the first load.

export type Cell = string | number | null;

/** A spreadsheet takes text that starts like this for a formula. */
const FORMULA = /^[=+\-@\t\r]/;
const NEEDS_QUOTES = /^'|[",;\t\r\n]/;

/** Without this mark, Excel reads UTF-8 in the system's old encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

function field(cell: Cell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  const text = FORMULA.test(cell) ? `'${cell}` : cell;
  return NEEDS_QUOTES.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** Rows as CSV, in which text stays text and numbers stay numbers. */
export const csvLines = (rows: Cell[][]): string =>
  rows.map((row) => `${row.map(field).join(',')}\r\n`).join('');

/** A CSV file whose cells may hold any characters. */
export const csvText = (rows: Cell[][]): string =>
  BYTE_ORDER_MARK + csvLines(rows);
