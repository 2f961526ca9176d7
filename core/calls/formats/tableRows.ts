import Papa from 'papaparse';

const PIECE = 16_384;

interface Parsed {
  rows: string[][];
  /** Where in the piece these rows end. */
  end: number;
}

/** A stray quotation mark would swallow rows, so those are read without quoting. */
function parsePiece(piece: string, delimiter: string): Parsed[] {
  const parsed: Parsed[] = [];
  const options = { delimiter, newline: '\n' } as const;
  let from = 0;
  Papa.parse<string[]>(piece, {
    ...options,
    step({ data, errors, meta: { cursor: end } }) {
      const rows =
        errors.length === 0
          ? [data]
          : Papa.parse<string[]>(piece.slice(from, end), {
              ...options,
              fastMode: true,
            }).data;
      parsed.push({ rows, end });
      from = end;
    },
  });
  return parsed;
}

/** The rows of a delimited text, a few hundred at a time. */
export function* tableRows(
  text: string,
  delimiter: string,
): Generator<string[][], void> {
  for (let from = 0; from < text.length;) {
    // No real row is longer than a piece, so one that is can be cut anywhere.
    const lineEnd = text.slice(from + PIECE, from + 2 * PIECE).indexOf('\n');
    const to = from + PIECE + (lineEnd < 0 ? PIECE : lineEnd);
    const parsed = parsePiece(text.slice(from, to), delimiter);
    // The last row may go on in a quoted cell, so the next piece starts with it.
    const cut = to < text.length && parsed.length > 1;
    if (cut) parsed.pop();
    from = cut ? from + parsed[parsed.length - 1]!.end : to + 1;
    yield parsed.flatMap(({ rows }) => rows);
  }
}
