import { SETTINGS } from '@/constants/settings';

import { yourClose, yourCq, yourExchange } from './events/phrases';
import type { Order } from './intent';
import type { OnAirCaller, OnAirScenario } from './pile';

/** Your call is the one that you chose, or else your account's, or else the default. */
export const ownCallOf = (chosen: string, callsign?: string | null): string =>
  chosen === SETTINGS.ownCall.initial ? (callsign ?? chosen) : chosen;

/** What your station sends, with `logged` contacts in your log and `called` as the call in hand. */
export function yourMessage(
  order: Order,
  called: string | null,
  logged: number,
  callers: readonly OnAirCaller[],
  scenario: OnAirScenario,
): string {
  switch (order.to) {
    case 'askAgain':
      return called ? 'AGN' : '?';
    case 'askSlower':
      return 'QRS';
    case 'askPartial':
      return order.partial;
    case 'callCq':
      return yourCq(scenario);
    case 'work': {
      const { call, says } = order;
      const exchange = yourExchange(call, logged, callers, scenario);
      return says ? { call, exchange }[says] : `${call} ${exchange}`;
    }
    case 'log': {
      const { call, exchange } = order;
      const correctedCall = call === called ? null : call;
      return yourClose({ correctedCall, exchange }, logged, scenario);
    }
    case 'giveUp':
      return 'NIL';
  }
}
