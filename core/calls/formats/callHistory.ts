import { callOfField } from '../shape';
import { eachMatch } from '../steps';
import type { Format, Reader } from './format';

const ORDER = /^"?!!Order!!/im;
const SEPARATOR = /[,;\t]/;

const fieldsOf = (line: string): string[] =>
  line.split(SEPARATOR.test(line) ? SEPARATOR : /\s+/);

/** Each `!!Order!!` line names the fields of the lines that follow it. */
const read: Reader = (text, offer) => {
  let column = 0;
  return eachMatch(text, /\S.*/, ([line]) => {
    if (/^"?#/.test(line)) return;
    const fields = fieldsOf(line);
    if (ORDER.test(line)) {
      const named = fields.findIndex((name) => /^\W?\s*call\W*$/i.test(name));
      column = Math.max(0, named - 1);
    } else if (fields.some(Boolean)) {
      offer(callOfField(fields[column] ?? ''));
    }
  });
};

/** The call history files of N1MM, which Morse Runner uses too. */
export const callHistory: Format = (start) => (ORDER.test(start) ? read : null);
