import { eachMatch } from '../steps';
import type { Format, Reader } from './format';

/** ADX, which is ADIF as XML, gives no length. */
const CALL_FIELD = /<call(?::(\d{1,4})(?::\w)?)?>([^<]{0,80})/i;

/**
 * Writers count a field's length in bytes or in characters, so stepping from
 * field to field can lose the place. A search for the call field cannot.
 */
const read: Reader = (text, offer) =>
  eachMatch(text, CALL_FIELD, ([, length, value = '']) =>
    offer(value.slice(0, length ? Number(length) : undefined).trim()),
  );

export const adif: Format = (start) =>
  /<(?:eo[hr]>|adx\b|call:\d)/i.test(start) ? read : null;
