import { callOfField, callsOfCell } from '../shape';
import type { Format } from './format';
import { isEntry, layoutOf } from './tableLayout';
import { tableRows } from './tableRows';

function entriesOf(cell = ''): string[] {
  if (cell.trim() === '') return [];
  const calls = callsOfCell(cell);
  return calls.length > 0 ? calls : [callOfField(cell)];
}

/** A roster or a spreadsheet's export. */
export const table: Format = (start, chosen) => {
  const layout = layoutOf(start);
  if (!layout) return null;
  const taken = chosen ?? layout.suggested;
  return {
    columns: layout.columns.map(({ index, heading, example }) => ({
      index,
      heading,
      example,
      taken: taken.includes(index),
    })),
    *read(text, offer) {
      let rowsRead = 0;
      for (const rows of tableRows(text, layout.delimiter)) {
        for (const row of rows) {
          if (rowsRead++ < layout.firstRow || !isEntry(row)) continue;
          const entries = taken.flatMap((index) => entriesOf(row[index]));
          // A row with no call at all counts as one entry that was left out.
          if (entries.length === 0) offer('');
          for (const entry of entries) offer(entry);
        }
        yield;
      }
    },
  };
};
