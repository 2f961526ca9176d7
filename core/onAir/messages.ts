import { SETTINGS } from '@/constants/settings';

import { yourClose, yourCq, yourExchange } from './events/phrases';
import type { Order } from './intent';
import type { OnAirCaller, OnAirScenario } from './pile';

/** Your call is the one that you chose, or else your account's, or else the default. */
export const ownCallOf = (chosen: string, callsign?: string | null): string =>
  chosen === SETTINGS.ownCall.initial ? (callsign ?? chosen) : chosen;

/** What your message depends on, besides what you entered. */
interface ContactState {
  /** The whole call that you last sent, unless you have turned from it. */
  called: string | null;
  /** How many contacts are in your log. */
  logged: number;
  callers: readonly OnAirCaller[];
}

/** What your station sends. */
export function yourMessage(
  order: Order,
  { called, logged, callers }: ContactState,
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
