import { SETTINGS } from '@/constants/settings';

import type { Order } from './intent';
import type { Move } from './manners';
import type { OnAirCaller, OnAirScenario } from './pile';

const THANKS = 'TU';
const NOT_IN_LOG = 'NIL';

/** Your call is the one that you chose, or else your account's, or else the default. */
export const ownCallOf = (chosen: string, callsign?: string | null): string =>
  chosen === SETTINGS.ownCall.initial ? (callsign ?? chosen) : chosen;

/** What your message depends on, besides what you entered. */
export interface ContactState {
  /** The call to which a contact is open, as you sent it. */
  working: string | null;
  /** How many contacts are in your log. */
  logged: number;
}

/** What your station sends. */
export function yourMessage(
  order: Order,
  { working, logged }: ContactState,
  { settings: { ownCall }, rules, directory }: OnAirScenario,
): string {
  switch (order.to) {
    case 'askAgain':
      return working ? 'AGN' : '?';
    case 'askSlower':
      return 'QRS';
    case 'askPartial':
      return order.partial;
    case 'callCq':
      return `CQ ${ownCall}`;
    case 'work':
      return `${order.call} ${rules.youSend(directory(ownCall), logged + 1)}`;
    case 'log':
      return order.call && order.call !== working
        ? `${order.call} ${THANKS}`
        : THANKS;
    case 'giveUp':
      return NOT_IN_LOG;
  }
}

/** Whether a message of yours is the last that a station gets. */
export const isFarewell = (text: string): boolean =>
  text === NOT_IN_LOG || text.split(' ').pop() === THANKS;

/** What a caller sends. */
export function callerMessage(
  { call, keyedExchange }: OnAirCaller,
  does: Exclude<Move['does'], 'leave'>,
  { rules }: OnAirScenario,
): string {
  switch (does) {
    case 'call':
      return call;
    case 'callTwice':
      return `${call} ${call}`;
    case 'confirm':
      return keyedExchange;
    case 'correct':
      return rules.parts.length > 0 ? `${call} ${call} ${keyedExchange}` : call;
  }
}
