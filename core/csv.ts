export type Cell = string | number | null;

/** A spreadsheet takes text that starts like this for a formula. */
const FORMULA = /^[=+\-@\t\r]/;

/** Without this mark, Excel reads UTF-8 in the system's old encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Rows as a CSV file, in which text stays text and numbers stay numbers. */
export async function csvText(rows: Cell[][]): Promise<string> {
  const { default: papa } = await import('papaparse');
  const text = papa.unparse(rows, { escapeFormulae: FORMULA });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
