import { tidyCall } from '@/core/callsign';

import type { ExchangeRules } from './exchange';

/** A DXpedition's contact, in which only the call is copied. */
export const none: ExchangeRules = {
  parts: [],
  draw: () => '',
  callerSends: () => '5NN TU',
  youSend: () => '5NN',
  read: (entry) => ({ is: 'call', call: tidyCall(entry) }),
  judge: () => [],
};
