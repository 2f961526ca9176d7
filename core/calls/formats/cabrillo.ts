import { isClearCall } from '../shape';
import { eachMatch } from '../steps';
import type { Format, Reader } from './format';

const CONTACT = /(?:^|\n)[ \t]{0,20}QSO:(.{0,300})/i;
/** The frequency, mode, date and time come before the sender's own call. */
const OWN_CALL_AT = 4;

/**
 * The received call lies between two exchanges, whose lengths vary by contest
 * and may differ, so it is the call nearest the middle. One that looks like a
 * locator is taken only from the very middle.
 */
function receivedCall(contact: string): string {
  const words = contact.replace(/\t/g, ' ').split(' ').filter(Boolean);
  const own = words[OWN_CALL_AT];
  const rest = words.slice(OWN_CALL_AT + 1);
  const middle = (rest.length - 1) / 2;
  const central = rest[middle] ?? '';
  if (isClearCall(central)) return central;

  const offCentre = (word: string): number =>
    Math.abs(rest.indexOf(word) - middle);
  const [nearest] = rest
    .filter((word) => word !== own && isClearCall(word))
    .sort((a, b) => offCentre(a) - offCentre(b));
  return nearest ?? (central || contact.trim());
}

const read: Reader = (text, offer) =>
  eachMatch(text, CONTACT, ([, contact = '']) => offer(receivedCall(contact)));

export const cabrillo: Format = (start) =>
  /^[ \t]{0,20}(?:START-OF-LOG:|QSO:\s+\S+\s+\w+\s+\d{4}-)/im.test(start)
    ? read
    : null;
