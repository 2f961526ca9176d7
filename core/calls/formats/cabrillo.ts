import { isClearCall, isLoggedCall } from '../shape';
import { eachMatch } from '../steps';
import type { Format, Reader } from './format';

const CONTACT = /(?:^|\n)[ \t]{0,20}QSO:(.{0,300})/i;
/** The frequency, mode, date and time come before the sender's own call. */
const OWN_CALL_AT = 4;
/** A station with two transmitters ends each line with the one that it used. */
const TRANSMITTER = /^[01]$/;

/**
 * The received call lies between two exchanges, whose lengths vary by contest
 * and may differ, so it is the call nearest the middle. A special call, or one
 * that looks like a locator, is taken only from the very middle.
 */
function receivedCall(contact: string): string {
  const words = contact
    .replace(/[\t\xA0]/g, ' ')
    .split(' ')
    .filter(Boolean);
  const own = words[OWN_CALL_AT];
  const rest = words.slice(OWN_CALL_AT + 1);
  if (rest.length % 2 === 0 && TRANSMITTER.test(rest[rest.length - 1] ?? '')) {
    rest.pop();
  }
  const middle = (rest.length - 1) / 2;
  if (isClearCall(rest[middle] ?? '')) return rest[middle]!;

  const offCentre = (word: string): number =>
    Math.abs(rest.indexOf(word) - middle);
  const [nearest] = rest
    .filter((word) => word !== own && isClearCall(word))
    .sort((a, b) => offCentre(a) - offCentre(b));
  const central = rest
    .slice(Math.floor(middle), Math.ceil(middle) + 1)
    .filter((word) => !/^[\dN]+$/i.test(word));
  return nearest ?? central.find(isLoggedCall) ?? central[0] ?? '';
}

const reader: Reader = {
  read: (text, offer) =>
    eachMatch(text, CONTACT, ([, contact = '']) =>
      offer(receivedCall(contact)),
    ),
  accepts: isLoggedCall,
};

export const cabrillo: Format = (start) =>
  /^[ \t]{0,20}(?:START-OF-LOG:|QSO:\s+\S+\s+\w+\s+\d{4}-)/im.test(start)
    ? reader
    : null;
