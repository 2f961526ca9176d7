import { isLoggedCall } from '../shape';
import { eachMatch } from '../steps';
import type { Format, Reader } from './format';

/** ADX, which is ADIF as XML, gives no length. FT8 puts some calls in brackets. */
const CALL_FIELD = /<call(?::(\d{1,4})(?::\w)?)?>(<\w[\w/]{0,20}>|[^<]{0,80})/i;

/**
 * Writers count a field's length in bytes or in characters, so stepping from
 * field to field can lose the place. A search for the call field cannot.
 */
const reader: Reader = {
  read: (text, offer) =>
    eachMatch(text, CALL_FIELD, ([, length, value = '']) => {
      const field = value.slice(0, length ? Number(length) : undefined);
      offer(field.replace(/[<>]/g, '').trim());
    }),
  accepts: isLoggedCall,
};

export const adif: Format = (start) =>
  /<(?:eo[hr]>|adx\b|call:\d)/i.test(start) ? reader : null;
