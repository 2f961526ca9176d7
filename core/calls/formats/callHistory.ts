import { callOfField } from '../shape';
import { eachMatch } from '../steps';
import type { Format, Reader } from './format';

const ORDER = /^"?!!Order!!/im;
/** Only the start of an endless line is looked at. */
const LINE = /(\S.{0,999}).*/;
const SEPARATORS = [',', ';', '\t'];

/** With no separator in a line, spaces part its fields, as in qrq's lists. */
const fieldsOf = (line: string, separator?: string): string[] =>
  line.split(separator && line.includes(separator) ? separator : /[\s,;]+/);

/** Each `!!Order!!` line names the fields of the lines that follow it. */
const read: Reader = (text, offer) => {
  let column = 0;
  let separator: string | undefined;
  return eachMatch(text, LINE, ([, line = '']) => {
    const mark = line[0] === '"' ? line[1] : line[0];
    if (mark === '#') return;
    if (mark === '!') separator = SEPARATORS.find((it) => line.includes(it));
    const fields = fieldsOf(line, separator);
    if (mark === '!') {
      const named = fields.findIndex((name) => /^\W?\s*call\W*$/i.test(name));
      column = Math.max(0, named - 1);
    } else if (fields.some(Boolean)) {
      offer(callOfField(fields[column] ?? ''));
    }
  });
};

/** The call history files of N1MM, which Morse Runner uses too. */
export const callHistory: Format = (start) => (ORDER.test(start) ? read : null);
