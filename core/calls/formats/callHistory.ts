import { factsIn, type FactName } from '../facts';
import { callOfField } from '../shape';
import { eachMatch } from '../steps';
import type { Format, Reader } from './format';

const ORDER = /^"?!!Order!!/im;
/** Only the start of an endless line is looked at. */
const LINE = /(\S.{0,999}).*/;
const SEPARATORS = [',', ';', '\t'];

/** The fields that an exchange can use. */
const FACT_FIELDS = new Map<string, FactName>([
  ['name', 'name'],
  ['exch1', 'member'],
  ['number', 'member'],
  ['nr', 'member'],
  ['state', 'state'],
  ['sect', 'section'],
  ['section', 'section'],
  ['class', 'class'],
  ['cqzone', 'zone'],
  ['zone', 'zone'],
]);

/** With no separator in a line, spaces part its fields, as in qrq's lists. */
const fieldsOf = (line: string, separator?: string): string[] =>
  line.split(separator && line.includes(separator) ? separator : /[\s,;]+/);

/** Each `!!Order!!` line names the fields of the lines that follow it. */
const read: Reader['read'] = (text, offer) => {
  let column = 0;
  let factColumns: (FactName | undefined)[] = [];
  let separator: string | undefined;
  return eachMatch(text, LINE, ([, line = '']) => {
    const mark = line[0] === '"' ? line[1] : line[0];
    if (mark === '!' && ORDER.test(line)) {
      separator = SEPARATORS.find((it) => line.includes(it));
      const names = fieldsOf(line, separator)
        .slice(1)
        .map((name) => name.replace(/\W/g, '').toLowerCase());
      column = Math.max(0, names.indexOf('call'));
      factColumns = names.map((name) => FACT_FIELDS.get(name));
    }
    if (mark === '#' || mark === '!') return;
    const fields = fieldsOf(line, separator);
    if (fields.some(Boolean)) {
      offer(callOfField(fields[column] ?? ''), factsIn(fields, factColumns));
    }
  });
};

/** The call history files of N1MM, which Morse Runner uses too. */
export const callHistory: Format = (start) =>
  ORDER.test(start) ? { read } : null;
